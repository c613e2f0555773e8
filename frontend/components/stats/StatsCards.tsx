import { memo, type ReactNode } from 'react';
import type { ScoredRun } from '../../domain/statistics/countedRuns';
import { formatMean, formatPercentage, formatRateCount } from '../../domain/statistics/figureText';
import { summariseRuns } from '../../domain/statistics/summary';
import { Card } from '../ui/Card';
import { FigureStrip } from '../ui/FigureStrip';
import { BestsCard } from './BestsCard';
import { CausesCard } from './CausesCard';
import { CourseTypesCard } from './CourseTypesCard';
import { FaultSourcesCard } from './FaultSourcesCard';
import { MarkTimingCard } from './MarkTimingCard';
import { MonthlyClearRateCard } from './MonthlyClearRateCard';
import { PaceCard } from './PaceCard';

export const StatsCards = memo(function StatsCards({ runs }: { runs: readonly ScoredRun[] }): ReactNode {
  const { clearRate, meanFaults, causes, faultSources, courses, bests } = summariseRuns(runs);
  return (
    <>
      <Card>
        <FigureStrip
          figures={[
            { label: `Clear rate, ${formatRateCount(clearRate)}`, value: formatPercentage(clearRate) },
            { label: 'Mean faults per run', value: formatMean(meanFaults) },
          ]}
        />
      </Card>
      <CausesCard causes={causes} />
      <FaultSourcesCard totals={faultSources} runCount={clearRate.total} />
      <CourseTypesCard courses={courses} />
      <PaceCard runs={runs} />
      <MarkTimingCard runs={runs} />
      <MonthlyClearRateCard runs={runs} />
      <BestsCard bests={bests} />
    </>
  );
});
