import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { colors, radii, spacing } from '../../theme/tokens';
import { tones, type Tone } from '../../theme/tones';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <Surface $tone={tone}>
      <Text variant="tag" color={tones[tone].color} isCompact>
        {label}
      </Text>
    </Surface>
  );
}

const Surface = styled.View<{ $tone: Tone }>`
  padding: 2px ${spacing.sm}px;
  border-radius: ${radii.full}px;
  background-color: ${({ $tone }) => colors[tones[$tone].tint]};
`;
