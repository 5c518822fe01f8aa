import assert from 'node:assert/strict';
import { test } from 'node:test';
import { introspectNativeFiles, readLibraryManifests } from './expoCli.mjs';
import { listAndroidViolations, listBundleViolations, listIosViolations } from './violations.mjs';

const { manifest, infoPlist, entitlements } = introspectNativeFiles();
const libraryManifests = await readLibraryManifests();

test("accepts the app's Android manifest", () => {
  assert.deepEqual(listAndroidViolations(manifest, libraryManifests), []);
});

test('reports a permission that a library adds', () => {
  const libraryManifest = { 'uses-permission': [{ $: { 'android:name': 'android.permission.CAMERA' } }] };

  assert.deepEqual(listAndroidViolations(manifest, [...libraryManifests, libraryManifest]), [
    'Unexpected Android permission: android.permission.CAMERA',
  ]);
});

test('reports a required permission that the app blocks', () => {
  const removal = { $: { 'android:name': 'android.permission.VIBRATE', 'tools:node': 'remove' } };
  const changedManifest = { ...manifest, 'uses-permission': [...manifest['uses-permission'], removal] };

  assert.deepEqual(listAndroidViolations(changedManifest, libraryManifests), [
    'Missing Android permission: android.permission.VIBRATE',
  ]);
});

test('reports an application element with default values', () => {
  assert.deepEqual(listAndroidViolations({ ...manifest, application: [{ $: {} }] }, libraryManifests), [
    'AndroidManifest.xml does not set android:allowBackup to false',
    'AndroidManifest.xml has no com.google.android.geo.API_KEY',
  ]);
});

test("accepts the app's Info.plist and entitlements", () => {
  assert.deepEqual(listIosViolations(infoPlist, entitlements), []);
});

test('reports a push entitlement', () => {
  assert.deepEqual(listIosViolations(infoPlist, { ...entitlements, 'aps-environment': 'production' }), [
    'Unexpected entitlement: aps-environment',
  ]);
});

for (const [overrides, expectedViolation] of [
  [{ NSCameraUsageDescription: 'Photos' }, 'Unexpected Info.plist key: NSCameraUsageDescription'],
  [{ UIBackgroundModes: ['location'] }, 'Info.plist sets UIBackgroundModes'],
  [{ NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } }, 'Info.plist sets NSAllowsArbitraryLoads'],
  [{ GMSApiKey: undefined }, 'Info.plist has no GMSApiKey'],
]) {
  test(`reports "${expectedViolation}"`, () => {
    assert.deepEqual(listIosViolations({ ...infoPlist, ...overrides }, entitlements), [expectedViolation]);
  });
}

for (const source of ['/dev/preview/index.js', '/test/support/setup.js', '/server/src/config.js']) {
  test(`reports ${source} in a bundle`, () => {
    assert.deepEqual(listBundleViolations('ios', ['/src/App.js', source]), [
      `The ios bundle contains ${source}`,
    ]);
  });
}

test("accepts a library's own dev directory", () => {
  assert.deepEqual(listBundleViolations('ios', ['/src/App.js', '/node_modules/library/dev/index.js']), []);
});

test('reports a source map with paths in another format', () => {
  assert.deepEqual(listBundleViolations('ios', ['src/App.js', 'dev/preview/index.js']), [
    'The ios source map does not list /src/App.js',
  ]);
});
