import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import createAppConfig from '../app.config';

const RELEASE_ENVIRONMENT = {
  APP_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
};

let projectRoot;
let placeIndexPath;

function loadConfig(environment) {
  const replacedEnvironment = jest.replaceProperty(process, 'env', environment);
  try {
    return createAppConfig({ projectRoot });
  } finally {
    replacedEnvironment.restore();
  }
}

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'kerblight-config-'));
  placeIndexPath = path.join(projectRoot, 'assets/generated/placeIndex.json');
  mkdirSync(path.dirname(placeIndexPath), { recursive: true });
  writeFileSync(placeIndexPath, '{"is_sample":false}');
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

test('loads in development without keys, an API address or a place index', () => {
  rmSync(placeIndexPath);

  expect(loadConfig({})).toMatchObject({ name: 'Kerblight', userInterfaceStyle: 'automatic' });
});

test('refers only to images that exist', () => {
  const imagePaths = JSON.stringify(loadConfig({})).match(/[^"]+\.png/g);

  const missingPaths = imagePaths.filter((imagePath) => !existsSync(path.join(__dirname, '..', imagePath)));

  expect(missingPaths).toEqual([]);
});

describe('with APP_ENV=production', () => {
  test('passes each map key to the react-native-maps plugin', () => {
    expect(loadConfig(RELEASE_ENVIRONMENT).plugins).toContainEqual([
      'react-native-maps',
      { iosGoogleMapsApiKey: 'ios-key', androidGoogleMapsApiKey: 'android-key' },
    ]);
  });

  test.each([
    ['GOOGLE_MAPS_IOS_API_KEY', undefined],
    ['GOOGLE_MAPS_ANDROID_API_KEY', undefined],
    ['GOOGLE_MAPS_ANDROID_API_KEY', ' '],
    ['EXPO_PUBLIC_API_URL', undefined],
    ['EXPO_PUBLIC_API_URL', 'http://api.example.com'],
    ['EXPO_PUBLIC_API_URL', 'api.example.com'],
    ['EXPO_PUBLIC_API_URL', 'https://'],
  ])('rejects %s=%p', (name, value) => {
    expect(() => loadConfig({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(name);
  });

  test.each([
    ['{"is_sample":true}', 'The place index holds sample data'],
    ['{}', 'The place index holds sample data'],
    ['{"is_sample":false', 'The place index cannot be read'],
  ])('rejects the place index %s', (content, expectedMessage) => {
    writeFileSync(placeIndexPath, content);

    expect(() => loadConfig(RELEASE_ENVIRONMENT)).toThrow(expectedMessage);
  });

  test('rejects a missing place index', () => {
    rmSync(placeIndexPath);

    expect(() => loadConfig(RELEASE_ENVIRONMENT)).toThrow('npm run place-index');
  });

  test('lists every invalid setting in one error', () => {
    expect(() => loadConfig({ APP_ENV: 'production' })).toThrow(/IOS_API_KEY.*ANDROID_API_KEY.*API_URL/s);
  });
});
