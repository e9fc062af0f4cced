import type { Page } from '@playwright/test';
import { measureGaps, percentile } from '../bench/lock/measureGaps';
import { frameNumbersOf, writeNumberedClip, type NumberedClip } from '../bench/lock/numberedClip';
import { readFrameNumbers } from '../bench/lock/readFrameNumbers';
import {
  button,
  expect,
  offsetMs,
  positionsMs,
  radio,
  seekTo,
  settledBox,
  startCompare,
  test,
  video,
} from './support/app';

const PAL: NumberedClip = { fps: 25, seconds: 40 };
const NTSC: NumberedClip = { fps: 60_000 / 1001, seconds: 40 };
const VARIABLE: NumberedClip = {
  fps: 60,
  seconds: 40,
  keep: { period: 17, phases: [0, 1, 4, 6, 13] },
};

async function compare(page: Page, a: NumberedClip, b: NumberedClip) {
  const [fileA, fileB] = ['a.mp4', 'b.mp4'].map(name => test.info().outputPath(name));
  writeNumberedClip(fileA, a);
  writeNumberedClip(fileB, b);
  await startCompare(page, fileA, fileB);
}

async function nudge(page: Page, name: string, times: number) {
  for (let tap = 0; tap < times; tap++) await button(page, name).click();
}

/** The number of the frame that a clip shows at a position, or holds outside its range. */
function frameAt(clip: NumberedClip, ms: number): number {
  return frameNumbersOf(clip).findLast(number => (1000 * number) / clip.fps <= ms) ?? 0;
}

/** Waits for A's frame `number`, beside the frame of B that belongs to its middle. */
async function expectPair(page: Page, a: NumberedClip, b: NumberedClip, number: number) {
  const next = frameNumbersOf(a).find(other => other > number);
  const middleMs = (500 * (number + next)) / a.fps;
  const pair = [number, frameAt(b, middleMs + (await offsetMs(page)))];
  await expect.poll(() => readFrameNumbers(page)).toEqual(pair);
}

/** Waits for a second in which the clocks are together. Free-running players never have one. */
async function expectInStep(page: Page, speed: number) {
  const run = { offsetMs: await offsetMs(page), speed, forMs: 1000 };
  await expect(video(page, 'B')).toHaveJSProperty('paused', false);
  await expect
    .poll(async () => percentile((await measureGaps(page, run)).clockMs, 0.5))
    .toBeLessThan(10);
}

for (const [rates, a, b] of [
  ['25 against 59.94 fps', PAL, NTSC],
  ['59.94 against 25 fps', NTSC, PAL],
  ['a variable rate against 25 fps', VARIABLE, PAL],
  ['25 fps against a variable rate', PAL, VARIABLE],
] as const) {
  test(`paused and stepped frames pair exactly, at ${rates}`, async ({ page }) => {
    await compare(page, a, b);
    await expectPair(page, a, b, 0);
    await nudge(page, '+100 ms', 3);
    await expectPair(page, a, b, 0);

    await seekTo(page, 7000);
    const numbers = frameNumbersOf(a);
    let index = numbers.indexOf(frameAt(a, (await positionsMs(page)).a));
    for (const direction of [1, 1, 1, 1, 1, 1, -1, -1, -1]) {
      await page.keyboard.press(direction > 0 ? 'ArrowRight' : 'ArrowLeft');
      index += direction;
      await expectPair(page, a, b, numbers[index]);
    }
    await nudge(page, '−1 frame', 2);
    await expectPair(page, a, b, numbers[index]);

    for (let pause = 0; pause < 3; pause++) {
      await button(page, 'Play').click();
      await page.waitForTimeout(430);
      await button(page, 'Pause').click();
      await expectPair(page, a, b, frameAt(a, (await positionsMs(page)).a));
    }
  });
}

test('B holds its first frame, joins, holds its last, and rejoins after a seek', async ({
  page,
}) => {
  const short = { ...NTSC, seconds: 12 };
  await compare(page, PAL, short);
  await nudge(page, '−100 ms', 10);
  await seekTo(page, 500);
  expect((await readFrameNumbers(page))[1]).toBe(0);

  await radio(page, '0.5×').click();
  await button(page, 'Play').click();
  await expectInStep(page, 0.5);

  await seekTo(page, 12_500);
  await expect.poll(async () => (await positionsMs(page)).a).toBeGreaterThan(13_500);
  await expect(video(page, 'B')).toHaveJSProperty('paused', true);
  await expect.poll(async () => (await readFrameNumbers(page))[1]).toBe(frameAt(short, Infinity));

  await seekTo(page, 2000);
  await expectInStep(page, 0.5);
});

test('both stay in step through speed changes, seeks and nudges', async ({ page }) => {
  await compare(page, PAL, NTSC);
  await button(page, 'Play').click();
  for (const speed of [0.25, 1.5, 1]) {
    await radio(page, `${speed}×`).click();
    await seekTo(page, 3000 * speed);
    await expectInStep(page, speed);
    await nudge(page, '+100 ms', 4);
    await expectInStep(page, speed);
    await expect(video(page, 'A')).toHaveJSProperty('playbackRate', speed);
    await expect(video(page, 'A')).toHaveJSProperty('preservesPitch', true);
  }
});

test('scrubbing shows both pictures before the finger lifts', async ({ page }) => {
  await compare(page, PAL, NTSC);
  const { x, y, width, height } = await settledBox(page.getByRole('slider', { name: 'Position' }));
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await expect
    .poll(async () => {
      const [a, b] = await readFrameNumbers(page);
      return [a / PAL.fps, b / NTSC.fps].every(seconds => Math.abs(seconds - 20) < 1);
    })
    .toBe(true);
  await page.mouse.up();
});
