import type { Rect } from './geometry';

export interface TrackFrame {
  tMs: number;
  box: Rect;
  /** 0–1. Under `LOST_CONFIDENCE` the box is only the last good guess. */
  confidence: number;
  /** The video cuts to another shot between the previous frame and this one. */
  cut: boolean;
}

/** Where the tracker starts. */
export interface TrackSeed {
  tMs: number;
  box: Rect;
}
