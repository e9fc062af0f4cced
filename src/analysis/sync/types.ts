/** How sharply the sound rises, 0–1, every `stepMs` from the start of the clip. */
export interface OnsetCurve {
  stepMs: number;
  strength: Float32Array;
}

/** Everything about one clip that can be worked out before the other is known. */
export interface ClipSound {
  /** How much of the clip was analysed, from its start. */
  spanMs: number;
  onsets: OnsetCurve;
  /** The onset envelope of each frequency band, one value a frame. */
  bands: Int8Array[];
  /** Mono samples, by sample index. */
  samples(start: number, end: number): Promise<Float32Array>;
}

/** Offsets are B's position minus A's. */
export type SyncResult =
  | { kind: 'match'; offsetMs: number; confidence: number }
  | { kind: 'repeats'; candidatesMs: number[] }
  | { kind: 'none' };

/** Receives the share of the work that is done, 0–1. */
export type OnProgress = (share: number) => void;
