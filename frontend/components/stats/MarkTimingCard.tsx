import sum from 'lodash/sum';
import type { ReactNode } from 'react';
import { createCountAxis } from '../../domain/statistics/axisTicks';
import type { ScoredRun } from '../../domain/statistics/countedRuns';
import { countMarksByThird } from '../../domain/statistics/faults';
import { formatCount, formatInteger } from '../../domain/text';
import { BarChart } from '../charts/BarChart';
import { TitledCard } from '../ui/TitledCard';

const TITLE = 'When it goes wrong';
const THIRD_NAMES = ['First', 'Middle', 'Last'];

export function MarkTimingCard({ runs }: { runs: readonly ScoredRun[] }): ReactNode {
  const counts = countMarksByThird(runs);
  const maxCount = Math.max(...counts);
  if (maxCount === 0) {
    return <TitledCard title={TITLE} footnote="Mark faults on the timer or your watch to see this." />;
  }

  const isTied = counts.indexOf(maxCount) !== counts.lastIndexOf(maxCount);
  const headline = isTied
    ? 'No one part stands out'
    : `Most often in the ${THIRD_NAMES[counts.indexOf(maxCount)]?.toLowerCase()} third`;
  return (
    <TitledCard
      title={TITLE}
      headline={headline}
      footnote={`From ${formatCount(sum(counts), 'mark')} made while timing.`}
    >
      <BarChart
        axisTitle="Marks"
        axis={createCountAxis(maxCount)}
        bars={counts.map((count, index) => ({
          label: `${THIRD_NAMES[index]} third`,
          value: count,
          valueText: formatInteger(count),
          color: count === maxCount && !isTied ? 'coral' : 'accent',
        }))}
      />
    </TitledCard>
  );
}
