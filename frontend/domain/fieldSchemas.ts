// Schemas for field types that several stored records share.

import { z } from 'zod';
import { MAX_GRADE, MAX_NAME_LENGTH, MAX_WATCH_RUN_ID_LENGTH } from './limits';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31);

export const idSchema = z.guid();
export const calendarDateSchema = z.iso.date();
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP_MS);
export const gradeSchema = z.int().min(1).max(MAX_GRADE);
export const optionalNameSchema = z.string().min(1).max(MAX_NAME_LENGTH).nullable();
export const watchRunIdSchema = z.string().min(1).max(MAX_WATCH_RUN_ID_LENGTH);
