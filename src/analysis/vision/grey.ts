import type { Rect, Size } from '../../types/geometry';
import type { FrameReader, VideoShape } from '../../types/media';

/** Brightness, row by row. */
export interface Grey {
  w: number;
  h: number;
  data: Uint8Array;
}

/** Leaves a sliver of a video enough pixels for the filters' borders. */
const MIN_SIDE = 16;
/** A prime, so that a sparse sample does not line up with the rows. */
const SPARSE_STEP = 37;

/** Reads `rect` of the held frame into about `area` square pixels. */
export async function readGrey(
  reader: FrameReader,
  video: VideoShape,
  rect: Rect,
  area: number,
): Promise<Grey> {
  const aspect = (rect.w * video.width) / (rect.h * video.height);
  const w = Math.max(MIN_SIDE, Math.round(Math.sqrt(area * aspect)));
  const h = Math.max(MIN_SIDE, Math.round(Math.sqrt(area / aspect)));
  return { w, h, data: (await reader.pixels(rect, w, h)).y };
}

/** Turns a rectangle in an image's pixels into frame space, where the image shows `shown`. */
export function toFrameSpace(rect: Rect, image: Size, shown: Rect): Rect {
  const [across, down] = [shown.w / image.w, shown.h / image.h];
  return {
    x: shown.x + rect.x * across,
    y: shown.y + rect.y * down,
    w: rect.w * across,
    h: rect.h * down,
  };
}

/** `rect` is in whole pixels, inside the image. */
export function cutOut(image: Grey, rect: Rect): Grey {
  const { w, h } = rect;
  if (w === image.w && h === image.h) return image;
  const data = new Uint8Array(w * h);
  for (let y = 0; y < h; y++) {
    const start = (rect.y + y) * image.w + rect.x;
    data.set(image.data.subarray(start, start + w), y * w);
  }
  return { w, h, data };
}

/** The value that `share` of the values lie below, or NaN for none. */
export function quantile(values: ArrayLike<number>, share: number): number {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(share * sorted.length))] ?? NaN;
}

/** The span of grey levels that holds nearly all of the image. */
export function contrastOf({ data }: Grey): number {
  const levels: number[] = [];
  for (let i = 0; i < data.length; i += SPARSE_STEP) levels.push(data[i]);
  return quantile(levels, 0.98) - quantile(levels, 0.02);
}

/** The differences across and down at a pixel that is not on the border, added up. */
export function steepnessAt({ w, data }: Grey, i: number): number {
  return Math.abs(data[i + 1] - data[i - 1]) + Math.abs(data[i + w] - data[i - w]);
}
