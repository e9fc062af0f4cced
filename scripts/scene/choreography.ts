// The dance, as one pose a beat. Lengths are in standing heights and angles in degrees. Left and
// right are the viewer's, for a dancer who faces the camera.

import { lerp } from '../../src/analysis/geometry';
import { ease } from './path';

export const BEAT_MS = 60_000 / 112;

/** Upper arm, then forearm: each raised sideways from hanging, and swung towards the front. */
export type Arm = [raise: number, swing: number, foreRaise: number, foreSwing: number];
/** Out from the centre line, up and to the front. */
export type Foot = [out: number, up: number, ahead: number];

export interface Pose {
  hips: [right: number, drop: number, turn: number];
  chest: [lean: number, bow: number, twist: number];
  leftArm: Arm;
  rightArm: Arm;
  leftFoot: Foot;
  rightFoot: Foot;
}

const HANG: Arm = [14, -4, 8, 22];
const ON_HIP: Arm = [48, -14, -42, 14];
const GUARD: Arm = [26, 4, -130, 48];
const CLAP: Arm = [14, 34, -128, 38];
const WIDE: Arm = [80, 4, 94, 12];
const LOW: Arm = [42, -6, 56, 8];
const SKY: Arm = [146, 6, 152, 6];
const CROWN: Arm = [146, 10, 222, 10];
const FLEX: Arm = [84, 6, 176, 12];
const DROOP: Arm = [84, 0, 8, 14];
const ACROSS: Arm = [-14, 52, -78, 22];
const FOLD: Arm = [78, 22, -88, 20];

const foot = (out: number, up = 0, ahead = 0): Foot => [out, up, ahead];

function pose(
  hips: Pose['hips'],
  chest: Pose['chest'],
  [leftArm, rightArm]: [Arm, Arm],
  [leftFoot, rightFoot]: [Foot, Foot],
): Pose {
  return { hips, chest, leftArm, rightArm, leftFoot, rightFoot };
}

function flip({ hips, chest, leftArm, rightArm, leftFoot, rightFoot }: Pose): Pose {
  return pose(
    [-hips[0], hips[1], -hips[2]],
    [-chest[0], chest[1], -chest[2]],
    [rightArm, leftArm],
    [rightFoot, leftFoot],
  );
}

const APART: [Foot, Foot] = [foot(0.15), foot(0.15)];
const READY = pose([0, 0.01, 0], [0, 2, 0], [HANG, HANG], [foot(0.08), foot(0.08)]);
const SWAY = pose([0.06, 0.03, 12], [-9, 4, -16], [LOW, GUARD], APART);
const STEP = pose([0.03, 0.06, 0], [5, 6, 0], [LOW, LOW], [foot(0.15), foot(0.19)]);
const TOUCH = pose(
  [0.14, 0.02, 16],
  [-6, 2, 8],
  [CLAP, CLAP],
  [foot(-0.06, 0.02, -0.1), foot(0.19)],
);
const POINT = pose([0.07, 0.025, 8], [-8, -4, 0], [ON_HIP, SKY], APART);
const DIP = pose([-0.05, 0.08, -16], [-6, 16, -22], [ON_HIP, ACROSS], APART);
const LUNGE = pose([0.09, 0.1, 14], [14, 6, -8], [FOLD, WIDE], [foot(0.24), foot(0.22)]);
const KNEE = pose(
  [-0.05, 0.01, 34],
  [-6, 8, -48],
  [GUARD, LOW],
  [foot(0.07), foot(0.07, 0.24, 0.1)],
);
const KICK = pose([-0.06, 0.02, 8], [-17, 0, 0], [SKY, WIDE], [foot(0.07), foot(0.36, 0.27, 0.05)]);
const ROBOT = pose([0.04, 0.07, 0], [-7, 0, 0], [DROOP, FLEX], APART);
const ARCH = pose([-0.07, 0.03, 0], [19, 0, 6], [CROWN, ON_HIP], [foot(0.1), foot(0.22, 0.015)]);
const GATHER = pose([0, 0.11, 0], [0, 22, 0], [GUARD, GUARD], [foot(0.12), foot(0.12)]);
const STAR = pose([0, 0, 0], [0, -6, 0], [SKY, SKY], [foot(0.17), foot(0.17)]);
const WIND_UP = pose([0, 0.07, -24], [0, 8, -24], [WIDE, FOLD], [foot(0.12), foot(0.1)]);
const spin = (turn: number): Pose =>
  pose([0, 0, turn], [0, 0, 8], [CROWN, CROWN], [foot(0.02), foot(0.04, 0.17, 0.02)]);
