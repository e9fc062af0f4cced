import type { Rect } from './geometry';

/** What the smart crop found in a clip. It holds for any pane; `cropView` fits it to one. */
export interface SmartCrop {
  /** The frame without its bars or a screen recording's chrome. */
  picture: Rect;
  /** Everything that the dancers do, with a margin. */
  action: Rect;
  /** The clip without the walks to and from the phone. Absent when it has neither. */
  dancing?: { startMs: number; endMs: number };
}
