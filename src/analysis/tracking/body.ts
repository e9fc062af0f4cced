import { longerSide, mapEdges, type Edges, type Transform } from './grid';

/** Where the dancer is, in cells. */
export interface Body {
  box: Edges;
  /** The upright line through the trunk, which outstretched limbs do not move. */
  axis: number;
  /** Of the axis, in cells a frame. */
  speed: number;
  /** The box's usual width, and its usual longer side. Both change slowly. */
  width: number;
  size: number;
  stature: number;
}

export function bodyIn(box: Edges): Body {
  const width = box.right - box.left;
  return {
    box,
    axis: box.left + width / 2,
    speed: 0,
    width,
    size: longerSide(box),
    stature: longerSide(box),
  };
}

export function mapBody(transform: Transform, body: Body): Body {
  const { x, scale } = transform;
  return {
    box: mapEdges(transform, body.box),
    axis: x + scale * body.axis,
    speed: scale * body.speed,
    width: scale * body.width,
    stature: scale * body.stature,
    size: scale * body.size,
  };
}
