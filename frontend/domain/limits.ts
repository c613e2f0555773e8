// Bounds on stored values. This module has no imports, so the Wear OS app can use it.

export const FAULTS_PER_PENALTY = 5;
export const REFUSALS_FOR_ELIMINATION = 3;

export const MAX_TIME_S = 999.99;
export const MAX_SCT_S = 300;
export const MAX_LENGTH_M = 999;
export const MAX_PLACING = 999;
export const MAX_COURSE_FAULTS = 200;
export const MAX_REFUSALS = 20;
export const MAX_GRADE = 7;
export const MAX_OPENING_WINS = 99;
export const MAX_OPENING_POINTS = 99_999;

export const MAX_DOG_NAME_LENGTH = 40;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 500;
export const MAX_WATCH_RUN_ID_LENGTH = 128;
