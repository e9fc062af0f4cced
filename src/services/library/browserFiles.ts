import { createStore, del, get, keys, set } from 'idb-keyval';
import { createAddress, revokeAddress } from '../decoder/web/blobAddresses';
import { MediaError } from '../mediaError';
import { examine } from './examine';
import type { VideoSource } from './types';

const copies = createStore('dance-compare-videos', 'files');
/** One address for each copy, so that reopening a session neither reloads a player nor leaks. */
const addresses = new Map<string, string>();

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'video/*,.mov,.mkv';
  input.hidden = true;
  // Safari collects an input that is not in the page while its dialog is open.
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

/** A page cannot reopen a file on the disk after a reload, so it keeps a copy. */
async function keepCopy(id: string, file: File) {
  if (await get(id, copies)) return;
  try {
    await set(id, file, copies);
  } catch (error) {
    const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
    throw isFull ? new MediaError('storageFull') : error;
  }
}

function forgetAddress(id: string) {
  const address = addresses.get(id);
  if (address) revokeAddress(address);
  addresses.delete(id);
}

export const browserFiles: VideoSource = {
  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    // A file that is picked again shares its copy.
    const id = `browser:${file.size}:${file.lastModified}:${file.name}`;
    const address = createAddress(file);
    const picked = await examine(address, id, file.name).finally(() => revokeAddress(address));
    await keepCopy(id, file);
    return picked;
  },

  async locate({ uri: id }) {
    const copy = await get<Blob>(id, copies);
    if (!copy) {
      forgetAddress(id);
      throw new MediaError('missing');
    }
    const address = addresses.get(id) ?? createAddress(copy);
    addresses.set(id, address);
    return address;
  },

  async dropUnused(inUse) {
    for (const id of await keys<string>(copies)) {
      if (inUse.includes(id)) continue;
      forgetAddress(id);
      await del(id, copies);
    }
  },
};
