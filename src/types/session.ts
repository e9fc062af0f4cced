import * as v from 'valibot';
import { DANCER_SHARE, GHOST_OPACITY, PRO_MAX_ZOOM, SPEEDS } from '../constants/limits';
import type { VideoRef } from './media';

export type Pane = 'A' | 'B';
export const PANES: readonly Pane[] = ['A', 'B'];

const finite = v.pipe(v.number(), v.finite());
const within = (min: number, max: number) => v.pipe(finite, v.minValue(min), v.maxValue(max));
const flag = v.fallback(v.boolean(), false);
const mark = v.fallback(v.nullable(finite), null);

/** `pan` is how far the view's centre lies from the frame's, in frame space. */
const framing = v.object({
  zoom: within(1, PRO_MAX_ZOOM),
  pan: v.object({ x: finite, y: finite }),
});
export type Framing = v.InferOutput<typeof framing>;

/** Everything that a player restores. A field that is absent or damaged takes its default alone. */
export const playerState = v.object({
  offsetMs: v.fallback(finite, 0),
  speed: v.fallback(v.picklist(SPEEDS), 1),
  positionMs: v.fallback(finite, 0),
  viewMode: v.fallback(v.picklist(['zoom', 'track', 'focus']), 'zoom'),
  layout: v.fallback(v.picklist(['split', 'ghost']), 'split'),
  ghostOpacity: v.fallback(within(GHOST_OPACITY.min, GHOST_OPACITY.max), GHOST_OPACITY.initial),
  mirrorA: flag,
  /** Null while the smart crop frames the pane. */
  framingA: v.fallback(v.nullable(framing), null),
  framingB: v.fallback(v.nullable(framing), null),
  sideBySideInPortrait: flag,
  sideBySideInLandscape: v.fallback(v.boolean(), true),
  sound: v.fallback(v.picklist(['A', 'B']), 'A'),
  autoZoom: flag,
  dancerShare: v.fallback(within(DANCER_SHARE.min, DANCER_SHARE.max), DANCER_SHARE.initial),
  loopInMs: mark,
  loopOutMs: mark,
  looping: flag,
  studyTools: flag,
});
export type PlayerState = v.InferOutput<typeof playerState>;
export type Speed = PlayerState['speed'];
export type ViewMode = PlayerState['viewMode'];

/** Dates are milliseconds since 1970. */
export interface Session extends PlayerState {
  id: string;
  kind: 'compare' | 'learn';
  title: string;
  videoA: VideoRef;
  videoB: VideoRef | null;
  createdAt: number;
  lastOpenedAt: number;
}
