import type { ReactNode } from 'react';
import { FAULT_CAUSE_LABELS } from '../../constants/labels';
import { listEvents } from '../../domain/forms/runForm';
import { FAULT_CAUSES, type Run } from '../../domain/run';
import { ChoiceField } from '../form/ChoiceField';

interface CauseFieldsProps {
  run: Run;
  type: 'fault' | 'refusal';
  count: number;
}

/** One optional row of causes for each fault or refusal. */
export function CauseFields({ run, type, count }: CauseFieldsProps): ReactNode {
  const events = listEvents(run, type);
  return Array.from({ length: count }, (_, index) => {
    const atS = events[index]?.atS ?? null;
    return (
      <ChoiceField
        key={index}
        name={`causes.${type}.${index}`}
        label={`Cause of ${type} ${index + 1}${atS === null ? '' : `, at ${atS.toFixed(1)} s`}`}
        layout="scrollingChips"
        options={FAULT_CAUSES}
        getLabel={(cause) => FAULT_CAUSE_LABELS[cause]}
        isOptional
      />
    );
  });
}
