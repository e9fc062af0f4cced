// The built-in sample. `dancerBox(TAKE, tMs)` from ./dancer gives the true box at any time.

import { WHOLE_FRAME } from '../../src/analysis/geometry';
import { onFloor } from './floor';
import { through } from './path';
import type { Scene } from './types';

/** What Sync should find: the take's position is the reference's plus this. */
export const SAMPLE_OFFSET_MS = -2000;

/** Nothing else in the take is near this magenta. */
export const TAKE_TOP = '#F2149B';

/** Whether a pixel of the take, in 0–255 RGB, is on the dancer's top, lit or in shade. */
export function isTakeTop(red: number, green: number, blue: number): boolean {
  return red - green > 90 && blue - green > 40;
}

export const REFERENCE: Scene = {
  width: 1280,
  height: 720,
  durationMs: 25_000,
  picture: WHOLE_FRAME,
  songStartMs: 0,
  roomSound: false,
  outfit: {
    skin: '#c98a5e',
    hair: '#3b1e14',
    top: '#A6F03A',
    trousers: '#f1ece4',
    shoes: '#ffffff',
  },
  lateMs: 0,
  crouchesMs: [],
  angles: [{ fromMs: 0, room: 'studio', path: () => onFloor('studio', 0.5, 0.45) }],
};

export const TAKE: Scene = {
  ...REFERENCE,
  picture: { x: 0.125, y: 0, w: 0.75, h: 1 },
  songStartMs: -SAMPLE_OFFSET_MS,
  roomSound: true,
  outfit: {
    skin: '#e3ac86',
    hair: '#4a2a18',
    top: TAKE_TOP,
    trousers: '#262b3d',
    shoes: '#ffffff',
  },
  lateMs: 50,
  angles: [
    {
      fromMs: 0,
      room: 'hall',
      path: through(
        [3, onFloor('hall', 0.31, 0.16)],
        [14, onFloor('hall', 0.69, 0.165)],
        [17, onFloor('hall', 0.69, 0.165)],
        [24, onFloor('hall', 0.5, 0.165)],
      ),
    },
  ],
};
