import {
  button,
  centreOf,
  chooseFromMenu,
  expect,
  offsetMs,
  offsetReadout,
  pick,
  positionsMs,
  radio,
  reopen,
  seekTo,
  settledBox,
  startCompare,
  test,
  video,
  videosReady,
} from './support/app';
import { clips, REFERENCE_FILE, TAKE_FILE, unplayable } from './support/media';
import { paneBox, smartCropReady, takeTopIn, tapPicture } from './support/picture';

const gapMs = async page => positionsMs(page).then(({ a, b }) => b - a);

test('acceptance 1: Home starts empty, and Start waits for both videos', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No sessions yet — start Compare or Learn.')).toBeVisible();
  await button(page, 'Compare').click();
  await expect(button(page, 'Start')).toBeDisabled();
  await pick(page, button(page, 'Video A'), REFERENCE_FILE);
  await expect(button(page, 'Video A')).toContainText('reference');
  await expect(button(page, 'Start')).toBeDisabled();
  await pick(page, button(page, 'Video B'), TAKE_FILE);
  await expect(button(page, 'Start')).toBeEnabled();
});

test('acceptance 2: Sync finds a take that starts 2 s later, and both play in step', async ({
  page,
}) => {
  await startCompare(page);
  await button(page, 'Sync').click();
  await expect(page.getByText(/^In step/)).toBeVisible();
  const offset = await offsetMs(page);
  expect(Math.abs(offset + 2000)).toBeLessThanOrEqual(10);
  await expect.poll(async () => (await positionsMs(page)).a).toBeGreaterThan(1990);

  await button(page, 'Play').click();
  await expect.poll(async () => (await positionsMs(page)).b).toBeGreaterThan(2000);
  await expect.poll(async () => Math.abs((await gapMs(page)) - offset)).toBeLessThan(33);
  await button(page, 'Pause').click();
  await reopen(page);
  expect(await offsetMs(page)).toBe(offset);
});

test('acceptance 3: a silent video disables Sync, with a note', async ({ page }) => {
  await startCompare(page, clips.silent(), TAKE_FILE);
  await expect(button(page, 'Sync')).toBeDisabled();
  await expect(page.getByText('Video A has no sound')).toBeVisible();
  await expect(video(page, 'B')).toHaveJSProperty('muted', false);
});

test('acceptance 4: +1 frame on a 30 fps B reads +0.033 s, and repeats while held', async ({
  page,
}) => {
  await startCompare(page);
  await expect(offsetReadout(page)).toHaveText('+0.000 s');
  await button(page, '+1 frame').click();
  await expect(offsetReadout(page)).toHaveText('+0.033 s');
  await expect.poll(() => gapMs(page)).toBeCloseTo(33, 0);

  await button(page, '+100 ms').hover();
  await page.mouse.down();
  await expect.poll(() => offsetMs(page)).toBeGreaterThan(500);
  await page.mouse.up();
  const offset = await offsetMs(page);
  expect(offset % 100).toBe(33);
  await expect.poll(() => gapMs(page)).toBeCloseTo(offset, 0);
});

test('acceptance 5: a tap on the video hides every control, and another restores them', async ({
  page,
}) => {
  await startCompare(page);
  const controls = page.locator(
    '[role=button]:visible, [role=radio]:visible, [role=slider]:visible, [role=status]:visible',
  );
  await expect(button(page, 'Sync')).toBeVisible();
  await tapPicture(page, 'A');
  await expect(controls).toHaveCount(0);
  expect(await paneBox(page, 'A')).toEqual({ x: 0, y: 0, width: 390, height: 420 });
  await tapPicture(page, 'B');
  for (const name of ['Sync', 'Play', '+1 frame', 'Back'])
    await expect(button(page, name)).toBeVisible();
});

