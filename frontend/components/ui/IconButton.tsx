import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { colors, radii, touchTargets } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isTinted?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, isTinted = false, disabled }: IconButtonProps): ReactNode {
  return (
    <Circle aria-label={label} onPress={onPress} disabled={disabled} $isTinted={isTinted}>
      <Icon name={icon} color={isTinted ? 'accent' : 'text'} size={24} />
    </Circle>
  );
}

const Circle = styled(Touchable)<{ $isTinted: boolean }>`
  align-items: center;
  justify-content: center;
  width: ${touchTargets.standard}px;
  height: ${touchTargets.standard}px;
  border-radius: ${radii.full}px;
  background-color: ${({ $isTinted }) => ($isTinted ? colors.accentTint : 'transparent')};
`;
