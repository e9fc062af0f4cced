export type RecordingFailure = 'storageFull' | 'recordFailed' | 'saveFailed';

/** A take was lost, for a reason that the user can be told. */
export class RecordingError extends Error {
  constructor(
    readonly reason: RecordingFailure,
    cause?: unknown,
  ) {
    super(reason, { cause });
    this.name = 'RecordingError';
  }
}
