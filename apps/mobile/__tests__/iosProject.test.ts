import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parse as parsePlist } from 'plist';

import { name as componentName } from '../app.json';
import { readText, readXml, resolvePath } from './projectFiles';

const xcode = require('xcode');

const CATALOG = 'ios/Kotoha/Images.xcassets';

const infoPlist = parsePlist(readText('ios/Kotoha/Info.plist'));
const project = xcode.project(resolvePath('ios/Kotoha.xcodeproj/project.pbxproj')).parseSync();

/** The parser stores each object's comment beside it as a string. */
function getProjectObjects(sectionName: string) {
  const section = project.hash.project.objects[sectionName];
  return Object.keys(section)
    .filter((id) => !id.endsWith('_comment'))
    .map((id) => section[id]);
}

describe('Info.plist', () => {
  test.each([
    ['CFBundleDisplayName', '言叶日语'],
    ['CFBundleDevelopmentRegion', 'zh-Hans'],
    ['NSAppTransportSecurity.NSAllowsArbitraryLoads', false],
    ['UIBackgroundModes', ['audio']],
    ['UILaunchStoryboardName', 'BootSplash'],
    ['UISupportedInterfaceOrientations', ['UIInterfaceOrientationPortrait']],
  ])('sets %s to %j', (key, expected) => {
    expect(infoPlist).toHaveProperty(key, expected);
  });

  test('names the scene delegate of the installed Expo', () => {
    expect(infoPlist).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication',
      [expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' })],
    );
    expect(readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
      '@objc(EXExpoAppSceneDelegate)',
    );
  });

  test('asks for no protected resource', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });
});

test('the privacy manifest declares no tracking', () => {
  const privacyManifest = parsePlist(readText('ios/Kotoha/PrivacyInfo.xcprivacy'));
  expect(privacyManifest).toHaveProperty('NSPrivacyTracking', false);
});

describe('Xcode project', () => {
  test.each([
    ['IPHONEOS_DEPLOYMENT_TARGET', '16.4'],
    ['PRODUCT_BUNDLE_IDENTIFIER', '"com.kotoha.app"'],
    ['SWIFT_OBJC_BRIDGING_HEADER', '"Kotoha/Kotoha-Bridging-Header.h"'],
  ])('sets %s to %s', (name, expected) => {
    const values = getProjectObjects('XCBuildConfiguration').flatMap(
      ({ buildSettings }) => buildSettings[name] ?? [],
    );
    expect(new Set(values.map(String))).toEqual(new Set([expected]));
  });

  test('references only source files that exist', () => {
    const missingPaths = getProjectObjects('PBXFileReference')
      .map((reference) => reference.path.replaceAll('"', ''))
      .filter((file) => file.startsWith('Kotoha/') && !existsSync(resolvePath(`ios/${file}`)));
    expect(missingPaths).toEqual([]);
  });

  test('bundles the splash screen, the icons and the privacy manifest', () => {
    expect(getProjectObjects('PBXResourcesBuildPhase')[0].files).toMatchObject([
      { comment: 'BootSplash.storyboard in Resources' },
      { comment: 'Images.xcassets in Resources' },
      { comment: 'PrivacyInfo.xcprivacy in Resources' },
    ]);
  });

  test('runs the API_URL check', () => {
    expect(getProjectObjects('PBXNativeTarget')[0].buildPhases).toContainEqual(
      expect.objectContaining({ comment: 'Check API_URL' }),
    );
  });
});

describe('AppDelegate', () => {
  const source = readText('ios/Kotoha/AppDelegate.swift');

  test('renders the component that the entries register', () => {
    expect(source).toContain(`reactNativeFactoryModuleName = "${componentName}"`);
  });

  test('loads the device development entry from Metro', () => {
    expect(source).toContain('forBundleRoot: "dev/index.device"');
  });
});

describe('asset catalog', () => {
  test.each(['AppIcon.appiconset', 'BootSplashLogo.imageset'])('%s has its images', (setName) => {
    const images: { filename: string }[] = JSON.parse(
      readText(`${CATALOG}/${setName}/Contents.json`),
    ).images;
    const missingImages = images.filter(
      ({ filename }) => !existsSync(resolvePath(`${CATALOG}/${setName}/${filename}`)),
    );
    expect(missingImages).toEqual([]);
  });

  test('has an App Store icon of 1024 pixels without an alpha channel', () => {
    const png = readFileSync(resolvePath(`${CATALOG}/AppIcon.appiconset/icon.png`));
    // Fields of the IHDR chunk; colour type 2 is RGB.
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    };
    expect(header).toEqual({ width: 1024, height: 1024, colorType: 2 });
  });

  test('has the logo and the colour that the splash screen uses', () => {
    const { image, namedColor } = readXml('ios/Kotoha/BootSplash.storyboard').document.resources;
    expect(existsSync(resolvePath(`${CATALOG}/${image.name}.imageset`))).toBe(true);
    expect(existsSync(resolvePath(`${CATALOG}/${namedColor.name}.colorset`))).toBe(true);
  });
});

describe('check-api-url.sh', () => {
  function runCheck(configuration: string, generatedHeader: string) {
    const buildDirectory = mkdtempSync(path.join(tmpdir(), 'kotoha-build-'));
    writeFileSync(path.join(buildDirectory, 'GeneratedInfoPlistDotEnv.h'), generatedHeader);
    const result = spawnSync('sh', [resolvePath('ios/check-api-url.sh')], {
      encoding: 'utf8',
      env: { ...process.env, BUILD_DIR: buildDirectory, CONFIGURATION: configuration },
    });
    rmSync(buildDirectory, { recursive: true });
    return result;
  }

  test.each([
    ['Debug', '#define API_URL  http://localhost:8000'],
    ['Release', '#define API_URL  https://api.example.com\n#define BUGSNAG_API_KEY  '],
  ])('passes a %s build with %j', (configuration, generatedHeader) => {
    expect(runCheck(configuration, generatedHeader).status).toBe(0);
  });

  test.each(['', '#define API_URL  ', '#define API_URL  http://api.example.com'])(
    'fails a Release build with %j',
    (generatedHeader) => {
      expect(runCheck('Release', generatedHeader)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('error: API_URL must be an https:// URL'),
      });
    },
  );
});
