import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { type Dancer, project } from './dancer';
import type { Ball, Form } from './figure';

/** Paths are drawn in thousandths of a standing height, where the canvas keeps curves smooth. */
const UNITS = 1000;
const HULL_SIDES = 40;
/** Each layer shades what the form, slid this far towards the light, leaves uncovered. */
const SHADE_DEPTHS = [5, 10, 16, 23];

function traceHull(path: Path2D, balls: Ball[]): void {
  const circles = balls.map(({ at, radius }) => ({ ...project(at), radius }));
  for (let side = 0; side < HULL_SIDES; side++) {
    const dx = Math.cos((2 * Math.PI * side) / HULL_SIDES);
    const dy = Math.sin((2 * Math.PI * side) / HULL_SIDES);
    const { x, y, radius } = circles.reduce((a, b) =>
      (b.x - a.x) * dx + (b.y - a.y) * dy + b.radius > a.radius ? b : a,
    );
    path[side === 0 ? 'moveTo' : 'lineTo'](UNITS * (x + radius * dx), UNITS * (y + radius * dy));
  }
  path.closePath();
}

function outline(hulls: Ball[][]): Path2D {
  const path = new Path2D();
  hulls.forEach(hull => traceHull(path, hull));
  return path;
}

function paintForm(context: SKRSContext2D, { colour, hulls }: Form): void {
  const path = outline(hulls);
  context.save();
  context.fillStyle = colour;
  context.fill(path);
  context.clip(path);
  context.fillStyle = 'rgba(24, 8, 40, 0.36)';
  context.fill(path);
  context.fillStyle = colour;
  context.globalAlpha = 0.42;
  for (const depth of SHADE_DEPTHS) {
    context.save();
    context.translate(-depth, -depth * 0.45);
    context.fill(path);
    context.restore();
  }
  context.restore();
}

function paintShadow(context: SKRSContext2D, { forms }: Dancer): void {
  const low = forms.flatMap(form => form.hulls.flat()).filter(({ at }) => at[1] < 0.6);
  for (const { at } of low) {
    const { x, y } = project([at[0], 0, at[2]]);
    const radius = 70 + 260 * at[1];
    const shadow = context.createRadialGradient(0, 0, 0, 0, 0, radius);
    shadow.addColorStop(0, `rgba(16, 8, 12, ${0.012 + 0.16 * Math.exp(-at[1] * 16)})`);
    shadow.addColorStop(1, 'rgba(16, 8, 12, 0)');
    context.save();
    context.translate(UNITS * x, UNITS * y);
    context.scale(1, 0.2);
    context.fillStyle = shadow;
    context.fillRect(-radius, -radius, 2 * radius, 2 * radius);
    context.restore();
  }
}

/** The dancer's faint, upside-down image in a polished floor. */
function paintSheen(context: SKRSContext2D, { forms }: Dancer): void {
  const fade = context.createLinearGradient(0, 0, 0, -0.4 * UNITS);
  fade.addColorStop(0, 'rgba(20, 10, 20, 0.2)');
  fade.addColorStop(1, 'rgba(20, 10, 20, 0)');
  context.save();
  context.scale(1, -0.8);
  context.fillStyle = fade;
  context.fill(outline(forms.flatMap(form => form.hulls)));
  context.restore();
}

export function paintDancer(context: SKRSContext2D, dancer: Dancer): void {
  const { width, height } = context.canvas;
  const size = (dancer.spot.height * height) / UNITS;
  context.save();
  context.translate(dancer.spot.x * width, dancer.spot.y * height);
  context.scale(size, size);
  paintSheen(context, dancer);
  paintShadow(context, dancer);
  dancer.forms.forEach(form => paintForm(context, form));
  context.restore();
}
