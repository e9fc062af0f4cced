import {
  ADTS,
  BlobSource,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  WAVE,
  WEBM,
  type InputAudioTrack,
  type InputVideoTrack,
} from 'mediabunny';
import { MediaError } from '../../mediaError';
import { HEAD_BYTES, unreadableFile } from '../diagnose';
import { blobAt } from './blobAddresses';

/** What a `<video>` plays, and the sound formats, so that those are refused for the right reason. */
const FORMATS = [MP4, QTFF, MATROSKA, WEBM, OGG, WAVE, FLAC, MP3, ADTS];
/** A session's two videos. Parsing a long video's index again would slow every nudge. */
const KEPT_OPEN = 2;
/** Honest files misstate their length by a few frames. */
const LENGTH_SLACK_SECONDS = 2;

export interface Container {
  input: Input;
  video: InputVideoTrack | null;
  audio: InputAudioTrack | null;
}

let recent: { address: string; container: Container }[] = [];

/** The first track that can be decoded, preferring AAC, as phones add a spatial one beside it. */
async function chooseAudio(input: Input) {
  const [track] = await input.getAudioTracks({
    filter: candidate => candidate.canDecode(),
    sortBy: async candidate => ((await candidate.getCodec()) === 'aac' ? 0 : 1),
  });
  return track ?? null;
}

/** A download that broke off still states its full length. */
async function isWhole(input: Input) {
  const [stated, present] = [await input.getDurationFromMetadata(), await input.computeDuration()];
  return present > 0 && present >= (stated ?? 0) - LENGTH_SLACK_SECONDS;
}

async function parse(blob: Blob): Promise<Container> {
  const head = await blob
    .slice(0, HEAD_BYTES)
    .arrayBuffer()
    .catch(() => {
      throw new MediaError('missing');
    });
  // A read ahead that fails is repeated, and reported, when its bytes are needed.
  const source = new BlobSource(blob, { handleUnhandledError: () => {} });
  const input = new Input({ source, formats: FORMATS });
  try {
    const video = await input.getPrimaryVideoTrack();
    const usable = video ? await isWhole(input) : (await input.getAudioTracks()).length > 0;
    if (!usable) throw new Error('No complete track');
    return { input, video, audio: await chooseAudio(input) };
  } catch {
    input.dispose();
    throw unreadableFile(new Uint8Array(head));
  }
}

export async function openContainer(address: string): Promise<Container> {
  const blob = blobAt(address);
  if (!blob) throw new MediaError('missing');
  const container = recent.find(open => open.address === address)?.container ?? (await parse(blob));
  // One that drops out may still be in use, so it is left to the garbage collector.
  const others = recent.filter(open => open.address !== address);
  recent = [{ address, container }, ...others].slice(0, KEPT_OPEN);
  return container;
}

export async function openVideoTrack(address: string): Promise<InputVideoTrack> {
  const { video } = await openContainer(address);
  if (!video) throw new MediaError('soundOnly');
  return video;
}
