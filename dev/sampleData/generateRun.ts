import type { Dog } from '@ringbook/phone/domain/dog';
import { createTimedRun } from '@ringbook/phone/domain/newRun';
import { FAULT_CAUSES, type Run } from '@ringbook/phone/domain/run';
import { roundToHundredths, scoreRun } from '@ringbook/phone/domain/scoring';
import type { MarkType } from '@ringbook/phone/domain/stopwatch';
import { NOTES, type DogProfile, type SampleShow } from './profiles';
import type { Random } from './random';

const COURSE_METRES_PER_SECOND = 3.9;
const HEIGHT_ABBREVIATIONS = { Small: 'Sml', Medium: 'Med', Intermediate: 'Int', Large: 'Lge' };

interface RunParameters {
  dog: Dog;
  profile: DogProfile;
  /** Null for training. */
  show: SampleShow | null;
  startedAtMs: number;
  /** From 0 at the start of the log to 1 at its end. Dogs get faster and cleaner. */
  experience: number;
}

export function generateRun(
  { dog, profile, show, startedAtMs, experience }: RunParameters,
  random: Random,
): Run {
  const lengthM = Math.round(random.drawBetween(160, 185));
  const timeS =
    lengthM / (profile.metresPerSecond * (0.94 + 0.1 * experience) * random.drawBetween(0.95, 1.05));
  const marks = drawMarkTypes(profile.faultProbability * (1.2 - 0.4 * experience), random)
    .map((type) => ({ type, atS: roundToHundredths(timeS * Math.sqrt(random.drawBetween(0, 1))) }))
    .sort((left, right) => left.atS - right.atS);
  const timedRun = createTimedRun(
    { startedAtMs, timeS, marks },
    { createId: random.drawId, nowMs: startedAtMs },
  );
  const run: Run = {
    ...timedRun,
    dogId: dog.id,
    status: 'confirmed',
    lengthM,
    sct: Math.round(lengthM / COURSE_METRES_PER_SECOND),
    eliminationReason: timedRun.eliminated
      ? random.drawItem(['wrongCourse', 'wrongCourse', 'trainingInRing'])
      : null,
    events: timedRun.events.map((event) =>
      event.type === 'elimination'
        ? event
        : { ...event, cause: random.drawBoolean(0.6) ? profile.weakness : random.drawItem(FAULT_CAUSES) },
    ),
    notes: random.drawBoolean(0.15) ? random.drawItem(NOTES) : '',
  };
  if (!show) return { ...run, kind: 'training', courseType: 'Training', sct: null };

  const courseType = random.drawItem(['Agility', 'Jumping']);
  const grade = experience < 0.6 ? dog.grade - 1 : dog.grade;
  const isPlaced = scoreRun(run).result === 'clear' && random.drawBoolean(0.7);
  return {
    ...run,
    ...show,
    courseType,
    grade,
    className: `${HEIGHT_ABBREVIATIONS[dog.height]} ${courseType} ${random.drawItem(['G', 'C'])}${grade}-${grade + 1}`,
    placing: isPlaced ? Math.floor(random.drawBetween(1, 8)) : null,
  };
}

function drawMarkTypes(faultProbability: number, random: Random): MarkType[] {
  const probabilities: [MarkType, number][] = [
    ['fault', faultProbability],
    ['fault', faultProbability / 5],
    ['refusal', faultProbability / 2],
    ['elimination', faultProbability / 3],
  ];
  return probabilities.filter(([, probability]) => random.drawBoolean(probability)).map(([type]) => type);
}
