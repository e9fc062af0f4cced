export const media = {
  missing: 'Video missing — choose again',
  unavailable: 'This video can’t be opened',
  errors: {
    empty: 'This file is empty. It may not have finished downloading.',
    notVideo: 'This file is not a video. If you downloaded it, the download may have failed.',
    damaged: 'This video is damaged or cut short. Save or download it again.',
    soundOnly: 'This file has sound but no picture. Choose a video.',
    unsupportedCodec:
      'This video’s format ({{detail}}) can’t be played here. Save it as H.264, or “Most Compatible”.',
    tooLong: 'This video is longer than {{hours}} hours. Trim it first.',
    missing: 'The video has been deleted or moved. The rest of the session is kept.',
    denied:
      'The app needs access to your photo library to open your videos. They never leave this device.',
    inCloud: 'This video is in iCloud and couldn’t be downloaded. Go online, then try again.',
    storageFull: 'There isn’t enough free storage for this video.',
    decodeFailed: 'This video couldn’t be read. It may be damaged.',
  },
};
