// The text that depends on state. StatusText.swift produces the same strings.

import { FAULTS_PER_PENALTY } from '../../../frontend/domain/limits';
import { scoreRun } from '../../../frontend/domain/scoring';
import { countMarks, isEliminated } from '../../../frontend/domain/stopwatch';
import { isStopped, shouldPromptElimination, type TimedRun } from './session';

/** The most urgent thing to tell the handler, or null if there is nothing. */
export function getStatusText(
  run: TimedRun | null,
  outboxCount: number,
  hasWriteFailed: boolean,
): string | null {
  if (run && shouldPromptElimination(run)) {
    return `${countMarks(run.stopwatch.marks, 'refusal')} refusals. Eliminate?`;
  }
  if (hasWriteFailed) return 'Not saved. Free up space';
  if (run) return isStopped(run) || isEliminated(run.stopwatch) ? describeResult(run) : null;
  return outboxCount > 0 ? `${formatCount(outboxCount, 'run')} waiting to send` : null;
}

function describeResult({ stopwatch }: TimedRun): string {
  const refusals = countMarks(stopwatch.marks, 'refusal');
  const { result, totalFaults } = scoreRun({
    courseFaults: countMarks(stopwatch.marks, 'fault') * FAULTS_PER_PENALTY,
    refusals,
    eliminated: isEliminated(stopwatch),
  });
  if (result === 'eliminated') return 'Eliminated';
  // Not "Clear": the watch has no course time, so the phone may still add time faults.
  if (totalFaults === 0) return 'No faults';
  return refusals === 0
    ? `${totalFaults} faults`
    : `${totalFaults} faults (${formatCount(refusals, 'refusal')})`;
}

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
