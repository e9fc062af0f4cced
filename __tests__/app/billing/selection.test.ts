import AsyncStorage from '@react-native-async-storage/async-storage';

const mockNative = { subscriptions: jest.fn(async () => []) };
const mockLoadNative = jest.fn(() => mockNative);
jest.mock('../../../modules/store-billing', () => ({ loadStoreBilling: mockLoadNative }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** Loads the billing service afresh, as this platform's bundle resolves it. */
function launch(build: 'release' | 'development'): typeof import('../../../src/services/billing') {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  Object.assign(globalThis, { __DEV__: build === 'development' });
  return jest.requireActual('../../../src/services/billing');
}

afterEach(() => Object.assign(globalThis, { __DEV__: true }));

test('a release build asks the phone’s store, whatever a development build left behind', async () => {
  await launch('development').billing.purchase('pro_yearly');
  expect((await launch('development').billing.getEntitlement()).isPro).toBe(true);
  expect(mockLoadNative).not.toHaveBeenCalled();

  const { billing, testStore } = launch('release');
  expect(testStore).toBeNull();
  expect((await billing.getEntitlement()).isPro).toBe(false);
  expect(mockNative.subscriptions).toHaveBeenCalledTimes(1);
});

test('a release build without its native module does not fall back to the test store', () => {
  mockLoadNative.mockImplementationOnce(() => {
    throw new Error('Cannot find native module');
  });
  expect(() => launch('release')).toThrow('Cannot find native module');
});
