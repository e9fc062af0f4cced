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
const COARSE_AREA = 14_400;
export const FINE_RATIO = 4;
/** Bounds the work and the memory, whatever the clip's length. */
const MAX_MOMENTS = 40;
/** Just under three frames at 30 fps. Over one frame, a slow limb moves too little to show. */
const PAIR_GAP_MS = 95;

/** A dancer who films alone is at the phone within this time of the clip's start and end. */
export const AT_PHONE_WITHIN_MS = 2500;

/** Even times from 0 to `lastMs`. Where they are sparse, the walk to the phone gets some of its own. */
function momentTimes(lastMs: number): number[] {
  const gaps = Math.min(MAX_MOMENTS - 1, Math.ceil(lastMs / (2 * PAIR_GAP_MS)));
  const even = Array.from({ length: gaps + 1 }, (_, k) => (k * lastMs) / Math.max(1, gaps));
  if (lastMs <= gaps * AT_PHONE_WITHIN_MS) return even;
  const atPhone = [0.4, 0.8].map(share => share * AT_PHONE_WITHIN_MS);
  return [...even, ...atPhone, ...atPhone.map(tMs => lastMs - tMs)].sort((a, b) => a - b);
}

/** Samples the clip from its first frame to its last, in ascending order. */
export async function sampleClip(
  reader: FrameReader,
  video: VideoInfo,
  pacer: Pacer,
): Promise<Moment[]> {
  async function shoot(minMs: number): Promise<Shot | null> {
    if (pacer.due()) await pacer.rest();
    const tMs = await reader.advance(minMs);
    if (tMs === null) return null;
    const coarse = await readGrey(reader, video, WHOLE_FRAME, COARSE_AREA);
    return {
      tMs,
      coarse,
      fine: await readGrey(reader, video, WHOLE_FRAME, FINE_RATIO * COARSE_AREA),
    };
  }

  // The sound may outlast the picture by a frame or two.
  const endMs = Math.max(0, video.durationMs - (2 * 1000) / video.fps);
  const moments: Moment[] = [];
  await reader.seek(0);
  for (const tMs of momentTimes(Math.max(0, endMs - PAIR_GAP_MS))) {
    const first = await shoot(tMs);
    const second = first && (await shoot(Math.min(first.tMs + PAIR_GAP_MS, endMs)));
    if (!first || !second) break;
    moments.push([first, second]);
  }
  return moments;
}
