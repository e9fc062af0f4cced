// Taps, drags, types and turns the phone at random, faster than a person can. SEED picks another walk.

import { seededRandom } from '../scripts/scene/random';
import { button, expect, startCompare, test } from './support/app';
import { clips, TAKE_FILE, unplayable } from './support/media';

const ROUNDS = 25;
const ACTIONS_A_ROUND = 80;
/** The longest pair that the walk can open. */
const MAX_OFFSET_S = 51;

/** Runs in the page: one action for each pair of numbers, and the spec's limits after each. */
async function walk({ rolls, maxOffsetS }) {
  const shown = (selector: string) =>
    [
      ...(document.querySelector('[aria-modal]') ?? document).querySelectorAll<HTMLElement>(
        selector,
      ),
    ].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-disabled=true]'),
    );
  // The language stays, so that the names below hold, and links would leave the app.
  const avoided = /简体|Terms|Privacy|Manage|system settings/;
  const leaving = /^(Back|Close)$/;
  const faults = [];
  const visited = [];

  for (const [kind, which] of rolls) {
    const oneOf = <T>(items: T[]) => items[Math.floor(which * items.length)];
    const controls = shown('[role=button], [role=radio], [role=checkbox], [role=switch]').filter(
      ({ ariaLabel }) => !avoided.test(ariaLabel) && (kind < 0.3 || !leaving.test(ariaLabel)),
    );
    const picture = oneOf(shown('[role=img]'));
    if (kind > 0.9 && picture) {
      const { x, y, width, height } = picture.getBoundingClientRect();
      const at = (share: number) => ({
        bubbles: true,
        pointerId: 1,
        pointerType: 'mouse',
        buttons: 1,
        clientX: x + width * share,
        clientY: y + height * share,
      });
      if (kind > 0.96)
        picture.dispatchEvent(
          new WheelEvent('wheel', { ...at(which), deltaY: 2000 * (which - 0.7) }),
        );
      else {
        picture.setPointerCapture = picture.releasePointerCapture = () => {};
        picture.dispatchEvent(new PointerEvent('pointerdown', at(which)));
        picture.dispatchEvent(new PointerEvent('pointermove', at(1 - which)));
        picture.dispatchEvent(new PointerEvent('pointerup', at(1 - which)));
      }
    } else if (kind > 0.8 || controls.length === 0) {
      const key =
        controls.length === 0
          ? 'h'
          : oneOf([' ', 'ArrowLeft', 'ArrowRight', 'ArrowRight', 'ArrowUp', 'h']);
      document.body.dispatchEvent(
        new KeyboardEvent('keydown', {
          key,
          bubbles: true,
          shiftKey: key.length > 8 && kind > 0.85,
        }),
      );
    } else {
      const control = oneOf(controls);
      visited.push(control.ariaLabel);
      control.click();
    }
    await new Promise(resolve => setTimeout(resolve, 8));

    if (shown('[role=main], [role=heading]').length === 0) faults.push('the screen is empty');
    const maxZoom = shown('[data-testid=pro-lock]').length > 0 ? 300 : 800;
    for (const { ariaLabel, ariaValueNow, ariaValueMin, ariaValueMax } of shown('[role=slider]')) {
      const max = ariaLabel.startsWith('Zoom') ? Math.min(maxZoom, +ariaValueMax) : +ariaValueMax;
      if (!(+ariaValueNow >= +ariaValueMin && +ariaValueNow <= max))
        faults.push(`${ariaLabel} is ${ariaValueNow}`);
    }
    for (const { textContent } of shown('[data-testid=offset-readout]')) {
      if (!(parseFloat(textContent.slice(1)) <= maxOffsetS))
        faults.push(`the offset is ${textContent}`);
    }
    if (maxZoom === 300 && shown('[aria-label="Ghost opacity"]').length > 0)
      faults.push('Ghost is free');
    if (shown('[role=radio][aria-label$="×"][aria-checked=true]').length > 1)
      faults.push('two speeds');
  }
  return { faults, visited };
}

test('a random walk over the real screens raises no error and breaks no limit', async ({
  page,
}) => {
  test.slow();
  const random = seededRandom(Number(process.env.SEED ?? 1));
  const files = [TAKE_FILE, clips.silent(), clips.rotated(), clips.phrase(), unplayable.empty()];
  let picks = 0;
  page.on('filechooser', chooser =>
    chooser.setFiles(files[picks++ % files.length]).catch(() => {}),
  );
  await startCompare(page);

  const tapped = new Set();
  for (let round = 0; round < ROUNDS; round++) {
    const rolls = Array.from({ length: ACTIONS_A_ROUND }, () => [random(), random()]);
    const { faults, visited } = await page.evaluate(walk, { rolls, maxOffsetS: MAX_OFFSET_S });
    expect(faults).toEqual([]);
    visited.forEach(name => tapped.add(name));
    await page.setViewportSize(
      random() < 0.5 ? { width: 390, height: 844 } : { width: 844, height: 390 },
    );
  }
  expect(tapped.size).toBeGreaterThan(40);

  await page.reload();
  await expect(button(page, 'Compare')).toBeVisible();
  await expect(page.getByTestId('session-row').first()).toBeVisible();
});
