import type { StoreBilling } from '../../../modules/store-billing';
import { BillingError, withStoreTimeout } from './billingError';
import { PRODUCTS } from './products';
import { NOT_PRO, type BillingService, type Entitlement, type Offering } from './types';

/** Google Play gives no expiry, so each of its answers keeps Pro for a week offline. */
export const LEASE_MS = 7 * 24 * 60 * 60 * 1000;

const PRODUCT_IDS = PRODUCTS.map(product => product.productId);

/** The App Store or Google Play. */
export function createPhoneStore(store: StoreBilling, termsUrl: string): BillingService {
  async function getOfferings(): Promise<Offering[]> {
    const onSale = await withStoreTimeout(store.products(PRODUCT_IDS));
    const offerings = PRODUCTS.flatMap(product =>
      onSale
        .filter(({ productId }) => productId === product.productId)
        .map(({ price }) => ({ ...product, price })),
    );
    if (offerings.length === 0) throw new BillingError('failed');
    return offerings;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const owned = await withStoreTimeout(store.subscriptions());
    const [longest] = owned
      .filter(({ productId }) => PRODUCT_IDS.includes(productId))
      .map(({ productId, expiresAt = Date.now() + LEASE_MS }) => ({ productId, expiresAt }))
      .sort((a, b) => b.expiresAt - a.expiresAt);
    return longest ? { isPro: true, ...longest } : NOT_PRO;
  }

  // The payment and sign-in sheets wait for the user, so they have no timeout. Loading the
  // offerings first is the timed proof that the store is answering.
  return {
    termsUrl,
    getOfferings,
    getEntitlement,
    async purchase(productId) {
      await getOfferings();
      const outcome = await store.purchase(productId);
      if (outcome !== 'purchased') throw new BillingError(outcome);
      return getEntitlement();
    },
    async restore() {
      await withStoreTimeout(store.products(PRODUCT_IDS));
      if (!(await store.syncAccount())) throw new BillingError('cancelled');
      return getEntitlement();
    },
    openManagement: () => store.showManagement(),
    onEntitlementChange(listener) {
      const subscription = store.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
