import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { colors, radii, type ColorName } from '../../theme/tokens';
import { Column, Fill, Row } from './Layout';
import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  fraction: number;
  valueText?: string;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, valueText, color = 'accent' }: ProgressBarProps): ReactNode {
  const percentage = Math.floor(Math.min(1, fraction) * 100);
  const text = valueText ?? `${percentage}%`;
  return (
    <Column
      $gap="xs"
      accessible
      role="progressbar"
      aria-label={`${label}: ${text}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Row>
        <Fill>
          <Text variant="control">{label}</Text>
        </Fill>
        <Text variant="detail">{text}</Text>
      </Row>
      <Track>
        <Bar style={{ width: `${percentage}%`, backgroundColor: colors[color] }} />
      </Track>
    </Column>
  );
}

const Bar = styled.View`
  height: 12px;
  border-radius: ${radii.full}px;
`;

const Track = styled(Bar)`
  overflow: hidden;
  background-color: ${colors.hairline};
`;
