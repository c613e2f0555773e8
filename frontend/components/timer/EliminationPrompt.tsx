import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TimerButton } from './TimerButton';

const QUESTION = 'Three refusals. Eliminated?';

/** Not a sheet, because it must not cover Stop or the mark buttons. Once declined, it stays hidden. */
export function EliminationPrompt({ onConfirm }: { onConfirm: () => void }): ReactNode {
  const [isDeclined, setIsDeclined] = useState(false);
  useAnnouncement(QUESTION);
  if (isDeclined) return null;
  return (
    <Panel role="alert">
      <Text variant="strong" color="eliminated" align="center" isCompact>
        {QUESTION}
      </Text>
      <Row $align="stretch">
        <TimerButton label="No" color="secondaryText" isOutlined onPress={() => setIsDeclined(true)} />
        <TimerButton label="Yes" color="eliminated" onPress={onConfirm} />
      </Row>
    </Panel>
  );
}

const Panel = styled(Card)`
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px;
  background-color: ${colors.eliminatedTint};
`;
