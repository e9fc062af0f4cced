import type { Grey } from './grey';

/** A pixel on an edge: its place, its brightness and its gradient per pixel. */
export interface Landmark {
  index: number;
  x: number;
  y: number;
  level: number;
  gx: number;
  gy: number;
}

/** One landmark a tile spreads them evenly, so that a dancer's many edges cannot outvote the room. */
const TILES = 170;
/** In grey levels over two pixels. A plainer tile gets no landmark. */
const MIN_GRADIENT = 6;

export function findLandmarks({ w, h, data }: Grey): Landmark[] {
  const tile = Math.max(4, Math.round(Math.sqrt((w * h) / TILES)));
  const landmarks: Landmark[] = [];
  for (let top = 2; top + tile < h - 1; top += tile) {
    for (let left = 2; left + tile < w - 1; left += tile) {
      let best = MIN_GRADIENT;
      let index = -1;
      // A tile's two diagonals meet any edge that crosses it.
      for (let k = 0; k < tile; k++) {
        const i = (top + k) * w + left + (k & 1 ? k : tile - 1 - k);
        const gx = data[i + 1] - data[i - 1];
        const gy = data[i + w] - data[i - w];
        const steepness = (gx < 0 ? -gx : gx) + (gy < 0 ? -gy : gy);
        if (steepness > best) {
          best = steepness;
          index = i;
        }
      }
      if (index < 0) continue;
      landmarks.push({
        index,
        x: (index % w) - w / 2,
        y: Math.floor(index / w) - h / 2,
        level: data[index],
        gx: (data[index + 1] - data[index - 1]) / 2,
        gy: (data[index + w] - data[index - w]) / 2,
      });
    }
  }
  return landmarks;
}
