// What only a phone does with touches, as its gesture handler and its slider report them.

import '../../support/phoneMocks';
import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Platform, processColor, StyleSheet } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { adjustable } from '../../../src/components/player/arrowKeys';
import { LiveSlider } from '../../../src/components/player/LiveSlider';
import { useFingers } from '../../../src/components/player/useFingers';
import { Touch } from '../../../src/components/Touch';

async function fingers() {
  const calls: string[] = [];
  const note = (name: string) => f => calls.push(`${name} ${f.count} at ${f.centre.x} ${f.span}`);
  const { result } = await renderHook(() =>
    useFingers({
      onTap: () => calls.push('tap'),
      grip: note('grip'),
      move: note('move'),
      letGo: () => calls.push('letGo'),
    }),
  );
  const [drag, tap] = result.current.gestures.map(gesture => gesture.config);
  /** Each finger is its id and its x. */
  const send =
    (name: string) =>
    (...changed: [number, number][]) =>
      drag[name]({ changedTouches: changed.map(([id, x]) => ({ id, x, y: 0 })) });
  return {
    down: send('onTouchesDown'),
    move: send('onTouchesMove'),
    up: send('onTouchesUp'),
    cancel: send('onTouchesCancel'),
    end: drag.onFinalize,
    tap: tap.onActivate,
    calls: () => new Promise(resolve => setTimeout(() => resolve(calls))),
  };
}

test('a finger that wobbles is a tap', async () => {
  const hand = await fingers();
  hand.down([0, 100]);
  hand.move([0, 105]);
  hand.up([0, 105]);
  hand.end();
  hand.tap();
  expect(await hand.calls()).toEqual(['tap']);
});

test('two fingers that land in one event, as on iOS, pinch from the start and are no tap', async () => {
  const hand = await fingers();
  hand.down([0, 100], [1, 200]);
  hand.move([1, 202]);
  hand.up([0, 100]);
  hand.tap();
  hand.up([1, 202]);
  hand.end();
  expect(await hand.calls()).toEqual([
    'grip 2 at 150 100',
    'move 2 at 151 102',
    'grip 1 at 202 1',
    'letGo',
  ]);
});

test.each([
  ['Android', ['cancel', 'end']],
  ['iOS', ['end', 'cancel']],
])('a drag that the system takes, in the order of %s, lets go once', async (_name, order) => {
  const hand = await fingers();
  hand.down([0, 100]);
  hand.move([0, 120]);
  for (const event of order) hand[event]([0, 120]);
  hand.down([0, 10]);
  hand.up([0, 10]);
  hand.tap();
  expect(await hand.calls()).toEqual(['grip 1 at 100 1', 'move 1 at 120 1', 'letGo', 'tap']);
});

test('a bare button has a background, without which Android gives its tap to the picture', async () => {
  await render(<Touch label="bare" />);
  const { backgroundColor } = StyleSheet.flatten(screen.getByRole('button').props.style);
  expect(processColor(backgroundColor)).toBeTruthy();
});

test('a slider of our own is adjustable to VoiceOver', async () => {
  await render(<Touch label="zoom" {...adjustable(() => {}, { min: 1, max: 3, now: 2 })} />);
  const { role, accessibilityRole } = screen.getByLabelText('zoom').props;
  expect(role ?? accessibilityRole).toBe('adjustable');
});

test('a slider has a position for every point, and ends its drag if it leaves the screen', async () => {
  const onSet = jest.fn();
  const range = { min: 0, max: 180_000, value: 0, live: makeMutable(0) };
  await render(<LiveSlider label="time" {...range} onSlide={() => {}} onSet={onSet} />);
  const slider = screen.getByLabelText('time');
  expect(slider.props.step).toBe(Platform.OS === 'android' ? 180 : 0);

  await fireEvent(slider, 'RNCSliderSlidingStart', { nativeEvent: { value: 0 } });
  await fireEvent(slider, 'RNCSliderValueChange', { nativeEvent: { value: 900 } });
  expect(onSet).not.toHaveBeenCalled();
  await screen.unmount();
  expect(onSet.mock.calls).toEqual([[900]]);
});
