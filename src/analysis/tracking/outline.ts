// Cuts the dancer's silhouette out of the evidence, and fits a box to it.

import { clamp } from '../geometry';
import type { Body } from './body';
import { CELLS, cellsWithin, COLUMNS, grow, ROWS, type Edges } from './grid';

const SOLID = 0.34;
const ROOT_WIDTH = 0.38;
const BORDER = 0.59;
const LAYOUT_GAIN = 10;
const UNSURE = 1;
const SURE_GAIN = 3;
const REACH = 0.66;
const LIMB_ACROSS = 2.1;
const LIMB_DOWN = 0.87;
const EMPTY_ACROSS = 0.35;
const EMPTY_DOWN = 0.36;
const GAIN_ACROSS = 4.6;
const GAIN_DOWN = 3.1;
const SLACK_SIDE = 0.096;
const SLACK_TOP = 0.057;
const SLACK_BOTTOM = 0.055;
const TAILS = 3.3;
const WIDTH_MEMORY = 0.34;
const HEIGHT_MEMORY = 0.17;

const queue = new Uint16Array(CELLS);

/** Fills `mask` with the evidence of the solid cells that are joined to the trunk. */
export function cutOut(
  evidence: Float32Array,
  body: Body,
  area: Edges,
  mask: Float32Array,
  rivals: number[],
): void {
  const spine = { ...body.box, left: body.axis, right: body.axis };
  const roots = cellsWithin(grow(spine, ROOT_WIDTH * body.width, 0), area);
  const reach = grow(spine, REACH * body.size, 0);
  for (const rival of rivals) {
    const border = body.axis + BORDER * (rival - body.axis);
    if (rival < body.axis) reach.left = Math.max(reach.left, border);
    else reach.right = Math.min(reach.right, border);
  }
  const { left, right } = cellsWithin(reach, area);
  mask.fill(0);
  let count = 0;
  for (let y = roots.top; y < roots.bottom; y++) {
    for (let i = y * COLUMNS + roots.left, end = y * COLUMNS + roots.right; i < end; i++) {
      if (evidence[i] > SOLID) mask[(queue[count++] = i)] = evidence[i];
    }
  }
  for (let next = 0; next < count; next++) {
    const cell = queue[next];
    const x = cell % COLUMNS;
    const from = x > left ? -1 : 0;
    const to = x < right - 1 ? 1 : 0;
    const last = cell + COLUMNS < CELLS ? cell + COLUMNS : cell;
    for (let middle = cell >= COLUMNS ? cell - COLUMNS : cell; middle <= last; middle += COLUMNS) {
      for (let i = middle + from; i <= middle + to; i++) {
        if (mask[i] === 0 && evidence[i] > SOLID) mask[(queue[count++] = i)] = evidence[i];
      }
    }
  }
}

interface EdgeModel {
  limb: number;
  empty: number;
  gain: number;
  sure?: Float32Array;
}

/** The mean place of the edge, walking from `start` in `direction`, given the profile and where it is expected. */
function findEdge(
  profile: Float32Array,
  start: number,
  direction: 1 | -1,
  expected: number,
  slack: number,
  model: EdgeModel,
  bonus = (_: number) => 0,
): number {
  let [support, total, sum] = [0, 0, 0];
  for (
    let edge = clamp(Math.round(start), 0, profile.length);
    edge >= 0 && edge <= profile.length;
    edge += direction
  ) {
    const off = (edge - expected) / slack;
    const chance =
      Math.exp(model.gain * support + bonus(edge)) /
      (1 + (off * off) / TAILS) ** TAILS /
      Math.exp(off * off * GAUSS);
    total += chance;
    sum += chance * edge;
    support +=
      Math.min(1, (profile[direction > 0 ? edge : edge - 1] ?? 0) / model.limb) -
      model.empty * (model.sure?.[direction > 0 ? edge : edge - 1] ?? 1);
  }
  return total > 0 ? sum / total : expected;
}
const GAUSS = 0.11;

export function fitBox(
  mask: Float32Array,
  body: Body,
  area: Edges,
  layout: Float32Array[],
  match: Float32Array,
): Edges {
  const columns = new Float32Array(COLUMNS);
  const rows = new Float32Array(ROWS);
  for (let y = area.top; y < area.bottom; y++) {
    for (let x = area.left, i = y * COLUMNS + x; x < area.right; x++, i++) {
      const value = mask[i];
      if (value === 0) continue;
      columns[x] += value;
      rows[y] += value;
    }
  }
  const { box, axis, width, size } = body;
  const on = cellsWithin(grow({ ...area, left: axis, right: axis }, 0.12 * size, 0), area);
  const sure = new Float32Array(ROWS).fill(1);
  for (let y = on.top; y < on.bottom; y++) {
    let sum = 0;
    for (let x = on.left; x < on.right; x++) sum += match[y * COLUMNS + x];
    sure[y] =
      UNSURE + (1 - UNSURE) * Math.min(1, (SURE_GAIN * sum) / Math.max(1, on.right - on.left));
  }
  const across = { limb: LIMB_ACROSS, empty: EMPTY_ACROSS, gain: GAIN_ACROSS };
  const down = { limb: LIMB_DOWN, empty: EMPTY_DOWN, gain: GAIN_DOWN, sure };
  const middle = (box.top + box.bottom) / 2;
  const mix = (a: number, b: number, k: number) => a + k * (b - a);
  const fit = (top: number, bottom: number) => {
    let sum = 0;
    const at = (sums: Float32Array, y: number) => {
      const c = clamp(y, 0, ROWS - 0.001);
      return sums[c | 0] + (c - (c | 0)) * (sums[(c | 0) + 1] - sums[c | 0]);
    };
    const band = (bottom - top) / layout.length;
    layout.forEach(
      (sums, n) =>
        (sum += Math.sqrt(
          0.02 + Math.max(0, (at(sums, top + (n + 1) * band) - at(sums, top + n * band)) / band),
        )),
    );
    return band > 0 ? LAYOUT_GAIN * sum : 0;
  };
  const bottom = findEdge(rows, middle + 2, 1, box.bottom, SLACK_BOTTOM * size, down, y =>
    fit(box.top, y),
  );
  return {
    left: findEdge(
      columns,
      axis - 2,
      -1,
      mix(box.left, axis - width / 2, WIDTH_MEMORY),
      SLACK_SIDE * size,
      across,
    ),
    right: findEdge(
      columns,
      axis + 2,
      1,
      mix(box.right, axis + width / 2, WIDTH_MEMORY),
      SLACK_SIDE * size,
      across,
    ),
    top: findEdge(
      rows,
      middle - 2,
      -1,
      mix(box.top, bottom - size, HEIGHT_MEMORY),
      SLACK_TOP * size,
      down,
      y => fit(y, bottom),
    ),
    bottom,
  };
}
