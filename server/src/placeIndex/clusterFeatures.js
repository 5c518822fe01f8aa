import { groupBy } from './groupBy.js';
import { convertToMetres } from './planarGeometry.js';

// Features in the same or adjacent cells are joined. That bridges a roundabout or a pedestrian stretch.
const CELL_SIZE_METRES = 300;
const CELLS_PER_ROW = 100_000;

// Neighbouring OSM ways often spell one name differently: "St. John's Road", "Saint Johns Road".
const nameCollator = new Intl.Collator('en-GB', { sensitivity: 'base', ignorePunctuation: true });

function getSpelling({ name }) {
  return name.replace(/^Saint /, 'St ');
}

function groupByName(features) {
  const namesBySpelling = new Map();
  let currentName = '';
  for (const spelling of [...new Set(features.map(getSpelling))].sort(nameCollator.compare)) {
    if (nameCollator.compare(spelling, currentName) !== 0) {
      currentName = spelling;
    }
    namesBySpelling.set(spelling, currentName);
  }
  return [...groupBy(features, (feature) => namesBySpelling.get(getSpelling(feature))).values()];
}

function listCellKeys({ positions }) {
  const cellKeys = positions.map((position) => {
    const [eastMetres, northMetres] = convertToMetres(position);
    return (
      Math.floor(northMetres / CELL_SIZE_METRES) * CELLS_PER_ROW + Math.floor(eastMetres / CELL_SIZE_METRES)
    );
  });
  return [...new Set(cellKeys)];
}

function listNeighbourKeys(cellKey) {
  return [cellKey - CELLS_PER_ROW, cellKey, cellKey + CELLS_PER_ROW].flatMap((key) => [
    key - 1,
    key,
    key + 1,
  ]);
}

function groupByProximity(features) {
  const occupants = features.flatMap((feature) =>
    listCellKeys(feature).map((cellKey) => ({ cellKey, feature })),
  );
  const unvisitedCells = groupBy(occupants, ({ cellKey }) => cellKey);
  const unassignedFeatures = new Set(features);
  const clusters = [];

  // A Set's iterator skips deleted items and visits added ones, which makes this a breadth-first search.
  for (const firstFeature of unassignedFeatures) {
    const cluster = new Set([firstFeature]);
    for (const feature of cluster) {
      unassignedFeatures.delete(feature);
      for (const cellKey of listCellKeys(feature).flatMap(listNeighbourKeys)) {
        unvisitedCells.get(cellKey)?.forEach((occupant) => cluster.add(occupant.feature));
        unvisitedCells.delete(cellKey);
      }
    }
    clusters.push([...cluster]);
  }
  return clusters;
}

/**
 * Groups the features that share a name and lie close together, such as the ways of one street.
 * @template {{ name: string, positions: number[][] }} Feature
 * @param {Feature[]} features
 * @returns {Feature[][]}
 */
export function clusterFeatures(features) {
  return groupByName(features).flatMap(groupByProximity);
}
