import { BENCH_SCENES } from '../../../scripts/scene/benchScenes';
import { dancerBox } from '../../../scripts/scene/dancer';
import { createPainter } from '../../../scripts/scene/render';
import { isTakeTop, TAKE } from '../../../scripts/scene/sample';
import { union } from '../../../src/analysis/geometry';
import { cutAt, film, holds, times, track } from './rig';

it('has a small dancer who crosses the floor in the sample’s take', () => {
  const boxes = times(0, TAKE.durationMs / 1000, 4).map(s => dancerBox(TAKE, s * 1000));
  expect(Math.max(...boxes.map(box => box.h))).toBeLessThan(0.2);
  expect(boxes.reduce(union).w).toBeGreaterThan(TAKE.picture.w / 2);
});

it.each([0, 11_000, 23_000])('paints the take’s top inside the true box only, at %d ms', tMs => {
  const { width, height } = TAKE;
  const pixels = createPainter(TAKE)(tMs).data();
  const top = [];
  for (let i = 0; i < width * height; i++) {
    if (isTakeTop(pixels[4 * i], pixels[4 * i + 1], pixels[4 * i + 2])) {
      top.push({
        x: ((i % width) + 0.5) / width,
        y: (Math.floor(i / width) + 0.5) / height,
        w: 0,
        h: 0,
      });
    }
  }
  expect(top.length).toBeGreaterThan(300);
  expect(holds(dancerBox(TAKE, tMs), top.reduce(union))).toBe(true);
});

it.each(BENCH_SCENES.filter(({ tags }) => tags.includes('cut')))(
  'films $id whole and near 40%',
  ({ scene }) => {
    const seconds = scene.durationMs / 1000;
    const truth = track(0, seconds, s => dancerBox(scene, s * 1000), 5);
    const frames = scene.angles.slice(1).reduce((all, a) => cutAt(all, a.fromMs / 1000), truth);
    const view = film(frames, { picture: scene.picture });
    expect(truth.filter(({ tMs, box }) => !holds(view(tMs / 1000), box))).toEqual([]);
    const sized = truth.filter(({ tMs, box }) => Math.abs(box.h / view(tMs / 1000).h - 0.4) < 0.08);
    expect(sized.length / truth.length).toBeGreaterThan(0.9);
  },
);
