// The dancer of a scene at a moment. Nothing here draws, so tests can import it for the true boxes.

import { clamp, intersection, union } from '../../src/analysis/geometry';
import type { Point, Rect } from '../../src/types/geometry';
import { BEAT_MS, blend, CROUCH, poseAt } from './choreography';
import { dress, type Form } from './figure';
import { ease } from './path';
import { buildSkeleton, type Skeleton } from './skeleton';
import type { Angle, Scene, Spot } from './types';
import { add, type Vector } from './vector';

/** A crouch is held this long, and takes a beat to drop into and a beat to rise from. */
const CROUCH_HOLD_MS = 2 * BEAT_MS;
/** The camera looks down a little, so that what is nearer is lower in the frame. */
const LOOK_DOWN = 0.14;

export interface Dancer {
  spot: Spot;
  forms: Form[];
}

export function angleAt(scene: Scene, tMs: number): Angle {
  return scene.angles.findLast(angle => angle.fromMs <= tMs) ?? scene.angles[0];
}

/** In standing heights from the dancer's spot, with y downwards as in the frame. */
export function project([x, y, z]: Vector): Point {
  return { x, y: LOOK_DOWN * z - y };
}

function skeletonAt(scene: Scene, angle: Angle, tMs: number): Skeleton {
  const songMs = scene.songStartMs + tMs - scene.lateMs;
  const spot = angle.path(tMs);
  const travel = (byMs: number): number =>
    ((angle.path(tMs + byMs).x - spot.x) * scene.width) / (spot.height * scene.height);

  // Each foot is planted for half a beat, then catches up with the body in the other half.
  const strides = [0, 0.5].map((offset): Vector => {
    const phase = (((songMs / BEAT_MS + offset) % 1) + 1) % 1;
    const swing = ease(2 * phase - 1);
    const lift = Math.min(0.14, 0.2 * Math.abs(travel(BEAT_MS / 2))) * Math.sin(Math.PI * swing);
    return [travel((0.25 + swing - phase) * BEAT_MS), lift, 0];
  });
  const heightsPerSecond = (travel(100) - travel(-100)) * 5;
  const facing = (angle.turn ?? 0) + clamp(35 * heightsPerSecond, -65, 65);

  const nearest = Math.min(...scene.crouchesMs.map(atMs => Math.abs(tMs - atMs)));
  const crouch = 1 - ease((nearest - CROUCH_HOLD_MS / 2) / BEAT_MS);
  return buildSkeleton(blend(poseAt(songMs), CROUCH, crouch), facing, strides);
}

/** `turn` turns the dancer further, in degrees; 180 gives the view from behind. */
export function dancerAt(scene: Scene, tMs: number, turn = 0): Dancer {
  const filmed = angleAt(scene, tMs);
  const angle = { ...filmed, turn: (filmed.turn ?? 0) + turn };
  const skeleton = skeletonAt(scene, angle, tMs);
  // Each point of the ponytail hangs from where the head was a moment earlier.
  const trail = [0, 0.004, 0.04, 0.09, 0.15].map((fall, i) => {
    const { head } = skeletonAt(scene, angle, tMs - 35 * i);
    const out = Math.min(i, 2);
    return add(head(0.016 * out, 0.132, -0.036 - 0.026 * out), [0, -fall, 0]);
  });
  return { spot: angle.path(tMs), forms: dress(skeleton, trail, scene.outfit) };
}

/** The tightest box round what shows of the dancer, in frame fractions. */
export function dancerBox(scene: Scene, tMs: number): Rect {
  const { spot, forms } = dancerAt(scene, tMs);
  const across = (spot.height * scene.height) / scene.width;
  const boxes = forms
    .flatMap(form => form.hulls.flat())
    .map(({ at, radius }) => {
      const { x, y } = project(at);
      return {
        x: spot.x + (x - radius) * across,
        y: spot.y + (y - radius) * spot.height,
        w: 2 * radius * across,
        h: 2 * radius * spot.height,
      };
    });
  return intersection(boxes.reduce(union), scene.picture);
}