test('acceptance 6: Mirror A flips only A, and only in Zoom mode', async ({ page }) => {
  await startCompare(page, TAKE_FILE, TAKE_FILE);
  await smartCropReady(page);
  const middle = centreOf(await paneBox(page, 'A')).x;
  const fromMiddle = async () => ({
    a: (await takeTopIn(page, 'A')).x - middle,
    b: (await takeTopIn(page, 'B')).x - middle,
  });
  const before = await fromMiddle();
  expect(before.a).toBeLessThan(-40);
  const showing = (sign: number) => ({
    a: expect.closeTo(sign * before.a, -1),
    b: expect.closeTo(before.b, -1),
  });

  await button(page, 'Mirror A').click();
  await expect.poll(fromMiddle).toEqual(showing(-1));
  await radio(page, 'Track').click();
  await expect(button(page, 'Mirror A')).toBeHidden();
  await expect.poll(fromMiddle).toEqual(showing(1));
  await radio(page, 'Zoom').click();
  await expect.poll(fromMiddle).toEqual(showing(-1));
});

test('a file that cannot be played names its cause, and the slot keeps what it had', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Compare').click();
  await pick(page, button(page, 'Video A'), REFERENCE_FILE);
  await expect(button(page, 'Video A')).toContainText('reference');
  for (const [cause, file] of Object.entries(unplayable)) {
    await pick(page, button(page, 'Video A'), file());
    await expect(page.getByRole('alert')).toContainText(cause);
    await expect(button(page, 'Video A')).toContainText('reference');
  }
});

test('a session reopens as it was left, and a new take keeps what belongs to A', async ({
  page,
}) => {
  await startCompare(page);
  await radio(page, '0.5×').click();
  await button(page, 'Mirror A').click();
  await button(page, '−100 ms').click();
  await chooseFromMenu(page, 'Sound from B');
  await seekTo(page, 12_000);
  const { a } = await positionsMs(page);

  await reopen(page);
  await expect
    .poll(() => positionsMs(page))
    .toEqual({ a: expect.closeTo(a, 0), b: expect.closeTo(a - 100, 0) });
  await expect(video(page, 'A')).toHaveJSProperty('muted', true);
  await expect(video(page, 'B')).toHaveJSProperty('muted', false);

  await button(page, 'More').click();
  await pick(page, button(page, 'Replace B with a new take'), clips.rotated());
  await expect(offsetReadout(page)).toHaveText('+0.000 s');
  await videosReady(page);
  const upright = await settledBox(video(page, 'B'));
  expect(upright.width / upright.height).toBeCloseTo(720 / 1280, 2);
  await expect(radio(page, '0.5×')).toBeChecked();
  await expect(button(page, 'Mirror A')).toHaveAttribute('aria-pressed', 'true');
  await expect.poll(async () => (await positionsMs(page)).a).toBeCloseTo(a, 0);
});

test('the keyboard plays and steps, and a marked section loops', async ({ page }) => {
  await startCompare(page);
  await chooseFromMenu(page, 'Step and loop');
  await seekTo(page, 5000);
  await button(page, 'In').click();
  const { a: inMs } = await positionsMs(page);
  await page.keyboard.press('ArrowRight');
  await expect.poll(async () => (await positionsMs(page)).b - inMs).toBeCloseTo(33.3, 0);
  await button(page, 'Out').click();
  await expect(page.getByText('A loop needs at least 0.5 s')).toBeVisible();
  await seekTo(page, 6200);
  await button(page, 'Out').click();

  await page.keyboard.press(' ');
  const seen = await video(page, 'A').evaluate(async (element: HTMLVideoElement) => {
    const times = [element.currentTime];
    for (let laps = 0; laps < 3;) {
      await new Promise(requestAnimationFrame);
      if (element.currentTime < times.at(-1) - 0.5) laps++;
      times.push(element.currentTime);
    }
    return times;
  });
  expect(Math.min(...seen)).toBeCloseTo(inMs / 1000, 1);
  expect(Math.max(...seen)).toBeLessThan(7);
  await page.keyboard.press(' ');
  await expect(button(page, 'Play')).toBeVisible();
});
