/** Each cause has its own message under `media.errors` in the locales. */
export type MediaErrorCause =
  | 'empty'
  | 'notVideo'
  | 'damaged'
  | 'soundOnly'
  | 'unsupportedCodec'
  | 'tooLong'
  | 'missing'
  | 'denied'
  | 'inCloud'
  | 'storageFull'
  | 'decodeFailed';

/** A video cannot be used, for a reason that the user can be told. */
export class MediaError extends Error {
  constructor(
    readonly reason: MediaErrorCause,
    /** For `unsupportedCodec`, the codec's common name, such as HEVC. */
    readonly detail = '',
  ) {
    super(detail ? `${reason}: ${detail}` : reason);
    this.name = 'MediaError';
  }
}

export function toMediaError(error: unknown): MediaError {
  return error instanceof MediaError ? error : new MediaError('decodeFailed', String(error));
}

/** For `.catch`, where every failure must reach the caller as a `MediaError`. */
export function throwMediaError(error: unknown): never {
  throw toMediaError(error);
}
