// Statistics as text. A missing figure is a dash, never a zero.

import { formatInteger } from '../text';
import { toFraction, type Rate } from './clearRates';
import type { PaceMetric } from './pace';

export const NO_FIGURE = '–';

/** Never rounds to 0% or 100% unless the rate is exactly that. */
export function formatPercentage(rate: Rate): string {
  const fraction = toFraction(rate);
  if (fraction === null) return NO_FIGURE;
  const percentage = Math.round((100 * rate.count) / rate.total);
  return `${Number.isInteger(fraction) ? percentage : Math.min(99, Math.max(1, percentage))}%`;
}

export function formatRateCount({ count, total }: Rate): string {
  return `${formatInteger(count)} of ${formatInteger(total)}`;
}

export function formatMean(mean: number | null): string {
  return mean === null ? NO_FIGURE : mean.toFixed(2);
}

export function formatPace(value: number | null, metric: PaceMetric): string {
  return value === null ? NO_FIGURE : `${value.toFixed(2)} ${metric === 'speed' ? 'm/s' : 's'}`;
}
