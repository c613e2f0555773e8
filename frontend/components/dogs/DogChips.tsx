import type { ReactNode } from 'react';
import { findShortName, type Dog } from '../../domain/dog';
import { ChoiceGroup } from '../ui/ChoiceGroup';

interface DogChipsProps {
  dogs: readonly Dog[];
  selectedId: string | undefined;
  onSelect: (dogId: string) => void;
}

export function DogChips({ dogs, selectedId, onSelect }: DogChipsProps): ReactNode {
  return (
    <ChoiceGroup
      label="Dog"
      layout="scrollingChips"
      options={dogs.map((dog) => dog.id)}
      getLabel={(id) => findShortName(dogs, id)}
      value={selectedId}
      onChange={onSelect}
    />
  );
}
