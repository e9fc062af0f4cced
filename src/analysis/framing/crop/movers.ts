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
/** The camera has jolted when its misfit is over this many pixels, and this many times the usual. */
const JOLT_MISFIT = 0.45;
const JOLT_RATIO = 1.5;
/** A jolt stirs the room too, so a box then counts only within this many times the others' reach. */
const JOLT_REACH = 1.5;

const meet = (a: Rect, b: Rect) => overlapRatio(a, b) > 0;
const holds = (outer: Rect, { x, y, w, h }: Rect) =>
  x >= outer.x && y >= outer.y && x + w <= outer.x + outer.w && y + h <= outer.y + outer.h;

export function enlarged(box: Rect, across: number, down: number): Rect {
  return rectAround(centreOf(box), across * box.w, down * box.h);
}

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
    .map(({ box }) => enlarged(box, LIMB_REACH.w, LIMB_REACH.h));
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

  function boxesAt({ quick, slow, laterMs, cameraStill }: Sighting): Rect[] {
    return (laterMs <= lastMs ? [quick, slow] : [quick]).flatMap(movers => {
      const staying = movers.filter(({ sweeping }) => !(sweeping && sweepsArePassers));
      return boxOfBodies(staying, usual, box => cameraStill || recurs(box)) ?? [];
    });
  }

  const misfits = sightings.map(({ misfit }) => misfit);
  const jolt = Math.max(JOLT_MISFIT, JOLT_RATIO * quantile(misfits, 0.5));
  const steady = sightings.filter(({ misfit }) => misfit <= jolt).flatMap(boxesAt);
  if (steady.length === 0) return [];
  const reach = enlarged(steady.reduce(union), JOLT_REACH, JOLT_REACH);
  const jolted = sightings.filter(({ misfit }) => misfit > jolt).flatMap(boxesAt);
  return [...steady, ...jolted.filter(box => holds(reach, box))];
}
