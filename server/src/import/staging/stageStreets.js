import { FileError } from '../FileError.js';
import { parseOsmParkingTags } from '../parsers/osmTags.js';
import { readOsmElements } from '../readers/osm.js';
import { runSqlFile } from '../session.js';
import { isPublicStreet, isRedRoute } from '../streetTags.js';
import { getBoroughBounds, isLineNearBorough } from './boroughBounds.js';
import { stageRecords } from './stageRecords.js';

// Junctions just outside a borough affect where its streets are cut.
const BOROUGH_MARGIN_METRES = 100;
const MISSING_NODES_REASON = 'missing node positions';

function convertWay({ id, tags, coordinates }, file, bounds) {
  if (!coordinates) {
    return { skipReason: MISSING_NODES_REASON };
  }
  if (bounds && !isLineNearBorough(coordinates, bounds)) {
    return { skipReason: 'outside the selected borough' };
  }
  const parking = parseOsmParkingTags(tags);
  const row = {
    way_id: id,
    street_name: tags.name,
    is_red_route: isRedRoute(tags),
    parking,
    last_verified: file.retrievedOn,
    geometry: { type: 'LineString', coordinates },
  };
  return { rows: [row], unparsedText: parking?.unparsed_text };
}

/**
 * Fills `staged_boroughs` and `street_links`, which every borough's merge reads.
 * @param {import('pg').PoolClient} client
 * @param {import('../importDataDirectory.js').ImportJob} job
 * @returns {Promise<import('./RecordTally.js').RecordTally[]>} One for each OSM file.
 * @throws {FileError}
 */
export async function stageStreets(client, { boroughs, boroughId, files, onProgress }) {
  await runSqlFile(client, 'createStreetStaging');
  await runSqlFile(client, 'stageBoroughs', [JSON.stringify(boroughs)]);
  const bounds = boroughId && (await getBoroughBounds(client, boroughId, BOROUGH_MARGIN_METRES));

  const osmFiles = files
    .filter((file) => file.datasetName === 'streets')
    .sort((first, second) => second.retrievedOn.localeCompare(first.retrievedOn));
  const tallies = [];
  for (const file of osmFiles) {
    const tally = await stageRecords(client, file, {
      records: readOsmElements(file.filePath, { isWayIncluded: isPublicStreet }),
      convertRecord: (way) => convertWay(way, file, bounds),
      sqlName: 'stageWays',
      onProgress,
    });
    if (tally.readCount === (tally.skipReasons.get(MISSING_NODES_REASON) ?? 0)) {
      throw new FileError(file.filePath, 'the file has no street with node positions');
    }
    tallies.push(tally);
  }

  onProgress('Splitting streets at junctions and borough edges');
  await client.query('ANALYZE staged_boroughs (id), staged_ways (way_id)');
  await runSqlFile(client, 'splitWays');
  return tallies;
}
