// Every screen, at five sizes and in both languages. SCREENSHOTS=folder also saves a picture of each.

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import * as en from '../src/locales/en';
import * as zhHans from '../src/locales/zh-Hans';
import { button, expect, radio, test, videosReady } from './support/app';

const SIZES = [
  [360, 640],
  [844, 390],
  [820, 1180],
  [1180, 820],
  [390, 844],
];

/** Controls that are too small, off the screen or on top of each other, and labels that are cut. */
function layoutFaults() {
  const root = document.querySelector('[aria-modal]') ?? document;
  const scrolls = (element: Element) => {
    for (let at = element; at; at = at.parentElement) {
      if (/auto|scroll/.test(getComputedStyle(at).overflow)) return at;
    }
  };
  const controls = [
    ...root.querySelectorAll('[role=button], [role=radio], [role=slider], [role=switch]'),
  ]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .map(element => ({ element, name: element.ariaLabel, box: element.getBoundingClientRect() }));
  const faults = [];
  for (const { element, name, box } of controls) {
    if (Math.min(box.width, box.height) < 43.5) faults.push(`${name} is small`);
    const outside =
      box.left < -1 || box.top < -1 || box.right > innerWidth + 1 || box.bottom > innerHeight + 1;
    if (outside && !scrolls(element)) faults.push(`${name} is off the screen`);
    const cut = [...element.querySelectorAll('[dir]')].some(
      text => text.scrollWidth > text.clientWidth + 1,
    );
    if (cut) faults.push(`${name} is cut`);
    for (const other of controls) {
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      const peers = other.element !== element && scrolls(element) === scrolls(other.element);
      if (peers && across > 1 && down > 1) faults.push(`${name} overlaps ${other.name}`);
    }
  }
  return faults;
}

async function inspect(page: Page, name: string, audit: boolean) {
  for (const [width, height] of SIZES) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(process.env.SCREENSHOTS ? 1200 : 150);
    await expect
      .poll(() => page.evaluate(layoutFaults), { message: `${name} at ${width}×${height}` })
      .toEqual([]);
    if (process.env.SCREENSHOTS) {
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${width}x${height}.png` });
    }
  }
  if (!audit) return;
  // The videos are the user's own, so the app has no captions to offer.
  const { violations } = await new AxeBuilder({ page }).disableRules('video-caption').analyze();
  expect.soft(violations.map(({ id, nodes }) => `${name}: ${id} in ${nodes[0].html}`)).toEqual([]);
}

for (const [locale, text] of Object.entries({ 'en-US': en, 'zh-CN': zhHans })) {
  test.describe(locale, () => {
    test.use({ locale });

    test('no screen is clipped, overlaps or fails an accessibility check', async ({ page }) => {
      test.slow();
      const look = (name: string) => inspect(page, `${locale}-${name}`, text === en);
      const tap = (name: string) => button(page, name).click();
      await page.goto('/');
      await tap(text.home.compare);
      await tap(text.setup.sample);
      await expect(button(page, text.setup.start)).toBeEnabled();
      await look('setup');
      await tap(text.setup.start);
      await videosReady(page);
      await tap(text.sync.action);
      await expect(button(page, text.sync.undo)).toBeVisible();
      await look('compare');
      await tap(text.compare.ghost);
      await expect(button(page, text.pro.subscribe)).toBeEnabled();
      await look('paywall');
      await tap(text.pro.subscribe);
      await tap(text.compare.more);
      await page.getByLabel(text.compare.menu.study).click();
      await radio(page, text.compare.modes.track).click();
      await look('ghost');
      await tap(text.common.info);
      await look('info');
      await tap(text.common.guide);
      await look('guide');
      await tap(text.common.back);
      await tap(text.common.back);
      await tap(text.home.learn);
      await tap(text.setup.sample);
      await tap(text.setup.start);
      await videosReady(page);
      await look('learn');
      await tap(text.common.back);
      await look('home');
      await tap(text.home.settings);
      await look('settings');
    });
  });
}
