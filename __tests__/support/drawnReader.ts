// Videos that exist only as a function of time and place, for testing the frame analysis.

import type { Rect } from '../../src/types/geometry';
import type { FrameReader, Picture, VideoInfo } from '../../src/types/media';

/** Y, U and V in video range. */
export type Colour = readonly [number, number, number];
/** The colour at a point, in frame fractions. */
export type Paint = (x: number, y: number) => Colour;
/** What is drawn over the background: null where it is see-through. */
export type Layer = (x: number, y: number) => Colour | null;
/** The frame at a time. */
export type Scene = (tMs: number) => Paint;

export interface DrawnReader extends FrameReader {
  /** What a real decoder would have done: it passes through every frame from a keyframe on. */
  work: { seeks: number; decoded: number; resampled: number };
}

export const BLACK: Colour = [16, 128, 128];
export const RED: Colour = [70, 105, 205];
export const BLUE: Colour = [60, 190, 110];
const SKIN: Colour = [200, 108, 152];
const TROUSERS: Colour = [35, 134, 126];
const KEYFRAME_MS = 2000;

export function drawnVideo(durationMs: number, width = 640, height = 360, fps = 30): VideoInfo {
  return { width, height, durationMs, fps, hasAudio: false };
}

export function drawnReader(video: VideoInfo, scene: Scene): DrawnReader {
  const frameMs = 1000 / video.fps;
  const frameCount = Math.max(1, Math.round(video.durationMs / frameMs));
  const work = { seeks: 0, decoded: 0, resampled: 0 };
  const keyframeBefore = (ms: number) =>
    Math.floor((Math.floor(Math.max(0, ms) / KEYFRAME_MS) * KEYFRAME_MS) / frameMs);
  let next = 0;
  let held: Paint | null = null;
  return {
    work,
    async seek(ms) {
      work.seeks++;
      next = keyframeBefore(ms);
    },
    async advance(minMs) {
      const index = Math.max(next, Math.ceil(minMs / frameMs - 1e-6));
      if (index >= frameCount) return null;
      work.decoded += index + 1 - Math.max(next, keyframeBefore(minMs));
      next = index + 1;
      held = scene(index * frameMs);
      return index * frameMs;
    },
    async pixels(rect, w, h) {
      if (!held) throw new Error('No frame is held.');
      work.resampled++;
      return rasterise(held, rect, w, h);
    },
    async close() {},
  };
}

/** Each pixel is the mean of two samples on its diagonal, so that edges move by half pixels. */
function rasterise(paint: Paint, rect: Rect, w: number, h: number): Picture {
  const [y, u, v] = [0, 1, 2].map(() => new Uint8Array(w * h));
  const { min, max } = Math;
  const sample = (column: number, row: number) =>
    paint(
      min(1, max(0, rect.x + (column / w) * rect.w)),
      min(1, max(0, rect.y + (row / h) * rect.h)),
    );
  for (let row = 0, i = 0; row < h; row++) {
    for (let column = 0; column < w; column++, i++) {
      const a = sample(column + 0.25, row + 0.25);
      const b = sample(column + 0.75, row + 0.75);
      y[i] = (a[0] + b[0]) / 2;
      u[i] = (a[1] + b[1]) / 2;
      v[i] = (a[2] + b[2]) / 2;
    }
  }
  return { w, h, y, u, v };
}

const TILES = 64;
const TILE_COLOURS = Array.from({ length: TILES * TILES }, (_, i): Colour => {
  const noise = Math.abs(Math.sin(i * 12.9898) * 43758.5453) % 1;
  return [110 + 60 * noise, 122 + 4 * noise, 134 - 4 * noise];
});

/** A pale room of uneven tiles. It goes on beyond 0–1, so a scene can pan over it. */
export const room: Paint = (x, y) =>
  TILE_COLOURS[(((y + 8) * 18) & (TILES - 1)) * TILES + (((x + 8) * 28) & (TILES - 1))];

/** Draws the layers over the background, the last on top. */
export function layered(background: Paint, ...layers: Layer[]): Paint {
  return (x, y) => {
    for (let i = layers.length - 1; i >= 0; i--) {
      const colour = layers[i](x, y);
      if (colour) return colour;
    }
    return background(x, y);
  };
}

/** A person who stays inside `box` and reaches all its edges, and whose limbs swing with `tMs`. */
export function figure(box: Rect, tMs: number, shirt: Colour = RED): Layer {
  const sway = 0.1 * Math.sin(tMs / 170);
  const armSlope = 0.35 * Math.sin(tMs / 130);
  const stride = 0.24 + 0.13 * Math.sin(tMs / 150);
  return (x, y) => {
    const across = (x - box.x) / box.w - 0.5;
    const down = (y - box.y) / box.h;
    if (across < -0.5 || across > 0.5 || down < 0 || down > 1) return null;
    const offSpine = Math.abs(across - sway);
    if (down < 0.14) return offSpine < 0.13 ? SKIN : null;
    if (down < 0.54 && offSpine < 0.22) return shirt;
    if (Math.abs(down - 0.33 - armSlope * across) < 0.04) return SKIN;
    const offLeg = Math.abs(Math.abs(across) - 0.1 - (stride * (down - 0.54)) / 0.6);
    return down >= 0.54 && offLeg < 0.11 ? TROUSERS : null;
  };
}

/** Shrinks `content` into `picture`, and fills the rest of the frame with `bars`. */
export function framed(content: Paint, picture: Rect, bars: Paint = () => BLACK): Paint {
  return (x, y) => {
    const across = (x - picture.x) / picture.w;
    const down = (y - picture.y) / picture.h;
    const inside = across >= 0 && across <= 1 && down >= 0 && down <= 1;
    return inside ? content(across, down) : bars(x, y);
  };
}
