// Per-device state that is persisted but never backed up.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { timestampSchema } from '../domain/fieldSchemas';
import { entitlementSchema, UNLOCK_PRODUCT_ID } from '../domain/freeTier';
import { readFailuresSchema, storageOpened, type ReadFailures } from './storageStatusSlice';

export const settingsSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  lastBackupAt: timestampSchema.nullable(),
  acknowledgedReadFailures: readFailuresSchema.nullable(),
});

export type SettingsState = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: SettingsState = {
  entitlement: null,
  lastBackupAt: null,
  acknowledgedReadFailures: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    unlockVerified(state, { payload: verifiedAt }: PayloadAction<number>) {
      state.entitlement = { productId: UNLOCK_PRODUCT_ID, unlocked: true, verifiedAt };
    },
    backupShared(state, { payload: sharedAt }: PayloadAction<number>) {
      state.lastBackupAt = sharedAt;
    },
    readFailuresAcknowledged(state, { payload }: PayloadAction<ReadFailures>) {
      state.acknowledgedReadFailures = payload;
    },
  },
  extraReducers: (builder) => {
    // An acknowledgement lasts only while the failures stay the same, so a recurrence is reported again.
    builder.addCase(storageOpened, (state, { payload }) => {
      if (!isEqual(payload, state.acknowledgedReadFailures)) state.acknowledgedReadFailures = null;
    });
  },
});

export const { unlockVerified, backupShared, readFailuresAcknowledged } = settingsSlice.actions;
