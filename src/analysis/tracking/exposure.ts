// Cancels flicker and auto-exposure, by comparing what a picture shows with what is known.

import { clamp } from '../geometry';
import type { Levels } from './alignment';

/** A cell this far off the fit shows something new. In steady levels. */
const OUTLIER_LEVELS = 8;
const MIN_CELLS = 12;
/** No lamp or camera changes the contrast more than this from one frame to the next. */
const MAX_GAIN_STEP = 1.5;

export interface Exposure extends Levels {
  /** The median distance from the fit, in steady levels. */
  noise: number;
}

const median = (values: Float32Array) => values.sort()[values.length >> 1];

/** The levels that bring `seen` bytes to the `known` brightness. With too few cells, `guess`. */
export function fitExposure(seen: number[], known: number[], guess: Exposure): Exposure {
  if (seen.length < MIN_CELLS) return guess;
  const scratch = new Float32Array(seen.length);
  let { gain } = guess;
  for (let n = 0; n < seen.length; n++) scratch[n] = known[n] - seen[n] * gain;
  let bias = median(scratch);
  for (const outlier of [2 * OUTLIER_LEVELS, OUTLIER_LEVELS]) {
    let [total, sumSeen, sumKnown, squaresSeen, squaresKnown] = [0, 0, 0, 0, 0];
    for (let n = 0; n < seen.length; n++) {
      const error = (seen[n] * gain + bias - known[n]) / outlier;
      const doubt = 1 + error * error;
      const weight = 1 / (doubt * doubt);
      total += weight;
      sumSeen += weight * seen[n];
      sumKnown += weight * known[n];
      squaresSeen += weight * seen[n] * seen[n];
      squaresKnown += weight * known[n] * known[n];
    }
    // A bare wall has no contrast to compare, and keeps the gain as it was.
    const prior = total * OUTLIER_LEVELS ** 2;
    const contrastKnown = squaresKnown - sumKnown ** 2 / total + prior;
    const contrastSeen = squaresSeen - sumSeen ** 2 / total + prior / guess.gain ** 2;
    gain = clamp(
      Math.sqrt(contrastKnown / contrastSeen),
      guess.gain / MAX_GAIN_STEP,
      guess.gain * MAX_GAIN_STEP,
    );
    bias = (sumKnown - gain * sumSeen) / total;
  }
  for (let n = 0; n < seen.length; n++) scratch[n] = Math.abs(seen[n] * gain + bias - known[n]);
  return { gain, bias, noise: median(scratch) };
}
