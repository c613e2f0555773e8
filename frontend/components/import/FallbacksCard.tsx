import type { ReactNode } from 'react';
import { RUN_KIND_LABELS } from '../../constants/labels';
import { formatCalendarDate } from '../../domain/calendarDate';
import type { ImportOptions } from '../../domain/csv/spreadsheet/rowReader';
import { MAX_DOG_NAME_LENGTH } from '../../domain/limits';
import { COURSE_TYPES, RUN_KINDS } from '../../domain/run';
import { useAppSelector } from '../../hooks/useStore';
import { selectDogs } from '../../store/selectors';
import { DateTile } from '../form/DateTile';
import { Field } from '../form/Field';
import { TextBox } from '../form/TextBox';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { TitledCard } from '../ui/TitledCard';

interface FallbacksCardProps {
  options: ImportOptions;
  needsCourseType: boolean;
  onChange: (changes: Partial<ImportOptions>) => void;
}

/** Asks for whatever the file leaves out. */
export function FallbacksCard({ options, needsCourseType, onChange }: FallbacksCardProps): ReactNode {
  const dogNames = [...new Set(useAppSelector(selectDogs).map((dog) => dog.name))];
  const { columns, fallbackDate } = options;
  const [needsDog, needsDate, needsKind] = (['dog', 'date', 'kind'] as const).map(
    (field) => !columns.includes(field),
  );
  if (!needsDog && !needsDate && !needsKind && !needsCourseType) return null;

  return (
    <TitledCard title="Not in the file">
      {needsDog && (
        <Field label="Whose runs">
          {dogNames.length > 0 && (
            <ChoiceGroup
              label="Dog"
              layout="chips"
              options={dogNames}
              value={options.fallbackDogName}
              onChange={(name) => onChange({ fallbackDogName: name })}
            />
          )}
          <TextBox
            aria-label="Dog’s name"
            placeholder="Dog’s name"
            autoCapitalize="words"
            maxLength={MAX_DOG_NAME_LENGTH}
            value={options.fallbackDogName}
            onChangeText={(name) => onChange({ fallbackDogName: name })}
          />
        </Field>
      )}
      {needsDate && (
        <Field label="Date of every run">
          <DateTile
            label={fallbackDate ? formatCalendarDate(fallbackDate) : 'Choose a date'}
            pickerTitle="Date"
            date={fallbackDate}
            onChange={(date) => onChange({ fallbackDate: date })}
          />
        </Field>
      )}
      {needsKind && (
        <Field label="Kind of run">
          <ChoiceGroup
            label="Kind of run"
            layout="segments"
            options={RUN_KINDS}
            getLabel={(kind) => RUN_KIND_LABELS[kind]}
            value={options.fallbackKind}
            onChange={(kind) => onChange({ fallbackKind: kind })}
          />
        </Field>
      )}
      {needsCourseType && (
        <Field label="Course type, where a row has none">
          <ChoiceGroup
            label="Course type"
            layout="tiles"
            options={COURSE_TYPES}
            value={options.fallbackCourseType}
            onChange={(courseType) => onChange({ fallbackCourseType: courseType })}
          />
        </Field>
      )}
    </TitledCard>
  );
}
