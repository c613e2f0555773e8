import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colors, type ColorName } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactNode {
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}
