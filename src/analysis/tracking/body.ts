import { lerp } from '../geometry';
import { longerSide, mapEdges, type Edges, type Transform } from './grid';

// How fast each measure follows what is seen, per frame.
const SPEED_RATE = 0.3;
const WIDTH_RATE = 0.12;
const SIZE_RATE = 0.036;
const STATURE_RATE = 0.0085;
/** How fast the size returns to the stature, which keeps it from creeping after shadows. */
const SIZE_RETURN = 0.017;
/** Raised arms make a box this many times the size. Any more, and the dancer has come nearer. */
const MAX_STRETCH = 1.25;
/** A box wider than this share of the size is limbs, not body. */
const MAX_WIDTH = 0.38;

/** Where the dancer is, in cells. */
export interface Body {
  box: Edges;
  /** The upright line through the trunk, which outstretched limbs do not move. */
  axis: number;
  /** Of the axis, in cells a frame. */
  speed: number;
  /** The body's usual width. */
  width: number;
  /** The box's longer side, over the last seconds and over the last half minute. */
  size: number;
  stature: number;
}

export function bodyIn(box: Edges): Body {
  const size = longerSide(box);
  const width = box.right - box.left;
  return { box, axis: box.left + width / 2, speed: 0, width, size, stature: size };
}

export function mapBody(transform: Transform, body: Body): Body {
  const { x, scale } = transform;
  return {
    box: mapEdges(transform, body.box),
    axis: x + scale * body.axis,
    speed: scale * body.speed,
    width: scale * body.width,
    size: scale * body.size,
    stature: scale * body.stature,
  };
}

export function slideTo(body: Body, axis: number): Body {
  return mapBody({ x: axis - body.axis, y: 0, scale: 1 }, body);
}

/**
 * The body a frame later, where it was found on `axis` and in `box`. `haste` (0–1) is the least rate
 * at which its size follows, for when that was only a guess.
 */
export function advanceBody(body: Body, axis: number, box: Edges, haste: number): Body {
  const seen = lerp(body.size, longerSide(box), Math.max(haste, SIZE_RATE));
  const size = Math.max(lerp(seen, body.stature, SIZE_RETURN), longerSide(box) / MAX_STRETCH);
  return {
    box,
    axis,
    speed: lerp(body.speed, axis - body.axis, SPEED_RATE),
    width: lerp(body.width, Math.min(MAX_WIDTH * size, box.right - box.left), WIDTH_RATE),
    size,
    stature: lerp(body.stature, size, Math.max(haste, STATURE_RATE)),
  };
}
