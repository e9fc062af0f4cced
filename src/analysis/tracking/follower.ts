// Follows the dancer through one unbroken shot. Everything here is in cells.

import { clamp, lerp } from '../geometry';
import { advanceBody, bodyIn, mapBody, slideTo, type Body } from './body';
import type { Costume } from './costume';
import { Evidence } from './evidence';
import type { Exposure } from './exposure';
import {
  BODY_CELLS,
  CELLS,
  cellsWithin,
  COLUMNS,
  invert,
  MIDDLE_ROW,
  WHOLE_GRID,
  type Edges,
  type Transform,
  type View,
} from './grid';
import { locate, type Sighting } from './locate';
import { axesOf, type Neighbour } from './neighbours';
import { fitBox, holdStillEdges } from './outline';
import { cutOut } from './silhouette';
import type { Tones } from './tones';

// Clarity is a sighting's presence and likeness against what is usual, so about 1 in plain view.

/** The clarity that it takes to stay on the dancer, to take them up again, and to learn from them. */
const KEEP = 0.3;
const REGAIN = 0.6;
const TEACH = 0.54;
/** Presence swings more than likeness as a dancer moves, so it counts less, and only up to a point. */
const PRESENCE_POWER = 0.79;
const MAX_PRESENCE = 1.3;
/** How fast what is usual follows the sightings, per frame. */
const PRESENCE_RATE = 0.037;
const LIKENESS_RATE = 0.043;
/** Stands in until the first sighting. */
const FIRST_PRESENCE = 0.5;
/** Keeps the ratios finite in a picture with nothing in it. */
const MIN_USUAL = 0.02;
/** The first frames set what is usual, and are taken on trust. */
export const FIRST_FRAMES = 5;
/** How fast a guessed size stops chasing the box. */
const HASTE_DECAY = 1.5;
/** Colours change slowly, and are learned on one frame in this many. */
const LESSON_FRAMES = 3;

/** A drawn box is surest in its middle: the bell's width, as a share of the box's. */
const SEED_SPREAD = 0.33;
const SEED_ROUNDS = 3;

/** A cell with less stillness than this (of 255) has changed in the last frame or two. */
const JUST_MOVED = 49;

/** The grid moves when the dancer is this many cells off its middle, or this many times off its scale. */
const SLACK_CELLS = 3;
const RESCALE = 1.2;

export class Follower {
  readonly evidence: Evidence;
  body: Body;
  neighbours: Neighbour[] = [];
  hiddenFrames = 0;
  usualPresence = 1;
  usualLikeness = 1;
  private seenFrames = 0;
  private sizeIsGuess = false;

  constructor(
    readonly tones: Tones,
    readonly costume: Costume,
    box: Edges,
  ) {
    this.evidence = new Evidence(tones, costume);
    this.body = bodyIn(box);
  }

  /** Starts from `box`, and learns the costume: the colours in it that the room does not explain. */
  meet(view: View, exposure: Exposure, box: Edges): void {
    const { evidence } = this;
    this.restart(view, exposure, box);
    const inside = cellsWithin(box, view.area);
    const weights = new Float32Array(CELLS);
    for (let round = 0; round < SEED_ROUNDS; round++) {
      for (let x = inside.left; x < inside.right; x++) {
        const off = (x + 0.5 - this.body.axis) / (SEED_SPREAD * this.body.width);
        const central = Math.exp((-off * off) / 2);
        for (let i = inside.top * COLUMNS + x; i < inside.bottom * COLUMNS; i += COLUMNS) {
          weights[i] =
            central * (round === 0 ? 1 - evidence.plate.match[i] / 255 : evidence.cells[i]);
        }
      }
      this.costume.reset({ picture: view.picture, tones: this.tones, weights, area: inside, box });
      evidence.weigh(view, this.body);
    }
    this.settle(view);
  }

  /** Starts from a rough `box` round someone who may wear the known costume. */
  join(view: View, exposure: Exposure, box: Edges): void {
    this.restart(view, exposure, box);
    this.sizeIsGuess = true;
    this.evidence.weigh(view, this.body);
    const { axis } = this.sight(view);
    this.body = slideTo(this.body, axis);
    const silhouette = cutOut(this.evidence.cells, this.body, [], view.area);
    this.body = {
      ...bodyIn(fitBox(silhouette, this.evidence.layout(view, this.body), this.body)),
      axis,
    };
    this.evidence.weigh(view, this.body);
    this.settle(view);
  }

