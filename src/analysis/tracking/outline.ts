// Fits a box to the silhouette. Each edge weighs every place where it could lie: filled lines on the
// way there speak for a place, while empty lines and the distance from last time speak against it.

import { clamp, lerp } from '../geometry';
import type { Body } from './body';
import { cellsWithin, ROWS, type Edges } from './grid';
import type { Silhouette } from './silhouette';
import type { Stillness } from './stillness';

/** A column, or a row, with this many cells of the silhouette is filled. */
const FILLED_COLUMN = 2.4;
const FILLED_ROW = 0.9;
/** The log odds that a filled line adds, and that any line takes away. */
const COLUMN_GAIN = 11;
const COLUMN_COST = 2.1;
const ROW_GAIN = 3.7;
const ROW_COST = 0.75;
/** How far an edge usually moves in a frame, as a share of the size. */
const SIDE_SLACK = 0.081;
const TOP_SLACK = 0.1;
const FEET_SLACK = 0.038;
/** How far the sides are expected to return to the usual width, and the top to the usual height. */
const WIDTH_RETURN = 0.51;
const HEIGHT_RETURN = 0.15;
/** The log odds of finding each band's colours where a box would put them. It keeps the height from drifting. */
const LAYOUT_GAIN = 13;
/** An edge moves inwards freely over cells this active; over still ones, by this share of the way. */
const VACATED = 0.078;
const STILL_SHRINK = 0.083;
/** The box reaches at least this many cells from the body's middle. */
const MIN_REACH = 2;

interface EdgeSearch {
  /** The log odds that each line adds when it is taken into the box. */
  lines: Float32Array;
  middle: number;
  direction: 1 | -1;
  expected: number;
  slack: number;
  bonus?: (edge: number) => number;
}

/** The mean of the places where the edge could lie. */
function findEdge({ lines, middle, direction, expected, slack, bonus }: EdgeSearch): number {
  const odds: number[] = [];
  let support = 0;
  const first = clamp(Math.round(middle + direction * MIN_REACH), 0, lines.length);
  for (let edge = first; edge >= 0 && edge <= lines.length; edge += direction) {
    // Limbs mostly stay and sometimes fly out, so the penalty has a sharp peak and wide shoulders.
    const off = ((edge - expected) / slack) ** 2;
    odds.push(support + (bonus?.(edge) ?? 0) - off / 9 - 3 * Math.log1p(off / 3));
    support += lines[direction > 0 ? edge : edge - 1];
  }
  const best = Math.max(...odds);
  let [total, steps] = [0, 0];
  for (let step = 0; step < odds.length; step++) {
    const chance = Math.exp(odds[step] - best);
    total += chance;
    steps += chance * step;
  }
  return first + (direction * steps) / total;
}

function runningSumAt(sums: Float32Array, row: number): number {
  const at = row < 0 ? 0 : row < ROWS ? row : ROWS - 0.001;
  const whole = at | 0;
  return sums[whole] + (at - whole) * (sums[whole + 1] - sums[whole]);
}

/** The root rewards a box that finds some of every band over one that finds much of a few. */
function layoutOdds(layout: Float32Array[], top: number, bottom: number): number {
  const height = Math.max(1, bottom - top) / layout.length;
  let odds = 0;
  for (let band = 0; band < layout.length; band++) {
    const from = top + band * height;
    const found = runningSumAt(layout[band], from + height) - runningSumAt(layout[band], from);
    odds += LAYOUT_GAIN * Math.sqrt(0.02 + found / height);
  }
  return odds;
}

/** `body` is on its new axis, with its old box. `layout` is from `Evidence.layout`. */
export function fitBox({ inColumn, inRow }: Silhouette, layout: Float32Array[], body: Body): Edges {
  const columns = inColumn.map(n => COLUMN_GAIN * Math.min(1, n / FILLED_COLUMN) - COLUMN_COST);
  const rows = inRow.map(n => ROW_GAIN * Math.min(1, n / FILLED_ROW) - ROW_COST);
  const { box, axis, width, size } = body;
  const side = (direction: 1 | -1, last: number) =>
    findEdge({
      lines: columns,
      middle: axis,
      direction,
      expected: lerp(last, axis + (direction * width) / 2, WIDTH_RETURN),
      slack: SIDE_SLACK * size,
    });
  const middle = (box.top + box.bottom) / 2;
  const bottom = findEdge({
    lines: rows,
    middle,
    direction: 1,
    expected: box.bottom,
    slack: FEET_SLACK * size,
    bonus: edge => layoutOdds(layout, box.top, edge),
  });
  const top = findEdge({
    lines: rows,
    middle,
    direction: -1,
    expected: lerp(box.top, bottom - size, HEIGHT_RETURN),
    slack: TOP_SLACK * size,
    bonus: edge => layoutOdds(layout, edge, bottom),
  });
  return { left: side(-1, box.left), top, right: side(1, box.right), bottom };
}

/** Lets the box give up only cells where something has moved: a dancer cannot leave unseen. */
export function holdStillEdges(box: Edges, old: Edges, stillness: Stillness, area: Edges): Edges {
  const retreat = (edge: keyof Edges, opposite: keyof Edges, inwards: 1 | -1) => {
    const lost = inwards * (box[edge] - old[edge]);
    if (lost <= 0) return box[edge];
    const givenUp = { ...old, [opposite]: old[edge] + inwards * Math.max(MIN_REACH, lost) };
    const activity = stillness.activity(cellsWithin(givenUp, area));
    return lerp(old[edge], box[edge], Math.min(1, STILL_SHRINK + activity / VACATED));
  };
  return {
    left: retreat('left', 'right', 1),
    top: retreat('top', 'bottom', 1),
    right: retreat('right', 'left', -1),
    bottom: retreat('bottom', 'top', -1),
  };
}
