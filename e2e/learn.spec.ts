import type { Page } from '@playwright/test';
import { measureLoop } from '../bench/lock/measureLoop';
import { writeNumberedClip } from '../bench/lock/numberedClip';
import {
  button,
  centreOf,
  expect,
  pinch,
  radio,
  reopen,
  seekTo,
  settledBox,
  test,
  video,
} from './support/app';
import { isPaused, positionMs, startLearn } from './support/learn';

const slot = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name},`) });

/** Marks a section, and gives the positions at which it did. */
async function mark(page: Page, fromMs: number, toMs: number) {
  await seekTo(page, fromMs);
  await button(page, 'In').click();
  const inMs = await positionMs(page);
  await seekTo(page, toMs);
  await button(page, 'Out').click();
  return { inMs, outMs: await positionMs(page) };
}

test.beforeEach(async ({ page }) => {
  const file = test.info().outputPath('dance.mp4');
  writeNumberedClip(file, { fps: 25, seconds: 20 });
  await startLearn(page, file);
});

test('acceptance 9: a slot loops 10–14 s at the chosen speed, until it is deleted', async ({
  page,
}) => {
  const { inMs, outMs } = await mark(page, 10_080, 14_080);
  await button(page, '+ Slot').click();
  await expect(slot(page, 'Slot 1')).toContainText('0:10–0:14');
  await button(page, 'Clear').click();
  await seekTo(page, 2000);
  await radio(page, '1.5×').click();

  await slot(page, 'Slot 1').click();
  await expect(slot(page, 'Slot 1')).toHaveAttribute('aria-pressed', 'true');
  for (const lap of await measureLoop(page, 2)) {
    expect(Math.abs(lap.lastFrameMs - outMs)).toBeLessThan(500);
    expect(Math.abs(lap.firstFrameMs - inMs)).toBeLessThan(500);
  }
  await expect(video(page, 'A')).toHaveJSProperty('playbackRate', 1.5);

  await slot(page, 'Slot 1').click({ delay: 900 });
  await button(page, 'Delete').click();
  await expect(slot(page, 'Slot 1')).toBeHidden();
  await expect(page.getByText('Saved loops appear here')).toBeVisible();
});

test('a tap on a slot that overlaps the playing one jumps to its start', async ({ page }) => {
  await mark(page, 2000, 18_000);
  await button(page, '+ Slot').click();
  await mark(page, 12_000, 16_000);
  await button(page, '+ Slot').click();
  await radio(page, '0.25×').click();
  await slot(page, 'Slot 2').click();
  await expect.poll(() => isPaused(page)).toBe(false);
  await slot(page, 'Slot 1').click();
  await expect.poll(() => positionMs(page)).toBeLessThan(6000);
});

test('slots say which limit stops them', async ({ page }) => {
  await button(page, '+ Slot').click();
  await expect(page.getByText('Set In and Out first')).toBeVisible();
  await mark(page, 5000, 5200);
  await expect(page.getByText('at least 0.5 s')).toBeVisible();
  await mark(page, 5000, 7000);
  for (let count = 1; count <= 21; count++) await button(page, '+ Slot').click();
  await expect(page.getByText('20 slots at most')).toBeVisible();
  await expect(slot(page, 'Slot \\d+')).toHaveCount(20);
  await expect(slot(page, 'Slot 20')).toBeInViewport();
});

test('a slot takes a name of 1–30 characters, and is there after a restart', async ({ page }) => {
  await mark(page, 3000, 6000);
  await button(page, '+ Slot').click();
  await slot(page, 'Slot 1').click({ delay: 900 });
  const name = page.getByRole('textbox', { name: 'Name' });
  for (const refused of ['  ', 'x'.repeat(31)]) {
    await name.fill(refused);
    await expect(page.getByText('Use 1–30 characters.')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
  }
  await name.fill('Chorus 副歌');
  await button(page, 'Save').click();
  await button(page, 'Mirror').click();
  await reopen(page);
  await expect(slot(page, 'Chorus 副歌')).toBeVisible();
  await expect(button(page, 'Mirror')).toHaveAttribute('aria-pressed', 'true');
});

test('rewind goes back 5 s, and stops at the start', async ({ page }) => {
  await seekTo(page, 8000);
  const before = await positionMs(page);
  await button(page, 'Back 5 s').click();
  await expect.poll(() => positionMs(page)).toBeCloseTo(before - 5000, 0);
  await button(page, 'Back 5 s').click();
  await expect.poll(() => positionMs(page)).toBeLessThan(40);
});

test('the video mirrors, zooms under a pinch, and a tap hides the controls', async ({ page }) => {
  const flips = () =>
    video(page, 'A').evaluate(element => {
      let sign = 1;
      for (let node: Element | null = element; node; node = node.parentElement) {
        sign *= Math.sign(new DOMMatrix(getComputedStyle(node).transform).a);
      }
      return sign < 0;
    });
  expect(await flips()).toBe(false);
  await button(page, 'Mirror').click();
  await expect.poll(flips).toBe(true);

  const centre = centreOf(await settledBox(page.getByTestId('pane-A')));
  const before = await settledBox(video(page, 'A'));
  await pinch(page, centre, 2);
  expect((await settledBox(video(page, 'A'))).width).toBeGreaterThan(1.3 * before.width);

  await page.mouse.click(centre.x, centre.y);
  await expect(page.getByRole('button')).toHaveCount(0);
  await page.mouse.click(centre.x, centre.y);
  await expect(button(page, 'Play')).toBeVisible();
});
