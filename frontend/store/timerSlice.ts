// The phone timer. It is persisted from Start until its run is saved or discarded.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../domain/fieldSchemas';
import {
  addMark,
  MARK_TYPES,
  removeLastMark,
  startStopwatch,
  stopStopwatch,
  type MarkType,
} from '../domain/stopwatch';
import { recordsSaved } from './logSlice';

const activeTimerSchema = z.object({
  /** Fixed at Start, so that saving is idempotent across a process kill. */
  runId: idSchema,
  dogId: idSchema.nullable(),
  stopwatch: z.object({
    startedAtMs: timestampSchema,
    stoppedAtMs: timestampSchema.nullable(),
    marks: z.array(z.object({ type: z.enum(MARK_TYPES), atS: z.number().min(0) })),
  }),
});

export const timerSchema = z.object({ active: activeTimerSchema.nullable() });

export type ActiveTimer = z.infer<typeof activeTimerSchema>;
export type TimerState = z.infer<typeof timerSchema>;

export const IDLE_TIMER: TimerState = { active: null };

export const timerSlice = createSlice({
  name: 'timer',
  initialState: IDLE_TIMER,
  reducers: {
    timerStarted(state, { payload }: PayloadAction<{ runId: string; dogId: string | null; nowMs: number }>) {
      state.active ??= {
        runId: payload.runId,
        dogId: payload.dogId,
        stopwatch: startStopwatch(payload.nowMs),
      };
    },
    markAdded({ active }, { payload }: PayloadAction<{ type: MarkType; nowMs: number }>) {
      if (active) active.stopwatch = addMark(active.stopwatch, payload.type, payload.nowMs);
    },
    markUndone({ active }) {
      if (active) active.stopwatch = removeLastMark(active.stopwatch);
    },
    timerStopped({ active }, { payload: nowMs }: PayloadAction<number>) {
      if (active) active.stopwatch = stopStopwatch(active.stopwatch, nowMs);
    },
    timerDiscarded(state) {
      state.active = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(recordsSaved, (state, { payload }) => {
      const timedRunId = state.active?.runId;
      if (payload.runs.some((run) => run.id === timedRunId)) state.active = null;
    });
  },
});

export const { timerStarted, markAdded, markUndone, timerStopped, timerDiscarded } = timerSlice.actions;
