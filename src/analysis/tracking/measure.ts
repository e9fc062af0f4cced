// In a new room, part of a costume can have the room's colour, and a search by colour then finds
// half a dancer. What moves during their trial shows how tall they really are.

import type { Rect } from '../../types/geometry';
import type { FrameReader } from '../../types/media';
import { findMainBody } from '../framing/proposal/body';
import { movingOutline } from '../framing/proposal/outline';
import type { Pacer } from '../pacer';
import { readGrey, toFrameSpace, type Grey } from '../vision/grey';
import { grow, holds, longerSide, toPixels, type Edges } from './grid';
import type { Lens } from './lens';

/** How far round the found box to look, in its heights. It may be only a third of the dancer. */
const ACROSS = 1;
const UP_AND_DOWN = 2;
const LOOK_AREA = 5000;
/** A moving body must be this many times taller than the found box to correct it. */
const CLEARLY_TALLER = 1.25;

export class Measure {
  private readonly frames: Grey[] = [];
  private readonly shown: Rect | null;

  /** `found` is in the video's pixels. */
  constructor(
    private readonly lens: Lens,
    private readonly found: Edges,
  ) {
    const size = longerSide(found);
    this.shown = lens.shown(grow(found, ACROSS * size, UP_AND_DOWN * size));
  }

  async see(reader: FrameReader): Promise<void> {
    if (this.shown)
      this.frames.push(await readGrey(reader, this.lens.video, this.shown, LOOK_AREA));
  }

  /** `box` with the top and bottom of the body that moved, or null if it holds that body already. */
  async heighten(box: Edges, pacer: Pacer): Promise<Edges | null> {
    const { frames, shown, found } = this;
    const moved = shown && findMainBody(await movingOutline(frames, pacer), frames[0]);
    if (!moved) return null;
    const body = toPixels(toFrameSpace(moved, frames[0], shown), this.lens.video);
    const isTheirs = holds(body, (found.left + found.right) / 2, (found.top + found.bottom) / 2);
    if (!isTheirs || body.bottom - body.top < CLEARLY_TALLER * longerSide(box)) return null;
    return { ...box, top: Math.min(box.top, body.top), bottom: Math.max(box.bottom, body.bottom) };
  }
}
