// A dancer who films alone starts the phone, walks to their place, and walks back to stop it.

import type { Rect } from '../../../types/geometry';
import { quantile } from '../../vision/grey';
import { boxOfMovers, usualMass } from './action';
import type { Sighting } from './sightings';

/** A walk takes no longer than this, nor more than a third of the clip. */
const MAX_WALK_MS = 12_000;
/** The phone is reached within this time of the clip's start or end. */
const AT_PHONE_WITHIN_MS = 2500;
/** The phone is propped up, so the camera stands still at this share of the moments in between. */
const MIN_STILL_SHARE = 0.8;
/** At the phone, a body covers this share of the picture's height and this many times its usual area. */
const AT_PHONE_HEIGHT = 0.8;
const AT_PHONE_GROWTH = 2.5;
/** The walk is over once the body is within this share of its height of where it dances. */
const ARRIVED_WITHIN = 0.08;

interface Step {
  tMs: number;
  box: Rect | null;
}

const bottomOf = (box: Rect) => box.y + box.h;

/** How many of the leading steps are a walk from the phone to the `dance`. */
function walkLength(steps: Step[], dance: Rect[], picture: Rect): number {
  const high = (measure: (box: Rect) => number) => quantile(dance.map(measure), 0.9);
  const area = quantile(
    dance.map(box => box.w * box.h),
    0.75,
  );
  const [height, floor] = [high(box => box.h), high(bottomOf)];
  const isAtPhone = ({ tMs, box }: Step) =>
    Math.abs(tMs - steps[0].tMs) <= AT_PHONE_WITHIN_MS &&
    box !== null &&
    box.h >= AT_PHONE_HEIGHT * picture.h &&
    box.w * box.h >= AT_PHONE_GROWTH * area;
  const leeway = ARRIVED_WITHIN * height;
  const isNear = ({ box }: Step) =>
    box !== null && (box.h > height + leeway || bottomOf(box) > floor + leeway);
  if (!steps.some(isAtPhone)) return 0;
  let length = steps.findLastIndex(isAtPhone) + 1;
  // One step may miss a part of the body, so the walk ends only where two in a row have arrived.
  while (steps.slice(length, length + 2).some(isNear)) length++;
  return length;
}

/** The sightings without the walks at either end. */
export function withoutWalks(sightings: Sighting[], picture: Rect): Sighting[] {
  const endMs = sightings[sightings.length - 1].tMs;
  const longestMs = Math.min(MAX_WALK_MS, endMs / 3);
  const middle = sightings.filter(({ tMs }) => tMs > longestMs && tMs < endMs - longestMs);
  const stillCount = middle.filter(({ cameraStill }) => cameraStill).length;
  const usual = usualMass(middle);
  const dance = middle.flatMap(({ quick }) => boxOfMovers(quick, usual) ?? []);
  if (dance.length === 0 || stillCount < MIN_STILL_SHARE * middle.length) return sightings;

  const steps = sightings.map(({ tMs, quick }) => ({ tMs, box: boxOfMovers(quick, usual) }));
  const opening = steps.filter(({ tMs }) => tMs <= longestMs);
  const closing = steps.filter(({ tMs }) => tMs >= endMs - longestMs).reverse();
  const kept = sightings.slice(
    walkLength(opening, dance, picture),
    sightings.length - walkLength(closing, dance, picture),
  );
  const lastMs = kept[kept.length - 1].tMs;
  return kept.map(sighting => (sighting.laterMs > lastMs ? { ...sighting, slow: [] } : sighting));
}
