import { SYNC_SAMPLE_RATE } from '../../src/constants/limits';

// Synthesised songs and recordings of them, as 8 kHz mono. The same seed gives the same sound.

const samplesIn = (ms: number) => Math.round((ms * SYNC_SAMPLE_RATE) / 1000);

/** Uniform in −1 to 1. */
function createNoise(seed: number): () => number {
  let state = Math.imul(seed + 1, 0x9e3779b1) | 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state / 2 ** 31;
  };
}

/** Adds a decaying sine, by recurrence, which is quick enough for an interpreter. */
function pluck(sound: Float32Array, start: number, hz: number, level: number): void {
  const angle = (2 * Math.PI * hz) / SYNC_SAMPLE_RATE;
  const decay = 0.999;
  const feedback = 2 * decay * Math.cos(angle);
  const end = Math.min(sound.length, start + samplesIn(500));
  for (let i = start, now = level * Math.sin(angle), before = 0; i < end; i++) {
    sound[i] += now;
    const next = feedback * now - decay * decay * before;
    before = now;
    now = next;
  }
}

/** Adds a decaying burst of noise. */
function hit(sound: Float32Array, start: number, level: number, noise: () => number): void {
  const end = Math.min(sound.length, start + samplesIn(120));
  for (let i = start, gain = level; i < end; i++, gain *= 0.995) sound[i] += gain * noise();
}

export const BEAT_MS = 500;

/** A melody that never repeats, in quavers, over a drum on every beat. */
export function song(seed: number, durationMs: number, beatMs = BEAT_MS): Float32Array {
  const noise = createNoise(seed);
  const drum = createNoise(seed + 1000);
  const sound = new Float32Array(samplesIn(durationMs));
  for (let quaver = 0; (quaver * beatMs) / 2 < durationMs; quaver++) {
    const start = samplesIn((quaver * beatMs) / 2);
    const hz = 440 * 2 ** (Math.round(15 * noise()) / 12);
    for (const partial of [1, 2, 3]) pluck(sound, start, partial * hz, 0.2 / partial);
    if (quaver % 2 === 0) hit(sound, start, 0.3, drum);
  }
  return sound;
}

export function silence(durationMs: number): Float32Array {
  return new Float32Array(samplesIn(durationMs));
}

export function cut(sound: Float32Array, startMs: number, durationMs: number): Float32Array {
  return sound.slice(samplesIn(startMs), samplesIn(startMs + durationMs));
}

export function join(...parts: Float32Array[]): Float32Array {
  const sound = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    sound.set(part, at);
    at += part.length;
  }
  return sound;
}

/** Each wall sends the sound back again and again, after this many ms, a little weaker each time. */
const WALLS_MS = [23, 29.7, 37.1, 43.7];
const WALL_GAIN = -0.7;

/** The sound as a phone hears it in a studio: with echo, hiss, and stomps that miss the beat. */
export function filmed(sound: Float32Array, seed: number, hiss = 0.05): Float32Array {
  const noise = createNoise(seed + 2000);
  const heard = sound.map(value => 0.5 * value + hiss * noise());
  for (const delay of WALLS_MS.map(samplesIn)) {
    const echo = new Float32Array(sound.length);
    for (let i = delay; i < heard.length; i++) {
      echo[i] = WALL_GAIN * (sound[i - delay] + echo[i - delay]);
      heard[i] += 0.5 * echo[i];
    }
  }
  for (let ms = BEAT_MS; samplesIn(ms) < heard.length; ms += BEAT_MS) {
    hit(heard, samplesIn(ms + 150 * noise()), 0.6, noise);
  }
  return heard;
}

/** Interleaves two copies of the sound, at the given gains. */
export function stereoOf(sound: Float32Array, left = 1, right = 1): Float32Array {
  const stereo = new Float32Array(2 * sound.length);
  for (let i = 0; i < sound.length; i++) {
    stereo[2 * i] = left * sound[i];
    stereo[2 * i + 1] = right * sound[i];
  }
  return stereo;
}
