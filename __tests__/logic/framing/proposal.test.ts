import { proposeDancer } from '../../../src/analysis/framing/proposal';
import { findSmartCrop } from '../../../src/analysis/framing/smartCrop';
import { overlapRatio, WHOLE_FRAME } from '../../../src/analysis/geometry';
import type { SmartCrop } from '../../../src/types/framing';
import type { Rect } from '../../../src/types/geometry';
import type { TrackSeed } from '../../../src/types/tracking';
import { DANCER, selfFilmed, solo, unhurried } from '../../support/danceScenes';
import {
  drawnReader,
  drawnVideo,
  figure,
  framed,
  layered,
  room,
  type Scene,
} from '../../support/drawnReader';

const VIDEO = drawnVideo(15_000);
const UNCROPPED: SmartCrop = { picture: WHOLE_FRAME, action: WHOLE_FRAME };

const propose = (scene: Scene, atMs = 0, crop = UNCROPPED) =>
  proposeDancer(drawnReader(VIDEO, scene), VIDEO, atMs, crop, unhurried);
const cropOf = (scene: Scene) => findSmartCrop(drawnReader(VIDEO, scene), VIDEO, unhurried);
const fit = (seed: TrackSeed | null, box: Rect) => (seed ? overlapRatio(seed.box, box) : 0);

it('boxes the dancer where they are at the time asked', async () => {
  const boxAt = (t: number) => ({ ...DANCER, x: t / 10_000 });
  const seed = await propose(t => layered(room, figure(boxAt(t), t)), 5000);
  expect(seed?.tMs).toBeCloseTo(5000);
  expect(fit(seed, boxAt(5000))).toBeGreaterThan(0.7);
});

it('takes in legs that keep still', async () => {
  const waist = DANCER.y + 0.54 * DANCER.h;
  const seed = await propose(t => {
    const [moving, still] = [solo(t), solo(0)];
    return (x, y) => (y < waist ? moving : still)(x, y);
  });
  expect(fit(seed, DANCER)).toBeGreaterThan(0.6);
});

it('sees through a pan', async () => {
  const seed = await propose(t => layered((x, y) => room(x + t / 8000, y), figure(DANCER, t)));
  expect(fit(seed, DANCER)).toBeGreaterThan(0.6);
});

it.each([0.08, 0.75])('prefers the dancer at x = %f to a reflection in the middle', async x => {
  const dancer = { x, y: 0.3, w: 0.16, h: 0.6 };
  const reflection = { x: 0.44, y: 0.3, w: 0.12, h: 0.45 };
  const seed = await propose(t => layered(room, figure(reflection, t), figure(dancer, t)));
  expect(fit(seed, dancer)).toBeGreaterThan(0.6);
});

it('takes the middle one of three alike', async () => {
  const boxes = [0.2, DANCER.x, 0.66].map(x => ({ ...DANCER, x }));
  const seed = await propose(t => layered(room, ...boxes.map(box => figure(box, t))));
  expect(fit(seed, DANCER)).toBeGreaterThan(0.6);
});

it('finds a small dancer inside bars', async () => {
  const scene: Scene = t => framed(solo(t), { x: 0.5, y: 0.5, w: 0.4, h: 0.4 });
  const small = {
    x: 0.5 + 0.4 * DANCER.x,
    y: 0.5 + 0.4 * DANCER.y,
    w: 0.4 * DANCER.w,
    h: 0.4 * DANCER.h,
  };
  expect(fit(await propose(scene, 0, await cropOf(scene)), small)).toBeGreaterThan(0.6);
});

it('skips the walks to and from the phone', async () => {
  const scene = selfFilmed(VIDEO.durationMs);
  const crop = await cropOf(scene);
  for (const atMs of [0, VIDEO.durationMs]) {
    expect(fit(await propose(scene, atMs, crop), DANCER)).toBeGreaterThan(0.6);
  }
});

it('waits for a dancer who holds a pose', async () => {
  const seed = await propose(t => solo(Math.max(t, 1800)));
  expect(seed?.tMs).toBeGreaterThan(1000);
  expect(fit(seed, DANCER)).toBeGreaterThan(0.6);
});

it('answers at the very end of a clip', async () => {
  expect(fit(await propose(solo, VIDEO.durationMs), DANCER)).toBeGreaterThan(0.6);
});

it('gives up on an empty room after a few seconds', async () => {
  const reader = drawnReader(VIDEO, () => room);
  expect(await proposeDancer(reader, VIDEO, 0, UNCROPPED, unhurried)).toBeNull();
  expect(reader.work.decoded).toBeLessThan(4 * VIDEO.fps);
});

it('does not take a cut between empty rooms for a dancer', async () => {
  expect(await propose(t => (x, y) => room(t < 150 ? x : 3 - 1.3 * x, y))).toBeNull();
});
