import type { ReactNode } from 'react';
import { GRADES, HEIGHTS, type Dog } from '../../domain/dog';
import { Field } from '../form/Field';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { TitledCard } from '../ui/TitledCard';

export type NewDogAnswers = Partial<Pick<Dog, 'height' | 'grade'>>;

interface NewDogCardProps {
  name: string;
  answers: NewDogAnswers;
  onChange: (answers: NewDogAnswers) => void;
}

export function NewDogCard({ name, answers, onChange }: NewDogCardProps): ReactNode {
  return (
    <TitledCard title={`New dog: ${name}`}>
      <Field label="Height">
        <ChoiceGroup
          label="Height"
          layout="tiles"
          options={HEIGHTS}
          value={answers.height}
          onChange={(height) => onChange({ ...answers, height })}
        />
      </Field>
      <Field label="Grade now">
        <ChoiceGroup
          label="Grade now"
          layout="tiles"
          columnCount={4}
          options={GRADES}
          value={answers.grade}
          onChange={(grade) => onChange({ ...answers, grade })}
        />
      </Field>
    </TitledCard>
  );
}
