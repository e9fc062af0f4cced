import type { SmartCrop } from '../../types/framing';
import type { FrameReader, VideoInfo } from '../../types/media';
import { WHOLE_FRAME } from '../geometry';
import type { Pacer } from '../pacer';
import { findAction, surroundings } from './crop/action';
import { findPicture } from './crop/bars';
import { sampleClip } from './crop/sampleClip';
import { findSightings, fitsFineFrames } from './crop/sightings';
import { findDance } from './crop/walkUp';

/** Finds a clip's picture and the part of it that the dancers use, from a bounded sample of frames. */
export async function findSmartCrop(
  reader: FrameReader,
  video: VideoInfo,
  pacer: Pacer,
): Promise<SmartCrop> {
  const moments = await sampleClip(reader, video, pacer);
  if (moments.length === 0) return { picture: WHOLE_FRAME, action: WHOLE_FRAME };

  const frames = moments.map(([first]) => first.fine);
  const picture = await findPicture(frames, pacer);
  const sightings = await findSightings(moments, picture, pacer);
  const [start, end] = findDance(sightings, picture);
  let action = findAction(sightings.slice(start, end), picture, video);

  // Small dancers get a second look, at twice the resolution.
  const around = surroundings(action, picture);
  if (fitsFineFrames(around) && !fitsFineFrames(picture)) {
    const closer = await findSightings(moments.slice(start, end), around, pacer);
    action = findAction(closer, around, video);
  }

  if (end - start === sightings.length) return { picture, action };
  const startMs = start > 0 ? sightings[start].tMs : 0;
  const endMs = end < sightings.length ? sightings[end - 1].tMs : video.durationMs;
  return { picture, action, dancing: { startMs, endMs } };
}
