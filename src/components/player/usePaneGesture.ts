import type { ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  draggedView,
  framingOfView,
  viewOfFraming,
  type ViewLimits,
} from '../../analysis/framing/manualView';
import { paneToFrame, zoomOf } from '../../analysis/framing/view';
import { clamp, intersection, rectBetween, WHOLE_FRAME } from '../../analysis/geometry';
import { DANCER_SHARE } from '../../constants/limits';
import type { Point, Rect } from '../../types/geometry';
import type { Framing } from '../../types/session';
import { useFingers } from './useFingers';
import type { PaneView, Steering } from './usePaneView';

/** A box under this size on screen, in points, is a slip of the finger. */
const MIN_BOX = 10;
/** A pinch that ends this far past the limit was asking for more. */
const PAST_LIMIT = 1.02;

/** Track mode: one finger draws a box, in frame space. */
export interface Drawing {
  draft: SharedValue<Rect | null>;
  onStart(): void;
  onBox(box: Rect): void;
}

export interface PaneHandling {
  limits: ViewLimits;
  steering?: Steering;
  drawing?: Drawing;
  /** Focus mode: only a tap does anything. */
  fixed?: boolean;
  onTap(): void;
  onFraming(framing: Framing | null): void;
  onZoomLimit(): void;
}

interface Grip {
  kind: 'view' | 'size' | 'draw' | 'none';
  /** The point of the frame that was under the fingers. */
  anchor: Point;
  /** The zoom or the dancer size for each point between the fingers. */
  rate: number;
}

/** What fingers do to a pane: move its view, size its dancer, or draw a box. */
export function usePaneGesture(
  { view, held, release }: PaneView,
  { limits, steering, drawing, fixed, onTap, onFraming, onZoomLimit }: PaneHandling,
): ComposedGesture {
  const grip = useSharedValue<Grip | null>(null);
  const share = steering?.share ?? null;
  const { liveShare, onShare } = steering ?? {};
  const { draft, onStart, onBox } = drawing ?? {};
  const { video, pane, mirrored, maxZoom } = limits;

  const kindFor = (count: number, before: Grip | null): Grip['kind'] => {
    'worklet';
    if (fixed) return 'none';
    if (count > 1) return share === null ? 'view' : 'size';
    if (before) return before.kind === 'view' ? 'view' : 'none';
    if (draft) return 'draw';
    return share === null ? 'view' : 'none';
  };

  const finishBox = () => {
    'worklet';
    const drawn = draft?.get();
    draft?.set(null);
    if (!drawn || !onBox) return;
    const box = intersection(drawn, WHOLE_FRAME);
    const pointsPerFrame = { x: pane.w / view.get().w, y: pane.h / view.get().h };
    if (Math.min(box.w * pointsPerFrame.x, box.h * pointsPerFrame.y) < MIN_BOX) return;
    scheduleOnRN(onBox, box);
  };

  return useFingers({
    onTap,
    grip: ({ count, centre, span }) => {
      'worklet';
      const kind = kindFor(count, grip.get());
      const from = held.get() ?? view.get();
      const amount = kind === 'size' && liveShare ? liveShare.get() : zoomOf(from, video, pane);
      grip.set({ kind, anchor: paneToFrame(centre, from, pane, mirrored), rate: amount / span });
      draft?.set(null);
      if (kind === 'draw' && onStart) scheduleOnRN(onStart);
    },
    move: ({ centre, span }) => {
      'worklet';
      const gripped = grip.get();
      if (!gripped) return;
      const { kind, anchor, rate } = gripped;
      if (kind === 'view') held.set(draggedView(anchor, centre, rate * span, limits));
      if (kind === 'size') liveShare?.set(clamp(rate * span, DANCER_SHARE.min, DANCER_SHARE.max));
      if (kind === 'draw') {
        draft?.set(rectBetween(anchor, paneToFrame(centre, view.get(), pane, mirrored)));
      }
    },
    letGo: () => {
      'worklet';
      grip.set(null);
      finishBox();
      if (share !== null && liveShare && onShare && liveShare.get() !== share) {
        scheduleOnRN(onShare, liveShare.get());
      }
      const last = held.get();
      if (!last) return;
      const framing = framingOfView(last, limits);
      release(viewOfFraming(framing, limits));
      scheduleOnRN(onFraming, framing);
      if (zoomOf(last, video, pane) > maxZoom * PAST_LIMIT) scheduleOnRN(onZoomLimit);
    },
  });
}
