// Stand-ins for every native part of the app. Import this before the app's own modules.

import 'react-native-gesture-handler/jestSetup';

export const photos = { granted: true };

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('expo-video', () => jest.requireActual('./fakeVideo'));
jest.mock('expo-sqlite', () => jest.requireActual('./realSqlite'));
jest.mock('expo-file-system', () => jest.requireActual('./fakePhoneMedia').fileSystem);
jest.mock('../../modules/video-decoder', () => jest.requireActual('./fakePhoneMedia').native);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('@callstack/liquid-glass', () => ({ isLiquidGlassSupported: false }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: async () => ({ ...jest.requireActual('./phoneMocks').photos }),
  Asset: class {
    file: string;
    constructor(id: string) {
      this.file = id.replace('ph://', jest.requireActual('./fakePhoneMedia').PHOTOS_FOLDER);
    }
    async getUri() {
      if (jest.requireActual('./fakePhoneMedia').files.has(this.file)) return this.file;
      throw new Error('Asset not found');
    }
    getMediaSubtypes() {
      return this.getUri().then(() => []);
    }
  },
}));
