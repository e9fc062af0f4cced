// Looks over the whole thumbnail for upright, moving things in the dancer's colours.

import type { Picture } from '../../types/media';
import type { Pacer } from '../pacer';
import type { CameraMove } from './camera';
import type { Costume } from './costume';
import { holds, invert, type Edges } from './grid';
import { BODY_BANDS } from './palette';
import { COLOUR_BINS, type Tones } from './tones';

/** Head, middle and legs: finer bands would be under a pixel tall. */
const PARTS = 3;
/** A colour is half sure to be the dancer's when it is this many times commoner on them than in the picture. */
const RARITY = 3;
const MIN_SHARE = 0.003;
/** A trunk's width as a share of the height. */
const TRUNK = 0.25;
const MIN_HEIGHT_PIXELS = 6;
const HEIGHT_STEP = 1.25;
/** A pixel that changes by this many steady levels has moved. */
const MOVED_LEVELS = 20;
/** The share of a dancer's box that moves in a frame, and how much a motionless one still counts. */
const MOVING_SHARE = 0.15;
const MOTIONLESS = 0.3;
/** A small box can match by chance, so a score grows with the height to this power. */
const SIZE_POWER = 0.3;
const CANDIDATES = 3;

/** Sums of a map of 0–255 over boxes, in constant time. */
class AreaTable {
  private readonly sums: Int32Array;

  constructor(
    private readonly w: number,
    private readonly h: number,
    values: Uint8Array,
  ) {
    const sums = (this.sums = new Int32Array((w + 1) * (h + 1)));
    for (let y = 0, i = 0; y < h; y++) {
      for (let x = 0, row = 0, o = (y + 1) * (w + 1) + 1; x < w; x++, i++, o++) {
        row += values[i];
        sums[o] = sums[o - w - 1] + row;
      }
    }
  }

  /** Edges are whole pixels. What lies outside the map counts as 0. */
  sum(left: number, top: number, right: number, bottom: number): number {
    const { sums, w, h } = this;
    const from = left < 0 ? 0 : left;
    const to = right > w ? w : right;
    const upper = (top < 0 ? 0 : top) * (w + 1);
    const lower = (bottom > h ? h : bottom) * (w + 1);
    return sums[lower + to] - sums[lower + from] - sums[upper + to] + sums[upper + from];
  }
}

function colourTables({ w, h, y, u, v }: Picture, tones: Tones, costume: Costume): AreaTable[] {
  const { binY, binU, binV } = tones;
  const bins = new Uint16Array(w * h);
  const counts = new Uint16Array(COLOUR_BINS);
  for (let i = 0; i < bins.length; i++) counts[(bins[i] = binY[y[i]] + binU[u[i]] + binV[v[i]])]++;
  const bandsEach = BODY_BANDS / PARTS;
  return Array.from({ length: PARTS }, (_, part) => {
    const chances = new Uint8Array(COLOUR_BINS);
    for (let bin = 0; bin < COLOUR_BINS; bin++) {
      if (counts[bin] === 0) continue;
      let worn = 0;
      for (let n = 1; n <= bandsEach; n++)
        worn += costume.share(part * bandsEach + n, bin) / bandsEach;
      chances[bin] = (255 * worn) / (worn + (RARITY * counts[bin]) / bins.length + MIN_SHARE);
    }
    const map = new Uint8Array(w * h);
    for (let i = 0; i < map.length; i++) map[i] = chances[bins[i]];
    return new AreaTable(w, h, map);
  });
}

/** After a cut there is nothing to compare with, and everything counts as moving. */
function motionTable({ w, h, y: now }: Picture, move: CameraMove, tones: Tones): AreaTable {
  const map = new Uint8Array(w * h).fill(move.cut ? 255 : 0);
  const back = invert(move.motion);
  const { gain, bias } = move.levels;
  const limit = MOVED_LEVELS / tones.base.gain;
  const columns = Int32Array.from({ length: w }, (_, x) =>
    Math.floor(back.x + back.scale * (x + 0.5)),
  );
  const before = move.before.values;
  for (let y = 0; y < h && !move.cut; y++) {
    const row = Math.floor(back.y + back.scale * (y + 0.5));
    if (row < 0 || row >= h) continue;
    for (let x = 0, i = y * w; x < w; x++, i++) {
      if (columns[x] < 0 || columns[x] >= w) continue;
      const change = now[i] * gain + bias - before[row * w + columns[x]];
      if (change > limit || change < -limit) map[i] = 255;
    }
  }
  return new AreaTable(w, h, map);
}

