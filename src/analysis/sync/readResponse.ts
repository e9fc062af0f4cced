import { SAMPLES_PER_MS } from './units';

const ms = (count: number) => count * SAMPLES_PER_MS;

/** Echo moves an envelope peak by up to about 40 ms. */
const REACH = ms(55);
/** The far parts of a response. Those on the side without echo hold only noise. */
const FAR = { from: ms(40), to: ms(90) };
/** The first strong reflections come within this time of each other. */
const BURST = ms(20);
/** The span that a direct sound has to stand out from, leaving out its own width. */
const LEAD_UP = { from: ms(3), to: ms(30) };
/** How far echo has moved the peak for each unit of skew, its bound, and how loosely that holds. */
const SHIFT_PER_SKEW = ms(60);
const MAX_SKEW = 0.5;
const SHIFT_SPREAD = ms(25);
/** From this skew on, all the echo is taken to be in one clip. */
const ONE_SIDED_SKEW = 1 / 4;
/** Between two spikes that stand out equally, the faint one is more likely a late reflection. */
const LOUDNESS_WEIGHT = 0.2;

const clamp = (value: number, limit: number) => Math.max(-limit, Math.min(limit, value));

function meanOf(power: Float64Array, from: number, to: number): number {
  let sum = 0;
  for (let i = from; i < to; i++) sum += power[i];
  return sum / (to - from);
}

function highestOf(power: Float64Array, from: number, to: number): number {
  let highest = 0;
  for (let i = from; i < to; i++) if (power[i] > highest) highest = power[i];
  return highest;
}

function farPower(power: Float64Array): { before: number; after: number } {
  const centre = power.length / 2;
  return {
    before: meanOf(power, centre - FAR.to, centre - FAR.from),
    after: meanOf(power, centre + FAR.from, centre + FAR.to),
  };
}

export interface Likeness {
  /** The strongest burst of the response over its noise. */
  clarity: number;
  /** The share of the sound that keeps its phase from one clip to the other, about 0–1. */
  coherence: number;
}

export function likenessOf(power: Float64Array): Likeness {
  const centre = power.length / 2;
  const far = farPower(power);
  const noise = Math.min(far.before, far.after);
  if (noise === 0) return { clarity: 0, coherence: 0 };
  let burst = noise;
  for (let from = centre - REACH; from + BURST <= centre + REACH; from += BURST / 4) {
    burst = Math.max(burst, meanOf(power, from, from + BURST));
  }
  const excess = Math.max(0, meanOf(power, centre - REACH, centre + REACH) - noise);
  return { clarity: burst / noise - 1, coherence: Math.sqrt(excess * REACH) };
}

/**
 * The delay of the direct sound from the response's centre, in samples. A reflection may be louder,
 * but only the direct sound has quiet on one side: before it if B has the echo, after it if A has.
 */
export function directDelay(power: Float64Array, skew: number): number {
  const centre = power.length / 2;
  const expected = -SHIFT_PER_SKEW * clamp(skew, MAX_SKEW);
  // Noise bends the envelopes' skew too, so the response's own has its say on the echo's side.
  const far = farPower(power);
  const ownSkew = (far.after - far.before) / (far.after + far.before);
  const echoInB = (1 + clamp((skew + ownSkew) / ONE_SIDED_SKEW, 1)) / 2;
  let best = { delay: expected, score: -Infinity };
  for (let delay = -REACH; delay <= REACH; delay++) {
    const i = centre + delay;
    if (power[i] <= power[i - 1] || power[i] < power[i + 1]) continue;
    if (power[i] < highestOf(power, i - LEAD_UP.from, i + LEAD_UP.from)) continue;
    const before = highestOf(power, i - LEAD_UP.to, i - LEAD_UP.from);
    const after = highestOf(power, i + LEAD_UP.from, i + LEAD_UP.to);
    const contrast = Math.log(power[i] / (before ** echoInB * after ** (1 - echoInB)));
    const score =
      contrast +
      LOUDNESS_WEIGHT * Math.log(power[i]) -
      ((delay - expected) / SHIFT_SPREAD) ** 2 / 2;
    if (score > best.score) best = { delay, score };
  }
  return best.delay;
}