  /** Moves on a frame. Gives the clarity, or null while the dancer is hidden, when nothing is learned. */
  step(view: View, exposure: Exposure): number | null {
    const { evidence, body } = this;
    this.tones.expose(exposure);
    evidence.look(view, exposure.noise);
    evidence.weigh(view, body);
    const sighting = this.sight(view);
    const clarity = this.clarityOf(sighting);
    if (clarity < (this.hiddenFrames > 0 ? REGAIN : KEEP)) {
      this.hiddenFrames++;
      this.body = { ...body, speed: 0 };
      return null;
    }

    const { axis } = sighting;
    this.neighbours = sighting.neighbours;
    const moved = slideTo(body, axis);
    const beside = axesOf(this.neighbours, moved);
    const silhouette = cutOut(evidence.cells, moved, beside, view.area);
    const fitted = fitBox(silhouette, evidence.layout(view, moved), moved);
    const box = holdStillEdges(fitted, body.box, evidence.stillness, view.area);
    this.seenFrames++;
    const haste = this.sizeIsGuess ? (1 + this.seenFrames / 2) ** -HASTE_DECAY : 0;
    this.body = advanceBody(
      this.hiddenFrames > 0 || sighting.switched ? moved : body,
      axis,
      box,
      haste,
    );
    this.hiddenFrames = 0;

    this.expect(sighting, 1 / this.seenFrames);
    const guard = evidence.learnPlate(view, this.body, beside);
    const turn = this.seenFrames % LESSON_FRAMES;
    if (turn === 0) evidence.learnRoom(view, box, guard);
    if (turn === 1 && this.seenFrames > FIRST_FRAMES && clarity > TEACH)
      this.costume.learn({
        picture: view.picture,
        tones: this.tones,
        weights: silhouette.mask,
        area: cellsWithin(box, view.area),
        box,
      });
    return clarity;
  }

  /**
   * The grid that would centre the dancer again, as its cells in the present one's, or null if the
   * present one will do. Its cells may be `minScale` to `maxScale` times as large.
   */
  betterGrid(minScale: number, maxScale: number): Transform | null {
    const { axis, box, size } = this.body;
    const ratio = clamp(size / BODY_CELLS, minScale, maxScale);
    const scale = ratio > RESCALE || ratio < 1 / RESCALE ? ratio : 1;
    const x = Math.round(axis - (scale * COLUMNS) / 2);
    const y = Math.round((box.top + box.bottom) / 2 - scale * MIDDLE_ROW);
    return scale === 1 && Math.max(Math.abs(x), Math.abs(y)) < SLACK_CELLS ? null : { x, y, scale };
  }

  /** How much the dancer's cells have moved of late (0–1), leaving out what moves round them. */
  get liveliness(): number {
    const { cells, stillness } = this.evidence;
    const { left, top, right, bottom } = cellsWithin(this.body.box, WHOLE_GRID);
    let [moving, total] = [0, 1];
    for (let row = top; row < bottom; row++) {
      for (let i = row * COLUMNS + left; i < row * COLUMNS + right; i++) {
        total += cells[i];
        if (stillness.cells[i] < JUST_MOVED) moving += cells[i];
      }
    }
    return moving / total;
  }

  regrid(toOld: Transform): void {
    this.evidence.regrid(toOld);
    this.body = mapBody(invert(toOld), this.body);
  }

  private restart(view: View, exposure: Exposure, box: Edges) {
    this.body = bodyIn(box);
    this.neighbours = [];
    this.hiddenFrames = this.seenFrames = 0;
    this.usualPresence = FIRST_PRESENCE;
    this.tones.expose(exposure);
    this.evidence.stillness.cells.fill(0);
    this.evidence.look(view, exposure.noise);
    this.evidence.meetRoom(view, box);
  }

  private settle(view: View) {
    this.expect(this.sight(view), 1);
    const sighting = this.sight(view);
    this.body = { ...this.body, axis: sighting.axis };
    this.neighbours = sighting.neighbours;
    this.evidence.learnPlate(view, this.body, axesOf(this.neighbours, this.body));
  }

  private sight(view: View): Sighting {
    return locate(this.evidence.presence, this, axis =>
      this.evidence.likeness(view, this.body, axis),
    );
  }

  private clarityOf({ presence, likeness }: Sighting): number {
    if (this.seenFrames < FIRST_FRAMES) return 1;
    return (
      Math.min(MAX_PRESENCE, presence / this.usualPresence) ** PRESENCE_POWER *
      (likeness / this.usualLikeness)
    );
  }

  /** Moves what is usual towards a sighting, by at least `share`. */
  private expect({ presence, likeness }: Sighting, share: number) {
    this.usualPresence = Math.max(
      MIN_USUAL,
      lerp(this.usualPresence, presence, Math.max(share, PRESENCE_RATE)),
    );
    this.usualLikeness = Math.max(
      MIN_USUAL,
      lerp(this.usualLikeness, likeness, Math.max(share, LIKENESS_RATE)),
    );
  }
}
