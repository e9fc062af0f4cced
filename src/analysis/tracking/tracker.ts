import { LOST_AFTER_MS, LOST_CONFIDENCE } from '../../constants/limits';
import type { Rect } from '../../types/geometry';
import type { FrameReader, VideoInfo } from '../../types/media';
import type { TrackFrame, TrackSeed } from '../../types/tracking';
import { union } from '../geometry';
import type { Pacer } from '../pacer';
import { grow, toPixels, type Edges } from './grid';
import { Lens } from './lens';
import { Pursuit, type Report } from './pursuit';

/** Twelve frames a second. Every rate "per frame" in this folder assumes it. */
const STEP_MS = 83.333;
/** What is left of the confidence after each frame without the dancer, so that a blink is no loss. */
const FADE = 0.5;
/** A box drawn smaller than this many pixels either way is widened to it. */
const MIN_SEED_PIXELS = 8;

export interface TrackerOptions {
  video: VideoInfo;
  seed: TrackSeed;
  /** The frame without its bars, or the whole frame where they are unknown. */
  picture: Rect;
  /** Whether to search for the dancer after a loss or a cut, instead of giving up. */
  redetect: boolean;
}

export interface Tracker {
  /** 'lost' once it has given up, and 'done' at the end of the video. */
  readonly state: 'tracking' | 'lost' | 'done';
  /**
   * Goes on from where it stopped until it has passed `untilMs`, and gives the new frames in order.
   * It seeks for itself. The first call starts with the seed's frame, and covers up to 2.6 s however
   * little is asked for. If a call rejects, the next one gives its frames too.
   */
  run(reader: FrameReader, untilMs: number, pacer: Pacer): Promise<TrackFrame[]>;
}

function widened(box: Edges): Edges {
  const lacking = (side: number) => Math.max(0, MIN_SEED_PIXELS - side) / 2;
  return grow(box, lacking(box.right - box.left), lacking(box.bottom - box.top));
}

export function createTracker({ video, seed, picture, redetect }: TrackerOptions): Tracker {
  const lens = new Lens(video, union(picture, seed.box));
  const box = widened(toPixels(seed.box, video));
  let last: TrackFrame = { tMs: seed.tMs, box: seed.box, confidence: 1, cut: false };
  const ready = [last];
  let state: Tracker['state'] = 'tracking';
  let pursuit: Pursuit | null = null;
  let readMs = -Infinity;
  let dueMs = seed.tMs;
  let unsureSinceMs: number | null = null;

  function report({ tMs, seen, cut }: Report) {
    if (state === 'lost') return;
    const shown = seen && lens.shown(seen.box);
    const confidence = shown ? Math.min(1, seen.clarity) : cut ? 0 : FADE * last.confidence;
    last = { tMs, box: shown ?? last.box, confidence, cut };
    ready.push(last);
    unsureSinceMs = confidence < LOST_CONFIDENCE ? (unsureSinceMs ?? tMs) : null;
    if (!redetect && unsureSinceMs !== null && tMs - unsureSinceMs >= LOST_AFTER_MS) state = 'lost';
  }

  /** The frame nearest to the due time, which is never one that has been read. */
  const nextMinMs = () => Math.max(readMs + 1, dueMs - Math.min(STEP_MS, 1000 / video.fps) / 2);
  const wantsMore = (untilMs: number) =>
    state === 'tracking' && (readMs < untilMs || !pursuit || pursuit.owesReports);

  async function step(reader: FrameReader, pacer: Pacer) {
    const tMs = await reader.advance(nextMinMs());
    if (tMs === null) {
      await pursuit?.flush(pacer);
      if (state === 'tracking') state = 'done';
      return;
    }
    if (pursuit) await pursuit.follow(reader, tMs, pacer);
    else pursuit = await Pursuit.start(reader, { lens, startMs: seed.tMs, box, redetect, report });
    readMs = tMs;
    dueMs = Math.max(dueMs + STEP_MS, tMs + STEP_MS / 2);
  }

  return {
    get state() {
      return state;
    },
    async run(reader, untilMs, pacer) {
      if (wantsMore(untilMs)) await reader.seek(Math.max(0, nextMinMs()));
      while (wantsMore(untilMs)) {
        await step(reader, pacer);
        if (pacer.due()) await pacer.rest();
      }
      return ready.splice(0);
    },
  };
}
