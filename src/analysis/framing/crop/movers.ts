// Tells the dancers from whatever else moved.

import type { Rect } from '../../../types/geometry';
import { centreOf, overlapRatio, rectAround, union } from '../../geometry';
import { quantile } from '../../vision/grey';
import type { Mover, Sighting } from './sightings';

/** Masses count marks at the threshold of change. Anything lighter than this is noise. */
const MIN_MASS = 6;
/** Shares of the heaviest mover: enough to be a dancer, and enough to be one without recurring. */
const BODY_SHARE = 0.12;
const SURE_SHARE = 0.5;
/** Parallax leaves specks in a place now and then. A dancer is there at more of the moments. */
const RECURRING_SHARE = 0.1;
/** A light mover within this many times a body's width and height is its hand or foot. */
const LIMB_REACH = { w: 1.3, h: 1.5 };
/** A sweep may be a dancer if it comes at this share of the moments, or if dancers are this tall. */
const MAX_PASSING_SHARE = 0.2;
const TALL_DANCER = 0.7;

const meet = (a: Rect, b: Rect) => overlapRatio(a, b) > 0;

/** The mass of the heaviest mover at a usual moment. */
export function usualMass(sightings: Sighting[]): number {
  const masses = sightings.flatMap(({ quick }) => quick[0]?.mass ?? []);
  return quantile(masses, 0.5) || 0;
}

/** The box round the bodies among `movers` and their limbs. A light body must pass `isLikely`. */
export function boxOfBodies(
  movers: Mover[],
  usual: number,
  isLikely: (box: Rect) => boolean = () => true,
): Rect | null {
  const real = movers.filter(({ mass }) => mass >= MIN_MASS);
  const heaviest = Math.max(usual, real[0]?.mass ?? 0);
  const reaches = real
    .filter(({ mass }) => mass >= BODY_SHARE * heaviest)
    .filter(({ box, mass }) => mass >= SURE_SHARE * heaviest || isLikely(box))
    .map(({ box }) => rectAround(centreOf(box), LIMB_REACH.w * box.w, LIMB_REACH.h * box.h));
  const parts = real.map(({ box }) => box).filter(box => reaches.some(reach => meet(reach, box)));
  return parts.length > 0 ? parts.reduce(union) : null;
}

/** A box round the dancers for each comparison that saw them. */
export function dancerBoxes(sightings: Sighting[], region: Rect): Rect[] {
  const usual = usualMass(sightings);
  const lastMs = sightings[sightings.length - 1].tMs;
  const swept = sightings.filter(({ quick }) => quick.some(({ sweeping }) => sweeping));
  const heights = sightings.map(({ quick }) => boxOfBodies(quick, usual)?.h ?? 0);
  const sweepsArePassers =
    swept.length < MAX_PASSING_SHARE * sightings.length &&
    quantile(heights, 0.75) < TALL_DANCER * region.h;

  function recurs(box: Rect): boolean {
    const isThere = (mover: Mover) => mover.mass >= MIN_MASS && meet(mover.box, box);
    let count = 0;
    return sightings.some(
      ({ quick }) => quick.some(isThere) && ++count > RECURRING_SHARE * sightings.length,
    );
  }

  return sightings.flatMap(({ quick, slow, laterMs, cameraStill }) =>
    (laterMs <= lastMs ? [quick, slow] : [quick]).flatMap(movers => {
      const staying = movers.filter(({ sweeping }) => !(sweeping && sweepsArePassers));
      return boxOfBodies(staying, usual, box => cameraStill || recurs(box)) ?? [];
    }),
  );
}
