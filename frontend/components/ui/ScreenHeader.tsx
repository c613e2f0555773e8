import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { spacing, touchTargets } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Fill, Row } from './Layout';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, subtitle, action }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Bar>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <Fill>
        <Text variant="heading" role="heading" align="center" numberOfLines={1} isCompact>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" align="center" numberOfLines={1} isCompact>
            {subtitle}
          </Text>
        )}
      </Fill>
      <ActionSlot>{action}</ActionSlot>
    </Bar>
  );
}

const Bar = styled(Row)`
  padding: ${spacing.xs}px;
`;

const ActionSlot = styled.View`
  width: ${touchTargets.standard}px;
`;
