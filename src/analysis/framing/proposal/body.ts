import type { Rect } from '../../../types/geometry';
import { centreOf } from '../../geometry';
import { quantile, type Grey } from '../../vision/grey';
import {
  extentOf,
  massOf,
  peakOf,
  profileOf,
  spread,
  within,
  type Dot,
  type Span,
} from '../../vision/profile';

interface Body {
  box: Rect;
  mass: number;
}

/** Enough for a dancer between a mirror and a neighbour. */
const CANDIDATES = 3;
/** In pixels: about half a limb's breadth. */
const BLUR = 3;
/** A body reaches as far as its outline keeps this share of its peak weight. */
const COLUMN_FLOOR = 0.06;
const ROW_FLOOR = 0.06;
/** What this share of the columns hold is the restlessness of the scene, such as a crowd's. */
const CLUTTER_SHARE = 0.3;
/** Even so, the columns with this share of the peak's weight belong to the body. */
const MAX_CLUTTER = 0.6;
/** A part of a body may keep still for this share of its size. */
const STILL_PART = 0.3;
/** Of the outline's weight, on each side of the box. */
const STRAY_SHARE = 0.005;
/** A leg's edge is at least this share as steep as the body's fainter ones. */
const LEG_EDGE = 0.5;
/** Legs add at most this many times the height of what moved. */
const MAX_LEGS = 2;
/** In outline pixels that have moved in every frame. */
const MIN_MASS = 8;
/** With less of all the motion than this, a body is one of a crowd. */
const MIN_MASS_SHARE = 0.12;
/** In heights: the most and least that one person fills from head to foot, and their usual breadth. */
const MAX_BREADTH = 0.7;
const MIN_TRUNK = 0.15;
const PERSON_BREADTH = 0.4;
/** A column is filled when its top, middle and bottom thirds each hold this much of the outline. */
const FULL_MASS = 0.3;

const lengthOf = ([first, last]: Span) => last - first + 1;

/**
 * The row of the feet, which may not have moved. Legs have steep upright edges, and the floor in
 * front of them has none.
 */
function feetRow({ w, h, data }: Grey, [left, right]: Span, [top, bottom]: Span): number {
  const steepest = Array.from({ length: h }, (_, y) => {
    let most = 0;
    for (let i = y * w + left; i <= y * w + right; i++) {
      most = Math.max(most, Math.abs(data[i + 1] - data[i - 1]));
    }
    return most;
  });
  const faint = quantile(steepest.slice(top, bottom + 1), 0.3);
  const [, feet] = spread(steepest, bottom, LEG_EDGE * faint, 2);
  return feet - bottom < MAX_LEGS * (bottom - top) ? feet : bottom;
}

function rowsOf(strip: Dot[], width: number, image: Grey): Span {
  const rows = profileOf(strip, 'y', image.h, BLUR - 1);
  const peak = peakOf(rows);
  const reach = (size: number) => spread(rows, peak, ROW_FLOOR * rows[peak], STILL_PART * size);
  return reach(Math.max(width, lengthOf(reach(width))));
}

/** The runs of columns that the outline fills from head to foot, as limbs alone do not. */
function fullColumns(group: Dot[], [top, bottom]: Span, width: number): Span[] {
  const third = (bottom - top) / 3;
  const bands = [0, 1, 2].map(k => within(group, 'y', [top + k * third, top + (k + 1) * third]));
  const profiles = bands.map(band => profileOf(band, 'x', width, BLUR));
  const runs: Span[] = [];
  for (let x = 0; x < width; x++) {
    if (profiles.some(profile => profile[x] < FULL_MASS)) continue;
    const run = runs.at(-1);
    if (run?.[1] === x - 1) run[1] = x;
    else runs.push([x, x]);
  }
  return runs;
}

/** Narrows the columns of dancers who touch to those of the liveliest. */
function onePerson(group: Dot[], span: Span, image: Grey): Span {
  const rows = rowsOf(group, lengthOf(span), image);
  const height = lengthOf(rows);
  const runs = fullColumns(group, rows, image.w).filter(run => lengthOf(run) >= MIN_TRUNK * height);
  if (runs.length === 0 || runs[runs.length - 1][1] - runs[0][0] <= MAX_BREADTH * height)
    return span;
  const half = Math.round((PERSON_BREADTH * height) / 2);
  const peak = peakOf(profileOf(group, 'x', image.w, half));
  return [peak - half, peak + half];
}

/** The body in the heaviest columns, and the columns that it uses up. */
function heaviestBody(dots: Dot[], clutter: number, image: Grey): [Body, Span] {
  const columns = profileOf(dots, 'x', image.w, BLUR);
  const peak = peakOf(columns);
  const floor = Math.min(MAX_CLUTTER * columns[peak], clutter + COLUMN_FLOOR * columns[peak]);
  const wide = spread(columns, peak, floor, BLUR);
  const span = onePerson(within(dots, 'x', wide), wide, image);
  const strip = within(dots, 'x', span);
  const own = within(strip, 'y', rowsOf(strip, lengthOf(span), image));
  const [left, right] = extentOf(own, 'x', STRAY_SHARE);
  const [top, bottom] = extentOf(own, 'y', STRAY_SHARE);
  const feet = feetRow(image, [left, right], [top, bottom]);
  const box = { x: left, y: top, w: right - left + 1, h: feet - top + 1 };
  return [{ box, mass: massOf(own) }, span];
}

/**
 * The main dancer's box in pixels, from the outline of what moves in `image`. They move the most,
 * stand near the middle, and are the tallest: a reflection is further away, and so smaller.
 */
export function findMainBody(outline: Dot[], image: Grey): Rect | null {
  const clutter = quantile(profileOf(outline, 'x', image.w, BLUR), CLUTTER_SHARE);
  const least = Math.max(MIN_MASS, MIN_MASS_SHARE * massOf(outline));
  const bodies: Body[] = [];
  let dots = outline;
  for (let k = 0; k < CANDIDATES && massOf(dots) >= least; k++) {
    const [body, [left, right]] = heaviestBody(dots, clutter, image);
    if (body.mass >= least) bodies.push(body);
    dots = dots.filter(({ x }) => x < left || x > right);
  }
  // Mass grows with height too, so this goes with the square of a body's size.
  const merit = ({ box, mass }: Body) =>
    Math.sqrt(mass) * box.h ** 1.5 * (1 - Math.abs(centreOf(box).x / image.w - 0.5));
  return bodies.sort((a, b) => merit(b) - merit(a))[0]?.box ?? null;
}
