import { nice, ticks } from 'd3-array';

const TARGET_TICK_COUNT = 4;

export interface Axis {
  min: number;
  max: number;
  ticks: number[];
}

/** An axis with round ticks that covers `min` to `max`. Equal bounds are widened. */
export function createAxis(min: number, max: number): Axis {
  const padding = max - min < 0.05 ? 1 : 0;
  const [niceMin, niceMax] = nice(min - padding, max + padding, TARGET_TICK_COUNT);
  return { min: niceMin, max: niceMax, ticks: ticks(niceMin, niceMax, TARGET_TICK_COUNT) };
}

/** An axis from zero with whole-number ticks. */
export function createCountAxis(maxCount: number): Axis {
  return createAxis(0, Math.max(maxCount, TARGET_TICK_COUNT));
}
