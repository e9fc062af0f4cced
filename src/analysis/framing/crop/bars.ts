// A bar is a strip along one side that is nearly bare, holds nothing sharp that moves, and ends at a
// straight seam. That describes black bars, blurred bars and a screen recording's chrome alike.

import type { Rect } from '../../../types/geometry';
import { WHOLE_FRAME } from '../../geometry';
import type { Pacer } from '../../pacer';
import { toFrameSpace, type Grey } from '../../vision/grey';

/** The lines of pixels that run along one side of a rectangle, counted from that side inwards. */
interface Side {
  /** Index of the outermost line's first pixel. */
  start: number;
  /** Index steps to the next line, and to the next pixel of a line. */
  inwards: number;
  along: number;
  lines: number;
  length: number;
}

/** Shares of a line's pixels. */
interface LineLook {
  detailed: number;
  changing: number;
  /** Detailed and changing at once, which nothing in a bar is. */
  alive: number;
}

/** A side is surveyed in a few frames, on every other line. Only a seam is checked in all frames. */
const SURVEY = { frames: 5, lineStep: 2, points: 32 };
/** In grey levels. `detail` is a second difference that no blurred bar reaches. */
const LEVELS = { detail: 7, change: 5, blank: 2, seam: 4 };
/** A seam's step is this many times the slope of the bar beside it. */
const SEAM_ABRUPTNESS = 4;
/** A seam takes up to this many lines, once it has been compressed and resampled. */
const SEAM_WIDTH = 2;
const MIN_BAR_LINES = 4;
const MIN_PICTURE_SHARE = 0.15;
/** Room for a caption, a clock or a row of buttons. */
const MAX_DETAILED = 0.15;
/** Summed over lines: room for a ticking clock or a progress bar, and not for a dancer. */
const MAX_ALIVE_LINES = 0.5;
const MAX_ALIVE_IN_BLUR = 0.1;
/** Nothing sharp crosses a seam, as a dancer crosses any line of the room. */
const MAX_CROSSED = 0.005;
/** The share of a blurred bar that changes between the survey's frames. */
const MIN_PLAYING = 0.1;
/** The share of its line that a seam covers. Beside a blank bar it may be only a small inset's. */
const MIN_SEAM = { blank: 0.2, blurred: 0.5, alone: 0.9 };

function lookAlong(frames: Grey[], side: Side, line: number): LineLook {
  const { inwards, along, length } = side;
  const step = Math.ceil(length / SURVEY.points);
  let [detailed, changing, alive, count] = [0, 0, 0, 0];
  let before = frames[frames.length - 1].data;
  for (const [n, { data }] of frames.entries()) {
    // Each line and frame starts at another pixel, so that no column escapes.
    const first = 1 + ((line + n) % step);
    let i = side.start + line * inwards + first * along;
    for (let k = first; k < length - 1; k += step, i += step * along, count++) {
      const level = data[i];
      const bend = data[i - along] + data[i + along] - 2 * level;
      const change = level - before[i];
      const isChanging = Math.abs(change) > LEVELS.change;
      if (isChanging) changing++;
      if (Math.abs(bend) > LEVELS.detail) {
        detailed++;
        if (isChanging) alive++;
      }
    }
    before = data;
  }
  return { detailed: detailed / count, changing: changing / count, alive: alive / count };
}

/** The share of `line` that is smooth up to there, and has a step in the next lines. */
function seamShare(frames: Grey[], side: Side, line: number): number {
  const { inwards, along, length } = side;
  const step = Math.ceil(length / SURVEY.points);
  let [stepped, count] = [0, 0];
  for (const { data } of frames) {
    let i = side.start + line * inwards;
    for (let k = 0; k < length; k += step, i += step * along, count++) {
      const slope = data[i] - data[i - SEAM_WIDTH * inwards];
      const jump = data[i + SEAM_WIDTH * inwards] - data[i];
      if (Math.abs(jump) > Math.hypot(LEVELS.seam, SEAM_ABRUPTNESS * slope)) stepped++;
    }
  }
  return stepped / count;
}

interface Bar {
  lines: number;
  /** It changes as the video plays, as a blurred copy does and a wall does not. */
  playing: boolean;
  /** It is a bar whatever lies opposite. */
  certain: boolean;
}

