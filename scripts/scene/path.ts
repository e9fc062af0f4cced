import { clamp, lerp } from '../../src/analysis/geometry';
import type { Path, Spot } from './types';

/** Starts and stops gently as `share` goes from 0 to 1, and holds beyond them. */
export function ease(share: number): number {
  return (1 - Math.cos(Math.PI * clamp(share, 0, 1))) / 2;
}

/** A path that eases from each stop to the next. Stops are [seconds, spot], in time order. */
export function through(...stops: [number, Spot][]): Path {
  return tMs => {
    const next = stops.findIndex(([seconds]) => seconds * 1000 > tMs);
    if (next <= 0) return stops[next === 0 ? 0 : stops.length - 1][1];
    const [start, from] = stops[next - 1];
    const [end, to] = stops[next];
    const share = ease((tMs / 1000 - start) / (end - start));
    return {
      x: lerp(from.x, to.x, share),
      y: lerp(from.y, to.y, share),
      height: lerp(from.height, to.height, share),
    };
  };
}
