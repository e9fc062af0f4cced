/** Why follow-along cannot go on: the camera or microphone was refused, or saving, or no camera opens. */
export type Obstacle = 'capture' | 'library' | 'noCamera';

export type PreviewShape = 'portrait' | 'landscape';

/** A finished recording in a temporary place. */
export interface Take {
  /** Moves it to the photo library. The temporary copy is gone afterwards, even on failure. */
  save(): Promise<void>;
}

/** A running preview. Its promises reject with a `RecordingError`. */
export interface LiveCamera {
  /** Starts at once, and resolves when `stop` or the system ends the recording. */
  record(): Promise<Take>;
  stop(): void;
}

export interface CameraPreviewProps {
  /** The parent must have this shape's aspect, or the preview would differ from the saved clip. */
  shape: PreviewShape;
  /** A take is under way, so the camera must not restart and the screen should not turn. */
  locked: boolean;
  /** Gets the camera once it shows a picture, and null when it stops. */
  onCamera(camera: LiveCamera | null): void;
  onError(): void;
}

/** Each call asks the user if need be, and gives null when all is granted. */
export interface RecorderAccess {
  requestCapture(): Promise<Obstacle | null>;
  requestSaving(): Promise<Obstacle | null>;
  /** Null in a browser, where a page cannot open its own permissions. */
  openSettings: (() => void) | null;
}

/** Width and height of the preview and of the saved clip, in proportion. */
export const PREVIEW_ASPECT: Record<PreviewShape, { w: number; h: number }> = {
  portrait: { w: 9, h: 16 },
  landscape: { w: 16, h: 9 },
};
