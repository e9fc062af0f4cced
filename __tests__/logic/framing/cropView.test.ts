import fc from 'fast-check';
import { cropView } from '../../../src/analysis/framing/cropView';
import { zoomOf } from '../../../src/analysis/framing/view';
import {
  intersection,
  overlapRatio,
  rectBetween,
  WHOLE_FRAME,
} from '../../../src/analysis/geometry';
import type { Rect } from '../../../src/types/geometry';

const side = fc.integer({ min: 100, max: 2000 });
const share = fc.integer({ min: 0, max: 100 }).map(percent => percent / 100);
const point = fc.record({ x: share, y: share });
const rect = fc
  .tuple(point, point)
  .map(([a, b]) => rectBetween(a, b))
  .filter(({ w, h }) => w > 0 && h > 0);
const inside = (outer: Rect, { x, y, w, h }: Rect): Rect => ({
  x: outer.x + x * outer.w,
  y: outer.y + y * outer.h,
  w: w * outer.w,
  h: h * outer.h,
});

it('fills any pane, within the zoom range, with all the action and the least of the bars', () => {
  const videos = fc.record({ width: side, height: side });
  const panes = fc.record({ w: side, h: side });
  fc.assert(
    fc.property(
      rect,
      rect,
      videos,
      panes,
      fc.constantFrom(3, 8),
      (picture, part, video, pane, maxZoom) => {
        const action = inside(picture, part);
        const view = cropView({ picture, action }, video, pane, maxZoom);
        expect((view.w * video.width) / (view.h * video.height)).toBeCloseTo(pane.w / pane.h);
        expect(zoomOf(view, video, pane)).toBeGreaterThan(1 - 1e-9);
        expect(zoomOf(view, video, pane)).toBeLessThan(maxZoom + 1e-9);
        expect(overlapRatio(intersection(view, action), action)).toBeCloseTo(1);
        expect(intersection(view, picture).w).toBeCloseTo(Math.min(view.w, picture.w));
        expect(intersection(view, picture).h).toBeCloseTo(Math.min(view.h, picture.h));
      },
    ),
    { seed: 1 },
  );
});

it('comes as close as the action allows', () => {
  const action = { x: 0.4, y: 0.25, w: 0.1, h: 0.5 };
  const view = cropView(
    { picture: WHOLE_FRAME, action },
    { width: 900, height: 900 },
    { w: 300, h: 300 },
    8,
  );
  expect(overlapRatio(view, { x: 0.2, y: 0.25, w: 0.5, h: 0.5 })).toBeCloseTo(1);
});
