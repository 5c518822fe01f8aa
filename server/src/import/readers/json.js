import { createReadStream } from 'node:fs';
import { json } from 'node:stream/consumers';
import { FileError } from '../FileError.js';
import { checkFileSize } from './fileSize.js';

// JSON is parsed whole, in several times its size of memory.
const MAX_JSON_SIZE_MEGABYTES = 150;

/**
 * Reads a JSON file and validates it.
 * @template T
 * @param {string} filePath
 * @param {import('zod').ZodType<T>} schema
 * @returns {Promise<T>}
 * @throws {FileError}
 */
export async function readJsonFile(filePath, schema) {
  await checkFileSize(filePath, MAX_JSON_SIZE_MEGABYTES);
  const document = await json(createReadStream(filePath)).catch((error) => {
    throw new FileError(filePath, `cannot be read as JSON (${error.message})`);
  });

  const result = schema.safeParse(document);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new FileError(filePath, `${issue.path.join('.') || 'top level'}: ${issue.message}`);
  }
  return result.data;
}
