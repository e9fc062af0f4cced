// Brings each picture's bytes to one steady scale, whatever the clip's contrast and the exposure.

import { clamp } from '../geometry';
import type { Levels } from './alignment';
import { COLUMNS, type View } from './grid';

/** One steady level is stored as this integer, since interpreters are slow with fractions. */
export const LEVEL = 16;

const LUMA_BINS = 16;
/** Steps of colour, finer near grey, where most clothes and rooms are. */
const CHROMA_BORDERS = [-32, -19, -10, -3.5, 3.5, 10, 19, 32];
const CHROMA_BINS = CHROMA_BORDERS.length + 1;
export const COLOUR_BINS = LUMA_BINS * CHROMA_BINS * CHROMA_BINS;

/** Steady brightness runs from 0 to about this. */
const FULL_RANGE = 220;
const VIDEO_BLACK = 16;
/** Stretching a dim clip further than this only magnifies its noise. */
const MAX_STRETCH = 4;
/** The share of cells, at each end of the range, that may be glints or noise. */
const TAIL = 0.01;
/** How fast a lasting change of exposure becomes the norm, per frame. */
const SETTLING = 0.02;

function stretchOf({ picture, area }: View): Levels {
  const counts = new Uint16Array(256);
  for (let y = area.top; y < area.bottom; y++) {
    for (let x = area.left; x < area.right; x++) counts[picture.y[y * COLUMNS + x]]++;
  }
  const tail = TAIL * (area.right - area.left) * (area.bottom - area.top);
  let [darkest, brightest] = [0, 255];
  for (let seen = counts[0]; seen < tail; seen += counts[darkest]) darkest++;
  for (let seen = counts[255]; seen < tail; seen += counts[brightest]) brightest--;
  const gain = clamp(FULL_RANGE / Math.max(1, brightest - darkest), 1, MAX_STRETCH);
  return { gain, bias: (FULL_RANGE - gain * (darkest + brightest)) / 2 };
}

export class Tones {
  /** Steady values by byte, times `LEVEL`. */
  readonly luma = new Int16Array(256);
  readonly chroma = new Int16Array(256);
  /** A colour's bin is the sum of these three, by byte. */
  readonly binY = new Uint16Array(256);
  readonly binU = new Uint16Array(256);
  readonly binV = new Uint16Array(256);
  /** What stretches the first picture to the full range, and where that puts black. */
  readonly base: Levels;
  readonly black: number;

  constructor(first: View) {
    this.base = stretchOf(first);
    this.black = (VIDEO_BLACK * this.base.gain + this.base.bias) * LEVEL;
    for (let byte = 0; byte < 256; byte++) {
      const value = (byte - 128) * this.base.gain;
      const bin = CHROMA_BORDERS.filter(border => border < value).length;
      this.chroma[byte] = value * LEVEL;
      this.binU[byte] = bin * CHROMA_BINS;
      this.binV[byte] = bin;
    }
    this.expose(this.base);
  }

  /** `levels`, eased a little towards the base, so that errors cannot pile up. */
  settle({ gain, bias }: Levels): Levels {
    return {
      gain: gain + SETTLING * (this.base.gain - gain),
      bias: bias + SETTLING * (this.base.bias - bias),
    };
  }

  /** Sets the brightness tables for the next picture. */
  expose({ gain, bias }: Levels): void {
    const { luma, binY } = this;
    for (let byte = 0; byte < 256; byte++) {
      const exact = byte * gain + bias;
      const value = exact < -FULL_RANGE ? -FULL_RANGE : Math.min(exact, 2 * FULL_RANGE);
      const bin = (value * (LUMA_BINS / FULL_RANGE)) | 0;
      luma[byte] = value * LEVEL;
      binY[byte] =
        (bin < 0 ? 0 : bin < LUMA_BINS ? bin : LUMA_BINS - 1) * (COLOUR_BINS / LUMA_BINS);
    }
  }
}
