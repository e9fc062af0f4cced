// Keeps people out of the plate, which would otherwise learn whoever stays in one place.

import type { Body } from './body';
import { CELLS, cellsWithin, COLUMNS, grow, strip, type Edges } from './grid';

/** The guard anywhere in the dancer's box, on the trunk, and where the evidence is sure. */
const BOX_GUARD = 0.23;
const TRUNK_GUARD = 0.76;
const EVIDENCE_GUARD = 0.98;
/** The width of the bell round the trunk, as a share of the size. */
const TRUNK_SPREAD = 0.038;
/** The guard reaches this many cells past the box, and over this share of the height that a crouch has freed. */
const MARGIN = 0.5;
const CROUCH_SHARE = 0.6;
/** The guard on a neighbour where there is no evidence, and where it is sure. */
const NEIGHBOUR_LEAST = 0.05;
const NEIGHBOUR_MOST = 0.72;
/** Half a neighbour's width, as a share of the size. */
const NEIGHBOUR_REACH = 0.22;

export interface People {
  body: Body;
  /** How much the dancer is moving, 0–1. Nothing is learned behind a held pose. */
  lively: number;
  /** The axes of others who look like the dancer. */
  neighbours: number[];
}

/** For each cell, how far (0–1) it is barred from voting. */
export function guardOf(
  evidence: Float32Array,
  { body, lively, neighbours }: People,
  area: Edges,
): Float32Array {
  const guard = new Float32Array(CELLS);
  const { box, axis, size } = body;
  const crouch = Math.max(0, size - (box.bottom - box.top));
  const near = cellsWithin(grow(box, MARGIN, MARGIN + CROUCH_SHARE * crouch), area);
  for (let x = near.left; x < near.right; x++) {
    const off = (x + 0.5 - axis) / (TRUNK_SPREAD * size);
    const free = lively * (1 - BOX_GUARD) * (1 - TRUNK_GUARD * Math.exp((-off * off) / 2));
    for (let i = near.top * COLUMNS + x, end = near.bottom * COLUMNS; i < end; i += COLUMNS) {
      // Cubed, so that even a little evidence counts.
      const clear = 1 - evidence[i];
      guard[i] = 1 - free * (1 - EVIDENCE_GUARD * (1 - clear * clear * clear));
    }
  }
  for (const neighbour of neighbours) {
    const on = cellsWithin(strip(box, neighbour, NEIGHBOUR_REACH * size), area);
    for (let row = on.top; row < on.bottom; row++) {
      for (let i = row * COLUMNS + on.left, end = row * COLUMNS + on.right; i < end; i++) {
        if (guard[i] > 0) continue;
        const clear = 1 - evidence[i];
        guard[i] = NEIGHBOUR_MOST - (NEIGHBOUR_MOST - NEIGHBOUR_LEAST) * clear * clear * clear;
      }
    }
  }
  return guard;
}
