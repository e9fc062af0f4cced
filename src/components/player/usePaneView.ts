import { useEffect } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { viewAt, type CameraPath } from '../../analysis/framing/camera';
import { fitHeight } from '../../analysis/framing/view';
import type { ViewLimits } from '../../analysis/framing/manualView';
import { centreOf, clamp, rectAround } from '../../analysis/geometry';
import type { Rect } from '../../types/geometry';
import { MOVE } from './motion';

/** What a pane needs to follow a dancer. The shared values must last as long as the pane. */
export interface Steering {
  /** This pane's own video time. */
  clock: DerivedValue<number>;
  /** A moving camera, in place of the still view. */
  path: CameraPath | null;
  /** The dancer size under Smart Auto-Zoom, which a pinch on either pane then sets for both. */
  share: number | null;
  /** The same, while the fingers are still down. */
  liveShare: SharedValue<number>;
  onShare(share: number): void;
}

export interface PaneView {
  view: DerivedValue<Rect>;
  /** The view under the fingers, which overrides all else. */
  held: SharedValue<Rect | null>;
  /** A worklet: lets go of the held view, and eases to this one. */
  release(still: Rect): void;
}

interface Source {
  still: Rect;
  path: CameraPath | null;
  /** The dancer size that the path was planned for. */
  share: number | null;
}

const NO_LAG: Rect = { x: 0, y: 0, w: 0, h: 0 };

function plus(a: Rect, b: Rect, times: number): Rect {
  'worklet';
  return { x: a.x + b.x * times, y: a.y + b.y * times, w: a.w + b.w * times, h: a.h + b.h * times };
}

/**
 * A pane's view on the UI thread. When its source changes, the difference fades away while the new
 * source plays on, so that a moving camera is never held back.
 */
export function usePaneView(
  still: Rect,
  steering: Steering | undefined,
  limits: ViewLimits,
): PaneView {
  const path = steering?.path ?? null;
  const share = steering?.share ?? null;
  const clock = steering?.clock;
  const liveShare = steering?.liveShare;
  const widest = fitHeight(limits.video, limits.pane);
  const { maxZoom } = limits;

  const source = useSharedValue<Source>({ still, path, share });
  const held = useSharedValue<Rect | null>(null);
  const lag = useSharedValue(NO_LAG);
  const lagLeft = useSharedValue(0);

  const targetOf = (from: Source, tMs: number, wanted: number): Rect => {
    'worklet';
    if (!from.path) return from.still;
    const planned = viewAt(from.path, tMs);
    if (from.share === null || wanted === from.share) return planned;
    const h = clamp((planned.h * from.share) / wanted, widest / maxZoom, widest);
    return rectAround(centreOf(planned), (planned.w * h) / planned.h, h);
  };
  const view = useDerivedValue(() => {
    const target = targetOf(source.get(), clock?.get() ?? 0, liveShare?.get() ?? 0);
    return held.get() ?? (lagLeft.get() === 0 ? target : plus(target, lag.get(), lagLeft.get()));
  });

  const easeTo = (next: Source) => {
    'worklet';
    const tMs = clock?.get() ?? 0;
    const wanted = liveShare?.get() ?? 0;
    const target = targetOf(next, tMs, wanted);
    const change = plus(target, held.get() ?? targetOf(source.get(), tMs, wanted), -1);
    source.set(next);
    if (Math.abs(change.x) + Math.abs(change.y) + Math.abs(change.w) < 1e-6) return;
    lag.set(plus(view.get(), target, -1));
    lagLeft.set(1);
    lagLeft.set(withTiming(0, MOVE));
  };
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `easeTo` is new at every render
  useEffect(() => scheduleOnUI(easeTo, { still, path, share }), [still, path, share]);

  const release = (settled: Rect) => {
    'worklet';
    easeTo({ still: settled, path: null, share: null });
    held.set(null);
  };
  return { view, held, release };
}
