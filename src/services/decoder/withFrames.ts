import pLimit from 'p-limit';
import type { FrameReader } from '../../types/media';
import { ANALYSIS_DECODERS, decoder } from './index';

const inTurn = pLimit(ANALYSIS_DECODERS);

/** Lends `work` a reader once earlier jobs have ended. Calling it again from `work` would deadlock. */
export function withFrames<T>(uri: string, work: (reader: FrameReader) => Promise<T>): Promise<T> {
  return inTurn(async () => {
    const reader = await decoder.openFrames(uri);
    try {
      return await work(reader);
    } finally {
      await reader.close();
    }
  });
}
