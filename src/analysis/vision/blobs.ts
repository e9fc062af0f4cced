import type { Rect, Size } from '../../types/geometry';
import type { Marks } from './change';

/** Marks that lie together. `box` is in pixels. */
export interface Blob {
  box: Rect;
  mass: number;
}

const CELL = 3;

/** Joins touching cells whose marks weigh at least `minMass`. The heaviest blob comes first. */
export function findBlobs({ indices, weights }: Marks, { w, h }: Size, minMass: number): Blob[] {
  // A border of empty cells spares the flood fill its range checks.
  const columns = Math.ceil(w / CELL) + 2;
  const cells = new Float32Array(columns * (Math.ceil(h / CELL) + 2));
  const marked: number[] = [];
  for (let k = 0; k < indices.length; k++) {
    const i = indices[k];
    const cell = (((i / w / CELL) | 0) + 1) * columns + (((i % w) / CELL) | 0) + 1;
    if (cells[cell] === 0) marked.push(cell);
    cells[cell] += weights[k];
  }
  const around = [-1, 0, 1].flatMap(row => [-1, 0, 1].map(column => row * columns + column));
  const blobs: Blob[] = [];
  for (const start of marked) {
    if (cells[start] < minMass) continue;
    let [left, right, first, last, mass] = [columns, 0, start, start, cells[start]];
    const open = [start];
    cells[start] = 0;
    for (let k = 0; k < open.length; k++) {
      const cell = open[k];
      const column = cell % columns;
      if (column < left) left = column;
      if (column > right) right = column;
      if (cell < first) first = cell;
      if (cell > last) last = cell;
      for (let n = 0; n < around.length; n++) {
        const next = cell + around[n];
        if (cells[next] < minMass) continue;
        mass += cells[next];
        cells[next] = 0;
        open.push(next);
      }
    }
    const [top, bottom] = [Math.floor(first / columns), Math.floor(last / columns)];
    const box = {
      x: (left - 1) * CELL,
      y: (top - 1) * CELL,
      w: (right - left + 1) * CELL,
      h: (bottom - top + 1) * CELL,
    };
    blobs.push({ box, mass });
  }
  return blobs.sort((a, b) => b.mass - a.mass);
}
