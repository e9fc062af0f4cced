import { useEffect, useState } from 'react';
import { billing } from '../services/billing';
import { billingProblem, type BillingProblem } from '../services/billing/billingError';
import type { Offering } from '../services/billing/types';

export type Offerings =
  | { state: 'loading' }
  | { state: 'failed'; problem: BillingProblem; retry(): void }
  | { state: 'ready'; plans: Offering[]; chosen: Offering; choose(plan: Offering): void };

/** The plans on sale, and the one that the user has chosen. */
export function useOfferings(): Offerings {
  const [offerings, setOfferings] = useState<Offerings>({ state: 'loading' });

  useEffect(() => {
    if (offerings.state !== 'loading') return;
    const retry = () => setOfferings({ state: 'loading' });
    billing.getOfferings().then(
      plans => {
        const choose = (chosen: Offering) =>
          setOfferings({ state: 'ready', plans, chosen, choose });
        choose(plans[0]);
      },
      error => setOfferings({ state: 'failed', problem: billingProblem(error), retry }),
    );
  }, [offerings.state]);

  return offerings;
}
