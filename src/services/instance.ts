import { reloadAppAsync } from 'expo';

/** A phone runs one copy of the app, so the storage is always ours. */
export async function claimStorage(): Promise<boolean> {
  return true;
}

export function restart(): void {
  void reloadAppAsync();
}