/** Every strip along one side that could be a bar, the deepest first. */
function findBars(frames: Grey[], side: Side): Bar[] {
  const step = Math.ceil(frames.length / SURVEY.frames);
  const survey = frames.filter((_, i) => i % step === step >> 1);
  const glance = [survey[survey.length >> 1]];
  const sum = { detailed: 0, changing: 0, alive: 0 };
  const deepest = side.lines * (1 - MIN_PICTURE_SHARE) - SEAM_WIDTH;
  const bars: Bar[] = [];
  for (let line = 0; line < deepest && sum.alive < MAX_ALIVE_LINES; line++) {
    if (line % SURVEY.lineStep === 0) {
      const look = lookAlong(survey, side, line);
      sum.detailed += SURVEY.lineStep * look.detailed;
      sum.changing += SURVEY.lineStep * look.changing;
      sum.alive += SURVEY.lineStep * look.alive;
    }
    if (line < MIN_BAR_LINES - SEAM_WIDTH || sum.detailed > MAX_DETAILED * line) continue;
    // One frame rules out nearly every line.
    if (seamShare(glance, side, line) < MIN_SEAM.blank / 2) continue;
    const seam = seamShare(survey, side, line);
    if (seam < MIN_SEAM.blank) continue;
    const blank = isBlank(survey, side, line - 1);
    if (!blank && (seam < MIN_SEAM.blurred || sum.alive > MAX_ALIVE_IN_BLUR)) continue;
    if (lookAlong(frames, side, line - 1).detailed > MAX_CROSSED) continue;
    const playing = sum.changing > MIN_PLAYING * line;
    const certain = blank || (playing && seam > MIN_SEAM.alone);
    bars.unshift({ lines: line + SEAM_WIDTH, playing, certain });
  }
  return bars;
}

/** Whether nearly all of a line is one grey in every frame, as no filmed wall is. */
function isBlank(frames: Grey[], side: Side, line: number): boolean {
  const step = Math.ceil(side.length / SURVEY.points);
  const first = side.start + line * side.inwards;
  const grey = frames[0].data[first + (side.length >> 1) * side.along];
  let [same, count] = [0, 0];
  for (const { data } of frames) {
    for (let k = 0; k < side.length; k += step, count++) {
      if (Math.abs(data[first + k * side.along] - grey) <= LEVELS.blank) same++;
    }
  }
  return same >= 0.9 * count;
}

/** How many lines to drop before and after the picture, on the axis that `side` starts. */
function findBarPair(frames: Grey[], side: Side): [number, number] {
  const start = side.start + (side.lines - 1) * side.inwards;
  const near = findBars(frames, side);
  const far = findBars(frames, { ...side, start, inwards: -side.inwards });
  const blurredPair = near.length > 0 && far.length > 0 && (near[0].playing || far[0].playing);
  const depth = (bars: Bar[]) => bars.find(bar => blurredPair || bar.certain)?.lines ?? 0;
  const leavesPicture = depth(near) + depth(far) <= side.lines * (1 - MIN_PICTURE_SHARE);
  return leavesPicture ? [depth(near), depth(far)] : [0, 0];
}

/** The frames' picture without its bars, in frame space. */
export async function findPicture(frames: Grey[], pacer: Pacer): Promise<Rect> {
  const stride = frames[0].w;
  const rect = { x: 0, y: 0, w: stride, h: frames[0].h };

  /** Tells whether it found any bar. */
  async function trim(from: 'x' | 'y'): Promise<boolean> {
    if (pacer.due()) await pacer.rest();
    const start = rect.y * stride + rect.x;
    const side: Side =
      from === 'y'
        ? { start, inwards: stride, along: 1, lines: rect.h, length: rect.w }
        : { start, inwards: 1, along: stride, lines: rect.w, length: rect.h };
    const [before, after] = findBarPair(frames, side);
    rect[from] += before;
    rect[from === 'y' ? 'h' : 'w'] -= before + after;
    return before + after > 0;
  }

  await trim('y');
  // An inset's top and bottom may show as seams only once its sides are known.
  if (await trim('x')) await trim('y');
  return toFrameSpace(rect, frames[0], WHOLE_FRAME);
}
