import pLimit from 'p-limit';
import type { FrameReader } from '../../types/media';
import { decoder } from './index';

// Phones have few video decoders, and the two players hold one each.
const oneAtATime = pLimit(1);

/** Lends `work` a reader once earlier jobs have ended. Calling it again from `work` would deadlock. */
export function withFrames<T>(uri: string, work: (reader: FrameReader) => Promise<T>): Promise<T> {
  return oneAtATime(async () => {
    const reader = await decoder.openFrames(uri);
    try {
      return await work(reader);
    } finally {
      await reader.close();
    }
  });
}
