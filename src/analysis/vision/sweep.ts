import { movedLevel, type CameraMotion } from './cameraMotion';
import type { Grey } from './grey';

/** In shares of the image: the width that is judged at once, and rows near its top and bottom. */
const STRIP_WIDTH = 1 / 12;
const TOP_ROWS = [0.02, 0.05];
const BOTTOM_ROWS = TOP_ROWS.map(row => 1 - row);
const MIN_CHANGED_SHARE = 0.3;
/** What is near the lens is blurred and often plain, so a fainter change than usual counts. */
const FAINTNESS = 0.6;

/**
 * Gives a test of whether the image changed at both its top and its bottom around a column, as it
 * does where someone walks past the lens.
 */
export function sweptColumns(
  from: Grey,
  to: Grey,
  motion: CameraMotion,
  threshold: number,
): (column: number) => boolean {
  const { w, h, data } = from;
  const half = (STRIP_WIDTH * w) / 2;

  function changed(column: number, rows: number[]): boolean {
    let [count, changes] = [0, 0];
    for (const row of rows) {
      const y = Math.floor(row * h);
      for (let x = Math.max(0, Math.round(column - half)); x < Math.min(w, column + half); x++) {
        const change = data[y * w + x] - movedLevel(to, motion, x - w / 2, y - h / 2);
        if (Math.abs(change) > FAINTNESS * threshold) changes++;
        count++;
      }
    }
    return changes > MIN_CHANGED_SHARE * count;
  }

  return column => changed(column, TOP_ROWS) && changed(column, BOTTOM_ROWS);
}
