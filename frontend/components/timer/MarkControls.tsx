import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { MARK_LABELS } from '../../constants/labels';
import { FAULTS_PER_PENALTY } from '../../domain/limits';
import { countMarks, isEliminated, type MarkType, type Stopwatch } from '../../domain/stopwatch';
import { Row } from '../ui/Layout';
import { TimerButton } from './TimerButton';

interface MarkControlsProps {
  /** Null before Start, when every button is disabled. */
  stopwatch: Stopwatch | null;
  onMark: (type: MarkType) => void;
  onUndo: () => void;
}

export function MarkControls({ stopwatch, onMark, onUndo }: MarkControlsProps): ReactNode {
  const marks = stopwatch?.marks ?? [];
  const lastMark = marks.at(-1);

  function describePenalty(type: MarkType): string {
    const count = countMarks(marks, type);
    return count === 0 ? `+${FAULTS_PER_PENALTY}` : `+${FAULTS_PER_PENALTY} · ${count} so far`;
  }

  return (
    <>
      <Row $align="stretch">
        <TimerButton
          label="Undo"
          detail={lastMark && MARK_LABELS[lastMark.type]}
          color="secondaryText"
          isOutlined
          disabled={!lastMark}
          onPress={onUndo}
        />
        <TimerButton
          label="Eliminate"
          color="eliminated"
          isOutlined
          disabled={!stopwatch || isEliminated(stopwatch)}
          onPress={() => onMark('elimination')}
        />
      </Row>
      <PenaltyRow $align="stretch">
        <TimerButton
          label="Fault"
          detail={describePenalty('fault')}
          color="faulted"
          disabled={!stopwatch}
          onPress={() => onMark('fault')}
        />
        <TimerButton
          label="Refusal"
          detail={describePenalty('refusal')}
          color="accent"
          disabled={!stopwatch}
          onPress={() => onMark('refusal')}
        />
      </PenaltyRow>
    </>
  );
}

const PenaltyRow = styled(Row)`
  flex-grow: 1;
  max-height: 168px;
`;
