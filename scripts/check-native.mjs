// Checks what can be checked of the phone builds without Xcode, the Android SDK or a network.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

const require = createRequire(import.meta.url);
const { XML } = require('expo/config-plugins');
const { dependencies } = require('../package.json');

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'modules', 'plugins', 'src/assets/icons'];
const LANGUAGES = ['en', 'zh-Hans'];
const ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];
const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const project = mkdtempSync(join(tmpdir(), 'check-native-'));
const read = (...path) => readFileSync(join(project, ...path), 'utf8');
const readXml = (...path) => XML.parseXMLAsync(read(...path));
const localModules = readdirSync(join(ROOT, 'modules'));

function runScript(script, ...args) {
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd: project,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** The parser marks what it cannot place, and stands in for a missing token with an empty one. */
function brokenNodes(node) {
  const isMissing = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissing ? [node] : node.children().flatMap(brokenNodes);
}

function checkSyntax() {
  registerDynamicLanguage({ kotlin, swift });
  const grammars = { '.kt': 'kotlin', '.swift': 'swift' };
  const errors = readdirSync(join(ROOT, 'modules'), { recursive: true }).flatMap(file => {
    const grammar = grammars[extname(file)];
    if (!grammar) return [];
    const tree = parse(grammar, readFileSync(join(ROOT, 'modules', file), 'utf8')).root();
    return brokenNodes(tree).map(node => `modules/${file}:${node.range().start.line + 1}`);
  });
  assert.deepEqual(errors, [], 'Swift or Kotlin does not parse');
}

function prebuild() {
  for (const path of PREBUILD_INPUTS)
    cpSync(join(ROOT, path), join(project, path), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  const template = join(ROOT, 'node_modules/expo/template.tgz');
  runScript('expo/bin/cli', 'prebuild', '--no-install', '--template', template);
}

/** Every local module, and every dependency that has code for the platform, must be linked. */
function checkAutolinking(platform) {
  const autolink = command =>
    JSON.parse(runScript('expo/bin/autolinking', command, '--json', '--platform', platform));
  const linked = [
    ...autolink('resolve').modules.map(module => module.packageName),
    ...Object.keys(autolink('react-native-config').dependencies),
  ];
  const libraries = Object.keys(dependencies).filter(
    name => name !== 'react-native' && existsSync(join(ROOT, 'node_modules', name, platform)),
  );
  const unlinked = [...localModules, ...libraries].filter(name => !linked.includes(name));
  // Android has the system's document picker, so package.json leaves the image picker out there.
  const unused = platform === 'android' ? ['react-native-image-picker'] : [];
  assert.deepEqual(unlinked, unused, `Autolinking misses these on ${platform}`);
}

/** Merges permissions as Gradle does for a release, from every manifest that is not on Maven. */
async function checkAndroidPermissions() {
  const manifests = [
    'android/app/src/main/AndroidManifest.xml',
    'android/app/src/release/AndroidManifest.xml',
    ...[
      ...localModules.map(name => `modules/${name}`),
      ...Object.keys(dependencies).map(name => `node_modules/${name}`),
    ]
      .map(folder => `${folder}/android/src/main/AndroidManifest.xml`)
      .filter(path => existsSync(join(project, path))),
  ];
  const parsed = await Promise.all(manifests.map(path => readXml(path)));
  const entries = parsed
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const names = list => new Set(list.map(entry => entry['android:name']));
  const removed = names(entries.filter(entry => entry['tools:node'] === 'remove'));
  assert.deepEqual(
    [...names(entries)].filter(name => !removed.has(name)).sort(),
    ANDROID_PERMISSIONS,
  );
  const [main] = parsed;
  const internet = main.manifest['uses-permission'].find(({ $ }) =>
    $['android:name'].endsWith('.INTERNET'),
  );
  assert.equal(internet.$['tools:node'], undefined, 'Development builds must reach Metro');
}

async function checkAndroidPrivacy() {
  const { manifest } = await readXml('android/app/src/main/AndroidManifest.xml');
  const [{ $: application }] = manifest.application;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = await readXml('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const way of ['cloud-backup', 'device-transfer']) {
    const excluded = rules['data-extraction-rules'][way][0].exclude.map(({ $ }) => $.domain);
    for (const domain of ['root', 'file', 'database', 'sharedpref']) {
      assert.ok(excluded.includes(domain), `${way} must exclude ${domain}`);
    }
  }
  for (const scanner of ['barcode', 'document']) {
    assert.ok(
      read('android/gradle.properties').includes(`expo.camera.${scanner}-scanner-enabled=false`),
    );
  }
}

function checkIosPermissions() {
  const target = 'ios/DanceCompare';
  const asked = text => [...new Set(text.match(/NS\w+UsageDescription/g))].sort();
  // The development launcher's build phase takes its own key out of a release.
  const released = asked(read(target, 'Info.plist')).filter(
    key => key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(released, IOS_PERMISSIONS);
  assert.doesNotMatch(
    read(target, 'Info.plist'),
    /Allow \$\(PRODUCT_NAME\)/,
    'A library’s stock text is left',
  );
  for (const language of LANGUAGES) {
    assert.deepEqual(
      asked(read(target, `Supporting/${language}.lproj/InfoPlist.strings`)),
      IOS_PERMISSIONS,
    );
  }
}

try {
  checkSyntax();
  prebuild();
  checkAutolinking('ios');
  checkAutolinking('android');
  await checkAndroidPermissions();
  await checkAndroidPrivacy();
  checkIosPermissions();
  console.log('Syntax, prebuild, autolinking, permissions and backup rules are in order.');
} finally {
  rmSync(project, { recursive: true, force: true });
}
