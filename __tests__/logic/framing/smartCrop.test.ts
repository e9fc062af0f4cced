import {
  intersection,
  lerp,
  lerpRect,
  overlapRatio,
  rectAround,
  union,
  WHOLE_FRAME,
} from '../../../src/analysis/geometry';
import { findSmartCrop } from '../../../src/analysis/framing/smartCrop';
import { Cancelled, createPacer } from '../../../src/analysis/pacer';
import type { Rect } from '../../../src/types/geometry';
import type { VideoInfo } from '../../../src/types/media';
import {
  BLUE,
  drawnReader,
  drawnVideo,
  figure,
  framed,
  layered,
  room,
  type Paint,
  type Scene,
} from '../../support/drawnReader';
import { DANCER, selfFilmed, solo, unhurried } from '../../support/danceScenes';

const cropOf = (video: VideoInfo, scene: Scene) =>
  findSmartCrop(drawnReader(video, scene), video, unhurried);
const SHORT = drawnVideo(3000);

/** The action holds all of `box`, and `box` fills at least `share` of it. */
function expectRound(action: Rect, box: Rect, share: number) {
  expect(overlapRatio(intersection(action, box), box)).toBeCloseTo(1, 5);
  expect(overlapRatio(action, box)).toBeGreaterThan(share);
}

function expectNear(actual: Rect, expected: Rect) {
  for (const key of ['x', 'y', 'w', 'h'] as const) {
    expect(Math.abs(actual[key] - expected[key])).toBeLessThan(0.02);
  }
}

describe('the action', () => {
  it('holds a dancer whole and close', async () => {
    const crop = await cropOf(SHORT, solo);
    expectRound(crop.action, DANCER, 0.4);
    expect(crop).toEqual({ picture: WHOLE_FRAME, action: crop.action });
  });

  it('holds both ends of a formation', async () => {
    const [left, right] = [
      { ...DANCER, x: 0.2 },
      { x: 0.7, y: 0.4, w: 0.08, h: 0.3 },
    ];
    const { action } = await cropOf(SHORT, t =>
      layered(room, figure(left, t), figure(right, t + 400, BLUE)),
    );
    expectRound(action, union(left, right), 0.55);
  });

  it('follows a small dancer across the floor', async () => {
    const from = { x: 0.3, y: 0.6, w: 0.04, h: 0.16 };
    const to = { ...from, x: 0.5 };
    const { action } = await cropOf(SHORT, t =>
      layered(room, figure(lerpRect(from, to, t / 3000), t)),
    );
    expectRound(action, union(from, lerpRect(from, to, 0.98)), 0.5);
  });

  it('is not widened by a shaking camera or flickering light', async () => {
    const { action } = await cropOf(SHORT, t => {
      const [dx, dy] = [0.03 * Math.sin(t / 300), 0.02 * Math.cos(t / 400)];
      const paint = layered((x, y) => room(x + dx, y + dy), figure(DANCER, t));
      const gain = 1 + 0.15 * Math.sin(t / 50);
      return (x, y) => [gain * paint(x, y)[0], 128, 128];
    });
    expectRound(action, DANCER, 0.35);
  });

  it('is not widened by someone who walks past the lens', async () => {
    const { action } = await cropOf(drawnVideo(8000), t => {
      const left = (t - 4000) / 600;
      return layered(solo(t), (x, y) =>
        x > left && x < left + 0.25 ? [room(x - left, y)[0] - 80, 128, 128] : null,
      );
    });
    expectRound(action, DANCER, 0.35);
  });

  it.each([
    ['nothing moves', SHORT, () => solo(0)],
    ['the clip is black', SHORT, () => () => [16, 128, 128] as const],
    ['there is one frame', drawnVideo(33), solo],
  ])('is the whole frame when %s', async (_, video, scene) => {
    expect(await cropOf(video, scene)).toEqual({ picture: WHOLE_FRAME, action: WHOLE_FRAME });
  });

  it.each([drawnVideo(400), drawnVideo(4000, 640, 360, 2), drawnVideo(1000, 120, 160)])(
    'holds the dancer in a $durationMs ms clip of $width×$height at $fps fps',
    async video => expectRound((await cropOf(video, solo)).action, DANCER, 0),
  );
});

