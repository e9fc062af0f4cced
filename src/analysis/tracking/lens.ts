// Reads the two pictures that the tracker works on, and converts between their coordinates.

import type { Rect } from '../../types/geometry';
import type { FrameReader, Picture, VideoShape } from '../../types/media';
import { intersection } from '../geometry';
import {
  cellsWithin,
  COLUMNS,
  invert,
  mapEdges,
  ROWS,
  toFractions,
  toPixels,
  WHOLE_GRID,
  type Edges,
  type Transform,
  type View,
} from './grid';

const THUMBNAIL_PIXELS = 5000;
/** The camera's coarsest level needs a few pixels each way, however narrow the picture. */
const MIN_THUMBNAIL_SIDE = 8;

export class Lens {
  /** The picture without its bars, in the video's pixels. */
  readonly limits: Edges;
  /** From the thumbnail's pixels to the video's. */
  readonly thumbnailToVideo: Transform;
  private readonly thumbnailEdges: Edges;

  constructor(
    readonly video: VideoShape,
    private readonly picture: Rect,
  ) {
    this.limits = toPixels(picture, video);
    const [w, h] = [picture.w * video.width, picture.h * video.height];
    const scale = Math.sqrt((w * h) / THUMBNAIL_PIXELS);
    const pixelsAlong = (side: number) =>
      Math.max(MIN_THUMBNAIL_SIDE, Math.round(side / scale)) | 0;
    this.thumbnailToVideo = { x: this.limits.left, y: this.limits.top, scale };
    this.thumbnailEdges = { left: 0, top: 0, right: pixelsAlong(w), bottom: pixelsAlong(h) };
  }

  thumbnail(reader: FrameReader): Promise<Picture> {
    const { thumbnailEdges: edges } = this;
    const rect = toFractions(mapEdges(this.thumbnailToVideo, edges), this.video);
    return reader.pixels(rect, edges.right, edges.bottom);
  }

  /** `grid` takes cells to the video's pixels. */
  async view(reader: FrameReader, grid: Transform): Promise<View> {
    const rect = toFractions(mapEdges(grid, WHOLE_GRID), this.video);
    return {
      picture: await reader.pixels(rect, COLUMNS, ROWS),
      area: cellsWithin(mapEdges(invert(grid), this.limits), WHOLE_GRID),
    };
  }

  /** The part of a box, in the video's pixels, that is in the picture. Null if there is none. */
  shown(box: Edges): Rect | null {
    const rect = intersection(toFractions(box, this.video), this.picture);
    return rect.w > 0 && rect.h > 0 ? rect : null;
  }
}
