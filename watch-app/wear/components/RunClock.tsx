// The run's time. While the last action can be undone, it is also the Undo button.

import type { ReactElement } from 'react';
import { formatElapsedTime } from '../domain/displayText';
import { getUndoTarget, isStopped, type TimedRun } from '../domain/session';
import { useNowMs } from '../hooks/useNowMs';
import { Label } from './Label';
import { TopReadout } from './TopReadout';

interface RunClockProps {
  run: TimedRun;
  onUndo(): void;
}

export function RunClock({ run, onUndo }: RunClockProps): ReactElement {
  const nowMs = useNowMs(isStopped(run) ? (run.undoDeadlinesMs.at(-1) ?? 0) : Infinity);
  const undoTarget = getUndoTarget(run, nowMs);
  return (
    <TopReadout
      caption={undoTarget ? 'Undo' : run.dog.name}
      action={undoTarget ? { label: `Undo ${undoTarget}`, onPress: onUndo } : undefined}
    >
      <Label size="figure" role="timer">
        {formatElapsedTime(run, nowMs)}
      </Label>
    </TopReadout>
  );
}
