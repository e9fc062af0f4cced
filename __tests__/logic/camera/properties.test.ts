import * as fc from 'fast-check';
import { seededRandom } from '../../../scripts/scene/random';
import {
  CAMERA_LOOK_AHEAD_MS,
  type CameraOptions,
  type CameraStyle,
  planCamera,
  planRange,
  viewAt,
} from '../../../src/analysis/framing/camera';
import { viewAround, viewAspect, zoomOf } from '../../../src/analysis/framing/view';
import { clamp, WHOLE_FRAME } from '../../../src/analysis/geometry';
import type { TrackFrame } from '../../../src/types/tracking';
import { distance, film, holds, OPTIONS, standing, times, track, VIDEO } from './rig';

const SECONDS = 60;
const RUNS = { seed: 6, numRuns: 15 };

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

/** A random walk of the dancer's place and size, with losses, cuts, stray boxes and gaps. */
function wildTrack(seed: number): TrackFrame[] {
  const random = seededRandom(seed);
  let [x, h, feet, lost, tracked] = [random(), 0.02 + random(), random(), false, true];
  return times(0, SECONDS).flatMap(s => {
    const cut = random() < 0.005;
    const stride = cut || random() < 0.01 ? 1 : 0.04;
    const wander = (value: number) => clamp(value + stride * (random() - 0.5), 0.01, 1.1);
    [x, h, feet] = [wander(x), wander(h), wander(feet)];
    if (random() < (lost ? 0.03 : 0.01)) lost = !lost;
    if (random() < (tracked ? 0.003 : 0.02)) tracked = !tracked;
    const frame = { tMs: s * 1000, box: standing(x, h, feet), confidence: lost ? 0.1 : 0.9, cut };
    return tracked ? [frame] : [];
  });
}

const tracks = fc.integer().map(wildTrack);
const moments = fc.integer({ min: 0, max: SECONDS * 1000 });

const optionSets = fc
  .record({
    kind: fc.constantFrom('autoZoom', 'focus', 'follow'),
    share: between(0.25, 0.85),
    zoom: between(0.5, 12),
    portrait: fc.boolean(),
    pane: fc.record({ w: between(200, 900), h: between(200, 900) }),
    picture: fc.constantFrom(WHOLE_FRAME, { x: 0, y: 0.34, w: 1, h: 0.32 }),
    maxZoom: fc.constantFrom(3, 8),
  })
  .map(({ kind, share, zoom, portrait, pane, picture, maxZoom }): CameraOptions => {
    const video = portrait ? { ...VIDEO, width: 720, height: 1280 } : VIDEO;
    const rest = viewAround({ x: 0.4, y: 0.5 }, zoom, video, pane);
    const style: CameraStyle = { kind, share, home: rest };
    return { style, video, pane, picture, rest, maxZoom };
  });

it('gives undistorted views within the zoom range, whatever the track', () => {
  const property = fc.property(tracks, optionSets, (frames, options) => {
    const { video, pane, maxZoom } = options;
    const views = times(-1, SECONDS + 6, 7).map(film(frames, options));
    const zooms = views.map(view => zoomOf(view, video, pane));
    expect(Math.min(...zooms)).toBeGreaterThan(1 - 1e-9);
    expect(Math.max(...zooms)).toBeLessThan(maxZoom + 1e-9);
    expect(views.every(view => Number.isFinite(view.x + view.y))).toBe(true);
    const stretch = views.map(view => Math.abs(view.w / view.h - viewAspect(video, pane)));
    expect(Math.max(...stretch)).toBeLessThan(1e-9);
  });
  fc.assert(property, RUNS);
});

it('never shows black when the resting view shows none', () => {
  const property = fc.property(tracks, frames => {
    const views = times(0, SECONDS, 7).map(film(frames));
    expect(views.filter(view => !holds(WHOLE_FRAME, view))).toEqual([]);
  });
  fc.assert(property, RUNS);
});

it('gives the same view whichever range holds the moment', () => {
  const property = fc.property(tracks, optionSets, moments, (frames, options, tMs) => {
    const whole = film(frames, options);
    const range = planRange(tMs);
    const path = planCamera(frames, options, range);
    for (const s of times(range.fromMs / 1000, range.toMs / 1000, 4)) {
      expect(distance(viewAt(path, s * 1000), whole(s))).toBeLessThan(1e-9);
    }
  });
  fc.assert(property, RUNS);
});

it('does not change a view when frames beyond the look-ahead arrive', () => {
  const property = fc.property(tracks, optionSets, (frames, options) => {
    const whole = film(frames, options);
    for (const s of times(0.3, SECONDS, 0.37)) {
      const tMs = s * 1000;
      const soFar = frames.filter(frame => frame.tMs <= tMs + CAMERA_LOOK_AHEAD_MS);
      const path = planCamera(soFar, options, { fromMs: tMs, toMs: tMs });
      expect(distance(viewAt(path, tMs), whole(s))).toBeLessThan(1e-9);
    }
  });
  fc.assert(property, RUNS);
});

it('reads only a stretch of an hour-long track', () => {
  let reads = 0;
  const frames = new Proxy(
    track(0, 3600, s => standing(0.5 + 0.2 * Math.sin(s))),
    { get: (all, key, proxy) => (reads++, Reflect.get(all, key, proxy)) },
  );
  const view = viewAt(planCamera(frames, OPTIONS, planRange(3_000_000)), 3_000_000);
  expect(holds(view, standing(0.5 + 0.2 * Math.sin(3000)))).toBe(true);
  expect(reads).toBeLessThan(1000);
});

it('rests when nothing is tracked', () => {
  expect(distance(film([])(3), OPTIONS.rest)).toBeLessThan(1e-9);
});
