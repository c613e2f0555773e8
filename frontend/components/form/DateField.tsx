import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { addCalendarDays, formatCalendarDate, getToday, type CalendarDate } from '../../domain/calendarDate';
import { Choice } from '../ui/Choice';
import { IconButton } from '../ui/IconButton';
import { Row, WrappingRow } from '../ui/Layout';
import { DateTile } from './DateTile';
import { Field } from './Field';

interface DateFieldProps {
  name: string;
  label: string;
}

/** A recent date: Today and Yesterday beside the picker. */
export function DateField({ name, label }: DateFieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const date: CalendarDate = field.value;
  const today = getToday();
  const shortcuts = { Today: today, Yesterday: addCalendarDays(today, -1) };
  const isOtherDate = !Object.values(shortcuts).includes(date);
  return (
    <Field label={label} error={fieldState.error?.message}>
      <WrappingRow role="radiogroup" aria-label={label}>
        {Object.entries(shortcuts).map(([shortcutLabel, shortcutDate]) => (
          <Choice
            key={shortcutLabel}
            label={shortcutLabel}
            shape="tile"
            role="radio"
            isSelected={date === shortcutDate}
            onPress={() => field.onChange(shortcutDate)}
          />
        ))}
        <DateTile
          label={isOtherDate ? formatCalendarDate(date) : 'Other date'}
          pickerTitle={label}
          date={date}
          isSelected={isOtherDate}
          onChange={field.onChange}
        />
      </WrappingRow>
    </Field>
  );
}

export function OptionalDateField({ name, label }: DateFieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const date: CalendarDate | null = field.value;
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row>
        <DateTile
          label={date ? formatCalendarDate(date) : 'Choose a date'}
          pickerTitle={label}
          date={date}
          onChange={field.onChange}
        />
        {date !== null && (
          <IconButton
            icon="close"
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}
