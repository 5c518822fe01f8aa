import { z } from 'zod';
import { FileError } from '../FileError.js';
import { readJsonFile } from './json.js';

const responseSchema = z.object({
  remark: z.string().optional(),
  elements: z.array(
    z.object({
      type: z.string(),
      id: z.int(),
      tags: z.record(z.string(), z.string()).optional(),
      lat: z.number().optional(),
      lon: z.number().optional(),
      nodes: z.array(z.int()).optional(),
      geometry: z.array(z.object({ lat: z.number(), lon: z.number() }).nullable()).optional(),
    }),
  ),
});

/**
 * Reads an Overpass response in the form of a PBF file's blocks: first the nodes, then the ways.
 * @param {string} filePath
 * @returns {Promise<object[][]>}
 * @throws {FileError}
 */
export async function readOverpassBlocks(filePath) {
  const { remark, elements } = await readJsonFile(filePath, responseSchema);
  // After a timeout, Overpass returns valid JSON with the elements that it had found by then.
  if (remark?.includes('error')) {
    throw new FileError(filePath, `the Overpass response is incomplete (${remark})`);
  }

  const nodes = elements.filter((element) => element.type === 'node');
  const ways = elements.filter((element) => element.type === 'way');
  return [nodes, ways.map((way) => ({ ...way, refs: way.nodes ?? [] }))];
}
