import type { Rect } from '../../../types/geometry';
import type { VideoShape } from '../../../types/media';
import { clamp, intersection, union } from '../../geometry';
import { quantile } from '../../vision/grey';
import { dancerBoxes, enlarged } from './movers';
import type { Sighting } from './sightings';

/** With motion at fewer of the moments than this, too little is known to crop. */
const MIN_SEEN_SHARE = 0.25;
/** In dancers' heights. Hands reach out between samples, while feet stay near the floor. */
const MARGIN_SIDE = 0.15;
const MARGIN_TOP = 0.13;
const MARGIN_BOTTOM = 0.06;
/** Three coarse pixels, which a tiny dancer's limbs may not show in. A share of the frame's √area. */
const MIN_MARGIN = 0.025;
/** With moments this far apart, whole moves go unseen, and the margins above and beside double. */
const SPARSE_MS = 4000;
/** In a short clip a foot may never move. The margin below gains this time over the clip's. */
const PLANTED_MS = 400;
const MAX_PLANTED_MARGIN = 0.2;
/** Times the action's width and height. */
const SURROUNDINGS = 1.4;

/** The action with enough of the room round it to follow the camera by. */
export function surroundings(action: Rect, picture: Rect): Rect {
  return intersection(enlarged(action, SURROUNDINGS, SURROUNDINGS), picture);
}

/** Everything that the dancers do, with a margin. It is the whole `region` where that is unclear. */
export function findAction(sightings: Sighting[], region: Rect, video: VideoShape): Rect {
  const boxes = dancerBoxes(sightings, region);
  if (boxes.length < MIN_SEEN_SHARE * sightings.length) return region;

  const reach = boxes.reduce(union);
  // Often only a part of a body moves, so the taller boxes tell its height.
  const height = quantile(
    boxes.map(box => box.h),
    0.75,
  );
  const spanMs = sightings[sightings.length - 1].tMs - sightings[0].tMs;
  const unseen = 1 + clamp(spanMs / sightings.length / SPARSE_MS, 0, 1);
  const least = MIN_MARGIN * Math.sqrt(video.width / video.height);
  const margin = (heights: number) => Math.max(least, heights * height);
  const side = (margin(unseen * MARGIN_SIDE) * video.height) / video.width;
  const top = margin(unseen * MARGIN_TOP);
  const bottom = margin(MARGIN_BOTTOM + Math.min(MAX_PLANTED_MARGIN, PLANTED_MS / spanMs));
  return intersection(
    { x: reach.x - side, y: reach.y - top, w: reach.w + 2 * side, h: reach.h + top + bottom },
    region,
  );
}
