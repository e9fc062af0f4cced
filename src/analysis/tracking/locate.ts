// Finds the dancer's axis. Dancers travel along the floor, so one dimension is enough.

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
/** The share of their speed that a dancer is expected to keep. */
const MOMENTUM = 0.57;
/** How much further the dancer may be for each frame that they have been hidden. */
const DOUBT_PER_FRAME = 0.31;
const LIKENESS_WORTH = 2.3;
/** Only places that score within this of the best are worth checking for likeness. */
const CONTENDING = 0.8;
/** The blur that tells people apart, as a share of the size, and the presence that makes one. */
const PEAK_BLUR = 0.11;
const PEAK_PRESENCE = 0.55;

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
  const crowd = {
    peaks: peaksOf(blur(presence, PEAK_BLUR * size), PEAK_PRESENCE * usualPresence),
    size,
    expected,
  };
  const reach = size * (1 + DOUBT_PER_FRAME * hiddenFrames);
  const scores = trunk.map((here, x) => {
    const beside = ((trunk[x - flank] ?? 0) + (trunk[x + flank] ?? 0)) / 2;
    const score =
      (here - FLANK_COST * beside) / usualPresence - STRAY_COST * ((x - expected) / reach) ** 2;
    return neighbours.reduce((left, neighbour) => left - account(neighbour, x, crowd).cost, score);
  });
  const { axis, likeness } = peaksOf(scores, Math.max(...scores) - CONTENDING)
    .map(x => ({ axis: x, likeness: likenessAt(x) }))
    .reduce((a, b) =>
      scores[b.axis] - scores[a.axis] > LIKENESS_WORTH * (a.likeness - b.likeness) ? b : a,
    );
  return {
    axis,
    presence: trunk[axis],
    likeness,
    neighbours: advanceNeighbours(neighbours, axis, crowd),
  };
}
