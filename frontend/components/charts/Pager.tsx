import type { ReactNode } from 'react';
import { IconButton } from '../ui/IconButton';
import { Fill, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface PagerProps {
  /** Completes the button labels "Earlier …" and "Later …". */
  noun: string;
  caption: string;
  index: number;
  count: number;
  onChange: (index: number) => void;
}

/** Steps through a chart's points or pages, which are in date order. */
export function Pager({ noun, caption, index, count, onChange }: PagerProps): ReactNode {
  if (count < 2) return null;
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={`Earlier ${noun}`}
        isTinted
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Fill>
        <Text variant="detail" align="center">
          {caption}
        </Text>
      </Fill>
      <IconButton
        icon="chevron-forward"
        label={`Later ${noun}`}
        isTinted
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}
