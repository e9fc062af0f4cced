import type { VideoPlayer } from 'expo-video';
import { createDriver } from '../../src/playback/driver';
import { Engine } from '../../src/playback/engine';
import type { Clip, PlaybackOptions } from '../../src/playback/types';
import { fakeDurationsMs, FakePlayer, type FakeTiming } from './fakeVideo';

export function clipOf(uri: string, durationMs: number, fps = 25): Clip {
  fakeDurationsMs.set(uri, durationMs);
  return { uri, durationMs, fps, width: 1280, height: 720, hasAudio: true };
}

export const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);

interface Setup extends Partial<PlaybackOptions> {
  timingA?: Partial<FakeTiming>;
  timingB?: Partial<FakeTiming>;
  /** A's frame times. Evenly spaced unless given. */
  times?: number[];
}

/** The engine and the phone's driver over two fake players, loaded and at rest. Needs fake timers. */
export async function openRig({ timingA, timingB, times, ...given }: Setup = {}) {
  jest.clearAllTimers();
  let options: PlaybackOptions = {
    offsetMs: 0,
    speed: 1,
    loop: null,
    sound: 'A',
    startMs: 0,
    ...given,
    a: given.a ?? clipOf('a', 120_000),
    b: given.b === undefined ? clipOf('b', 120_000, 60) : given.b,
  };
  const { durationMs, fps } = options.a;
  const starts =
    times ?? Array.from({ length: (durationMs * fps) / 1000 }, (_, i) => (i * 1000) / fps);
  const a = new FakePlayer(options.a.uri, timingA);
  const b = new FakePlayer(options.b?.uri ?? null, timingB);
  const state = { playing: false };
  const engine = new Engine(
    {
      a: createDriver(a as unknown as VideoPlayer),
      b: createDriver(b as unknown as VideoPlayer),
      frameTimes: async (startMs, endMs) => starts.filter(ms => ms >= startMs && ms < endMs),
      onClock() {},
      onPlaying: playing => (state.playing = playing),
    },
    options,
  );
  const close = engine.open();
  await wait(1000);

  return {
    a,
    b,
    engine,
    state,
    close,
    set(changes: Partial<PlaybackOptions>) {
      options = { ...options, ...changes };
      engine.update(options);
    },
    /** How far B is from where it belongs. */
    gapMs: () => Math.abs(b.shownMs - a.shownMs - options.offsetMs),
  };
}

export type Rig = Awaited<ReturnType<typeof openRig>>;
