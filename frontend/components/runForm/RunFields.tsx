import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { RUN_KIND_LABELS } from '../../constants/labels';
import { inferCourseType } from '../../domain/classNames';
import { findShortName } from '../../domain/dog';
import { applyDayDefaults } from '../../domain/forms/runDefaults';
import { canBePlaced, hasNameFields, type RunFormValues } from '../../domain/forms/runForm';
import { DEFAULT_COURSE_TYPES } from '../../domain/newRun';
import { COURSE_TYPES, RUN_KINDS, type Run, type RunKind } from '../../domain/run';
import { useAppSelector } from '../../hooks/useStore';
import { selectLogbook } from '../../store/selectors';
import { AddDogButton } from '../dogs/AddDogButton';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { FieldPair } from '../form/FieldPair';
import { TextField } from '../form/TextField';
import { FaultFields } from './FaultFields';
import { ShowFields } from './ShowFields';
import { SuggestedNameField } from './SuggestedNameField';
import { TimeFields } from './TimeFields';

interface RunFieldsProps {
  run: Run;
  wasLeftTiming: boolean;
}

/** The run form's fields, with those that change on every run first. */
export function RunFields({ run, wasLeftTiming }: RunFieldsProps): ReactNode {
  const { control, getValues, setValue } = useFormContext<RunFormValues>();
  const [kind, eliminated, nfc] = useWatch({ control, name: ['kind', 'eliminated', 'nfc'] });
  const log = useAppSelector(selectLogbook);
  const areAllArchived = log.dogs.every((dog) => dog.archived);
  const dogs = log.dogs.filter((dog) => !dog.archived || dog.id === run.dogId || areAllArchived);
  const needsDogChoice = dogs.length !== 1 || run.dogId === null;

  function applyKindDefaults(newKind: RunKind): void {
    if (newKind === kind) return;
    const isDefaultCourse = getValues('courseType') === DEFAULT_COURSE_TYPES[kind];
    const defaults = applyDayDefaults({ ...run, date: getValues('date') }, log.runs, newKind);
    // A saved Agility run stays Agility as training, but a show run is never on a Training course.
    if (isDefaultCourse && (run.status === 'draft' || newKind === 'show')) {
      setValue('courseType', defaults.courseType);
    }
    if (getValues('showName') === '') setValue('showName', defaults.showName ?? '');
  }

  function matchCourseToClass(className: string): void {
    const courseType = inferCourseType(className);
    if (courseType) setValue('courseType', courseType);
  }

  return (
    <>
      {needsDogChoice && (
        <ChoiceField
          name="dogId"
          label="Dog"
          layout="chips"
          options={dogs.map((dog) => dog.id)}
          getLabel={(id) => findShortName(dogs, id)}
          onChange={(dogId) => setValue('grade', dogId === run.dogId ? run.grade : null)}
        />
      )}
      {dogs.length === 0 && <AddDogButton />}
      <ChoiceField
        name="kind"
        label="Kind of run"
        layout="segments"
        options={RUN_KINDS}
        getLabel={(option) => RUN_KIND_LABELS[option]}
        onChange={applyKindDefaults}
      />
      <TimeFields wasLeftTiming={wasLeftTiming} />
      <FaultFields run={run} />
      {hasNameFields(kind, run) && (
        <SuggestedNameField name="className" label="Class" onChangeText={matchCourseToClass} />
      )}
      <ChoiceField name="courseType" label="Course type" layout="tiles" options={COURSE_TYPES} />
      <FieldPair>
        <TextField name="lengthM" label="Length (m)" type="decimal" />
        {canBePlaced({ kind, eliminated, nfc }) && (
          <TextField name="placing" label="Placing" type="integer" />
        )}
      </FieldPair>
      <DateField name="date" label="Date" />
      {hasNameFields(kind, run) && <SuggestedNameField name="showName" label="Show name" />}
      {kind === 'show' && <ShowFields />}
      <TextField name="notes" label="Notes" type="notes" placeholder="What went well, and what to train" />
    </>
  );
}
