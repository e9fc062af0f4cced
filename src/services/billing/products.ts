import type { Period } from './types';

/** The subscriptions as they are named in both stores, in the Paywall's order. Each grants Pro. */
export const PRODUCTS: readonly { productId: string; period: Period }[] = [
  { productId: 'pro_yearly', period: 'year' },
  { productId: 'pro_monthly', period: 'month' },
];
