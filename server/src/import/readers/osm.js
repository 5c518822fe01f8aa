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

async function collectWays(blocks, isWayIncluded) {
  const wayLists = [];
  for await (const elements of blocks) {
    wayLists.push(elements.filter(({ type, tags }) => type === 'way' && tags && isWayIncluded(tags)));
  }
  return wayLists.flat();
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
 * A first pass collects the included ways, so that the second keeps only their nodes' positions in memory.
 * @param {string} filePath
 * @param {{ isWayIncluded: (tags: OsmTags) => boolean, isNodeIncluded?: (tags: OsmTags) => boolean }} filters
 * @returns {AsyncGenerator<OsmNode | OsmWay>}
 * @throws {import('../FileError.js').FileError}
 */
export async function* readOsmElements(filePath, { isWayIncluded, isNodeIncluded = () => false }) {
  const readBlocks = await createBlockReader(filePath);
  const ways = await collectWays(readBlocks(), isWayIncluded);
  const positionIndex = new NodePositionIndex(ways.flatMap((way) => way.refs));

  for await (const elements of readBlocks()) {
    const nodes = elements.filter((element) => element.type === 'node');
    nodes.forEach((node) => positionIndex.addNode(node));
    yield* nodes
      .filter(({ tags }) => tags && isNodeIncluded(tags))
      .map(({ type, id, tags, lon, lat }) => ({ type, id, tags, coordinates: [lon, lat] }));
    // Every node precedes the first way.
    if (elements.at(-1)?.type === 'way') {
      break;
    }
  }

  for (const way of ways) {
    yield { type: way.type, id: way.id, tags: way.tags, coordinates: getWayCoordinates(way, positionIndex) };
  }
}
