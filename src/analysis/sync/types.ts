import type { Pacer } from '../pacer';

/** How sharply the sound rises, 0–1. Value i belongs to the moment i × `stepMs` of the clip. */
export interface OnsetCurve {
  stepMs: number;
  strength: Float32Array;
}

export interface BandEnvelopes {
  /** The onset envelope of each frequency band, one value a frame. */
  bands: Int8Array[];
  /** The sum of their squares over all frames before each index, up to the frame count. */
  energyBefore: Float64Array;
}

/** Everything about one clip that can be worked out before the other is known. */
export interface ClipSound extends BandEnvelopes {
  /** How much of the clip was analysed, from its start. */
  spanMs: number;
  /** The length of the whole clip. */
  durationMs: number;
  onsets: OnsetCurve;
  /** Mono samples, by sample index. */
  samples(start: number, end: number, pacer: Pacer): Promise<Float32Array>;
}

/** Offsets are B's position minus A's. Candidates are in ascending order. */
export type SyncResult =
  | { kind: 'match'; offsetMs: number; confidence: number }
  | { kind: 'repeats'; candidatesMs: number[] }
  | { kind: 'none' };

/** Receives the share of the work that is done, 0–1. */
export type OnProgress = (share: number) => void;
