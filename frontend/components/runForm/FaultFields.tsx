import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ELIMINATION_REASON_LABELS } from '../../constants/labels';
import type { RunFormValues } from '../../domain/forms/runForm';
import {
  FAULTS_PER_PENALTY,
  MAX_COURSE_FAULTS,
  MAX_REFUSALS,
  REFUSALS_FOR_ELIMINATION,
} from '../../domain/limits';
import { courseFaultsInput, refusalsInput } from '../../domain/numberInputs';
import { ELIMINATION_REASONS, type Run } from '../../domain/run';
import { ChoiceField } from '../form/ChoiceField';
import { StepperField } from '../form/StepperField';
import { SwitchField } from '../form/SwitchField';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Column } from '../ui/Layout';
import { CauseFields } from './CauseFields';
import { MarkStrip } from './MarkStrip';

export function FaultFields({ run }: { run: Run }): ReactNode {
  const { control, setValue } = useFormContext<RunFormValues>();
  const [kind, eliminated, faultsText, refusalsText] = useWatch({
    control,
    name: ['kind', 'eliminated', 'courseFaults', 'refusals'],
  });
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const markCounts = {
    fault: (courseFaultsInput.safeParse(faultsText).data ?? 0) / FAULTS_PER_PENALTY,
    refusal: refusalsInput.safeParse(refusalsText).data ?? 0,
    elimination: eliminated ? 1 : 0,
  };

  function promptOnThirdRefusal(count: number, previousCount: number): void {
    const hasReachedThree = previousCount < REFUSALS_FOR_ELIMINATION && count >= REFUSALS_FOR_ELIMINATION;
    if (hasReachedThree && count <= MAX_REFUSALS && !eliminated) setIsPromptOpen(true);
  }

  function eliminateOnRefusals(): void {
    setValue('eliminated', true, { shouldDirty: true });
    setValue('eliminationReason', 'threeRefusals');
  }

  return (
    <Card>
      <MarkStrip run={run} markCounts={markCounts} />
      <Column>
        <StepperField
          name="courseFaults"
          label="Course faults"
          unitName="fault"
          step={FAULTS_PER_PENALTY}
          max={MAX_COURSE_FAULTS}
        />
        <StepperField
          name="refusals"
          label="Refusals"
          unitName="refusal"
          step={1}
          max={MAX_REFUSALS}
          onCountChange={promptOnThirdRefusal}
        />
        <SwitchField name="eliminated" label="Eliminated" />
      </Column>
      {/* Causes come after both steppers, so that adding one never moves a button under the thumb. */}
      <CauseFields run={run} type="fault" count={markCounts.fault} />
      <CauseFields run={run} type="refusal" count={markCounts.refusal} />
      {eliminated && (
        <ChoiceField
          name="eliminationReason"
          label="Reason for elimination"
          layout="chips"
          options={ELIMINATION_REASONS}
          getLabel={(reason) => ELIMINATION_REASON_LABELS[reason]}
          isOptional
        />
      )}
      {kind === 'show' && <SwitchField name="nfc" label="Not for competition" />}
      {isPromptOpen && (
        <ConfirmSheet
          title="Three refusals"
          message="Three refusals mean elimination. Mark this run as eliminated?"
          confirmLabel="Eliminate"
          cancelLabel="Keep as faulted"
          onConfirm={eliminateOnRefusals}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </Card>
  );
}
