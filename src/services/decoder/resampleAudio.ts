import { SYNC_SAMPLE_RATE } from '../../constants/limits';
import { AUDIO_CHANNELS } from './format';

/** The low-pass filter's reach to either side, in output samples. It falls over about 1 kHz. */
const REACH = 12;
/** As a share of the output's Nyquist frequency, which leaves room for that fall. */
const CUTOFF = 0.92;
const STEPS_PER_SAMPLE = 512;

/** A sinc under a Hann window. */
const KERNEL = Float32Array.from({ length: 2 * REACH * STEPS_PER_SAMPLE + 1 }, (_, step) => {
  const x = Math.PI * (step / STEPS_PER_SAMPLE - REACH);
  return x === 0 ? CUTOFF : (Math.sin(CUTOFF * x) / x) * (0.5 + 0.5 * Math.cos(x / REACH));
});

/** Decoded sound, with its channels interleaved. */
export interface AudioChunk {
  samples: Float32Array;
  channels: number;
  sampleRate: number;
  startMs: number;
}

/** Mono goes to both sides. Of more channels, the even ones go left and the odd ones right. */
function sideOf({ samples, channels }: AudioChunk, side: number): Float32Array {
  const mixed = new Float32Array(samples.length / channels);
  const share = 1 / Math.ceil(channels / 2);
  for (let channel = side % channels; channel < channels; channel += 2) {
    for (let i = 0; i < mixed.length; i++) mixed[i] += share * samples[i * channels + channel];
  }
  return mixed;
}

/**
 * Adds a chunk, low-passed, to the 8 kHz stereo in `out`, which starts at sample `first` of the
 * player's clock. The filter is linear, so the tails of adjoining chunks sum to one unbroken sound.
 */
export function mixChunk(out: Float32Array, first: number, chunk: AudioChunk): void {
  const [left, right] = [sideOf(chunk, 0), sideOf(chunk, 1)];
  const spacing = SYNC_SAMPLE_RATE / chunk.sampleRate;
  const start = (chunk.startMs * SYNC_SAMPLE_RATE) / 1000 - first;
  const end = Math.min(out.length / AUDIO_CHANNELS, start + left.length * spacing + REACH);
  const stride = spacing * STEPS_PER_SAMPLE;
  for (let at = Math.max(0, Math.ceil(start - REACH)); at < end; at++) {
    const from = Math.max(0, Math.ceil((at - REACH - start) / spacing));
    const to = Math.min(left.length - 1, Math.floor((at + REACH - start) / spacing));
    let step = (start + from * spacing - at + REACH) * STEPS_PER_SAMPLE + 0.5;
    let leftSum = 0;
    let rightSum = 0;
    for (let i = from; i <= to; i++, step += stride) {
      const weight = KERNEL[step | 0];
      leftSum += weight * left[i];
      rightSum += weight * right[i];
    }
    out[at * AUDIO_CHANNELS] += leftSum * spacing;
    out[at * AUDIO_CHANNELS + 1] += rightSum * spacing;
  }
}
