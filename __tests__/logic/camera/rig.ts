import { type CameraOptions, planCamera, viewAt } from '../../../src/analysis/framing/camera';
import { viewAround } from '../../../src/analysis/framing/view';
import { WHOLE_FRAME } from '../../../src/analysis/geometry';
import type { Rect } from '../../../src/types/geometry';
import type { TrackFrame } from '../../../src/types/tracking';

export const VIDEO = { width: 1280, height: 720, durationMs: 3_600_000, fps: 30, hasAudio: true };
export const PANE = { w: 390, h: 330 };
export const REST = viewAround({ x: 0.5, y: 0.5 }, 1.6, VIDEO, PANE);

export const OPTIONS: CameraOptions = {
  style: { kind: 'autoZoom', share: 0.4 },
  video: VIDEO,
  pane: PANE,
  picture: WHOLE_FRAME,
  rest: REST,
  maxZoom: 8,
};

/** A dancer whose feet are at (`x`, `feet`). */
export function standing(x: number, h = 0.16, feet = 0.6): Rect {
  return { x: x - h / 8, y: feet - h, w: h / 4, h };
}

export function times(from: number, to: number, perSecond = 12): number[] {
  return Array.from(
    { length: Math.floor((to - from) * perSecond) + 1 },
    (_, i) => from + i / perSecond,
  );
}

/** Frames between two times in seconds. A null box is a frame on which the dancer is lost. */
export function track(
  from: number,
  to: number,
  boxAt: (s: number) => Rect | null,
  perSecond = 12,
): TrackFrame[] {
  return times(from, to, perSecond).map(s => {
    const box = boxAt(s);
    return { tMs: s * 1000, box: box ?? standing(0.05), confidence: box ? 1 : 0, cut: false };
  });
}

export function cutAt(frames: TrackFrame[], seconds: number): TrackFrame[] {
  const first = frames.find(frame => frame.tMs >= seconds * 1000);
  return frames.map(frame => (frame === first ? { ...frame, cut: true } : frame));
}

/** The view by the second, over the first 100 s. */
export function film(
  frames: TrackFrame[],
  options: Partial<CameraOptions> = {},
): (s: number) => Rect {
  const path = planCamera(frames, { ...OPTIONS, ...options }, { fromMs: 0, toMs: 100_000 });
  return s => viewAt(path, s * 1000);
}

export function distance(a: Rect, b: Rect): number {
  return Math.max(...(['x', 'y', 'w', 'h'] as const).map(key => Math.abs(a[key] - b[key])));
}

export function holds(outer: Rect, inner: Rect): boolean {
  const margins = [
    inner.x - outer.x,
    inner.y - outer.y,
    outer.x + outer.w - inner.x - inner.w,
    outer.y + outer.h - inner.y - inner.h,
  ];
  return Math.min(...margins) > -1e-9;
}
