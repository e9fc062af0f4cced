import '../../support/phoneMocks';
import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import type { ContextType } from 'react';
import { AppState } from 'react-native';
import { usePlayback } from '../../../src/playback/usePlayback';
import { fakePlayerOf } from '../../support/fakeVideo';
import { clipOf, wait } from '../../support/playbackRig';

const keepAwake = jest.requireMock('expo-keep-awake');

beforeAll(() => jest.useFakeTimers());

async function startPlaying() {
  const screenEvents: Record<string, () => void> = {};
  const navigation = {
    isFocused: () => true,
    addListener(event: string, listener: () => void) {
      screenEvents[event] = listener;
      return () => {};
    },
  } as unknown as ContextType<typeof NavigationContext>;
  const clips = { a: clipOf('a', 60_000), b: clipOf('b', 60_000) };
  const useCounted = jest.fn(() =>
    usePlayback({ ...clips, offsetMs: 700, speed: 1, loop: null, sound: 'A', startMs: 5000 }),
  );
  const { result } = await renderHook(useCounted, {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  await act(() => wait(500));
  await act(() => result.current.transport.play());
  await act(() => wait(1000));
  return { result, renders: useCounted.mock.calls, screenEvents };
}

test('the clock follows A from frame to frame, without a render', async () => {
  const { result, renders } = await startPlaying();
  const before = renders.length;
  for (let frame = 0; frame < 20; frame++) {
    await act(() => wait(17));
    expect(Math.abs(result.current.clock.get() - fakePlayerOf('a').shownMs)).toBeLessThan(20);
  }
  expect(renders).toHaveLength(before);
});

test('the background pauses, and a return puts back a player that the system moved', async () => {
  const { result } = await startPlaying();
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  await act(() => onAppState('background'));
  await act(() => wait(500));
  fakePlayerOf('b').currentTime = 0;
  await act(() => onAppState('active'));
  await act(() => wait(500));
  expect([result.current.playing, fakePlayerOf('a').playing]).toEqual([false, false]);
  expect(fakePlayerOf('b').shownMs - fakePlayerOf('a').shownMs).toBeCloseTo(700, -1);
});

test('the screen stays awake until it loses focus, which pauses', async () => {
  const awake = jest.spyOn(keepAwake, 'activateKeepAwakeAsync');
  const released = jest.spyOn(keepAwake, 'deactivateKeepAwake');
  const { result, screenEvents } = await startPlaying();
  expect([awake.mock.calls.length, released.mock.calls.length]).toEqual([1, 0]);
  await act(() => screenEvents.blur());
  expect([result.current.playing, released.mock.calls.length]).toEqual([false, 1]);
});
