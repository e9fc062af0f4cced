import { useRef, useState } from 'react';
import { billingProblem, type BillingProblem } from '../services/billing/billingError';
import { isPro, purchasePro, restorePro } from '../stores/entitlement';

export type StoreOutcome = BillingProblem | 'noSubscription';

/** The other outcomes are news, not errors. */
export const isFault = (outcome: StoreOutcome): boolean =>
  outcome === 'failed' || outcome === 'timeout';

export interface StoreCall {
  busy: boolean;
  /** Why the last call did not end in Pro. */
  outcome: StoreOutcome | null;
  purchase(productId: string): Promise<void>;
  restore(): Promise<void>;
  dismiss(): void;
}

/** Buys or restores Pro, one call at a time. `onEnd` gets null for success. */
export function useStoreCall(onEnd?: (outcome: StoreOutcome | null) => void): StoreCall {
  const [state, setState] = useState({ busy: false, outcome: null as StoreOutcome | null });
  // A second tap can land before the render that disables the button.
  const running = useRef(false);

  async function run(call: () => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, outcome: null });
    const outcome = await call().then(
      () => (isPro() ? null : ('noSubscription' as const)),
      billingProblem,
    );
    running.current = false;
    setState({ busy: false, outcome });
    onEnd?.(outcome);
  }

  return {
    ...state,
    purchase: productId => run(() => purchasePro(productId)),
    restore: () => run(restorePro),
    dismiss: () => setState(now => ({ ...now, outcome: null })),
  };
}
