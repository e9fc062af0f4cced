import { ease } from '../../../scripts/scene/path';
import { seededRandom } from '../../../scripts/scene/random';
import { viewAround } from '../../../src/analysis/framing/view';
import { centreOf, lerp } from '../../../src/analysis/geometry';
import type { Rect } from '../../../src/types/geometry';
import { cutAt, distance, film, holds, PANE, REST, standing, times, track, VIDEO } from './rig';

type Dance = (s: number) => Rect;

const during = (s: number, from: number, to: number) => s >= from && s < to;
const dash: Dance = s => standing(lerp(0.25, 0.7, ease((s - 10) / 2.5)));

/** The furthest that the view gets from where it was at `from`, in view heights. */
function travel(view: Dance, from: number, to: number): number {
  return Math.max(...times(from, to).map(s => distance(view(s), view(from)))) / view(from).h;
}

const largestStep = (view: Dance, to: number) =>
  Math.max(...times(0, to, 30).map(s => distance(view(s), view(s + 1 / 30))));

const momentsCutOff = (view: Dance, dance: Dance, to: number) =>
  times(0, to, 30).filter(s => !holds(view(s), dance(s)));

describe('the camera must not move', () => {
  const random = seededRandom(1);
  const jitter = () => 0.016 * (random() - 0.5);
  it.each<[string, (s: number) => Rect | null]>([
    ['for a dancer who stays in place', () => standing(0.5)],
    ['for a crouch', s => standing(0.5, during(s, 9, 12) ? 0.09 : 0.16)],
    ['for raised arms', s => standing(0.5, during(s, 9, 12) ? 0.21 : 0.16)],
    ['for a jump', s => standing(0.5, 0.16, during(s, 9, 9.5) ? 0.54 : 0.6)],
    ['for steps from side to side', s => standing(0.5 + 0.025 * Math.sin(3 * s))],
    ['for noisy boxes', () => standing(0.5 + jitter(), 0.16 + jitter(), 0.6 + jitter())],
    ['for a box that is briefly elsewhere', s => standing(during(s, 9, 9.4) ? 0.9 : 0.5)],
    ['for a box that is briefly huge', s => standing(0.5, during(s, 9, 9.4) ? 0.55 : 0.16)],
    ['while the dancer is hidden for 3 s', s => (during(s, 9, 12) ? null : standing(0.5))],
  ])('%s', (_, dance) => {
    expect(travel(film(track(0, 17, dance)), 0, 17)).toBeLessThan(1e-9);
  });

  it('over a minute and a half of standing', () => {
    expect(travel(film(track(0, 90, () => standing(0.5))), 0, 90)).toBeLessThan(1e-9);
  });

  it('for a cut that leaves the dancer where they were', () => {
    const frames = track(0, 17, s => (during(s, 9, 11) ? null : standing(0.5)));
    expect(travel(film(cutAt(frames, 9)), 0, 17)).toBeLessThan(1e-9);
  });
});

