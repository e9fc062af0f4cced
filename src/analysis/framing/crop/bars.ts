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

/** Frames in which each line is read. Only a seam is checked in all of them. */
const SURVEY_FRAMES = 5;
const SURVEY_POINTS = 32;
const SEAM_POINTS = 64;
/** A second difference above this, in grey levels, is sharper than any blurred bar. */
const DETAIL_LEVELS = 7;
const CHANGE_LEVELS = 5;
const SEAM_LEVELS = 4;
/** A seam takes up to this many lines, once it has been compressed and resampled. */
const SEAM_WIDTH = 2;
const MIN_BAR_LINES = 4;
const MIN_PICTURE_SHARE = 0.15;
/** Room for a caption, a clock or a row of buttons. */
const MAX_DETAILED = 0.15;
/** Summed over lines: room for a ticking clock or a progress bar, and not for a dancer. */
const MAX_ALIVE_LINES = 0.5;
const MAX_CROSSED = 0.002;
/** How much of its line a seam covers: less beside a blank bar, where it may be a small inset's. */
const MIN_SEAM = { blank: 0.2, blurred: 0.6 };

function lookAlong(frames: Grey[], side: Side, line: number): LineLook {
  const { inwards, along, length } = side;
  const step = Math.ceil(length / SURVEY_POINTS);
  let [detailed, changing, alive, count] = [0, 0, 0, 0];
  let before = frames[frames.length - 1].data;
  for (const { data } of frames) {
    let i = side.start + line * inwards + (1 + (line % step)) * along;
    for (let k = 1 + (line % step); k < length - 1; k += step, i += step * along, count++) {
      const level = data[i];
      const bend = data[i - along] + data[i + along] - 2 * level;
      const change = level - before[i];
      const isChanging = change > CHANGE_LEVELS || change < -CHANGE_LEVELS;
      if (isChanging) changing++;
      if (bend > DETAIL_LEVELS || bend < -DETAIL_LEVELS) {
        detailed++;
        if (isChanging) alive++;
      }
    }
    before = data;
  }
  return { detailed: detailed / count, changing: changing / count, alive: alive / count };
}

/** The share of `line` that is smooth up to there, and has a step in the next lines. */
function seamShare(frames: Grey[], side: Side, line: number, points: number): number {
  const { inwards, along, length } = side;
  const step = Math.ceil(length / points);
  let [stepped, count] = [0, 0];
  for (const { data } of frames) {
    let i = side.start + line * inwards;
    for (let k = 0; k < length; k += step, i += step * along, count++) {
      const slope = data[i] - data[i - SEAM_WIDTH * inwards];
      const jump = data[i + SEAM_WIDTH * inwards] - data[i];
      if (jump * jump > SEAM_LEVELS * SEAM_LEVELS + 16 * slope * slope) stepped++;
    }
  }
  return stepped / count;
}

interface Bar {
  lines: number;
  /** It changes as the video plays, so it is a blurred copy rather than a blank. */
  blurred: boolean;
}

const NO_BAR: Bar = { lines: 0, blurred: false };

/** The deepest bar on one side. */
function findBar(frames: Grey[], side: Side): Bar {
  const step = Math.ceil(frames.length / SURVEY_FRAMES);
  const survey = frames.filter((_, i) => i % step === step >> 1);
  const looks: LineLook[] = [];
  const sum = { detailed: 0, changing: 0, alive: 0 };
  const deepest = side.lines * (1 - MIN_PICTURE_SHARE) - SEAM_WIDTH;
  let bar = NO_BAR;
  for (let line = 0; line < deepest && sum.alive < MAX_ALIVE_LINES; line++) {
    const look = lookAlong(survey, side, line);
    looks.push(look);
    sum.detailed += look.detailed;
    sum.changing += look.changing;
    sum.alive += look.alive;
    if (line < MIN_BAR_LINES - SEAM_WIDTH || sum.detailed > MAX_DETAILED * line) continue;
    if (seamShare(survey.slice(0, 2), side, line, 16) < 0.1) continue;
    const blank = isBlank(survey, side, line - 1);
    const seam = seamShare(survey, side, line, SEAM_POINTS);
    if (seam < (blank ? MIN_SEAM.blank : MIN_SEAM.blurred)) continue;
    if (!blank && sum.changing < 0.02 * line) continue;
    if (lookAlong(frames, side, line - 1).alive > MAX_CROSSED) continue;
    bar = { lines: line + SEAM_WIDTH, blurred: !blank };
  }
  return bar;
}

/** Whether nearly all of a line is one grey in every frame, as no filmed wall is. */
function isBlank(frames: Grey[], side: Side, line: number): boolean {
  const step = Math.ceil(side.length / SURVEY_POINTS);
  const first = side.start + line * side.inwards;
  const grey = frames[0].data[first + (side.length >> 1) * side.along];
  let [same, count] = [0, 0];
  for (const { data } of frames) {
    for (let k = 0; k < side.length; k += step, count++) {
      if (Math.abs(data[first + k * side.along] - grey) <= 2) same++;
    }
  }
  return same >= 0.9 * count;
}

/** How many lines to drop before and after the picture, on the axis that `side` starts. */
function findBarPair(frames: Grey[], side: Side): [number, number] {
  const start = side.start + (side.lines - 1) * side.inwards;
  const near = findBar(frames, side);
  const far = findBar(frames, { ...side, start, inwards: -side.inwards });
  return near.lines + far.lines > side.lines * (1 - MIN_PICTURE_SHARE)
    ? [0, 0]
    : [near.lines, far.lines];
}

/** The frames' picture without its bars, in frame space. */
export async function findPicture(frames: Grey[], pacer: Pacer): Promise<Rect> {
  const stride = frames[0].w;
  let { w, h } = frames[0];
  let [x, y] = [0, 0];
  for (let round = 0, area = 0; round < 2 && area !== w * h; round++) {
    area = w * h;
    if (pacer.due()) await pacer.rest();
    const rows = { start: y * stride + x, inwards: stride, along: 1, lines: h, length: w };
    const [top, bottom] = findBarPair(frames, rows);
    y += top;
    h -= top + bottom;
    if (pacer.due()) await pacer.rest();
    const columns = { start: y * stride + x, inwards: 1, along: stride, lines: w, length: h };
    const [left, right] = findBarPair(frames, columns);
    x += left;
    w -= left + right;
  }
  return toFrameSpace({ x, y, w, h }, frames[0], WHOLE_FRAME);
}
