import { expect, type Page } from '@playwright/test';

interface Switches {
  outcome?: 'Succeeds' | 'Pending' | 'Cancelled' | 'Fails' | 'Times out';
  term?: '10 s' | '1 min' | 'Full period';
  offline?: boolean;
  boughtElsewhere?: boolean;
}

/** Sets the test store's switches, on the Paywall or in Settings. */
export async function setTestStore(page: Page, switches: Switches): Promise<void> {
  const { outcome, term, offline, boughtElsewhere } = switches;
  for (const name of [outcome, term]) {
    if (name) await page.getByRole('radio', { name, exact: true }).click();
  }
  const toggles = { 'Store offline': offline, 'Bought on another device': boughtElsewhere };
  for (const [name, on] of Object.entries(toggles)) {
    if (on !== undefined) await page.getByRole('switch', { name }).setChecked(on);
  }
}

/** Buys Pro on the open Paywall, and waits for it to close. */
export async function subscribe(page: Page, switches: Switches = {}): Promise<void> {
  const button = page.getByRole('button', { name: 'Subscribe' });
  await expect(button).toBeEnabled();
  await setTestStore(page, switches);
  await button.click();
  await expect(button).toBeHidden();
}

/** Buys Pro by way of Settings. Starts and ends on Home. */
export async function buyPro(page: Page, switches: Switches = {}): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Get Pro' }).click();
  await subscribe(page, switches);
  await page.getByRole('button', { name: 'Back' }).click();
}
