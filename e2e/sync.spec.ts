import {
  button,
  centreOf,
  expect,
  offsetMs,
  offsetReadout,
  positionsMs,
  settledBox,
  startCompare,
  test,
  touch,
} from './support/app';
import { clips, REFERENCE_FILE } from './support/media';

const NO_MATCH = "Couldn't find a clear match — nudge manually";

test('other music keeps the old offset, also after a search of the whole videos', async ({
  page,
}) => {
  await startCompare(page, REFERENCE_FILE, clips.noise());
  await button(page, '+100 ms').click();
  await button(page, 'Sync').click();
  await expect(page.getByText(NO_MATCH)).toBeVisible();
  await button(page, 'Search whole videos').click();
  await expect(button(page, 'Search whole videos')).toBeHidden();
  await expect(page.getByText(NO_MATCH)).toBeVisible();
  await expect(offsetReadout(page)).toHaveText('+0.100 s');
});

test('a take of the chorus alone is found by one more tap, and can be undone', async ({ page }) => {
  await startCompare(page, clips.wholeSong(), clips.chorus());
  await button(page, 'Sync').click();
  await expect(page.getByText(NO_MATCH)).toBeVisible();
  await button(page, 'Search whole videos').click();
  await expect.poll(() => offsetMs(page)).toBeCloseTo(-70_000, -1.4);
  await expect
    .poll(() => positionsMs(page))
    .toEqual({ a: expect.closeTo(70_000, -2), b: expect.closeTo(0, -2) });
  await button(page, 'Undo').click();
  await expect(offsetReadout(page)).toHaveText('+0.000 s');
});

test('a cancelled search is never applied', async ({ page }) => {
  await startCompare(page, clips.wholeSong(), clips.chorus());
  await button(page, 'Sync').click();
  // Inside the page, so that the search cannot finish between the two taps.
  await button(page, 'Search whole videos').evaluate(async (search: HTMLElement) => {
    search.click();
    await Promise.resolve();
    document.querySelector<HTMLElement>('[aria-label=Cancel]').click();
  });
  await button(page, 'Sync').click();
  await expect(page.getByText(NO_MATCH)).toBeVisible();
  await page.waitForTimeout(2500);
  await expect(offsetReadout(page)).toHaveText('+0.000 s');
});

test('music that repeats is not guessed at; each place can be watched', async ({ page }) => {
  await startCompare(page, clips.looped(), clips.phrase());
  await button(page, 'Sync').click();
  await expect(page.getByText('The music fits in 3 places')).toBeVisible();
  await expect(offsetReadout(page)).toHaveText('+0.000 s');
  const places = [];
  for (const index of [1, 2, 3]) {
    await button(page, 'Next place').click();
    await expect(page.getByText(`Place ${index} of 3`)).toBeVisible();
    places.push(Math.round((await offsetMs(page)) / 50) * 50);
    await expect.poll(async () => (await positionsMs(page)).a + places.at(-1)).toBeCloseTo(0, -2);
  }
  expect(places.sort((a, b) => b - a)).toEqual([-1000, -9000, -17_000]);
});

test('dragging B’s beats to the right makes B later', async ({ page }) => {
  await startCompare(page);
  await button(page, 'Sync').click();
  await expect(page.getByText(/^In step/)).toBeVisible();
  const strip = page.getByTestId('beat-strip');
  await expect(strip.locator('path')).toHaveCount(2);
  const from = centreOf(await settledBox(strip));
  await touch(page, [[from, { x: from.x + 60, y: from.y }]], 30);
  await expect.poll(() => offsetMs(page)).toBeCloseTo(-2000 - 60 * 16, -2.4);
  await expect(page.getByText(/^In step/)).toBeHidden();
});
