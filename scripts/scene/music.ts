// A light house groove. The tune, the bass line and the hi-hats are drawn afresh in every bar, so
// that no two stretches of it match and a sync has only one right answer.

import { BEAT_MS } from './choreography';
import { seededRandom } from './random';

export const SAMPLE_RATE = 44_100;

const SIXTEENTH_S = BEAT_MS / 4000;
/** MIDI notes, bass first: Fmaj9, G6, Em7, Am9, Dm9, G6, Cmaj9, Am7. */
const CHORDS = [
  [41, 57, 60, 64, 67],
  [43, 59, 62, 64, 67],
  [40, 55, 59, 62, 67],
  [45, 55, 60, 64, 71],
  [38, 53, 57, 60, 64],
  [43, 55, 59, 62, 64],
  [36, 55, 59, 62, 64],
  [45, 55, 60, 64, 69],
];
const PENTATONIC = [67, 69, 72, 74, 76, 79, 81, 84];
/** The sixteenths of a bar on which the chord is struck. */
const COMPING = [
  [0, 3, 6, 10],
  [0, 6, 11, 14],
  [2, 6, 8, 13],
  [0, 3, 8, 11, 14],
  [0, 7, 10],
];

/** A note's signal, `t` seconds after it is struck. */
type Voice = (t: number) => number;

const sine = (cycles: number): number => Math.sin(2 * Math.PI * cycles);
const hertz = (note: number): number => 440 * 2 ** ((note - 69) / 12);

const kick: Voice = t => sine(48 * t + 2.6 * (1 - Math.exp(-38 * t))) * Math.exp(-11 * t);

/** A sine whose phase is bent by another, fading from bright to pure like a struck tine. */
function tine(note: number, ratio: number, brightness: number, decay: number): Voice {
  const pitch = hertz(note);
  return t =>
    sine(pitch * t + brightness * Math.exp(-9 * t) * sine(ratio * pitch * t)) *
    Math.exp(-decay * t);
}

/** Noise, made thinner as `thinness` nears 1. */
function hiss(random: () => number, thinness: number, decay: number): Voice {
  let previous = 0;
  return t => {
    const noise = 2 * random() - 1;
    const sample = noise - thinness * previous;
    previous = noise;
    return sample * Math.exp(-decay * t);
  };
}

function strike(
  song: Float32Array,
  atS: number,
  seconds: number,
  gain: number,
  voice: Voice,
): void {
  const start = Math.round(atS * SAMPLE_RATE);
  const length = Math.min(song.length - start, seconds * SAMPLE_RATE);
  for (let i = 0; i < length; i++) {
    const t = i / SAMPLE_RATE;
    const noClicks = Math.min(1, t / 0.002, (seconds - t) / 0.03);
    song[start + i] += gain * noClicks * voice(t);
  }
}

function compose(durationMs: number): Float32Array {
  const song = new Float32Array(Math.ceil((durationMs * SAMPLE_RATE) / 1000));
  const random = seededRandom(11);
  const noise = seededRandom(12);
  let degree = 3;
  for (let bar = 0; bar * 4 * BEAT_MS < durationMs; bar++) {
    const [root, ...chord] = CHORDS[bar % CHORDS.length];
    const comping = COMPING[bar % COMPING.length];
    for (let step = 0; step < 16; step++) {
      const offbeat = step % 2 === 1;
      const atS = (16 * bar + step + (offbeat ? 0.12 : 0)) * SIXTEENTH_S;
      const play = strike.bind(null, song, atS);
      if (step % 4 === 0) play(0.35, 0.42, kick);
      if (step % 8 === 4) play(0.2, 0.11, hiss(noise, -0.7, 26));
      if (step % 4 === 2) play(0.14, 0.04, hiss(noise, 1, 30));
      else if (random() < 0.45) play(0.06, 0.022, hiss(noise, 1, 80));
      if (step === 0 || (step % 4 !== 0 && random() < 0.36)) {
        play(0.24, 0.22, tine(root + (step > 0 && random() < 0.3 ? 12 : 0), 1, 0.3, 4));
      }
      if (comping.includes(step)) chord.forEach(note => play(0.6, 0.058, tine(note, 1, 0.22, 4.5)));
      if (step < 14 && random() < (offbeat ? 0.2 : 0.62)) {
        degree = Math.abs(degree + [-2, -1, -1, 1, 1, 2][Math.floor(6 * random())]);
        if (degree >= PENTATONIC.length) degree -= 3;
        const bell = tine(PENTATONIC[degree], 3, 0.14, 7);
        play(0.7, 0.13, bell);
        strike(song, atS + 3 * SIXTEENTH_S, 0.7, 0.03, bell);
      }
    }
  }
  return song;
}

/** As a phone hears it across a hall: dull, with echoes, over the rumble of the ventilation. */
function throughRoom(dry: Float32Array): Float32Array {
  const random = seededRandom(13);
  const wet = dry.slice();
  for (let echo = 0; echo < 28; echo++) {
    const delayS = 0.012 + 0.3 * random();
    const gain = (random() < 0.5 ? -0.3 : 0.3) * Math.exp(-8 * delayS);
    const delay = Math.round(delayS * SAMPLE_RATE);
    for (let i = delay; i < wet.length; i++) wet[i] += gain * dry[i - delay];
  }
  let heard = 0;
  let rumble = 0;
  return wet.map(sample => {
    heard += 0.4 * (sample - heard);
    rumble += 0.06 * (random() - 0.5 - rumble);
    return 0.55 * heard + 0.3 * rumble + 0.008 * (random() - 0.5);
  });
}

/** Mono samples of the song from `startMs`. */
export function soundtrack(startMs: number, durationMs: number, inRoom: boolean): Float32Array {
  const song = compose(startMs + durationMs);
  const heard = inRoom ? throughRoom(song) : song;
  return heard.slice(Math.round((startMs * SAMPLE_RATE) / 1000)).map(Math.tanh);
}
