import { readOsmElements } from '../import/readers/osm.js';
import { isPublicStreet } from '../import/streetTags.js';
import { createBoroughLocator } from './boroughPlaces.js';
import { clusterFeatures } from './clusterFeatures.js';
import { groupBy } from './groupBy.js';
import { findCentralPoint, sampleLine } from './planarGeometry.js';

const AREA_CLASSES = new Set(['city', 'town', 'suburb', 'quarter', 'neighbourhood', 'village', 'hamlet']);
// These are airport shuttles and park rides.
const EXCLUDED_STATION_CLASSES = new Set(['monorail', 'miniature']);

/** Line breaks separate names in the index, so none may remain within one. */
function getDisplayName(tags) {
  return (tags.name ?? '').replace(/[\s\p{Control}]+/gu, ' ').trim();
}

/** Access tags are ignored, because a street closed to cars is still a destination to park near. */
function isNamedStreet({ highway, service, name }) {
  return Boolean(name?.trim()) && (highway === 'pedestrian' || isPublicStreet({ highway, service, name }));
}

function isStation(tags) {
  return tags.railway === 'station' && !EXCLUDED_STATION_CLASSES.has(tags.station);
}

function createFeature({ type, tags, coordinates }) {
  const name = getDisplayName(tags);
  if (type === 'way') {
    return { name, type: 'street', positions: sampleLine(coordinates) };
  }
  if (isStation(tags)) {
    const stationName = /\bstation\b/i.test(name) ? name : `${name} station`;
    return { name: stationName, type: 'station', positions: [coordinates] };
  }
  return { name, type: 'area', positions: [coordinates] };
}

async function readFeatures(filePaths) {
  const filters = {
    isWayIncluded: isNamedStreet,
    isNodeIncluded: (tags) =>
      getDisplayName(tags) !== '' && (isStation(tags) || AREA_CLASSES.has(tags.place)),
  };
  const features = [];
  for (const filePath of filePaths) {
    for await (const element of readOsmElements(filePath, filters)) {
      if (element.coordinates) {
        features.push(createFeature(element));
      }
    }
  }
  return features;
}

function createPlace(cluster, findBoroughName) {
  const points = cluster
    .flatMap(({ positions }) => positions)
    .map((position) => ({ position, boroughName: findBoroughName(position) }))
    .filter(({ boroughName }) => boroughName);
  if (points.length === 0) {
    return null;
  }
  const { position, boroughName } = findCentralPoint(points);
  const boroughNames = new Set([boroughName, ...points.map((point) => point.boroughName).sort()]);
  const [{ name, type }] = cluster;
  return { name, type, boroughs: [...boroughNames], position };
}

/**
 * Reads the named streets, neighbourhoods and stations within `boroughs`, each once.
 * @param {string[]} filePaths OSM PBF or Overpass JSON files.
 * @param {import('../import/boroughs.js').Borough[]} boroughs
 * @returns {Promise<import('./encodeIndex.js').SourcePlace[]>}
 * @throws {import('../import/FileError.js').FileError}
 */
export async function readOsmPlaces(filePaths, boroughs) {
  const findBoroughName = createBoroughLocator(boroughs);
  const featuresByType = groupBy(await readFeatures(filePaths), ({ type }) => type);
  return [...featuresByType.values()]
    .flatMap(clusterFeatures)
    .map((cluster) => createPlace(cluster, findBoroughName))
    .filter((place) => place !== null);
}
