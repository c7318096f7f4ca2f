import { readdirSync } from 'node:fs';
import path from 'node:path';

import { name as componentName } from '../app.json';
import { readText, readXml, resolvePath } from './projectFiles';

const RESOURCES = 'android/app/src/main/res';
const SOURCES = 'android/app/src/main/java/com/kotoha/app';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const { manifest } = readXml(MANIFEST_PATH);
const resourcePaths = readdirSync(resolvePath(RESOURCES), { recursive: true, encoding: 'utf8' });
const xmlPaths = resourcePaths.filter((resourcePath) => resourcePath.endsWith('.xml'));

function getPermissionNames(mergeRule?: 'remove') {
  const permissions: { name: string; node?: string }[] = manifest['uses-permission'];
  return permissions
    .filter(({ node }) => node === mergeRule)
    .map(({ name }) => name.replace('android.permission.', ''));
}

function readValues(type: string, directory = 'values') {
  const entries = [readXml(`${RESOURCES}/${directory}/${type}s.xml`).resources[type]].flat();
  return Object.fromEntries(entries.map((entry) => [entry.name, entry['#text']]));
}

describe('manifest', () => {
  test('requests only network, notification and alarm permissions', () => {
    expect(getPermissionNames()).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
    ]);
  });

  test('removes the unused permissions of libraries', () => {
    expect(getPermissionNames('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'ACCESS_WIFI_STATE',
    ]);
  });

  test('makes speech engines visible', () => {
    expect(manifest.queries.intent.action.name).toBe('android.intent.action.TTS_SERVICE');
  });

  test('makes vendor power managers visible', () => {
    expect(manifest.queries.package).toContainEqual({ name: 'com.miui.securitycenter' });
  });

  test('disables backup and leaves cleartext traffic to the build type', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      usesCleartextTraffic: '${usesCleartextTraffic}',
    });
  });

  test('launches in portrait with the splash theme', () => {
    expect(manifest.application.activity).toMatchObject({
      screenOrientation: 'portrait',
      theme: '@style/BootTheme',
    });
  });
});

describe('resources', () => {
  test.each(xmlPaths)('%s is well-formed', (xmlPath) => {
    expect(() => readXml(`${RESOURCES}/${xmlPath}`)).not.toThrow();
  });

  test('define everything that the manifest, the themes and the launcher icon reference', () => {
    const definitions = [
      ...resourcePaths.map((file) => `@${file.match(/^[a-z]+/)}/${path.parse(file).name}`),
      ...['color', 'string', 'style'].flatMap((type) =>
        Object.keys(readValues(type)).map((name) => `@${type}/${name}`),
      ),
    ];
    const references = [
      MANIFEST_PATH,
      `${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`,
      `${RESOURCES}/values/drawables.xml`,
      `${RESOURCES}/values/styles.xml`,
    ].flatMap((file) => readText(file).match(/@\w+\/\w+/g));
    expect(definitions).toEqual(expect.arrayContaining(references));
  });

  test('name the app and the playback channels in Chinese', () => {
    expect(readValues('string')).toMatchObject({
      app_name: '言叶日语',
      playback_channel_name: '正在播放',
      rntp_temporary_channel_name: '准备播放',
    });
  });

  test.each([
    ['values', '#FFFFFF'],
    ['values-night', '#161719'],
  ])('set the splash background in %s to %s', (directory, expected) => {
    expect(readValues('color', directory).app_background).toBe(expected);
  });
});

describe('build', () => {
  test.each([
    'newArchEnabled=true',
    'edgeToEdgeEnabled=true',
    'react.includeJitpackRepository=true',
  ])('sets %s', (property) => {
    expect(readText('android/gradle.properties').split('\n')).toContain(property);
  });

  test.each([
    ['settings.gradle', 'node_modules/@react-native/gradle-plugin'],
    ['settings.gradle', 'node_modules/expo-modules-autolinking/android/expo-gradle-plugin'],
    ['build.gradle', 'node_modules/@notifee/react-native/android/libs'],
  ])('%s refers to the installed %s', (fileName, directory) => {
    expect(readText(`android/${fileName}`)).toContain(`../${directory}"`);
    expect(readdirSync(resolvePath(directory))).not.toEqual([]);
  });

  test('renders the component that the entries register', () => {
    expect(readText(`${SOURCES}/MainActivity.kt`)).toContain(`String = "${componentName}"`);
  });

  test('keeps the Activity when the back key leaves the app', () => {
    expect(readText(`${SOURCES}/MainActivity.kt`)).toMatch(
      /invokeDefaultOnBackPressed\(\) \{\s+moveTaskToBack\(true\)\s+\}/,
    );
  });

  test('loads the device development entry from Metro', () => {
    expect(readText(`${SOURCES}/MainApplication.kt`)).toContain(
      'jsMainModulePath = "dev/index.device"',
    );
  });
});

// JapaneseText.kt sets the locale on a TextView, and a recycled view would keep that locale.
test.each(['enablePreparedTextLayout', 'enableViewRecycling'])(
  'the installed React Native has %s off',
  (flagName) => {
    const defaults = readText(
      'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/internal/featureflags/ReactNativeFeatureFlagsDefaults.kt',
    );
    expect(defaults).toContain(`fun ${flagName}(): Boolean = false`);
  },
);
