import type { Rect } from '../../types/geometry';
import type { TrackFrame } from '../../types/tracking';
import { lerpRect, union } from '../geometry';
import { framesAround } from './playhead';

/** The crop takes in every pose this near in time, and then moves no faster than over as long again. */
const REACH_MS = 800;
/** Room round the boxes, as a share of their size, for the hands and feet that a tracker misses. */
const MARGIN = 0.12;

function withinReach(frames: readonly TrackFrame[], fold: (boxes: Rect[]) => Rect): TrackFrame[] {
  let [first, end] = [0, 0];
  return frames.map(frame => {
    while (frames[first].tMs < frame.tMs - REACH_MS) first++;
    while (end < frames.length && frames[end].tMs <= frame.tMs + REACH_MS) end++;
    return { ...frame, box: fold(frames.slice(first, end).map(({ box }) => box)) };
  });
}

function padded({ x, y, w, h }: Rect): Rect {
  return { x: x - MARGIN * w, y: y - MARGIN * h, w: w + 2 * MARGIN * w, h: h + 2 * MARGIN * h };
}

/**
 * What Focus shows in a range of time: a steady crop that always holds the dancer's box, since each
 * is a mean of rectangles that do.
 */
export function focusCrops(
  frames: readonly TrackFrame[],
  fromMs: number,
  toMs: number,
): TrackFrame[] {
  const near = framesAround(frames, fromMs - 2 * REACH_MS, toMs + 2 * REACH_MS);
  const roomy = withinReach(near, boxes => padded(boxes.reduce(union)));
  return withinReach(roomy, boxes =>
    boxes.reduce((mean, box, i) => lerpRect(mean, box, 1 / (i + 1))),
  );
}
