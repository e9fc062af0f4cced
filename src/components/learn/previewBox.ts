import { centreOf, clamp, rectAround } from '../../analysis/geometry';
import { PREVIEW_SHARE } from '../../constants/limits';
import type { Point, Rect } from '../../types/geometry';

/** An edge this near the area's edge is drawn to it, in points. */
const SNAP_DISTANCE = 28;

/** Where the camera preview may be, in window points. */
export interface PreviewBounds {
  area: Rect;
  shorterSide: number;
  /** The preview's width over its height. */
  aspect: number;
}

/** A place that survives a change of window: `x` and `y` run from 0 at one edge of the area to 1 at the other. */
export interface PreviewPlace extends Point {
  /** The width as a share of the screen's shorter side. */
  share: number;
}

/** The box at another width, about the same centre, within the allowed sizes and the area's own. */
export function resizeBox(box: Rect, width: number, bounds: PreviewBounds): Rect {
  'worklet';
  const { area, shorterSide, aspect } = bounds;
  const widest = Math.min(PREVIEW_SHARE.max * shorterSide, area.h * aspect);
  const w = clamp(width, PREVIEW_SHARE.min * shorterSide, widest);
  return rectAround(centreOf(box), w, w / aspect);
}

function snap(value: number, min: number, max: number): number {
  const nearest = value - min < max - value ? min : max;
  return value < min + SNAP_DISTANCE || value > max - SNAP_DISTANCE ? nearest : value;
}

/** Where a box comes to rest: wholly inside the area, and against any edge that it is near. */
export function settleBox({ x, y, w, h }: Rect, { area }: PreviewBounds): Rect {
  return { x: snap(x, area.x, area.x + area.w - w), y: snap(y, area.y, area.y + area.h - h), w, h };
}

export function placeOf(box: Rect, { area, shorterSide }: PreviewBounds): PreviewPlace {
  const along = (offset: number, room: number) => clamp(offset / Math.max(1, room), 0, 1);
  return {
    x: along(box.x - area.x, area.w - box.w),
    y: along(box.y - area.y, area.h - box.h),
    share: box.w / shorterSide,
  };
}

export function boxAt(place: PreviewPlace, bounds: PreviewBounds): Rect {
  const { area, shorterSide } = bounds;
  const { w, h } = resizeBox(area, place.share * shorterSide, bounds);
  return { x: area.x + place.x * (area.w - w), y: area.y + place.y * (area.h - h), w, h };
}
