import type { VideoPlayer } from 'expo-video';
import type { SharedValue } from 'react-native-reanimated';
import type { VideoInfo } from '../types/media';

/** A stretch of A's timeline. */
export interface TimeRange {
  inMs: number;
  outMs: number;
}

/** A video at an address that a player can open now. */
export interface Clip extends VideoInfo {
  uri: string;
}

/** Any of these may change while playing. Learn has no `b`. */
export interface PlaybackOptions {
  a: Clip;
  b: Clip | null;
  /** B's position is A's plus this. */
  offsetMs: number;
  speed: number;
  loop: TimeRange | null;
  sound: 'A' | 'B';
  /** Where A opens, paused. Read once. */
  startMs: number;
  /** A came to rest here, by a pause, a seek, a step, its end, or the screen closing. */
  onRest?(positionMs: number): void;
  /** A played to its end, with no loop. */
  onEnd?(): void;
  /** A player can no longer read its video. */
  onError?(pane: 'A' | 'B'): void;
}

/** Stable for the life of the screen. Positions are on A's timeline. */
export interface Transport {
  /** From the start of the clip or the loop, when at its end. */
  play(): void;
  pause(): void;
  toggle(): void;
  seek(ms: number): void;
  /** Shows both pictures live under the finger, and resumes on `endScrub` if it was playing. */
  beginScrub(): void;
  scrub(ms: number): void;
  endScrub(ms: number): void;
  /** Pauses, and moves both videos by one of A's real frames. */
  step(direction: 1 | -1): void;
  positionMs(): number;
}

export interface Playback {
  playerA: VideoPlayer;
  playerB: VideoPlayer;
  transport: Transport;
  /** A's position in milliseconds, advanced on the UI thread for every displayed frame. */
  clock: SharedValue<number>;
  playing: boolean;
}
