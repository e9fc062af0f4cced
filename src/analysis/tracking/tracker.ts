import { LOST_AFTER_MS, LOST_CONFIDENCE } from '../../constants/limits';
import type { Rect } from '../../types/geometry';
import type { FrameReader, VideoInfo } from '../../types/media';
import type { TrackFrame, TrackSeed } from '../../types/tracking';
import type { Pacer } from '../pacer';
import { travel, type Luma } from './alignment';
import type { View } from './appearance';
import { Camera } from './camera';
import { Follower } from './follower';
import {
  cellsWithin,
  COLUMNS,
  compose,
  gridAround,
  grow,
  invert,
  mapEdges,
  ROWS,
  toFractions,
  toPixels,
  WHOLE_GRID,
  type Edges,
  type Transform,
} from './grid';

const STEP_MS = 83.33;
const THUMBNAIL_PIXELS = 5000;
const REREAD_CELLS = 0.15;
const OPENING_MS = 2500;
const OPENING_TRAVEL = 22;

export interface TrackerOptions {
  video: VideoInfo;
  seed: TrackSeed;
  /** The frame without its bars. */
  picture: Rect;
  /** Whether to search for the dancer after a loss or a cut, instead of giving up. */
  redetect: boolean;
}

export interface Tracker {
  /** 'lost' once it has given up, and 'done' at the end of the video. */
  readonly state: 'tracking' | 'lost' | 'done';
  /** Goes on from where it stopped to `untilMs`, and gives the new frames. It seeks for itself. */
  run(reader: FrameReader, untilMs: number, pacer: Pacer): Promise<TrackFrame[]>;
}

export function createTracker({ video, seed, picture, redetect }: TrackerOptions): Tracker {
  const { width, height } = video;
  const limits = toPixels(picture, width, height);
  const pixel = Math.sqrt((picture.w * width * picture.h * height) / THUMBNAIL_PIXELS);
  const thumb = { x: limits.left, y: limits.top, scale: pixel };
  const [tw, th] = [
    Math.round((picture.w * width) / pixel),
    Math.round((picture.h * height) / pixel),
  ];
  const thumbRect = toFractions(
    mapEdges(thumb, { left: 0, top: 0, right: tw, bottom: th }),
    width,
    height,
  );
  const seedBox = toPixels(seed.box, width, height);
  let grid = gridAround(seedBox);
  let camera: Camera;
  let follower: Follower;
  let lastMs = -Infinity;
  let dueMs = seed.tMs;
  let seenMs = seed.tMs;
  let state: Tracker['state'] = 'tracking';

  let opening: any[] | null = [];
  let toFirst = { x: 0, y: 0, scale: 1 };
  let firstView: View;
  let firstBox: Edges;
  function replay(frames: TrackFrame[]) {
    const steps = opening!;
    opening = null;
    follower.regrid(invert(toFirst));
    const { tones } = follower.appearance;
    tones.expose(tones.base);
    follower.appearance.rehearsing = false;
    follower.meet(firstView, firstBox);
    steps.forEach(({ view, grid, tMs, toOld, levels, cut }, n) => {
      tones.expose(levels);
      const confidence = follower.step(view);
      frames[n + 1] = {
        tMs,
        confidence,
        cut,
        box: toFractions(mapEdges(grid, follower.body.box), width, height),
      };
      if (toOld) follower.regrid(toOld);
    });
  }
  async function thumbnail(reader: FrameReader): Promise<Luma> {
    return { w: tw, h: th, values: (await reader.pixels(thumbRect, tw, th)).y };
  }
  async function look(reader: FrameReader): Promise<View> {
    return {
      picture: await reader.pixels(
        toFractions(mapEdges(grid, WHOLE_GRID), width, height),
        COLUMNS,
        ROWS,
      ),
      area: cellsWithin(mapEdges(invert(grid), limits), WHOLE_GRID),
    };
  }
  async function step(reader: FrameReader, tMs: number): Promise<TrackFrame> {
    const { motion, cut } = camera.follow(
      await thumbnail(reader),
      mapEdges(compose(invert(thumb), grid), follower.body.box),
    );
    grid = compose(compose(thumb, compose(motion, invert(thumb))), grid);
    let view = await look(reader);
    const { plate, tones } = follower.appearance;
    const avoid = grow(follower.body.box, 3, 2);
    tones.expose(plate.exposureOf(view.picture, view.area, avoid, tones.levels));
    const offset = plate.offsetIn(view.picture, view.area, avoid, tones.levels);
    if (travel(offset, COLUMNS, ROWS) > REREAD_CELLS) {
      grid = compose(grid, offset);
      view = await look(reader);
    }
    const confidence = follower.step(view);
    const box = toFractions(mapEdges(grid, follower.body.box), width, height);
    const toOld = follower.recentre();
    opening?.push({ view, grid, tMs, toOld, levels: tones.levels, cut });
    if (toOld) toFirst = compose(toFirst, toOld);
    if (toOld) grid = compose(grid, toOld);
    return { tMs, box, confidence, cut };
  }

  return {
    get state() {
      return state;
    },
    async run(reader, untilMs, pacer) {
      const frames: TrackFrame[] = [];
      if (state !== 'tracking' || lastMs >= untilMs) return frames;
      await reader.seek(dueMs);
      while (state === 'tracking' && lastMs < untilMs) {
        const tMs = await reader.advance(Math.max(lastMs + 1, dueMs - 500 / video.fps));
        if (tMs === null) {
          state = 'done';
          break;
        }
        if (lastMs === -Infinity) {
          camera = new Camera(await thumbnail(reader));
          follower = new Follower(
            (firstView = await look(reader)),
            (firstBox = mapEdges(invert(grid), seedBox)),
          );
          frames.push({ ...seed, confidence: 1, cut: false });
        } else frames.push(await step(reader, tMs));
        if (
          opening &&
          (tMs > seed.tMs + OPENING_MS || travel(toFirst, COLUMNS, ROWS) > OPENING_TRAVEL)
        )
          replay(frames);
        lastMs = tMs;
        dueMs += STEP_MS;
        if (frames[frames.length - 1].confidence >= LOST_CONFIDENCE) seenMs = tMs;
        else if (!redetect && tMs - seenMs >= LOST_AFTER_MS) state = 'lost';
        if (pacer.due()) await pacer.rest();
      }
      return frames;
    },
  };
}
