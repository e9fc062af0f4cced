import type { Rect } from '../../../types/geometry';
import { clamp, lerpRect } from '../../geometry';
import { KNOT_MS } from './timing';
import type { CameraPath, Leg, Shot, TimeRange } from './types';

/** Eases from 0 to 1 across a fade. */
function progress({ fromMs, toMs }: TimeRange, tMs: number): number {
  'worklet';
  if (tMs >= toMs) return 1;
  if (tMs <= fromMs) return 0;
  const share = (tMs - fromMs) / (toMs - fromMs);
  return share * share * (3 - 2 * share);
}

/**
 * A uniform cubic B-spline whose first knot lies one step before position 0. It is a weighted mean
 * of its knots, so any limit that they all keep holds between them too.
 */
function spline(knots: number[], position: number): number {
  'worklet';
  const index = Math.floor(position);
  const t = position - index;
  const base = knots[index + 1];
  const before = (1 - t) ** 3 * (knots[index] - base);
  const next = (1 + 3 * t * (1 + t * (1 - t))) * (knots[index + 2] - base);
  const after = t ** 3 * (knots[index + 3] - base);
  return base + (before + next + after) / 6;
}

function shotView(shot: Shot, tMs: number, aspect: number): Rect {
  'worklet';
  const position = (tMs - shot.fadeIn.fromMs) / KNOT_MS;
  const h = spline(shot.h, position);
  return { x: spline(shot.x, position), y: spline(shot.y, position), w: h * aspect, h };
}

function legView(leg: Leg, tMs: number, rest: Rect): Rect {
  'worklet';
  let view = rest;
  for (const shot of leg.shots) {
    const weight = progress(shot.fadeIn, tMs) - progress(shot.fadeOut, tMs);
    if (weight > 0) view = lerpRect(view, shotView(shot, tMs, rest.w / rest.h), weight);
  }
  return view;
}

/** The view at a moment of the video. */
export function viewAt(path: CameraPath, tMs: number): Rect {
  'worklet';
  const { legs, range, rest } = path;
  const at = clamp(tMs, range.fromMs, range.toMs);
  let index = legs.length - 1;
  while (index > 0 && at < legs[index].handover.fromMs) index--;
  const view = legView(legs[index], at, rest);
  const weight = progress(legs[index].handover, at);
  return weight < 1 ? lerpRect(legView(legs[index - 1], at, rest), view, weight) : view;
}
