/** Long enough for a page that is being reloaded to let go. */
const HANDOVER_MS = 2000;

let claim: Promise<boolean> | undefined;

/** Only one tab can open the database. The lock is held until this one closes. */
export function claimStorage(): Promise<boolean> {
  claim ??= new Promise(resolve => {
    navigator.locks
      .request('dance-compare', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        resolve(true);
        return new Promise<never>(() => undefined);
      })
      .catch(() => resolve(false));
  });
  return claim;
}

export function restart(): void {
  location.reload();
}
