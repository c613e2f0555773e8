// Connects the store to the watch link: runs come in as drafts, and the dog list goes out.

import { createWatchDraft } from '../domain/newRun';
import { runSchema } from '../domain/run';
import { parseWatchMessage } from '../domain/watchMessage';
import type { WatchLink } from '../services/watchLink';
import { watchMessageRejected } from './logSlice';
import { saveRecords } from './saveThunks';
import { selectDogs, selectLogbook, selectWatchDogs } from './selectors';
import type { AppStore, AppThunk, RootState } from './store';

// Longer than any valid message, and short enough to fit in a page once escaped.
const MAX_MALFORMED_MESSAGE_LENGTH = 3900;

export function connectWatch(store: AppStore, watchLink: WatchLink): void {
  let sentDogs = selectWatchDogs(store.getState());
  watchLink.sendDogs(sentDogs);
  store.subscribe(() => {
    const dogs = selectWatchDogs(store.getState());
    if (dogs === sentDogs) return;
    sentDogs = dogs;
    watchLink.sendDogs(dogs);
  });
  watchLink.onMessage((json) => store.dispatch(receiveWatchMessage(json)));
}

/** Resolves once the message is on disk. A duplicate waits too, as its first copy may be unwritten. */
export function receiveWatchMessage(json: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { createId, flushWrites }) => {
    const message = parseWatchMessage(json);
    const draft =
      message && createWatchDraft(message, selectDogs(getState()), { createId, nowMs: Date.now() });
    if (!message || !runSchema.validate(draft)) {
      dispatch(watchMessageRejected(json.slice(0, MAX_MALFORMED_MESSAGE_LENGTH)));
    } else if (!isKnownWatchRun(getState(), message.watchRunId)) {
      dispatch(saveRecords({ dogs: [], runs: [draft] }));
    }
    return flushWrites();
  };
}

function isKnownWatchRun(state: RootState, watchRunId: string): boolean {
  return (
    state.log.removedWatchRunIds.includes(watchRunId) ||
    selectLogbook(state).runs.some((run) => run.watchRunId === watchRunId)
  );
}
