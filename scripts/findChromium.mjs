import { statSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function isFile(filePath) {
  try {
    return statSync(filePath).isFile();
  } catch {
    return false;
  }
}

/**
 * Returns the path of the Chromium executable: CHROMIUM_PATH, else the first match on PATH.
 * @param {NodeJS.ProcessEnv} [environment]
 * @returns {string}
 * @throws {Error} If CHROMIUM_PATH is not a file, or it is unset and PATH has no match.
 */
export function findChromium(environment = process.env) {
  const { CHROMIUM_PATH: configuredPath, PATH: searchPath = '' } = environment;
  if (configuredPath) {
    if (!isFile(configuredPath)) {
      throw new Error(`CHROMIUM_PATH is ${configuredPath}, which is not a file.`);
    }
    return configuredPath;
  }

  const directories = searchPath.split(path.delimiter).filter(Boolean);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = candidates.find(isFile);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
