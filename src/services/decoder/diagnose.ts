import { MediaError } from '../mediaError';

/** Enough of a file's start to recognise its container. */
export const HEAD_BYTES = 8;

/** A top-level box of MP4 or QuickTime after its size, or the signature of WebM and Matroska. */
const VIDEO_CONTAINER = /^[^]{4}(ftyp|moov|mdat|wide|free)|^\x1aE\xdf\xa3/;

/** Each platform has its own ids: four-character codes, MIME types or plain names. */
const CODEC_NAMES: [RegExp, string][] = [
  [/hev|hvc|dvh|dolby/i, 'HEVC'],
  [/avc/i, 'H.264'],
  [/av0?1/i, 'AV1'],
  [/vp0?9/i, 'VP9'],
  [/vp0?8/i, 'VP8'],
  [/^ap[c4]|prores/i, 'ProRes'],
  [/mp4v/i, 'MPEG-4'],
];

/** Why a file that starts with `head` could not be parsed. */
export function unreadableFile(head: Uint8Array): MediaError {
  if (head.length === 0) return new MediaError('empty');
  return new MediaError(
    VIDEO_CONTAINER.test(String.fromCharCode(...head)) ? 'damaged' : 'notVideo',
  );
}

export function unsupportedCodec(id: string): MediaError {
  const name = CODEC_NAMES.find(([pattern]) => pattern.test(id))?.[1];
  return new MediaError('unsupportedCodec', name ?? id.replace('video/', ''));
}
