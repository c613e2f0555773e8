// A seeded, believable log of any size: training one week and a show the next, up to last weekend.

import { createBlankDog } from '@ringbook/phone/domain/dog';
import type { Logbook } from '@ringbook/phone/domain/logbook';
import type { Run } from '@ringbook/phone/domain/run';
import { previousSaturday } from 'date-fns/previousSaturday';
import { subWeeks } from 'date-fns/subWeeks';
import { generateRun } from './generateRun';
import { DOG_PROFILES, SHOWS } from './profiles';
import { createRandom } from './random';

const MIN_RUNS_PER_DOG_PER_DAY = 3;
const MAX_WEEK_COUNT = 520;
const RUN_INTERVAL_MS = 300_000;

export function generateLog(runCount: number, seed: number, nowMs = Date.now()): Logbook {
  const random = createRandom(seed);
  const team = DOG_PROFILES.map((profile, index) => ({
    profile,
    dog: { ...createBlankDog(random.drawId(), index + 1), ...profile.details },
  }));
  const roundCount = Math.max(MIN_RUNS_PER_DOG_PER_DAY, Math.ceil(runCount / team.length / MAX_WEEK_COUNT));
  const runningOrder = Array.from({ length: roundCount }, () => team).flat();
  const weekCount = Math.ceil(runCount / runningOrder.length);

  const runs: Run[] = [];
  for (let weeksAgo = weekCount - 1; weeksAgo >= 0; weeksAgo -= 1) {
    const dayStartMs = subWeeks(previousSaturday(nowMs), weeksAgo).setHours(8, 0, 0, 0);
    const show = weeksAgo % 2 === 0 ? random.drawItem(SHOWS) : null;
    const experience = 1 - weeksAgo / weekCount;
    runningOrder.forEach((member, index) => {
      runs.push(
        generateRun(
          { ...member, show, experience, startedAtMs: dayStartMs + index * RUN_INTERVAL_MS },
          random,
        ),
      );
    });
  }
  return { dogs: team.map(({ dog }) => dog), runs: runs.slice(runs.length - runCount) };
}
