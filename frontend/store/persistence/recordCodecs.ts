// How each record type maps to the values of a line. docs/storage.md describes the format.

import type { z } from 'zod';
import { runSchema, type FaultEvent, type Run } from '../../domain/run';
import type { RecordCodec } from './recordLine';

export function createObjectCodec<Item>(schema: z.ZodType<Item>): RecordCodec<Item> {
  return { encode: (record) => [record], decode: (values) => schema.parse(values[1]) };
}

/** Positional, because field names would double the size and the parse time of the log. */
export const runCodec: RecordCodec<Run> = {
  encode: (run) => [
    run.id,
    run.dogId,
    run.kind,
    run.status,
    run.date,
    run.courseType,
    run.showName,
    run.showKind,
    run.className,
    run.grade,
    run.sct,
    run.lengthM,
    run.timeS,
    run.courseFaults,
    run.refusals,
    run.eliminated,
    run.eliminationReason,
    run.nfc,
    run.placing,
    run.notes,
    run.events.map((event) => [event.id, event.type, event.atS, event.cause]),
    run.source,
    run.watchRunId,
    run.createdAt,
    run.updatedAt,
  ],
  decode: (values) => {
    const run: Record<keyof Run, unknown> = {
      id: values[1],
      dogId: values[2],
      kind: values[3],
      status: values[4],
      date: values[5],
      courseType: values[6],
      showName: values[7],
      showKind: values[8],
      className: values[9],
      grade: values[10],
      sct: values[11],
      lengthM: values[12],
      timeS: values[13],
      courseFaults: values[14],
      refusals: values[15],
      eliminated: values[16],
      eliminationReason: values[17],
      nfc: values[18],
      placing: values[19],
      notes: values[20],
      events: (values[21] as unknown[][]).map(decodeEvent),
      source: values[22],
      watchRunId: values[23],
      createdAt: values[24],
      updatedAt: values[25],
    };
    return runSchema.validate(run) ? run : null;
  },
};

function decodeEvent([id, type, atS, cause]: unknown[]): Record<keyof FaultEvent, unknown> {
  return { id, type, atS, cause };
}
