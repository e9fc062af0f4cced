import { Camera } from 'expo-camera';
import { requestPermissionsAsync } from 'expo-media-library';
import { Linking, Platform } from 'react-native';
import type { RecorderAccess } from './types';

/** From Android 11, any app may add to the library. */
const SAVES_FREELY = Platform.OS === 'android' && Platform.Version >= 30;

export const recorderAccess: RecorderAccess = {
  async requestCapture() {
    if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'capture';
    return (await Camera.requestMicrophonePermissionsAsync()).granted ? null : 'capture';
  },

  async requestSaving() {
    if (SAVES_FREELY) return null;
    const writeOnly = true;
    return (await requestPermissionsAsync(writeOnly)).granted ? null : 'library';
  },

  openSettings: () => void Linking.openSettings(),
};
