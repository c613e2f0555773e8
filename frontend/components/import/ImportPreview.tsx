import { useState, type ReactNode } from 'react';
import type { CsvTable } from '../../domain/csv/readImportFile';
import { getDefaultImportOptions } from '../../domain/csv/spreadsheet/planSpreadsheetImport';
import { NO_COURSE_TYPE_REASON } from '../../domain/csv/spreadsheet/rowReader';
import type { Logbook } from '../../domain/logbook';
import { formatCount } from '../../domain/text';
import { useImportPlan } from '../../hooks/useImportPlan';
import { useAppSelector } from '../../hooks/useStore';
import { selectDogs } from '../../store/selectors';
import { FormBody } from '../form/FormBody';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { ColumnsCard } from './ColumnsCard';
import { FallbacksCard } from './FallbacksCard';
import { NewDogCard, type NewDogAnswers } from './NewDogCard';
import { PlanSummaryCard } from './PlanSummaryCard';
import { RefusedRowsCard } from './RefusedRowsCard';

interface ImportPreviewProps {
  table: CsvTable;
  onConfirm: (records: Logbook) => void;
  onChooseFile: () => void;
}

export function ImportPreview({ table, onConfirm, onChooseFile }: ImportPreviewProps): ReactNode {
  const dogs = useAppSelector(selectDogs);
  const [options, setOptions] = useState(() => getDefaultImportOptions(table, dogs));
  const [answersByName, setAnswersByName] = useState(new Map<string, NewDogAnswers>());
  const { plan, problem, isPlanning, progress } = useImportPlan(table, options);

  const isSpreadsheet = table.backupTitle === null;
  const dogsToDescribe = isSpreadsheet && plan ? plan.newDogs : [];
  const undescribedDog = dogsToDescribe.find(
    ({ name }) => !answersByName.get(name)?.height || !answersByName.get(name)?.grade,
  );
  const needsCourseType =
    options.fallbackCourseType !== null ||
    (plan?.refusedRows.some((row) => row.reason === NO_COURSE_TYPE_REASON) ?? false);
  const records: Logbook = {
    dogs:
      plan?.newDogs.map((dog) => ({ ...dog, ...answersByName.get(dog.name) })).concat(plan.updatedDogs) ?? [],
    runs: plan?.newRuns.concat(plan.updatedRuns) ?? [],
  };
  const canConfirm = !isPlanning && !undescribedDog && records.dogs.length + records.runs.length > 0;

  const footer = (
    <>
      {isPlanning && progress > 0 && <ProgressBar label="Checking the rows" fraction={progress} />}
      {undescribedDog && (
        <Text variant="detail" align="center">
          Choose a height and grade for {undescribedDog.name}.
        </Text>
      )}
      <Button
        label={records.runs.length > 0 ? `Import ${formatCount(records.runs.length, 'run')}` : 'Import'}
        disabled={!canConfirm}
        onPress={() => onConfirm(records)}
      />
    </>
  );

  return (
    <FormBody footer={footer}>
      {problem !== null && <Notice kind="warning" message={problem} />}
      {/* First, so that a summary appearing does not move the name box while it is being typed in. */}
      {isSpreadsheet && (
        <FallbacksCard
          options={options}
          needsCourseType={needsCourseType}
          onChange={(changes) => setOptions({ ...options, ...changes })}
        />
      )}
      {plan && <PlanSummaryCard plan={plan} />}
      {dogsToDescribe.map(({ name }) => (
        <NewDogCard
          key={name}
          name={name}
          answers={answersByName.get(name) ?? {}}
          onChange={(answers) => setAnswersByName(new Map(answersByName).set(name, answers))}
        />
      ))}
      {plan && <RefusedRowsCard rows={plan.refusedRows} />}
      {isSpreadsheet && (
        <ColumnsCard
          table={table}
          columns={options.columns}
          onChange={(columns) => setOptions({ ...options, columns })}
        />
      )}
      <Button label="Choose another file" variant="quiet" onPress={onChooseFile} />
    </FormBody>
  );
}
