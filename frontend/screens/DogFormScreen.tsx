import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { ChoiceField } from '../components/form/ChoiceField';
import { OptionalDateField } from '../components/form/DateField';
import { FormBody } from '../components/form/FormBody';
import { SwitchField } from '../components/form/SwitchField';
import { TextField } from '../components/form/TextField';
import { UnsavedChangesSheet } from '../components/form/UnsavedChangesSheet';
import { Button } from '../components/ui/Button';
import { ConfirmButton } from '../components/ui/ConfirmButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useServices } from '../contexts/ServicesContext';
import { createBlankDog, GRADES, HEIGHTS } from '../domain/dog';
import { dogFormSchema, toDogFormValues } from '../domain/forms/dogForm';
import { formatCount } from '../domain/text';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useLimitedSave } from '../hooks/useLimitedSave';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { dogDeleted } from '../store/logSlice';
import { saveDog } from '../store/saveThunks';
import { selectDog, selectDogRuns, selectDrafts } from '../store/selectors';

export function DogFormScreen({ navigation, route }: StackScreenProps<'DogForm'>): ReactNode {
  const { createId } = useServices();
  const dispatch = useAppDispatch();
  const trySave = useLimitedSave();
  const isEditing = route.params !== undefined;
  const storedDog = useAppSelector((state) => selectDog(state, route.params?.dogId));
  const [dog] = useState(() => storedDog ?? createBlankDog(createId(), Date.now()));
  const runCount = useAppSelector((state) => selectDogRuns(state, dog.id)).length;
  const draftCount = useAppSelector(selectDrafts).filter((draft) => draft.dogId === dog.id).length;
  const form = useForm({ defaultValues: toDogFormValues(dog), resolver: zodResolver(dogFormSchema) });
  const guard = useLeaveGuard(form.formState.isDirty);

  /** A new dog returns to whichever screen asked for it, which may hold an unsaved run. */
  function leaveForm(): void {
    guard.leaveWithoutPrompt(isEditing ? navigation.popToTop : navigation.goBack);
  }

  function deleteDog(): void {
    leaveForm();
    dispatch(dogDeleted(dog.id));
  }

  const submitDog = form.handleSubmit((fields) =>
    trySave(saveDog({ ...dog, ...fields }), { onSaved: leaveForm }),
  );
  const draftsClause = draftCount > 0 ? ` and ${formatCount(draftCount, 'draft')}` : '';

  return (
    <Screen>
      <ScreenHeader title={isEditing ? 'Edit dog' : 'New dog'} />
      <FormProvider {...form}>
        <FormBody footer={<Button label="Save" onPress={submitDog} />}>
          <TextField name="name" label="Name" />
          <TextField name="callName" label="Call name" placeholder="Optional" />
          <ChoiceField name="height" label="Height" layout="tiles" options={HEIGHTS} />
          <ChoiceField name="grade" label="Grade" layout="tiles" columnCount={4} options={GRADES} />
          <TextField name="breed" label="Breed" placeholder="Optional" />
          <OptionalDateField name="dob" label="Date of birth" />
          <SwitchField
            name="archived"
            label="Archived"
            hint="Keeps the record, but leaves the watch and new runs."
          />
          {isEditing && (
            <ConfirmButton
              label="Delete dog"
              title={`Delete ${dog.name}?`}
              message={`This also deletes ${formatCount(runCount, 'run')}${draftsClause}, and cannot be undone.`}
              confirmLabel="Delete"
              onConfirm={deleteDog}
            />
          )}
        </FormBody>
      </FormProvider>
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
