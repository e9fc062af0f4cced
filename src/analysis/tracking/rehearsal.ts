// At first the room behind the dancer is unknown, and a drawn box holds some of it. So the opening is
// followed twice: once to uncover the room, and again, from the same pictures, for the boxes.

import { travel } from './alignment';
import {
  BODY_CELLS,
  COLUMNS,
  compose,
  IDENTITY,
  invert,
  ROWS,
  type Edges,
  type Transform,
} from './grid';
import type { Shot, Take } from './shot';

/** Short enough to fit in the first stretch that the app asks for. */
const OPENING_MS = 2500;
/** Once the grid has moved this many cells, the dancer has left the first box, and it is about to scroll off. */
const MAX_TRAVEL_CELLS = 22;
/** The grid keeps its scale during the opening, which so has to end if the dancer grows this many times. */
const MAX_GROWTH = 1.2;

interface Step {
  tMs: number;
  take: Take;
  /** How the grid moved after this frame. */
  toOld: Transform | null;
}

export class Rehearsal {
  private readonly first: Take;
  private readonly firstBox: Edges;
  private readonly steps: Step[] = [];
  private toFirst = IDENTITY;

  constructor(
    private readonly shot: Shot,
    private readonly startMs: number,
  ) {
    this.first = shot.take;
    this.firstBox = shot.follower.body.box;
  }

  /** Follows the frame that the shot has just read, and keeps it. Gives whether that is enough. */
  record(tMs: number): boolean {
    const { take } = this.shot;
    this.shot.step();
    const toOld = this.shot.recentre(false);
    this.steps.push({ tMs, take, toOld });
    this.toFirst = compose(this.toFirst, toOld ?? IDENTITY);
    const outgrown = this.shot.follower.body.size > MAX_GROWTH * BODY_CELLS;
    return (
      outgrown ||
      tMs - this.startMs >= OPENING_MS ||
      travel(this.toFirst, COLUMNS, ROWS) > MAX_TRAVEL_CELLS
    );
  }

  /**
   * Starts again with the room known. When it yields a time, the shot holds that frame and waits for
   * its step. Null is only a chance to rest.
   */
  *replay(): Generator<number | null, void> {
    const { shot, first } = this;
    shot.regrid(invert(this.toFirst));
    shot.take = first;
    yield null;
    shot.follower.meet(first.view, first.exposure, this.firstBox);
    yield null;
    for (const { tMs, take, toOld } of this.steps) {
      shot.take = take;
      yield tMs;
      if (toOld) shot.regrid(toOld);
    }
  }
}
