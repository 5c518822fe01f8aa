const { readFileSync } = require('node:fs');

const MAP_KEY_NAMES = ['GOOGLE_MAPS_IOS_API_KEY', 'GOOGLE_MAPS_ANDROID_API_KEY'];
const PLACE_INDEX_INSTRUCTION = 'Set DATA_DIR to real data and run: npm run place-index';

function listMapKeyErrors(environment) {
  return MAP_KEY_NAMES.filter((name) => !environment[name]?.trim()).map((name) => `${name} is not set.`);
}

function listApiUrlErrors({ EXPO_PUBLIC_API_URL: apiUrl = '' }) {
  const isHttpsUrl = apiUrl.startsWith('https://') && URL.canParse(apiUrl);
  return isHttpsUrl ? [] : [`EXPO_PUBLIC_API_URL is "${apiUrl}". Set it to the API's https:// address.`];
}

function listPlaceIndexErrors(placeIndexPath) {
  try {
    const { is_sample: isSample } = JSON.parse(readFileSync(placeIndexPath, 'utf8'));
    return isSample === false ? [] : [`The place index holds sample data. ${PLACE_INDEX_INSTRUCTION}`];
  } catch (error) {
    return [`The place index cannot be read (${error.message}). ${PLACE_INDEX_INSTRUCTION}`];
  }
}

/**
 * @param {NodeJS.ProcessEnv} environment
 * @param {string} placeIndexPath
 * @throws {Error} Lists every setting that a release build cannot ship with.
 */
function assertReleaseSettings(environment, placeIndexPath) {
  const errors = [
    ...listMapKeyErrors(environment),
    ...listApiUrlErrors(environment),
    ...listPlaceIndexErrors(placeIndexPath),
  ];
  if (errors.length > 0) {
    throw new Error(['Invalid settings for APP_ENV=production:', ...errors].join('\n- '));
  }
}

module.exports = { assertReleaseSettings };
