export type Period = 'month' | 'year';

export interface Offering {
  productId: string;
  period: Period;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
}

export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  /** Epoch ms. Null without Pro. */
  expiresAt: number | null;
}

export interface CachedEntitlement extends Entitlement {
  /** When the store last answered, in epoch ms. */
  checkedAt: number;
}

export const NOT_PRO: Entitlement = { isPro: false, productId: null, expiresAt: null };

/** Any rejection but a `BillingError` means that the store is unreachable or has refused. */
export interface BillingService {
  /** The terms that govern a purchase, which the Paywall must link to. */
  termsUrl: string;
  getOfferings(): Promise<Offering[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManagement(): Promise<void>;
  /** Tells of late purchases, renewals and refunds; ask `getEntitlement` for the result. */
  onEntitlementChange(listener: () => void): () => void;
}
