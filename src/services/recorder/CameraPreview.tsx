import { CameraView } from 'expo-camera';
import * as ScreenOrientation from 'expo-screen-orientation';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { phoneCamera } from './phoneCamera';
import type { CameraPreviewProps } from './types';

const { Orientation, OrientationLock } = ScreenOrientation;

const LOCKS = {
  [Orientation.UNKNOWN]: OrientationLock.DEFAULT,
  [Orientation.PORTRAIT_UP]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_DOWN]: OrientationLock.PORTRAIT_DOWN,
  [Orientation.LANDSCAPE_LEFT]: OrientationLock.LANDSCAPE_LEFT,
  [Orientation.LANDSCAPE_RIGHT]: OrientationLock.LANDSCAPE_RIGHT,
};

/** The front camera, mirrored, filling its parent. */
export function CameraPreview({
  shape,
  locked,
  onCamera,
  onError,
}: CameraPreviewProps): React.JSX.Element {
  const view = useRef<CameraView>(null);
  const [turns, setTurns] = useState(0);
  // Android keeps the rotation that the camera opened with, so each turn opens it afresh.
  const opening = `${shape}-${turns}`;

  useEffect(() => {
    if (locked) return holdOrientation();
    const listener = ScreenOrientation.addOrientationChangeListener(() => setTurns(n => n + 1));
    return () => listener.remove();
  }, [locked]);
  useEffect(() => () => onCamera(null), [opening, onCamera]);

  return (
    <CameraView
      key={opening}
      ref={view}
      style={StyleSheet.absoluteFill}
      mode="video"
      facing="front"
      mirror
      videoQuality="1080p"
      // Stabilising crops the file but not the preview.
      videoStabilizationMode="off"
      onCameraReady={() => onCamera(view.current && phoneCamera(view.current))}
      onMountError={onError}
    />
  );
}

/** Stops the screen from turning until the returned function is called. A tablet may refuse. */
function holdOrientation(): () => void {
  const held = ScreenOrientation.getOrientationAsync()
    .then(orientation => ScreenOrientation.lockAsync(LOCKS[orientation]))
    .catch(() => {});
  return () => void held.then(ScreenOrientation.unlockAsync).catch(() => {});
}
