import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveTimer } from '../../store/selectors';
import { ActionRow } from '../ui/ActionRow';
import { Card } from '../ui/Card';

/** The way back to a timed run whose screen crashed. */
export function UnsavedTimerCard(): ReactNode {
  const navigation = useNavigation();
  const timer = useAppSelector(selectActiveTimer);
  if (!timer) return null;
  const isRunning = timer.stopwatch.stoppedAtMs === null;
  return (
    <Card>
      <ActionRow
        icon="stopwatch-outline"
        title="Unsaved timed run"
        detail="Tap to finish it"
        onPress={() =>
          isRunning ? navigation.navigate('Timer') : navigation.navigate('RunForm', { mode: 'timed' })
        }
      />
    </Card>
  );
}
