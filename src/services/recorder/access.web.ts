import type { RecorderAccess } from './types';
import { closeStream, openStream } from './webCamera';

export const recorderAccess: RecorderAccess = {
  async requestCapture() {
    try {
      closeStream(await openStream());
      return null;
    } catch (error) {
      const isRefusal = error instanceof DOMException && error.name === 'NotAllowedError';
      return isRefusal ? 'capture' : 'noCamera';
    }
  },

  // A download needs no permission.
  requestSaving: async () => null,

  openSettings: null,
};
