import type { Asset } from 'expo-asset';
import { createAddress } from '../decoder/web/blobAddresses';
import { MediaError } from '../mediaError';
import { browserFiles } from './browserFiles';
import { createLibrary } from './createLibrary';
import type { VideoLibrary } from './types';

const unpacked = new Map<string, string>();

/** The samples are small, and as blobs they can be sought in on a server that has no ranges. */
async function unpack({ uri }: Asset): Promise<string> {
  if (!unpacked.has(uri)) {
    const response = await fetch(uri);
    if (!response.ok) throw new MediaError('missing');
    const blob = await response.blob();
    if (!unpacked.has(uri)) unpacked.set(uri, createAddress(blob));
  }
  return unpacked.get(uri)!;
}

export const library: VideoLibrary = createLibrary(browserFiles, unpack);
