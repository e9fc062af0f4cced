import { STORE_TIMEOUT_MS } from '../../constants/limits';

export type BillingProblem = 'cancelled' | 'pending' | 'timeout' | 'failed';

export class BillingError extends Error {
  constructor(readonly problem: BillingProblem) {
    super(`Billing: ${problem}`);
  }
}

export const billingProblem = (error: unknown): BillingProblem =>
  error instanceof BillingError ? error.problem : 'failed';

/** For waits on the store only: never wrap a sheet that waits for the user. */
export function withStoreTimeout<T>(answer: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('timeout')), STORE_TIMEOUT_MS);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
