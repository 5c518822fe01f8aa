import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT_VERSION = 1;

/** Values under this prefix can be fetched again, so they are discarded when storage is full. */
export const CACHE_KEY_PREFIX = 'cache:';

/**
 * Reads a stored value.
 * @template T
 * @param {string} key
 * @param {import('zod').ZodType<T>} schema
 * @returns {Promise<T | null>} Null if the value is absent, corrupt or of another format version.
 */
export async function readValue(key, schema) {
  try {
    const envelope = JSON.parse(await AsyncStorage.getItem(key));
    return envelope?.version === FORMAT_VERSION ? schema.parse(envelope.value) : null;
  } catch {
    return null;
  }
}

/**
 * @param {string} prefix
 * @returns {Promise<string[]>}
 */
export async function listKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/**
 * @param {string[]} keys
 * @returns {Promise<void>}
 */
export async function removeValues(keys) {
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}

/**
 * Stores a value. If the write fails, discards the caches and tries once more.
 * @param {string} key
 * @param {unknown} value
 * @returns {Promise<void>}
 */
export async function writeValue(key, value) {
  const text = JSON.stringify({ version: FORMAT_VERSION, value });
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await removeValues(await listKeys(CACHE_KEY_PREFIX));
    await AsyncStorage.setItem(key, text);
  }
}

/**
 * Removes everything that the app has stored.
 * @returns {Promise<void>}
 */
export async function clearStorage() {
  await removeValues(await listKeys(''));
}
