import { useMemo, type ReactNode } from 'react';
import { formatCalendarDate } from '../../domain/calendarDate';
import type { Axis } from '../../domain/statistics/axisTicks';
import { getMonthlyRates, toFraction } from '../../domain/statistics/clearRates';
import type { ScoredRun } from '../../domain/statistics/countedRuns';
import { formatPercentage, formatRateCount } from '../../domain/statistics/figureText';
import { useLatestIndex } from '../../hooks/useLatestIndex';
import { BarChart } from '../charts/BarChart';
import { Pager } from '../charts/Pager';
import { TitledCard } from '../ui/TitledCard';

const MONTHS_PER_PAGE = 4;
const PERCENTAGE_AXIS: Axis = { min: 0, max: 100, ticks: [0, 25, 50, 75, 100] };

export function MonthlyClearRateCard({ runs }: { runs: readonly ScoredRun[] }): ReactNode {
  const rates = useMemo(() => getMonthlyRates(runs), [runs]);
  const pageCount = Math.ceil(rates.length / MONTHS_PER_PAGE);
  const [pageIndex, setPageIndex] = useLatestIndex(rates, pageCount);
  // Pages are counted back from the latest month, so that the last page is always full.
  const endIndex = rates.length - (pageCount - 1 - pageIndex) * MONTHS_PER_PAGE;
  const pageRates = rates.slice(Math.max(0, endIndex - MONTHS_PER_PAGE), endIndex);
  const latest = pageRates.at(-1);
  if (!latest) return null;

  return (
    <TitledCard
      title="Clear rate by month"
      headline={`${formatRateCount(latest.clearRate)} clear in ${formatMonth(latest.month, 'MMMM')}`}
      footnote="Months with no runs are left out."
    >
      <BarChart
        axisTitle="Per cent clear"
        axis={PERCENTAGE_AXIS}
        bars={pageRates.map(({ month, clearRate }) => ({
          label: formatMonth(month, 'MMMM yyyy'),
          shortLabel: formatMonth(month, 'MMM ’yy'),
          detail: formatRateCount(clearRate),
          value: 100 * (toFraction(clearRate) ?? 0),
          valueText: formatPercentage(clearRate),
        }))}
      />
      <Pager
        noun="months"
        caption={`Up to ${formatMonth(latest.month, 'MMM yyyy')}`}
        index={pageIndex}
        count={pageCount}
        onChange={setPageIndex}
      />
    </TitledCard>
  );
}

function formatMonth(month: string, pattern: string): string {
  return formatCalendarDate(`${month}-01`, pattern);
}
