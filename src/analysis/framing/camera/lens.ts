import type { Rect } from '../../../types/geometry';
import { centreOf, clamp, rectAround, union } from '../../geometry';
import { fitHeight, viewAspect } from '../view';
import type { CameraOptions } from './types';

/** The dancer's share of the pane's height in Focus, which leaves room for raised arms. */
const FOCUS_SHARE = 0.78;

/** What a style allows the camera to do. Lengths are in frame fractions. */
export interface Lens {
  /** Width over height of every view. */
  aspect: number;
  /** Turns a height into the width that looks as long on screen. */
  squareness: number;
  minHeight: number;
  maxHeight: number;
  share: number;
  /** The view stays inside these, and is centred on any axis where it is the larger. */
  bounds: Rect;
  rest: Rect;
  /** Whether the camera keeps to `rest` for as long as that shows the dancer. */
  homing: boolean;
}

export function createLens({ style, video, pane, picture, rest, maxZoom }: CameraOptions): Lens {
  const aspect = viewAspect(video, pane);
  const widest = fitHeight(video, pane);
  const tightest = widest / maxZoom;
  const homing = style.kind === 'follow';
  const wanted = homing ? style.home : rest;
  const restHeight = clamp(wanted.h, tightest, widest);
  const resting = rectAround(centreOf(wanted), restHeight * aspect, restHeight);
  return {
    aspect,
    squareness: video.height / video.width,
    minHeight: homing ? restHeight : tightest,
    maxHeight: homing ? restHeight : clamp(picture.h, tightest, widest),
    share: style.kind === 'autoZoom' ? style.share : FOCUS_SHARE,
    bounds: homing ? union(picture, resting) : picture,
    rest: resting,
    homing,
  };
}
