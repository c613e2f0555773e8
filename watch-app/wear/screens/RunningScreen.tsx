// The elimination prompt here is a line of text and a lit button, so a blind tap still marks a fault.

import { useEffect, type ReactElement } from 'react';
import { countMarks, isEliminated } from '../../../frontend/domain/stopwatch';
import { Band } from '../components/Band';
import { BandButton } from '../components/BandButton';
import { HoldButton } from '../components/HoldButton';
import { RunClock } from '../components/RunClock';
import { StatusLine } from '../components/StatusLine';
import { shouldPromptElimination, type TimedRun } from '../domain/session';
import type { WearServices } from '../services/wearServices';
import { BASE_DIAMETER, colors } from '../theme/tokens';
import type { ScreenProps } from './screenProps';

const MARK_BUTTONS = [
  { type: 'fault', title: 'Fault' },
  { type: 'refusal', title: 'Refusal' },
] as const;

interface RunningScreenProps extends ScreenProps, Pick<WearServices, 'keepScreenOn'> {
  run: TimedRun;
}

export function RunningScreen({ run, keepScreenOn, statusText, dispatch }: RunningScreenProps): ReactElement {
  useEffect(() => keepScreenOn(), [keepScreenOn]);

  return (
    <>
      <RunClock run={run} onUndo={() => dispatch({ type: 'undo' })} />
      <Band position="middle">
        {MARK_BUTTONS.map(({ type, title }) => (
          <BandButton
            key={type}
            title={title}
            titleSize="title"
            detail={String(countMarks(run.stopwatch.marks, type))}
            detailSize="figure"
            fill={colors[type]}
            // A finger slides at a sprint, so the tap counts wherever it lifts.
            pressRetentionOffset={BASE_DIAMETER}
            onPress={() => dispatch({ type, pressedAtMs: Date.now() })}
          />
        ))}
      </Band>
      <StatusLine text={statusText} />
      <Band position="bottom">
        <HoldButton
          title="Eliminate"
          titleSize="caption"
          placement="bottomLeft"
          fill={shouldPromptElimination(run) ? colors.text : undefined}
          disabled={isEliminated(run.stopwatch)}
          onHold={(pressedAtMs) => dispatch({ type: 'elimination', pressedAtMs })}
        />
        <HoldButton
          title="Stop"
          titleSize="title"
          placement="bottomRight"
          fill={colors.danger}
          onHold={(pressedAtMs) => dispatch({ type: 'stop', pressedAtMs })}
        />
      </Band>
    </>
  );
}
