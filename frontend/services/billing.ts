// The app's interface to the one-time unlock. No method rejects.

export type PurchaseOutcome = 'unlocked' | 'cancelled' | 'pending' | 'offline' | 'failed';
export type RestoreOutcome = PurchaseOutcome | 'notFound';

export interface Billing {
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Asks the store without prompting. False also means "unknown", so it must never lock the app. */
  isUnlocked(): Promise<boolean>;
  /** The localised price, or null if the store is unreachable. */
  getPrice(): Promise<string | null>;
  /** Reports purchases that complete later, such as an approved pending payment. Returns an unsubscribe function. */
  onUnlock(listener: () => void): () => void;
}
