// Drawn scenes that the smart crop's and the proposal's tests share.

import { clamp, lerpRect } from '../../src/analysis/geometry';
import type { Pacer } from '../../src/analysis/pacer';
import type { Rect } from '../../src/types/geometry';
import { figure, layered, room, type Scene } from './drawnReader';

export const unhurried: Pacer = { due: () => false, rest: async () => {} };

export const DANCER: Rect = { x: 0.42, y: 0.35, w: 0.13, h: 0.45 };

export const solo: Scene = tMs => layered(room, figure(DANCER, tMs));

const AT_PHONE: Rect = { x: 0.1, y: -0.15, w: 0.7, h: 2.4 };
const WALK_MS = 3000;

/** The dancer starts and ends at the phone, and takes three seconds over each walk. */
export function selfFilmed(durationMs: number): Scene {
  return tMs => {
    const walked = clamp(Math.min(tMs, durationMs - tMs) / WALK_MS, 0, 1);
    // Size falls with distance, so most of the shrinking comes in the first steps.
    const nearness = AT_PHONE.h / DANCER.h;
    const share = (walked * nearness) / (1 + walked * (nearness - 1));
    return layered(room, figure(lerpRect(AT_PHONE, DANCER, share), tMs));
  };
}
