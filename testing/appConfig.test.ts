import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { test } from 'node:test';

// The config after every plugin has run, as a phone build would see it.
const output = execSync('npx expo config --type introspect --json', { env: { ...process.env, EXPO_OFFLINE: '1' } });
const { android, ios } = JSON.parse(output.toString())._internal.modResults;
const { manifest } = android.manifest;

const attributes = (elements, name: string) => (elements ?? []).map(({ $ }) => $[`android:${name}`]).filter(Boolean);

const typesFor = (action: string) =>
  manifest.application[0].activity[0]['intent-filter']
    .filter((filter) => attributes(filter.action, 'name').includes(`android.intent.action.${action}`))
    .flatMap((filter) => attributes(filter.data, 'mimeType'));

test('Android offers the app for Share and Open with, also where mail has mislabelled the file', () => {
  assert.deepEqual(typesFor('SEND'), ['application/json', 'application/octet-stream']);
  assert.deepEqual(typesFor('VIEW'), ['application/json', 'application/octet-stream']);
});

test('Android asks only for billing, the network and the haptic motor', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  assert.deepEqual(attributes(kept, 'name').sort(), [
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('iOS opens JSON documents as copies, and shares a group with the share extension', () => {
  assert.deepEqual(
    ios.infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes),
    ['public.json'],
  );
  assert.equal(ios.infoPlist.LSSupportsOpeningDocumentsInPlace, false);
  assert.deepEqual(ios.entitlements['com.apple.security.application-groups'], ['group.app.bbqcontestscoring']);
});

test('iOS asks for no permission beyond the one that the development launcher needs', () => {
  const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(prompts, ['NSLocalNetworkUsageDescription']);
  assert.match(ios.infoPlist.NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
});
