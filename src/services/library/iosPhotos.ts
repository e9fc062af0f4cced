import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import pLimit from 'p-limit';
import { launchImageLibrary } from 'react-native-image-picker';
import native from '../../../modules/video-decoder';
import type { PickedVideo } from '../../types/media';
import { MediaError } from '../mediaError';
import { examine } from './examine';
import type { VideoSource } from './types';

const IN_PHOTOS = 'ph://';
/**
 * In the path of every file that Photos owns. From iOS 18 such a path cannot be opened, so the player
 * and the decoder get the video's id, and each asks Photos for it.
 */
const PHOTOS_STORAGE = '/Media/';
/** Followed by a file's name, since the path of the app's folder changes with updates. */
const COPIED = 'copy:';
/** With less free space than this, a failed pick is put down to the picker's own copy. */
const LOW_SPACE_BYTES = 500e6;

/** Photos exports a slow-motion video anew for every request, so each is asked for once a run. */
const slowMotionExports = new Map<string, string>();

/**
 * The picker keeps a single callback, and crashes the app by calling it twice if it is opened again
 * while it is still copying a video.
 */
const onePickAtATime = pLimit(1);

const copiesFolder = () => new Directory(Paths.document, 'videos');

async function hasPhotoAccess(): Promise<boolean> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  // After a reset of privacy settings, Settings has no switch to turn on until the app asks again.
  return granted || (canAskAgain && (await requestPermissionsAsync()).granted);
}

async function locateInPhotos(id: string): Promise<string> {
  // Without access, every video would look deleted.
  if (!(await hasPhotoAccess())) throw new MediaError('denied');
  const asset = new Asset(id);
  // Any question about an asset fails once it is gone.
  await asset.getMediaSubtypes().catch(() => {
    throw new MediaError('missing');
  });
  const exported = slowMotionExports.get(id);
  if (exported && new File(exported).exists) return exported;
  // This downloads a video from iCloud, and exports one that has no single file.
  const address = await asset.getUri().catch(async error => {
    throw (await asset.getIsInCloud()) ? new MediaError('inCloud') : error;
  });
  if (address.includes(PHOTOS_STORAGE)) return id;
  slowMotionExports.set(id, address);
  return address;
}

/** For a video outside a limited selection, which the app cannot open again by its id. */
async function adoptCopy(file: File, fileName?: string) {
  const name = `${randomUUID()}${file.extension}`;
  const picked = await examine(file.uri, `${COPIED}${name}`, fileName);
  const folder = copiesFolder();
  await native.excludeFromBackup(folder.uri);
  await new File(file.uri).move(new File(folder, name));
  return picked;
}

async function pickFromPhotos(): Promise<PickedVideo | null> {
  const { assets, didCancel, errorCode } = await launchImageLibrary({
    mediaType: 'video',
    includeExtra: true,
    assetRepresentationMode: 'current',
    // Swiping a sheet away while its video loads also calls the callback twice.
    presentationStyle: 'fullScreen',
  });
  if (didCancel) return null;
  if (errorCode === 'permission') throw new MediaError('denied');
  const { uri, id, fileName } = assets?.[0] ?? {};
  const temporary = uri && fileName ? new File(uri) : null;
  if (!temporary?.exists) {
    // The picker gives no reason. It fails when it cannot download a video, or cannot copy it.
    throw new MediaError(Paths.availableDiskSpace < LOW_SPACE_BYTES ? 'storageFull' : 'inCloud');
  }
  try {
    if (!id) return await adoptCopy(temporary, fileName);
    const photosId = `${IN_PHOTOS}${id}`;
    return await examine(await locateInPhotos(photosId), photosId, fileName);
  } finally {
    if (temporary.exists) temporary.delete();
  }
}

export const iosPhotos: VideoSource = {
  pick: () => onePickAtATime(pickFromPhotos),

  async locate({ uri }) {
    if (uri.startsWith(IN_PHOTOS)) return locateInPhotos(uri);
    const copy = new File(copiesFolder(), uri.slice(COPIED.length));
    if (!copy.exists) throw new MediaError('missing');
    return copy.uri;
  },

  async dropUnused(inUse) {
    const folder = copiesFolder();
    if (!folder.exists) return;
    for (const copy of folder.list()) {
      if (!inUse.includes(`${COPIED}${copy.name}`)) copy.delete();
    }
  },
};
