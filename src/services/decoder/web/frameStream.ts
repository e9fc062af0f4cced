import {
  EncodedPacketSink,
  VideoSampleSink,
  type InputVideoTrack,
  type VideoSample,
} from 'mediabunny';
import type { FrameStream } from '../frameReader';
import { copyFrame, framePixels, type CopiedFrame } from './framePixels';

/** No codec stores a frame further than this from its place in the order of display. */
const MAX_REORDERED_FRAMES = 16;
const INDEX_ONLY = { metadataOnly: true };

function toMs(seconds: number): number {
  return Math.round(seconds * 1e6) / 1000;
}

function keyPacketBefore(track: InputVideoTrack, ms: number) {
  return new EncodedPacketSink(track).getKeyPacket(ms / 1000, INDEX_ONLY);
}

export async function indexedTimes(
  track: InputVideoTrack,
  startMs: number,
  endMs: number,
): Promise<number[]> {
  // Frames before zero are those that an edit list cuts off.
  const fromMs = Math.max(0, startMs);
  const first = (await keyPacketBefore(track, fromMs)) ?? undefined;
  const times: number[] = [];
  let beyond = 0;
  for await (const packet of new EncodedPacketSink(track).packets(first, undefined, INDEX_ONLY)) {
    const ms = toMs(packet.timestamp);
    if (ms > endMs && ++beyond > MAX_REORDERED_FRAMES) break;
    if (ms >= fromMs && ms <= endMs) times.push(ms);
  }
  return times.sort((a, b) => a - b);
}

export function createFrameStream(track: InputVideoTrack): FrameStream {
  let samples: AsyncGenerator<VideoSample, void> | undefined;
  let held: VideoSample | undefined;
  let copied: CopiedFrame | undefined;
  let spare: ArrayBuffer | undefined;

  function release() {
    held?.close();
    held = copied = undefined;
  }

  async function close() {
    release();
    await samples?.return();
  }

  return {
    close,
    keyframeBefore: async ms => toMs((await keyPacketBefore(track, ms))?.timestamp ?? 0),
    async start(ms) {
      await close();
      samples = new VideoSampleSink(track).samples(ms / 1000);
    },
    async next(minMs) {
      for (;;) {
        release();
        held = (await samples?.next())?.value ?? undefined;
        if (!held) return null;
        const ms = toMs(held.timestamp);
        if (ms >= minMs) return ms;
      }
    },
    async pixels(rect, w, h) {
      if (!held) throw new Error('The reader is closed');
      copied ??= await copyFrame(held, spare);
      spare = copied.buffer;
      return framePixels(copied, rect, w, h);
    },
  };
}
