/** To the viewer's right, up, and towards the viewer. */
export type Vector = [x: number, y: number, z: number];

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export const add = (...vectors: Vector[]): Vector =>
  vectors.reduce((a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]]);

export const scale = ([x, y, z]: Vector, by: number): Vector => [x * by, y * by, z * by];

export const subtract = (a: Vector, b: Vector): Vector => add(a, scale(b, -1));

export const mix = (a: Vector, b: Vector, share: number): Vector =>
  add(scale(a, 1 - share), scale(b, share));

export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const unit = (vector: Vector): Vector => scale(vector, 1 / Math.hypot(...vector));

function rotate(a: number, b: number, degrees: number): [number, number] {
  const [sin, cos] = [Math.sin(radians(degrees)), Math.cos(radians(degrees))];
  return [a * cos + b * sin, b * cos - a * sin];
}

/** Bows to the front, leans to the right, then turns the front to the right, all in degrees. */
export function orient([x, y, z]: Vector, bow: number, lean: number, turn: number): Vector {
  const [bowedZ, bowedY] = rotate(z, y, bow);
  const [leanedX, leanedY] = rotate(x, bowedY, lean);
  const [turnedX, turnedZ] = rotate(leanedX, bowedZ, turn);
  return [turnedX, leanedY, turnedZ];
}
