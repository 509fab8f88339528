import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { REPOSITORY_ROOT } from '../../dev/environment/paths';
import { EXPO_ENVIRONMENT } from '../../dev/environment/web-apps';
import { DATA_DIRECTORY_NAME } from '../../phone/src/platform/data-directory';

const PREBUILD_TIMEOUT_MS = 180_000;
const LOCAL_ENTRIES = ['ios', 'android', 'dist', 'node_modules', '.expo', '.build', '.env'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Glazeday/Info.plist';
const XCODE_PROJECT_PATH = 'ios/Glazeday.xcodeproj/project.pbxproj';
const SETTINGS = {
  GLAZEDAY_IOS_BUNDLE_ID: 'example.lindner.ios',
  GLAZEDAY_ANDROID_PACKAGE: 'example.lindner.android',
  GLAZEDAY_APPLE_TEAM_ID: 'TEAM123456',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-glazeday',
};

let workspaceDirectory;
let projectDirectory;

function runPrebuild(settings) {
  return execa('expo', ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    preferLocal: true,
    env: { ...EXPO_ENVIRONMENT, EXPO_NO_DOTENV: '1', CI: '1', ...settings },
  });
}

function readOutput(relativePath) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(async () => {
  const phoneDirectory = path.join(REPOSITORY_ROOT, 'phone');
  workspaceDirectory = await mkdtemp(path.join(tmpdir(), 'glazeday-prebuild-'));
  projectDirectory = path.join(workspaceDirectory, 'phone');
  await cp(phoneDirectory, projectDirectory, {
    recursive: true,
    filter: (source) => !LOCAL_ENTRIES.includes(path.basename(source)),
  });
  for (const name of ['node_modules', 'tsconfig.base.json']) {
    await symlink(path.join(REPOSITORY_ROOT, name), path.join(workspaceDirectory, name));
  }
  await runPrebuild(SETTINGS);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(workspaceDirectory, { recursive: true, force: true }));

test(
  'a missing setting fails the build with its name',
  { timeout: PREBUILD_TIMEOUT_MS },
  async () => {
    await expect(runPrebuild({ ...SETTINGS, EXPO_PUBLIC_FIREBASE_PROJECT_ID: '' })).rejects.toThrow(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set',
    );
  },
);

describe('the Android project', () => {
  test('compiles SQLCipher', async () => {
    expect(await readOutput('android/gradle.properties')).toContain(
      'expo.sqlite.useSQLCipher=true',
    );
  });

  test('turns backups off', async () => {
    expect(await readOutput(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test('excludes its data from a device-to-device transfer', async () => {
    const rules = await readOutput('android/app/src/main/res/xml/data_extraction_rules.xml');
    const [, transferRules] = rules.split('<device-transfer>');

    expect(await readOutput(MANIFEST_PATH)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    expect(transferRules).toContain('<exclude domain="file" path="." />');
    expect(transferRules).toContain('<exclude domain="sharedpref" path="." />');
  });

  test('forbids cleartext traffic', async () => {
    expect(await readOutput(MANIFEST_PATH)).toContain('android:usesCleartextTraffic="false"');
  });

  test('requests only the permissions that the app uses', async () => {
    const elements = (await readOutput(MANIFEST_PATH)).match(/<uses-permission [^>]+>/g);
    const requestedNames = elements
      .filter((element) => !element.includes('tools:node="remove"'))
      .map((element) => element.match(/android\.permission\.(\w+)/)[1]);

    expect(requestedNames).toEqual(['INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  });

  test.for(['ACCESS_WIFI_STATE', 'READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'USE_BIOMETRIC'])(
    'removes %s, which a library would add',
    async (name) => {
      expect(await readOutput(MANIFEST_PATH)).toMatch(
        new RegExp(`${name}"[^>]*tools:node="remove"`),
      );
    },
  );

  test('limits the storage permission to Android 9 and earlier', async () => {
    expect(await readOutput(MANIFEST_PATH)).toContain(
      'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"',
    );
  });
});

describe('the iOS project', () => {
  test('compiles SQLCipher', async () => {
    const properties = JSON.parse(await readOutput('ios/Podfile.properties.json'));

    expect(properties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  test('excludes the data directory from backups before JavaScript starts', async () => {
    expect(await readOutput('ios/Glazeday/AppDelegate.swift')).toMatch(
      new RegExp(`"${DATA_DIRECTORY_NAME}".*isExcludedFromBackup = true.*startReactNative`, 's'),
    );
  });

  test('forbids cleartext traffic', async () => {
    const [transportSecurity] = (await readOutput(INFO_PLIST_PATH)).match(
      /NSAppTransportSecurity.*?<\/dict>/s,
    );

    expect(transportSecurity).not.toContain('<true/>');
  });

  test('declares only the camera and the photo library in a release build', async () => {
    // Expo applies the development client's plugin wherever that package is installed.
    expect(await readOutput(XCODE_PROJECT_PATH)).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
    expect((await readOutput(INFO_PLIST_PATH)).match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('explains the camera in English and German', async () => {
    expect(await readOutput(INFO_PLIST_PATH)).toContain('to photograph damage and finished work');
    expect(await readOutput('ios/Glazeday/Supporting/de.lproj/InfoPlist.strings')).toContain(
      'Glazeday nutzt die Kamera',
    );
  });

  test('embeds the watch app under the configured bundle id and team', async () => {
    const project = await readOutput(XCODE_PROJECT_PATH);

    expect(project).toContain('GlazedayWatch.app in Embed Watch Content');
    expect(project).toContain('WKCompanionAppBundleIdentifier = example.lindner.ios;');
    expect(project).toContain('DEVELOPMENT_TEAM = TEAM123456;');
  });
});
