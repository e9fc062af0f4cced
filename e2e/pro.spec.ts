import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import {
  button,
  expect,
  radio,
  reopen,
  settledBox,
  slideTo,
  startCompare,
  test,
} from './support/app';
import { setTestStore, subscribe } from './support/pro';

const opacitySlider = (page: Page) => page.getByRole('slider', { name: 'Ghost opacity' });
const ghostLock = (page: Page) => button(page, 'Ghost').getByTestId('pro-lock');

async function tapGhostForFree(page: Page) {
  await startCompare(page);
  await button(page, 'Ghost').click();
  await expect(button(page, 'Subscribe')).toBeEnabled();
}

async function openPaywallFromSettings(page: Page) {
  await page.goto('/');
  await button(page, 'Settings').click();
  await button(page, 'Get Pro').click();
  await expect(button(page, 'Subscribe')).toBeEnabled();
}

/** The screen's pixels in the middle of the stage, at a share of the opacity slider. */
async function blendAt(page: Page, share: number) {
  await slideTo(page, 'Ghost opacity', share);
  const clip = { x: 95, y: 280, width: 200, height: 200 };
  await page.waitForTimeout(500);
  const context = createCanvas(clip.width, clip.height).getContext('2d');
  context.drawImage(await loadImage(await page.screenshot({ clip })), 0, 0);
  return [...context.getImageData(0, 0, clip.width, clip.height).data];
}

const difference = (a: number[], b: number[]) =>
  a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;

async function panesOverlap(page: Page) {
  const a = await settledBox(page.getByTestId('pane-A'));
  const b = await settledBox(page.getByTestId('pane-B'));
  return b.y < a.y + a.height - 1 && b.x < a.x + a.width - 1;
}

test('acceptance 7: Ghost asks for Pro, opens after a purchase, and its slider blends', async ({
  page,
}) => {
  await tapGhostForFree(page);
  await expect(page.getByRole('heading', { name: 'Test store: no charge' })).toBeVisible();
  await radio(page, 'Monthly, $4.99 a month').click();
  await subscribe(page);

  await expect(opacitySlider(page)).toBeVisible();
  await expect(ghostLock(page)).toBeHidden();
  expect(await panesOverlap(page)).toBe(true);
  let mostlyA: number[], mostlyB: number[], even: number[];
  // The smart crops arrive in their own time, so take the three pictures while nothing else moves.
  await expect(async () => {
    mostlyA = await blendAt(page, 0);
    mostlyB = await blendAt(page, 1);
    even = await blendAt(page, 0.5);
    const drift = difference(mostlyA, await blendAt(page, 0));
    expect(drift).toBeLessThan(0.5);
  }).toPass();
  const range = difference(mostlyA, mostlyB);
  expect(range).toBeGreaterThan(8);
  const halfway = mostlyA.map((value, index) => (value + mostlyB[index]) / 2);
  expect(difference(even, halfway)).toBeLessThan(range / 8);
});

test('a cancelled or failed purchase says so and unlocks nothing', async ({ page }) => {
  await tapGhostForFree(page);
  await setTestStore(page, { outcome: 'Cancel' });
  await button(page, 'Subscribe').click();
  await expect(page.getByText('Cancelled. You haven’t been charged.')).toBeVisible();
  await setTestStore(page, { outcome: 'Error' });
  await button(page, 'Subscribe').click();
  await expect(page.getByText('The store couldn’t be reached')).toBeVisible();

  await button(page, 'Close').click();
  await expect(ghostLock(page)).toBeVisible();
  await expect(opacitySlider(page)).toBeHidden();
});

test('a silent store disables the buttons until it times out after 15 s', async ({ page }) => {
  await page.clock.install();
  await openPaywallFromSettings(page);
  await setTestStore(page, { outcome: 'Timeout' });
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Subscribe').dispatchEvent('click');
  await expect(button(page, 'Subscribe')).toBeDisabled();

  await page.clock.fastForward(14_900);
  await expect(button(page, 'Restore')).toBeDisabled();
  await expect(button(page, 'Subscribe').locator('[role=progressbar]')).toBeVisible();
  await page.clock.fastForward(200);
  await expect(page.getByText('The store took too long')).toBeVisible();
  await expect(button(page, 'Subscribe')).toBeEnabled();
});

test('a pending purchase opens Ghost when it is approved', async ({ page }) => {
  await tapGhostForFree(page);
  await setTestStore(page, { outcome: 'Pending' });
  await button(page, 'Subscribe').click();
  await expect(page.getByText('waiting for approval')).toBeVisible();
  await expect(opacitySlider(page)).toBeVisible();
});

test('Restore finds a subscription only where there is one, and opens Ghost', async ({ page }) => {
  await tapGhostForFree(page);
  await button(page, 'Restore').click();
  await expect(page.getByText('no active Pro subscription')).toBeVisible();
  await setTestStore(page, { boughtElsewhere: true });
  await button(page, 'Restore').click();
  await expect(opacitySlider(page)).toBeVisible();
});

test('without a store the Paywall shows no prices, and can try again', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Settings').click();
  await setTestStore(page, { offline: true });
  await button(page, 'Get Pro').click();
  await expect(page.getByText('The store couldn’t be reached')).toBeVisible();
  await expect(button(page, 'Subscribe')).toBeHidden();
  await setTestStore(page, { offline: false });
  await button(page, 'Try again').click();
  await expect(radio(page, 'Yearly, $29.99 a year')).toBeChecked();
});

test('Pro outlasts a restart and a failed restore while the store is offline', async ({ page }) => {
  await tapGhostForFree(page);
  await subscribe(page);
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await setTestStore(page, { offline: true });
  await button(page, 'Restore').click();
  await expect(page.getByText('The store couldn’t be reached')).toBeVisible();

  await reopen(page);
  await expect(opacitySlider(page)).toBeVisible();
});

test('expiry turns Ghost to split, and subscribing again brings it back as it was', async ({
  page,
}) => {
  await page.clock.install();
  await tapGhostForFree(page);
  await subscribe(page, { term: '1 min' });
  await slideTo(page, 'Ghost opacity', 1);
  await expect(opacitySlider(page)).toHaveAttribute('aria-valuetext', '90%');

  await page.clock.fastForward(60_000);
  await expect(opacitySlider(page)).toBeHidden();
  await expect(ghostLock(page)).toBeVisible();
  expect(await panesOverlap(page)).toBe(false);

  await button(page, 'Ghost').click();
  await subscribe(page);
  await expect(opacitySlider(page)).toHaveAttribute('aria-valuetext', '90%');
});

test('Settings restores Pro, and Manage Subscription can end it', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Settings').click();
  await setTestStore(page, { boughtElsewhere: true });
  await button(page, 'Restore').click();
  await expect(page.getByText('Pro is active')).toBeVisible();
  await button(page, 'Manage Subscription').click();
  await button(page, 'End Pro now').click();
  await expect(button(page, 'Get Pro')).toBeVisible();
});
