import type { SmartCrop } from '../../types/framing';
import type { Rect } from '../../types/geometry';
import type { FrameReader, VideoInfo } from '../../types/media';
import type { TrackSeed } from '../../types/tracking';
import { intersection } from '../geometry';
import type { Pacer } from '../pacer';
import { readGrey, toFrameSpace, type Grey } from '../vision/grey';
import { within } from '../vision/profile';
import { surroundings } from './crop/action';
import { findMainBody } from './proposal/body';
import { movingOutline } from './proposal/outline';

/** The frames of one look, in ms from its first. They are close at first, while the view is alike. */
const LOOK_OFFSETS_MS = [0, 95, 195, 330, 495, 695];
const LOOK_MS = LOOK_OFFSETS_MS[LOOK_OFFSETS_MS.length - 1];
/** A dancer may hold a pose until the music starts. Each further look costs its decoding. */
const MAX_LOOKS = 5;
const LOOK_AREA = 14_400;

async function readLook(reader: FrameReader, video: VideoInfo, fromMs: number, shown: Rect) {
  const times: number[] = [];
  const frames: Grey[] = [];
  for (const offsetMs of LOOK_OFFSETS_MS) {
    const tMs = await reader.advance((times[0] ?? fromMs) + offsetMs);
    if (tMs === null) break;
    times.push(tMs);
    frames.push(await readGrey(reader, video, shown, LOOK_AREA));
  }
  return { times, frames };
}

/**
 * A box on the main dancer at `atMs`, or as soon after as one is seen to move; null if none is.
 * It skips the walks to and from the phone, and near the end it starts early enough to see motion.
 */
export async function proposeDancer(
  reader: FrameReader,
  video: VideoInfo,
  atMs: number,
  { picture, action, dancing }: SmartCrop,
  pacer: Pacer,
): Promise<TrackSeed | null> {
  const { startMs, endMs } = dancing ?? { startMs: 0, endMs: video.durationMs };
  const shown = surroundings(action, picture);
  let fromMs = Math.max(startMs, Math.min(atMs, endMs - LOOK_MS));
  await reader.seek(fromMs);
  for (let look = 0; look < MAX_LOOKS && fromMs < endMs; look++, fromMs += LOOK_MS) {
    const { times, frames } = await readLook(reader, video, fromMs, shown);
    if (frames.length < 2) break;
    const [first] = frames;
    const outline = await movingOutline(frames, pacer);
    const floorRow = ((action.y + action.h - shown.y) / shown.h) * first.h;
    const body = findMainBody(within(outline, 'y', [0, floorRow]), first);
    const box = body && intersection(toFrameSpace(body, first, shown), action);
    if (box && box.w > 0 && box.h > 0) return { tMs: times[0], box };
  }
  return null;
}
