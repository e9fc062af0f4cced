import type { SmartCrop } from '../../types/framing';
import type { FrameReader, VideoInfo } from '../../types/media';
import { WHOLE_FRAME } from '../geometry';
import type { Pacer } from '../pacer';
import { findAction } from './crop/action';
import { findPicture } from './crop/bars';
import { sampleClip } from './crop/sampleClip';
import { findSightings } from './crop/sightings';
import { withoutWalks } from './crop/walkUp';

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
  const dance = withoutWalks(sightings, picture);
  const crop = { picture, action: findAction(dance, picture, video) };
  if (dance.length === sightings.length) return crop;
  return { ...crop, dancing: { startMs: dance[0].tMs, endMs: dance[dance.length - 1].tMs } };
}
