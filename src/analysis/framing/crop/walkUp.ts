// A dancer who films alone starts the phone, walks to their place, and walks back to stop it.

import type { Rect } from '../../../types/geometry';
import { quantile } from '../../vision/grey';
import { boxOfBodies, usualMass } from './movers';
import { AT_PHONE_WITHIN_MS } from './sampleClip';
import type { Sighting } from './sightings';

/** A walk takes no longer than this, nor more than a third of the clip. */
const MAX_WALK_MS = 12_000;
/** The phone is propped up, so the camera stands still at this share of the moments in between. */
const MIN_STILL_SHARE = 0.8;
/** At the phone, a body spans this share of the picture's height, and this many times its usual area. */
const AT_PHONE_HEIGHT = 0.8;
const AT_PHONE_GROWTH = 2;
/** The walk is over once the body is within this share of its height of where it dances. */
const ARRIVED_WITHIN = 0.08;

interface Step {
  tMs: number;
  box: Rect | null;
}

const bottomOf = (box: Rect) => box.y + box.h;
const areaOf = (box: Rect) => box.w * box.h;

/** How many of the leading steps are a walk from the phone to the `dance`. */
function walkLength(steps: Step[], dance: Rect[], picture: Rect): number {
  const large = (measure: (box: Rect) => number) => quantile(dance.map(measure), 0.9);
  const [height, floor, area] = [large(box => box.h), large(bottomOf), large(areaOf)];
  const leeway = ARRIVED_WITHIN * height;
  const isAtPhone = ({ tMs, box }: Step) =>
    Math.abs(tMs - steps[0].tMs) <= AT_PHONE_WITHIN_MS &&
    box !== null &&
    box.h >= AT_PHONE_HEIGHT * picture.h &&
    areaOf(box) >= AT_PHONE_GROWTH * area;
  const isNear = ({ box }: Step) =>
    box !== null && (box.h > height + leeway || bottomOf(box) > floor + leeway);

  let length = steps.map(isAtPhone).lastIndexOf(true) + 1;
  // One step may miss a part of the body, so the walk ends only where two in a row have arrived.
  while (length > 0 && steps.slice(length, length + 2).some(isNear)) length++;
  return length;
}

/** The indices of the first sighting of the dance, and of the one after its last. */
export function findDance(sightings: Sighting[], picture: Rect): [start: number, end: number] {
  const endMs = sightings[sightings.length - 1].tMs;
  const longestMs = Math.min(MAX_WALK_MS, endMs / 3);
  const middle = sightings.filter(({ tMs }) => tMs > longestMs && tMs < endMs - longestMs);
  const stillCount = middle.filter(({ cameraStill }) => cameraStill).length;
  const usual = usualMass(middle);
  const dance = middle.flatMap(({ quick }) => boxOfBodies(quick, usual) ?? []);
  if (dance.length === 0 || stillCount < MIN_STILL_SHARE * middle.length) {
    return [0, sightings.length];
  }

  const steps = sightings.map(({ tMs, quick }) => ({ tMs, box: boxOfBodies(quick, usual) }));
  const opening = steps.filter(({ tMs }) => tMs <= longestMs);
  const closing = steps.filter(({ tMs }) => tMs >= endMs - longestMs).reverse();
  return [walkLength(opening, dance, picture), steps.length - walkLength(closing, dance, picture)];
}
