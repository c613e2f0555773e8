// The handler's words for stored values.

import type { EliminationReason, FaultCause, RunKind, ShowKind } from '../domain/run';
import type { Outcome } from '../domain/scoring';
import type { FaultSource, LostClearCause } from '../domain/statistics/faults';
import type { MarkType } from '../domain/stopwatch';

export const RUN_KIND_LABELS: Record<RunKind | 'all', string> = {
  show: 'Show',
  training: 'Training',
  all: 'All',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  clear: 'Clear',
  faulted: 'Faulted',
  eliminated: 'Eliminated',
  nfc: 'NFC',
};

export const MARK_LABELS: Record<MarkType, string> = {
  fault: 'Fault',
  refusal: 'Refusal',
  elimination: 'Elimination',
};

export const SHOW_KIND_LABELS: Record<ShowKind, string> = {
  kennelClub: 'Kennel Club',
  kennelClubLimited: 'Kennel Club limited',
  otherOrganiser: 'Another organiser',
};

export const FAULT_CAUSE_LABELS: Record<FaultCause, string> = {
  pole: 'Pole',
  weaves: 'Weaves',
  dogWalk: 'Dog walk',
  aFrame: 'A-frame',
  seeSaw: 'See-saw',
  tunnel: 'Tunnel',
  other: 'Other',
};

export const ELIMINATION_REASON_LABELS: Record<EliminationReason, string> = {
  wrongCourse: 'Wrong course',
  threeRefusals: 'Three refusals',
  trainingInRing: 'Training in the ring',
  other: 'Other',
};

/** Each reads as the subject of "… cost 9 clears". */
export const LOST_CLEAR_CAUSE_LABELS: Record<LostClearCause, string> = {
  ...ELIMINATION_REASON_LABELS,
  ...FAULT_CAUSE_LABELS,
  pole: 'Poles',
  other: 'Other faults',
  otherElimination: 'Other eliminations',
  timeFaults: 'Time faults',
};

export const FAULT_SOURCE_LABELS: Record<FaultSource, string> = {
  courseFaults: 'Course faults',
  refusals: 'Refusals',
  timeFaults: 'Time faults',
  eliminations: 'Eliminations',
};
