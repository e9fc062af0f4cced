import type { CameraView } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { RecordingError, type RecordingFailure } from './recordingError';
import type { LiveCamera } from './types';

/** About half a minute at 1080p. With less room than this, a failure is put down to storage. */
const MIN_FREE_BYTES = 64 * 1024 * 1024;
/** A stop that comes before the recording has really begun is ignored, so it is repeated. */
const STOP_AGAIN_MS = 300;

function failure(otherwise: RecordingFailure, cause: unknown): RecordingError {
  const isFull = Paths.availableDiskSpace < MIN_FREE_BYTES || /space|ENOSPC/i.test(String(cause));
  return new RecordingError(isFull ? 'storageFull' : otherwise, cause);
}

/** A failed recording gives no path, so all of expo-camera's temporary files go. */
function deleteTemporaryFiles(): void {
  try {
    new Directory(Paths.cache, 'Camera').list().forEach(file => file.delete());
  } catch {
    // No folder yet, or a file that the system holds and will clear with the cache.
  }
}

async function save(uri: string): Promise<void> {
  try {
    await Asset.create(uri);
  } catch (error) {
    throw failure('saveFailed', error);
  } finally {
    deleteTemporaryFiles();
  }
}

export function phoneCamera(view: CameraView): LiveCamera {
  let isRecording = false;
  let stopping: ReturnType<typeof setInterval> | undefined;

  return {
    async record() {
      try {
        if (Paths.availableDiskSpace < MIN_FREE_BYTES) throw new Error('No room to record');
        isRecording = true;
        const recorded = await view.recordAsync();
        if (!recorded) throw new Error('The camera has closed');
        return { save: () => save(recorded.uri) };
      } catch (error) {
        const reported = failure('recordFailed', error);
        deleteTemporaryFiles();
        throw reported;
      } finally {
        isRecording = false;
        clearInterval(stopping);
      }
    },

    stop() {
      if (!isRecording) return;
      clearInterval(stopping);
      stopping = setInterval(() => view.stopRecording(), STOP_AGAIN_MS);
      view.stopRecording();
    },
  };
}
