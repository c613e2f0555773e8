import { useEffect, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { DogChips } from '../components/dogs/DogChips';
import { UnsavedChangesSheet } from '../components/form/UnsavedChangesSheet';
import { EliminationPrompt } from '../components/timer/EliminationPrompt';
import { MarkControls } from '../components/timer/MarkControls';
import { TimerButton } from '../components/timer/TimerButton';
import { DIAL_SIZE, TimerDial } from '../components/timer/TimerDial';
import { Row } from '../components/ui/Layout';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useServices } from '../contexts/ServicesContext';
import { getShortName } from '../domain/dog';
import { FAULTS_PER_PENALTY } from '../domain/limits';
import { isEliminated, isEliminationDue, type MarkType, type Stopwatch } from '../domain/stopwatch';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { selectActiveDogs, selectActiveTimer, selectDefaultDog, selectDog } from '../store/selectors';
import { markAdded, markUndone, timerDiscarded, timerStarted, timerStopped } from '../store/timerSlice';
import { spacing } from '../theme/tokens';

export function TimerScreen({ navigation, route }: StackScreenProps<'Timer'>): ReactNode {
  const { createId, device } = useServices();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { height: dialAreaHeight, onLayout } = useLayoutSize();
  const [chosenDogId, setChosenDogId] = useState(route.params?.dogId);
  const timer = useAppSelector(selectActiveTimer);
  const dogs = useAppSelector(selectActiveDogs);
  const dog = useAppSelector(
    (state) => selectDog(state, timer?.dogId ?? chosenDogId) ?? selectDefaultDog(state),
  );
  const stopwatch = timer?.stopwatch ?? null;
  const guard = useLeaveGuard(stopwatch !== null);

  useEffect(() => device.keepScreenAwake(), [device]);

  function startRun(): void {
    dispatch(timerStarted({ nowMs: Date.now(), runId: createId(), dogId: dog?.id ?? null }));
    device.playHaptic('start');
  }

  function recordMark(type: MarkType): void {
    dispatch(markAdded({ type, nowMs: Date.now() }));
    device.playHaptic(type);
  }

  function undoMark(): void {
    dispatch(markUndone());
    device.playHaptic('undo');
  }

  function stopRun(): void {
    dispatch(timerStopped(Date.now()));
    device.playHaptic('stop');
    guard.leaveWithoutPrompt(() =>
      navigation.replace('RunForm', { mode: 'timed', kind: route.params?.kind }),
    );
  }

  return (
    <Screen>
      <ScreenHeader title={dog && stopwatch ? `Timing ${getShortName(dog)}` : 'Time a run'} />
      <Body style={{ paddingBottom: insets.bottom + spacing.md }}>
        {!stopwatch && dogs.length > 1 && (
          <DogChips dogs={dogs} selectedId={dog?.id} onSelect={setChosenDogId} />
        )}
        <TopArea>
          <DialArea onLayout={onLayout}>
            {dialAreaHeight > 0 && (
              <TimerDial
                stopwatch={stopwatch}
                size={Math.min(DIAL_SIZE, dialAreaHeight)}
                caption={describeStatus(stopwatch)}
              />
            )}
          </DialArea>
          {stopwatch && isEliminationDue(stopwatch) && (
            <EliminationPrompt onConfirm={() => recordMark('elimination')} />
          )}
        </TopArea>
        <MarkControls stopwatch={stopwatch} onMark={recordMark} onUndo={undoMark} />
        <Row>
          {/* Separate keys make Stop a new control, so that a double tap on Start does not reach it. */}
          {stopwatch ? (
            <TimerButton key="stop" label="Stop" color="coral" onPress={stopRun} />
          ) : (
            <TimerButton key="start" label="Start" color="accent" onPress={startRun} />
          )}
        </Row>
      </Body>
      <UnsavedChangesSheet
        guard={guard}
        message="The timer is still running. This run will be lost."
        stayLabel="Keep timing"
        onDiscard={() => dispatch(timerDiscarded())}
      />
    </Screen>
  );
}

function describeStatus(stopwatch: Stopwatch | null): string {
  if (!stopwatch) return 'Ready';
  if (isEliminated(stopwatch)) return 'Eliminated';
  return stopwatch.marks.length === 0
    ? 'Clear so far'
    : `${stopwatch.marks.length * FAULTS_PER_PENALTY} faults`;
}

const Body = styled.View`
  flex: 1;
  gap: 12px;
  padding: 0 ${spacing.md}px;
`;

// The prompt takes its room from the dial, so the buttons never move during a run.
const TopArea = styled.View`
  flex: 5;
  gap: ${spacing.xs}px;
`;

const DialArea = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;
