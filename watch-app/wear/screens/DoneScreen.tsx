import { useState, type ReactElement } from 'react';
import { ChoiceBands, type ChoiceBandsProps } from '../components/ChoiceBands';
import { RunClock } from '../components/RunClock';
import { shouldPromptElimination, type TimedRun } from '../domain/session';
import { colors } from '../theme/tokens';
import type { ScreenProps } from './screenProps';

interface DoneScreenProps extends ScreenProps {
  run: TimedRun;
}

export function DoneScreen({ run, statusText, dispatch }: DoneScreenProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function getChoice(): ChoiceBandsProps {
    if (shouldPromptElimination(run)) {
      return {
        text: statusText,
        primary: {
          title: 'Eliminate',
          fill: colors.danger,
          onPress: () => dispatch({ type: 'confirmElimination' }),
        },
        secondary: { title: 'Keep faults', onPress: () => dispatch({ type: 'declineElimination' }) },
      };
    }
    if (isConfirmingDiscard) {
      // "Keep run" takes the position of "Discard", so a double tap cannot discard the run.
      return {
        text: 'Discard this run?',
        primary: { title: 'Discard', fill: colors.danger, onPress: () => dispatch({ type: 'discard' }) },
        secondary: { title: 'Keep run', onPress: () => setIsConfirmingDiscard(false) },
      };
    }
    return {
      text: statusText,
      primary: { title: 'Send', fill: colors.accent, onPress: () => dispatch({ type: 'send' }) },
      secondary: { title: 'Discard', onPress: () => setIsConfirmingDiscard(true) },
    };
  }

  return (
    <>
      <RunClock run={run} onUndo={() => dispatch({ type: 'undo' })} />
      <ChoiceBands {...getChoice()} />
    </>
  );
}
