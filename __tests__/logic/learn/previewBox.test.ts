import * as fc from 'fast-check';
import { boxAt, placeOf, resizeBox, settleBox } from '../../../src/components/learn/previewBox';

const side = fc.integer({ min: 320, max: 1400 });
const anywhere = fc.integer({ min: -2000, max: 2000 });

test('a dropped preview rests inside the area, in its shape, at 20–60% of the shorter side', () => {
  const property = fc.property(
    side,
    side,
    anywhere,
    anywhere,
    fc.nat(2000),
    (w, h, x, y, width) => {
      const area = { x: 13, y: 60, w: w - 26, h: h - 107 };
      const bounds = { area, shorterSide: Math.min(w, h), aspect: w > h ? 16 / 9 : 9 / 16 };
      const dropped = settleBox(resizeBox({ x, y, w: 1, h: 1 }, width, bounds), bounds);
      const box = boxAt(placeOf(dropped, bounds), bounds);
      const margins = [
        box.x - area.x,
        box.y - area.y,
        area.x + area.w - box.x - box.w,
        area.y + area.h - box.y - box.h,
        box.w - 0.2 * bounds.shorterSide,
        0.6 * bounds.shorterSide - box.w,
      ];
      expect(Math.min(...margins)).toBeGreaterThan(-1e-6);
      expect(box.w / box.h).toBeCloseTo(bounds.aspect);
    },
  );
  fc.assert(property, { seed: 7 });
});

test('it snaps to a near edge, and stays put in the open', () => {
  const bounds = { area: { x: 0, y: 0, w: 400, h: 800 }, shorterSide: 400, aspect: 0.5 };
  expect(settleBox({ x: 285, y: 300, w: 100, h: 200 }, bounds)).toMatchObject({ x: 300, y: 300 });
});
