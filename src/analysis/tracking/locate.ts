import type { Body } from './body';
import { cellsWithin, COLUMNS, WHOLE_GRID } from './grid';

const TRUNK = 0.36;
const FLANK = 0.15;
const STEP = 0.2;
const PULL = 0.13;
const MOMENTUM = 0.59;
const LIKENESS = 3;
const RIVAL = 0.55;
const RIVAL_GAP = 0.41;
const RIVAL_STEP = 0.12;
const RIVAL_PULL = 0.14;
const SHARE_COST = 0.51;
const RIVAL_SPEED_RATE = 0.21;
const MERGED_SPREAD = 0.071;
const RIVAL_LOSS = 0.58;

/** Somebody else whose colours pass for the dancer's. */
export interface Neighbour {
  /** From the dancer's axis, as a share of the dancer's size, and its change per frame. */
  offset: number;
  drift: number;
  /** Frames for which the two have stood one behind the other. */
  merged: number;
}

export interface Sighting {
  axis: number;
  /** The mean evidence on the trunk. */
  strength: number;
  likeness: number;
  neighbours: Neighbour[];
}

export function locate(
  columns: Float32Array,
  body: Body,
  doubt: number,
  usual: number,
  known: Neighbour[],
  likenessAt: (x: number) => number,
): Sighting {
  const blur = (sigma: number, centre: number) => {
    const reach = Math.ceil((centre + 2.5) * sigma);
    const kernel = Array.from({ length: reach + 1 }, (_, d) =>
      Math.exp(-0.5 * ((d + 0.5) / sigma - centre) ** 2),
    );
    const total = 2 * kernel.reduce((a, b) => a + b);
    return Float32Array.from({ length: COLUMNS + 1 }, (_, x) => {
      let sum = 0;
      for (let d = 0; d <= reach; d++)
        sum +=
          kernel[d] *
          ((x + d < COLUMNS ? columns[x + d] : 0) + (x - d > 0 ? columns[x - d - 1] : 0));
      return sum / total;
    });
  };
  const core = blur(TRUNK * body.width, 0);
  const flank = blur(TRUNK * body.width, 2);
  const sharp = blur(PEAK_WIDTH * body.size, 0);
  const gap = RIVAL_GAP * body.size;
  const peaks: number[] = [];
  for (let x = 1; x < COLUMNS; x++)
    if (sharp[x] > RIVAL * usual && sharp[x] > sharp[x - 1] && sharp[x] >= sharp[x + 1])
      peaks.push(x);
  const expected = body.axis + MOMENTUM * body.speed;
  const placed = (n: Neighbour, x: number) => {
    const want = (n.merged ? x : expected) + (n.offset + n.drift) * body.size;
    const cost = (at: number) => RIVAL_PULL * ((at - want) / (RIVAL_STEP * body.size)) ** 2;
    let best = { at: NaN, cost: RIVAL_LOSS };
    if (cost(x) + SHARE_COST < best.cost) best = { at: x, cost: cost(x) + SHARE_COST };
    for (const at of peaks)
      if (Math.abs(at - x) >= gap && cost(at) < best.cost) best = { at, cost: cost(at) };
    return best;
  };
  let best = { axis: expected, strength: 0, likeness: 0 };
  let bestScore = -Infinity;
  const scores = new Float32Array(COLUMNS + 1).fill(-99);
  for (let x = 0; x <= COLUMNS; x++) {
    const off = (x - expected) / (STEP * body.size * doubt);
    if (Math.abs(off) > 3) continue;
    let score = (core[x] - FLANK * flank[x]) / usual - PULL * off * off;
    for (const n of known) score -= placed(n, x).cost;
    scores[x] = score;
  }
  const top = Math.max(...scores);
  for (let x = 0; x <= COLUMNS; x++) {
    if (scores[x] < top - 1 || scores[x] < scores[x - 1] || scores[x] <= scores[x + 1]) continue;
    const likeness = likenessAt(x);
    const score = scores[x] + LIKENESS * likeness;
    if (score > bestScore) [bestScore, best] = [score, { axis: x, strength: core[x], likeness }];
  }
  const { axis } = best;
  const neighbours: Neighbour[] = [];
  const free = (at: number) =>
    neighbours.every(n => n.merged || Math.abs(axis + n.offset * body.size - at) >= gap);
  for (const n of known) {
    const { at } = placed(n, axis);
    if (at === axis) {
      if (n.merged < 24 && !neighbours.some(o => o.merged))
        neighbours.push({
          ...n,
          merged: n.merged + 1,
          offset: Math.max(-MERGED_SPREAD, Math.min(MERGED_SPREAD, n.offset + n.drift)),
        });
    } else if (at >= 0 && free(at)) {
      const offset = (at - axis) / body.size;
      neighbours.push({
        offset,
        drift: n.merged ? n.drift : n.drift + RIVAL_SPEED_RATE * (offset - n.offset - n.drift),
        merged: 0,
      });
    }
  }
  for (const at of peaks)
    if (Math.abs(at - axis) >= BIRTH_GAP * body.size && free(at))
      neighbours.push({ offset: (at - axis) / body.size, drift: 0, merged: 0 });
  return { ...best, neighbours };
}
const PEAK_WIDTH = 0.096;
const BIRTH_GAP = 0.4;
