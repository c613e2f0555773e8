// The figures that Stats and Compare both show.

import meanBy from 'lodash/meanBy';
import { toHundredths } from '../scoring';
import { findBests, type Bests } from './bests';
import { getClearRate, rankCourseTypes, type CourseRank, type Rate } from './clearRates';
import type { ScoredRun } from './countedRuns';
import { rankLostClearCauses, sumFaultSources, type CauseCost, type FaultSourceTotals } from './faults';
import { getMeanPace } from './pace';

export interface Summary {
  clearRate: Rate;
  meanFaults: number | null;
  meanSpeed: number | null;
  meanMargin: number | null;
  faultSources: FaultSourceTotals;
  causes: CauseCost[];
  courses: CourseRank[];
  bests: Bests;
}

/** `runs` must be sorted oldest first. */
export function summariseRuns(runs: readonly ScoredRun[]): Summary {
  return {
    clearRate: getClearRate(runs),
    meanFaults: runs.length === 0 ? null : meanBy(runs, ({ score }) => toHundredths(score.totalFaults)) / 100,
    meanSpeed: getMeanPace(runs, 'speed'),
    meanMargin: getMeanPace(runs, 'margin'),
    faultSources: sumFaultSources(runs),
    causes: rankLostClearCauses(runs),
    courses: rankCourseTypes(runs),
    bests: findBests(runs),
  };
}
