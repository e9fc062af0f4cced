import { Platform } from 'react-native';
import { excludeFromBackup } from '../../../src/services/backup';
import { decoder } from '../../../src/services/decoder';
import { withFrames } from '../../../src/services/decoder/withFrames';
import { addVideo, files, INFO, MP4_HEAD, native } from '../../support/fakePhoneMedia';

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
  native.readPcm.mockRejectedValueOnce(
    Object.assign(new Error('Stalled'), { code: 'ERR_UNEXPECTED' }),
  );
  await expect(decoder.readAudio(URI, 0, 10)).rejects.toMatchObject({ reason: 'decodeFailed' });
  files.clear();
  await expect(decoder.readAudio(URI, 0, 10)).rejects.toMatchObject({ reason: 'missing' });
});

test('sound arrives as sixteen floats a millisecond', async () => {
  expect([...(await decoder.readAudio(URI, 500, 502))]).toEqual(Array(32).fill(0.25));
  expect(native.readPcm).toHaveBeenCalledWith(URI, 8000, 4000, 16);
});

test('frame times come in the order of display', async () => {
  expect(await decoder.frameTimes(URI, 0, 100)).toEqual([0, 33, 67, 100]);
});

test('a frame is split into planes, and the end is null', async () => {
  await withFrames(URI, async reader => {
    expect(await reader.advance(100)).toBe(100);
    const { y, u, v } = await reader.pixels({ x: 0.1, y: 0.2, w: 0.3, h: 0.4 }, 2, 1);
    expect([...y, ...u, ...v]).toEqual([0, 1, 2, 3, 4, 5]);
    expect(native.pixels).toHaveBeenCalledWith(7, [0.1, 0.2, 0.3, 0.4], 2, 1);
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

test('only iOS excludes a folder from backups by a call', async () => {
  await excludeFromBackup('/documents/SQLite');
  expect(native.excludeFromBackup).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
