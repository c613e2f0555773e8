import maxBy from 'lodash/maxBy';
import type { ReactNode } from 'react';
import { FAULT_SOURCE_LABELS } from '../../constants/labels';
import { createCountAxis } from '../../domain/statistics/axisTicks';
import { FAULT_SOURCES, type FaultSource, type FaultSourceTotals } from '../../domain/statistics/faults';
import { formatCount, formatFaults, formatInteger } from '../../domain/text';
import { BarChart } from '../charts/BarChart';
import { TitledCard } from '../ui/TitledCard';

const SHORT_LABELS: Record<FaultSource, string> = {
  courseFaults: 'Course',
  refusals: 'Refusals',
  timeFaults: 'Time',
  eliminations: 'Elim.',
};

export function FaultSourcesCard({
  totals,
  runCount,
}: {
  totals: FaultSourceTotals;
  runCount: number;
}): ReactNode {
  const mainSource = maxBy(FAULT_SOURCES, (source) => totals[source].runCount) ?? 'courseFaults';
  const maxRunCount = totals[mainSource].runCount;
  const headline =
    maxRunCount === 0
      ? 'No faults at all'
      : `${FAULT_SOURCE_LABELS[mainSource]} in ${formatInteger(maxRunCount)} of ${formatCount(runCount, 'run')}`;
  return (
    <TitledCard
      title="Where faults come from"
      headline={headline}
      footnote="One run can count in more than one bar."
    >
      <BarChart
        axisTitle="Runs"
        axis={createCountAxis(maxRunCount)}
        bars={FAULT_SOURCES.map((source) => ({
          label: FAULT_SOURCE_LABELS[source],
          shortLabel: SHORT_LABELS[source],
          detail: totals[source].points > 0 ? `${formatFaults(totals[source].points)}\nfaults` : undefined,
          value: totals[source].runCount,
          valueText: formatInteger(totals[source].runCount),
          color: totals[source].runCount === maxRunCount ? 'coral' : 'accent',
        }))}
      />
    </TitledCard>
  );
}
