import { BAND_COUNT } from './bandEnergy';
import type { BandEnvelopes } from './types';

/** A band's background follows it with a delay of about 0.2 s. */
const BACKGROUND_RATE = 0.15;
/** A band is compared with about the three bands below it. */
const NEIGHBOUR_RATE = 0.35;
/** The difference of two changes lies within ±2, so this fills a signed byte. */
const BYTE_SCALE = 63;
/** Far below the rounding noise of 16-bit audio; it only keeps digital silence from dividing by 0. */
const SILENCE = 1e-14;

export interface EnvelopeWriter extends BandEnvelopes {
  /** Appends a frame, and gives its mean change over all bands, −1 to 1. */
  push(energies: Float64Array): number;
}

/**
 * A band's envelope is its change against its own recent past, less that of its neighbours. The
 * first step cancels the volume and the colour of speaker and room. The second cancels whatever
 * moves many bands at once, such as a stomp or gain control, and leaves the notes.
 */
export function createEnvelopeWriter(frames: number): EnvelopeWriter {
  const bands = Array.from({ length: BAND_COUNT }, () => new Int8Array(frames));
  const energyBefore = new Float64Array(frames + 1);
  const background = new Float64Array(BAND_COUNT);
  let written = 0;

  function push(energies: Float64Array): number {
    const frame = written++;
    if (frame === 0) background.set(energies);
    let neighbours = 0;
    let changes = 0;
    let squares = 0;
    for (let band = 0; band < BAND_COUNT; band++) {
      const now = energies[band];
      const before = background[band];
      const rise = now - before;
      const change = rise / (now + before + SILENCE);
      background[band] = before + BACKGROUND_RATE * rise;
      if (band === 0) neighbours = change;
      const own = change - neighbours;
      neighbours += NEIGHBOUR_RATE * own;
      const value = (BYTE_SCALE * own) | 0;
      bands[band][frame] = value;
      squares += value * value;
      changes += change;
    }
    energyBefore[frame + 1] = energyBefore[frame] + squares;
    return changes / BAND_COUNT;
  }

  return { bands, energyBefore, push };
}
