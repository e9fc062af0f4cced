import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import english from './plugins/locales/en.json';

const APP_ID = 'com.dancecompare.app';
const BLACK = '#000000';
const ICONS = './src/assets/icons';
const LANGUAGES = ['en', 'zh-Hans'];

const { CFBundleDisplayName: name, ...permissionTexts } = english.ios;

const config: ExpoConfig = {
  name,
  slug: 'dance-compare',
  version,
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: `${ICONS}/icon.png`,
  locales: Object.fromEntries(LANGUAGES.map(tag => [tag, `./plugins/locales/${tag}.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: permissionTexts,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: `${ICONS}/adaptive-icon.png`, backgroundColor: BLACK },
    allowBackup: false,
    permissions: ['com.android.vending.BILLING'],
    // Videos come through the system picker, which needs no permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  },
  web: {
    output: 'single',
    favicon: `${ICONS}/favicon.png`,
    themeColor: BLACK,
  },
  plugins: [
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-media-library', { granularPermissions: [], preventAutomaticLimitedAccessAlert: true }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    './plugins/withAndroidPrivacy',
  ],
};

export default config;
