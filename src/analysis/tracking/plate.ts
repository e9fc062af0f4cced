// The room without the dancer. Each cell holds the colour that has won most votes of late.

import { align, pickLandmarks, type Levels } from './alignment';
import { fitExposure, type Exposure } from './exposure';
import {
  CELLS,
  COLUMNS,
  holds,
  IDENTITY,
  ROWS,
  type Edges,
  type Transform,
  type View,
} from './grid';
import { regridLayers } from './regrid';
import { LEVEL, type Tones } from './tones';

// A colour's distance from the plate is squared, and counted in spreads: what noise alone would do.

/** Shadows change brightness more than colour, so it counts less. */
const LUMA_WEIGHT = 0.35;
/** A spread is this many squared levels, plus shares of the picture's squared noise and of the cell's squared edge. */
const BASE_SPREAD = 25;
const NOISE_SPREAD = 1.3;
const EDGE_SPREAD = 0.004;
/** Within this many spreads, a colour votes for the cell's colour; beyond, against. */
const SAME_COLOUR = 1.3;
/** Votes that a cell can hold, and so the frames that it takes to replace its colour. */
const MAX_VOTES = 13;
/** A cell with this many votes is trusted by half. */
const HALF_TRUST = 0.72;
/** How fast a settled cell follows slow changes, per frame. */
const DRIFT_RATE = 0.082;
/**
 * Trust never exceeds the cell's best vote to this power. A dancer who stands still then cannot be
 * voted into the room, however long they stand.
 */
const OPENNESS_POWER = 1.1;
/** A shadow or a reflection darkens or lightens the floor by about these shares, and tints it by these levels. */
const SHADE_DARKER = 0.42;
const SHADE_LIGHTER = 0.09;
const SHADE_TINT = 19;

/** Distances are kept in whole eighths of a spread. */
const EIGHTHS = 8;
/** How well a distance matches, out of 256: close to a bell curve, with a longer tail. */
const MATCH = Uint16Array.from({ length: 256 }, (_, eighths) => {
  const apart = eighths / EIGHTHS;
  return 256 / (1 + 0.5 * apart + 0.06 * apart ** 3) ** 2;
});
/**
 * A cell with this much match (of 255) is plainly the room. While its brightness stays within a few
 * levels it is looked at only every few frames, which saves most of the work.
 */
export const PLAIN_MATCH = 128;
const UNCHANGED_LEVELS = 8.1;
const REFRESH_FRAMES = 4;
const LANDMARK_TILE = 4;
const EXPOSURE_TILE = 5;

export class Plate {
  /** How far each cell is known, 0–255. */
  readonly trust = new Uint8Array(CELLS);
  /** From `compare`: the trust, times how well the picture matches. */
  readonly match = new Uint8Array(CELLS);
  private readonly y = new Int16Array(CELLS);
  private readonly u = new Int16Array(CELLS);
  private readonly v = new Int16Array(CELLS);
  /** What the cell's edge adds to its spread, since alignment is never exact. */
  private readonly shimmer = new Int32Array(CELLS);
  private readonly votes = new Float32Array(CELLS);
  private readonly openness = new Float32Array(CELLS);
  private readonly distance = new Uint8Array(CELLS);
  private frame = 0;

