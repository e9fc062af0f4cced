import { launchImageLibrary } from 'react-native-image-picker';
import { MAX_VIDEO_MS } from '../../../src/constants/limits';
import { library } from '../../../src/services/library';
import { androidDocuments } from '../../../src/services/library/androidDocuments';
import { iosPhotos } from '../../../src/services/library/iosPhotos';
import {
  addVideo,
  files,
  fileSystem,
  INFO,
  native,
  PHOTOS_FOLDER,
} from '../../support/fakePhoneMedia';

const mockPhotos = {
  granted: true,
  deleted: false,
  inCloud: false,
  canAskAgain: false,
  getUri: jest.fn(),
};
const mockBundle = { folder: 'file:///release-1' };

jest.mock(
  '../../../modules/video-decoder',
  () => jest.requireActual('../../support/fakePhoneMedia').native,
);
jest.mock('expo-file-system', () => jest.requireActual('../../support/fakePhoneMedia').fileSystem);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: `${mockBundle.folder}/take.mp4` }),
    }),
  },
}));
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: async () => ({ ...mockPhotos }),
  requestPermissionsAsync: async () => Object.assign(mockPhotos, { granted: true }),
  Asset: class {
    getUri = mockPhotos.getUri;
    getIsInCloud = async () => mockPhotos.inCloud;
    async getMediaSubtypes() {
      if (mockPhotos.deleted || !mockPhotos.granted) throw new Error('Asset not found');
      return [];
    }
  },
}));

const refTo = (uri: string) => ({ ...INFO, assetId: uri, uri });

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
});

test('a sample is still found after an update has moved its file', async () => {
  addVideo('file:///release-1/take.mp4');
  const { ref } = await library.sample('take');
  expect(ref).toEqual(refTo('sample:take'));
  mockBundle.folder = 'file:///release-2';
  expect(await library.locate(ref)).toBe('file:///release-2/take.mp4');
});

