import type { Body } from './body';
import { CELLS, cellsWithin, COLUMNS, ROWS, strip, type Edges } from './grid';

/** A cell with more evidence than this can be part of the dancer. */
const SOLID = 0.29;
/** The silhouette grows from within this share of the body's width of the axis. */
const ROOT = 0.46;
/** No limb reaches further from the axis than this share of the size, or of the way to a neighbour. */
const REACH = 0.75;
const TOWARDS_NEIGHBOUR = 0.67;

export interface Silhouette {
  /** The evidence of the dancer's cells, and 0 elsewhere. */
  mask: Float32Array;
  /** The mask's sums. */
  inColumn: Float32Array;
  inRow: Float32Array;
}

/** The solid cells that are joined to the trunk. */
export function cutOut(
  evidence: Float32Array,
  body: Body,
  neighbours: number[],
  area: Edges,
): Silhouette {
  const reach = strip(area, body.axis, REACH * body.size);
  for (const neighbour of neighbours) {
    const border = body.axis + TOWARDS_NEIGHBOUR * (neighbour - body.axis);
    if (neighbour < body.axis) reach.left = Math.max(reach.left, border);
    else reach.right = Math.min(reach.right, border);
  }
  const { left, right } = cellsWithin(reach, area);
  const root = cellsWithin(strip(body.box, body.axis, ROOT * body.width), area);
  const mask = new Float32Array(CELLS);
  const inColumn = new Float32Array(COLUMNS);
  const inRow = new Float32Array(ROWS);
  const unseen = new Uint8Array(CELLS).fill(1);
  const queue: number[] = [];
  const visit = (i: number) => {
    unseen[i] = 0;
    if (evidence[i] <= SOLID) return;
    mask[i] = evidence[i];
    queue.push(i);
  };
  for (let y = root.top; y < root.bottom; y++) {
    for (let x = root.left; x < root.right; x++) visit(y * COLUMNS + x);
  }
  for (let next = 0; next < queue.length; next++) {
    const cell = queue[next];
    const x = cell % COLUMNS;
    inColumn[x] += mask[cell];
    inRow[(cell - x) / COLUMNS] += mask[cell];
    const from = x > left ? -1 : 0;
    const to = x < right - 1 ? 1 : 0;
    const last = cell + COLUMNS < CELLS ? cell + COLUMNS : cell;
    for (let middle = cell >= COLUMNS ? cell - COLUMNS : cell; middle <= last; middle += COLUMNS) {
      for (let i = middle + from; i <= middle + to; i++) if (unseen[i] === 1) visit(i);
    }
  }
  return { mask, inColumn, inRow };
}
