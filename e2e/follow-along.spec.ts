import { execFileSync } from 'node:child_process';
import { mkdirSync, renameSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Download, Page } from '@playwright/test';
import { findChromium } from '../scripts/chromium';
import { button, centreOf, expect, pinch, seekTo, settledBox, test, touch } from './support/app';
import { isPaused, positionMs, startLearn } from './support/learn';

const CAMERA_FILE = resolve('.cache/camera.y4m');
/** Left to right. Only a landscape crop reaches the two outer bands. */
const CAMERA_BANDS = { yellow: 0, red: 200, blue: 320, white: 440 };

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
    ],
  },
});

const ffmpeg = (...args: string[]) =>
  execFileSync('ffmpeg', ['-v', 'error', '-threads', '1', ...args], { maxBuffer: 2 ** 26 });

test.beforeAll(() => {
  const bands = Object.entries(CAMERA_BANDS).map(([c, x]) => `drawbox=x=${x}:c=${c}:t=fill`);
  const ownCopy = `${CAMERA_FILE}.${process.pid}.y4m`;
  mkdirSync('.cache', { recursive: true });
  ffmpeg('-y', '-f', 'lavfi', '-i', `color=s=640x360:r=30:d=0.2,${bands.join()}`, ownCopy);
  renameSync(ownCopy, CAMERA_FILE);
});

const preview = (page: Page) => page.getByTestId('camera-preview');
const COLOURS = { '110': 'yellow', '100': 'red', '001': 'blue', '111': 'white' };
const COLUMNS = 20;

/** For each frame of a picture or a video, the bands across its middle, from the left. */
function bandsOf(file: string): string[] {
  const row = `crop=iw*0.9:ih/4,scale=${COLUMNS}:1:flags=neighbor+full_chroma_inp`;
  const rgb = ffmpeg(
    '-i',
    file,
    '-vf',
    `setpts=N/TB,format=rgb24,${row}`,
    '-fps_mode',
    'passthrough',
    '-f',
    'rawvideo',
    '-',
  );
  const names = Array.from({ length: rgb.length / 3 }, (_, i) => {
    const bits = [...rgb.subarray(3 * i, 3 * i + 3)].map(value => Number(value > 127)).join('');
    return COLOURS[bits] ?? 'other';
  });
  return Array.from({ length: names.length / COLUMNS }, (_, frame) =>
    [...new Set(names.slice(frame * COLUMNS, (frame + 1) * COLUMNS))].join(' '),
  );
}

async function inspect(download: Download) {
  const file = await download.path();
  const probe = ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', file];
  const { streams, format } = JSON.parse(execFileSync('ffprobe', probe).toString());
  const { width, height } = streams.find(stream => stream.codec_type === 'video');
  return {
    seconds: Number(format.duration),
    aspect: width / height,
    tracks: streams.map(stream => stream.codec_type).sort(),
    bands: [...new Set(bandsOf(file))],
  };
}

async function openCamera(page: Page) {
  await startLearn(page);
  await button(page, 'Camera').click();
  await expect(button(page, 'Record')).toBeEnabled();
}

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera', 'microphone'] });

  for (const { shape, viewport, bands } of [
    { shape: 'portrait', viewport: { width: 390, height: 844 }, bands: 'blue red' },
    { shape: 'landscape', viewport: { width: 844, height: 390 }, bands: 'white blue red yellow' },
  ]) {
    test(`acceptance 10: a 5 s take in ${shape} saves one clip, as previewed`, async ({ page }) => {
      const downloads: Download[] = [];
      page.on('download', download => downloads.push(download));
      await page.setViewportSize(viewport);
      await openCamera(page);
      const box = await settledBox(preview(page));
      const shot = test.info().outputPath('preview.png');
      await preview(page).screenshot({ path: shot });

      await button(page, 'Record').click();
      await expect(page.getByRole('timer')).toHaveText('3');
      expect(await isPaused(page)).toBe(true);
      // The page times the take itself, so that a slow test runner does not lengthen it.
      const stop = await page.waitForFunction(() => document.querySelector('[aria-label=Stop]'));
      const referenceMs = await stop.evaluate(async (element: HTMLElement) => {
        await new Promise(done => setTimeout(done, 5000));
        const reachedMs = 1000 * document.querySelector('video').currentTime;
        element.click();
        return reachedMs;
      });
      await expect(page.getByText('Saved camera clip (reference not included)')).toBeVisible();

      await expect.poll(() => downloads.length).toBe(1);
      const clip = await inspect(downloads[0]);
      expect(Math.abs(clip.seconds - 5)).toBeLessThan(1);
      expect(Math.abs(clip.seconds - referenceMs / 1000)).toBeLessThan(1);
      expect(clip.aspect).toBeCloseTo(box.width / box.height, 1);
      expect(clip.tracks).toEqual(['audio', 'video']);
      expect(clip.bands).toEqual([bands]);
      expect(bandsOf(shot)).toEqual([bands]);
      expect(await isPaused(page)).toBe(true);
    });
  }

  test('the countdown can be cancelled, and nothing is recorded', async ({ page }) => {
    await openCamera(page);
    await button(page, 'Record').click();
    await expect(page.getByRole('timer')).toHaveText('2');
    await button(page, 'Cancel').click();
    await page.waitForTimeout(2500);
    await expect(button(page, 'Record')).toBeEnabled();
    expect(await positionMs(page)).toBeLessThan(100);
  });

  test('the end of the reference saves the take', async ({ page }) => {
    await openCamera(page);
    const durationMs = await page.evaluate(() => 1000 * document.querySelector('video').duration);
    await seekTo(page, durationMs - 2000);
    const [download] = await Promise.all([
      page.waitForEvent('download', { timeout: 60_000 }),
      button(page, 'Record').click(),
    ]);
    expect((await inspect(download)).seconds).toBeGreaterThan(1);
    await expect(button(page, 'Record')).toBeEnabled();
  });

  test('the preview drags, pinches within 20–60%, and stays on the screen', async ({ page }) => {
    await openCamera(page);
    const box = () => settledBox(preview(page));
    await touch(page, [[centreOf(await box()), { x: 195, y: 400 }]]);
    expect(Math.abs(centreOf(await box()).y - 400)).toBeLessThan(40);

    await pinch(page, centreOf(await box()), 8, 40);
    expect((await box()).width).toBeCloseTo(0.6 * 390, 0);
    await pinch(page, centreOf(await box()), 0.05, 40);
    expect((await box()).width).toBeCloseTo(0.2 * 390, 0);

    await touch(page, [[centreOf(await box()), { x: 1, y: 843 }]]);
    const { x, y, height } = await box();
    expect([x, y + height].map(Math.round)).toEqual([13, 831]);

    await page.setViewportSize({ width: 844, height: 390 });
    const turned = await box();
    expect(turned.width / turned.height).toBeCloseTo(16 / 9, 1);
    await expect(preview(page)).toBeInViewport({ ratio: 1 });
    await button(page, 'Camera').click();
    await expect(preview(page)).toBeHidden();
  });
});

test('acceptance 11: with the camera denied, a banner explains and nothing records', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await startLearn(page);
  await button(page, 'Camera').click();
  await expect(page.getByRole('alert')).toContainText('needs the camera and microphone');
  await expect(preview(page)).toBeHidden();
  await expect(button(page, 'Record')).toBeHidden();
  expect(await isPaused(page)).toBe(true);
});
