import fc from 'fast-check';
import { intersection } from '../../../src/analysis/geometry';
import { focusCrops } from '../../../src/analysis/tracks/focusCrop';

const track = boxes => boxes.map((box, i) => ({ tMs: 83 * i, box, confidence: 1, cut: false }));

test('the crop always holds the dancer, and does not depend on the range asked for', () => {
  const share = fc.double({ min: 0.05, max: 0.5, noNaN: true });
  const boxes = fc.array(fc.record({ x: share, y: share, w: share, h: share }), {
    minLength: 90,
    maxLength: 120,
  });
  const property = fc.property(boxes, given => {
    const frames = track(given);
    const crops = focusCrops(frames, 0, Infinity);
    crops.forEach(({ box }, i) => {
      const common = intersection(box, given[i]);
      expect(common.w * common.h).toBeCloseTo(given[i].w * given[i].h, 9);
    });
    expect(focusCrops(frames, 3300, 3400)).toContainEqual(crops[40]);
  });
  fc.assert(property, { seed: 8, numRuns: 20 });
});

test('arms that swing on the beat do not move it', () => {
  const swings = Array.from({ length: 60 }, (_, i) => (i % 6 < 3 ? 0.1 : 0.3));
  const frames = track(swings.map(w => ({ x: 0.5 - w / 2, y: 0.2, w, h: 0.6 })));
  for (const { box } of focusCrops(frames, 0, Infinity)) expect(box.w).toBeCloseTo(0.372, 9);
});
