import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { MissingRecord } from '../components/app/MissingRecord';
import { ChoiceField } from '../components/form/ChoiceField';
import { DateField } from '../components/form/DateField';
import { FieldPair } from '../components/form/FieldPair';
import { FormBody } from '../components/form/FormBody';
import { TextField } from '../components/form/TextField';
import { UnsavedChangesSheet } from '../components/form/UnsavedChangesSheet';
import { Button } from '../components/ui/Button';
import { ConfirmButton } from '../components/ui/ConfirmButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Text } from '../components/ui/Text';
import { TitledCard } from '../components/ui/TitledCard';
import { GRADES, type Dog, type OpeningBalance } from '../domain/dog';
import { openingBalanceFormSchema, toOpeningBalanceFormValues } from '../domain/forms/openingBalanceForm';
import { POINTS_ROUTE_TOP_GRADE } from '../domain/progress/scheme';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { saveDog } from '../store/saveThunks';
import { selectDog } from '../store/selectors';

/** "Starting totals": the wins and points that a dog had before its runs were logged here. */
export function OpeningBalanceScreen({ navigation, route }: StackScreenProps<'OpeningBalance'>): ReactNode {
  const dog = useAppSelector((state) => selectDog(state, route.params.dogId));
  if (!dog) return <MissingRecord noun="dog" />;
  return (
    <Screen>
      <ScreenHeader title="Starting totals" />
      <OpeningBalanceForm dog={dog} onFinish={navigation.goBack} />
    </Screen>
  );
}

function OpeningBalanceForm({ dog, onFinish }: { dog: Dog; onFinish: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const form = useForm({
    defaultValues: toOpeningBalanceFormValues(dog),
    resolver: zodResolver(openingBalanceFormSchema),
  });
  const { isDirty, errors } = form.formState;
  const guard = useLeaveGuard(isDirty);
  const grade = useWatch({ control: form.control, name: 'grade' });
  const hasPointsFields =
    grade < POINTS_ROUTE_TOP_GRADE || Boolean(errors.gradePoints ?? errors.gradeAgilityPoints);

  function saveBalance(openingBalance: OpeningBalance | null): void {
    dispatch(saveDog({ ...dog, openingBalance }));
    guard.leaveWithoutPrompt(onFinish);
  }

  return (
    <FormProvider {...form}>
      <FormBody footer={<Button label="Save" onPress={form.handleSubmit(saveBalance)} />}>
        <Text color="secondaryText">
          Copy these from your record book. Runs up to this date are then not counted twice.
        </Text>
        <DateField name="date" label="Totals up to and including" />
        <ChoiceField
          name="grade"
          label="Grade on that date"
          layout="tiles"
          columnCount={4}
          options={GRADES}
        />
        <TallyFields title={`Wins at Grade ${grade}`} totalName="wins" agilityName="agilityWins" />
        {hasPointsFields && (
          <TallyFields
            title={`Points at Grade ${grade}`}
            totalName="gradePoints"
            agilityName="gradeAgilityPoints"
          />
        )}
        <TallyFields title="Warrant points" totalName="warrantPoints" agilityName="warrantAgilityPoints" />
        {dog.openingBalance && (
          <ConfirmButton
            label="Remove starting totals"
            title="Remove starting totals?"
            message="Progress will come from logged runs alone."
            confirmLabel="Remove"
            onConfirm={() => saveBalance(null)}
          />
        )}
      </FormBody>
      <UnsavedChangesSheet guard={guard} />
    </FormProvider>
  );
}

interface TallyFieldsProps {
  title: string;
  totalName: keyof OpeningBalance;
  agilityName: keyof OpeningBalance;
}

function TallyFields({ title, totalName, agilityName }: TallyFieldsProps): ReactNode {
  return (
    <TitledCard title={title}>
      <FieldPair>
        <TextField name={totalName} label="Total" type="integer" placeholder="0" />
        <TextField name={agilityName} label="In agility" type="integer" placeholder="0" />
      </FieldPair>
    </TitledCard>
  );
}
