import { clamp } from '../geometry';
import { Appearance, type View } from './appearance';
import { bodyIn, mapBody, type Body } from './body';
import {
  cellsWithin,
  BODY_CELLS,
  CELLS,
  COLUMNS,
  invert,
  longerSide,
  mapEdges,
  ROWS,
  type Edges,
  type Transform,
} from './grid';
import { locate, type Neighbour } from './locate';
import { cutOut, fitBox } from './outline';

const STRENGTH_POW = 0.7;
const LIKE_POW = 1;
const LIKE_RATE = 0.04;
const SETTLE_INT = 5;
const RIGID_INT = 0;
const SIZE_ANCHOR = 0.01;
const STATURE_RATE = 0.005;
const SHRINK_FLOOR = 0.05;
const SHRINK_ACTIVE = 0.15;
const KEEP = 0.3;
const REGAIN = 0.6;
const LEARN = 0.59;
const USUAL_RATE = 0.064;
const SPEED_RATE = 0.41;
const WIDTH_RATE = 0.081;
const SIZE_RATE = 0.049;
const DOUBT_RATE = 0.3;
const SLACK_CELLS = 3;
const RESCALE = 1.2;
const MAX_WIDTH = 0.35;

export class Follower {
  readonly appearance: Appearance;
  body: Body;
  hiddenFrames = 0;
  private usual = 1;
  private seen = 0;
  usualLikeness = 1;
  neighbours: Neighbour[] = [];
  readonly mask = new Float32Array(CELLS);

  constructor(view: View, box: Edges) {
    this.appearance = new Appearance(view);
    this.body = bodyIn(box);
    this.meet(view, box);
  }

  meet(view: View, box: Edges): void {
    this.body = bodyIn(box);
    this.hiddenFrames = this.seen = 0;
    this.appearance.meet(view, box);
    const { axis, strength, likeness } = locate(
      this.appearance.presence,
      this.body,
      1,
      0.5,
      [],
      x => this.appearance.likeness(view, this.body, x),
    );
    this.usualLikeness = likeness;
    this.neighbours = [];
    this.body.axis = axis;
    this.usual = Math.max(0.05, strength);
    this.appearance.learnRoom(view, this.body, []);
  }

  /** Gives the confidence. */
  step(view: View): number {
    const { appearance, mask } = this;
    const before = this.body;
    appearance.weigh(view, before.box);
    const { axis, strength, likeness, neighbours } = locate(
      appearance.presence,
      before,
      1 + DOUBT_RATE * this.hiddenFrames,
      this.usual,
      this.neighbours,
      x => appearance.likeness(view, before, x),
    );
    const clarity =
      Math.min(1.3, strength / this.usual) ** STRENGTH_POW *
      (likeness / this.usualLikeness) ** LIKE_POW;
    const settling = this.seen < SETTLE_INT;
    if (!settling && clarity < (this.hiddenFrames > 0 ? REGAIN : KEEP)) {
      this.hiddenFrames++;
      this.body = { ...before, speed: 0 };
      return 0;
    }
    this.neighbours = neighbours;
    const rivals = neighbours.filter(n => !n.merged).map(n => axis + n.offset * before.size);
    const shift = axis - before.axis;
    const moved = mapBody({ x: shift, y: 0, scale: 1 }, before);
    cutOut(appearance.evidence, moved, view.area, mask, rivals);
    const rigid = appearance.rehearsing && RIGID_INT;
    const box =
      rigid && RIGID_INT == 1
        ? moved.box
        : fitBox(mask, moved, view.area, appearance.layout(view, moved), appearance.plate.match);
    const old = before.box;
    const ease = (strip: Partial<Edges>) =>
      Math.min(
        1,
        SHRINK_FLOOR +
          appearance.plate.activity(cellsWithin({ ...old, ...strip }, view.area)) / SHRINK_ACTIVE,
      );
    if (box.top > old.top)
      box.top = old.top + (box.top - old.top) * ease({ bottom: Math.max(box.top, old.top + 2) });
    if (box.bottom < old.bottom)
      box.bottom =
        old.bottom +
        (box.bottom - old.bottom) * ease({ top: Math.min(box.bottom, old.bottom - 2) });
    if (box.left > old.left)
      box.left =
        old.left + (box.left - old.left) * ease({ right: Math.max(box.left, old.left + 2) });
    if (box.right < old.right)
      box.right =
        old.right + (box.right - old.right) * ease({ left: Math.min(box.right, old.right - 2) });
    const size =
      before.size +
      SIZE_RATE * (longerSide(box) - before.size) +
      SIZE_ANCHOR * (before.stature - before.size);
    this.body = {
      box,
      axis,
      speed: this.hiddenFrames > 0 ? 0 : before.speed + SPEED_RATE * (shift - before.speed),
      width:
        before.width +
        WIDTH_RATE * (Math.min(MAX_WIDTH * size, box.right - box.left) - before.width),
      size,
      stature: before.stature + STATURE_RATE * (size - before.stature),
    };
    this.hiddenFrames = 0;
    this.usualLikeness += Math.max(LIKE_RATE, 1 / ++this.seen) * (likeness - this.usualLikeness);
    this.usual += Math.max(USUAL_RATE, 1 / this.seen) * (strength - this.usual);
    if (settling || clarity > LEARN) appearance.learnDancer(view, this.body, mask);
    appearance.learnRoom(view, this.body, rivals);
    return settling ? 1 : Math.min(1, clarity);
  }

  /** Moves the grid when the dancer is off its middle or its scale. Gives new cells → old cells. */
  recentre(): Transform | null {
    const { axis, box, size } = this.body;
    const ratio = size / BODY_CELLS;
    const scale =
      !this.appearance.rehearsing && (ratio > RESCALE || ratio < 1 / RESCALE) ? ratio : 1;
    const x = Math.round(axis - (scale * COLUMNS) / 2);
    const y = Math.round((box.top + box.bottom - scale * ROWS) / 2);
    if (scale === 1 && Math.max(Math.abs(x), Math.abs(y)) < SLACK_CELLS) return null;
    const toOld = { x, y, scale };
    this.regrid(toOld);
    return toOld;
  }

  regrid(toOld: Transform): void {
    this.appearance.plate.regrid(toOld);
    this.body = mapBody(invert(toOld), this.body);
  }
}
