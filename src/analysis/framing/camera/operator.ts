// Films one run: looks a few seconds ahead, decides on zoom, then pan and tilt, keeps the first
// knots of that plan, and looks again.

import { clamp, rectAround } from '../../geometry';
import { keepInside } from '../view';
import { type Demand, steer, type Temper } from './axis';
import type { Lens } from './lens';
import type { Run } from './runs';
import { type Sighting, sightDancer } from './sightings';
import { HORIZON_KNOTS, KNOT_MS } from './timing';
import type { Shot } from './types';

const KEPT_KNOTS = 2;

const ZOOM: Temper = { slack: 0.08, crawl: 0.004, drag: 1, inertia: 1.2 };
const PAN: Temper = { slack: 0.1, crawl: 0.01, drag: 1, inertia: 1.2 };
/** With no slack, so that it goes all the way back to the user's view. */
const HOMING: Temper = { ...PAN, slack: 0 };
/** Room kept round the boxes, in body heights, for the hands and feet that a tracker misses. */
const MARGIN = 0.15;
/** The most of the view that any pose may fill before the camera widens. */
const FULLEST = 0.92;

type Horizon = (Sighting | null)[];

function zoomDemand(horizon: Horizon, lens: Lens): Demand {
  const tightest = Math.log(lens.minHeight);
  const widest = Math.log(lens.maxHeight);
  const limit = (height: number): number => clamp(Math.log(height), tightest, widest);
  return {
    aim: horizon.map(seen => (seen ? limit(seen.stature / lens.share) : widest)),
    pull: horizon.map(seen => (seen ? 1 : 0)),
    low: horizon.map(seen =>
      seen ? limit(Math.max(seen.tallest, seen.widest / lens.aspect) / FULLEST) : tightest,
    ),
    high: horizon.map(() => widest),
  };
}

/** For the view's centre along one direction, given the view's height at each knot. */
function panDemand(horizon: Horizon, heights: number[], lens: Lens, across: boolean): Demand {
  const { bounds, rest } = lens;
  const boundsHalf = (across ? bounds.w : bounds.h) / 2;
  const boundsMiddle = (across ? bounds.x : bounds.y) + boundsHalf;
  const home = across ? rest.x + rest.w / 2 : rest.y + rest.h / 2;
  const demand: Demand = { aim: [], pull: [], low: [], high: [] };
  horizon.forEach((seen, i) => {
    const half = (heights[i] * (across ? lens.aspect : 1)) / 2;
    const play = Math.max(0, boundsHalf - half);
    let low = boundsMiddle - play;
    let high = boundsMiddle + play;
    let aim = home;
    if (seen) {
      const from = across ? seen.left : seen.top;
      const to = across ? seen.right : seen.bottom;
      const middle = (from + to) / 2;
      // A view that is too small to hold the dancer may rest on any part of them.
      const spare = Math.abs(half - (to - from) / 2);
      const atHome = lens.homing && Math.abs(home - middle) <= spare;
      const margin = atHome ? 0 : MARGIN * seen.stature * (across ? lens.squareness : 1);
      const reach = Math.max(spare / 2, spare - margin);
      const least = clamp(middle - reach, low, high);
      high = clamp(middle + reach, low, high);
      low = least;
      if (!lens.homing) aim = across ? seen.middle : seen.feet - seen.stature / 2;
    }
    demand.aim[i] = clamp(aim, low, high);
    demand.pull[i] = seen || lens.homing ? 1 : 0;
    demand.low[i] = low;
    demand.high[i] = high;
  });
  return demand;
}

/** Adds the knot before the first, which the spline needs, so that a shot can open on the move. */
function withLead(knots: number[]): number[] {
  return [2 * knots[0] - knots[1], ...knots];
}

/** Limits are costs to the solver, so this trims the little by which it oversteps them. */
function toViews(zooms: number[], pans: number[], tilts: number[], lens: Lens) {
  const views = zooms.map((zoom, i) => {
    const h = clamp(Math.exp(zoom), lens.minHeight, lens.maxHeight);
    return keepInside(rectAround({ x: pans[i], y: tilts[i] }, h * lens.aspect, h), lens.bounds);
  });
  return { x: views.map(v => v.x), y: views.map(v => v.y), h: views.map(v => v.h) };
}

/** Plans a run as far as `untilMs`. */
export function operate(run: Run, lens: Lens, untilMs: number): Shot {
  const { fadeIn, fadeOut } = run;
  // The spline reads two knots beyond the moment that it draws.
  const count = Math.floor((Math.min(untilMs, fadeOut.toMs) - fadeIn.fromMs) / KNOT_MS) + 3;
  const sightings = sightDancer(run.frames, fadeIn.fromMs, count + HORIZON_KNOTS, lens.squareness);
  const temper = lens.homing ? HOMING : PAN;
  const zooms: number[] = [];
  const pans: number[] = [];
  const tilts: number[] = [];
  while (zooms.length < count) {
    const horizon = sightings.slice(zooms.length, zooms.length + HORIZON_KNOTS);
    const zoom = steer(zooms, zoomDemand(horizon, lens), ZOOM, 1);
    const heights = zoom.map(Math.exp);
    const pan = steer(
      pans,
      panDemand(horizon, heights, lens, true),
      temper,
      heights[0] * lens.aspect,
    );
    const tilt = steer(tilts, panDemand(horizon, heights, lens, false), temper, heights[0]);
    zooms.push(...zoom.slice(0, KEPT_KNOTS));
    pans.push(...pan.slice(0, KEPT_KNOTS));
    tilts.push(...tilt.slice(0, KEPT_KNOTS));
  }
  return { fadeIn, fadeOut, ...toViews(withLead(zooms), withLead(pans), withLead(tilts), lens) };
}
