// The empty rooms, each painted on a stage of 1600 × 900 that is stretched over the frame.

import type { SKRSContext2D } from '@napi-rs/canvas';
import { ROOMS } from './floor';
import { seededRandom } from './random';
import type { RoomName } from './types';

const W = 1600;
const H = 900;

type Brush = SKRSContext2D;
type Box = [x: number, y: number, w: number, h: number];

function block(brush: Brush, colour: string, ...box: Box): void {
  brush.fillStyle = colour;
  brush.fillRect(...box);
}

/** Fills a box with colours that run from its top to its bottom. */
function wash(brush: Brush, colours: string[], ...box: Box): void {
  const gradient = brush.createLinearGradient(0, box[1], 0, box[1] + box[3]);
  colours.forEach((colour, i) => gradient.addColorStop(i / (colours.length - 1), colour));
  brush.fillStyle = gradient;
  brush.fillRect(...box);
}

/** A soft ellipse of light, given by its centre and radii. */
function glow(brush: Brush, rgb: string, strength: number, ...[x, y, w, h]: Box): void {
  const gradient = brush.createRadialGradient(0, 0, 0, 0, 0, 1);
  for (let stop = 0; stop <= 1; stop += 0.125) {
    gradient.addColorStop(stop, `rgba(${rgb}, ${strength * (1 - stop ** 2) ** 2})`);
  }
  brush.save();
  brush.transform(w, 0, 0, h, x, y);
  brush.fillStyle = gradient;
  brush.fillRect(-1, -1, 2, 2);
  brush.restore();
}

/** Fills the strip of floor that runs from a stretch of the wall's foot towards the camera. */
function strip(brush: Brush, room: RoomName, ...[x, y, w, h]: Box): void {
  const { horizon, wallFoot } = ROOMS[room];
  const corner = (atX: number, atY: number): void =>
    brush.lineTo(W / 2 + ((atX - W / 2) * (atY / H - horizon)) / (wallFoot - horizon), atY);
  brush.beginPath();
  corner(x, y);
  corner(x + w, y);
  corner(x + w, y + h);
  corner(x, y + h);
  brush.fill();
}

function boards(brush: Brush, room: RoomName, width: number, tone: (n: number) => string): void {
  const top = ROOMS[room].wallFoot * H;
  const random = seededRandom(5);
  block(brush, tone(0), 0, top, W, H - top);
  for (let x = 0; x < W; x += width) {
    for (let y = top; y < H;) {
      const length = (y - top + 60) * (0.3 + random() * 0.6);
      brush.fillStyle = tone(0.3 + random() * 0.7);
      strip(brush, room, x, y, width * 0.975, length);
      y += length;
    }
  }
}

/** An evening studio: a slatted wall, light tubes, and a warm pool of light on a dark floor. */
function studio(brush: Brush): void {
  const foot = ROOMS.studio.wallFoot * H;
  wash(brush, ['#0b1226', '#17284b', '#1f3a63'], 0, 0, W, foot);
  glow(brush, '86, 150, 214', 0.75, W / 2, foot - 130, 620, 470);
  for (let x = 18; x < W; x += 40) block(brush, 'rgba(4, 8, 24, 0.16)', x, 0, 4, foot);
  boards(brush, 'studio', 44, n => `hsl(22, 34%, ${17 + 6 * n}%)`);
  block(brush, '#0c1224', 0, foot - 14, W, 14);
  for (const x of [160, 440, 1160, 1440]) {
    glow(brush, '255, 176, 104', 0.34, x, 380, 130, 370);
    glow(brush, '255, 206, 150', 0.6, x, 380, 26, 270);
    block(brush, '#fff4e0', x - 4, 170, 8, 420);
    glow(brush, '255, 190, 120', 0.3, x + (x - W / 2) * 0.08, foot + 80, 46, 110);
  }
  glow(brush, '255, 196, 140', 0.56, W / 2, 745, 560, 120);
  wash(brush, ['rgba(4, 4, 12, 0)', 'rgba(4, 4, 12, 0.5)'], 0, 780, W, H - 780);
}

function archedWindow(brush: Brush, x: number): void {
  brush.save();
  brush.beginPath();
  brush.roundRect(x - 62, 130, 124, 270, [62, 62, 0, 0]);
  brush.lineWidth = 14;
  brush.strokeStyle = '#f7f3ea';
  brush.stroke();
  brush.clip();
  wash(brush, ['#9cc8ea', '#d9ecf5', '#fbf6e4'], x - 62, 130, 124, 270);
  glow(brush, '120, 164, 118', 0.85, x + (x % 70) - 30, 410, 110, 90);
  for (const y of [192, 262, 332]) block(brush, '#6d747c', x - 62, y, 124, 3);
  for (const dx of [-22, 20]) block(brush, '#6d747c', x + dx, 130, 3, 270);
  brush.restore();
  block(brush, '#c9c0b0', x - 76, 406, 152, 6);
}

function hallShell(brush: Brush, room: RoomName): number {
  const foot = ROOMS[room].wallFoot * H;
  wash(brush, ['#b9b2a6', '#e2dbcd', '#e6dfd1'], 0, 0, W, foot);
  wash(brush, ['#5d5a58', '#8b857d'], 0, 0, W, 56);
  boards(brush, room, 17, n => `hsl(33, 44%, ${55 + 7 * n}%)`);
  wash(brush, ['rgba(60, 36, 20, 0.26)', 'rgba(60, 36, 20, 0)'], 0, foot, W, 46);
  wash(brush, ['rgba(50, 28, 16, 0)', 'rgba(50, 28, 16, 0.3)'], 0, 700, W, H - 700);
  return foot;
}

/** A daylit hall with tall windows, a barre and a pale sprung floor. */
function hall(brush: Brush): void {
  const foot = hallShell(brush, 'hall');
  block(brush, '#8fa79f', 0, foot - 92, W, 92);
  block(brush, '#f1ede4', 0, foot - 96, W, 5);
  block(brush, '#f1ede4', 0, foot - 8, W, 8);
  for (let x = 110; x < W; x += 230) {
    glow(brush, '255, 252, 240', 0.4, x, 280, 150, 240);
    archedWindow(brush, x);
    block(brush, 'rgba(90, 80, 66, 0.1)', x + 103, 56, 24, foot - 64);
    block(brush, '#4d4a48', x + 113, foot - 62, 3, 62);
    brush.filter = 'blur(5px)';
    brush.fillStyle = 'rgba(255, 246, 220, 0.3)';
    strip(brush, 'hall', x - 56, foot + 30, 112, 130);
    brush.filter = 'none';
  }
  block(brush, '#b98a55', 0, foot - 64, W, 5);
}

/** A practice room whose back wall is a mirror, in which the floor runs on to the far wall. */
function mirrored(brush: Brush): void {
  const foot = hallShell(brush, 'mirrored');
  wash(brush, ['#a9b3b0', '#ccd3cb'], 60, 110, W - 120, foot - 110);
  wash(brush, ['#b39a76', '#bba078'], 60, foot - 120, W - 120, 112);
  block(brush, '#6f7c80', 1130, foot - 270, 70, 150);
  for (let x = 60; x < W; x += (W - 120) / 5) block(brush, '#7d8683', x - 1, 110, 3, foot - 110);
  block(brush, '#f1ede4', 0, foot - 8, W, 8);
}

export function paintRoom(brush: Brush, room: RoomName): void {
  brush.save();
  brush.scale(brush.canvas.width / W, brush.canvas.height / H);
  ({ studio, hall, mirrored })[room](brush);
  brush.restore();
}
