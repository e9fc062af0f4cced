/** Long enough for a page that is being reloaded to let go. */
const RELEASE_MS = 2000;
const HANDOVER_KEY = 'unwritten-sessions';

let claim: Promise<boolean> | undefined;

/** Only one tab can open the database. The lock is held until this one closes. */
export function claimStorage(): Promise<boolean> {
  claim ??= new Promise(resolve => {
    navigator.locks
      .request('dance-compare', { signal: AbortSignal.timeout(RELEASE_MS) }, () => {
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

/**
 * A closing page cannot wait for the database, so it leaves what is `unwritten` for the next one.
 * Gives what the last page left, as JSON.
 */
export function handOverOnClose(unwritten: () => unknown[]): string | null {
  addEventListener('pagehide', () =>
    localStorage.setItem(HANDOVER_KEY, JSON.stringify(unwritten())),
  );
  const left = localStorage.getItem(HANDOVER_KEY);
  localStorage.removeItem(HANDOVER_KEY);
  return left;
}
