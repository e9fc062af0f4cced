export interface DriverEvents {
  /** The player can take commands. On the web this comes again whenever its view is remounted. */
  onLoad(): void;
  onEnd(): void;
  onError(): void;
}

/** One platform player, with its quirks smoothed over. */
export interface Driver {
  /** How often its position can be read while it plays, at no noticeable cost. */
  readonly pollMs: number;
  /** Returns the function that disconnects. */
  connect(events: DriverEvents): () => void;
  isLoaded(): boolean;
  /** Seeking or buffering, as far as the platform tells. */
  isBusy(): boolean;
  /** Able to play, but not playing. */
  isHalted(): boolean;
  positionMs(): number;
  seek(ms: number): void;
  /** Starts playback, or changes its rate. */
  play(rate: number): void;
  pause(): void;
  setAudible(audible: boolean): void;
  setScrubbing(scrubbing: boolean): void;
}