interface Candidate {
  box: Edges;
  score: number;
}

/** The best box of this height in each column: full of the costume, with little of it round about. */
function scan(
  { w, h }: Picture,
  colours: AreaTable[],
  motion: AreaTable,
  tall: number,
): Candidate[] {
  const third = Math.round(tall / PARTS) | 0;
  const height = third * PARTS;
  const width = Math.max(2, Math.round(TRUNK * height)) | 0;
  const stride = Math.max(1, width >> 1);
  const [head, middle, legs] = colours;
  const found: Candidate[] = [];
  for (let left = 0; left + width <= w; left += stride) {
    const right = left + width;
    let [best, bestTop] = [0, 0];
    for (let top = 0; top + height <= h; top += stride) {
      const bottom = top + height;
      const inside =
        Math.sqrt(head.sum(left, top, right, top + third)) +
        Math.sqrt(middle.sum(left, top + third, right, bottom - third)) +
        Math.sqrt(legs.sum(left, bottom - third, right, bottom));
      const filled = (inside * inside) / (PARTS * width * height);
      if (filled <= best) continue;
      const beside =
        middle.sum(left - 2 * width, top, right + 2 * width, bottom) -
        middle.sum(left - width, top, right + width, bottom);
      const beyond =
        head.sum(left, top - third, right, top) + legs.sum(left, bottom, right, bottom + third);
      const clutter = (beside / (2 * width * height) + beyond / (2 * width * third)) / 2;
      const moving =
        motion.sum(left - stride, top, right + stride, bottom) / (255 * 2 * width * height);
      const score = (filled - clutter) * Math.min(1, MOTIONLESS + moving / MOVING_SHARE);
      if (score > best) [best, bestTop] = [score, top];
    }
    if (best > 0)
      found.push({
        box: {
          left: left - width / 3,
          top: bestTop,
          right: right + width / 3,
          bottom: bestTop + height,
        },
        score: best * height ** SIZE_POWER,
      });
  }
  return found;
}

export interface Search {
  thumbnail: Picture;
  move: CameraMove;
  tones: Tones;
  costume: Costume;
  /** The dancer's possible heights, in the thumbnail's pixels. */
  minHeight: number;
  maxHeight: number;
}

/** The likeliest few boxes that do not share a person, best first, in the thumbnail's pixels. */
export async function findCandidates(search: Search, pacer: Pacer): Promise<Edges[]> {
  const { thumbnail, move, tones, costume } = search;
  tones.expose(tones.base);
  const colours = colourTables(thumbnail, tones, costume);
  if (pacer.due()) await pacer.rest();
  const motion = motionTable(thumbnail, move, tones);
  const found: Candidate[] = [];
  const tallest = Math.max(MIN_HEIGHT_PIXELS, Math.min(search.maxHeight, thumbnail.h - 1));
  const shortest = Math.max(MIN_HEIGHT_PIXELS, Math.min(search.minHeight, tallest));
  for (let height = tallest; height >= shortest; height /= HEIGHT_STEP) {
    if (pacer.due()) await pacer.rest();
    found.push(...scan(thumbnail, colours, motion, height));
  }
  const covers = (a: Edges, b: Edges) => holds(a, (b.left + b.right) / 2, (b.top + b.bottom) / 2);
  const chosen: Edges[] = [];
  for (const { box } of found.sort((a, b) => b.score - a.score)) {
    if (chosen.every(other => !covers(other, box) && !covers(box, other))) chosen.push(box);
    if (chosen.length === CANDIDATES) break;
  }
  return chosen;
}
