import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { formatCalendarDate, getToday } from '../../domain/calendarDate';
import { getShortName } from '../../domain/dog';
import type { RunFormValues } from '../../domain/forms/runForm';
import { useAppSelector } from '../../hooks/useStore';
import { selectDog } from '../../store/selectors';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Repeats the dog, date and show, which are usually filled in already and out of view. */
export function RunFormHeader({ title }: { title: string }): ReactNode {
  const { control } = useFormContext<RunFormValues>();
  const [dogId, date, kind, showName] = useWatch({ control, name: ['dogId', 'date', 'kind', 'showName'] });
  const dog = useAppSelector((state) => selectDog(state, dogId));
  const parts = [
    dog && getShortName(dog),
    date === getToday() ? 'Today' : formatCalendarDate(date),
    kind === 'show' && showName.trim(),
  ];
  return <ScreenHeader title={title} subtitle={parts.filter(Boolean).join(' · ')} />;
}
