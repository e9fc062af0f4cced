// Follows the people beside the dancer whose colours pass for the dancer's. A peak of presence that
// one of them accounts for is not the dancer, and two who meet are expected to pass each other.

import { clamp, lerp } from '../geometry';
import type { Body } from './body';

// Distances are shares of the dancer's size, and costs are in units of the dancer's usual presence.

/** Nearer than this, two people make one peak. */
const APART = 0.45;
/** What it costs a neighbour to be off their expected place, per squared distance. */
const STRAY_COST = 12;
/** What it costs for a neighbour to be in line with the dancer, and to have vanished. */
const IN_LINE_COST = 0.56;
const VANISHED_COST = 0.58;
const DRIFT_RATE = 0.29;
/** How far someone in line with the dancer can be off their axis. */
const IN_LINE_SPREAD = 0.16;
/** After this many frames in line, how the two met says nothing about how they will part. */
const IN_LINE_FRAMES = 24;

export interface Neighbour {
  /** From the dancer's axis, and its change per frame. */
  offset: number;
  drift: number;
  /** Frames for which the two have stood one behind the other. */
  inLine: number;
  /** By what share they have of late looked more like the dancer than whoever is being followed. */
  lead: number;
}

/** One frame's peaks of presence, with the dancer's size and expected axis, all in cells. */
export interface Crowd {
  peaks: number[];
  /** Those that are high enough to be somebody new. */
  highPeaks: number[];
  size: number;
  expected: number;
}

/** The axes of those who stand beside the dancer, in cells. */
export function axesOf(neighbours: Neighbour[], { axis, size }: Body): number[] {
  return neighbours.filter(({ inLine }) => inLine === 0).map(({ offset }) => axis + offset * size);
}

/** The cheapest account of a neighbour if the dancer is on `axis`: at a peak, on that axis, or gone. */
export function account(
  neighbour: Neighbour,
  axis: number,
  { peaks, size, expected }: Crowd,
): { at: number | null; cost: number } {
  const due =
    (neighbour.inLine > 0 ? axis : expected) + (neighbour.offset + neighbour.drift) * size;
  let best: { at: number | null; cost: number } = { at: null, cost: VANISHED_COST };
  for (let n = -1; n < peaks.length; n++) {
    const at = n < 0 ? axis : peaks[n];
    if (n >= 0 && Math.abs(at - axis) < APART * size) continue;
    const cost = STRAY_COST * ((at - due) / size) ** 2 + (at === axis ? IN_LINE_COST : 0);
    if (cost < best.cost) best = { at, cost };
  }
  return best;
}

/** The neighbours a frame later, with the dancer on `axis`. Every spare high peak becomes a new one. */
export function advanceNeighbours(known: Neighbour[], axis: number, crowd: Crowd): Neighbour[] {
  const next: Neighbour[] = [];
  const isFree = (offset: number) =>
    Math.abs(offset) >= APART &&
    next.every(other => other.inLine > 0 || Math.abs(other.offset - offset) >= APART);
  for (const neighbour of known) {
    const { at } = account(neighbour, axis, crowd);
    if (at === null) continue;
    const { offset, drift, inLine } = neighbour;
    const seen = (at - axis) / crowd.size;
    if (isFree(seen)) {
      next.push({
        ...neighbour,
        offset: seen,
        drift: inLine > 0 ? drift : lerp(drift, seen - offset, DRIFT_RATE),
        inLine: 0,
      });
    } else if (at === axis && inLine < IN_LINE_FRAMES && next.every(other => other.inLine === 0)) {
      next.push({
        ...neighbour,
        offset: clamp(offset + drift, -IN_LINE_SPREAD, IN_LINE_SPREAD),
        inLine: inLine + 1,
      });
    }
  }
  for (const peak of crowd.highPeaks) {
    const offset = (peak - axis) / crowd.size;
    if (isFree(offset)) next.push({ offset, drift: 0, inLine: 0, lead: 0 });
  }
  return next;
}
