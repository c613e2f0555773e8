import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Dog } from '../../domain/dog';
import { useAppSelector } from '../../hooks/useStore';
import { selectDogRuns } from '../../store/selectors';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { DogSummary } from './DogSummary';

export function DogCard({ dog }: { dog: Dog }): ReactNode {
  const navigation = useNavigation();
  const runs = useAppSelector((state) => selectDogRuns(state, dog.id));
  return (
    <TouchableCard onPress={() => navigation.navigate('DogDetail', { dogId: dog.id })}>
      <DogSummary
        dog={dog}
        runs={runs}
        runsLabel="Runs"
        accessory={<Icon name="chevron-forward" color="placeholder" />}
      />
    </TouchableCard>
  );
}
