import type { SmartCrop } from '../../types/framing';
import type { Rect, Size } from '../../types/geometry';
import type { VideoShape } from '../../types/media';
import { centreOf, clamp } from '../geometry';
import { fitHeight, keepInside, viewAround, viewAspect } from './view';

/**
 * The still view for a pane: the closest one, up to `maxZoom`, that holds all the action. It is
 * centred on the action, then slid off the bars as far as its size allows.
 */
export function cropView(crop: SmartCrop, video: VideoShape, pane: Size, maxZoom: number): Rect {
  'worklet';
  const { action, picture } = crop;
  const height = Math.max(action.h, action.w / viewAspect(video, pane));
  const zoom = clamp(fitHeight(video, pane) / height, 1, maxZoom);
  return keepInside(viewAround(centreOf(action), zoom, video, pane), picture);
}
