import { AppState } from 'react-native';
import { create } from 'zustand';
import { FREE_MAX_ZOOM, PRO_MAX_ZOOM } from '../constants/limits';
import { billing } from '../services/billing';
import { NOT_PRO, type Entitlement } from '../services/billing/types';
import { loadEntitlement, saveEntitlement } from '../services/database/entitlement';

/** What the user's tier allows. It limits what is shown, and never changes what is stored. */
export interface Allowance {
  ghost: boolean;
  autoZoom: boolean;
  maxZoom: number;
  maxTargets: number;
  redetect: boolean;
}

const FREE: Allowance = {
  ghost: false,
  autoZoom: false,
  maxZoom: FREE_MAX_ZOOM,
  maxTargets: 1,
  redetect: false,
};

const PRO: Allowance = {
  ghost: true,
  autoZoom: true,
  maxZoom: PRO_MAX_ZOOM,
  maxTargets: 2,
  redetect: true,
};

/** A timer of more than 24 days overflows and fires at once, so a long term is waited out in steps. */
const LONGEST_WAIT_MS = 24 * 60 * 60 * 1000;

/** The entitlement in force now: an expired one has already become `NOT_PRO`. */
const useEntitlement = create<Entitlement>(() => NOT_PRO);

let expiryTimer: ReturnType<typeof setTimeout> | undefined;
/** Rises with each question and each purchase, so that an overtaken answer can be dropped. */
let latestQuestion = 0;

function enforce(entitlement: Entitlement): void {
  clearTimeout(expiryTimer);
  const leftMs = entitlement.isPro ? (entitlement.expiresAt ?? 0) - Date.now() : 0;
  useEntitlement.setState(leftMs > 0 ? entitlement : NOT_PRO);
  if (leftMs > 0) expiryTimer = setTimeout(recheck, Math.min(leftMs, LONGEST_WAIT_MS));
}

async function accept(entitlement: Entitlement): Promise<void> {
  latestQuestion++;
  enforce(entitlement);
  // A full disk must not undo a purchase: the next answer from the store is cached instead.
  await saveEntitlement({ ...entitlement, checkedAt: Date.now() }).catch(() => {});
}

/** Applies the clock at once, then asks the store. Without an answer the cache stands. */
async function recheck(): Promise<void> {
  enforce(useEntitlement.getState());
  const question = ++latestQuestion;
  const answer = await billing.getEntitlement().catch(() => null);
  if (answer && question === latestQuestion) await accept(answer);
}

/** Call once, at launch. Resolves when the cache is loaded, without waiting for the store. */
export async function startEntitlement(): Promise<void> {
  enforce((await loadEntitlement()) ?? NOT_PRO);
  billing.onEntitlementChange(recheck);
  AppState.addEventListener('change', state => {
    if (state === 'active') void recheck();
  });
  void recheck();
}

/** Rejects as `BillingService` does, and then changes nothing. */
export async function purchasePro(productId: string): Promise<void> {
  await accept(await billing.purchase(productId));
}

/** Rejects as `BillingService` does, and then changes nothing. */
export async function restorePro(): Promise<void> {
  await accept(await billing.restore());
}

export const isPro = (): boolean => useEntitlement.getState().isPro;

export const useIsPro = (): boolean => useEntitlement(entitlement => entitlement.isPro);

export const currentAllowance = (): Allowance => (isPro() ? PRO : FREE);

export const useAllowance = (): Allowance => useEntitlement(currentAllowance);
