import {
  button,
  centreOf,
  expect,
  offsetReadout,
  pick,
  settledBox,
  startCompare,
  test,
  touch,
} from './support/app';
import { clips, REFERENCE_FILE, TAKE_FILE } from './support/media';

const row = page => page.getByTestId('session-row');

/** Runs a request on the browser's own copies of the picked videos. */
function onCopies(page, request: 'clear' | 'count') {
  return page.evaluate(async method => {
    const done = (asked): Promise<unknown> =>
      new Promise(resolve => (asked.onsuccess = () => resolve(asked.result)));
    const database = (await done(indexedDB.open('dance-compare-videos'))) as IDBDatabase;
    return done(database.transaction('files', 'readwrite').objectStore('files')[method]());
  }, request);
}

test('a session is listed with thumbnails, renamed by a long press and deleted by a swipe', async ({
  page,
}) => {
  const title = `"It's" <b>💃</b> {{day}} $t(home.title) 练习`;
  await startCompare(page, REFERENCE_FILE, TAKE_FILE);
  await button(page, 'Back').click();
  await expect(row(page).locator('img')).toHaveCount(2);

  await row(page).click({ delay: 900 });
  await page.getByRole('textbox', { name: 'Name' }).fill('  ');
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Name' }).fill(title);
  await button(page, 'Save').click();
  await page.reload();
  await expect(row(page)).toContainText(title);

  const from = centreOf(await settledBox(row(page)));
  await touch(page, [[from, { x: from.x - 120, y: from.y }]]);
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText(title);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await expect.poll(() => onCopies(page, 'count')).toBe(0);
});

test('missing videos are chosen again, and the session is kept', async ({ page }) => {
  await startCompare(page, REFERENCE_FILE, TAKE_FILE);
  await button(page, '−100 ms').click();
  await button(page, 'Back').click();
  await onCopies(page, 'clear');
  await row(page).click();
  await expect(page.getByText('Video missing — choose again')).toHaveCount(2);
  await pick(page, button(page, 'Video A'), REFERENCE_FILE);
  await pick(page, button(page, 'Video B'), TAKE_FILE);
  await expect(offsetReadout(page)).toHaveText('−0.100 s');
});

test('a second tab says so, and takes over once the first is closed', async ({ page, context }) => {
  await startCompare(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(row(second)).toContainText('Sample dance');
});

test('an hour-long class opens', async ({ page }) => {
  await startCompare(page, clips.hours(1), TAKE_FILE);
  await expect(page.getByText('1:00:00')).toBeVisible();
});
