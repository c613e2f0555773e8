import type { ReactNode } from 'react';
import styled, { css } from 'styled-components/native';
import { colors, radii, spacing, touchTargets } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ChoiceShape = 'chip' | 'tile' | 'segment';

interface ChoiceProps {
  label: string;
  shape?: ChoiceShape;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One option. A selected chip is charcoal; a selected tile or segment has the accent. */
export function Choice({
  label,
  shape = 'chip',
  role = 'button',
  isSelected,
  disabled,
  onPress,
}: ChoiceProps): ReactNode {
  const selectedColor = shape === 'chip' ? colors.text : colors.accent;
  return (
    <Surface
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      $shape={shape}
      style={isSelected ? { backgroundColor: selectedColor, borderColor: selectedColor } : undefined}
    >
      <Text
        variant="control"
        color={isSelected ? 'onAccent' : 'text'}
        align="center"
        numberOfLines={shape === 'chip' ? 1 : undefined}
        isCompact={shape === 'segment'}
      >
        {label}
      </Text>
    </Surface>
  );
}

const SHAPE_STYLES = {
  chip: css`
    max-width: 240px;
    padding: ${spacing.xs}px ${spacing.md}px;
    border: 1px solid ${colors.outline};
    border-radius: ${radii.full}px;
  `,
  tile: css`
    flex-grow: 1;
    padding: ${spacing.xs}px ${spacing.sm}px;
    border: 1px solid ${colors.outline};
    border-radius: ${radii.control}px;
  `,
  segment: css`
    flex: 1;
    padding: ${spacing.xs}px;
    border-radius: ${radii.control - 2}px;
  `,
};

const Surface = styled(Touchable)<{ $shape: ChoiceShape }>`
  align-items: center;
  justify-content: center;
  min-width: ${touchTargets.standard}px;
  min-height: ${touchTargets.standard}px;
  background-color: ${colors.card};
  ${({ $shape }) => SHAPE_STYLES[$shape]}
`;
