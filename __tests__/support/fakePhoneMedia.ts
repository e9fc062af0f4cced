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

function open(uri: string): NativeVideoInfo {
  const file = files.get(uri);
  if (file?.info) return file.info;
  throw Object.assign(new Error('Call rejected'), {
    code: file ? 'ERR_UNREADABLE' : 'ERR_MISSING',
  });
}

export const native = {
  probe: async (uri: string) => open(uri),
  thumbnail: async (uri: string) => open(uri) && 'AAAA',
  readPcm: jest.fn(async (uri: string, _rate: number, _first: number, count: number) => {
    open(uri);
    return new Uint8Array(new Float32Array(2 * count).fill(0.25).buffer);
  }),
  frameTimes: async (uri: string) => open(uri) && [0, 100, 33, 67],
  openFrames: jest.fn(async (uri: string) => open(uri) && 7),
  keyframeBefore: async () => 0,
  startFrames: async () => {},
  nextFrame: async (_handle: number, minMs: number) =>
    minMs < INFO.durationMs ? Math.ceil(minMs) : -1,
  pixels: jest.fn(async (_handle: number, _rect: number[], w: number, h: number) =>
    Uint8Array.from({ length: 3 * w * h }, (_, i) => i),
  ),
  closeFrames: jest.fn(async () => {}),
  excludeFromBackup: jest.fn(async () => {}),
  displayName: async () => '练习 take #1.MOV',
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
