// Which colours are found at which height of the body: on the dancer, or round them.

import { clamp } from '../geometry';
import { COLUMNS, type Edges } from './grid';
import { COLOUR_BINS } from './tones';

export const BODY_BANDS = 6;
/** One more above the head and one below the feet. */
export const BANDS = BODY_BANDS + 2;
const ANY_HEIGHT = BANDS * COLOUR_BINS;
const RESCALE_ABOVE = 1e12;

export function bandOf(row: number, body: Edges): number {
  const down = (row + 0.5 - body.top) / (body.bottom - body.top);
  return clamp(Math.floor(down * BODY_BANDS) + 1, 0, BANDS - 1) | 0;
}

/** A histogram for each band, and one for all heights. */
export class Palette {
  private readonly mass = new Float32Array(ANY_HEIGHT + COLOUR_BINS);
  /** What a share of 1 is stored as. Raising it fades everything without touching every bin. */
  private unit = 1;

  /** `mixing` is how far a colour seen at one height is expected at the others too. */
  constructor(private readonly mixing: number) {}

  /** Spreads each bin's share a little to the bins of similar colours. */
  blur(amount: number): void {
    const { mass } = this;
    for (const [stride, count] of [
      [1, 9],
      [9, 9],
      [81, 16],
    ]) {
      const old = mass.slice();
      for (let i = 0; i < old.length; i++) {
        if (old[i] === 0) continue;
        const at = Math.floor(i / stride) % count;
        const part = old[i] * amount;
        if (at > 0) {
          mass[i - stride] += part;
          mass[i] -= part;
        }
        if (at < count - 1) {
          mass[i + stride] += part;
          mass[i] -= part;
        }
      }
    }
  }

  share(band: number, bin: number): number {
    const { mass, mixing } = this;
    return (
      ((1 - mixing) * mass[band * COLOUR_BINS + bin] + mixing * mass[ANY_HEIGHT + bin]) / this.unit
    );
  }

  /**
   * Blends in the cells of `area` by their `weights`, as the share `rate` of the whole. A band with
   * less weight than `fullBand` counts for less, so that a few stray cells cannot fill it.
   */
  learn(
    bins: Uint16Array,
    weights: Float32Array,
    area: Edges,
    body: Edges,
    rate: number,
    fullBand: number,
  ): void {
    const { mass } = this;
    if (rate === 1) mass.fill(0);
    else this.unit /= 1 - rate;
    const totals = new Float32Array(BANDS);
    for (let row = area.top; row < area.bottom; row++) {
      let sum = 0;
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++)
        sum += weights[i];
      totals[bandOf(row, body)] += sum;
    }
    const total = Math.max(
      fullBand * BODY_BANDS,
      totals.reduce((a, b) => a + b),
    );
    const overall = (rate * this.unit) / total;
    for (let row = area.top; row < area.bottom; row++) {
      const band = bandOf(row, body);
      const inBand = (rate * this.unit) / Math.max(fullBand, totals[band]);
      const offset = band * COLOUR_BINS;
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++) {
        const weight = weights[i];
        if (weight < 0.01) continue;
        mass[offset + bins[i]] += weight * inBand;
        mass[ANY_HEIGHT + bins[i]] += weight * overall;
      }
    }
    if (this.unit > RESCALE_ABOVE) {
      for (let i = 0; i < mass.length; i++) mass[i] /= this.unit;
      this.unit = 1;
    }
  }
}
