// Follows the people beside the dancer whose colours pass for the dancer's. A peak of presence that
// one of them accounts for is not the dancer, and two who meet are expected to pass each other.

import { lerp } from '../geometry';
import type { Body } from './body';

// Distances are shares of the dancer's size, and costs are in units of the dancer's usual presence.

/** Nearer than this, two people make one peak. */
const APART = 0.45;
/** What it costs a neighbour to be off their expected place, per squared distance. */
const STRAY_COST = 12;
/** What it costs for a neighbour to have no peak. */
const UNSEEN_COST = 0.58;
/** Slow, because two peaks seem to stop just before they merge. */
const DRIFT_RATE = 0.07;
/** Someone who vanishes or appears this near is going behind the dancer, or coming out. */
const MEETING = 0.7;
/** Two have passed each other once their course has brought them this near. */
const PASSED = 0.22;
/** After this many frames in line, how the two met says nothing about how they will part. */
const IN_LINE_FRAMES = 36;

export interface Neighbour {
  /** From the dancer's axis, and its change per frame. In line, they go on as they met. */
  offset: number;
  drift: number;
  /** Frames for which they have been followed. */
  age: number;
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

/** The cheapest account of a neighbour if the dancer is on `axis`: the peak that they are, if any. */
export function account(
  { offset, drift, inLine }: Neighbour,
  axis: number,
  { peaks, size, expected }: Crowd,
): { at: number | null; cost: number } {
  let best: { at: number | null; cost: number } = { at: null, cost: UNSEEN_COST };
  if (inLine > 0) return best;
  const due = expected + (offset + drift) * size;
  for (let n = 0; n < peaks.length; n++) {
    const cost = STRAY_COST * ((peaks[n] - due) / size) ** 2;
    if (cost < best.cost && Math.abs(peaks[n] - axis) >= APART * size)
      best = { at: peaks[n], cost };
  }
  return best;
}

/**
 * The neighbours a frame later, with the dancer on `axis`. Every spare high peak becomes a new one.
 * `swapped` is set if two who were in line have parted on the sides opposite to their course: it is
 * then the dancer, and the tracker has come out on the other.
 */
export function advanceNeighbours(
  known: Neighbour[],
  axis: number,
  crowd: Crowd,
): { next: Neighbour[]; swapped: Neighbour | null } {
  const next: Neighbour[] = [];
  let swapped: Neighbour | null = null;
  const isFree = (offset: number) =>
    Math.abs(offset) >= APART &&
    next.every(other => other.inLine > 0 || Math.abs(other.offset - offset) >= APART);
  for (const neighbour of known) {
    const { at } = account(neighbour, axis, crowd);
    const { offset, drift, inLine } = neighbour;
    if (at !== null) {
      const age = neighbour.age + 1;
      const seen = (at - axis) / crowd.size;
      if (isFree(seen))
        next.push({
          ...neighbour,
          offset: seen,
          age,
          drift: lerp(drift, seen - offset, Math.max(DRIFT_RATE, 1 / age)),
        });
    } else if (
      inLine > 0 ? inLine < IN_LINE_FRAMES : Math.abs(offset) < MEETING && offset * drift < 0
    ) {
      next.push({ ...neighbour, offset: offset + drift, inLine: inLine + 1 });
    }
  }
  for (const peak of crowd.highPeaks) {
    const offset = (peak - axis) / crowd.size;
    if (!isFree(offset)) continue;
    const fresh = { offset, drift: 0, age: 0, inLine: 0, lead: 0 };
    const hidden = Math.abs(offset) < MEETING ? next.findIndex(({ inLine }) => inLine > 0) : -1;
    if (hidden >= 0) {
      const [course] = next.splice(hidden, 1);
      const hasPassed = course.offset * Math.sign(course.drift) > -PASSED;
      if (hasPassed && course.drift * offset < 0) swapped = fresh;
    }
    next.push(fresh);
  }
  return { next, swapped };
}
