import { useMemo, useState, type ReactNode } from 'react';
import { AddDogButton } from '../components/dogs/AddDogButton';
import { DogChips } from '../components/dogs/DogChips';
import { FilterControls } from '../components/stats/FilterControls';
import { StatsCards } from '../components/stats/StatsCards';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Column } from '../components/ui/Layout';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { getToday } from '../domain/calendarDate';
import { getCountedRuns } from '../domain/statistics/countedRuns';
import { createDefaultFilterChoice, toRunFilter } from '../domain/statistics/periods';
import { useAppSelector } from '../hooks/useStore';
import type { TabScreenProps } from '../navigation/routes';
import { selectDog, selectDogRuns, selectDogsActiveFirst } from '../store/selectors';

export function StatsScreen({ navigation, route }: TabScreenProps<'Stats'>): ReactNode {
  const today = getToday();
  const [choice, setChoice] = useState(() => createDefaultFilterChoice(today));
  const dogs = useAppSelector(selectDogsActiveFirst);
  const dog = useAppSelector((state) => selectDog(state, route.params?.dogId)) ?? dogs[0];
  const runs = useAppSelector((state) => selectDogRuns(state, dog?.id));
  const countedRuns = useMemo(() => getCountedRuns(runs, toRunFilter(choice, today)), [runs, choice, today]);

  return (
    <Screen>
      <ScrollBody>
        <Text variant="title" role="heading">
          Stats
        </Text>
        {dog && (
          <Column>
            <DogChips dogs={dogs} selectedId={dog.id} onSelect={(dogId) => navigation.setParams({ dogId })} />
            <FilterControls choice={choice} onChange={setChoice} />
          </Column>
        )}
        {countedRuns.length > 0 ? (
          <StatsCards runs={countedRuns} />
        ) : (
          <EmptyState
            icon="stats-chart"
            title="Log runs to see figures"
            message={
              runs.length > 0
                ? 'No runs match these filters.'
                : 'Your clear rate, faults and speed will appear here.'
            }
          >
            {dog ? (
              <Button
                label="Add run"
                onPress={() => navigation.navigate('RunForm', { mode: 'new', dogId: dog.id })}
              />
            ) : (
              <AddDogButton />
            )}
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
