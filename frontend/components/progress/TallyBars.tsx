import type { ReactNode } from 'react';
import type { Tally } from '../../domain/progress/scheme';
import { formatRateCount } from '../../domain/statistics/figureText';
import { formatInteger } from '../../domain/text';
import { ProgressBar } from '../ui/ProgressBar';

interface TallyBarsProps {
  label: 'Wins' | 'Points';
  tally: Tally;
  target: Tally;
}

/** The total and its Agility part, each against its target. */
export function TallyBars({ label, tally, target }: TallyBarsProps): ReactNode {
  return (['total', 'agility'] as const).map((part) => (
    <ProgressBar
      key={part}
      label={part === 'total' ? label : `Agility ${label.toLowerCase()}`}
      fraction={tally[part] / target[part]}
      valueText={describeCount(tally[part], target[part])}
    />
  ));
}

function describeCount(count: number, total: number): string {
  return count > total
    ? `${formatInteger(count)} (${formatInteger(total)} needed)`
    : formatRateCount({ count, total });
}
