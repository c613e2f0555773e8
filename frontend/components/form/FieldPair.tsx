import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../theme/tokens';
import { Column, Fill, Row } from '../ui/Layout';

/** Fields side by side, or stacked when large text would not fit. */
export function FieldPair({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (fontScale > COMPACT_FONT_SCALE) return <Column $gap="md">{children}</Column>;
  return (
    <Row $gap="md" $align="flex-start">
      {Children.map(children, (child) => (
        <Fill>{child}</Fill>
      ))}
    </Row>
  );
}
