import { WHOLE_FRAME } from '../../../src/analysis/geometry';
import {
  resamplePicture,
  type Orientation,
  type StoredFrame,
} from '../../../src/services/decoder/resamplePicture';

/** Three by two, interleaved with other values and padded, as decoders store planes. */
function frame(orientation: Orientation = { rotation: 0, mirrored: false }): StoredFrame {
  const data = Uint8Array.of(0, 10, 0, 20, 0, 30, 0, 0, 0, 40, 0, 50, 0, 60, 0, 0);
  const plane = { data, offset: 1, width: 3, height: 2, rowStride: 8, pixelStride: 2 };
  return { y: plane, u: plane, v: plane, orientation };
}

test.each([
  [0, false, [10, 20, 30, 40, 50, 60]],
  [90, false, [40, 10, 50, 20, 60, 30]],
  [180, false, [60, 50, 40, 30, 20, 10]],
  [270, false, [30, 60, 20, 50, 10, 40]],
  [0, true, [30, 20, 10, 60, 50, 40]],
  [90, true, [10, 40, 20, 50, 30, 60]],
] as const)('a turn of %i°, mirrored %s, comes out upright', (rotation, mirrored, expected) => {
  const [w, h] = rotation % 180 ? [2, 3] : [3, 2];
  const { y, u } = resamplePicture(frame({ rotation, mirrored }), WHOLE_FRAME, w, h);
  expect([...y]).toEqual(expected);
  expect([...u]).toEqual(expected);
});

test('shrinking averages, and enlarging blends', () => {
  expect([...resamplePicture(frame(), WHOLE_FRAME, 3, 1).y]).toEqual([25, 35, 45]);
  const firstColumn = { x: 0, y: 0, w: 1 / 3, h: 1 };
  expect([...resamplePicture(frame(), firstColumn, 1, 4).y]).toEqual([10, 18, 33, 40]);
});

test('what lies outside the frame repeats its edge', () => {
  const { y } = resamplePicture(frame(), { x: 2 / 3, y: -0.5, w: 1, h: 1 }, 3, 2);
  expect([...y]).toEqual([30, 30, 30, 30, 30, 30]);
});

test('levels apply to luma and chroma separately', () => {
  const picture = resamplePicture(
    { ...frame(), lumaLevels: { gain: 0.5, bias: 16 } },
    WHOLE_FRAME,
    3,
    2,
  );
  expect([picture.y[0], picture.u[0]]).toEqual([21, 10]);
});
