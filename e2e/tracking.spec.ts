import {
  button,
  centreOf,
  expect,
  pinch,
  radio,
  reopen,
  seekTo,
  settledBox,
  startCompare,
  test,
  video,
} from './support/app';
import { clips, REFERENCE_FILE } from './support/media';
import {
  drawRoundDancer,
  holds,
  litAreaIn,
  paneBox,
  sampleDancer,
  smartCropReady,
  takeTopIn,
  zoomOf,
} from './support/picture';
import { subscribe } from './support/pro';

const trackBox = (page, pane) => page.getByTestId(`track-box-${pane}`);

async function allTracked(page) {
  await expect(page.getByText('Finding the dancer…')).toHaveCount(0, { timeout: 60_000 });
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 90_000 });
}

async function lookAt(page, pane, ms: number) {
  await seekTo(page, ms);
  await settledBox(video(page, pane));
  return sampleDancer(page, pane);
}

test('acceptance 8: the box follows the dancer, and Focus shows only the dancer', async ({
  page,
}) => {
  await startCompare(page);
  await smartCropReady(page);
  await radio(page, 'Track').click();
  await drawRoundDancer(page, 'B');
  await expect(trackBox(page, 'B')).toBeVisible();
  const start = await sampleDancer(page, 'B');
  await allTracked(page);

  await button(page, 'Play').click();
  let now = start;
  while (now.tMs < 11_000) {
    await page.waitForTimeout(500);
    now = await sampleDancer(page, 'B');
    if (now.tracked.width > 0) expect(holds(now.dancer, centreOf(now.tracked))).toBe(true);
  }
  await button(page, 'Pause').click();
  const end = await lookAt(page, 'B', 14_000);
  expect(end.tracked.x - start.tracked.x).toBeGreaterThan(120);
  const top = await takeTopIn(page, 'B');
  expect(holds(end.tracked, top)).toBe(true);

  await radio(page, 'Focus').click();
  await expect(trackBox(page, 'B')).toBeHidden();
  await expect(page.getByText('Draw a box in Track to focus on a dancer')).toBeVisible();
  await expect.poll(() => zoomOf(page, 'B')).toBe(3);
  const focused = await lookAt(page, 'B', 9000);
  expect(holds(focused.pane, focused.dancer)).toBe(true);
  const crop = await settledBox(page.getByTestId('focus-crop-B'));
  expect(holds(crop, focused.dancer)).toBe(true);
  const lit = await litAreaIn(page, 'B');
  expect(lit).toBeGreaterThan(0.8 * crop.width * crop.height);
  expect(lit).toBeLessThan(
    Math.min(1.1 * crop.width * crop.height, 0.5 * focused.pane.width * focused.pane.height),
  );
  expect(Math.abs(centreOf(focused.dancer).x - centreOf(focused.pane).x)).toBeLessThan(
    focused.pane.width / 5,
  );

  await radio(page, 'Track').click();
  await reopen(page);
  await expect(trackBox(page, 'B')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 1 });

  await drawRoundDancer(page, 'A');
  await expect(trackBox(page, 'A')).toBeVisible();
  await expect(trackBox(page, 'B')).toBeHidden();
  await expect(page.getByText('Pro follows a dancer in each video')).toBeVisible();
});

test('a hidden dancer is lost and can be drawn again, which keeps the earlier track', async ({
  page,
}) => {
  await startCompare(page, REFERENCE_FILE, clips.hidden());
  await radio(page, 'Track').click();
  await smartCropReady(page);
  await drawRoundDancer(page, 'B');
  await allTracked(page);
  const lost = page.getByText('Lost the dancer');
  await seekTo(page, 7000);
  await expect(lost).toBeVisible();
  const opacity = () => trackBox(page, 'B').evaluate(box => Number(getComputedStyle(box).opacity));
  await expect.poll(opacity, { intervals: [50] }).toBeLessThan(0.5);
  await expect.poll(opacity, { intervals: [50] }).toBeGreaterThan(0.7);

  await drawRoundDancer(page, 'B');
  await expect(lost).toBeHidden();
  await allTracked(page);
  for (const ms of [9500, 2000]) {
    const { dancer, tracked } = await lookAt(page, 'B', ms);
    expect(holds(dancer, centreOf(tracked))).toBe(true);
  }
});

test('Auto-Zoom is locked for a free user, and with Pro holds the dancer at 40%', async ({
  page,
}) => {
  await startCompare(page);
  await smartCropReady(page);
  const cropped = await lookAt(page, 'B', 8000);
  await expect(button(page, 'Auto-Zoom').getByTestId('pro-lock')).toBeVisible();
  await button(page, 'Auto-Zoom').click();
  await subscribe(page);
  await expect(button(page, 'Auto-Zoom')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByText('Following this dancer').first()).toBeVisible({ timeout: 60_000 });
  await allTracked(page);

  const meanShare = async (pane: 'A' | 'B') => {
    const shares = [];
    for (const ms of [3000, 7000, 11_000, 15_000, 22_000]) {
      const shown = await lookAt(page, pane, ms);
      expect(holds(shown.pane, shown.dancer)).toBe(true);
      shares.push(shown.share);
    }
    return shares.reduce((sum, share) => sum + share) / shares.length;
  };
  expect(await meanShare('B')).toBeCloseTo(0.4, 1);
  const byScrubbing = await lookAt(page, 'B', 11_000);
  await lookAt(page, 'B', 1000);
  expect((await lookAt(page, 'B', 11_000)).picture.x).toBeCloseTo(byScrubbing.picture.x, 0);

  await pinch(page, centreOf(await paneBox(page, 'A')), 1.5);
  await reopen(page);
  await expect(page.getByTestId('zoom-readout-B')).toHaveValue('60%');
  expect(await meanShare('B')).toBeCloseTo(0.6, 0.8);
  expect(await meanShare('A')).toBeCloseTo(0.6, 0.8);

  await button(page, 'Auto-Zoom').click();
  const { picture, pane } = await lookAt(page, 'B', 8000);
  expect(picture.width / pane.width).toBeCloseTo(cropped.picture.width / cropped.pane.width, 1);
});
