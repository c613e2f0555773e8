import countBy from 'lodash/countBy';
import { useMemo, type ReactNode } from 'react';
import type { ImportPlan } from '../../domain/csv/importPlan';
import type { Run } from '../../domain/run';
import { scoreRun } from '../../domain/scoring';
import { formatCount, formatInteger } from '../../domain/text';
import { FigureStrip } from '../ui/FigureStrip';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TitledCard } from '../ui/TitledCard';

export function PlanSummaryCard({ plan }: { plan: ImportPlan }): ReactNode {
  const updateCount = plan.updatedDogs.length + plan.updatedRuns.length;
  const resultsText = useMemo(() => describeResults(plan.newRuns), [plan]);
  const refusedCount = plan.refusedRows.length;
  return (
    <TitledCard title="Preview" footnote="Nothing changes until you confirm.">
      <FigureStrip
        figures={[
          { label: 'Runs to add', value: formatInteger(plan.newRuns.length) },
          { label: 'Already here', value: formatInteger(plan.duplicateCount) },
          {
            label: 'Left out',
            value: formatInteger(refusedCount),
            color: refusedCount > 0 ? 'coral' : 'accent',
          },
        ]}
      />
      {plan.newRuns.length > 0 && <Text>{resultsText}</Text>}
      {plan.newDogs.length > 0 && (
        <Text>
          {formatCount(plan.newDogs.length, 'new dog')}: {plan.newDogs.map((dog) => dog.name).join(', ')}
        </Text>
      )}
      {updateCount > 0 && <Text>The backup has {formatCount(updateCount, 'newer edit')} to bring in.</Text>}
      {plan.notices.map((notice) => (
        <Notice key={notice} kind="warning" message={notice} />
      ))}
    </TitledCard>
  );
}

function describeResults(runs: readonly Run[]): string {
  return Object.entries(countBy(runs, (run) => scoreRun(run).result))
    .sort()
    .map(([result, count]) => `${formatInteger(count)} ${result === 'nfc' ? 'NFC' : result}`)
    .join(' · ');
}
