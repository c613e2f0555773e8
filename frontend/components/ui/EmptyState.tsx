import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** `children` are the buttons that say what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Centre>
      <Badge $color="accentTint" $size={88} $isRound>
        <Icon name={icon} color="accent" size={40} />
      </Badge>
      <Column>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {children && <Actions>{children}</Actions>}
    </Centre>
  );
}

const Centre = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.md}px;
  padding: ${spacing.lg}px ${spacing.md}px;
`;

const Actions = styled(Column)`
  align-self: stretch;
  margin-top: ${spacing.sm}px;
`;
