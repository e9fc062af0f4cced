import type { OnsetCurve } from './types';
import { HOP_MS } from './units';

/** Steady hiss alone makes rises of about this size. */
const HISS = 0.05;
/** Weaker rises are never drawn at full height, so that a quiet room looks quiet. */
const MIN_FULL_RISE = 0.15;
/** The scale recovers from a loud hit in about two seconds. */
const SCALE_DECAY = 0.985;

export interface OnsetWriter {
  curve: OnsetCurve;
  push(meanChange: number): void;
}

/** Draws each rise against the strongest recent one, so that echo and distance change it little. */
export function createOnsetWriter(frames: number): OnsetWriter {
  // A frame's centre lies one hop after its start.
  const strength = new Float32Array(frames + 1);
  let index = 1;
  let previous = 0;
  let fullRise = MIN_FULL_RISE;
  return {
    curve: { stepMs: HOP_MS, strength },
    push(meanChange) {
      const rise = Math.max(0, meanChange - previous - HISS);
      previous = meanChange;
      fullRise = Math.max(rise, MIN_FULL_RISE, SCALE_DECAY * fullRise);
      strength[index++] = rise / fullRise;
    },
  };
}
