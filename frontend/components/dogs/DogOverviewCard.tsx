import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RUN_KIND_LABELS } from '../../constants/labels';
import { getToday } from '../../domain/calendarDate';
import type { Dog } from '../../domain/dog';
import type { Progress } from '../../domain/progress/progress';
import { describeGradeProgress } from '../../domain/progress/progressText';
import type { Run, RunKind } from '../../domain/run';
import { ActionRow } from '../ui/ActionRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Fill, Row } from '../ui/Layout';
import { DogSummary } from './DogSummary';

interface DogOverviewCardProps {
  dog: Dog;
  progress: Progress;
  runs: readonly Run[];
  kind: RunKind;
}

/** The top of Dog Detail. */
export function DogOverviewCard({ dog, progress, runs, kind }: DogOverviewCardProps): ReactNode {
  const navigation = useNavigation();
  const params = { dogId: dog.id };
  return (
    <Card>
      <DogSummary dog={dog} runs={runs} runsLabel={`${RUN_KIND_LABELS[kind]} runs`} />
      <Column>
        <ActionRow
          icon="ribbon-outline"
          title={describeGradeProgress(dog, progress.grade, getToday())}
          onPress={() => navigation.navigate('Progress', params)}
        />
        <Row>
          <Fill>
            <Button
              label="Stats"
              icon="stats-chart-outline"
              variant="secondary"
              onPress={() => navigation.navigate('Home', { screen: 'Stats', params }, { pop: true })}
            />
          </Fill>
          <Fill>
            <Button
              label="Timer"
              icon="stopwatch-outline"
              variant="secondary"
              onPress={() => navigation.navigate('Timer', kind === 'training' ? { ...params, kind } : params)}
            />
          </Fill>
        </Row>
      </Column>
    </Card>
  );
}
