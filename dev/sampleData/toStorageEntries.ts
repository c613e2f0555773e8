import type { Logbook } from '@ringbook/phone/domain/logbook';
import { recordsSaved } from '@ringbook/phone/store/logSlice';
import { unlockVerified } from '@ringbook/phone/store/settingsSlice';
import { openStore, waitUntilSaved } from '@ringbook/phone/store/store';
import { createMemoryStorage } from '../standIns/memoryStorage';

/** The storage contents of a phone that holds `log`, written by the app's own store. */
export async function toStorageEntries(
  log: Logbook,
  { isUnlocked = true } = {},
): Promise<Map<string, string>> {
  const entries = new Map<string, string>();
  const store = await openStore(createMemoryStorage(entries), () => crypto.randomUUID());
  if (isUnlocked) store.dispatch(unlockVerified(Date.now()));
  store.dispatch(recordsSaved(log));
  await store.dispatch(waitUntilSaved());
  return entries;
}
