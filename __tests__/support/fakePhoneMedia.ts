// Stand-ins for a phone's files and for the native decoder, shaped after their sources.

import type { NativeVideoInfo } from '../../modules/video-decoder';

interface FakeFile {
  head: string;
  /** Absent for a file that the platform cannot parse. */
  info?: NativeVideoInfo;
}

export const files = new Map<string, FakeFile>();

export const INFO = { width: 1080, height: 1920, durationMs: 20_000, fps: 30, hasAudio: true };
export const MP4_HEAD = '\0\0\0 ftyp';

export function addVideo(uri: string, changes: Partial<NativeVideoInfo> = {}): string {
  files.set(uri, { head: MP4_HEAD, info: { ...INFO, ...changes } });
  return uri;
}

/** Where iOS keeps the library. A file in it opens as `ph://NAME`, and never by its path. */
export const PHOTOS_FOLDER = 'file:///var/mobile/Media/DCIM/';

const rejection = (code: string) => Object.assign(new Error('Call rejected'), { code });

function open(uri: string): NativeVideoInfo {
  const file = !uri.startsWith(PHOTOS_FOLDER) && files.get(uri.replace('ph://', PHOTOS_FOLDER));
  if (!file) throw rejection('ERR_MISSING');
  if (!file.info) throw rejection('ERR_UNREADABLE');
  return file.info;
}

const KEYFRAME_MS = 1000;
const keyframeBefore = (ms: number) => Math.floor(ms / KEYFRAME_MS) * KEYFRAME_MS;

interface FakeStream {
  info: NativeVideoInfo;
  /** The index of the frame that comes next. Null while there is no decoder. */
  next: number | null;
  holdsFrame: boolean;
}

const streams = new Map<number, FakeStream>();
let lastHandle = 0;
let inBackground = false;

/** Leaving takes away every running decoder, and no other starts until the app is back. */
export function setInBackground(away: boolean): void {
  inBackground = away;
  if (away) streams.forEach(stream => (stream.next = null));
}

function requireDecoder(available = true): void {
  if (inBackground || !available) throw rejection('ERR_UNEXPECTED');
}

function streamOf(handle: number): FakeStream {
  const stream = streams.get(handle);
  if (!stream) throw rejection('ERR_DECODE');
  return stream;
}

export const native = {
  probe: async (uri: string) => open(uri),
  async thumbnail(uri: string) {
    open(uri);
    requireDecoder();
    return 'AAAA';
  },
  readPcm: jest.fn(async (uri: string, _rate: number, _first: number, count: number) => {
    open(uri);
    requireDecoder();
    return new Uint8Array(new Float32Array(2 * count).fill(0.25).buffer);
  }),
  async frameTimes(uri: string, startMs: number, endMs: number) {
    const { durationMs, fps } = open(uri);
    const length = Math.ceil((durationMs * fps) / 1000);
    const times = Array.from({ length }, (_, frame) => (frame * 1000) / fps);
    // Neither platform gives them in the order of display.
    return times.filter(ms => ms >= startMs && ms <= endMs).reverse();
  },
  openFrames: jest.fn(async (uri: string) => {
    streams.set(++lastHandle, { info: open(uri), next: null, holdsFrame: false });
    return lastHandle;
  }),
  keyframeBefore: async (handle: number, ms: number) =>
    keyframeBefore(Math.min(ms, streamOf(handle).info.durationMs - 1)),
  async startFrames(handle: number, ms: number) {
    const stream = streamOf(handle);
    requireDecoder();
    stream.next = Math.floor((keyframeBefore(ms) * stream.info.fps) / 1000);
    stream.holdsFrame = false;
  },
  async nextFrame(handle: number, minMs: number) {
    const stream = streamOf(handle);
    const { durationMs, fps } = stream.info;
    requireDecoder(stream.next !== null);
    const frame = Math.max(stream.next!, Math.ceil((minMs * fps) / 1000));
    const ms = (frame * 1000) / fps;
    stream.next = frame + 1;
    stream.holdsFrame = ms < durationMs;
    return stream.holdsFrame ? ms : -1;
  },
  pixels: jest.fn(async (handle: number, _rect: number[], w: number, h: number) => {
    if (!streamOf(handle).holdsFrame) throw rejection('ERR_DECODE');
    return Uint8Array.from({ length: 3 * w * h }, (_, i) => i);
  }),
  closeFrames: jest.fn(async (handle: number) => void streams.delete(handle)),
  excludeFromBackup: jest.fn(async () => {}),
  displayName: jest.fn(async () => '练习 take #1.MOV'),
  keepAccessOnlyTo: jest.fn(async () => {}),
};

class Path {
  uri: string;

  constructor(...parts: (string | Path)[]) {
    this.uri = parts.map(part => (part instanceof Path ? part.uri : part)).join('/');
  }
}

class File extends Path {
  static pickFileAsync = jest.fn();

  get exists() {
    return files.has(this.uri);
  }

  get name() {
    return this.uri.replace(/.*\//, '');
  }

  get extension() {
    return this.name.replace(/.*\./, '.');
  }

  open() {
    const head = Uint8Array.from(files.get(this.uri)!.head, letter => letter.charCodeAt(0));
    return { readBytes: async (length: number) => head.slice(0, length), close() {} };
  }

  /** Like the real one, this object then points at the destination. */
  async move(destination: File) {
    files.set(destination.uri, files.get(this.uri)!);
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error('The file does not exist');
  }
}

class Directory extends Path {
  get exists() {
    return this.list().length > 0;
  }

  list() {
    return [...files.keys()]
      .filter(uri => uri.startsWith(`${this.uri}/`))
      .map(uri => new File(uri));
  }
}

export const fileSystem = {
  File,
  Directory,
  FileMode: { ReadOnly: 'r' },
  Paths: { document: new Directory('file:///documents'), availableDiskSpace: 1e10 },
};
