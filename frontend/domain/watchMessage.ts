// The messages between watch and phone. docs/watch-protocol.md describes their delivery.

import { z } from 'zod';
import { watchRunIdSchema } from './fieldSchemas';
import { RUN_KINDS } from './run';
import { MARK_TYPES } from './stopwatch';

/** `timeS` has no upper bound: a run that was left timing must still arrive. */
export const watchMessageSchema = z.object({
  watchRunId: watchRunIdSchema,
  dogId: z.string(),
  kind: z.enum(RUN_KINDS),
  startedAt: z.iso.datetime({ offset: true }),
  timeS: z.number().min(0),
  events: z.array(z.object({ type: z.enum(MARK_TYPES), atS: z.number().min(0) })),
  eliminated: z.boolean(),
});

export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** The phone sends the watch a JSON array of these. */
export interface WatchDog {
  id: string;
  name: string;
}

/** Returns null if `json` is not valid JSON or does not match the schema. */
export function parseWatchMessage(json: string): WatchMessage | null {
  try {
    return watchMessageSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
