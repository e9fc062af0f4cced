// Keeps a follower's grid on the scene while the camera and the dancer move.

import type { FrameReader } from '../../types/media';
import { lerp } from '../geometry';
import { travel } from './alignment';
import { Costume } from './costume';
import type { Exposure } from './exposure';
import { Follower } from './follower';
import {
  BODY_CELLS,
  COLUMNS,
  compose,
  gridAround,
  grow,
  invert,
  longerSide,
  mapEdges,
  ROWS,
  type Edges,
  type Transform,
  type View,
} from './grid';
import type { Lens } from './lens';
import { Tones } from './tones';

/** The grid is read again when the plate shows it to be this many cells off. */
const REREAD_CELLS = 0.15;
/** A view that is this many times further from the plate than usual shows something else. */
const SURPRISE = 4;
/** Holding the grid still wins unless the camera's motion fits the plate this much better. */
const CLEARLY_BETTER = 0.7;
const NOISE_RATE = 0.3;
/** The dancer may have moved this many cells, across and down, since the last frame. */
const STEP_ACROSS = 3;
const STEP_DOWN = 2;
/** Cells smaller than this many pixels would show nothing more. */
const MIN_CELL_PIXELS = 0.4;

/** All that a follower needs of one frame. */
export interface Take {
  view: View;
  exposure: Exposure;
  /** From cells to the video's pixels. */
  grid: Transform;
}

export class Shot {
  private constructor(
    readonly lens: Lens,
    readonly follower: Follower,
    /** The frame last read, with the grid where it lies now. */
    public take: Take,
  ) {}

  /** The first shot, on the dancer in `box`, which is in the video's pixels. */
  static async meet(lens: Lens, reader: FrameReader, box: Edges): Promise<Shot> {
    const grid = gridAround(box);
    const view = await lens.view(reader, grid);
    const tones = new Tones(view);
    const cells = mapEdges(invert(grid), box);
    const take = { view, grid, exposure: { ...tones.base, noise: 0 } };
    const follower = new Follower(tones, new Costume(), cells);
    follower.meet(view, take.exposure, cells);
    return new Shot(lens, follower, take);
  }

  /** A new shot on whoever is in `box`, who may be this one's dancer. */
  async audition(reader: FrameReader, box: Edges): Promise<Shot> {
    const { tones, costume } = this.follower;
    const grid = gridAround(box);
    const cells = mapEdges(invert(grid), box);
    const take = {
      view: await this.lens.view(reader, grid),
      grid,
      exposure: { ...tones.base, noise: 0 },
    };
    const follower = new Follower(tones, costume, cells);
    follower.join(take.view, take.exposure, cells);
    return new Shot(this.lens, follower, take);
  }

  /** The dancer, in the video's pixels. */
  get box(): Edges {
    return mapEdges(this.take.grid, this.follower.body.box);
  }

  /** Reads the held frame, after the camera has moved by `motion` in the video's pixels. */
  async read(reader: FrameReader, motion: Transform): Promise<void> {
    const { evidence, body, tones } = this.follower;
    const before = this.take;
    const dancer = grow(body.box, STEP_ACROSS, STEP_DOWN);
    const takeAt = async (grid: Transform): Promise<Take> => {
      const view = await this.lens.view(reader, grid);
      return { view, grid, exposure: evidence.plate.exposureOf(view, dancer, before.exposure) };
    };
    const isSurprise = ({ exposure }: Take) =>
      exposure.noise > SURPRISE * (before.exposure.noise + 1);
    let take = await takeAt(compose(motion, before.grid));
    // Something large that passes the lens can pose as camera motion. The plate knows better.
    if (isSurprise(take) && travel(motion, 0, 0) > 0) {
      const unmoved = await takeAt(before.grid);
      if (CLEARLY_BETTER * unmoved.exposure.noise < take.exposure.noise) take = unmoved;
    }
    const offset = evidence.plate.offsetIn(take.view, dancer, take.exposure);
    if (travel(offset, COLUMNS, ROWS) > REREAD_CELLS) {
      const aligned = await takeAt(compose(take.grid, offset));
      if (!isSurprise(aligned)) take = aligned;
    }
    const levels = isSurprise(take) ? before.exposure : tones.settle(take.exposure);
    const noise = lerp(before.exposure.noise, take.exposure.noise, NOISE_RATE);
    this.take = { ...take, exposure: { ...levels, noise } };
  }

  /** Follows the dancer into the frame last read. Gives the clarity, or null while they are hidden. */
  step(): number | null {
    return this.follower.step(this.take.view, this.take.exposure);
  }

  /** Centres the grid on the dancer if need be, and gives its new cells in the old ones. */
  recentre(mayRescale: boolean): Transform | null {
    const { scale } = this.take.grid;
    const largest = longerSide(this.lens.limits) / BODY_CELLS;
    const toOld = mayRescale
      ? this.follower.betterGrid(MIN_CELL_PIXELS / scale, largest / scale)
      : this.follower.betterGrid(1, 1);
    if (toOld) this.regrid(toOld);
    return toOld;
  }

  regrid(toOld: Transform): void {
    this.follower.regrid(toOld);
    this.take = { ...this.take, grid: compose(this.take.grid, toOld) };
  }
}
