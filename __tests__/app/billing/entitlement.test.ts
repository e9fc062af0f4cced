import { NOT_PRO, type Entitlement } from '../../../src/services/billing/types';

const mockBilling = {
  getEntitlement: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
  onEntitlementChange: jest.fn(),
};
const mockCache = { loadEntitlement: jest.fn(), saveEntitlement: jest.fn() };
const mockAppState = { addEventListener: jest.fn() };
jest.mock('../../../src/services/billing', () => ({ billing: mockBilling }));
jest.mock('../../../src/services/database/entitlement', () => mockCache);

const DAY_MS = 24 * 60 * 60 * 1000;
const proUntil = (expiresAt: number) => ({ isPro: true, productId: 'pro_yearly', expiresAt });
const settle = () => jest.advanceTimersByTimeAsync(0);
const comeToForeground = () => mockAppState.addEventListener.mock.calls[0][1]('active');

async function launch(cached: Entitlement | null) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ AppState: mockAppState }));
  mockCache.loadEntitlement.mockResolvedValue(cached);
  const store: typeof import('../../../src/stores/entitlement') = jest.requireActual(
    '../../../src/stores/entitlement',
  );
  await store.startEntitlement();
  await settle();
  return store;
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.clearAllMocks();
  mockCache.saveEntitlement.mockResolvedValue(undefined);
  mockBilling.getEntitlement.mockRejectedValue(new Error('Offline'));
});
afterEach(() => jest.useRealTimers());

test('launch does not wait for the store, and the cache decides meanwhile', async () => {
  mockBilling.getEntitlement.mockReturnValue(new Promise(() => {}));
  const { currentAllowance } = await launch(proUntil(DAY_MS));
  expect(currentAllowance()).toEqual({
    ghost: true,
    autoZoom: true,
    maxZoom: 8,
    maxTargets: 2,
    redetect: true,
  });
});

test('offline, a year of Pro lasts to its last millisecond and no longer', async () => {
  const { currentAllowance } = await launch(proUntil(365 * DAY_MS));
  const pro = currentAllowance();
  await jest.advanceTimersByTimeAsync(365 * DAY_MS - 1);
  expect(currentAllowance()).toBe(pro);
  await jest.advanceTimersByTimeAsync(1);
  expect(currentAllowance()).toEqual({
    ghost: false,
    autoZoom: false,
    maxZoom: 3,
    maxTargets: 1,
    redetect: false,
  });
  expect(mockCache.saveEntitlement).not.toHaveBeenCalled();
});

test('an expired cache unlocks nothing', async () => {
  expect((await launch(proUntil(-1))).isPro()).toBe(false);
});

test('an expiry that passed while timers slept applies on foreground', async () => {
  const { isPro } = await launch(proUntil(DAY_MS));
  jest.setSystemTime(2 * DAY_MS);
  comeToForeground();
  expect(isPro()).toBe(false);
});

test('a refund found on foreground ends Pro, and is cached with its time', async () => {
  const { isPro } = await launch(proUntil(DAY_MS));
  mockBilling.getEntitlement.mockResolvedValue(NOT_PRO);
  jest.setSystemTime(500);
  comeToForeground();
  await settle();
  expect(isPro()).toBe(false);
  expect(mockCache.saveEntitlement).toHaveBeenLastCalledWith({ ...NOT_PRO, checkedAt: 500 });
});

test('a purchase that completes late unlocks Pro', async () => {
  const { isPro } = await launch(null);
  mockBilling.getEntitlement.mockResolvedValue(proUntil(DAY_MS));
  mockBilling.onEntitlementChange.mock.calls[0][0]();
  await settle();
  expect(isPro()).toBe(true);
});

test('a slow answer from before a purchase does not undo it', async () => {
  mockBilling.getEntitlement.mockReturnValue(new Promise(done => setTimeout(done, 900, NOT_PRO)));
  mockBilling.purchase.mockResolvedValue(proUntil(DAY_MS));
  const { isPro, purchasePro } = await launch(null);
  await purchasePro('pro_yearly');
  await jest.advanceTimersByTimeAsync(1000);
  expect(isPro()).toBe(true);
});

test('a purchase unlocks Pro even when it cannot be cached', async () => {
  mockBilling.purchase.mockResolvedValue(proUntil(DAY_MS));
  mockCache.saveEntitlement.mockRejectedValue(new Error('Disk full'));
  const { isPro, purchasePro } = await launch(null);
  await purchasePro('pro_yearly');
  expect(isPro()).toBe(true);
});

test('a refused restore keeps the cache', async () => {
  mockBilling.restore.mockRejectedValue(new Error('Refused'));
  const { isPro, restorePro } = await launch(proUntil(DAY_MS));
  await expect(restorePro()).rejects.toThrow('Refused');
  expect(isPro()).toBe(true);
  expect(mockCache.saveEntitlement).not.toHaveBeenCalled();
});
