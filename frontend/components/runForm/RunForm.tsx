import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useServices } from '../../contexts/ServicesContext';
import {
  applyRunForm,
  clearHiddenFields,
  runFormSchema,
  toRunFormValues,
  type ParsedRunForm,
  type RunFormValues,
} from '../../domain/forms/runForm';
import type { Run } from '../../domain/run';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLimitedSave } from '../../hooks/useLimitedSave';
import { useAppDispatch } from '../../hooks/useStore';
import type { RunFormParams } from '../../navigation/routes';
import { runDeleted } from '../../store/logSlice';
import { saveRun } from '../../store/saveThunks';
import { timerDiscarded } from '../../store/timerSlice';
import { FieldError } from '../form/Field';
import { FormBody } from '../form/FormBody';
import { UnsavedChangesSheet } from '../form/UnsavedChangesSheet';
import { describeResult } from '../runs/runText';
import { Button } from '../ui/Button';
import { ConfirmButton } from '../ui/ConfirmButton';
import { Fill, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { LiveScore } from './LiveScore';
import { RunFields } from './RunFields';
import { RunFormHeader } from './RunFormHeader';

const resolveRunForm = zodResolver(runFormSchema);

interface RunFormProps {
  run: Run;
  mode: RunFormParams['mode'];
  /** The run that "Save and add another" has just saved. */
  previousRun: Run | null;
  /** Receives the confirmed run, or null if the run was deleted or kept as a draft. */
  onFinish: (savedRun: Run | null) => void;
  onAddAnother: (savedRun: Run) => void;
}

export function RunForm({ run, mode, previousRun, onFinish, onAddAnother }: RunFormProps): ReactNode {
  const { createId, device } = useServices();
  const dispatch = useAppDispatch();
  const trySave = useLimitedSave();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useForm<RunFormValues, unknown, ParsedRunForm>({
    defaultValues: toRunFormValues(run),
    resolver: (values, ...rest) => resolveRunForm(clearHiddenFields(values, run), ...rest),
    mode: 'onTouched',
  });
  const { isDirty, errors, submitCount } = form.formState;
  const guard = useLeaveGuard(isDirty || mode === 'timed');
  const closeForm = (savedRun: Run | null): void => guard.leaveWithoutPrompt(() => onFinish(savedRun));

  function submitRun(onSaved: (savedRun: Run) => void): void {
    void form.handleSubmit((fields) => {
      const confirmedRun = applyRunForm(run, fields, createId);
      trySave(saveRun(confirmedRun), {
        onSaved() {
          device.playHaptic('saved');
          onSaved(confirmedRun);
        },
        onKeepAsDraft() {
          dispatch(saveRun({ ...confirmedRun, status: 'draft' }));
          closeForm(null);
        },
      });
    }, scrollToDogError)();
  }

  /** Text fields scroll into view when the form focuses them; the dog choice cannot take focus. */
  function scrollToDogError({ dogId }: FieldErrors<RunFormValues>): void {
    if (dogId) scrollRef.current?.scrollTo({ y: 0 });
  }

  function deleteRun(): void {
    dispatch(runDeleted(run.id));
    closeForm(null);
  }

  const removal =
    run.status === 'draft' ? { verb: 'Discard', noun: 'draft' } : { verb: 'Delete', noun: 'run' };
  const footer = (
    <>
      {submitCount > 0 && Object.keys(errors).length > 0 && (
        <FieldError message="Not saved yet. Check the fields marked in red." />
      )}
      <Row>
        {mode !== 'stored' && (
          <Button label="Save and add another" variant="secondary" onPress={() => submitRun(onAddAnother)} />
        )}
        <Fill>
          <Button label="Save" onPress={() => submitRun(closeForm)} />
        </Fill>
      </Row>
    </>
  );

  return (
    <FormProvider {...form}>
      <RunFormHeader title={getTitle(run, mode)} />
      <LiveScore />
      <FormBody footer={footer} scrollRef={scrollRef}>
        {previousRun && <Notice kind="success" message={`Saved: ${describeResult(previousRun)}`} />}
        <RunFields
          run={run}
          wasLeftTiming={
            run.status === 'draft' && run.timeS === null && (mode === 'timed' || run.source === 'watch')
          }
        />
        {mode === 'stored' && (
          <ConfirmButton
            label={`${removal.verb} ${removal.noun}`}
            title={`${removal.verb} this ${removal.noun}?`}
            message="This cannot be undone."
            confirmLabel={removal.verb}
            onConfirm={deleteRun}
          />
        )}
      </FormBody>
      {mode === 'timed' ? (
        <UnsavedChangesSheet
          guard={guard}
          message="The run you timed will be lost."
          onDiscard={() => dispatch(timerDiscarded())}
        />
      ) : (
        <UnsavedChangesSheet guard={guard} />
      )}
    </FormProvider>
  );
}

function getTitle(run: Run, mode: RunFormParams['mode']): string {
  if (mode !== 'stored') return 'New run';
  return run.status === 'draft' ? 'Confirm draft' : 'Edit run';
}
