import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { readValue, writeValue } from './storage';

const INSTALL_ID_KEY = 'install-id';

/**
 * Returns the install id, and creates it if there is none. It is sent only with reports.
 * @returns {Promise<string>}
 */
export async function ensureInstallId() {
  const storedId = await readValue(INSTALL_ID_KEY, z.uuid());
  if (storedId) {
    return storedId;
  }
  const installId = randomUUID();
  await writeValue(INSTALL_ID_KEY, installId);
  return installId;
}
