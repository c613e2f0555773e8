// The results export: one row per confirmed run.

import keyBy from 'lodash/keyBy';
import type { Logbook } from '../logbook';
import { compareRuns, type Run } from '../run';
import { scoreRun } from '../scoring';
import type { ProgressCallback } from './batches';
import { writeCsv } from './writeCsv';

const EXPORT_COLUMNS = [
  'date',
  'dog',
  'kind',
  'courseType',
  'class',
  'sct',
  'timeS',
  'courseFaults',
  'refusals',
  'timeFaults',
  'totalFaults',
  'result',
  'placing',
];

export function exportRuns({ dogs, runs }: Logbook, onProgress?: ProgressCallback): Promise<string> {
  const dogsById = keyBy(dogs, 'id');
  const confirmedRuns = runs.filter((run) => run.status === 'confirmed').sort(compareRuns);
  return writeCsv(
    [EXPORT_COLUMNS],
    confirmedRuns,
    (run) => toRow(run, dogsById[run.dogId ?? '']?.name ?? ''),
    onProgress,
  );
}

function toRow(run: Run, dogName: string): string[] {
  const { timeFaults, totalFaults, result } = scoreRun(run);
  return [
    run.date,
    dogName,
    run.kind,
    run.courseType,
    run.className ?? '',
    run.sct?.toString() ?? '',
    run.timeS?.toFixed(2) ?? '',
    String(run.courseFaults),
    String(run.refusals),
    timeFaults.toFixed(2),
    totalFaults.toFixed(2),
    result,
    run.placing?.toString() ?? '',
  ];
}