describe('Auto-Zoom', () => {
  it.each([0.25, 0.4, 0.8])('opens on the dancer at %d of the pane', share => {
    const view = film(
      track(0, 5, () => standing(0.4)),
      { style: { kind: 'autoZoom', share } },
    )(0);
    expect(0.16 / view.h).toBeCloseTo(share);
    expect(centreOf(view).x).toBeCloseTo(0.4);
  });

  it('adds no bars for a dancer who fills the picture', () => {
    const picture = { x: 0, y: 0.2, w: 1, h: 0.6 };
    const view = film(
      track(0, 5, () => standing(0.5, 0.5, 0.75)),
      { picture },
    )(2);
    expect([view.y, view.h]).toEqual([expect.closeTo(0.2), expect.closeTo(0.6)]);
  });

  it('starts before a dash, keeps the dancer in, and comes to rest', () => {
    const view = film(track(0, 40, dash));
    expect(travel(view, 0, 6)).toBeLessThan(1e-9);
    expect(view(10).x - view(0).x).toBeGreaterThan(0.05 * view(0).w);
    expect(momentsCutOff(view, dash, 40)).toEqual([]);
    expect(travel(view, 25, 40)).toBeLessThan(1e-9);
    expect(Math.abs(centreOf(view(25)).x - 0.7)).toBeLessThan(0.1 * view(25).w);
  });

  it.each([
    ['comes nearer', 0.14, 0.3],
    ['goes away', 0.3, 0.14],
  ])('keeps the size of a dancer who %s', (_, from, to) => {
    const height = (s: number) => lerp(from, to, ease((s - 5) / 8));
    const view = film(track(0, 20, s => standing(0.5, height(s), 0.4 + height(s))));
    for (const s of times(0, 20)) expect(Math.abs(height(s) / view(s).h - 0.4)).toBeLessThan(0.07);
  });

  it('cuts where the video cuts, with no move before or after', () => {
    const dance: Dance = s => (s < 8 ? standing(0.25) : standing(0.7, 0.3, 0.7));
    const view = film(cutAt(track(0, 16, dance), 8));
    expect(travel(view, 0, 7.93)).toBeLessThan(1e-9);
    expect(travel(view, 8, 16)).toBeLessThan(1e-9);
    expect(dance(8).h / view(8).h).toBeCloseTo(0.4);
  });

  it.each([[[8, 10]], [[10]]])(
    'does not jump when a passer-by covers the lens: cuts at %j',
    cuts => {
      const dance = (s: number) => (during(s, 8, 10) ? null : standing(s < 8 ? 0.4 : 0.55));
      const view = film(cuts.reduce((frames, s) => cutAt(frames, s), track(0, 16, dance)));
      expect(largestStep(view, 16)).toBeLessThan(0.01);
      expect(holds(view(10), standing(0.55))).toBe(true);
    },
  );

  it('cuts to the resting view when the new shot has no dancer', () => {
    const view = film(
      cutAt(
        track(0, 16, s => (s < 8 ? standing(0.25) : null)),
        8,
      ),
    );
    expect(distance(view(8), REST)).toBeLessThan(1e-9);
  });

  it('eases out when the dancer is lost, ignores a glimmer, and is back when they are', () => {
    const dance = (s: number) => (s < 5 || s >= 15 || during(s, 10, 10.1) ? standing(0.3) : null);
    const view = film(track(0, 20, dance));
    expect(travel(view, 0, 5.5)).toBeLessThan(1e-9);
    for (const s of times(9, 13)) expect(distance(view(s), REST)).toBeLessThan(1e-9);
    expect(0.16 / view(15).h).toBeCloseTo(0.4);
    expect(largestStep(view, 20)).toBeLessThan(0.02);
  });

  it('rests before a track that starts mid-clip, and in a gap between two tracks', () => {
    const view = film([
      ...track(10, 20, () => standing(0.3)),
      ...track(50, 60, () => standing(0.7)),
    ]);
    for (const s of [0, 8, 25, 47, 70]) expect(distance(view(s), REST)).toBeLessThan(1e-9);
    expect(centreOf(view(10)).x).toBeCloseTo(0.3);
    expect(centreOf(view(50)).x).toBeCloseTo(0.7);
  });
});

describe('Focus', () => {
  const style = { kind: 'focus' } as const;

  it('is tight, and keeps a travelling dancer whole', () => {
    const dance: Dance = s => standing(lerp(0.25, 0.7, ease((s - 5) / 5)), 0.3);
    const view = film(track(0, 15, dance), { style });
    expect(0.3 / view(1).h).toBeCloseTo(0.8, 1);
    expect(momentsCutOff(view, dance, 15)).toEqual([]);
  });

  it('makes room for hands held high', () => {
    const dance: Dance = s => standing(0.5, during(s, 8, 10) ? 0.41 : 0.3, 0.7);
    expect(momentsCutOff(film(track(0, 15, dance), { style }), dance, 15)).toEqual([]);
  });
});

describe('following', () => {
  const home = viewAround({ x: 0.3, y: 0.5 }, 3, VIDEO, PANE);
  const style = { kind: 'follow', home } as const;

  it('stays home while the dancer is inside, however near the edge, and when they are lost', () => {
    const view = film(
      track(0, 20, s => (s < 10 ? standing(home.x + 0.022) : null)),
      { style },
    );
    for (const s of times(0, 20)) expect(distance(view(s), home)).toBeLessThan(1e-6);
  });

  it('pans at the same zoom after a dancer who leaves, and returns with them', () => {
    const dance: Dance = s => dash(Math.min(s, 30 - s));
    const view = film(track(0, 40, dance), { style });
    expect(momentsCutOff(view, dance, 40)).toEqual([]);
    expect(view(15).h).toBeCloseTo(home.h);
    expect(distance(view(35), home)).toBeLessThan(1e-3);
  });

  it('leaves a close-up of the feet alone', () => {
    const feet = viewAround({ x: 0.5, y: 0.75 }, 6, VIDEO, PANE);
    const view = film(
      track(0, 9, () => standing(0.5, 0.7, 0.9)),
      { style: { ...style, home: feet } },
    );
    expect(distance(view(5), feet)).toBeLessThan(1e-6);
  });
});
