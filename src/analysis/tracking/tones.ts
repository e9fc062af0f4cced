// Brings each picture's bytes to one steady scale, whatever the clip's contrast and the exposure.

import type { Picture } from '../../types/media';
import { clamp } from '../geometry';
import type { Levels } from './alignment';
import { COLUMNS, type Edges } from './grid';

const LUMA_BINS = 16;
/** Steps of colour, finer near grey, where most clothes and rooms are. */
const CHROMA_BORDERS = [-32, -19, -10, -3.5, 3.5, 10, 19, 32];
const CHROMA_BINS = CHROMA_BORDERS.length + 1;
export const COLOUR_BINS = LUMA_BINS * CHROMA_BINS * CHROMA_BINS;

/** Steady brightness runs from 0 to about this. */
const FULL_RANGE = 220;
/** Stretching a dim clip further than this only magnifies its noise. */
const MAX_STRETCH = 4;
/** The share of cells, at each end, that may be glints or noise. */
const TAIL = 0.01;
/** How fast a lasting change of exposure becomes the norm, per frame. */
const SETTLING = 0.02;

export class Tones {
  /** Steady values by byte. */
  readonly luma = new Float32Array(256);
  readonly chroma = new Float32Array(256);
  /** A colour's bin is the sum of these three, by byte. */
  readonly binY = new Uint16Array(256);
  readonly binU = new Uint16Array(256);
  readonly binV = new Uint16Array(256);
  /** What stretched the first picture to the full range. */
  readonly base: Levels;
  levels: Levels;

  constructor(first: Picture, area: Edges) {
    const counts = new Uint16Array(256);
    for (let y = area.top; y < area.bottom; y++) {
      for (let x = area.left; x < area.right; x++) counts[first.y[y * COLUMNS + x]]++;
    }
    const tail = TAIL * (area.right - area.left) * (area.bottom - area.top);
    let [darkest, brightest] = [0, 255];
    for (let seen = counts[0]; seen < tail; seen += counts[darkest]) darkest++;
    for (let seen = counts[255]; seen < tail; seen += counts[brightest]) brightest--;
    const gain = clamp(FULL_RANGE / Math.max(1, brightest - darkest), 1, MAX_STRETCH);
    this.base = this.levels = { gain, bias: (FULL_RANGE - gain * (darkest + brightest)) / 2 };
    for (let byte = 0; byte < 256; byte++) {
      const value = (byte - 128) * gain;
      const bin = CHROMA_BORDERS.filter(border => border < value).length;
      this.chroma[byte] = value;
      this.binU[byte] = bin * CHROMA_BINS;
      this.binV[byte] = bin;
    }
    this.expose(this.base);
  }

  expose(levels: Levels): void {
    const gain = levels.gain + SETTLING * (this.base.gain - levels.gain);
    const bias = levels.bias + SETTLING * (this.base.bias - levels.bias);
    this.levels = { gain, bias };
    for (let byte = 0; byte < 256; byte++) {
      const value = byte * gain + bias;
      const bin = (value * (LUMA_BINS / FULL_RANGE)) | 0;
      this.luma[byte] = value;
      this.binY[byte] = (bin < 0 ? 0 : bin < LUMA_BINS ? bin : LUMA_BINS - 1) * CHROMA_BINS ** 2;
    }
  }
}
