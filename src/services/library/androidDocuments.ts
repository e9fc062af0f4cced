import { File } from 'expo-file-system';
import native from '../../../modules/video-decoder';
import { decoder } from '../decoder';
import { examine } from './examine';
import type { VideoSource } from './types';

/** The system's document picker copies nothing, needs no permission, and grants lasting access. */
export const androidDocuments: VideoSource = {
  async pick() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['video/*'] });
    if (!file) return null;
    // A provider need not answer questions about its documents.
    return examine(file.uri, file.uri, await native.displayName(file.uri).catch(() => null));
  },

  async locate({ uri }) {
    // Only opening a document shows that it is still there.
    await decoder.probe(uri);
    return uri;
  },

  // Android keeps a limited number of grants for an app, and drops the oldest beyond that.
  dropUnused: inUse => native.keepAccessOnlyTo(inUse),
};
