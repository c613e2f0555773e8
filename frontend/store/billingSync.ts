// Keeps the saved entitlement up to date with the app store. It only ever unlocks.

import type { Billing } from '../services/billing';
import { unlockVerified } from './settingsSlice';
import type { AppStore } from './store';

export function connectBilling(store: AppStore, billing: Billing): void {
  function recordUnlock(): void {
    store.dispatch(unlockVerified(Date.now()));
  }
  billing.onUnlock(recordUnlock);
  void billing.isUnlocked().then((isUnlocked) => {
    if (isUnlocked) recordUnlock();
  });
}
