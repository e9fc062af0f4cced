import { WHOLE_FRAME } from '../../../src/analysis/geometry';
import { createFrameReader } from '../../../src/services/decoder/frameReader';

const FRAME_MS = 40;
const KEYFRAME_MS = 2000;
const DURATION_MS = 60_000;

function rig() {
  const codec = { decoded: 0, failures: 0 };
  const keyframeBefore = (ms: number) =>
    Math.floor(Math.min(Math.max(0, ms), DURATION_MS - 1) / KEYFRAME_MS) * KEYFRAME_MS;
  let nextMs = NaN;
  const reader = createFrameReader({
    keyframeBefore: async ms => keyframeBefore(ms),
    async start(ms) {
      nextMs = keyframeBefore(ms);
    },
    async next(minMs) {
      if (codec.failures-- > 0) throw new Error('The codec was reclaimed');
      while (nextMs < DURATION_MS) {
        const ms = nextMs;
        nextMs += FRAME_MS;
        codec.decoded++;
        if (ms >= minMs) return ms;
      }
      return null;
    },
    pixels: () => Promise.reject(new Error('The frame is gone')),
    close: async () => {},
  });
  return { reader, codec };
}

test('each advance gives a new frame, and null from the end on', async () => {
  const { reader } = rig();
  const times = [];
  for (const minMs of [0, 0, 100, 50, 59_960, 0, 0]) times.push(await reader.advance(minMs));
  expect(times).toEqual([0, 40, 120, 160, 59_960, null, null]);
});

test('a seek goes to the keyframe before, also back from the end, and decodes nothing before it', async () => {
  const { reader, codec } = rig();
  await reader.advance(DURATION_MS);
  codec.decoded = 0;
  await reader.seek(5000);
  expect(await reader.advance(0)).toBe(4000);
  expect(codec.decoded).toBe(1);
});

test('a long advance skips by keyframes', async () => {
  const { reader, codec } = rig();
  await reader.advance(0);
  expect(await reader.advance(50_030)).toBe(50_040);
  expect(codec.decoded).toBe(3);
});

test('a decoder that is taken away starts again where it was', async () => {
  const { reader, codec } = rig();
  await reader.advance(1000);
  codec.failures = 1;
  expect(await reader.advance(0)).toBe(1040);
});

test('a decoder that keeps failing is reported, and holds no frame', async () => {
  const { reader, codec } = rig();
  await reader.advance(1000);
  codec.failures = 2;
  await expect(reader.advance(0)).rejects.toMatchObject({ reason: 'decodeFailed' });
  await expect(reader.pixels(WHOLE_FRAME, 1, 1)).rejects.toMatchObject({
    detail: 'no frame is held',
  });
});
