import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'kerblight-import-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true }));

/** Writes contents by relative path into a directory that lasts until the process exits. Returns its path. */
export function writeDirectory(contentsByPath) {
  const directory = mkdtempSync(path.join(rootDirectory, 'data-'));
  for (const [relativePath, contents] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, contents);
  }
  return directory;
}

export function writeTemporaryFile(name, contents) {
  return path.join(writeDirectory({ [name]: contents }), name);
}

export async function collectItems(iterable) {
  const items = [];
  for await (const item of iterable) {
    items.push(item);
  }
  return items;
}
