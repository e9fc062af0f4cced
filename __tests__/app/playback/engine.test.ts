import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { SPEEDS } from '../../../src/constants/limits';
import { clipOf, openRig, wait, type Rig } from '../../support/playbackRig';

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

const timing = fc.record({
  loadMs: fc.integer({ min: 0, max: 400 }),
  seekMs: fc.integer({ min: 5, max: 250 }),
  startMs: fc.integer({ min: 0, max: 90 }),
  skew: fc.constantFrom(0.998, 1, 1.002),
});
const position = fc.integer({ min: 10_000, max: 60_000 });
const action = fc.oneof(
  fc.constantFrom<(rig: Rig) => unknown>(
    rig => rig.engine.toggle(),
    rig => rig.engine.step(1),
    rig => rig.engine.step(-1),
    rig => rig.engine.realign(),
    rig => rig.set({ sound: 'A' }),
    rig => rig.set({ sound: 'B' }),
    rig => rig.a.stall(600),
    rig => rig.b.stall(600),
  ),
  position.map(ms => (rig: Rig) => rig.engine.seek(ms)),
  position.map(ms => async (rig: Rig) => {
    rig.engine.beginScrub();
    rig.engine.scrub(ms - 500);
    await wait(30);
    rig.engine.endScrub(ms);
  }),
  fc.integer({ min: -5000, max: 5000 }).map(offsetMs => (rig: Rig) => rig.set({ offsetMs })),
  fc.constantFrom(...SPEEDS).map(speed => (rig: Rig) => rig.set({ speed })),
);
const history = fc.array(fc.tuple(action, fc.nat(700)), { maxLength: 8 });

function afterAnyHistory(check: (rig: Rig) => Promise<void>): Promise<void> {
  const property = fc.asyncProperty(timing, timing, history, async (timingA, timingB, steps) => {
    const rig = await openRig({ timingA, timingB, startMs: 20_000 });
    rig.engine.play();
    for (const [act, pauseMs] of steps) {
      await act(rig);
      await wait(pauseMs);
    }
    await check(rig);
  });
  return fc.assert(property, { seed: 4, numRuns: 40 });
}

describe('whatever the user and the players did', () => {
  it('plays B within 10 ms of A plus the offset', () =>
    afterAnyHistory(async rig => {
      rig.engine.play();
      await wait(2500);
      expect([rig.a.playing, rig.b.playing]).toEqual([true, true]);
      expect(rig.gapMs()).toBeLessThanOrEqual(10);
      expect(Math.abs(rig.engine.positionMs() - rig.a.shownMs)).toBeLessThan(5);
    }));

  it('rests A in the middle of a frame, and B at that plus the offset', () =>
    afterAnyHistory(async rig => {
      rig.engine.pause();
      await wait(1500);
      expect([rig.a.playing, rig.b.playing]).toEqual([false, false]);
      expect(Math.abs((rig.a.shownMs % 40) - 20)).toBeLessThanOrEqual(1);
      expect(rig.gapMs()).toBeLessThanOrEqual(1);
    }));
});

describe('the lock', () => {
  it.each(SPEEDS)('closes a late start at %s× in a second, without a seek', async speed => {
    const rig = await openRig({ speed, timingB: { startMs: 110 } });
    const { seeks } = rig.b.counts;
    rig.engine.play();
    await wait(1000);
    expect(rig.gapMs()).toBeLessThanOrEqual(10);
    expect(rig.b.counts.seeks).toBe(seeks);
  });

  it.each(['A', 'B'] as const)('trims only the silent player when %s is heard', async sound => {
    const rig = await openRig({ sound, speed: 0.5, timingB: { startMs: 110 } });
    const [heard, silent] = sound === 'A' ? [rig.a, rig.b] : [rig.b, rig.a];
    rig.engine.play();
    await wait(260);
    expect([heard.muted, heard.playbackRate, heard.preservesPitch]).toEqual([false, 0.5, true]);
    expect(silent.muted).toBe(true);
    expect(silent.playbackRate).not.toBe(0.5);
  });

  it('holds B on its first frame, joins on time, and holds its last', async () => {
    const rig = await openRig({ b: clipOf('b', 3000, 50), offsetMs: -2000 });
    rig.engine.play();
    await wait(1900);
    expect([rig.b.shownMs, rig.b.playing]).toEqual([0, false]);
    await wait(200);
    expect(rig.gapMs()).toBeLessThanOrEqual(25);
    await wait(4000);
    expect([rig.a.playing, rig.b.playing]).toEqual([true, false]);
    expect(rig.b.shownMs).toBeGreaterThan(2980);
    rig.engine.seek(3000);
    await wait(1000);
    expect(rig.gapMs()).toBeLessThanOrEqual(10);
  });

  it('follows a dragged offset without interrupting A', async () => {
    const rig = await openRig();
    rig.engine.play();
    const { seeks } = rig.a.counts;
    for (let offsetMs = 0; offsetMs <= 4000; offsetMs += 50) {
      rig.set({ offsetMs });
      await wait(16);
    }
    await wait(1300);
    expect(rig.gapMs()).toBeLessThanOrEqual(10);
    expect([rig.a.counts.seeks, rig.b.counts.abandonedSeeks]).toEqual([seeks, 0]);
  });

  it('reads Android’s position only four times a second', async () => {
    const rig = await openRig();
    rig.engine.play();
    const { readings } = rig.a.counts;
    await wait(10_000);
    expect(rig.a.counts.readings - readings).toBe(Platform.OS === 'android' ? 40 : 100);
  });
});

