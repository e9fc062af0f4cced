import {
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../types/geometry';

/** A finger that has moved less than this, in points, may still be a tap. */
const SLOP = 8;

/** The first two fingers, in the view's points. */
export interface Fingers {
  count: number;
  centre: Point;
  /** How far apart they are; 1 for a single finger. */
  span: number;
}

interface Handlers {
  onTap(): void;
  /** Worklets. `grip` runs when a drag or a pinch starts, and whenever a finger joins or leaves it. */
  grip(fingers: Fingers): void;
  move(fingers: Fingers): void;
  letGo(): void;
}

type Touch = Point & { id: number };

function fingersOf(touches: Touch[]): Fingers {
  'worklet';
  const first = touches[0];
  const second = touches[1] ?? first;
  return {
    count: Math.min(2, touches.length),
    centre: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    span: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

/**
 * Tells a tap from a drag or a pinch. It reads the touches themselves, because the pinch recogniser
 * ignores the first part of a spread, and the picture would slip under the fingers.
 */
export function useFingers({ onTap, grip, move, letGo }: Handlers): ComposedGesture {
  const touches = useSharedValue<Touch[]>([]);
  /** Stays set until the next first touch, as the tap ends after the fingers have lifted. */
  const handling = useSharedValue(false);

  const lift = ({ changedTouches }: GestureTouchEvent) => {
    'worklet';
    const before = touches.get();
    const left = before.filter(({ id }) => !changedTouches.some(lifted => lifted.id === id));
    touches.set(left);
    if (!handling.get() || before.length === 0) return;
    if (left.length > 0) grip(fingersOf(left));
    else letGo();
  };

  const drag = usePanGesture({
    onTouchesDown: ({ changedTouches }) => {
      'worklet';
      const down = [...touches.get(), ...changedTouches.map(({ id, x, y }) => ({ id, x, y }))];
      touches.set(down);
      handling.set(down.length > 1);
      if (down.length > 1) grip(fingersOf(down));
    },
    onTouchesMove: ({ changedTouches }) => {
      'worklet';
      const before = touches.get();
      if (before.length === 0) return;
      const now = before.map(touch => {
        const { id, x, y } = changedTouches.find(moved => moved.id === touch.id) ?? touch;
        return { id, x, y };
      });
      if (!handling.get()) {
        if (Math.hypot(now[0].x - before[0].x, now[0].y - before[0].y) < SLOP) return;
        handling.set(true);
        grip(fingersOf(before));
      }
      touches.set(now);
      move(fingersOf(now));
    },
    onTouchesUp: lift,
    onTouchesCancel: lift,
    onFinalize: () => {
      'worklet';
      if (handling.get() && touches.get().length > 0) letGo();
      touches.set([]);
    },
  });
  const tap = useTapGesture({
    maxDistance: SLOP,
    onActivate: () => {
      'worklet';
      if (!handling.get()) scheduleOnRN(onTap);
    },
  });
  return useSimultaneousGestures(drag, tap);
}
