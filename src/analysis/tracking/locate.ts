import type { Body } from './body';
import { cellsWithin, COLUMNS, WHOLE_GRID } from './grid';

const TRUNK = 0.25;
const FLANK = 0.2;
const STEP = 0.2;
const PULL = 0.1;
const MOMENTUM = 0.5;

export interface Sighting {
  axis: number;
  /** The mean evidence on the trunk. */
  strength: number;
}

export function locate(evidence: Float32Array, body: Body, doubt: number, usual: number): Sighting {
  const { top, bottom } = cellsWithin(body.box, WHOLE_GRID);
  const columns = new Float32Array(COLUMNS);
  for (let x = 0; x < COLUMNS; x++) {
    let sum = 0;
    for (let i = top * COLUMNS + x; i < bottom * COLUMNS; i += COLUMNS) sum += evidence[i];
    columns[x] = sum / Math.max(1, bottom - top);
  }
  const sigma = TRUNK * body.width;
  const reach = Math.ceil(3 * sigma);
  const kernel = Array.from({ length: reach + 1 }, (_, d) => Math.exp(-0.5 * (d / sigma) ** 2));
  const wide = Array.from({ length: reach + 1 }, (_, d) => Math.exp(-0.5 * (d / sigma - 2) ** 2));
  const kernelSum = 2 * kernel.reduce((a, b) => a + b);
  const wideSum = 2 * wide.reduce((a, b) => a + b);
  const expected = body.axis + MOMENTUM * body.speed;
  let best = { axis: expected, strength: 0 };
  let bestScore = -Infinity;
  for (let x = 0; x <= COLUMNS; x++) {
    let [core, flank] = [0, 0];
    for (let d = 0; d <= reach; d++) {
      const both = (x + d < COLUMNS ? columns[x + d] : 0) + (x - d > 0 ? columns[x - d - 1] : 0);
      core += kernel[d] * both;
      flank += wide[d] * both;
    }
    const strength = core / kernelSum;
    const off = (x - expected) / (STEP * body.size * doubt);
    const score = strength - (FLANK * flank) / wideSum - PULL * usual * off * off;
    if (score > bestScore) [bestScore, best] = [score, { axis: x, strength }];
  }
  return best;
}
