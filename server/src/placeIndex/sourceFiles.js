import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { BOROUGHS_FILE } from '../import/boroughs.js';
import { FileError } from '../import/FileError.js';
import { MANIFEST_FILE } from '../import/manifest.js';

async function listFiles(directory, extensions) {
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  const filePaths = fileNames
    .filter(
      (fileName) => !fileName.startsWith('.') && extensions.includes(path.extname(fileName).toLowerCase()),
    )
    .map((fileName) => path.join(directory, fileName));
  if (filePaths.length === 0) {
    throw new FileError(
      directory,
      `has no ${extensions.join(' or ')} file. Run: npm --prefix server run download`,
    );
  }
  return filePaths.sort();
}

/**
 * @param {string} dataDirectory
 * @returns {Promise<{ osmPaths: string[], postcodePaths: string[] }>}
 * @throws {FileError} If either kind of file is missing.
 */
export async function listSourceFiles(dataDirectory) {
  return {
    osmPaths: await listFiles(path.join(dataDirectory, 'osm'), ['.pbf', '.json']),
    postcodePaths: await listFiles(path.join(dataDirectory, 'postcodes'), ['.csv']),
  };
}

/**
 * Returns a hash that changes when a source file, or the code that builds the index, is added, removed or modified.
 * @param {string} dataDirectory
 * @returns {Promise<string>}
 */
export async function getSourceFingerprint(dataDirectory) {
  const { osmPaths, postcodePaths } = await listSourceFiles(dataDirectory);
  const filePaths = [
    path.join(dataDirectory, MANIFEST_FILE),
    path.join(dataDirectory, BOROUGHS_FILE),
    ...osmPaths,
    ...postcodePaths,
    ...(await listFiles(import.meta.dirname, ['.js'])),
  ];
  const hash = createHash('sha256');
  for (const filePath of filePaths.filter(existsSync)) {
    const { size, mtimeMs } = await stat(filePath);
    hash.update(`${filePath} ${size} ${mtimeMs}\n`);
  }
  return hash.digest('hex');
}
