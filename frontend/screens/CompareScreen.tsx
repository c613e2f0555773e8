import xor from 'lodash/xor';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AddDogButton } from '../components/dogs/AddDogButton';
import { ComparisonHeader, ComparisonTable } from '../components/stats/ComparisonTable';
import { FilterControls } from '../components/stats/FilterControls';
import { Button } from '../components/ui/Button';
import { Choice } from '../components/ui/Choice';
import { EmptyState } from '../components/ui/EmptyState';
import { Column, ScrollRow } from '../components/ui/Layout';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useRequestUpgrade } from '../contexts/UpgradeContext';
import { getToday } from '../domain/calendarDate';
import { getShortName, type Dog } from '../domain/dog';
import { getCountedRuns } from '../domain/statistics/countedRuns';
import { createDefaultFilterChoice, toRunFilter } from '../domain/statistics/periods';
import { summariseRuns } from '../domain/statistics/summary';
import { useAppSelector } from '../hooks/useStore';
import { selectDogsActiveFirst, selectIsUnlocked } from '../store/selectors';

const MIN_DOG_COUNT = 2;
const MAX_DOG_COUNT = 4;

const TITLE = (
  <Text variant="title" role="heading">
    Compare
  </Text>
);

export function CompareScreen(): ReactNode {
  const requestUpgrade = useRequestUpgrade();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const dogs = useAppSelector(selectDogsActiveFirst);
  return (
    <Screen>
      {isUnlocked && dogs.length >= MIN_DOG_COUNT ? (
        <Comparison dogs={dogs} />
      ) : (
        <ScrollBody>
          {TITLE}
          <EmptyState
            icon="podium"
            title="See your dogs side by side"
            message={
              isUnlocked ? 'Comparing needs at least two dogs.' : 'Compare comes with the one-time unlock.'
            }
          >
            {isUnlocked ? (
              <AddDogButton />
            ) : (
              <Button label="Unlock Ringbook" onPress={() => requestUpgrade({ reason: 'feature' })} />
            )}
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}

function Comparison({ dogs }: { dogs: readonly Dog[] }): ReactNode {
  const today = getToday();
  const [choice, setChoice] = useState(() => createDefaultFilterChoice(today));
  const [selectedIds, setSelectedIds] = useState(() => dogs.slice(0, MIN_DOG_COUNT).map((dog) => dog.id));
  const runGroups = useAppSelector((state) => state.log.runGroups);
  const columns = useMemo(() => {
    const filter = toRunFilter(choice, today);
    return dogs
      .filter((dog) => selectedIds.includes(dog.id))
      .map((dog) => ({
        name: getShortName(dog),
        summary: summariseRuns(getCountedRuns(runGroups[dog.id] ?? [], filter)),
      }));
  }, [dogs, selectedIds, runGroups, choice, today]);
  const hasEnoughDogs = columns.length >= MIN_DOG_COUNT;
  const hasTable = hasEnoughDogs && columns.some(({ summary }) => summary.clearRate.total > 0);

  return (
    <ScrollBody stickyIndex={2}>
      {TITLE}
      <Column>
        <ScrollRow role="group" aria-label="Dogs to compare">
          {dogs.map((dog) => (
            <Choice
              key={dog.id}
              role="checkbox"
              label={getShortName(dog)}
              isSelected={selectedIds.includes(dog.id)}
              disabled={columns.length === MAX_DOG_COUNT && !selectedIds.includes(dog.id)}
              onPress={() => setSelectedIds(xor(selectedIds, [dog.id]))}
            />
          ))}
        </ScrollRow>
        <FilterControls choice={choice} onChange={setChoice} />
      </Column>
      <View>{hasTable && <ComparisonHeader columns={columns} />}</View>
      {hasTable && <ComparisonTable columns={columns} />}
      {!hasEnoughDogs && (
        <EmptyState icon="podium" title="Choose two to four dogs" message="Tap their names above." />
      )}
      {hasEnoughDogs && !hasTable && (
        <EmptyState
          icon="stats-chart"
          title="Log runs to see figures"
          message="No runs match these filters."
        />
      )}
    </ScrollBody>
  );
}
