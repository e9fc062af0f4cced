import type { FrameReader, VideoInfo } from '../../../types/media';
import { WHOLE_FRAME } from '../../geometry';
import type { Pacer } from '../../pacer';
import { readGrey, type Grey } from '../../vision/grey';

/** One frame at two sizes. */
export interface Shot {
  tMs: number;
  coarse: Grey;
  fine: Grey;
}

/** Two frames close enough in time for the camera's motion between them to be found. */
export type Moment = readonly [Shot, Shot];

/** In pixels: 160 × 90 and 320 × 180 for a 16:9 video. */
export const COARSE_AREA = 14_400;
const FINE_AREA = 4 * COARSE_AREA;
/** Bounds the work and the memory, whatever the clip's length. */
const MAX_MOMENTS = 40;
/** Just under three frames at 30 fps. Over one frame, a slow limb moves too little to show. */
const PAIR_GAP_MS = 95;
/** Phones write a keyframe every second or two, so a shorter seek would decode frames again. */
const SEEK_BEYOND_MS = 2500;

/** Samples the clip evenly from its first frame to its last, in ascending order. */
export async function sampleClip(
  reader: FrameReader,
  video: VideoInfo,
  pacer: Pacer,
): Promise<Moment[]> {
  let heldMs = -Infinity;
  async function shoot(minMs: number): Promise<Shot | null> {
    if (pacer.due()) await pacer.rest();
    if (minMs - heldMs > SEEK_BEYOND_MS) await reader.seek(minMs);
    const tMs = await reader.advance(minMs);
    if (tMs === null) return null;
    heldMs = tMs;
    const coarse = await readGrey(reader, video, WHOLE_FRAME, COARSE_AREA);
    return { tMs, coarse, fine: await readGrey(reader, video, WHOLE_FRAME, FINE_AREA) };
  }

  const lastMs = Math.max(0, video.durationMs - PAIR_GAP_MS - 3000 / video.fps);
  const gaps = Math.min(MAX_MOMENTS - 1, Math.ceil(lastMs / (2 * PAIR_GAP_MS)));
  const moments: Moment[] = [];
  for (let k = 0; k <= gaps; k++) {
    const first = await shoot(k && (k * lastMs) / gaps);
    const second =
      first &&
      (await shoot(Math.min(first.tMs + PAIR_GAP_MS, video.durationMs - 1500 / video.fps)));
    if (!first || !second) break;
    moments.push([first, second]);
  }
  return moments;
}
