import { MAX_VIDEO_MS } from '../../constants/limits';
import type { PickedVideo } from '../../types/media';
import { decoder } from '../decoder';
import { MediaError } from '../mediaError';

/** Past a fade from black, and near enough to the first keyframe to be quick. */
const THUMBNAIL_AT_MS = 1000;

/**
 * Describes the video at `address`, to be known as `id` from now on, or rejects with the reason why
 * it cannot be used. Drawing the thumbnail proves that it decodes.
 */
export async function examine(
  address: string,
  id: string,
  fileName?: string | null,
): Promise<PickedVideo> {
  const info = await decoder.probe(address);
  if (info.width === 0) throw new MediaError('soundOnly');
  if (!(info.durationMs > 0 && info.fps > 0)) throw new MediaError('damaged');
  if (info.durationMs > MAX_VIDEO_MS) throw new MediaError('tooLong');
  return {
    ref: { ...info, assetId: id, uri: id },
    name: fileName?.replace(/\.\w+$/, '').trim() || null,
    thumbnail: await decoder.thumbnail(address, Math.min(THUMBNAIL_AT_MS, info.durationMs / 2)),
  };
}
