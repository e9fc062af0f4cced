import { Asset } from 'expo-asset';
import reference from '../../assets/sample/reference.mp4';
import take from '../../assets/sample/take.mp4';
import { throwMediaError } from '../mediaError';
import { examine } from './examine';
import type { VideoLibrary, VideoSource } from './types';

/** Sessions store these ids, since an asset's own path changes with each release. */
const SAMPLES = new Map([
  ['sample:reference', reference],
  ['sample:take', take],
]);

/** Adds the sample clips to a platform's videos. `unpack` gives a bundled asset's address. */
export function createLibrary(
  source: VideoSource,
  unpack: (asset: Asset) => Promise<string>,
): VideoLibrary {
  const locateSample = (id: string) => unpack(Asset.fromModule(SAMPLES.get(id)!));
  return {
    pick: () => source.pick().catch(throwMediaError),
    sample(clip) {
      const id = `sample:${clip}`;
      return locateSample(id)
        .then(address => examine(address, id))
        .catch(throwMediaError);
    },
    locate: ref =>
      (SAMPLES.has(ref.uri) ? locateSample(ref.uri) : source.locate(ref)).catch(throwMediaError),
    dropUnused: inUse => source.dropUnused(inUse).catch(throwMediaError),
  };
}
