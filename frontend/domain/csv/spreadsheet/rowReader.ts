// Reads one spreadsheet row as a run.

import { toCalendarDate, type CalendarDate } from '../../calendarDate';
import { parseGradeRange } from '../../classNames';
import { MAX_DOG_NAME_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../limits';
import type { RecordContext } from '../../logbook';
import { cleanName } from '../../names';
import { createBlankRun } from '../../newRun';
import { lengthInput } from '../../numberInputs';
import type { CourseType, Run, RunKind } from '../../run';
import { createDateReader } from '../dateCells';
import { ImportError, quoteCell } from '../importPlan';
import type { CsvTable } from '../readImportFile';
import { unescapeFormula } from '../writeCsv';
import { IMPORT_FIELDS, SCORE_FIELDS, type ColumnMatches, type ImportField, type RowFields } from './columns';
import { readNumber } from './numberCells';
import { reconcileScore } from './reconcileScore';
import { readStatedScore } from './scoreCells';
import { findClassCourseType, readCourseType, readRunKind } from './wordCells';

export const NO_COURSE_TYPE_REASON = 'It has no course type, and its class does not name one.';

const BLANK_CELL_PATTERN = /^(|[-–—]+|#?n\/a)$/i;

/** The handler's choices. Each fallback is used only where the file does not say. */
export interface ImportOptions {
  columns: ColumnMatches;
  fallbackDogName: string;
  fallbackDate: CalendarDate | null;
  fallbackKind: RunKind;
  fallbackCourseType: CourseType | null;
}

export interface ImportedRow {
  dogName: string;
  /** `dogId` is not set yet. */
  run: Run;
  /** True if the row's total could hide refusals among its course faults. */
  hasTotalOnly: boolean;
  /** True if the date and show came from a row above. */
  hasInheritedDate: boolean;
}

export function createRowReader(
  table: CsvTable,
  options: ImportOptions,
  context: RecordContext,
): (cells: string[]) => ImportedRow {
  const { columns } = options;
  const dateIndex = columns.indexOf('date');
  const readDate = createDateReader(table.rows.map((row) => row.cells[dateIndex] ?? ''));
  const today = toCalendarDate(context.nowMs);
  const fallbackFields: RowFields = {
    date: columns.includes('date') ? undefined : (options.fallbackDate ?? undefined),
    dog: columns.includes('dog') ? undefined : options.fallbackDogName,
    // With no other evidence, a blank under Clear is an unticked box.
    clear: SCORE_FIELDS.every((field) => field === 'clear' || !columns.includes(field)) ? 'no' : undefined,
  };
  let datedFields: RowFields = {};

  return (cells) => {
    const fields = toRowFields(cells, columns, fallbackFields);
    const hasInheritedDate = fields.date === undefined;
    if (hasInheritedDate) {
      fields.date = datedFields.date;
      fields.showName ??= datedFields.showName;
    } else {
      datedFields = fields;
    }
    if (!fields.date) throw new ImportError('It has no date.');
    const date = readDate(fields.date);
    if (date > today) throw new ImportError(`The date ${quoteCell(fields.date)} is in the future.`);
    const dogName = cleanName(readText(fields, 'dog', MAX_DOG_NAME_LENGTH) ?? '');
    if (!dogName) throw new ImportError('It names no dog.');

    const stated = readStatedScore(fields);
    const score = reconcileScore(stated);
    const { kind, courseType } = readKindAndCourse(fields, options);
    if (kind === 'training' && (score.nfc || score.placing !== null)) {
      throw new ImportError('A training run cannot have a place or be NFC.');
    }
    const details: Partial<Run> = {
      status: 'confirmed',
      kind,
      courseType,
      showName: readText(fields, 'showName', MAX_NAME_LENGTH),
      className: readText(fields, 'className', MAX_NAME_LENGTH),
      grade: kind === 'show' ? readGrade(fields) : null,
      lengthM: readNumber(fields, 'lengthM', lengthInput),
      notes: readText(fields, 'notes', MAX_NOTES_LENGTH) ?? '',
    };
    return {
      dogName,
      run: Object.assign(createBlankRun(context, date), score, details),
      hasInheritedDate,
      hasTotalOnly: score.courseFaults > 0 && stated.courseFaults === null && stated.refusals === null,
    };
  };
}

function toRowFields(cells: string[], columns: ColumnMatches, fallbackFields: RowFields): RowFields {
  const fields = { ...fallbackFields };
  cells.forEach((rawCell, columnIndex) => {
    const cell = rawCell.trim();
    if (BLANK_CELL_PATTERN.test(cell)) return;
    if (columnIndex >= columns.length) {
      throw new ImportError('It has more cells than there are headings. Look for a stray comma.');
    }
    const field = columns[columnIndex];
    if (field === 'notes' && fields.notes) fields.notes += `\n${cell}`;
    else if (field) fields[field] = cell;
  });
  return fields;
}

function readText(fields: RowFields, field: ImportField, maxLength: number): string | null {
  const text = unescapeFormula(fields[field] ?? '');
  if (text.length > maxLength) {
    throw new ImportError(`${IMPORT_FIELDS[field].label} is over ${maxLength} characters long.`);
  }
  return text || null;
}

function readKindAndCourse(fields: RowFields, options: ImportOptions): Pick<Run, 'kind' | 'courseType'> {
  const statedType = fields.courseType
    ? readCourseType(fields.courseType)
    : findClassCourseType(fields.className ?? '');
  const impliedKind = statedType === 'Training' ? 'training' : options.fallbackKind;
  const kind = fields.kind ? readRunKind(fields.kind) : impliedKind;
  const courseType = statedType ?? (kind === 'training' ? 'Training' : options.fallbackCourseType);
  if (!courseType) throw new ImportError(NO_COURSE_TYPE_REASON);
  return { kind, courseType };
}

/** Null unless the row names exactly one grade: "1-3" describes the class, not the dog. */
function readGrade({ grade, className = '' }: RowFields): number | null {
  const range = parseGradeRange(grade ? `grade ${grade}` : className);
  return range && range.lowest === range.highest ? range.lowest : null;
}
