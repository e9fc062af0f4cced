// One of the camera's three motions (zoom, pan or tilt), decided a few knots at a time.

import { HORIZON_KNOTS, KNOT_MS } from './timing';

const KNOT_S = KNOT_MS / 1000;
/** The cost of breaking a limit, against 1 for being as far off the aim. */
const LIMIT_COST = 3000;
/** Which limits bind nearly always settles in fewer rounds. */
const MAX_ROUNDS = 6;
/** Keeps the system solvable where the dancer is not seen at all. */
const TRACE_PULL = 1e-9;

/** How a motion feels. Distances are in view lengths, or in log zoom. */
export interface Temper {
  /** A camera at rest ignores a dancer whose mean place is this near its aim. */
  slack: number;
  /** A move that is slower than this, per second, may stop. */
  crawl: number;
  /** Seconds: the cost of speed, which brings a move to rest without overshoot. */
  drag: number;
  /** Seconds: the cost of acceleration, and about how long a move takes to build. */
  inertia: number;
}

/** What is asked of the motion at each knot of the horizon. */
export interface Demand {
  aim: number[];
  /** 1 where the dancer is seen, else 0. */
  pull: number[];
  low: number[];
  high: number[];
}

function canHold(position: number, { aim, pull, low, high }: Demand, slack: number): boolean {
  let offset = 0;
  let weight = 0;
  for (let i = 0; i < HORIZON_KNOTS; i++) {
    if (position < low[i] - slack / 8 || position > high[i] + slack / 8) return false;
    offset += pull[i] * (aim[i] - position);
    weight += pull[i];
  }
  return Math.abs(offset) <= slack * weight;
}

/**
 * Minimises Σ weight·(x − goal)² + speedCost·(Δx)² + turnCost·(Δ²x)² by an LDLᵀ sweep over its five
 * diagonals. Positions are relative to the camera's last knot, which it reached by the step
 * `lastStep`; null means that the shot opens here, and may do so at any place and speed.
 */
function smooth(
  weight: number[],
  goal: number[],
  speedCost: number,
  turnCost: number,
  lastStep: number | null,
): number[] {
  const last = HORIZON_KNOTS - 1;
  const first = lastStep === null ? 0 : -2;
  const near: number[] = [];
  const far: number[] = [];
  const x: number[] = [];
  // Elimination carries each row's remainder into the two rows below it.
  let diagonal1 = 0;
  let diagonal2 = 0;
  let beside1 = 0;
  let right1 = lastStep === null ? 0 : turnCost * lastStep;
  let right2 = 0;
  for (let i = 0; i <= last; i++) {
    const turnBefore = i - 2 >= first ? turnCost : 0;
    const turnHere = i > first && i < last ? turnCost : 0;
    const turnAfter = i + 2 <= last ? turnCost : 0;
    const stepBefore = i > first ? speedCost : 0;
    const stepAfter = i < last ? speedCost : 0;
    const diagonal =
      diagonal1 + weight[i] + stepBefore + stepAfter + turnBefore + 4 * turnHere + turnAfter;
    const beside = beside1 - stepAfter - 2 * (turnHere + turnAfter);
    const right = right1 + weight[i] * goal[i];
    near[i] = beside / diagonal;
    far[i] = turnAfter / diagonal;
    x[i] = right / diagonal;
    diagonal1 = diagonal2 - beside * near[i];
    diagonal2 = -turnAfter * far[i];
    beside1 = -beside * far[i];
    right1 = right2 - beside * x[i];
    right2 = -turnAfter * x[i];
  }
  x[last - 1] -= near[last - 1] * x[last];
  for (let i = last - 2; i >= 0; i--) x[i] -= near[i] * x[i + 1] + far[i] * x[i + 2];
  return x;
}

/**
 * The knots of the horizon, following on from the knots in `past`. `unit` is one view length. The
 * camera stays exactly still if it can, and otherwise makes the gentlest move within the limits.
 */
export function steer(past: number[], demand: Demand, temper: Temper, unit: number): number[] {
  const opening = past.length === 0;
  const origin = opening ? demand.aim[0] : past[past.length - 1];
  const lastStep = opening ? null : origin - past[past.length - 2];
  const slack = temper.slack * unit;
  const { aim, pull, low, high } = demand;

  if (lastStep === null || Math.abs(lastStep) <= temper.crawl * unit * KNOT_S) {
    const seen = aim.filter((_, i) => pull[i] > 0);
    const place = opening && seen.length ? seen.reduce((a, b) => a + b) / seen.length : origin;
    const drift = opening && seen.length ? Math.abs(seen[seen.length - 1] - seen[0]) : 0;
    if (drift <= 2 * slack && canHold(place, demand, slack)) return aim.map(() => place);
  }

  const speedCost = (temper.drag / KNOT_S) ** 2;
  const turnCost = (temper.inertia / KNOT_S) ** 4;
  const weight = pull.map(value => value + TRACE_PULL);
  const goal = aim.map(value => value - origin);
  const binding = pull.map(() => 0);
  for (let round = 1; ; round++) {
    const x = smooth(weight, goal, speedCost, turnCost, lastStep);
    let settled = true;
    for (let i = 0; i < HORIZON_KNOTS; i++) {
      x[i] += origin;
      const side = x[i] < low[i] ? -1 : x[i] > high[i] ? 1 : 0;
      if (side === binding[i]) continue;
      settled = false;
      binding[i] = side;
      weight[i] = side === 0 ? pull[i] + TRACE_PULL : LIMIT_COST;
      goal[i] = (side === 0 ? aim[i] : side < 0 ? low[i] : high[i]) - origin;
    }
    if (settled || round === MAX_ROUNDS) return x;
  }
}
