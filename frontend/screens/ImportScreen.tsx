import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ImportPreview } from '../components/import/ImportPreview';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { ProgressBar } from '../components/ui/ProgressBar';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useServices } from '../contexts/ServicesContext';
import { describeImportError } from '../domain/csv/importPlan';
import { readImportFile, type CsvTable } from '../domain/csv/readImportFile';
import type { Logbook } from '../domain/logbook';
import { formatCount } from '../domain/text';
import { createProgressReporter } from '../hooks/progressReporter';
import { useLimitedSave } from '../hooks/useLimitedSave';
import { useAppDispatch } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { saveRecords } from '../store/saveThunks';
import { waitUntilSaved } from '../store/store';
import { colors } from '../theme/tokens';

type ImportStep =
  | { name: 'choose'; error?: string }
  | { name: 'reading'; progress: number }
  | { name: 'preview'; table: CsvTable; fileKey: string }
  | { name: 'saving' }
  | { name: 'done'; runCount: number };

export function ImportScreen({ navigation }: StackScreenProps<'Import'>): ReactNode {
  const { createId, files } = useServices();
  const dispatch = useAppDispatch();
  const trySave = useLimitedSave();
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });

  async function chooseFile(): Promise<void> {
    const showProgress = (progress: number): void => setStep({ name: 'reading', progress });
    try {
      const file = await files.pickFile();
      if (!file) return;
      showProgress(0);
      setStep({
        name: 'preview',
        table: await readImportFile(file, createProgressReporter(showProgress)),
        fileKey: createId(),
      });
    } catch (error) {
      setStep({ name: 'choose', error: describeImportError(error) });
    }
  }

  function importRecords(records: Logbook): void {
    trySave(saveRecords(records), {
      async onSaved() {
        setStep({ name: 'saving' });
        await dispatch(waitUntilSaved());
        setStep({ name: 'done', runCount: records.runs.length });
      },
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Import" />
      {step.name === 'preview' ? (
        <ImportPreview
          key={step.fileKey}
          table={step.table}
          onConfirm={importRecords}
          onChooseFile={chooseFile}
        />
      ) : (
        <ScrollBody>
          {(step.name === 'choose' || step.name === 'reading') && (
            <EmptyState
              icon="document-text-outline"
              title="Bring your records in"
              message="Choose a Ringbook backup, or a spreadsheet saved as CSV."
            >
              {step.name === 'choose' && step.error !== undefined && (
                <Notice kind="error" message={step.error} />
              )}
              {step.name === 'choose' ? (
                <Button label="Choose a file" onPress={chooseFile} />
              ) : (
                <ProgressBar label="Reading the file" fraction={step.progress} />
              )}
            </EmptyState>
          )}
          {step.name === 'saving' && (
            <EmptyState icon="save-outline" title="Saving" message="Keep Ringbook open for a moment.">
              <ActivityIndicator color={colors.accent} aria-label="Saving" />
            </EmptyState>
          )}
          {step.name === 'done' && (
            <EmptyState
              icon="checkmark"
              title={`${formatCount(step.runCount, 'run')} imported`}
              message="Everything is saved on this phone."
            >
              <Button label="See your dogs" onPress={() => navigation.popTo('Home', { screen: 'Dogs' })} />
            </EmptyState>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
