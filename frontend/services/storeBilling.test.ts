import { EventEmitter } from 'node:events';
import { UNLOCK_PRODUCT_ID } from '../domain/freeTier';
import { createStoreBilling } from './storeBilling';

const PURCHASE = { id: 't1', productId: UNLOCK_PRODUCT_ID, purchaseState: 'purchased' };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };

function createFixture() {
  const events = new EventEmitter();
  const createSubscriber = (eventName) => (listener) => {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  };
  const iap = {
    initConnection: jest.fn().mockResolvedValue(true),
    fetchProducts: jest.fn().mockResolvedValue([{ displayPrice: '£4.99' }]),
    requestPurchase: jest.fn().mockResolvedValue(null),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    restorePurchases: jest.fn().mockResolvedValue(undefined),
    getAvailablePurchases: jest.fn().mockResolvedValue([]),
    purchaseUpdatedListener: createSubscriber('updated'),
    purchaseErrorListener: createSubscriber('failed'),
  };
  return { iap, events, billing: createStoreBilling(iap) };
}

describe('purchase', () => {
  test.each([
    ['the promise', false, true],
    ['the listener', true, false],
    ['both', true, true],
  ])(
    'unlocks and finishes once when the outcome arrives by %s',
    async (_description, isEmitted, isResolved) => {
      const { iap, events, billing } = createFixture();
      iap.requestPurchase.mockImplementation(async () => {
        if (isEmitted) events.emit('updated', PURCHASE);
        return isResolved ? [PURCHASE] : null;
      });
      expect(await billing.purchase()).toBe('unlocked');
      expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: PURCHASE, isConsumable: false }]]);
    },
  );

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'offline'],
    ['purchase-error', 'failed'],
  ])('maps a %s rejection to %s', async (code, expectedOutcome) => {
    const { iap, billing } = createFixture();
    iap.requestPurchase.mockRejectedValue({ code });
    expect(await billing.purchase()).toBe(expectedOutcome);
  });

  test('settles on the error listener, then removes its listeners', async () => {
    const { iap, events, billing } = createFixture();
    iap.requestPurchase.mockImplementation(
      async () => void events.emit('failed', { code: 'user-cancelled' }),
    );
    expect(await billing.purchase()).toBe('cancelled');
    expect(events.eventNames()).toEqual([]);
  });

  test('neither unlocks nor finishes a pending payment', async () => {
    const { iap, billing } = createFixture();
    iap.requestPurchase.mockResolvedValue(PENDING_PURCHASE);
    expect(await billing.purchase()).toBe('pending');
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    [[PURCHASE], 'unlocked'],
    [[PENDING_PURCHASE], 'pending'],
    [[], 'failed'],
  ])('checks already-owned against the store’s list: %j', async (purchases, expectedOutcome) => {
    const { iap, billing } = createFixture();
    iap.requestPurchase.mockRejectedValue({ code: 'already-owned' });
    iap.getAvailablePurchases.mockResolvedValue(purchases);
    expect(await billing.purchase()).toBe(expectedOutcome);
  });

  test('works after an attempt with no connection', async () => {
    const { iap, billing } = createFixture();
    iap.initConnection.mockResolvedValueOnce(false);
    iap.requestPurchase.mockResolvedValue(PURCHASE);
    expect([await billing.purchase(), await billing.purchase()]).toEqual(['offline', 'unlocked']);
  });
});

describe('the launch check', () => {
  test.each([
    [false, 1],
    [true, 0],
  ])('with isAcknowledgedAndroid %s finishes %i times', async (isAcknowledgedAndroid, expectedCount) => {
    const { iap, billing } = createFixture();
    iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid }]);
    expect(await billing.isUnlocked()).toBe(true);
    expect(iap.finishTransaction).toHaveBeenCalledTimes(expectedCount);
  });

  test('unlocks even if finishing fails', async () => {
    const { iap, billing } = createFixture();
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    iap.finishTransaction.mockRejectedValue({ code: 'network-error' });
    expect(await billing.isUnlocked()).toBe(true);
  });

  test('resolves with false when the store is unreachable', async () => {
    const { iap, billing } = createFixture();
    iap.initConnection.mockRejectedValue({ code: 'init-connection' });
    expect(await billing.isUnlocked()).toBe(false);
  });
});

test.each([
  [[PURCHASE], 'unlocked'],
  [[{ ...PURCHASE, productId: 'other' }], 'notFound'],
])('restoring %j gives %s', async (purchases, expectedOutcome) => {
  const { iap, billing } = createFixture();
  iap.restorePurchases.mockImplementation(
    async () => void iap.getAvailablePurchases.mockResolvedValue(purchases),
  );
  expect(await billing.restore()).toBe(expectedOutcome);
});

test('a pending payment is reported only when it completes', () => {
  const { events, billing } = createFixture();
  const listener = jest.fn();
  billing.onUnlock(listener);
  events.emit('updated', PENDING_PURCHASE);
  expect(listener).not.toHaveBeenCalled();
  events.emit('updated', PURCHASE);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the price is the store’s own, or null if it cannot be fetched', async () => {
  const { iap, billing } = createFixture();
  iap.fetchProducts.mockRejectedValueOnce({ code: 'query-product' });
  expect([await billing.getPrice(), await billing.getPrice()]).toEqual([null, '£4.99']);
});
