import { clamp } from '../geometry';
import { Appearance, type View } from './appearance';
import { bodyIn, mapBody, type Body } from './body';
import {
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
import { locate } from './locate';
import { cutOut, fitBox } from './outline';

const KEEP = 0.35;
const REGAIN = 0.55;
const LEARN = 0.65;
const USUAL_RATE = 0.05;
const SPEED_RATE = 0.4;
const WIDTH_RATE = 0.1;
const SIZE_RATE = 0.06;
const DOUBT_RATE = 0.3;
const SLACK_CELLS = 3;
const RESCALE = 1.2;
const MAX_WIDTH = 0.5;

export class Follower {
  readonly appearance: Appearance;
  body: Body;
  hiddenFrames = 0;
  private usual = 1;
  readonly mask = new Float32Array(CELLS);

  constructor(view: View, box: Edges) {
    this.appearance = new Appearance(view);
    this.body = bodyIn(box);
    this.meet(view, box);
  }

  meet(view: View, box: Edges): void {
    this.body = bodyIn(box);
    this.hiddenFrames = 0;
    this.appearance.meet(view, box);
    const { axis, strength } = locate(this.appearance.evidence, this.body, 1, 1);
    this.body.axis = axis;
    this.usual = Math.max(0.05, strength);
    this.appearance.learnRoom(view, this.body);
  }

  /** Gives the confidence. */
  step(view: View): number {
    const { appearance, mask } = this;
    const before = this.body;
    appearance.weigh(view, before.box);
    const { axis, strength } = locate(
      appearance.evidence,
      before,
      1 + DOUBT_RATE * this.hiddenFrames,
      this.usual,
    );
    const clarity = strength / this.usual;
    if (clarity < (this.hiddenFrames > 0 ? REGAIN : KEEP)) {
      this.hiddenFrames++;
      this.body = { ...before, speed: 0 };
      return 0;
    }
    const shift = axis - before.axis;
    const moved = mapBody({ x: shift, y: 0, scale: 1 }, before);
    cutOut(appearance.evidence, moved, view.area, mask);
    const box = fitBox(mask, moved, view.area);
    const size = before.size + SIZE_RATE * (longerSide(box) - before.size);
    this.body = {
      box,
      axis,
      speed: this.hiddenFrames > 0 ? 0 : before.speed + SPEED_RATE * (shift - before.speed),
      width:
        before.width +
        WIDTH_RATE * (Math.min(MAX_WIDTH * size, box.right - box.left) - before.width),
      size,
    };
    this.hiddenFrames = 0;
    this.usual += USUAL_RATE * (strength - this.usual);
    if (clarity > LEARN) appearance.learnDancer(view, this.body, mask);
    appearance.learnRoom(view, this.body);
    return Math.min(1, clarity);
  }

  /** Moves the grid when the dancer is off its middle or its scale. Gives new cells → old cells. */
  recentre(): Transform | null {
    const { axis, box, size } = this.body;
    const ratio = size / BODY_CELLS;
    const scale = ratio > RESCALE || ratio < 1 / RESCALE ? ratio : 1;
    const x = Math.round(axis - (scale * COLUMNS) / 2);
    const y = Math.round((box.top + box.bottom - scale * ROWS) / 2);
    if (scale === 1 && Math.max(Math.abs(x), Math.abs(y)) < SLACK_CELLS) return null;
    const toOld = { x, y, scale };
    this.appearance.plate.regrid(toOld);
    this.body = mapBody(invert(toOld), this.body);
    return toOld;
  }
}
