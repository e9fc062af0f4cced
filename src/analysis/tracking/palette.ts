// Which colours are found at which height of the body: on the dancer, or round them.

import type { Picture } from '../../types/media';
import { clamp } from '../geometry';
import { COLUMNS, type Edges } from './grid';
import { COLOUR_BINS, type Tones } from './tones';

/** Bands 1 to 6 run from head to feet. Band 0 is above the head, and band 7 below the feet. */
export const BODY_BANDS = 6;
const BANDS = BODY_BANDS + 2;
const ANY_HEIGHT = BANDS * COLOUR_BINS;
/** A band with fewer cells than this counts for less, so that a few strays cannot fill it. */
const FULL_BAND = 8;
const RESCALE_ABOVE = 1e12;

export function bandOf(row: number, box: Edges): number {
  const down = (row + 0.5 - box.top) / (box.bottom - box.top);
  return clamp(Math.floor(down * BODY_BANDS) + 1, 0, BANDS - 1) | 0;
}

/** Cells to learn from. `box` is the dancer's, and sets the bands. */
export interface Swatch {
  picture: Picture;
  tones: Tones;
  weights: Float32Array;
  area: Edges;
  box: Edges;
}

/** A histogram for each band, and one for all heights. */
export class Palette {
  private readonly mass = new Float32Array(ANY_HEIGHT + COLOUR_BINS);
  /** What a share of 1 is stored as. Raising it fades everything without touching every bin. */
  private unit = 1;

  /** `mixing` is how far a colour seen at one height is expected at the others too. */
  constructor(private readonly mixing: number) {}

  share(band: number, bin: number): number {
    const inBand = this.mass[band * COLOUR_BINS + bin];
    return (inBand + this.mixing * (this.mass[ANY_HEIGHT + bin] - inBand)) / this.unit;
  }

  /** Blends the swatch in as the share `rate` of the whole; at 1, it replaces everything. */
  learn(
    { picture: { y, u, v }, tones: { binY, binU, binV }, weights, area, box }: Swatch,
    rate: number,
  ): void {
    const { mass } = this;
    if (rate === 1) mass.fill(0);
    else this.unit /= 1 - rate;
    const totals = new Float32Array(BANDS);
    for (let row = area.top; row < area.bottom; row++) {
      let sum = 0;
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++)
        sum += weights[i];
      totals[bandOf(row, box)] += sum;
    }
    const total = totals.reduce((a, b) => a + b);
    const overall = (rate * this.unit) / Math.max(FULL_BAND * BODY_BANDS, total);
    for (let row = area.top; row < area.bottom; row++) {
      const band = bandOf(row, box);
      const inBand = (rate * this.unit) / Math.max(FULL_BAND, totals[band]);
      const offset = band * COLOUR_BINS;
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++) {
        const weight = weights[i];
        if (weight === 0) continue;
        const bin = binY[y[i]] + binU[u[i]] + binV[v[i]];
        mass[offset + bin] += weight * inBand;
        mass[ANY_HEIGHT + bin] += weight * overall;
      }
    }
    if (this.unit > RESCALE_ABOVE) {
      for (let i = 0; i < mass.length; i++) mass[i] /= this.unit;
      this.unit = 1;
    }
  }
}
