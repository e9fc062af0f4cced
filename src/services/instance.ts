import { reloadAppAsync } from 'expo';

/** A phone runs one copy of the app, so the storage is always ours. */
export async function claimStorage(): Promise<boolean> {
  return true;
}

export function restart(): void {
  void reloadAppAsync();
}

/** A phone lets the app finish a write when it is closed, so nothing has to be handed over. */
export function handOverOnClose(_unwritten: () => unknown[]): string | null {
  return null;
}
