import { WHOLE_FRAME } from '../../../src/analysis/geometry';
import { BLUE, figure, framed, layered, type Colour, type Scene } from '../../support/drawnReader';
import { between, expectFollowed, solo, standing, strolling, trackAll, type Path } from './rig';

function graded(scene: Scene, grade: (colour: Colour, tMs: number) => Colour): Scene {
  return tMs => {
    const paint = scene(tMs);
    return (x, y) => grade(paint(x, y), tMs);
  };
}

test.each<[string, (colour: Colour, tMs: number) => Colour]>([
  ['plain', colour => colour],
  ['grey', ([y]) => [y, 128, 128]],
  ['dim', ([y, u, v]) => [12 + y / 4, 96 + u / 4, 96 + v / 4]],
  ['flickering', ([y, u, v], tMs) => [y * (1 + 0.2 * Math.sin(tMs / 90)), u, v]],
])('follows a dancer across a %s room', async (_, grade) => {
  const { frames } = await trackAll(graded(solo(strolling), grade), strolling, 4000);
  expectFollowed(frames, strolling);
  expect(frames.some(frame => frame.cut)).toBe(false);
});

test('keeps the height of a small dancer', async () => {
  const path: Path = tMs => standing(0.5 + 0.1 * Math.sin(tMs / 1500), 0.14);
  const { frames } = await trackAll(solo(path), path, 12_000);
  for (const { box } of frames) expect(Math.abs(box.h / 0.14 - 1)).toBeLessThan(0.1);
});

test('grows with a dancer who comes nearer', async () => {
  const path: Path = tMs => standing(0.5, 0.25 + tMs / 16_000, 0.6 + tMs / 24_000);
  const { frames } = await trackAll(solo(path), path, 7000);
  expectFollowed(between(frames, 6000), path);
});

test('holds the box through a long pose', async () => {
  const frozen: Scene = tMs => solo(strolling)(Math.min(tMs, 1000));
  const { frames } = await trackAll(frozen, strolling, 8000);
  expectFollowed(between(frames, 7000), () => strolling(1000));
});

test('tightens a box that was drawn too large', async () => {
  const seed = { tMs: 0, box: { x: 0.21, y: 0.34, w: 0.2, h: 0.52 } };
  const { frames } = await trackAll(solo(strolling), strolling, 4000, { seed });
  expectFollowed(between(frames, 2000), strolling);
});

test('stays on the dancer while the camera pans and shakes', async () => {
  const pan = (tMs: number) => tMs / 15_000 + 0.01 * Math.sin(tMs / 200);
  const scene: Scene = tMs => {
    const paint = solo(strolling)(tMs);
    return (x, y) => paint(x + pan(tMs), y);
  };
  const path: Path = tMs => ({ ...strolling(tMs), x: strolling(tMs).x - pan(tMs) });
  const { frames } = await trackAll(scene, path, 4000);
  expectFollowed(frames, path);
});

const PILLARBOX = { x: 0.25, y: 0, w: 0.5, h: 1 };

test.each([
  ['known', PILLARBOX],
  ['unknown', WHOLE_FRAME],
])('works beside bars that are %s', async (_, picture) => {
  const inner: Path = tMs => ({ x: 0.04 + tMs / 30_000, y: 0.4, w: 0.22, h: 0.4 });
  const path: Path = tMs => ({ ...inner(tMs), x: 0.25 + inner(tMs).x / 2, w: 0.11 });
  const { frames } = await trackAll(tMs => framed(solo(inner)(tMs), PILLARBOX), path, 3000, {
    picture,
  });
  expectFollowed(frames, path);
});

test.each([
  ['another costume', BLUE],
  ['the same costume', undefined],
])('keeps to the dancer when someone in %s crosses in front', async (_, shirt) => {
  const other: Path = tMs => standing(0.75 - tMs / 14_000);
  const scene: Scene = tMs => layered(solo(strolling)(tMs), figure(other(tMs), tMs + 400, shirt));
  const { frames } = await trackAll(scene, strolling, 6500);
  expectFollowed(between(frames, 5500), strolling);
});
