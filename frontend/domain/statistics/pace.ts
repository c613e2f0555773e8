// Time, speed and margin under SCT, for finished runs that have a time.

import mean from 'lodash/mean';
import range from 'lodash/range';
import type { Run } from '../run';
import { toHundredths } from '../scoring';
import type { ScoredRun } from './countedRuns';

export const PACE_METRICS = ['time', 'speed', 'margin'] as const;
export type PaceMetric = (typeof PACE_METRICS)[number];

export interface PacePoint {
  run: Run;
  value: number;
}

/** Null if the run was not finished, or lacks a value that `metric` needs. */
export function measurePace({ eliminated, timeS, lengthM, sct }: Run, metric: PaceMetric): number | null {
  if (eliminated || !timeS) return null;
  if (metric === 'time') return timeS;
  if (metric === 'speed') return lengthM === null ? null : lengthM / timeS;
  return sct === null ? null : (toHundredths(sct) - toHundredths(timeS)) / 100;
}

export function getPacePoints(runs: readonly ScoredRun[], metric: PaceMetric): PacePoint[] {
  const points: PacePoint[] = [];
  for (const { run } of runs) {
    const value = measurePace(run, metric);
    if (value !== null) points.push({ run, value });
  }
  return points;
}

export function getMeanPace(runs: readonly { run: Run }[], metric: PaceMetric): number | null {
  let total = 0;
  let count = 0;
  for (const { run } of runs) {
    const value = measurePace(run, metric);
    if (value === null) continue;
    total += value;
    count += 1;
  }
  return count === 0 ? null : total / count;
}

/** At most `maxCount` real runs: the one nearest the mean of each equal slice, ending with the latest run. */
export function samplePacePoints(points: readonly PacePoint[], maxCount: number): readonly PacePoint[] {
  if (points.length <= maxCount) return points;
  const getBoundary = (index: number): number => Math.floor((index * points.length) / maxCount);
  const typicalPoints = range(maxCount - 1).map((index) => {
    const slice = points.slice(getBoundary(index), getBoundary(index + 1));
    const sliceMean = mean(slice.map((point) => point.value));
    return slice.reduce((nearest, point) =>
      Math.abs(point.value - sliceMean) < Math.abs(nearest.value - sliceMean) ? point : nearest,
    );
  });
  return [...typicalPoints, ...points.slice(-1)];
}
