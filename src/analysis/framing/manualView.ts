// The view as the user sets it: stored as a zoom and a pan, and moved by fingers.

import type { SmartCrop } from '../../types/framing';
import type { Point, Rect, Size } from '../../types/geometry';
import type { VideoShape } from '../../types/media';
import type { Framing } from '../../types/session';
import { centreOf, clamp, lerpRect, WHOLE_FRAME } from '../geometry';
import { cropView } from './cropView';
import { keepInside, paneToFrame, viewAround, zoomOf } from './view';

/** Past a limit, the picture follows this share of the fingers' move. */
const GIVE = 0.3;

export const WHOLE_FRAMING: Framing = { zoom: 1, pan: { x: 0, y: 0 } };

/** What a pane allows. */
export interface ViewLimits {
  video: VideoShape;
  pane: Size;
  maxZoom: number;
  mirrored: boolean;
  /** The picture may slide half out of the pane, so that Ghost can lay one dancer on the other. */
  loose: boolean;
}

function panWithin(view: Rect, { loose }: ViewLimits): Rect {
  'worklet';
  const bounds = { x: -view.w / 2, y: -view.h / 2, w: 1 + view.w, h: 1 + view.h };
  return keepInside(view, loose ? bounds : WHOLE_FRAME);
}

export function viewOfFraming({ zoom, pan }: Framing, limits: ViewLimits): Rect {
  'worklet';
  const centre = { x: 0.5 + pan.x, y: 0.5 + pan.y };
  const allowed = clamp(zoom, 1, limits.maxZoom);
  return panWithin(viewAround(centre, allowed, limits.video, limits.pane), limits);
}

/** The nearest framing to `view` that the pane allows. */
export function framingOfView(view: Rect, limits: ViewLimits): Framing {
  'worklet';
  const zoom = clamp(zoomOf(view, limits.video, limits.pane), 1, limits.maxZoom);
  const allowed = panWithin(viewAround(centreOf(view), zoom, limits.video, limits.pane), limits);
  const { x, y } = centreOf(allowed);
  return { zoom, pan: { x: x - 0.5, y: y - 0.5 } };
}

/** The user's framing, or else the smart crop, or the whole frame until that is ready. */
export function stillView(
  framing: Framing | null,
  crop: SmartCrop | null,
  limits: ViewLimits,
): Rect {
  if (!framing && crop) return cropView(crop, limits.video, limits.pane, limits.maxZoom);
  return viewOfFraming(framing ?? WHOLE_FRAMING, limits);
}

/** The view at `zoom` that shows `anchor`, in frame space, at the pane's point `at`. */
export function anchoredView(anchor: Point, at: Point, zoom: number, limits: ViewLimits): Rect {
  'worklet';
  const view = viewAround(anchor, zoom, limits.video, limits.pane);
  const shown = paneToFrame(at, view, limits.pane, limits.mirrored);
  return { ...view, x: view.x + anchor.x - shown.x, y: view.y + anchor.y - shown.y };
}

/** The same, but resisting beyond the pane's limits. */
export function draggedView(anchor: Point, at: Point, zoom: number, limits: ViewLimits): Rect {
  'worklet';
  const allowed = clamp(zoom, 1, limits.maxZoom);
  const view = anchoredView(anchor, at, allowed * (zoom / allowed) ** GIVE, limits);
  return lerpRect(panWithin(view, limits), view, GIVE);
}
