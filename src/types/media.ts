import type { Rect } from './geometry';

/** A video as it is displayed, after its rotation tag and pixel aspect are applied. */
export interface VideoShape {
  width: number;
  height: number;
}

export interface VideoInfo extends VideoShape {
  durationMs: number;
  /** The average over the clip, for a variable rate. */
  fps: number;
  hasAudio: boolean;
}

/** How a session points at a video. `uri` is stable across restarts, and may not be playable itself. */
export interface VideoRef extends VideoInfo {
  assetId: string;
  uri: string;
}

/** A video that the user has just chosen. */
export interface PickedVideo {
  ref: VideoRef;
  /** The file's name without its extension, or null where the platform gives none worth showing. */
  name: string | null;
  /** A JPEG data URI, at most 320 px on its long side. */
  thumbnail: string;
}

/** Y, U and V planes of `w × h` bytes each, row by row, in video range (Y 16–235). */
export interface Picture {
  w: number;
  h: number;
  y: Uint8Array;
  u: Uint8Array;
  v: Uint8Array;
}

/** A cursor over a video's frames. Times are on the player's clock. Keep one call in flight. */
export interface FrameReader {
  /** Jumps in either direction, so that the next `advance` starts from the keyframe before `ms`. */
  seek(ms: number): Promise<void>;
  /**
   * Goes on to the first new frame at or after `minMs`, by way of a later keyframe where that saves
   * decoding, and holds it. Gives its time, or null at the end.
   */
  advance(minMs: number): Promise<number | null>;
  /** Resamples `rect` of the held frame, upright. Whatever lies outside the frame repeats its edge. */
  pixels(rect: Rect, w: number, h: number): Promise<Picture>;
  close(): Promise<void>;
}

/** A clip's sound on the player's clock. */
export interface AudioSource {
  durationMs: number;
  /** Interleaved left and right samples at 8 kHz: 16 values a millisecond, with silence in any gap. */
  read(startMs: number, endMs: number): Promise<Float32Array>;
}

/** Reads only the range that it is asked for. Every call rejects with a `MediaError`. */
export interface VideoDecoder {
  probe(uri: string): Promise<VideoInfo>;
  readAudio(uri: string, startMs: number, endMs: number): Promise<Float32Array>;
  openFrames(uri: string): Promise<FrameReader>;
  /** The ascending start times of the frames in a range, from the file's index, without decoding. */
  frameTimes(uri: string, startMs: number, endMs: number): Promise<number[]>;
  /** A JPEG data URI, at most 320 px on its long side. */
  thumbnail(uri: string, atMs: number): Promise<string>;
}
