import type { Page } from '@playwright/test';
import { button, expect } from './app';

interface Switches {
  outcome?: 'Success' | 'Pending' | 'Cancel' | 'Error' | 'Timeout';
  term?: '10 s' | '1 min' | 'Full period';
  offline?: boolean;
  boughtElsewhere?: boolean;
}

/** Sets the test store's switches, on the Paywall or in Settings. */
export async function setTestStore(page: Page, switches: Switches): Promise<void> {
  const { outcome, term, offline, boughtElsewhere } = switches;
  for (const [group, name] of Object.entries({ Purchase: outcome, 'Pro expires after': term })) {
    if (name)
      await page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();
  }
  const toggles = { 'Store offline': offline, 'Bought on another device': boughtElsewhere };
  for (const [name, on] of Object.entries(toggles)) {
    if (on !== undefined) await page.getByRole('switch', { name }).setChecked(on);
  }
}

/** Buys Pro on the open Paywall, and waits for it to close. */
export async function subscribe(page: Page, switches: Switches = {}): Promise<void> {
  await expect(button(page, 'Subscribe')).toBeEnabled();
  await setTestStore(page, switches);
  await button(page, 'Subscribe').click();
  await expect(button(page, 'Subscribe')).toBeHidden();
}

/** Buys Pro by way of Settings. Starts and ends on Home. */
export async function buyPro(page: Page, switches: Switches = {}): Promise<void> {
  await button(page, 'Settings').click();
  await button(page, 'Get Pro').click();
  await subscribe(page, switches);
  await button(page, 'Back').click();
}
