// A stand-in for expo-camera, shaped after its Swift and Kotlin. It writes to the fake phone's files.

import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { View } from 'react-native';
import { addVideo } from './fakePhoneMedia';

/** A stop that comes this soon after `recordAsync` finds nothing to stop yet. */
const START_MS = 200;

export const camera = {
  granted: { camera: true, microphone: true },
  /** Makes a recording fail at its end, and leave its partial file behind. */
  failure: null as Error | null,
  recordings: 0,
  /** Ends the recording under way, as the system may. Null when there is none. */
  finish: null as (() => void) | null,
};

export const Camera = {
  requestCameraPermissionsAsync: async () => ({ granted: camera.granted.camera }),
  requestMicrophonePermissionsAsync: async () => ({ granted: camera.granted.microphone }),
};

export function CameraView({ ref, ...props }: { ref: Ref<unknown>; onCameraReady(): void }) {
  const recording = useRef({ startedAt: 0, reject(_error: Error) {} });

  useImperativeHandle(ref, () => ({
    recordAsync: () =>
      new Promise((resolve, reject) => {
        const uri = addVideo(`file:///cache/Camera/${++camera.recordings}.mov`);
        recording.current = { startedAt: Date.now(), reject };
        camera.finish = () => {
          camera.finish = null;
          if (camera.failure) reject(camera.failure);
          else resolve({ uri });
        };
      }),
    stopRecording() {
      if (Date.now() - recording.current.startedAt >= START_MS) camera.finish?.();
    },
  }));

  useEffect(() => {
    const opening = setTimeout(props.onCameraReady, 100);
    return () => {
      clearTimeout(opening);
      recording.current.reject(new Error('Camera unmounted during recording'));
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera opens once
  }, []);

  return <View testID="camera" {...props} />;
}
