const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
];
const EXPECTED_USAGE_DESCRIPTIONS = ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'];
const EXPECTED_ENTITLEMENTS = ['com.apple.developer.usernotifications.time-sensitive'];

const ANDROID_MAP_KEY_NAME = 'com.google.android.geo.API_KEY';
const PERMISSION_ELEMENT_NAMES = ['uses-permission', 'uses-permission-sdk-23'];

// Source maps give each path from the project's root.
const APP_SOURCE = '/src/App.js';
const EXCLUDED_SOURCE_PREFIXES = ['/dev/', '/test/', '/server/'];

function listDifferences(label, actualNames, expectedNames) {
  const unexpectedNames = [...new Set(actualNames)].filter((name) => !expectedNames.includes(name));
  const missingNames = expectedNames.filter((name) => !actualNames.includes(name));
  return [
    ...unexpectedNames.map((name) => `Unexpected ${label}: ${name}`),
    ...missingNames.map((name) => `Missing ${label}: ${name}`),
  ];
}

function listPermissionAttributes(manifest) {
  return PERMISSION_ELEMENT_NAMES.flatMap((name) => manifest[name] ?? []).map((element) => element.$);
}

function mergePermissions(manifest, libraryManifests) {
  const removedNames = listPermissionAttributes(manifest)
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  return [manifest, ...libraryManifests]
    .flatMap(listPermissionAttributes)
    .map((attributes) => attributes['android:name'])
    .filter((name) => !removedNames.includes(name));
}

/**
 * @param {object} manifest The app's `manifest` element, as Expo parses it.
 * @param {object[]} libraryManifests
 * @returns {string[]}
 */
export function listAndroidViolations(manifest, libraryManifests) {
  const permissions = mergePermissions(manifest, libraryManifests);
  const violations = listDifferences('Android permission', permissions, EXPECTED_ANDROID_PERMISSIONS);
  const [application] = manifest.application;
  if (application.$['android:allowBackup'] !== 'false') {
    violations.push('AndroidManifest.xml does not set android:allowBackup to false');
  }
  if (!application['meta-data']?.some((element) => element.$['android:name'] === ANDROID_MAP_KEY_NAME)) {
    violations.push(`AndroidManifest.xml has no ${ANDROID_MAP_KEY_NAME}`);
  }
  return violations;
}

/**
 * @param {Record<string, any>} infoPlist
 * @param {Record<string, any>} entitlements
 * @returns {string[]}
 */
export function listIosViolations(infoPlist, entitlements) {
  const usageDescriptions = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const violations = [
    ...listDifferences('Info.plist key', usageDescriptions, EXPECTED_USAGE_DESCRIPTIONS),
    ...listDifferences('entitlement', Object.keys(entitlements), EXPECTED_ENTITLEMENTS),
  ];
  if (infoPlist.UIBackgroundModes?.length > 0) {
    violations.push('Info.plist sets UIBackgroundModes');
  }
  if (infoPlist.NSAppTransportSecurity?.NSAllowsArbitraryLoads) {
    violations.push('Info.plist sets NSAllowsArbitraryLoads');
  }
  if (!infoPlist.GMSApiKey) {
    violations.push('Info.plist has no GMSApiKey');
  }
  return violations;
}

/**
 * @param {string} platform
 * @param {string[]} sources The `sources` of the bundle's source maps.
 * @returns {string[]}
 */
export function listBundleViolations(platform, sources) {
  // Without this check, a change in the format of the paths would pass every bundle.
  if (!sources.includes(APP_SOURCE)) {
    return [`The ${platform} source map does not list ${APP_SOURCE}`];
  }
  return sources
    .filter((source) => EXCLUDED_SOURCE_PREFIXES.some((prefix) => source.startsWith(prefix)))
    .map((source) => `The ${platform} bundle contains ${source}`);
}