describe('paused', () => {
  it('stays paused when the speed changes', async () => {
    const rig = await openRig();
    rig.set({ speed: 0.5 });
    await wait(500);
    expect([rig.a.playing, rig.b.playing]).toEqual([false, false]);
  });

  it('steps through real frames at a variable rate, however quick the taps', async () => {
    const times = [0, 20, 100, 9000, 9040, 9960];
    const rig = await openRig({ a: clipOf('a', 10_000), times, offsetMs: 500 });
    const middles = [];
    for (const taps of [[1], [1], [1, 1], [1, 1, 1], [-1, -1]] as const) {
      taps.forEach(direction => rig.engine.step(direction));
      await wait(300);
      middles.push(Math.round(rig.engine.positionMs()));
      expect(rig.gapMs()).toBeLessThanOrEqual(1);
    }
    expect(middles).toEqual([60, 4550, 9500, 9980, 9020]);
  });

  it('shows both pictures under a scrubbing finger, one seek at a time', async () => {
    const rig = await openRig({ offsetMs: 1000 });
    rig.engine.play();
    await wait(300);
    rig.engine.beginScrub();
    await wait(100);
    const abandoned = () => rig.a.counts.abandonedSeeks + rig.b.counts.abandonedSeeks;
    const before = abandoned();
    for (let ms = 1000; ms <= 7000; ms += 100) {
      rig.engine.scrub(ms);
      await wait(16);
    }
    expect(rig.a.shownMs).toBeGreaterThan(6400);
    expect(rig.b.shownMs).toBeGreaterThan(7400);
    expect(abandoned()).toBe(before);
    rig.engine.endScrub(7000);
    await wait(1000);
    expect(rig.a.shownMs).toBeGreaterThan(7800);
  });

  it('shows the start on a second scrub to it', async () => {
    const rig = await openRig({ startMs: 5000 });
    rig.engine.beginScrub();
    rig.engine.scrub(0);
    await wait(100);
    expect(rig.a.shownMs).toBeCloseTo(0, 1);
  });
});

describe('loops and ends', () => {
  it.each([0.25, 1, 1.5])('stays inside a loop at %s×', async speed => {
    const rig = await openRig({ b: null, speed, loop: { inMs: 10_000, outMs: 10_700 } });
    rig.engine.play();
    await wait(100);
    const seen = [];
    for (let i = 0; i < 700; i++) {
      jest.advanceTimersByTime(10);
      seen.push(rig.a.shownMs);
    }
    expect(Math.min(...seen)).toBe(10_000);
    expect(Math.max(...seen)).toBeGreaterThan(10_670);
    expect(Math.max(...seen)).toBeLessThanOrEqual(10_700);
    expect(rig.a.counts.seeks).toBeGreaterThanOrEqual(4);
  });

  it('stops at the end, stays stopped through a seek, and starts over from there', async () => {
    const onEnd = jest.fn();
    const rig = await openRig({ a: clipOf('a', 2000), onEnd });
    rig.engine.play();
    await wait(2500);
    expect([onEnd.mock.calls.length, rig.state.playing, rig.a.playing]).toEqual([1, false, false]);
    expect(rig.engine.positionMs()).toBe(1980);
    rig.engine.play();
    await wait(500);
    expect(rig.a.shownMs).toBeLessThan(500);
  });

  it('pauses when the system stops A', async () => {
    const rig = await openRig();
    rig.engine.play();
    await wait(1000);
    rig.a.pause();
    await wait(2000);
    expect([rig.state.playing, rig.b.playing]).toEqual([false, false]);
    expect(rig.gapMs()).toBeLessThanOrEqual(1);
  });

  it('pauses and names the pane whose file is lost', async () => {
    const onError = jest.fn();
    const rig = await openRig({ onError });
    rig.engine.play();
    rig.b.fail();
    expect([onError.mock.calls, rig.state.playing]).toEqual([[['B']], false]);
  });

  it('reports where it was closed, and leaves nothing running', async () => {
    const onRest = jest.fn();
    const rig = await openRig({ onRest });
    rig.engine.play();
    await wait(3000);
    rig.close();
    await wait(100);
    expect(onRest.mock.lastCall?.[0]).toBeCloseTo(3000, -1);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('ignores commands that arrive after it has closed', async () => {
    const { a, engine, close, state } = await openRig();
    close();
    const before = { ...a.counts };
    engine.seek(5000);
    engine.step(1);
    engine.beginScrub();
    engine.scrub(7000);
    engine.toggle();
    await wait(1000);
    expect([a.counts, state.playing]).toEqual([before, false]);
  });
});