  compare({ picture: { y, u, v }, area }: View, { luma, chroma }: Tones, noise: number): void {
    const { y: plateY, u: plateU, v: plateV, shimmer, distance, trust, match } = this;
    const spread = (((BASE_SPREAD + NOISE_SPREAD * noise * noise) * LEVEL * LEVEL) / EIGHTHS) | 0;
    const lumaWeight = (256 * LUMA_WEIGHT) | 0;
    const matches = MATCH;
    this.frame++;
    for (let row = area.top; row < area.bottom; row++) {
      const near = this.isRefreshed(row) ? 0 : UNCHANGED_LEVELS * LEVEL;
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++) {
        const dy = luma[y[i]] - plateY[i];
        if (dy < near && dy > -near && match[i] >= PLAIN_MATCH) continue;
        const du = chroma[u[i]] - plateU[i];
        const dv = chroma[v[i]] - plateV[i];
        const eighths =
          ((((dy * dy) >> 8) * lumaWeight + du * du + dv * dv) / (spread + shimmer[i])) | 0;
        const apart = eighths < 255 ? eighths : 255;
        distance[i] = apart;
        match[i] = (trust[i] * matches[apart]) >> 8;
      }
    }
  }

  /** How well (0–1) cell `i` passes for the plate under a shadow or a reflection. */
  shading({ picture: { y, u, v } }: View, i: number, { luma, chroma, black }: Tones): number {
    const change = luma[y[i]] - this.y[i];
    const lit = Math.max(0, this.y[i] - black) + SHADE_TINT * LEVEL;
    const dy = change / (lit * (change < 0 ? SHADE_DARKER : SHADE_LIGHTER));
    const du = chroma[u[i]] - this.u[i];
    const dv = chroma[v[i]] - this.v[i];
    const apart = dy * dy + (du * du + dv * dv) / (SHADE_TINT * LEVEL * SHADE_TINT * LEVEL);
    return this.trust[i] / 255 / (1 + apart * apart * apart);
  }

  /** After `compare`. Each cell votes as far as `guard` (0–1), the chance of a dancer, leaves it free to. */
  learn({ picture: { y, u, v }, area }: View, { luma, chroma }: Tones, guard: Float32Array): void {
    const {
      y: plateY,
      u: plateU,
      v: plateV,
      shimmer,
      votes,
      openness,
      distance,
      trust,
      match,
    } = this;
    const same = (SAME_COLOUR * EIGHTHS) | 0;
    for (let row = area.top; row < area.bottom; row++) {
      const refreshed = this.isRefreshed(row);
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++) {
        const plain = match[i] >= PLAIN_MATCH;
        if (plain && !refreshed) continue;
        const agrees = distance[i] < same;
        const vote = 1 - guard[i];
        if (vote < 0.02) continue;
        let held = votes[i];
        if (agrees && held > 0) {
          const weight = plain ? vote * REFRESH_FRAMES : vote;
          held += weight;
          const rate = held * DRIFT_RATE < 1 ? weight / held : weight * DRIFT_RATE;
          plateY[i] += (rate * (luma[y[i]] - plateY[i])) | 0;
          plateU[i] += (rate * (chroma[u[i]] - plateU[i])) | 0;
          plateV[i] += (rate * (chroma[v[i]] - plateV[i])) | 0;
          if (held > MAX_VOTES) held = MAX_VOTES;
          if (vote > openness[i]) openness[i] = Math.max(openness[i], vote ** OPENNESS_POWER);
        } else if (held > vote) {
          held -= vote;
        } else {
          const here = luma[y[i]];
          const across = here - luma[y[i > 0 ? i - 1 : i]];
          const down = here - luma[y[i >= COLUMNS ? i - COLUMNS : i]];
          plateY[i] = here;
          plateU[i] = chroma[u[i]];
          plateV[i] = chroma[v[i]];
          shimmer[i] = (EDGE_SPREAD / EIGHTHS) * (across * across + down * down);
          openness[i] = vote === 1 ? 1 : vote ** OPENNESS_POWER;
          held = vote;
        }
        votes[i] = held;
        trust[i] = (255 * openness[i] * held) / (held + HALF_TRUST);
      }
    }
  }

  /** The levels that bring the view to the plate's brightness, judged outside `dancer`. */
  exposureOf({ picture, area }: View, dancer: Edges, guess: Exposure): Exposure {
    const seen: number[] = [];
    const known: number[] = [];
    for (let row = area.top; row < area.bottom; row += EXPOSURE_TILE) {
      for (let x = area.left; x < area.right; x += EXPOSURE_TILE) {
        const i = row * COLUMNS + x;
        if (this.trust[i] === 0 || holds(dancer, x, row)) continue;
        seen.push(picture.y[i]);
        known.push(this.y[i] / LEVEL);
      }
    }
    return fitExposure(seen, known, guess);
  }

  /** Where the plate's cells lie in the view, which should be within a cell or two of it. */
  offsetIn({ picture, area }: View, dancer: Edges, levels: Levels): Transform {
    const { trust } = this;
    const landmarks = pickLandmarks(
      { w: COLUMNS, h: ROWS, values: this.y },
      area,
      dancer,
      LANDMARK_TILE,
      i =>
        Math.min(trust[i], trust[i - 1], trust[i + 1], trust[i - COLUMNS], trust[i + COLUMNS]) > 64,
      LEVEL,
    );
    return align(landmarks, { w: COLUMNS, h: ROWS, values: picture.y }, levels, IDENTITY);
  }

  regrid(toOld: Transform): void {
    const { y, u, v, shimmer, votes, openness, trust, match } = this;
    regridLayers([y, u, v, shimmer, votes, openness, trust, match], toOld);
  }

  private isRefreshed(row: number): boolean {
    return (row + this.frame) % REFRESH_FRAMES === 0;
  }
}
