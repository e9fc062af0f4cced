import { clamp } from '../../analysis/geometry';
import type { Rect } from '../../types/geometry';
import type { Picture } from '../../types/media';

/** Samples along each axis of one output pixel. Colour is stored at half size, so it needs half. */
const LUMA_TAPS = 4;
const CHROMA_TAPS = 2;

/** One colour component as a decoder stores it. Offsets and strides count elements of `data`. */
export interface Plane {
  data: Uint8Array | Uint16Array;
  offset: number;
  width: number;
  height: number;
  rowStride: number;
  pixelStride: number;
}

/** How stored pixels are set upright: turned clockwise by `rotation` degrees, then mirrored. */
export interface Orientation {
  rotation: 0 | 90 | 180 | 270;
  mirrored: boolean;
}

/** A stored value becomes `value × gain + bias`. */
export interface Levels {
  gain: number;
  bias: number;
}

const UNCHANGED: Levels = { gain: 1, bias: 0 };

/** One upright axis, as a walk through the stored plane. */
interface Axis {
  length: number;
  stride: number;
  reversed: boolean;
}

function uprightAxes(plane: Plane, { rotation, mirrored }: Orientation): [Axis, Axis] {
  const alongRow = { length: plane.width, stride: plane.pixelStride };
  const downColumn = { length: plane.height, stride: plane.rowStride };
  const [across, down] = rotation % 180 === 0 ? [alongRow, downColumn] : [downColumn, alongRow];
  return [
    { ...across, reversed: (rotation === 90 || rotation === 180) !== mirrored },
    { ...down, reversed: rotation >= 180 },
  ];
}

/**
 * Where each of `count` output pixels takes its samples along an axis. They spread over at least
 * one stored pixel, so that enlarging blends neighbours.
 */
function tapOffsets(axis: Axis, start: number, span: number, count: number, taps: number) {
  const step = (span * axis.length) / count;
  const spread = Math.max(1, step);
  return Int32Array.from({ length: count * taps }, (_, i) => {
    const centre = start * axis.length + (Math.floor(i / taps) + 0.5) * step;
    const at = centre + (((i % taps) + 0.5) / taps - 0.5) * spread;
    const index = clamp(Math.floor(at), 0, axis.length - 1);
    return (axis.reversed ? axis.length - 1 - index : index) * axis.stride;
  });
}

/** A decoded frame, before it is set upright. */
export interface StoredFrame {
  y: Plane;
  u: Plane;
  v: Plane;
  orientation: Orientation;
  /** What brings the planes to 8-bit video range, if they are not in it. */
  lumaLevels?: Levels;
  chromaLevels?: Levels;
}

/** `FrameReader.pixels` over a decoder's own planes. The phone decoders sample in the same way. */
export function resamplePicture(frame: StoredFrame, rect: Rect, w: number, h: number): Picture {
  function resample(plane: Plane, taps: number, levels = UNCHANGED): Uint8Array {
    const [across, down] = uprightAxes(plane, frame.orientation);
    const columns = tapOffsets(across, rect.x, rect.w, w, taps);
    const rows = tapOffsets(down, rect.y, rect.h, h, taps);
    const { data, offset } = plane;
    const gain = levels.gain / (taps * taps);
    const bias = levels.bias + 0.5;
    const out = new Uint8Array(w * h);
    const sums = new Int32Array(w);
    for (let y = 0; y < h; y++) {
      sums.fill(0);
      for (let tap = y * taps; tap < (y + 1) * taps; tap++) {
        const row = offset + rows[tap];
        for (let x = 0, column = 0; x < w; x++) {
          let sum = 0;
          for (const end = column + taps; column < end; column++)
            sum += data[row + columns[column]];
          sums[x] += sum;
        }
      }
      for (let x = 0; x < w; x++) out[y * w + x] = sums[x] * gain + bias;
    }
    return out;
  }

  return {
    w,
    h,
    y: resample(frame.y, LUMA_TAPS, frame.lumaLevels),
    u: resample(frame.u, CHROMA_TAPS, frame.chromaLevels),
    v: resample(frame.v, CHROMA_TAPS, frame.chromaLevels),
  };
}
