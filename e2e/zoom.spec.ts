import {
  button,
  centreOf,
  chooseFromMenu,
  expect,
  pinch,
  radio,
  reopen,
  seekTo,
  settledBox,
  startCompare,
  test,
  touch,
  video,
} from './support/app';
import { holds, paneBox, sampleDancer, smartCropReady, zoomOf } from './support/picture';

/** The point of the frame that is shown at a point of the screen, as the eye sees it. */
async function shownAt(page, pane, { x, y }) {
  const picture = await settledBox(video(page, pane));
  return { x: (x - picture.x) / picture.width, y: (y - picture.y) / picture.height };
}
const near = ({ x, y }) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });

test('the smart crop drops the bars and keeps the whole of a dancer who crosses the floor', async ({
  page,
}) => {
  await startCompare(page);
  await smartCropReady(page);
  const zoom = await zoomOf(page, 'B');
  expect(zoom).toBeGreaterThan(1.5);
  for (const ms of [500, 8000, 15_000, 24_000]) {
    await seekTo(page, ms);
    for (const name of ['A', 'B'] as const) {
      const { pane, dancer } = await sampleDancer(page, name);
      expect(holds(pane, dancer)).toBe(true);
    }
  }
  await button(page, 'Whole frame B').click();
  await expect.poll(() => zoomOf(page, 'B')).toBe(1);
  await button(page, 'Smart crop B').click();
  await expect.poll(() => zoomOf(page, 'B')).toBe(zoom);
});

test('a pinch zooms about the fingers, up to 3×, and is kept through a turn and a restart', async ({
  page,
}) => {
  await startCompare(page);
  await smartCropReady(page);
  await button(page, 'Mirror A').click();
  await button(page, 'Whole frame A').click();
  const middle = centreOf(await paneBox(page, 'A'));
  const fingers = { x: middle.x + 40, y: middle.y + 10 };
  const under = await shownAt(page, 'A', fingers);
  await pinch(page, fingers, 2.5);
  await expect.poll(() => zoomOf(page, 'A')).toBe(2.5);
  expect(await shownAt(page, 'A', fingers)).toEqual(near(under));

  const dragged = { x: fingers.x - 50, y: fingers.y + 20 };
  await touch(page, [[fingers, dragged]]);
  expect(await shownAt(page, 'A', dragged)).toEqual(near(under));
  await expect(button(page, 'Play')).toBeVisible();

  await pinch(page, middle, 3);
  await expect(page.getByText('Pro zooms to 8×')).toBeVisible();
  await expect.poll(() => zoomOf(page, 'A')).toBe(3);
  const centred = async () => shownAt(page, 'A', centreOf(await paneBox(page, 'A')));
  const framed = await centred();

  await page.setViewportSize({ width: 844, height: 390 });
  expect(await centred()).toEqual(near(framed));
  await reopen(page);
  expect(await centred()).toEqual(near(framed));
  expect(await zoomOf(page, 'A')).toBe(3);
});

test('the wheel and the keyboard zoom too', async ({ page }) => {
  await startCompare(page);
  await smartCropReady(page);
  await button(page, 'Whole frame B').click();
  const { x, y } = centreOf(await paneBox(page, 'B'));
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -350);
  await expect.poll(() => zoomOf(page, 'B')).toBe(2);
  const readout = page.getByRole('slider', { name: 'Zoom of B' });
  await page.keyboard.press('Tab');
  await readout.press('ArrowUp');
  await expect(readout).toHaveAttribute('aria-valuetext', '2.5×');
});

test('turning the phone rearranges the panes without a break in playback', async ({ page }) => {
  await startCompare(page);
  const sideBySide = async () => (await paneBox(page, 'A')).y === (await paneBox(page, 'B')).y;
  expect(await sideBySide()).toBe(false);
  await radio(page, '0.25×').click();
  await button(page, 'Play').click();
  const breaks = await video(page, 'A').evaluateHandle(element => {
    const seen = [];
    for (const type of ['pause', 'emptied']) element.addEventListener(type, () => seen.push(type));
    return seen;
  });
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(sideBySide).toBe(true);
  await page.setViewportSize({ width: 390, height: 844 });
  await chooseFromMenu(page, 'Side by side');
  await expect.poll(sideBySide).toBe(true);
  expect(await breaks.jsonValue()).toEqual([]);
  await expect(video(page, 'A')).toHaveJSProperty('paused', false);
});

test('playing and pinching cause no React render for each frame', async ({ page }) => {
  await page.addInitScript(() => {
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };
  });
  await startCompare(page);
  await smartCropReady(page);
  const commitsDuring = async (work: () => Promise<unknown>) => {
    const before = await page.evaluate(() => window.commits);
    await work();
    return (await page.evaluate(() => window.commits)) - before;
  };
  const middle = centreOf(await paneBox(page, 'A'));
  expect(await commitsDuring(() => pinch(page, middle, 1.5, 90))).toBeLessThan(6);

  await button(page, 'Play').click();
  const playFiveSeconds = () =>
    page.waitForFunction(() => document.querySelector('video').currentTime > 5);
  // 150 frames. The hidden slider is told the position once a second.
  const commits = await commitsDuring(playFiveSeconds);
  expect(commits).toBeGreaterThan(0);
  expect(commits).toBeLessThan(25);
});
