// Draws the app's icons: two dancers who hit the same pose, in the colours of videos A and B.

import { mkdirSync, writeFileSync } from 'node:fs';
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

const FOLDER = 'src/assets/icons';
const LIME = '#9DEC2C';
const BLUE = '#00B7FE';

type Stroke = { width: number; path: [number, number][] };

/** One dancer, in thousandths of the icon's side from the hips. */
const HEAD = { x: -38, y: -262, radius: 56 };
// prettier-ignore
const BODY: Stroke[] = [
  { width: 104, path: [[-22, -130], [4, 0]] },
  { width: 58, path: [[0, -150], [88, -222], [128, -336]] },
  { width: 58, path: [[-40, -150], [-142, -112], [-178, -204]] },
  { width: 72, path: [[-10, 10], [-44, 158], [-112, 300]] },
  { width: 72, path: [[16, 6], [138, 84], [84, 212]] },
];

function drawDancer(context: SKRSContext2D, x: number, colour: string): void {
  context.save();
  context.translate(x, 18);
  context.fillStyle = context.strokeStyle = colour;
  context.lineCap = context.lineJoin = 'round';
  for (const { width, path } of BODY) {
    context.lineWidth = width;
    context.beginPath();
    path.forEach(point => context.lineTo(...point));
    context.stroke();
  }
  context.beginPath();
  context.arc(HEAD.x, HEAD.y, HEAD.radius, 0, 2 * Math.PI);
  context.fill();
  context.restore();
}

function writeIcon(name: string, side: number, scale: number): void {
  const canvas = createCanvas(side, side);
  const context = canvas.getContext('2d');
  context.fillRect(0, 0, side, side);
  context.translate(side / 2, side / 2);
  context.scale((side * scale) / 1000, (side * scale) / 1000);
  drawDancer(context, -168, LIME);
  drawDancer(context, 204, BLUE);
  writeFileSync(`${FOLDER}/${name}.png`, canvas.toBuffer('image/png'));
}

mkdirSync(FOLDER, { recursive: true });
writeIcon('icon', 1024, 1);
// Android may mask everything outside the middle 61% of an adaptive icon.
writeIcon('adaptive-icon', 1024, 0.6);
writeIcon('favicon', 96, 1.2);