describe('iOS', () => {
  const ORIGINAL = `${PHOTOS_FOLDER}A/L0/001`;
  const TEMPORARY = 'file:///tmp/IMG_1.MOV';
  const picker = jest.mocked(launchImageLibrary);
  const choose = (id?: string) =>
    picker.mockResolvedValue({ assets: [{ uri: TEMPORARY, fileName: 'IMG_1.MOV', id }] });

  beforeEach(() => {
    Object.assign(mockPhotos, {
      granted: true,
      deleted: false,
      inCloud: false,
      canAskAgain: false,
    });
    mockPhotos.getUri.mockResolvedValue(`${addVideo(ORIGINAL)}#YnBsaXN0`);
    addVideo(TEMPORARY);
  });

  test('a video is kept and opened by its id, and the picker’s copy is deleted', async () => {
    choose('A/L0/001');
    const picked = await iosPhotos.pick();
    expect(picked).toEqual({
      ref: refTo('ph://A/L0/001'),
      name: 'IMG_1',
      thumbnail: 'data:image/jpeg;base64,AAAA',
    });
    expect(await iosPhotos.locate(picked!.ref)).toBe('ph://A/L0/001');
    await iosPhotos.dropUnused([]);
    expect([...files.keys()]).toEqual([ORIGINAL]);
  });

  test('a video without an id is kept as a copy, out of backups, for as long as it is used', async () => {
    choose();
    const { ref } = (await iosPhotos.pick())!;
    expect(ref.uri).toBe('copy:uuid.MOV');
    expect(native.excludeFromBackup).toHaveBeenCalledWith('file:///documents/videos');
    await iosPhotos.dropUnused([ref.assetId]);
    expect(await iosPhotos.locate(ref)).toBe('file:///documents/videos/uuid.MOV');
    await iosPhotos.dropUnused([]);
    await expect(iosPhotos.locate(ref)).rejects.toMatchObject({ reason: 'missing' });
  });

  test.each([
    [{ width: 0, height: 0, fps: 0 }, 'soundOnly'],
    [{ durationMs: 0 }, 'damaged'],
    [{ durationMs: MAX_VIDEO_MS + 1 }, 'tooLong'],
  ])('a file with %j is refused as %s, and nothing is kept', async (changes, reason) => {
    addVideo(TEMPORARY, changes);
    choose();
    await expect(iosPhotos.pick()).rejects.toMatchObject({ reason });
    expect([...files.keys()]).toEqual([ORIGINAL]);
  });

  test('cancelling, refusing access and a failed download are told apart', async () => {
    picker.mockResolvedValue({ didCancel: true });
    expect(await iosPhotos.pick()).toBeNull();
    picker.mockResolvedValue({ errorCode: 'permission' });
    await expect(iosPhotos.pick()).rejects.toMatchObject({ reason: 'denied' });
    // When the download fails, the picker still answers, with the temporary folder and no name.
    picker.mockResolvedValue({ assets: [{ uri: 'file:///tmp/' }] });
    await expect(iosPhotos.pick()).rejects.toMatchObject({ reason: 'inCloud' });
  });

  test.each([
    [{ granted: false }, 'denied'],
    [{ deleted: true }, 'missing'],
    [{ inCloud: true }, 'inCloud'],
  ])('reopening with %j is %s', async (state, reason) => {
    Object.assign(mockPhotos, state);
    mockPhotos.getUri.mockRejectedValue(new Error('Missing AVAsset for video'));
    await expect(iosPhotos.locate(refTo('ph://A'))).rejects.toMatchObject({ reason });
  });

  test('reopening asks for access again after privacy settings were reset', async () => {
    Object.assign(mockPhotos, { granted: false, canAskAgain: true });
    expect(await iosPhotos.locate(refTo('ph://A/L0/001'))).toBe('ph://A/L0/001');
  });

  test('the picker cannot be swiped away, nor opened again before it has answered', async () => {
    const open = { now: 0, most: 0 };
    picker.mockImplementation(async () => {
      open.most = Math.max(open.most, ++open.now);
      await new Promise(resolve => setTimeout(resolve));
      open.now--;
      return { didCancel: true };
    });
    await Promise.all([iosPhotos.pick(), iosPhotos.pick()]);
    expect(open.most).toBe(1);
    expect(picker).toHaveBeenCalledWith(
      expect.objectContaining({ presentationStyle: 'fullScreen' }),
    );
  });

  test('slow motion is exported once, and again if the system clears the export', async () => {
    const exported = 'file:///tmp/MediaLibraryUriExtractorDirectory/slowMoVideo.mov';
    mockPhotos.getUri.mockResolvedValue(addVideo(exported));
    const locate = () => iosPhotos.locate(refTo('ph://slow'));
    expect([await locate(), await locate()]).toEqual([exported, exported]);
    expect(mockPhotos.getUri).toHaveBeenCalledTimes(1);
    files.clear();
    await locate();
    expect(mockPhotos.getUri).toHaveBeenCalledTimes(2);
  });
});

describe('Android', () => {
  const DOCUMENT = 'content://documents/video%3A42';
  const picker = fileSystem.File.pickFileAsync;

  test('a document is kept by its address, until it is deleted', async () => {
    picker.mockResolvedValue({ canceled: false, result: { uri: addVideo(DOCUMENT) } });
    const { ref, name } = (await androidDocuments.pick())!;
    expect([ref, name]).toEqual([refTo(DOCUMENT), '练习 take #1']);
    expect(await androidDocuments.locate(ref)).toBe(DOCUMENT);
    files.clear();
    await expect(androidDocuments.locate(ref)).rejects.toMatchObject({ reason: 'missing' });
  });

  test('a document whose provider gives no name is still picked', async () => {
    picker.mockResolvedValue({ canceled: false, result: { uri: addVideo(DOCUMENT) } });
    native.displayName.mockRejectedValueOnce(new Error('Unsupported query'));
    expect(await androidDocuments.pick()).toMatchObject({ name: null, ref: refTo(DOCUMENT) });
  });

  test('cancelling picks nothing', async () => {
    picker.mockResolvedValue({ canceled: true, result: null });
    expect(await androidDocuments.pick()).toBeNull();
  });

  test('dropping a video gives up access, and leaves the file', async () => {
    addVideo(DOCUMENT);
    await androidDocuments.dropUnused([]);
    expect(native.keepAccessOnlyTo).toHaveBeenCalledWith([]);
    expect(files.has(DOCUMENT)).toBe(true);
  });
});
