// The room without the dancer. Each cell holds the colour that has won most votes of late.

import type { Picture } from '../../types/media';
import { clamp } from '../geometry';
import { align, pickLandmarks, type Levels } from './alignment';
import { CELLS, COLUMNS, holds, IDENTITY, ROWS, type Edges, type Transform } from './grid';
import type { Tones } from './tones';

/** Shadows change brightness more than colour, so it counts less. */
const LUMA_WEIGHT = 0.33;
/** The least squared distance that counts as one unit: what compression alone does. */
const MIN_SPREAD = 7.5;
const FIRST_SPREAD = 18;
/** An edge shimmers by about this share of its squared step, as alignment is never exact. */
const EDGE_SPREAD = 0.0088;
/** Within this many spreads, a colour votes for the cell's colour; beyond, against. */
const SAME_COLOUR = 2.1;
/** Votes that a cell can hold, and so the frames that it takes to replace its colour. */
const MAX_VOTES = 12;
/** A cell with this many votes is trusted by half. */
const HALF_TRUST = 0.68;
const MIN_RATE = 0.09;
const SPREAD_RATE = 0.065;
const SHADE_DARKER = 0.32;
const SHADE_LIGHTER = 0.088;
const SHADE_CHROMA = 150;
const STILL_RATE = 0.19;
const STILL_LIM = 62;
const CLEAN_RATE = 0.47;
const CLEAN_POW = 2.4;
const LANDMARK_TILE = 4;
const EXPOSURE_STEP = 5;
/** A cell this far off the exposure fit shows something new. In steady levels. */
const EXPOSURE_OUTLIER = 8;
const MIN_EXPOSURE_CELLS = 12;

export class Plate {
  private y = new Float32Array(CELLS);
  private u = new Float32Array(CELLS);
  private v = new Float32Array(CELLS);
  private spread = new Float32Array(CELLS);
  private votes = new Float32Array(CELLS);
  /** From `compare`: each cell's squared distance from the plate, in spreads. */
  private readonly distance = new Float32Array(CELLS);
  /** From `compare`: how far each cell is known (0–1), and that times how well it matches. */
  still = new Float32Array(CELLS);
  private clean = new Float32Array(CELLS);
  private last = new Float32Array(CELLS);
  readonly trust = new Float32Array(CELLS);
  readonly match = new Float32Array(CELLS);

