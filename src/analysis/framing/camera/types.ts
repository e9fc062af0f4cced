import type { Rect, Size } from '../../../types/geometry';
import type { VideoInfo } from '../../../types/media';

export type CameraStyle =
  /** Holds the dancer at `share` of the pane's height, but adds no bars above and below the picture. */
  | { kind: 'autoZoom'; share: number }
  /** A tight, steadied crop of the dancer alone. */
  | { kind: 'focus' }
  /** The user's own view, which pans only when the dancer would leave it. It is also the resting view. */
  | { kind: 'follow'; home: Rect };

export interface CameraOptions {
  style: CameraStyle;
  video: VideoInfo;
  pane: Size;
  /** The frame without its bars. */
  picture: Rect;
  /** Shown where there is no dancer to film: before the track, in its gaps and after a loss. */
  rest: Rect;
  maxZoom: number;
}

export interface TimeRange {
  fromMs: number;
  toMs: number;
}

/** An unbroken camera move, laid over the resting view. A fade of no length is a cut. */
export interface Shot {
  fadeIn: TimeRange;
  fadeOut: TimeRange;
  /** Control points of the view's left, top and height, `KNOT_MS` apart, the second at `fadeIn.fromMs`. */
  x: number[];
  y: number[];
  h: number[];
}

/** A stretch of the clip that is planned on its own, and takes over from the one before it. */
export interface Leg {
  handover: TimeRange;
  shots: Shot[];
}

/** Plain data, so that it can be copied to the UI thread. Read it with `viewAt`. */
export interface CameraPath {
  /** Outside it, the view is that of its nearer end. */
  range: TimeRange;
  rest: Rect;
  legs: Leg[];
}
