import type { Rect } from '../../../types/geometry';
import type { VideoShape } from '../../../types/media';
import { intersection, union } from '../../geometry';
import type { Blob } from '../../vision/blobs';
import { quantile } from '../../vision/grey';
import type { Sighting } from './sightings';

/** A lighter blob is noise. Masses count pixels at the threshold of change. */
const MIN_MASS = 8;
/** A blob counts from this share of the heaviest, at that moment or at a usual one. */
const MIN_MASS_SHARE = 0.15;
/** Something passes before the lens when it spans the picture's height and the dancers do not. */
const PASSER_HEIGHT = 0.93;
const MAX_HEIGHT_BEHIND_PASSER = 0.7;
/** In dancers' heights. Hands reach out between samples, while feet stay near the floor. */
const MARGIN_SIDE = 0.14;
const MARGIN_TOP = 0.12;
const MARGIN_BOTTOM = 0.05;
/** With motion at fewer of the moments than this, too little is known to crop. */
const MIN_SEEN_SHARE = 0.25;

/** The mass of the heaviest blob at a usual moment. */
export function usualMass(sightings: Sighting[]): number {
  const masses = sightings.flatMap(({ quick }) => quick[0]?.mass ?? []);
  return quantile(masses, 0.5) || 0;
}

/** The box round the blobs that are heavy enough to be dancers, if any is. */
export function boxOfMovers(blobs: Blob[], usual: number): Rect | null {
  const least = Math.max(MIN_MASS, MIN_MASS_SHARE * Math.max(usual, blobs[0]?.mass ?? 0));
  const boxes = blobs.filter(({ mass }) => mass >= least).map(({ box }) => box);
  return boxes.length > 0 ? boxes.reduce(union) : null;
}

/** Everything that the dancers do, with a margin. It is the whole picture where that is unclear. */
export function findAction(sightings: Sighting[], picture: Rect, video: VideoShape): Rect {
  const usual = usualMass(sightings);
  const seen = sightings
    .flatMap(({ quick, slow }) => [quick, slow])
    .flatMap(blobs => {
      const box = boxOfMovers(blobs, usual);
      return box ? { box, tallest: Math.max(...blobs.map(blob => blob.box.h)) } : [];
    });
  if (seen.length === 0 || seen.length < MIN_SEEN_SHARE * sightings.length) return picture;

  const heights = seen.map(({ box }) => box.h);
  const height = quantile(heights, 0.5);
  const passer =
    height < MAX_HEIGHT_BEHIND_PASSER * picture.h ? PASSER_HEIGHT * picture.h : Infinity;
  const reach = seen
    .filter(({ tallest }) => tallest < passer)
    .map(({ box }) => box)
    .reduce(union);
  const side = (MARGIN_SIDE * height * video.height) / video.width;
  const padded = {
    x: reach.x - side,
    y: reach.y - MARGIN_TOP * height,
    w: reach.w + 2 * side,
    h: reach.h + (MARGIN_TOP + MARGIN_BOTTOM) * height,
  };
  return intersection(padded, picture);
}
