// Finds the dancer again after a cut, or after they have been out of sight for a while.

import type { FrameReader, Picture } from '../../types/media';
import type { Pacer } from '../pacer';
import type { CameraMove } from './camera';
import { FIRST_FRAMES } from './follower';
import { longerSide, mapEdges, type Edges, type Transform } from './grid';
import type { Lens } from './lens';
import { Measure } from './measure';
import { findCandidates } from './search';
import type { Shot } from './shot';

/** The share of their usual likeness that the dancer must show. */
const LIKENESS_UNBOUNDED = 0.68;
const LIKENESS = 0.8;
/** A candidate's first box is rough, so this share of that likeness earns a trial. */
const FIRST_GLANCE = 0.85;
/** How many times larger or smaller the dancer can come back. */
const RESIZE_UNBOUNDED = 4;
const RESIZE = 1.5;
/** Among dancers in one costume, the nearest to the last place wins: likeness per picture's length. */
const DISTANCE_COST = 0.15;
/** The share of a candidate that must move, in all frames but one, so that a dark pillar is no dancer in black. */
const MIN_LIVELINESS = 0.15;

export interface Loss {
  /** The shot in which the dancer was last seen. */
  shot: Shot;
  /** Where, in the video's pixels. */
  box: Edges;
  /** After a cut or a long absence, the dancer can be anywhere, and in another light. */
  unbounded: boolean;
}

/** Boxes, in the video's pixels, that may hold the dancer. */
export async function searchPicture(
  { shot, unbounded }: Loss,
  { lens, thumbnail, move }: { lens: Lens; thumbnail: Picture; move: CameraMove },
  pacer: Pacer,
): Promise<Edges[]> {
  const { tones, costume, body } = shot.follower;
  const height = (body.size * shot.take.grid.scale) / lens.thumbnailToVideo.scale;
  const resize = unbounded ? RESIZE_UNBOUNDED : RESIZE;
  const heights = { minHeight: height / resize, maxHeight: height * resize };
  const found = await findCandidates({ thumbnail, move, tones, costume, ...heights }, pacer);
  return found.map(box => mapEdges(lens.thumbnailToVideo, box));
}

/** The candidate's likeness as a share of what the dancer must show. */
function likenessOf(candidate: Shot, { shot, unbounded }: Loss): number {
  const needed = shot.follower.usualLikeness * (unbounded ? LIKENESS_UNBOUNDED : LIKENESS);
  return candidate.follower.usualLikeness / needed;
}

/** Follows the likeliest candidate for a few frames, before believing in them. */
export class Trial {
  private frames = 0;
  private livelyFrames = 0;

  private constructor(
    readonly shot: Shot,
    private readonly loss: Loss,
    /** Null where the dancer's size is known. */
    private readonly measure: Measure | null,
  ) {}

  /** Null if none of the boxes on the held frame is worth a trial. */
  static async open(
    reader: FrameReader,
    boxes: Edges[],
    loss: Loss,
    pacer: Pacer,
  ): Promise<Trial | null> {
    let best: Shot | null = null;
    let bestScore = -Infinity;
    for (const box of boxes) {
      if (pacer.due()) await pacer.rest();
      const shot = await loss.shot.audition(reader, box);
      const likeness = likenessOf(shot, loss);
      const distance =
        Math.abs(shot.box.left + shot.box.right - loss.box.left - loss.box.right) / 2;
      const score = likeness - (DISTANCE_COST * distance) / longerSide(shot.lens.limits);
      if (likeness >= FIRST_GLANCE && score > bestScore) [best, bestScore] = [shot, score];
    }
    if (!best) return null;
    const measure = loss.unbounded ? new Measure(best.lens, best.box) : null;
    await measure?.see(reader);
    return new Trial(best, loss, measure);
  }

  /** Once it has passed: the shot to go on with, on the whole of the dancer in the held frame. */
  async winner(reader: FrameReader, pacer: Pacer): Promise<Shot> {
    const box = await this.measure?.heighten(this.shot.box, pacer);
    if (!box) return this.shot;
    if (pacer.due()) await pacer.rest();
    const whole = await this.loss.shot.audition(reader, box);
    return likenessOf(whole, this.loss) >= FIRST_GLANCE ? whole : this.shot;
  }

  /** Follows the candidate into the held frame. `motion` is the camera's, in the video's pixels. */
  async step(reader: FrameReader, motion: Transform): Promise<'open' | 'passed' | 'failed'> {
    const { shot } = this;
    shot.recentre(false);
    await shot.read(reader, motion);
    await this.measure?.see(reader);
    shot.step();
    if (shot.follower.liveliness >= MIN_LIVELINESS) this.livelyFrames++;
    if (++this.frames < FIRST_FRAMES) return 'open';
    return likenessOf(shot, this.loss) >= 1 && this.livelyFrames >= FIRST_FRAMES - 1
      ? 'passed'
      : 'failed';
  }
}
