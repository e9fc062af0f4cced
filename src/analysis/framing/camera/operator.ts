// Films one run: looks a few seconds ahead, decides on zoom, then pan and tilt, keeps the first
// knots of that plan, and looks again.

import { clamp } from '../../geometry';
import { type Demand, steer, type Temper } from './axis';
import type { Lens } from './lens';
import type { Run } from './runs';
import { type Sighting, sightDancer } from './sightings';
import { HORIZON_KNOTS, KNOT_MS } from './timing';
import type { Shot } from './types';

const KEPT_KNOTS = 2;

const ZOOM: Temper = { slack: 0.08, crawl: 0.004, drag: 1, inertia: 1.2 };
const PAN: Temper = { slack: 0.1, crawl: 0.01, drag: 1, inertia: 1.2 };
/** Room kept round the boxes, in body heights, for the hands and feet that a tracker misses. */
const MARGIN = 0.15;

type Horizon = (Sighting | null)[];

function zoomDemand(horizon: Horizon, lens: Lens): Demand {
  const tightest = Math.log(lens.minHeight);
  const widest = Math.log(lens.maxHeight);
  const limit = (height: number): number => clamp(Math.log(height), tightest, widest);
  return {
    aim: horizon.map(seen => (seen ? limit(seen.stature / lens.share) : widest)),
    pull: horizon.map(seen => (seen ? 1 : 0)),
    low: horizon.map(seen =>
      seen ? limit(Math.max(seen.tallest, seen.widest / lens.aspect)) : tightest,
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
      const spare = Math.max(0, half - (to - from) / 2);
      const margin = Math.min(spare / 2, MARGIN * seen.stature * (across ? lens.squareness : 1));
      const least = clamp((from + to) / 2 - spare + margin, low, high);
      high = clamp((from + to) / 2 + spare - margin, low, high);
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

/** Plans a run as far as `untilMs`. */
export function operate(run: Run, lens: Lens, untilMs: number): Shot {
  const { fadeIn, fadeOut } = run;
  // The spline reads two knots beyond the moment that it draws.
  const count = Math.floor((Math.min(untilMs, fadeOut.toMs) - fadeIn.fromMs) / KNOT_MS) + 3;
  const sightings = sightDancer(run.frames, fadeIn.fromMs, count + HORIZON_KNOTS, lens.squareness);
  const zooms: number[] = [];
  const pans: number[] = [];
  const tilts: number[] = [];
  while (zooms.length < count) {
    const horizon = sightings.slice(zooms.length, zooms.length + HORIZON_KNOTS);
    const zoom = steer(zooms, zoomDemand(horizon, lens), ZOOM, 1);
    const heights = zoom.map(Math.exp);
    const pan = steer(pans, panDemand(horizon, heights, lens, true), PAN, heights[0] * lens.aspect);
    const tilt = steer(tilts, panDemand(horizon, heights, lens, false), PAN, heights[0]);
    zooms.push(...zoom.slice(0, KEPT_KNOTS));
    pans.push(...pan.slice(0, KEPT_KNOTS));
    tilts.push(...tilt.slice(0, KEPT_KNOTS));
  }
  const lead = (knots: number[]): number[] => [2 * knots[0] - knots[1], ...knots];
  const h = lead(zooms).map(zoom => clamp(Math.exp(zoom), lens.minHeight, lens.maxHeight));
  const x = lead(pans).map((pan, i) => pan - (h[i] * lens.aspect) / 2);
  const y = lead(tilts).map((tilt, i) => tilt - h[i] / 2);
  return { fadeIn, fadeOut, x, y, h };
}
