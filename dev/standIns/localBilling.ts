import type { Billing } from '@ringbook/phone/services/billing';
import { getSwitch, setSwitch } from './switches';

const isOffline = (): boolean => getSwitch('purchase') === 'offline';
const isOwned = (): boolean => getSwitch('storeAccount') === 'has bought';

export const localBilling: Billing = {
  async purchase() {
    const outcome = getSwitch('purchase');
    if (outcome === 'unlocked') setSwitch('storeAccount', 'has bought');
    return outcome;
  },
  async restore() {
    if (isOffline()) return 'offline';
    return isOwned() ? 'unlocked' : 'notFound';
  },
  isUnlocked: async () => !isOffline() && isOwned(),
  getPrice: async () => (isOffline() ? null : '£9.99'),
  // A pending purchase completes here only through the store account switch and a reload.
  onUnlock: () => () => undefined,
};
