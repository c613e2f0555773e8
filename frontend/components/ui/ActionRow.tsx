import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { colors, radii } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Fill } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  isLocked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** An inset row inside a card or a sheet. */
export function ActionRow({
  icon,
  title,
  detail,
  isLocked = false,
  disabled,
  onPress,
}: ActionRowProps): ReactNode {
  const label = [title, detail, isLocked && 'needs the unlock'].filter(Boolean).join(', ');
  return (
    <Surface aria-label={label} disabled={disabled} onPress={onPress}>
      <Icon name={icon} color="accent" />
      <Fill>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
      </Fill>
      <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} color="placeholder" size={18} />
    </Surface>
  );
}

const Surface = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 12px;
  border-radius: ${radii.control}px;
  background-color: ${colors.inset};
`;
