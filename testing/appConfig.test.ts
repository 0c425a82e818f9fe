import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';

import plist from '@expo/plist';
import { getConfig } from 'expo/config';
import { XML } from 'expo/config-plugins';

const project = mkdtempSync(join(tmpdir(), 'bbq-prebuild-'));

const read = (file: string) => readFileSync(join(project, file), 'utf8');

const IOS_APP = 'ios/BBQContestScoring';
const ANDROID_APP = 'android/app/src/main';
const ACTIVITY = `${ANDROID_APP}/java/app/bbqcontestscoring/MainActivity.kt`;

/** The template comes inside the expo package, so this needs no network and no SDK. */
const prebuild = () =>
  execSync('npx expo prebuild --no-install --no-clean', {
    cwd: project,
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });

let manifest, infoPlist;

before(async () => {
  for (const source of ['package.json', 'app.json', 'app.config.js', 'assets', 'plugins']) {
    cpSync(source, join(project, source), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  prebuild();
  ({ manifest } = await XML.parseXMLAsync(read(`${ANDROID_APP}/AndroidManifest.xml`)));
  infoPlist = plist.parse(read(`${IOS_APP}/Info.plist`));
});

after(() => rmSync(project, { recursive: true }));

const attributes = (elements, name: string) => (elements ?? []).map(({ $ }) => $[`android:${name}`]).filter(Boolean);

const typesFor = (action: string) =>
  manifest.application[0].activity[0]['intent-filter']
    .filter((filter) => attributes(filter.action, 'name').includes(`android.intent.action.${action}`))
    .flatMap((filter) => attributes(filter.data, 'mimeType'));

test('Android offers the app for Share and Open with, also where mail has mislabelled the file', () => {
  assert.deepEqual(typesFor('SEND'), ['application/json', 'application/octet-stream']);
  assert.deepEqual(typesFor('VIEW'), ['application/json', 'application/octet-stream']);
});

test('Android asks only for billing, the camera, the network and the haptic motor', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  assert.deepEqual(attributes(kept, 'name').sort(), [
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('iOS opens JSON documents as copies, and shares a group with the share extension', () => {
  assert.deepEqual(
    infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes),
    ['public.json'],
  );
  assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
  for (const file of [`${IOS_APP}/BBQContestScoring`, 'ios/expo-sharing-extension/expo-sharing-extension']) {
    const entitlements = plist.parse(read(`${file}.entitlements`));
    assert.deepEqual(entitlements['com.apple.security.application-groups'], ['group.app.bbqcontestscoring']);
  }
});

test('iOS asks for no permission beyond the camera and the one that the development launcher needs', () => {
  const prompts = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(prompts, ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  assert.match(infoPlist.NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
});

test('iOS declares a scene, and leaves starting the app to it', () => {
  const { UIWindowSceneSessionRoleApplication: scenes } = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
  assert.deepEqual(
    scenes.map((scene) => scene.UISceneDelegateClassName),
    ['EXExpoAppSceneDelegate'],
  );
  const delegate = read(`${IOS_APP}/AppDelegate.swift`);
  assert.match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/);
});

test('Android has one activity for every file, which forgets an old intent before anything reads it', () => {
  assert.deepEqual(attributes(manifest.application[0].activity, 'launchMode'), ['singleTask']);
  const activity = read(ACTIVITY);
  assert.match(activity, /fun onCreate.*LAUNCHED_FROM_HISTORY.*ACTION_MAIN.*super\.onCreate/s);
  assert.match(activity, /fun onNewIntent\(.*\{\s+setIntent\(intent\)\s+super\.onNewIntent\(intent\)/);
});

test("the system's backup is left on, as the docs say", () => {
  assert.deepEqual(attributes(manifest.application, 'allowBackup'), ['true']);
});

test('generating the projects again leaves the activity as it was', () => {
  const first = read(ACTIVITY);
  prebuild();
  assert.equal(read(ACTIVITY), first);
});

test("a phone build does not get the browser's relative addresses", () => {
  assert.equal(getConfig(project).exp.experiments?.baseUrl, undefined);
});
