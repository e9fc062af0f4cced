import type { StoreBilling } from '../../../modules/store-billing';
import { STORE_TIMEOUT_MS } from '../../../src/constants/limits';
import { billingProblem } from '../../../src/services/billing/billingError';
import { createPhoneStore, LEASE_MS } from '../../../src/services/billing/phoneStore';
import { NOT_PRO, type BillingService } from '../../../src/services/billing/types';

const never = <T>(): Promise<T> => new Promise(() => {});
const after = <T>(ms: number, value: T): Promise<T> =>
  new Promise(resolve => setTimeout(resolve, ms, value));
const problemOf = (call: Promise<unknown>) => call.then(() => 'none', billingProblem);

function phoneStore(overrides: Partial<StoreBilling> = {}): BillingService {
  const native: StoreBilling = {
    products: async () => [
      { productId: 'pro_monthly', price: '¥18.00' },
      { productId: 'pro_yearly', price: '¥128.00' },
    ],
    purchase: async () => 'purchased',
    subscriptions: async () => [{ productId: 'pro_monthly', expiresAt: 5000 }],
    syncAccount: async () => true,
    showManagement: async () => {},
    addListener: () => ({ remove() {} }),
    ...overrides,
  };
  return createPhoneStore(native, 'terms');
}

beforeEach(() => jest.useFakeTimers({ now: 1000 }));
afterEach(() => jest.useRealTimers());

test('offerings carry the store’s prices, in the app’s order', async () => {
  expect(await phoneStore().getOfferings()).toEqual([
    { productId: 'pro_yearly', period: 'year', price: '¥128.00' },
    { productId: 'pro_monthly', period: 'month', price: '¥18.00' },
  ]);
});

test('a store with nothing on sale is a failure, not an empty Paywall', async () => {
  expect(await problemOf(phoneStore({ products: async () => [] }).getOfferings())).toBe('failed');
});

test.each(['pending', 'cancelled'] as const)('a %s purchase unlocks nothing', async outcome => {
  const store = phoneStore({ purchase: async () => outcome });
  expect(await problemOf(store.purchase('pro_monthly'))).toBe(outcome);
});

test('a silent store times out, and no sheet appears when it answers late', async () => {
  const purchase = jest.fn();
  const late = [{ productId: 'pro_monthly', price: '$1' }];
  const store = phoneStore({ products: () => after(STORE_TIMEOUT_MS + 1, late), purchase });
  const problem = problemOf(store.purchase('pro_monthly'));
  await jest.runAllTimersAsync();
  expect(await problem).toBe('timeout');
  expect(purchase).not.toHaveBeenCalled();
});

test('the payment sheet may stay up for longer than the timeout', async () => {
  const store = phoneStore({ purchase: () => after(4 * STORE_TIMEOUT_MS, 'purchased') });
  const bought = store.purchase('pro_monthly');
  await jest.runAllTimersAsync();
  expect(await bought).toEqual({ isPro: true, productId: 'pro_monthly', expiresAt: 5000 });
});

test('a restore times out on a silent store, and is cancelled by declining to sign in', async () => {
  const silent = problemOf(phoneStore({ products: never }).restore());
  const declined = problemOf(phoneStore({ syncAccount: async () => false }).restore());
  await jest.runAllTimersAsync();
  expect([await silent, await declined]).toEqual(['timeout', 'cancelled']);
});

test('a subscription without an expiry is leased from now', async () => {
  const store = phoneStore({ subscriptions: async () => [{ productId: 'pro_yearly' }] });
  expect((await store.getEntitlement()).expiresAt).toBe(1000 + LEASE_MS);
});

test('the longest Pro subscription counts, and other products do not', async () => {
  const other = { productId: 'stickers', expiresAt: 9000 };
  const monthly = { productId: 'pro_monthly', expiresAt: 2000 };
  const yearly = { productId: 'pro_yearly', expiresAt: 3000 };
  const all = phoneStore({ subscriptions: async () => [monthly, other, yearly] });
  expect(await all.getEntitlement()).toEqual({ isPro: true, ...yearly });
  expect(await phoneStore({ subscriptions: async () => [other] }).getEntitlement()).toBe(NOT_PRO);
});
