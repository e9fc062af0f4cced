import { VideoSampleSink } from 'mediabunny';
import type { VideoDecoder, VideoInfo } from '../../types/media';
import { MediaError, throwMediaError } from '../mediaError';
import { unsupportedCodec } from './diagnose';
import { AUDIO_CHANNELS, AUDIO_MARGIN_MS, sampleRange, THUMBNAIL_SIDE } from './format';
import { createFrameReader } from './frameReader';
import { mixChunk } from './resampleAudio';
import { audioChunks } from './web/audioChunks';
import { openContainer, openVideoTrack } from './web/container';
import { createFrameStream, indexedTimes } from './web/frameStream';

/** Two minutes at 30 fps. Counting every frame of an hour-long class would delay the pick. */
const FRAMES_FOR_RATE = 3600;
const JPEG_QUALITY = 0.7;

async function probe(uri: string): Promise<VideoInfo> {
  const { input, video, audio } = await openContainer(uri);
  // Measured, since browsers record WebM without a duration.
  const durationMs = 1000 * (await input.computeDuration());
  const hasAudio = audio !== null;
  if (!video) return { width: 0, height: 0, fps: 0, durationMs, hasAudio };
  if (!(await video.canDecode())) {
    throw unsupportedCodec(String((await video.getCodec()) ?? (await video.getInternalCodecId())));
  }
  return {
    width: await video.getDisplayWidth(),
    height: await video.getDisplayHeight(),
    fps: (await video.computePacketStats(FRAMES_FOR_RATE)).averagePacketRate,
    durationMs,
    hasAudio,
  };
}

async function readAudio(uri: string, startMs: number, endMs: number): Promise<Float32Array> {
  const { audio } = await openContainer(uri);
  const { first, count } = sampleRange(startMs, endMs);
  const out = new Float32Array(count * AUDIO_CHANNELS);
  if (!audio) return out;
  for await (const chunk of audioChunks(
    audio,
    startMs - AUDIO_MARGIN_MS,
    endMs + AUDIO_MARGIN_MS,
  )) {
    mixChunk(out, first, chunk);
  }
  return out.fill(0, 0, Math.max(0, -first) * AUDIO_CHANNELS);
}

async function thumbnail(uri: string, atMs: number): Promise<string> {
  const track = await openVideoTrack(uri);
  const seconds = Math.max(atMs / 1000, await track.getFirstTimestamp());
  const sample = await new VideoSampleSink(track).getSample(seconds);
  if (!sample) throw new MediaError('damaged');
  try {
    const { displayWidth, displayHeight } = sample;
    const scale = Math.min(1, THUMBNAIL_SIDE / Math.max(displayWidth, displayHeight));
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(displayWidth * scale));
    canvas.height = Math.max(1, Math.round(displayHeight * scale));
    const context = canvas.getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    sample.draw(context, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  } finally {
    sample.close();
  }
}

/** One for each video, so that both are cropped and tracked at once. */
export const ANALYSIS_DECODERS = 2;

/** Decodes through WebCodecs. A uri is an address from `createAddress`. */
export const decoder: VideoDecoder = {
  probe: uri => probe(uri).catch(throwMediaError),
  readAudio: (uri, startMs, endMs) => readAudio(uri, startMs, endMs).catch(throwMediaError),
  openFrames: async uri => createFrameReader(createFrameStream(await openVideoTrack(uri))),
  frameTimes: async (uri, startMs, endMs) =>
    indexedTimes(await openVideoTrack(uri), startMs, endMs).catch(throwMediaError),
  thumbnail: (uri, atMs) => thumbnail(uri, atMs).catch(throwMediaError),
};
