import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import union from 'lodash/union';
import type { Logbook } from '../domain/logbook';
import { EMPTY_LOG, removeDog, removeRuns, upsertRecords, type LogState } from './logState';

export const logSlice = createSlice({
  name: 'log',
  initialState: EMPTY_LOG,
  reducers: {
    recordsSaved: toCaseReducer<Logbook>(upsertRecords),
    runDeleted: toCaseReducer<string>((log, runId) => removeRuns(log, (run) => run.id === runId)),
    dogDeleted: toCaseReducer<string>(removeDog),
    watchMessageRejected: toCaseReducer<string>((log, json) => ({
      ...log,
      malformedWatchMessages: union(log.malformedWatchMessages, [json]),
    })),
  },
});

export const { recordsSaved, runDeleted, dogDeleted, watchMessageRejected } = logSlice.actions;

/** Reads the plain state and returns a frozen result, so that Immer neither proxies nor walks every run. */
function toCaseReducer<Payload>(
  update: (log: LogState, payload: Payload) => LogState,
): (state: LogState, action: PayloadAction<Payload>) => LogState {
  return (state, action) => Object.freeze(update(original(state), action.payload));
}
