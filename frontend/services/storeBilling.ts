// Billing on expo-iap, which talks to StoreKit and Play Billing directly.

import type * as ExpoIap from 'expo-iap';
import castArray from 'lodash/castArray';
import { UNLOCK_PRODUCT_ID } from '../domain/freeTier';
import type { Billing, PurchaseOutcome, RestoreOutcome } from './billing';

export type IapClient = Pick<
  typeof ExpoIap,
  | 'initConnection'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'finishTransaction'
  | 'restorePurchases'
  | 'getAvailablePurchases'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
>;

const OUTCOMES_BY_ERROR_CODE: Record<string, PurchaseOutcome> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'init-connection': 'offline',
  'network-error': 'offline',
  'service-disconnected': 'offline',
  'service-error': 'offline',
  'service-timeout': 'offline',
} satisfies Partial<Record<`${ExpoIap.ErrorCode}`, PurchaseOutcome>>;

export function createStoreBilling(iap: IapClient): Billing {
  // The store can report one transaction through several listeners and the request's promise.
  const finishedTransactionIds = new Set<string>();

  async function connect(): Promise<void> {
    // initConnection is idempotent, and reconnects after the store has dropped the connection.
    if (!(await iap.initConnection())) {
      throw Object.assign(new Error('initConnection resolved with false'), { code: 'init-connection' });
    }
  }

  async function fetchPrice(): Promise<string | null> {
    await connect();
    const products = await iap.fetchProducts({ skus: [UNLOCK_PRODUCT_ID], type: 'in-app' });
    return products?.[0]?.displayPrice ?? null;
  }

  /** Finishes a completed unlock among `purchases`. Returns null if they hold no unlock. */
  function processPurchases(purchases: ExpoIap.Purchase[]): 'unlocked' | 'pending' | null {
    const unlocks = purchases.filter((purchase) => purchase.productId === UNLOCK_PRODUCT_ID);
    const completed = unlocks.find((purchase) => purchase.purchaseState === 'purchased');
    if (!completed) {
      return unlocks.some((purchase) => purchase.purchaseState === 'pending') ? 'pending' : null;
    }
    finishPurchase(completed);
    return 'unlocked';
  }

  // Google refunds a purchase that is not acknowledged within three days, so each launch tries again.
  function finishPurchase(purchase: ExpoIap.Purchase): void {
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    if (isAcknowledged || finishedTransactionIds.has(purchase.id)) return;
    finishedTransactionIds.add(purchase.id);
    iap
      .finishTransaction({ purchase, isConsumable: false })
      .catch(() => finishedTransactionIds.delete(purchase.id));
  }

  async function queryOwnership(): Promise<'unlocked' | 'pending' | null> {
    await connect();
    return processPurchases(await iap.getAvailablePurchases());
  }

  /** Settles on the first outcome from either listener or the request's promise. */
  function requestUnlock(): Promise<PurchaseOutcome> {
    const subscriptions: { remove(): void }[] = [];
    return new Promise<PurchaseOutcome>((resolve, reject) => {
      function handlePurchases(purchases: ExpoIap.Purchase | ExpoIap.Purchase[] | null | undefined): void {
        const outcome = processPurchases(castArray(purchases ?? []));
        if (outcome) resolve(outcome);
      }
      subscriptions.push(iap.purchaseUpdatedListener(handlePurchases), iap.purchaseErrorListener(reject));
      const request = { apple: { sku: UNLOCK_PRODUCT_ID }, google: { skus: [UNLOCK_PRODUCT_ID] } };
      iap.requestPurchase({ type: 'in-app', request }).then(handlePurchases, reject);
    }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
  }

  async function purchase(): Promise<PurchaseOutcome> {
    try {
      // Play Billing can only sell a product whose details it has fetched.
      await fetchPrice();
      return await requestUnlock();
    } catch (error) {
      if (getErrorCode(error) !== 'already-owned') return toOutcome(error);
      // Play also reports a pending purchase as already owned.
      return (await queryOwnership().catch(toOutcome)) ?? 'failed';
    }
  }

  async function restore(): Promise<RestoreOutcome> {
    try {
      await connect();
      await iap.restorePurchases();
      return (await queryOwnership()) ?? 'notFound';
    } catch (error) {
      return toOutcome(error);
    }
  }

  return {
    purchase,
    restore,
    isUnlocked: async () => (await queryOwnership().catch(toOutcome)) === 'unlocked',
    getPrice: () => fetchPrice().catch(() => null),
    onUnlock(listener) {
      const subscription = iap.purchaseUpdatedListener((updatedPurchase) => {
        if (processPurchases([updatedPurchase]) === 'unlocked') listener();
      });
      return () => subscription.remove();
    },
  };
}

function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

function toOutcome(error: unknown): PurchaseOutcome {
  return OUTCOMES_BY_ERROR_CODE[getErrorCode(error)] ?? 'failed';
}
