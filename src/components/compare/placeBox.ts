import type { ViewStyle } from 'react-native';
import { frameToPane } from '../../analysis/framing/view';
import { rectBetween } from '../../analysis/geometry';
import type { Rect } from '../../types/geometry';

const PER_CENT = { w: 100, h: 100 };

/** Places a box of the frame in per cent of its pane, so that it holds while the pane resizes. */
export function placeBox(
  box: Rect,
  view: Rect,
  mirrored: boolean,
): Pick<ViewStyle, 'left' | 'top' | 'width' | 'height'> {
  'worklet';
  const { x, y, w, h } = rectBetween(
    frameToPane(box, view, PER_CENT, mirrored),
    frameToPane({ x: box.x + box.w, y: box.y + box.h }, view, PER_CENT, mirrored),
  );
  return { left: `${x}%`, top: `${y}%`, width: `${w}%`, height: `${h}%` };
}
