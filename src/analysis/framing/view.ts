// A view is the rectangle of frame space that fills a pane. Pane space is in points from the pane's
// top-left corner.

import type { Point, Rect, Size } from '../../types/geometry';
import type { VideoShape } from '../../types/media';
import { centreOf, clamp, rectAround } from '../geometry';

/** Width over height, in frame fractions, of any view that fills the pane undistorted. */
export function viewAspect(video: VideoShape, pane: Size): number {
  'worklet';
  return (pane.w / pane.h) * (video.height / video.width);
}

/** The view's height at 1×, where the whole frame fits in the pane. */
export function fitHeight(video: VideoShape, pane: Size): number {
  'worklet';
  return Math.max(1, 1 / viewAspect(video, pane));
}

export function zoomOf(view: Rect, video: VideoShape, pane: Size): number {
  'worklet';
  return fitHeight(video, pane) / view.h;
}

export function viewAround(centre: Point, zoom: number, video: VideoShape, pane: Size): Rect {
  'worklet';
  const h = fitHeight(video, pane) / zoom;
  return rectAround(centre, h * viewAspect(video, pane), h);
}

/** Slides a view inside `bounds`, and centres it on any axis where it is the larger. */
export function keepInside(view: Rect, bounds: Rect): Rect {
  'worklet';
  const middle = centreOf(bounds);
  const slackX = Math.max(0, bounds.w - view.w) / 2;
  const slackY = Math.max(0, bounds.h - view.h) / 2;
  const { x, y } = centreOf(view);
  return rectAround(
    {
      x: clamp(x, middle.x - slackX, middle.x + slackX),
      y: clamp(y, middle.y - slackY, middle.y + slackY),
    },
    view.w,
    view.h,
  );
}

export function paneToFrame(point: Point, view: Rect, pane: Size, mirrored: boolean): Point {
  'worklet';
  const across = point.x / pane.w;
  return {
    x: view.x + (mirrored ? 1 - across : across) * view.w,
    y: view.y + (point.y / pane.h) * view.h,
  };
}

export function frameToPane(point: Point, view: Rect, pane: Size, mirrored: boolean): Point {
  'worklet';
  const across = (point.x - view.x) / view.w;
  return {
    x: (mirrored ? 1 - across : across) * pane.w,
    y: ((point.y - view.y) / view.h) * pane.h,
  };
}
