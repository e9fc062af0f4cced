import type { Rect } from './geometry';
import type { Pane } from './session';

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

export type TrackStatus = 'idle' | 'tracking' | 'lost' | 'done';

/** One drawn or proposed box. It is followed from `startMs` until its pane's next target starts. */
export interface TrackTarget {
  id: string;
  sessionId: string;
  pane: Pane;
  initialBox: Rect;
  startMs: number;
  status: TrackStatus;
  createdAt: number;
}
