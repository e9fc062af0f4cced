import type { RoomName, Spot } from './types';

/**
 * Each room's perspective: the horizon and the foot of the back wall, in frame heights, and the
 * camera's height above the floor, in standing heights.
 */
export const ROOMS: Record<RoomName, { horizon: number; wallFoot: number; eye: number }> = {
  studio: { horizon: 0.46, wallFoot: 0.7, eye: 0.8 },
  hall: { horizon: 0.42, wallFoot: 0.58, eye: 1.5 },
  mirrored: { horizon: 0.36, wallFoot: 0.66, eye: 1.1 },
};

/** The spot on a room's floor, `x` across the frame, at which a dancer looks `height` tall. */
export function onFloor(room: RoomName, x: number, height: number): Spot {
  const { horizon, eye } = ROOMS[room];
  return { x, y: horizon + eye * height, height };
}

/** Where the back wall's mirror shows a dancer: as far behind the glass as they are before it. */
export function reflectionOf({ x, height }: Spot): Spot {
  const { horizon, wallFoot, eye } = ROOMS.mirrored;
  const atGlass = (wallFoot - horizon) / eye;
  const reflected = 1 / (2 / atGlass - 1 / height);
  return onFloor('mirrored', 0.5 + ((x - 0.5) * reflected) / height, reflected);
}
