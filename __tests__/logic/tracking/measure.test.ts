import { WHOLE_FRAME } from '../../../src/analysis/geometry';
import { toFractions, toPixels } from '../../../src/analysis/tracking/grid';
import { Lens } from '../../../src/analysis/tracking/lens';
import { Measure } from '../../../src/analysis/tracking/measure';
import { drawnReader, drawnVideo } from '../../support/drawnReader';
import { solo, standing, unhurried } from './rig';

const DANCER = standing(0.5);

/** What a trial makes of a box that holds this share of the dancer, from the head down. */
async function measured(share: number) {
  const video = drawnVideo(1000);
  const reader = drawnReader(
    video,
    solo(() => DANCER),
  );
  const found = toPixels({ ...DANCER, h: share * DANCER.h }, video);
  const measure = new Measure(new Lens(video, WHOLE_FRAME), found);
  for (let frame = 0; frame < 6; frame++) {
    await reader.advance(83 * frame);
    await measure.see(reader);
  }
  const whole = await measure.heighten(found, unhurried);
  return whole && toFractions(whole, video);
}

test('a box that has missed the legs is brought down to the feet', async () => {
  const { y, h } = await measured(0.55);
  expect(y).toBeCloseTo(DANCER.y, 1);
  // The box is only a start for the fit, and may run on over the room's tiles.
  expect(h / DANCER.h).toBeGreaterThan(0.95);
  expect(h / DANCER.h).toBeLessThan(1.3);
});

test('a box that holds the whole dancer is left alone', async () => {
  expect(await measured(1)).toBeNull();
});
