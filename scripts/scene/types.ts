import type { Rect } from '../../src/types/geometry';

export const SCENE_FPS = 30;

/** Where a dancer stands, in frame fractions: the floor under them, and their standing height. */
export interface Spot {
  x: number;
  y: number;
  height: number;
}

/** The dancer's spot at a time on the video's clock, in milliseconds. */
export type Path = (tMs: number) => Spot;

/** CSS colours. */
export interface Outfit {
  skin: string;
  hair: string;
  top: string;
  trousers: string;
  shoes: string;
}

export type RoomName = 'studio' | 'hall' | 'mirrored';

/** What one camera films, from `fromMs` until the next angle. */
export interface Angle {
  fromMs: number;
  room: RoomName;
  path: Path;
  /** Degrees that the dancer's front is turned from this camera. */
  turn?: number;
}

export interface Scene {
  width: number;
  height: number;
  durationMs: number;
  /** The rest of the frame is black bars. */
  picture: Rect;
  /** How far into the song the video starts. */
  songStartMs: number;
  /** Whether the song is heard through a room, as on a phone's microphone. */
  roomSound: boolean;
  outfit: Outfit;
  /** How far behind the beat the dancer is. */
  lateMs: number;
  /** Video times at which the dancer drops to the floor for a moment. */
  crouchesMs: number[];
  angles: Angle[];
}
