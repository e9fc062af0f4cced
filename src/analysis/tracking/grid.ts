// The tracker looks at a small grid of cells round the dancer. The grid is pinned to the scene, not
// to the frame, so a cell keeps showing the same spot of the room while the camera moves.

import type { Rect } from '../../types/geometry';
import type { Picture, VideoShape } from '../../types/media';
import { clamp } from '../geometry';

/** Cells along the dancer's longer side. An arm is then about two cells thick. */
export const BODY_CELLS = 40;
/** Room for outstretched arms, a step to either side, and a jump. */
export const COLUMNS = 72;
export const ROWS = 60;
export const CELLS = COLUMNS * ROWS;
/** The row for the dancer's middle. Arms go up further than feet go down. */
export const MIDDLE_ROW = 32;

/** Maps a point `p` to `p × scale + (x, y)`. */
export interface Transform {
  x: number;
  y: number;
  scale: number;
}

export const IDENTITY: Transform = { x: 0, y: 0, scale: 1 };

/** A box by its edges, in cells unless said otherwise. Right and bottom lie just outside it. */
export interface Edges {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const WHOLE_GRID: Edges = { left: 0, top: 0, right: COLUMNS, bottom: ROWS };

/** A picture of the grid, and the cells of it that lie inside the video's own picture. */
export interface View {
  picture: Picture;
  area: Edges;
}

/** Applies `inner`, then `outer`. */
export function compose(outer: Transform, inner: Transform): Transform {
  return {
    x: outer.x + outer.scale * inner.x,
    y: outer.y + outer.scale * inner.y,
    scale: outer.scale * inner.scale,
  };
}

export function invert({ x, y, scale }: Transform): Transform {
  return { x: -x / scale, y: -y / scale, scale: 1 / scale };
}

export function mapEdges({ x, y, scale }: Transform, edges: Edges): Edges {
  return {
    left: x + scale * edges.left,
    top: y + scale * edges.top,
    right: x + scale * edges.right,
    bottom: y + scale * edges.bottom,
  };
}

export function grow(edges: Edges, across: number, down: number): Edges {
  return {
    left: edges.left - across,
    top: edges.top - down,
    right: edges.right + across,
    bottom: edges.bottom + down,
  };
}

/** The upright strip of `edges` that reaches `halfWidth` to either side of `x`. */
export function strip(edges: Edges, x: number, halfWidth: number): Edges {
  return { ...edges, left: x - halfWidth, right: x + halfWidth };
}

/** The whole cells of `edges` that lie in `limits`. */
export function cellsWithin(edges: Edges, limits: Edges): Edges {
  // `| 0` keeps the loop counters that start from these as small integers, which interpreters need.
  return {
    left: Math.round(clamp(edges.left, limits.left, limits.right)) | 0,
    top: Math.round(clamp(edges.top, limits.top, limits.bottom)) | 0,
    right: Math.round(clamp(edges.right, limits.left, limits.right)) | 0,
    bottom: Math.round(clamp(edges.bottom, limits.top, limits.bottom)) | 0,
  };
}

export function holds(edges: Edges, x: number, y: number): boolean {
  return x >= edges.left && x < edges.right && y >= edges.top && y < edges.bottom;
}

export function longerSide(edges: Edges): number {
  return Math.max(edges.right - edges.left, edges.bottom - edges.top);
}

/** From frame fractions to the video's pixels, which are square. */
export function toPixels(rect: Rect, { width, height }: VideoShape): Edges {
  return {
    left: rect.x * width,
    top: rect.y * height,
    right: (rect.x + rect.w) * width,
    bottom: (rect.y + rect.h) * height,
  };
}

export function toFractions(edges: Edges, { width, height }: VideoShape): Rect {
  return {
    x: edges.left / width,
    y: edges.top / height,
    w: (edges.right - edges.left) / width,
    h: (edges.bottom - edges.top) / height,
  };
}

/** The transform from cells that puts `box` in the grid's middle, `BODY_CELLS` long. */
export function gridAround(box: Edges): Transform {
  const scale = longerSide(box) / BODY_CELLS;
  return {
    x: (box.left + box.right - COLUMNS * scale) / 2,
    y: (box.top + box.bottom) / 2 - MIDDLE_ROW * scale,
    scale,
  };
}
