import type { AudioSource } from '../../types/media';
import type { Pacer } from '../pacer';
import { SAMPLES_PER_MS } from './units';

/** A prime, so that the sampled pairs do not lock on to a musical pitch. */
const POLARITY_STRIDE = 61;
const STEP = 8192;

/** Whether adding the channels would cancel most of the sound. Wide stereo stays well short of it. */
function isInverted(stereo: Float32Array): boolean {
  let together = 0;
  let apart = 0;
  for (let i = 0; i < stereo.length; i += 2 * POLARITY_STRIDE) {
    together += Math.abs(stereo[i] + stereo[i + 1]);
    apart += Math.abs(stereo[i] - stereo[i + 1]);
  }
  return apart > 2 * together;
}

function mix(stereo: Float32Array, inverted: boolean, mono: Float32Array): void {
  const count = Math.min(mono.length, stereo.length >> 1);
  if (inverted) for (let i = 0, j = 0; i < count; i++) mono[i] = stereo[j++] - stereo[j++];
  else for (let i = 0, j = 0; i < count; i++) mono[i] = stereo[j++] + stereo[j++];
}

/** Fills `mono` with the sound from sample `start` on. The level is arbitrary. */
export async function readMono(
  source: AudioSource,
  start: number,
  mono: Float32Array,
  pacer: Pacer,
): Promise<void> {
  const startMs = Math.floor(start / SAMPLES_PER_MS);
  const endMs = Math.ceil((start + mono.length) / SAMPLES_PER_MS);
  const stereo = (await source.read(startMs, endMs)).subarray(2 * (start % SAMPLES_PER_MS));
  const inverted = isInverted(stereo);
  for (let at = 0; at < mono.length; at += STEP) {
    if (pacer.due()) await pacer.rest();
    mix(stereo.subarray(2 * at), inverted, mono.subarray(at, at + STEP));
  }
}
