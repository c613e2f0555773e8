// Matches a spreadsheet's headings to the fields of a run.

import type { CsvRow } from '../importPlan';
import { findCourseType, findRunKind } from './wordCells';

/** `headings` are lower case, with units and punctuation removed. */
export const IMPORT_FIELDS = {
  date: { label: 'Date', headings: ['date', 'rundate', 'showdate', 'dateofshow', 'eventdate', 'when'] },
  dog: { label: 'Dog', headings: ['dog', 'dogname', 'dogsname', 'petname', 'callname', 'kcname'] },
  kind: { label: 'Show or training', headings: ['kind', 'showtraining', 'showortraining', 'session'] },
  courseType: {
    label: 'Course type',
    headings: ['coursetype', 'course', 'type', 'runtype', 'classtype', 'discipline', 'agilityjumping', 'aj'],
  },
  showName: { label: 'Show', headings: ['show', 'showname', 'event', 'competition'] },
  className: { label: 'Class', headings: ['class', 'classname', 'classtitle'] },
  grade: { label: 'Grade', headings: ['grade', 'kcgrade'] },
  sct: { label: 'SCT', headings: ['sct', 'coursetime', 'standardcoursetime', 'standardtime', 'ct'] },
  lengthM: { label: 'Course length', headings: ['length', 'lengthm', 'courselength', 'distance', 'metres'] },
  timeS: {
    label: 'Run time',
    headings: [
      'time',
      'times',
      'runtime',
      'dogtime',
      'dogstime',
      'ourtime',
      'timetaken',
      'timesecs',
      'seconds',
    ],
  },
  faults: { label: 'Faults (total or marks)', headings: ['faults', 'fault', 'flts', 'f', 'penalties'] },
  marks: { label: 'Marks', headings: ['marks', 'rundata'] },
  courseFaults: { label: 'Course faults', headings: ['coursefaults', 'obstaclefaults', 'jumpfaults'] },
  refusals: { label: 'Refusals', headings: ['refusals', 'refusal', 'refs', 'ref', 'r'] },
  timeFaults: { label: 'Time faults', headings: ['timefaults', 'timefault', 'timepenalties', 'tf'] },
  totalFaults: { label: 'Total faults', headings: ['total', 'totalfaults', 'publishedtotal', 'faultstotal'] },
  result: { label: 'Result', headings: ['result', 'results', 'outcome'] },
  clear: { label: 'Clear (yes or no)', headings: ['clear', 'clearround', 'cr'] },
  eliminated: { label: 'Eliminated (yes or no)', headings: ['eliminated', 'elimination', 'elim', 'e'] },
  nfc: { label: 'NFC (yes or no)', headings: ['nfc', 'notforcompetition'] },
  placing: {
    label: 'Place',
    headings: ['place', 'placing', 'placed', 'placement', 'position', 'pos', 'rank'],
  },
  notes: { label: 'Notes', headings: ['notes', 'note', 'comments', 'comment', 'remarks'] },
};

export type ImportField = keyof typeof IMPORT_FIELDS;
/** The field of each column, or null for a column that is left out. */
export type ColumnMatches = (ImportField | null)[];
/** One row's trimmed, non-blank cells. */
export type RowFields = Partial<Record<ImportField, string>>;

export const IMPORT_FIELD_NAMES = Object.keys(IMPORT_FIELDS) as ImportField[];

export const SCORE_FIELDS: ImportField[] = [
  'faults',
  'marks',
  'courseFaults',
  'totalFaults',
  'result',
  'clear',
];
/** Vaguer headings, which are used only when no other column has their field. */
const FIELDS_BY_SECONDARY_HEADING = new Map<string, ImportField>([
  ['name', 'dog'],
  ['venue', 'showName'],
  ['club', 'showName'],
  ['day', 'date'],
]);
const KIND_SAMPLE_ROW_COUNT = 200;
const FIELDS_BY_HEADING = new Map(
  IMPORT_FIELD_NAMES.flatMap((field) => IMPORT_FIELDS[field].headings.map((heading) => [heading, field])),
);

export function isKnownHeader(heading: string): boolean {
  return findField(heading) !== null;
}

export function matchColumns(header: readonly string[], rows: readonly CsvRow[]): ColumnMatches {
  const columns = header.map((heading, columnIndex) => {
    const field = findField(heading);
    if (field !== 'courseType') return field;
    return identifyTypeColumn(
      rows.slice(0, KIND_SAMPLE_ROW_COUNT).map((row) => row.cells[columnIndex]?.trim() ?? ''),
    );
  });
  header.forEach((heading, columnIndex) => {
    const field = FIELDS_BY_SECONDARY_HEADING.get(normaliseHeading(heading));
    if (field && !columns.includes(field)) columns[columnIndex] = field;
  });
  return columns;
}

/** Returns a message for the handler if the matches cannot be used. */
export function findMatchProblem(columns: ColumnMatches): string | null {
  const repeatedField = columns.find(
    (field, index) => field !== null && field !== 'notes' && columns.indexOf(field) !== index,
  );
  if (repeatedField) {
    return `Two columns are matched to ${IMPORT_FIELDS[repeatedField].label}. Leave one out.`;
  }
  // Without any of these, every run would look clear.
  if (!SCORE_FIELDS.some((field) => columns.includes(field))) {
    return 'No column is matched to Faults or Result. Match one.';
  }
  return null;
}

/** A Type or Course column may hold Agility and Jumping, Show and Training, or something else. */
function identifyTypeColumn(cells: string[]): ImportField | null {
  if (cells.some((cell) => findRunKind(cell) === 'show')) return 'kind';
  return cells.some((cell) => findCourseType(cell) !== null) ? 'courseType' : null;
}

function findField(heading: string): ImportField | null {
  return FIELDS_BY_HEADING.get(normaliseHeading(heading)) ?? null;
}

function normaliseHeading(heading: string): string {
  return heading.toLowerCase().replace(/\([^()]*\)|\[[^[\]]*\]|[^a-z0-9]/g, '');
}
