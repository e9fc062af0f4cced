import { AppState, Platform, type AppStateStatus } from 'react-native';
import { excludeFromBackup } from '../../../src/services/backup';
import { decoder } from '../../../src/services/decoder';
import { withFrames } from '../../../src/services/decoder/withFrames';
import {
  addVideo,
  files,
  INFO,
  MP4_HEAD,
  native,
  setInBackground,
} from '../../support/fakePhoneMedia';

jest.mock(
  '../../../modules/video-decoder',
  () => jest.requireActual('../../support/fakePhoneMedia').native,
);
jest.mock('expo-file-system', () => jest.requireActual('../../support/fakePhoneMedia').fileSystem);

const URI = 'file:///clip.mp4';

beforeEach(() => {
  jest.clearAllMocks();
  addVideo(URI);
});

test.each([
  ['', 'empty'],
  ['<html><body>', 'notVideo'],
  [MP4_HEAD, 'damaged'],
  ['\x1aE\xdf\xa3', 'damaged'],
])('a file that starts %j and cannot be parsed is %s', async (head, reason) => {
  files.set(URI, { head });
  await expect(decoder.probe(URI)).rejects.toMatchObject({ reason });
});

test.each([
  ['video/hevc', 'HEVC'],
  ['av01', 'AV1'],
  ['video/wmv3', 'wmv3'],
])('the unsupported codec %s is named %s', async (unsupportedCodec, detail) => {
  addVideo(URI, { unsupportedCodec });
  await expect(decoder.probe(URI)).rejects.toMatchObject({ reason: 'unsupportedCodec', detail });
});

test('a deleted file is missing, and any other failure is one of decoding', async () => {
  const stalled = Object.assign(new Error('Stalled'), { code: 'ERR_UNEXPECTED' });
  native.readPcm.mockRejectedValueOnce(stalled).mockRejectedValueOnce(stalled);
  await expect(decoder.readAudio(URI, 0, 10)).rejects.toMatchObject({ reason: 'decodeFailed' });
  files.clear();
  await expect(decoder.readAudio(URI, 0, 10)).rejects.toMatchObject({ reason: 'missing' });
});

test('sound arrives as sixteen floats a millisecond', async () => {
  expect([...(await decoder.readAudio(URI, 500, 502))]).toEqual(Array(32).fill(0.25));
  expect(native.readPcm).toHaveBeenCalledWith(URI, 8000, 4000, 16);
});

test('frame times come in the order of display', async () => {
  addVideo(URI, { fps: 25 });
  expect(await decoder.frameTimes(URI, 10, 120)).toEqual([40, 80, 120]);
});

test('a frame is split into planes, and the end is null', async () => {
  await withFrames(URI, async reader => {
    expect(await reader.advance(100)).toBe(100);
    const { y, u, v } = await reader.pixels({ x: 0.1, y: 0.2, w: 0.3, h: 0.4 }, 2, 1);
    expect([...y, ...u, ...v]).toEqual([0, 1, 2, 3, 4, 5]);
    expect(native.pixels).toHaveBeenCalledWith(expect.any(Number), [0.1, 0.2, 0.3, 0.4], 2, 1);
    expect(await reader.advance(INFO.durationMs + 1)).toBeNull();
  });
});

test('a job opens its decoder only once the one before is closed, even after a failure', async () => {
  const failing = withFrames(URI, () => Promise.reject(new Error('Cancelled')));
  const closedBefore = withFrames(URI, async () => native.closeFrames.mock.calls.length);
  await expect(failing).rejects.toThrow('Cancelled');
  expect(await closedBefore).toBe(1);
  expect(native.closeFrames).toHaveBeenCalledTimes(2);
});

describe('leaving the app', () => {
  const listeners = new Set<(state: AppStateStatus) => void>();

  function moveTo(state: AppStateStatus) {
    AppState.currentState = state;
    setInBackground(state !== 'active');
    listeners.forEach(listener => listener(state));
  }

  /** The app comes back only after `work` has had every chance to fail. */
  function whileAway<T>(work: () => Promise<T>): Promise<T> {
    moveTo('background');
    setTimeout(() => moveTo('active'));
    return work();
  }

  beforeEach(() => {
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
  });

  test('tracking goes on from the next frame on the return', async () => {
    addVideo(URI, { fps: 25 });
    await withFrames(URI, async reader => {
      await reader.advance(1200);
      expect(await whileAway(() => reader.advance(0))).toBe(1240);
    });
    expect(listeners.size).toBe(0);
  });

  test('a decoder that is lost just after it has started gets a second try', async () => {
    jest.spyOn(native, 'nextFrame').mockRejectedValueOnce(new Error('Interrupted'));
    expect(await withFrames(URI, reader => reader.advance(2000))).toBe(2000);
  });

  test('sound and thumbnails are read on the return', async () => {
    expect(await whileAway(() => decoder.readAudio(URI, 0, 1))).toHaveLength(16);
    expect(await whileAway(() => decoder.thumbnail(URI, 0))).toMatch(/^data:image/);
  });
});

test('only iOS excludes a folder from backups by a call', async () => {
  await excludeFromBackup('/documents/SQLite');
  expect(native.excludeFromBackup).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
