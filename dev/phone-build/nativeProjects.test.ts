import {cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../scripts/environment';
import {PRODUCTION_SETTINGS, runExpo} from './runExpo';

const PREBUILD_TIMEOUT_MS = 300_000;
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'src/assets'];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Hedgerow/Info.plist';

const copyDirectory = mkdtempSync(path.join(tmpdir(), 'hedgerow-prebuild-'));

function readOutput(name) {
  return readFileSync(path.join(copyDirectory, name), 'utf8');
}

beforeAll(() => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], copyDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(copyDirectory, {recursive: true}));

describe('Android', () => {
  test.each([
    'INTERNET',
    'CAMERA',
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ])('declares the %s permission', permission => {
    expect(readOutput(MANIFEST)).toContain(
      `<uses-permission android:name="android.permission.${permission}"/>`,
    );
  });

  test('has the Google Maps key', () => {
    expect(readOutput(MANIFEST)).toContain(
      `android:name="com.google.android.geo.API_KEY" android:value="${PRODUCTION_SETTINGS.GOOGLE_MAPS_ANDROID_KEY}"`,
    );
  });

  test("has an icon for the tracking service's notification", () => {
    expect(readOutput(MANIFEST)).toContain(
      'android:name="expo.modules.location.foreground_service_icon"',
    );
  });

  test('opens hedgerow:// links', () => {
    expect(readOutput(MANIFEST)).toContain('android:scheme="hedgerow"');
  });

  test('keeps user data out of system backups', () => {
    expect(readOutput(MANIFEST)).toContain('android:allowBackup="false"');
  });

  test("overrides a library's allowBackup in the manifest merge", () => {
    expect(readOutput(MANIFEST)).toMatch(
      /<application [^>]*tools:replace="android:allowBackup"/,
    );
  });

  test.each([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
  ])('removes the unused %s permission', permission => {
    expect(readOutput(MANIFEST)).toMatch(
      new RegExp(`permission\\.${permission}"[^>]*tools:node="remove"`),
    );
  });

  test('allows cleartext HTTP in debug builds only', () => {
    expect(readOutput(MANIFEST)).not.toContain('usesCleartextTraffic');
    expect(readOutput('android/app/src/debug/AndroidManifest.xml')).toContain(
      'android:usesCleartextTraffic="true"',
    );
  });

  test('keeps the left-to-right layout', () => {
    expect(readOutput('android/app/src/main/res/values/strings.xml')).toMatch(
      /name="ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });
});

describe('iOS', () => {
  test.each([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
  ])('explains %s in words other than the default', key => {
    expect(readOutput(INFO_PLIST)).toMatch(
      new RegExp(`<key>${key}</key>\\s*<string>(?!Allow \\$)\\w`),
    );
  });

  test('receives locations in the background', () => {
    expect(readOutput(INFO_PLIST)).toMatch(
      /<key>UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>location</,
    );
  });

  test.each(['NSAllowsArbitraryLoads', 'NSAllowsLocalNetworking'])(
    'allows no cleartext HTTP through %s',
    key => {
      expect(readOutput(INFO_PLIST)).toMatch(
        new RegExp(`<key>${key}</key>\\s*<false/>`),
      );
    },
  );

  test('starts Google Maps with its key', () => {
    expect(readOutput('ios/Hedgerow/AppDelegate.swift')).toContain(
      `GMSServices.provideAPIKey("${PRODUCTION_SETTINGS.GOOGLE_MAPS_IOS_KEY}")`,
    );
  });

  test('opens hedgerow:// links', () => {
    expect(readOutput(INFO_PLIST)).toContain('<string>hedgerow</string>');
  });
});
