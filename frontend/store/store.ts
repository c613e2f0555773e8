// Creates the Redux store and connects redux-persist to the paged storage engine.

import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { logSlice } from './logSlice';
import { createLogStorage, type PersistedState } from './persistence/logStorage';
import { PageStorage } from './persistence/pageStorage';
import { selectActiveTimer, selectRun } from './selectors';
import { settingsSlice } from './settingsSlice';
import { storageOpened, storageStatusSlice, writeStatusChanged } from './storageStatusSlice';
import { timerDiscarded, timerSlice } from './timerSlice';

const rootReducer = combineSlices(logSlice, settingsSlice, timerSlice, storageStatusSlice);

interface ThunkServices {
  createId: () => string;
  /** Resolves when every change dispatched so far is on disk. */
  flushWrites: () => Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Resolves once the stored state has been loaded. */
export async function openStore(storage: KeyValueStorage, createId: () => string): Promise<AppStore> {
  const logStorage = createLogStorage(
    new PageStorage(storage, (isFailing) => store.dispatch(writeStatusChanged(isFailing))),
  );
  const persistConfig = {
    key: 'ringbook',
    whitelist: ['log', 'settings', 'timer'],
    storage: {
      getItem: logStorage.load,
      setItem: (_key: string, state: PersistedState) => logStorage.save(state),
      removeItem: () => Promise.reject(new Error('persistor.purge() is not supported')),
    },
    serialize: false,
    deserialize: false,
    // After a timeout, redux-persist would start empty and then save that empty state.
    timeout: 0,
  };
  const extraArgument: ThunkServices = { createId, flushWrites: () => persistor.flush() };
  const store: AppStore = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    // Both development checks walk every run on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  const persistor = await rehydrateStore(store);

  store.dispatch(storageOpened(logStorage.getReadFailures()));
  // A kill between saving a timed run and clearing its timer leaves both on disk.
  const timer = selectActiveTimer(store.getState());
  if (timer && selectRun(store.getState(), timer.runId)) store.dispatch(timerDiscarded());
  return store;
}

export function waitUntilSaved(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { flushWrites }) => flushWrites();
}

function rehydrateStore(store: Store): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}
