// Finds the dancer's axis. Dancers travel along the floor, so one dimension is enough.

import { lerp } from '../geometry';
import type { Body } from './body';
import { COLUMNS } from './grid';
import { account, advanceNeighbours, type Neighbour } from './neighbours';

// Scores are in units of the dancer's usual presence.

/** The blur that finds the trunk, as a share of the body's width. */
const TRUNK_BLUR = 0.29;
/** Presence two blurs to either side counts against a place: a dancer is narrow. */
const FLANK_COST = 0.22;
/** What it costs to be off the expected place, per squared share of the size. */
const STRAY_COST = 2.8;
/** Nobody dashes much further than this share of their size in a frame, so the cost soars there. */
const MAX_STRAY = 0.35;
/** The share of their speed that a dancer is expected to keep. */
const MOMENTUM = 0.57;
/** How much further the dancer may be for each frame that they have been hidden. */
const DOUBT_PER_FRAME = 0.31;
const LIKENESS_WORTH = 2.5;
/** Only places that score within this of the best are worth checking for likeness. */
const CONTENDING = 0.8;
/** The blur that tells people apart, as a share of the size. */
const PEAK_BLUR = 0.11;
/** The presence that it takes to be noticed as a neighbour, and to stay one. */
const NEW_PRESENCE = 0.35;
const KNOWN_PRESENCE = 0.25;
/** A neighbour whose lead in likeness passes this is the dancer: a crossing has gone wrong. */
const SWITCH_LEAD = 0.07;
const LEAD_RATE = 0.15;

export interface Expectation {
  body: Body;
  neighbours: Neighbour[];
  hiddenFrames: number;
  usualPresence: number;
}

export interface Sighting {
  axis: number;
  presence: number;
  likeness: number;
  neighbours: Neighbour[];
  /** Whether the last frames followed the wrong person. */
  switched: boolean;
}

/** The profile's bell-weighted mean round each border between columns. */
function blur(profile: Float32Array, sigma: number): Float32Array {
  const reach = Math.min(COLUMNS, Math.ceil(2.5 * sigma)) | 0;
  const kernel = Float32Array.from({ length: reach }, (_, d) =>
    Math.exp(-0.5 * ((d + 0.5) / sigma) ** 2),
  );
  const total = 2 * kernel.reduce((a, b) => a + b);
  const padded = new Float32Array(COLUMNS + 2 * reach);
  padded.set(profile, reach);
  const blurred = new Float32Array(COLUMNS + 1);
  for (let x = 0; x <= COLUMNS; x++) {
    let sum = 0;
    for (let d = 0; d < reach; d++)
      sum += kernel[d] * (padded[x + reach + d] + padded[x + reach - d - 1]);
    blurred[x] = sum / total;
  }
  return blurred;
}

function peaksOf(values: Float32Array, least: number): number[] {
  const peaks: number[] = [];
  for (let x = 0; x < values.length; x++) {
    if (values[x] >= least && !(values[x] <= values[x - 1]) && !(values[x] < values[x + 1]))
      peaks.push(x);
  }
  return peaks;
}

export function locate(
  presence: Float32Array,
  { body, neighbours, hiddenFrames, usualPresence }: Expectation,
  likenessAt: (axis: number) => number,
): Sighting {
  const { size } = body;
  const sigma = Math.max(1, TRUNK_BLUR * body.width);
  const trunk = blur(presence, sigma);
  const flank = Math.round(2 * sigma);
  const expected = body.axis + MOMENTUM * body.speed;
  const people = blur(presence, PEAK_BLUR * size);
  const peaks = peaksOf(people, KNOWN_PRESENCE * usualPresence);
  const highPeaks = peaks.filter(x => people[x] >= NEW_PRESENCE * usualPresence);
  const crowd = { peaks, highPeaks, size, expected };
  const reach = size * (1 + DOUBT_PER_FRAME * hiddenFrames);
  const scores = trunk.map((here, x) => {
    const beside = ((trunk[x - flank] ?? 0) + (trunk[x + flank] ?? 0)) / 2;
    const stray = ((x - expected) / reach) ** 2;
    if (stray > 4 * MAX_STRAY * MAX_STRAY) return -Infinity;
    const score =
      (here - FLANK_COST * beside) / usualPresence -
      STRAY_COST * stray -
      (stray / MAX_STRAY ** 2) ** 2;
    return neighbours.reduce((left, neighbour) => left - account(neighbour, x, crowd).cost, score);
  });
  const { axis, likeness } = peaksOf(scores, Math.max(...scores) - CONTENDING)
    .map(x => ({ axis: x, likeness: likenessAt(x) }))
    .reduce((a, b) =>
      scores[b.axis] - scores[a.axis] > LIKENESS_WORTH * (a.likeness - b.likeness) ? b : a,
    );
  const { next, swapped } = advanceNeighbours(neighbours, axis, crowd);
  for (const neighbour of next.filter(({ inLine }) => inLine === 0)) {
    const at = Math.round(axis + neighbour.offset * size);
    const theirs = likenessAt(at);
    neighbour.lead = lerp(
      neighbour.lead,
      (theirs - likeness) / (theirs + likeness || 1),
      LEAD_RATE,
    );
    if (neighbour === swapped || neighbour.lead > SWITCH_LEAD)
      return { axis: at, presence: trunk[at], likeness: theirs, neighbours: [], switched: true };
  }
  return { axis, presence: trunk[axis], likeness, neighbours: next, switched: false };
}
