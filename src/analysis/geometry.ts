import type { Point, Rect } from '../types/geometry';

export const WHOLE_FRAME: Rect = { x: 0, y: 0, w: 1, h: 1 };

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function lerp(from: number, to: number, share: number): number {
  'worklet';
  return from + (to - from) * share;
}

export function lerpRect(from: Rect, to: Rect, share: number): Rect {
  'worklet';
  return {
    x: lerp(from.x, to.x, share),
    y: lerp(from.y, to.y, share),
    w: lerp(from.w, to.w, share),
    h: lerp(from.h, to.h, share),
  };
}

export function centreOf(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.w / 2, y: rect.y + rect.h / 2 };
}

export function rectAround(centre: Point, w: number, h: number): Rect {
  'worklet';
  return { x: centre.x - w / 2, y: centre.y - h / 2, w, h };
}

export function rectBetween(a: Point, b: Point): Rect {
  'worklet';
  return {
    x: Math.min(a.x, b.x),
    y: Math.min(a.y, b.y),
    w: Math.abs(a.x - b.x),
    h: Math.abs(a.y - b.y),
  };
}

/** The smallest rectangle that holds both. */
export function union(a: Rect, b: Rect): Rect {
  'worklet';
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return { x, y, w: Math.max(a.x + a.w, b.x + b.w) - x, h: Math.max(a.y + a.h, b.y + b.h) - y };
}

/** What both cover; it has no width or no height when they do not meet. */
export function intersection(a: Rect, b: Rect): Rect {
  'worklet';
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  return {
    x,
    y,
    w: Math.max(0, Math.min(a.x + a.w, b.x + b.w) - x),
    h: Math.max(0, Math.min(a.y + a.h, b.y + b.h) - y),
  };
}

/** Intersection over union. */
export function overlapRatio(a: Rect, b: Rect): number {
  const common = intersection(a, b);
  const area = common.w * common.h;
  return area / (a.w * a.h + b.w * b.h - area);
}
