import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';
import styled from 'styled-components/native';
import wordmark from '../assets/wordmark.json';
import { AddDogButton } from '../components/dogs/AddDogButton';
import { DogCard } from '../components/dogs/DogCard';
import { UnsavedTimerCard } from '../components/timer/UnsavedTimerCard';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Icon } from '../components/ui/Icon';
import { IconButton } from '../components/ui/IconButton';
import { Fill, Row } from '../components/ui/Layout';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { formatCount } from '../domain/text';
import { useAppSelector } from '../hooks/useStore';
import type { TabScreenProps } from '../navigation/routes';
import { selectDogs, selectDrafts } from '../store/selectors';
import { colors, radii, spacing, touchTargets } from '../theme/tokens';

export function DogsScreen({ navigation }: TabScreenProps<'Dogs'>): ReactNode {
  const dogs = useAppSelector(selectDogs);
  const draftCount = useAppSelector(selectDrafts).length;
  const [archivedDogs, activeDogs] = partition(dogs, (dog) => dog.archived);

  return (
    <Screen>
      <ScrollBody>
        <Header>
          <Fill accessible role="heading" aria-label="Ringbook">
            <WordmarkBox>
              <SvgXml xml={wordmark.xml} width="100%" height="100%" />
            </WordmarkBox>
          </Fill>
          {draftCount > 0 && (
            <DraftsPill
              aria-label={`${formatCount(draftCount, 'draft')} waiting`}
              onPress={() => navigation.navigate('Drafts')}
            >
              <Icon name="watch-outline" color="onAccent" size={20} />
              <Text variant="strong" color="onAccent" isCompact>
                {draftCount}
              </Text>
            </DraftsPill>
          )}
          <IconButton icon="add" label="New dog" isTinted onPress={() => navigation.navigate('DogForm')} />
        </Header>
        <UnsavedTimerCard />
        {dogs.length === 0 && (
          <EmptyState
            icon="paw"
            title="Add your first dog"
            message="Time runs, log results and see what costs you clear rounds."
          >
            <AddDogButton />
            <Button
              label="Import a spreadsheet or backup"
              variant="quiet"
              onPress={() => navigation.navigate('Import')}
            />
          </EmptyState>
        )}
        {activeDogs.map((dog) => (
          <DogCard key={dog.id} dog={dog} />
        ))}
        {archivedDogs.length > 0 && (
          <Text variant="label" role="heading">
            Archived
          </Text>
        )}
        {archivedDogs.map((dog) => (
          <DogCard key={dog.id} dog={dog} />
        ))}
      </ScrollBody>
    </Screen>
  );
}

const Header = styled(Row)`
  padding: ${spacing.xs}px 0;
`;

const WordmarkBox = styled.View`
  width: 176px;
  max-width: 100%;
  height: 40px;
`;

const DraftsPill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  min-height: ${touchTargets.standard}px;
  padding: 0 ${spacing.md}px;
  border-radius: ${radii.full}px;
  background-color: ${colors.coral};
`;
