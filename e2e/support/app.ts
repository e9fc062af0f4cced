import { test as base, expect, type Locator, type Page } from '@playwright/test';

/** Fails any test in which the app throws, logs an error, or asks for anything but its own files. */
export const test = base.extend({
  page: async ({ page, context, baseURL }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(`threw: ${error.stack}`));
    page.on('console', message => {
      if (message.type() === 'error') faults.push(`logged: ${message.text()}`);
    });
    context.on('request', request => {
      const own = request.url().startsWith(`${baseURL}/`) || /^(blob|data):/.test(request.url());
      if (!own || !['GET', 'HEAD'].includes(request.method())) {
        faults.push(`requested: ${request.method()} ${request.url()}`);
      }
    });
    await provide(page);
    expect(faults).toEqual([]);
  },
});
export { expect };

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const offsetReadout = (page: Page) => page.getByTestId('offset-readout');
export const video = (page: Page, pane: 'A' | 'B') =>
  page.getByTestId(`video-${pane}`).locator('video');

export async function offsetMs(page: Page) {
  return Math.round(1000 * parseFloat((await offsetReadout(page).innerText()).replace('−', '-')));
}

export async function pick(page: Page, opener: Locator, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(file);
}

export async function videosReady(page: Page) {
  await page.waitForFunction(() => {
    const videos = [...document.querySelectorAll('video')];
    return videos.length > 0 && videos.every(each => each.readyState >= 2 && !each.seeking);
  });
}

/** From a fresh page to the Compare Player, with two files or else the sample. */
export async function startCompare(page: Page, a?: string, b?: string) {
  await page.goto('/');
  await button(page, 'Compare').click();
  if (a) {
    await pick(page, button(page, 'Video A'), a);
    await pick(page, button(page, 'Video B'), b);
  } else {
    await button(page, 'Try the sample').click();
  }
  await button(page, 'Start').click();
  await videosReady(page);
}

/** Restarts the app and opens its most recent session. */
export async function reopen(page: Page) {
  await page.reload();
  await page.getByTestId('session-row').first().click();
  await videosReady(page);
}

/** Both players' real positions, read in one go. */
export function positionsMs(page: Page) {
  return page.evaluate(() => {
    const [a, b] = ['A', 'B'].map(
      pane => 1000 * document.querySelector(`[data-testid="video-${pane}"] video`)?.currentTime,
    );
    return { a, b };
  });
}

/** Where an element is once it has stopped moving. */
export async function settledBox(element: Locator) {
  let last = '';
  await expect
    .poll(async () => last === (last = JSON.stringify(await element.boundingBox())), {
      intervals: [200],
    })
    .toBe(true);
  return JSON.parse(last);
}

/** Clicks a slider at a share of its travel. */
export async function slideTo(page: Page, name: string, share: number) {
  const slider = page.getByRole('slider', { name, exact: true });
  const { x, y, width, height } = await settledBox(slider);
  await page.mouse.click(x + 10 + share * (width - 20), y + height / 2);
}

export async function seekTo(page: Page, ms: number) {
  const durationMs = await video(page, 'A').evaluate(element => 1000 * element.duration);
  await slideTo(page, 'Position', ms / durationMs);
  await videosReady(page);
}

export async function chooseFromMenu(page: Page, name: string) {
  await button(page, 'More').click();
  await page.getByLabel(name, { exact: true }).click();
}

type Point = { x: number; y: number };

/** Real touches: each finger goes from its first point to its second. */
export async function touch(page: Page, fingers: [Point, Point][], steps = 12) {
  const session = await page.context().newCDPSession(page);
  const at = (share: number) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= steps; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: at(step / steps),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Spreads or closes two fingers about a point. */
export function pinch(page: Page, { x, y }: Point, factor: number, steps?: number) {
  const reach = factor > 1 ? 20 : 70;
  const finger = (side: number): [Point, Point] => [
    { x: x + side * reach, y },
    { x: x + side * reach * factor, y },
  ];
  return touch(page, [finger(-1), finger(1)], steps);
}

export const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
