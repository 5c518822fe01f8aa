import { NodePositionIndex } from './NodePositionIndex.js';
import { readPbfBlocks } from './osmPbf.js';
import { readOverpassBlocks } from './overpassJson.js';

/**
 * @typedef {Record<string, string>} OsmTags
 * @typedef {{ type: 'node', id: number, tags: OsmTags, coordinates: number[] }} OsmNode
 * @typedef {{ type: 'way', id: number, tags: OsmTags, coordinates: number[][] | null }} OsmWay
 */

async function createBlockReader(filePath) {
  if (filePath.endsWith('.pbf')) {
    return () => readPbfBlocks(filePath);
  }
  const blocks = await readOverpassBlocks(filePath);
  return () => blocks;
}

async function collectNodeIds(blocks, isWayIncluded) {
  const nodeIds = [];
  for await (const elements of blocks) {
    for (const { type, tags, refs } of elements) {
      if (type === 'way' && tags && isWayIncluded(tags)) {
        refs.forEach((nodeId) => nodeIds.push(nodeId));
      }
    }
  }
  return nodeIds;
}

function getWayCoordinates(way, positionIndex) {
  // Overpass's `out geom` puts the positions on the way.
  const coordinates = way.geometry
    ? way.geometry.map((point) => point && [point.lon, point.lat])
    : way.refs.map((nodeId) => positionIndex.getPosition(nodeId));
  return coordinates.length < 2 || coordinates.includes(null) ? null : coordinates;
}

/**
 * Yields the tagged nodes and ways of a PBF or Overpass JSON file that pass the filters. Positions are longitude
 * first. A way's `coordinates` is null if the file lacks one of its nodes.
 *
 * A first pass lists the nodes of the included ways, so that the second keeps no other position in memory.
 * @param {string} filePath
 * @param {{ isWayIncluded: (tags: OsmTags) => boolean, isNodeIncluded?: (tags: OsmTags) => boolean }} filters
 * @returns {AsyncGenerator<OsmNode | OsmWay>}
 * @throws {import('../FileError.js').FileError}
 */
export async function* readOsmElements(filePath, { isWayIncluded, isNodeIncluded = () => false }) {
  const readBlocks = await createBlockReader(filePath);
  const positionIndex = new NodePositionIndex(await collectNodeIds(readBlocks(), isWayIncluded));

  for await (const elements of readBlocks()) {
    for (const element of elements) {
      const { type, id, tags } = element;
      if (type === 'node') {
        positionIndex.addNode(element);
      }
      if (type === 'node' && tags && isNodeIncluded(tags)) {
        yield { type, id, tags, coordinates: [element.lon, element.lat] };
      }
      if (type === 'way' && tags && isWayIncluded(tags)) {
        yield { type, id, tags, coordinates: getWayCoordinates(element, positionIndex) };
      }
    }
  }
}
