// Puts flesh and clothes on a skeleton. Every form is the hull of a few balls, which gives it volume
// from any side, and makes its bounds exact.

import type { Limb, Mount, Skeleton } from './skeleton';
import type { Outfit } from './types';
import { add, mix, type Vector } from './vector';

export interface Ball {
  at: Vector;
  radius: number;
}

/** Hulls that are lit as one surface. */
export interface Form {
  colour: string;
  hulls: Ball[][];
}

/** Forms that are painted together, in order. Parts are painted from the back to the front. */
interface Part {
  depth: number;
  forms: Form[];
}

const ball = (at: Vector, radius: number): Ball => ({ at, radius });

const chain = (...balls: Ball[]): Ball[][] => balls.slice(1).map((next, i) => [balls[i], next]);

const pair = (on: Mount, x: number, y: number, z: number, radius: number): Ball[] => [
  ball(on(-x, y, z), radius),
  ball(on(x, y, z), radius),
];

function forearm({ root, joint, end, tip }: Limb, outfit: Outfit): Part {
  const cuff = mix(joint, end, 0.45);
  const bare = chain(
    ball(cuff, 0.02),
    ball(end, 0.0125),
    ball(mix(end, tip, 0.45), 0.018),
    ball(tip, 0.009),
  );
  const sleeve = chain(ball(joint, 0.026), ball(cuff, 0.024));
  return {
    depth: (root[2] + joint[2] + end[2]) / 3 + 0.012,
    forms: [
      { colour: outfit.skin, hulls: bare },
      { colour: outfit.top, hulls: sleeve },
    ],
  };
}

function shoe({ joint, end, tip }: Limb, outfit: Outfit): Form[] {
  const heel = add(end, [0, -0.02, 0]);
  return [
    { colour: outfit.skin, hulls: chain(ball(mix(joint, end, 0.8), 0.019), ball(end, 0.016)) },
    { colour: outfit.shoes, hulls: [[ball(end, 0.02), ball(heel, 0.025), ball(tip, 0.021)]] },
  ];
}

function trouserLeg({ root, joint, end }: Limb): Ball[][] {
  return chain(
    ball(root, 0.053),
    ball(mix(root, joint, 0.35), 0.052),
    ball(joint, 0.04),
    ball(mix(joint, end, 0.62), 0.038),
    ball(mix(joint, end, 0.82), 0.024),
  );
}

function trunk({ pelvis, chest, head, arms, legs }: Skeleton, outfit: Outfit): Part {
  const waist = pair(pelvis, 0.024, 0.062, 0, 0.043);
  const ribs = pair(chest, 0.022, 0.04, 0, 0.041);
  const hem = pair(chest, 0.056, 0.044, 0, 0.018).concat(ball(chest(0, 0.07, 0.004), 0.046));
  const bust = pair(chest, 0.03, 0.115, 0.01, 0.05);
  const shoulders = pair(chest, 0.078, 0.166, 0, 0.029).concat(
    pair(chest, 0.02, 0.18, -0.006, 0.029),
  );
  const collar = [...pair(chest, 0.026, 0.199, 0, 0.009), ball(chest(0, 0.184, 0.016), 0.02)];
  const neck = [collar, ...chain(ball(chest(0, 0.2, 0), 0.02), ball(head(0, 0.03, 0), 0.019))];
  const sleeves = arms.map(({ root, joint }) => [ball(root, 0.031), ball(joint, 0.026)]);
  const [far, near] = [...legs].sort((a, b) => a.joint[2] - b.joint[2]);
  const seat = [...waist, ...pair(pelvis, 0.046, 0.002, 0, 0.05)];
  return {
    depth: chest(0, 0.12, 0)[2],
    forms: [
      ...shoe(far, outfit),
      ...shoe(near, outfit),
      { colour: outfit.trousers, hulls: [seat, ...trouserLeg(far), ...trouserLeg(near)] },
      { colour: outfit.skin, hulls: [[...pair(pelvis, 0.046, 0.094, 0, 0.016), ...ribs]] },
      { colour: outfit.top, hulls: [[...hem, ...bust, ...shoulders], ...sleeves] },
      { colour: outfit.skin, hulls: neck },
    ],
  };
}

function headParts({ head }: Skeleton, trail: Vector[], outfit: Outfit, base: number): Part[] {
  // All of the head stays in front of the trunk; its own parts overlap by how it is turned.
  const facing = head(0, 0, 1)[2] - head(0, 0, 0)[2];
  const part = (ahead: number, colour: string, hulls: Ball[][]): Part => ({
    depth: base + 0.005 + (ahead * facing) / 1000,
    forms: [{ colour, hulls }],
  });
  const eyes = [-1, 1].map(side => [
    ball(head(side * 0.019, 0.068, 0.044), 0.0044),
    ball(head(side * 0.019, 0.071, 0.044), 0.0044),
  ]);
  const smile = [...pair(head, 0.012, 0.044, 0.042, 0.0016), ball(head(0, 0.0395, 0.045), 0.005)];
  const face = [ball(head(0, 0.074, 0.008), 0.046), ball(head(0, 0.04, 0.02), 0.028)];
  const parting = ball(head(0.012, 0.113, 0.026), 0.018);
  const fringe = [
    [parting, ball(head(-0.022, 0.11, 0.022), 0.021), ball(head(-0.044, 0.074, 0.008), 0.009)],
    [parting, ball(head(0.03, 0.104, 0.018), 0.018), ball(head(0.045, 0.076, 0.008), 0.008)],
  ];
  const [tie, ...swing] = trail;
  const radii = [0.025, 0.026, 0.019, 0.006];
  const ponytail = chain(ball(tie, 0.016), ...swing.map((at, i) => ball(at, radii[i])));
  return [
    { depth: swing[1][2], forms: [{ colour: outfit.hair, hulls: ponytail }] },
    part(-1, outfit.hair, [[ball(head(0, 0.082, -0.008), 0.055)]]),
    part(0, outfit.skin, [face]),
    part(1, '#fff4ec', [smile]),
    part(2, outfit.hair, [...fringe, ...eyes]),
  ];
}

/** The forms in painting order. `trail` is the ponytail's five points, from its tie to its tip. */
export function dress(skeleton: Skeleton, trail: Vector[], outfit: Outfit): Form[] {
  const body = trunk(skeleton, outfit);
  return [
    body,
    ...skeleton.arms.map(limb => forearm(limb, outfit)),
    ...headParts(skeleton, trail, outfit, body.depth),
  ]
    .sort((a, b) => a.depth - b.depth)
    .flatMap(part => part.forms);
}
