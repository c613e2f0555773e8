// The text that depends on state. DisplayText.swift produces the same strings.

import { FAULTS_PER_PENALTY, MAX_TIME_S } from '../../../frontend/domain/limits';
import { scoreRun } from '../../../frontend/domain/scoring';
import { countMarks, getElapsedSeconds, isEliminated } from '../../../frontend/domain/stopwatch';
import { formatCount } from '../../../frontend/domain/text';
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

export function formatElapsedTime(run: TimedRun, nowMs: number): string {
  const seconds = getElapsedSeconds(run.stopwatch, nowMs);
  // A run that was left timing has no room for decimals.
  if (seconds > MAX_TIME_S) return String(Math.floor(seconds));
  return isStopped(run) ? seconds.toFixed(2) : (Math.floor(seconds * 10) / 10).toFixed(1);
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