const OPEN = pose([0, 0.06, 360], [0, 0, 0], [WIDE, WIDE], APART);

export const CROUCH = pose([0, 0.3, 18], [4, 38, 0], [LOW, HANG], [foot(0.15), foot(0.14)]);

const bothSides = (...poses: Pose[]): Pose[] => [...poses, ...poses.map(flip)];

/** Six counts of eight, which then start again. */
const ROUTINE: Pose[] = [
  [...bothSides(SWAY), ...bothSides(POINT, DIP), ...bothSides(ROBOT)],
  [...bothSides(STEP, TOUCH), ...bothSides(LUNGE), GATHER, STAR],
  [...bothSides(KNEE, STEP), WIND_UP, spin(180), OPEN, ARCH],
  [...bothSides(SWAY, POINT), ...bothSides(GATHER, KICK)],
  [...bothSides(ROBOT), ...bothSides(ARCH), ...bothSides(STEP, TOUCH)],
  [...bothSides(LUNGE), WIND_UP, spin(180), OPEN, GATHER, POINT, READY],
].flat();

export function blend(from: Pose, to: Pose, share: number): Pose {
  const mix = <T extends number[]>(a: T, b: T): T => a.map((v, i) => lerp(v, b[i], share)) as T;
  // A foot that changes place leaves the floor on the way.
  const step = (a: Foot, b: Foot): Foot => {
    const [out, up, ahead] = mix(a, b);
    return [out, up + 0.22 * Math.abs(a[0] - b[0]) * Math.sin(Math.PI * share), ahead];
  };
  // The short way round, so that a finished spin does not unwind.
  const turn = to.hips[2] - 360 * Math.trunc((to.hips[2] - from.hips[2]) / 270);
  return pose(
    mix(from.hips, [to.hips[0], to.hips[1], turn]),
    mix(from.chest, to.chest),
    [mix(from.leftArm, to.leftArm), mix(from.rightArm, to.rightArm)],
    [step(from.leftFoot, to.leftFoot), step(from.rightFoot, to.rightFoot)],
  );
}

function between(beats: number): Pose {
  const index = Math.floor(beats);
  const at = (beat: number): Pose => ROUTINE.at(beat % ROUTINE.length) ?? READY;
  const [from, to] = [at(index), at(index + 1)];
  const phase = beats - index;
  // A spin runs through its middle pose; every other pose is held briefly, then hit on the beat.
  if (to.hips[2] === 180) return blend(from, to, phase ** 2);
  if (from.hips[2] === 180) return blend(from, to, 1 - (1 - phase) ** 2);
  return blend(from, to, ease((phase - 0.15) / 0.85));
}

/** The hips lead and the arms trail, and the knees give on every beat. */
export function poseAt(songMs: number): Pose {
  const beats = songMs / BEAT_MS;
  const body = between(beats + 0.05);
  const { leftArm, rightArm } = between(beats - 0.02);
  const [right, drop, turn] = body.hips;
  const bounce = 0.011 * (1 + Math.cos(2 * Math.PI * (beats - 0.1)));
  return { ...body, hips: [right, drop + bounce, turn], leftArm, rightArm };
}
