import { useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Dog } from '../../domain/dog';
import type { Progress } from '../../domain/progress/progress';
import type { Run } from '../../domain/run';
import { useRecentRuns } from '../../hooks/useRecentRuns';
import { spacing } from '../../theme/tokens';
import { DogOverviewCard } from '../dogs/DogOverviewCard';
import { EmptyState } from '../ui/EmptyState';
import { LIST_PROPS } from '../ui/Screen';
import { RunRow } from './RunRow';

export interface RunListProps {
  dog: Dog;
  /** All of the dog's runs, oldest first. */
  runs: readonly Run[];
  progress: Progress;
}

/** The Training tab, newest first. */
export function TrainingRunList({ dog, runs, progress }: RunListProps): ReactNode {
  const trainingRuns = useMemo(() => runs.filter((run) => run.kind === 'training'), [runs]);
  const { recentRuns, loadMore } = useRecentRuns(trainingRuns);
  return (
    <FlatList
      {...LIST_PROPS}
      data={recentRuns}
      onEndReached={loadMore}
      renderItem={({ item }) => <RunRow run={item} />}
      ListHeaderComponent={
        <DogOverviewCard dog={dog} progress={progress} runs={trainingRuns} kind="training" />
      }
      ListHeaderComponentStyle={{ marginBottom: spacing.md }}
      ListEmptyComponent={
        <EmptyState
          icon="barbell-outline"
          title="No training runs yet"
          message="They stay apart from the show record."
        />
      }
    />
  );
}
