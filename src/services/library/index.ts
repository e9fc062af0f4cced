import { Platform } from 'react-native';
import { androidDocuments } from './androidDocuments';
import { createLibrary } from './createLibrary';
import { iosPhotos } from './iosPhotos';
import type { VideoLibrary } from './types';

export const library: VideoLibrary = createLibrary(
  Platform.OS === 'ios' ? iosPhotos : androidDocuments,
  async asset => (await asset.downloadAsync()).localUri ?? asset.uri,
);
