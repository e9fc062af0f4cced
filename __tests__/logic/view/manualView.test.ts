import fc from 'fast-check';
import {
  anchoredView,
  draggedView,
  framingOfView,
  viewOfFraming,
} from '../../../src/analysis/framing/manualView';
import { frameToPane, paneToFrame, viewAspect, zoomOf } from '../../../src/analysis/framing/view';

const real = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const point = (min: number, max: number) => fc.record({ x: real(min, max), y: real(min, max) });
const limits = fc.record({
  video: fc.record({
    width: fc.integer({ min: 200, max: 4000 }),
    height: fc.integer({ min: 200, max: 4000 }),
  }),
  pane: fc.record({ w: real(100, 1200), h: real(100, 1200) }),
  maxZoom: fc.constantFrom(3, 8),
  mirrored: fc.boolean(),
  loose: fc.boolean(),
});
const framing = fc.record({ zoom: real(0.2, 12), pan: point(-2, 2) });
const check = property => fc.assert(property, { seed: 4, numRuns: 300 });
const near = ({ x, y }) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });

test('any stored framing gives an undistorted view within the tier’s range, on the picture', () => {
  check(
    fc.property(framing, limits, (stored, allowed) => {
      const view = viewOfFraming(stored, allowed);
      const zoom = zoomOf(view, allowed.video, allowed.pane);
      expect(view.w / view.h).toBeCloseTo(viewAspect(allowed.video, allowed.pane), 6);
      expect(zoom).toBeGreaterThan(1 - 1e-9);
      expect(zoom).toBeLessThan(allowed.maxZoom + 1e-9);
      expect(Math.abs(view.x + view.w / 2 - 0.5)).toBeLessThan(0.5 + 1e-9);
      if (!allowed.loose && view.w <= 1)
        expect(Math.min(view.x, 1 - view.x - view.w)).toBeGreaterThan(-1e-9);
    }),
  );
});

test('storing a view and showing it again changes nothing', () => {
  check(
    fc.property(framing, limits, (stored, allowed) => {
      const view = viewOfFraming(stored, allowed);
      expect(viewOfFraming(framingOfView(view, allowed), allowed)).toMatchObject(near(view));
    }),
  );
});

test('a pinch keeps its point of the picture under the fingers, mirrored or not', () => {
  check(
    fc.property(point(0, 1), point(0, 100), real(1, 8), limits, (anchor, at, zoom, allowed) => {
      const view = anchoredView(anchor, at, zoom, allowed);
      expect(paneToFrame(at, view, allowed.pane, allowed.mirrored)).toEqual(near(anchor));
      expect(frameToPane(anchor, view, allowed.pane, allowed.mirrored)).toEqual(near(at));
    }),
  );
});

test('beyond its limits a view gives a little, and then springs back', () => {
  const allowed = {
    video: { width: 100, height: 100 },
    pane: { w: 100, h: 100 },
    maxZoom: 3,
    mirrored: false,
    loose: false,
  };
  const middle = { x: 0.5, y: 0.5 };
  const stretched = draggedView(middle, { x: 50, y: 50 }, 6, allowed);
  expect(1 / stretched.h).toBeGreaterThan(3.2);
  expect(1 / stretched.h).toBeLessThan(4);
  expect(framingOfView(stretched, allowed).zoom).toBe(3);

  const pulled = draggedView(middle, { x: 90, y: 50 }, 1, allowed);
  expect(pulled.x).toBeCloseTo(-0.12);
  expect(framingOfView(pulled, allowed).pan).toEqual(near({ x: 0, y: 0 }));
});