describe('the picture', () => {
  const blurred =
    (t: number): Paint =>
    (x, y) => [70 + 25 * Math.sin(5 * x + 4 * y + t / 400), 128, 128];
  const chrome =
    (t: number): Paint =>
    (x, y) => {
      if (y > 0.1 && y < 0.12 && (x * 40) % 2 < 1) return [20, 128, 128];
      return y > 0.9 && y < 0.91 && x < t / 3000 ? [80, 90, 240] : [235, 128, 128];
    };

  it.each([
    ['black bars above and below', { x: 0, y: 0.3, w: 1, h: 0.4 }, undefined],
    ['one black bar', { x: 0.25, y: 0, w: 0.75, h: 1 }, undefined],
    ['black bars all round', { x: 0.1, y: 0.2, w: 0.5, h: 0.6 }, undefined],
    ['uneven blurred bars', { x: 0.15, y: 0, w: 0.5, h: 1 }, blurred],
    ['one blurred bar', { x: 0, y: 0, w: 1, h: 0.7 }, blurred],
    ['a screen’s text and progress bar', { x: 0, y: 0.25, w: 1, h: 0.45 }, chrome],
  ])('leaves out %s', async (_, picture, bars) => {
    const crop = await cropOf(drawnVideo(2000), t => framed(solo(t), picture, bars?.(t)));
    expectNear(crop.picture, picture);
    expectNear(intersection(crop.action, picture), crop.action);
  });

  it('keeps a plain wall that the dancer reaches into', async () => {
    const studio: Paint = (x, y) => (y < 0.45 ? [225, 128, 128] : room(x, y));
    const crop = await cropOf(SHORT, t => layered(studio, figure(DANCER, t)));
    expect(crop.picture).toEqual(WHOLE_FRAME);
  });
});

describe('the walk to the phone', () => {
  it.each([15_000, 180_000])('is left out of a %i ms take', async durationMs => {
    const { action, dancing } = await cropOf(drawnVideo(durationMs), selfFilmed(durationMs));
    expectRound(action, DANCER, 0.25);
    expect(dancing?.startMs).toBeGreaterThan(2000);
    expect(dancing?.startMs).toBeLessThan(5000);
    expect(dancing?.endMs).toBeLessThan(durationMs - 2000);
    expect(dancing?.endMs).toBeGreaterThan(durationMs - 5000);
  });

  it('is not confused with a dance that ends downstage', async () => {
    const boxAt = (t: number) => {
      const size = lerp(1, 1.6, t / 8000);
      return rectAround({ x: 0.5, y: 0.55 }, size * DANCER.w, size * DANCER.h);
    };
    const crop = await cropOf(drawnVideo(8000), t => layered(room, figure(boxAt(t), t)));
    expect(crop.dancing).toBeUndefined();
    expectRound(crop.action, boxAt(8000), 0.4);
  });
});

describe('the work', () => {
  it('is bounded for a three-hour clip', async () => {
    const video = drawnVideo(3 * 3600_000);
    const reader = drawnReader(video, solo);
    expectRound((await findSmartCrop(reader, video, unhurried)).action, DANCER, 0.25);
    expect(reader.work.decoded).toBeLessThan(2000);
  });

  it('decodes a short clip once', async () => {
    const reader = drawnReader(SHORT, solo);
    await findSmartCrop(reader, SHORT, unhurried);
    expect(reader.work.decoded).toBeLessThanOrEqual(90);
  });

  it('stops when it is cancelled', async () => {
    const reader = drawnReader(SHORT, solo);
    const pacer = createPacer(AbortSignal.abort(), async () => {});
    await expect(findSmartCrop(reader, SHORT, pacer)).rejects.toBeInstanceOf(Cancelled);
    expect(reader.work.decoded).toBe(0);
  });
});
