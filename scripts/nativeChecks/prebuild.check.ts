import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './runExpo';

// A copy, so that the ios/ and android/ directories of a local development build are left alone.
const projectDirectory = mkdtempSync(join(tmpdir(), 'sheetlark-prebuild-'));

function readProjectFile(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readInfoPlist(): ReturnType<typeof plist.parse> {
  return plist.parse(readProjectFile('ios/Sheetlark/Info.plist'));
}

function readManifest(sourceSet: 'main' | 'release'): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    join(projectDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`),
  );
}

/** Returns the permissions that the main and release manifests request and remove. */
async function listReleasePermissions(): Promise<{ requestedNames: string[]; removedNames: string[] }> {
  const manifests = [await readManifest('main'), await readManifest('release')];
  const entries = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((entry) => entry.$);
  const removedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const requestedNames = entries
    .map((entry) => entry['android:name'])
    .filter((name) => !removedNames.includes(name));
  return { requestedNames, removedNames };
}

before(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], projectDirectory);
});
after(() => rmSync(projectDirectory, { recursive: true, force: true }));

test('the iOS app targets iPhone and iPad', () => {
  assert.match(readProjectFile('ios/Sheetlark.xcodeproj/project.pbxproj'), /TARGETED_DEVICE_FAMILY = "1,2"/);
  assert.equal(readInfoPlist()['UISupportedInterfaceOrientations~ipad'].length, 4);
});

test('the iOS app uses the scene life cycle, which the iOS 27 SDK requires at launch', () => {
  const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;
  const [sceneConfiguration] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(sceneConfiguration.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(readProjectFile('ios/Sheetlark/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
});

test('the iOS app explains the camera and does not ask for the microphone', () => {
  const infoPlist = readInfoPlist();
  assert.match(infoPlist.NSCameraUsageDescription, /photo of your worksheet/);
  assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
});

test('an iOS device backup includes the records', () => {
  assert.equal(readInfoPlist().RCTAsyncStorageExcludeFromBackup, false);
});

test('iOS pins googleapis.com and its subdomains to an all-zero digest', () => {
  const pinnedDomain = readInfoPlist().NSAppTransportSecurity.NSPinnedDomains['googleapis.com'];
  const [{ 'SPKI-SHA256-BASE64': digest }] = pinnedDomain.NSPinnedLeafIdentities;
  assert.equal(pinnedDomain.NSIncludesSubdomains, true);
  assert.deepEqual(Buffer.from(digest, 'base64'), Buffer.alloc(32));
});

test('the Android release manifest requests only the camera and vibration', async () => {
  const { requestedNames } = await listReleasePermissions();
  assert.deepEqual(requestedNames.sort(), ['android.permission.CAMERA', 'android.permission.VIBRATE']);
});

test('the Android release manifest removes the permissions that libraries add', async () => {
  const { removedNames } = await listReleasePermissions();
  const expectedNames = [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ];
  assert.deepEqual(
    removedNames.sort(),
    expectedNames.map((name) => `android.permission.${name}`),
  );
});

test('Android backup is off', async () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest('main'));
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('the Android app installs without a camera', async () => {
  const { manifest } = await readManifest('main');
  const cameraFeature = manifest['uses-feature']?.find(
    ({ $ }) => $['android:name'] === 'android.hardware.camera',
  );
  assert.equal(cameraFeature?.$['android:required'], 'false');
});

test('the 6 MiB cap on the Android database is lifted', () => {
  assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=10240$/m);
});

test('a right-to-left locale does not mirror the page coordinates', () => {
  assert.equal(readInfoPlist().ExpoLocalization_supportsRTL, false);
  assert.match(
    readProjectFile('android/app/src/main/res/values/strings.xml'),
    /"ExpoLocalization_supportsRTL"[^>]*>false</,
  );
});
