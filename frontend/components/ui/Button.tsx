import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { colors, radii, spacing, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.accent, color: 'onAccent' },
  secondary: { background: colors.accentTint, color: 'accent' },
  quiet: { background: 'transparent', color: 'accent' },
  danger: { background: colors.coral, color: 'onAccent' },
  quietDanger: { background: 'transparent', color: 'coral' },
} satisfies Record<string, { background: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, disabled }: ButtonProps): ReactNode {
  const { background, color } = VARIANTS[variant];
  return (
    <Surface onPress={onPress} disabled={disabled} aria-label={label} $background={background}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <Label variant="strong" color={color} align="center" isCompact>
        {label}
      </Label>
    </Surface>
  );
}

const Surface = styled(Touchable)<{ $background: string }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  min-height: 52px;
  padding: ${spacing.xs}px 12px;
  border-radius: ${radii.control}px;
  background-color: ${({ $background }) => $background};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;
