const path = require('node:path');
const { version } = require('./package.json');
const { assertReleaseSettings } = require('./plugins/releaseSettings');
const { UNUSED_ANDROID_PERMISSIONS } = require('./plugins/unusedAndroidPermissions');

const APPLICATION_ID = 'uk.kerblight.app';
const COLORS = { navy: '#2F276A', violet: '#512DA8', lightBackground: '#F7F6FA', darkBackground: '#191824' };

const LOCATION_OPTIONS = {
  locationWhenInUsePermission:
    'Kerblight uses your location to show the parking rules around you and to mark where you parked.',
  locationAlwaysPermission: false,
  locationAlwaysAndWhenInUsePermission: false,
  // expo-location links Core Motion, so App Store Connect rejects a build without this text (ITMS-90683).
  motionUsagePermission: 'Kerblight does not use your motion or fitness activity.',
};

const SPLASH_OPTIONS = {
  image: './assets/images/splash.png',
  imageWidth: 144,
  backgroundColor: COLORS.lightBackground,
  dark: { image: './assets/images/splash.png', backgroundColor: COLORS.darkBackground },
};

/**
 * @param {import('expo/config').ConfigContext} context
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function createAppConfig({ projectRoot }) {
  if (process.env.APP_ENV === 'production') {
    assertReleaseSettings(process.env, path.join(projectRoot, 'assets/generated/placeIndex.json'));
  }

  return {
    name: 'Kerblight',
    slug: 'kerblight',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      // Local networking admits Metro and the development API over HTTP. Every other host needs HTTPS.
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: COLORS.navy,
      },
      // Without it, Android can deliver a reminder up to an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      // Mods run in the reverse of this order, so this entry must precede expo-notifications.
      './plugins/withoutPushEntitlement',
      ['expo-notifications', { icon: './assets/images/notification-icon.png', color: COLORS.violet }],
      ['expo-location', LOCATION_OPTIONS],
      ['expo-splash-screen', SPLASH_OPTIONS],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        },
      ],
    ],
  };
};
