import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 3001;

/**
 * Returns EXPO_PUBLIC_API_URL or, in development, the API on the computer that serves the bundle,
 * since a phone cannot reach that computer as localhost.
 * @returns {string}
 */
export function getApiUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return process.env.EXPO_PUBLIC_API_URL;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}
