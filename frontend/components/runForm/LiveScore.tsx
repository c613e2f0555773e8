import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import { OUTCOME_LABELS } from '../../constants/labels';
import { scoreFormSchema, type RunFormValues } from '../../domain/forms/runForm';
import { scoreRun } from '../../domain/scoring';
import { NO_FIGURE } from '../../domain/statistics/figureText';
import { formatFaults } from '../../domain/text';
import { colors, radii, spacing } from '../../theme/tokens';
import { tones } from '../../theme/tones';
import { FigureStrip } from '../ui/FigureStrip';

/** The score of the form's current values. It shows dashes while any of them is invalid. */
export function LiveScore(): ReactNode {
  const { data: fields } = scoreFormSchema.safeParse(useWatch<RunFormValues>());
  const score = fields && scoreRun(fields);
  const { color, tint } = tones[score?.result ?? 'nfc'];
  return (
    <Panel aria-live="polite" style={{ backgroundColor: colors[tint] }}>
      <FigureStrip
        figures={[
          { label: 'Time faults', value: score ? formatFaults(score.timeFaults) : NO_FIGURE, color },
          { label: 'Total faults', value: score ? formatFaults(score.totalFaults) : NO_FIGURE, color },
          { label: 'Result', value: score ? OUTCOME_LABELS[score.result] : NO_FIGURE, color },
        ]}
      />
    </Panel>
  );
}

const Panel = styled.View`
  margin: 0 ${spacing.md}px ${spacing.xs}px;
  padding: ${spacing.sm}px 0;
  border-radius: ${radii.card}px;
`;
