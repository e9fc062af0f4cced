// Joints in standing heights, from the point on the floor under the dancer.

import type { Arm, Foot, Pose } from './choreography';
import { add, dot, orient, radians, scale, subtract, unit, type Vector } from './vector';

const HIP_HEIGHT = 0.535;
const ANKLE_HEIGHT = 0.045;
/** The thigh and the shin are equally long. */
const LEG_BONE = 0.245;
const UPPER_ARM = 0.16;
const FOREARM = 0.14;

/** Turns a point that is fixed to one part of the body into a point in the room. */
export type Mount = (x: number, y: number, z: number) => Vector;

export interface Limb {
  root: Vector;
  joint: Vector;
  end: Vector;
  /** The fingertips or the toes. */
  tip: Vector;
}

export interface Skeleton {
  pelvis: Mount;
  chest: Mount;
  head: Mount;
  arms: Limb[];
  legs: Limb[];
}

const mount =
  (origin: Vector, bow: number, lean: number, turn: number): Mount =>
  (x, y, z) =>
    add(origin, orient([x, y, z], bow, lean, turn));

function reach(chest: Mount, side: number, [raise, swing, foreRaise, foreSwing]: Arm): Limb {
  const bone = (up: number, ahead: number, length: number): Vector => {
    const flat = Math.cos(radians(ahead)) * length;
    const [x, y] = [side * Math.sin(radians(up)) * flat, -Math.cos(radians(up)) * flat];
    return [x, y, Math.sin(radians(ahead)) * length];
  };
  // The shoulder rises with the arm.
  const shoulder: Vector = [side * 0.088, 0.165 + raise / 9000, 0];
  const elbow = add(shoulder, bone(raise, swing, UPPER_ARM));
  const wrist = add(elbow, bone(foreRaise, foreSwing, FOREARM));
  const fingers = add(wrist, bone(foreRaise + (foreRaise - raise) * 0.12, foreSwing, 0.07));
  return {
    root: chest(...shoulder),
    joint: chest(...elbow),
    end: chest(...wrist),
    tip: chest(...fingers),
  };
}

/** Bends the knee over the toes, by as much as brings the ankle to its place. */
function stand(
  hip: Vector,
  side: number,
  [out, up, ahead]: Foot,
  turn: number,
  shift: Vector,
): Limb {
  const place = add(orient([side * out, up + ANKLE_HEIGHT, ahead], 0, 0, turn), shift);
  const along = unit(subtract(place, hip));
  const half = Math.min(LEG_BONE, Math.hypot(...subtract(place, hip)) / 2);
  const toes = orient([0, 0, 1], 0, 0, turn + side * 30);
  const bend = unit(subtract(toes, scale(along, dot(toes, along))));
  const knee = add(hip, scale(along, half), scale(bend, Math.sqrt(LEG_BONE ** 2 - half ** 2)));
  const ankle = add(hip, scale(along, 2 * half));
  const pointed = Math.min(0.075, ankle[1] - 0.02);
  const tip = add(ankle, scale(toes, Math.sqrt(0.09 ** 2 - pointed ** 2)), [0, -pointed, 0]);
  return { root: hip, joint: knee, end: ankle, tip };
}

/** `strides` shift the left and the right foot, which stay planted while the body travels. */
export function buildSkeleton(pose: Pose, facing: number, strides: Vector[]): Skeleton {
  const [right, drop, hipTurn] = pose.hips;
  const [lean, bow, twist] = pose.chest;
  const turn = facing + hipTurn;
  const seat = orient([right, HIP_HEIGHT - drop, -0.3 * drop], 0, 0, facing);
  const pelvis = mount(seat, bow / 2, -right * 90, turn);
  const chest = mount(pelvis(0, 0.095, 0), bow, lean, turn + twist);
  const head = mount(chest(0, 0.225, 0.004), bow / 3, lean * 0.3 + right * 60, turn + twist / 3);
  return {
    pelvis,
    chest,
    head,
    arms: [reach(chest, -1, pose.leftArm), reach(chest, 1, pose.rightArm)],
    legs: [
      stand(pelvis(-0.046, -0.005, 0), -1, pose.leftFoot, turn, strides[0]),
      stand(pelvis(0.046, -0.005, 0), 1, pose.rightFoot, turn, strides[1]),
    ],
  };
}
