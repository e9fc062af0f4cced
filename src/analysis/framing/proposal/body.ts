import type { Rect, Size } from '../../../types/geometry';
import { centreOf, union } from '../../geometry';
import { findBlobs } from '../../vision/blobs';
import type { Marks } from '../../vision/change';

const MIN_CELL_MASS = 0.7;
const MIN_MASS = 5;
const POWER = 2;
const JOIN = 0.3;

export function findBody(outline: Marks, size: Size): Rect | null {
  const blobs = findBlobs(
    { ...outline, weights: outline.weights.map(v => v ** POWER) },
    size,
    MIN_CELL_MASS,
  );
  const merit = ({ box, mass }: (typeof blobs)[0]) =>
    mass * (1 - Math.abs(centreOf(box).x / size.w - 0.5));
  const [main, ...rest] = blobs.sort((a, b) => merit(b) - merit(a));
  if (!main || main.mass < MIN_MASS) return null;
  let body = main.box;
  for (const { box, mass } of rest) {
    const { x } = centreOf(box);
    const gap = Math.max(box.y - body.y - body.h, body.y - box.y - box.h);
    if (mass > 0.04 * main.mass && x > body.x && x < body.x + body.w && gap < JOIN * body.h)
      body = union(body, box);
  }
  return body;
}
