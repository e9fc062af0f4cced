import { File, FileMode } from 'expo-file-system';
import native from '../../../modules/video-decoder';
import { SYNC_SAMPLE_RATE } from '../../constants/limits';
import type { VideoDecoder } from '../../types/media';
import { MediaError, toMediaError } from '../mediaError';
import { HEAD_BYTES, unreadableFile, unsupportedCodec } from './diagnose';
import { inForeground } from './foreground';
import { sampleRange, THUMBNAIL_SIDE } from './format';
import { createFrameReader, type FrameStream } from './frameReader';

async function headOf(uri: string): Promise<Uint8Array> {
  const file = new File(uri).open(FileMode.ReadOnly);
  try {
    return await file.readBytes(HEAD_BYTES);
  } finally {
    file.close();
  }
}

/** Turns the native module's coded errors into causes. */
async function explained<T>(uri: string, call: Promise<T>): Promise<T> {
  try {
    return await call;
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'ERR_MISSING') throw new MediaError('missing');
    if (code !== 'ERR_UNREADABLE') throw toMediaError(error);
    throw await headOf(uri).then(unreadableFile, () => new MediaError('damaged'));
  }
}

/** For a call that decodes, which fails if the app is left: it gets a second try on the return. */
function resumed<T>(uri: string, call: () => Promise<T>): Promise<T> {
  return explained(uri, call()).catch(async (error: MediaError) => {
    if (error.reason !== 'decodeFailed') throw error;
    await inForeground();
    return explained(uri, call());
  });
}

function frameStream(uri: string, handle: number): FrameStream {
  return {
    keyframeBefore: ms => native.keyframeBefore(handle, ms),
    async start(ms) {
      await inForeground();
      await explained(uri, native.startFrames(handle, Math.max(0, ms)));
    },
    async next(minMs) {
      const ms = await native.nextFrame(handle, Math.max(0, minMs));
      return ms < 0 ? null : ms;
    },
    async pixels(rect, w, h) {
      const bytes = await native.pixels(handle, [rect.x, rect.y, rect.w, rect.h], w, h);
      const [y, u, v] = [0, 1, 2].map(plane => bytes.subarray(plane * w * h, (plane + 1) * w * h));
      return { w, h, y, u, v };
    },
    close: () => native.closeFrames(handle),
  };
}

/** Phones have few video decoders, and the two players hold one each. */
export const ANALYSIS_DECODERS = 1;

/** Decodes through the phone's own codecs. A uri is an address that `library.locate` gave. */
export const decoder: VideoDecoder = {
  async probe(uri) {
    const { unsupportedCodec: codec, ...info } = await explained(uri, native.probe(uri));
    if (codec) throw unsupportedCodec(codec);
    return info;
  },

  async readAudio(uri, startMs, endMs) {
    const { first, count } = sampleRange(startMs, endMs);
    if (count === 0) return new Float32Array(0);
    const bytes = await resumed(uri, () => native.readPcm(uri, SYNC_SAMPLE_RATE, first, count));
    return new Float32Array(
      bytes.buffer,
      bytes.byteOffset,
      bytes.length / Float32Array.BYTES_PER_ELEMENT,
    );
  },

  async openFrames(uri) {
    return createFrameReader(frameStream(uri, await explained(uri, native.openFrames(uri))));
  },

  async frameTimes(uri, startMs, endMs) {
    if (endMs < Math.max(0, startMs)) return [];
    const times = await explained(uri, native.frameTimes(uri, Math.max(0, startMs), endMs));
    return times.sort((a, b) => a - b);
  },

  async thumbnail(uri, atMs) {
    const jpeg = await resumed(uri, () => native.thumbnail(uri, atMs, THUMBNAIL_SIDE));
    return `data:image/jpeg;base64,${jpeg}`;
  },
};
