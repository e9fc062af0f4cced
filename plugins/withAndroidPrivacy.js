const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  XML,
} = require('expo/config-plugins');

/** Development builds need these to reach Metro and to show errors. */
const DEVELOPMENT_ONLY = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];
const DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const excludeAll = { exclude: DATA_DOMAINS.map(domain => ({ $: { domain, path: '.' } })) };

const FILES = {
  // Gradle merges this into release builds only, so no build can forget a switch.
  'release/AndroidManifest.xml': {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': DEVELOPMENT_ONLY.map(name => ({
        $: { 'android:name': name, 'tools:node': 'remove' },
      })),
    },
  },
  // From Android 12, allowBackup no longer stops a transfer to another device.
  'main/res/xml/data_extraction_rules.xml': {
    'data-extraction-rules': { 'cloud-backup': excludeAll, 'device-transfer': excludeAll },
  },
};

async function writeFiles(config) {
  for (const [name, xml] of Object.entries(FILES)) {
    const path = join(config.modRequest.platformProjectRoot, 'app/src', name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, XML.format(xml));
  }
  return config;
}

function editManifest(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** expo-camera's document scanner brings ML Kit, which reports to Google. */
function dropDocumentScanner(config) {
  config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    config.modResults,
    'expo.camera.document-scanner-enabled',
    'false',
  );
  return config;
}

/** Keeps an Android release off the network, and its data on the device. */
module.exports = function withAndroidPrivacy(config) {
  config = withDangerousMod(config, ['android', writeFiles]);
  config = withAndroidManifest(config, editManifest);
  return withGradleProperties(config, dropDocumentScanner);
};
