// Read and write failures in this process. Not persisted.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const readFailuresSchema = z.object({ recordCount: z.int(), pageCount: z.int() });

export type ReadFailures = z.infer<typeof readFailuresSchema>;

interface StorageStatusState {
  readFailures: ReadFailures;
  isWriteFailing: boolean;
}

const initialState: StorageStatusState = {
  readFailures: { recordCount: 0, pageCount: 0 },
  isWriteFailing: false,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    storageOpened(state, { payload }: PayloadAction<ReadFailures>) {
      state.readFailures = payload;
    },
    writeStatusChanged(state, { payload: isFailing }: PayloadAction<boolean>) {
      state.isWriteFailing = isFailing;
    },
  },
});

export const { storageOpened, writeStatusChanged } = storageStatusSlice.actions;
