import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import { SHOW_KIND_LABELS } from '../../constants/labels';
import { GRADES } from '../../domain/dog';
import type { RunFormValues } from '../../domain/forms/runForm';
import { SHOW_KINDS } from '../../domain/run';
import { useAppSelector } from '../../hooks/useStore';
import { selectShowDefaults } from '../../store/showSelectors';
import { ChoiceField } from '../form/ChoiceField';

/** The fields that grade progress needs. Both default to what the log already says. */
export function ShowFields(): ReactNode {
  const { control } = useFormContext<RunFormValues>();
  const [dogId, date, showName, className, showKind] = useWatch({
    control,
    name: ['dogId', 'date', 'showName', 'className', 'showKind'],
  });
  const defaults = useAppSelector(
    (state) => selectShowDefaults(state, { dogId, date, showName, className }),
    shallowEqual,
  );
  return (
    <>
      <ChoiceField
        name="showKind"
        label="Kind of show"
        layout="tiles"
        columnCount={3}
        options={SHOW_KINDS}
        getLabel={(option) => SHOW_KIND_LABELS[option]}
        fallbackValue={defaults.showKind}
        hint={(showKind ?? defaults.showKind) ? undefined : 'Asked once per show, to count wins and points.'}
      />
      <ChoiceField
        name="grade"
        label="Grade on the day"
        layout="tiles"
        columnCount={4}
        options={GRADES}
        fallbackValue={defaults.grade}
      />
    </>
  );
}