  compare({ y, u, v }: Picture, area: Edges, { luma, chroma }: Tones): void {
    const { y: plateY, u: plateU, v: plateV, spread, votes, distance, trust, match } = this;
    for (let row = area.top; row < area.bottom; row++) {
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++) {
        const now = luma[y[i]];
        const step = now - this.last[i];
        this.last[i] = now;
        this.still[i] =
          (this.still[i] + STILL_RATE * (1 - this.still[i])) *
          (step * step < STILL_LIM ? 1 : STILL_LIM / (step * step));
        const held = votes[i];
        if (held === 0) {
          trust[i] = match[i] = 0;
          continue;
        }
        const dy = luma[y[i]] - plateY[i];
        const du = chroma[u[i]] - plateU[i];
        const dv = chroma[v[i]] - plateV[i];
        const apart = (LUMA_WEIGHT * dy * dy + du * du + dv * dv) / spread[i];
        const known = (this.clean[i] * held) / (held + HALF_TRUST);
        const falloff = 1 + apart * (0.5 + apart * apart * 0.06);
        distance[i] = apart;
        trust[i] = known;
        match[i] = known / (falloff * falloff);
      }
    }
  }

  activity(area: Edges): number {
    let [sum, n] = [0, 0];
    for (let row = area.top; row < area.bottom; row++)
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++, n++)
        sum += (1 - this.still[i]) ** 2;
    return n ? sum / n : 1;
  }

  shading({ y, u, v }: Picture, i: number, { luma, chroma, base }: Tones): number {
    const lit = this.y[i] - base.bias - 16 * base.gain + 20;
    const change = luma[y[i]] - this.y[i];
    const dy = change / (lit * (change < 0 ? SHADE_DARKER : SHADE_LIGHTER));
    const du = chroma[u[i]] - this.u[i];
    const dv = chroma[v[i]] - this.v[i];
    const apart = dy * dy + (du * du + dv * dv) / SHADE_CHROMA;
    return this.trust[i] / (1 + apart * apart * apart);
  }

  /** After `compare`. Each cell votes as far as `dancer` (0–1) leaves it free to. */
  learn({ y, u, v }: Picture, area: Edges, { luma, chroma }: Tones, dancer: Float32Array): void {
    const { y: plateY, u: plateU, v: plateV, spread, votes, distance } = this;
    for (let row = area.top; row < area.bottom; row++) {
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++) {
        const vote = 1 - dancer[i];
        if (vote < 0.02) continue;
        const held = votes[i];
        const apart = distance[i];
        if (held > 0 && apart < SAME_COLOUR) {
          const total = held + vote;
          const rate = total * MIN_RATE < 1 ? vote / total : vote * MIN_RATE;
          plateY[i] += rate * (luma[y[i]] - plateY[i]);
          plateU[i] += rate * (chroma[u[i]] - plateU[i]);
          plateV[i] += rate * (chroma[v[i]] - plateV[i]);
          spread[i] += vote * SPREAD_RATE * (MIN_SPREAD + spread[i] * (apart - 1));
          if (vote > this.clean[i])
            this.clean[i] +=
              CLEAN_RATE *
              (vote ** CLEAN_POW - this.clean[i] > 0 ? vote ** CLEAN_POW - this.clean[i] : 0);
          votes[i] = total < MAX_VOTES ? total : MAX_VOTES;
        } else if (held > vote) {
          votes[i] = held - vote;
        } else {
          const here = luma[y[i]];
          const across = here - luma[y[i > 0 ? i - 1 : i]];
          const down = here - luma[y[i >= COLUMNS ? i - COLUMNS : i]];
          plateY[i] = here;
          plateU[i] = chroma[u[i]];
          plateV[i] = chroma[v[i]];
          spread[i] = FIRST_SPREAD + EDGE_SPREAD * (across * across + down * down);
          votes[i] = vote;
          this.clean[i] = vote ** CLEAN_POW;
        }
      }
    }
  }

  /** The levels that bring `picture` to the plate's brightness, or `guess` where too little is known. */
  exposureOf(picture: Picture, area: Edges, dancer: Edges, guess: Levels): Levels {
    const seen: number[] = [];
    const known: number[] = [];
    for (let row = area.top; row < area.bottom; row += EXPOSURE_STEP) {
      for (let x = area.left + (row % EXPOSURE_STEP); x < area.right; x += EXPOSURE_STEP) {
        const i = row * COLUMNS + x;
        if (this.votes[i] < 0.5 || holds(dancer, x, row)) continue;
        seen.push(picture.y[i]);
        known.push(this.y[i]);
      }
    }
    if (seen.length < MIN_EXPOSURE_CELLS) return guess;
    const offsets = Float32Array.from(seen, (byte, n) => known[n] - byte * guess.gain).sort();
    let levels = { gain: guess.gain, bias: offsets[offsets.length >> 1] };
    for (const outlier of [2 * EXPOSURE_OUTLIER, EXPOSURE_OUTLIER]) {
      let [total, sumSeen, sumKnown, squaresSeen, squaresKnown] = [0, 0, 0, 0, 0];
      for (let n = 0; n < seen.length; n++) {
        const error = (seen[n] * levels.gain + levels.bias - known[n]) / outlier;
        const weight = 1 / (1 + error * error) ** 2;
        total += weight;
        sumSeen += weight * seen[n];
        sumKnown += weight * known[n];
        squaresSeen += weight * seen[n] * seen[n];
        squaresKnown += weight * known[n] * known[n];
      }
      // A bare wall has no contrast to compare, and keeps the gain as it was.
      const prior = total * EXPOSURE_OUTLIER ** 2;
      const contrastKnown = squaresKnown - sumKnown ** 2 / total + prior;
      const contrastSeen = squaresSeen - sumSeen ** 2 / total + prior / guess.gain ** 2;
      const gain = clamp(Math.sqrt(contrastKnown / contrastSeen), guess.gain / 2, guess.gain * 2);
      levels = { gain, bias: (sumKnown - gain * sumSeen) / total };
    }
    return levels;
  }

  /** Where the plate's cells lie in `picture`, which should be within a cell or two of it. */
  offsetIn(picture: Picture, area: Edges, dancer: Edges, levels: Levels): Transform {
    const { votes } = this;
    const landmarks = pickLandmarks(
      { w: COLUMNS, h: ROWS, values: this.y },
      area,
      dancer,
      LANDMARK_TILE,
      i =>
        Math.min(votes[i], votes[i - 1], votes[i + 1], votes[i - COLUMNS], votes[i + COLUMNS]) >
        0.5,
    );
    return align(landmarks, { w: COLUMNS, h: ROWS, values: picture.y }, levels, IDENTITY);
  }

  /** Moves to a new grid. `toOld` takes its cells to the old one's; those beyond it are unknown. */
  regrid(toOld: Transform): void {
    const source = (origin: number, cell: number) =>
      Math.floor(origin + toOld.scale * (cell + 0.5));
    const columns = Int32Array.from({ length: COLUMNS }, (_, x) => source(toOld.x, x));
    const first = columns.findIndex(x => x >= 0);
    const last = columns.filter(x => x < COLUMNS).length;
    const moved = (old: Float32Array) => {
      const values = new Float32Array(CELLS);
      for (let y = 0; y < ROWS && first >= 0 && first < last; y++) {
        const start = source(toOld.y, y) * COLUMNS;
        if (start < 0 || start >= CELLS) continue;
        if (toOld.scale === 1) {
          values.set(
            old.subarray(start + columns[first], start + columns[last - 1] + 1),
            y * COLUMNS + first,
          );
        } else {
          for (let x = first; x < last; x++) values[y * COLUMNS + x] = old[start + columns[x]];
        }
      }
      return values;
    };
    this.y = moved(this.y);
    this.u = moved(this.u);
    this.v = moved(this.v);
    this.spread = moved(this.spread);
    this.votes = moved(this.votes);
    this.still = moved(this.still);
    this.clean = moved(this.clean);
    this.last = moved(this.last);
  }
}
