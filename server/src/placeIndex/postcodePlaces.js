import proj4 from 'proj4';
import { FileError } from '../import/FileError.js';
import { readCsvRows } from '../import/readers/csv.js';
import { groupBy } from './groupBy.js';
import { findCentralPoint, findNearestPoint } from './planarGeometry.js';

/** @typedef {import('./encodeIndex.js').SourcePlace} SourcePlace */

// EPSG:27700 with Ordnance Survey's seven-parameter shift to WGS84, which is accurate to a few metres.
const BRITISH_NATIONAL_GRID = [
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy +units=m',
  '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489',
].join(' ');
const MAX_EASTING_METRES = 700_000;
const MAX_NORTHING_METRES = 1_300_000;

const COLUMNS = { postcode: 0, quality: 1, easting: 2, northing: 3, boroughCode: 8 };
const COLUMN_COUNT = 10;
const QUALITY_WITHOUT_POSITION = '90';
const POSTCODE_PATTERN = /^(?<outwardCode>[A-Z]{1,2}\d[A-Z\d]?) *(?<inwardCode>\d[A-Z]{2})$/;

const gridToWgs84 = proj4(BRITISH_NATIONAL_GRID, 'WGS84');

function getOutwardCode({ name }) {
  return name.split(' ')[0];
}

function parsePostcode(filePath, row) {
  const match = POSTCODE_PATTERN.exec(row[COLUMNS.postcode].trim().toUpperCase());
  if (!match) {
    throw new FileError(filePath, `${JSON.stringify(row[COLUMNS.postcode])} is not a postcode`);
  }
  const name = `${match.groups.outwardCode} ${match.groups.inwardCode}`;
  const easting = Number(row[COLUMNS.easting]);
  const northing = Number(row[COLUMNS.northing]);
  const isOnGrid =
    easting > 0 && easting < MAX_EASTING_METRES && northing > 0 && northing < MAX_NORTHING_METRES;
  if (!isOnGrid) {
    throw new FileError(
      filePath,
      `${name} has easting ${easting} and northing ${northing}, outside EPSG:27700`,
    );
  }
  return { name, position: gridToWgs84.forward([easting, northing]) };
}

/**
 * Reads the positioned postcodes of `boroughs` from Code-Point Open files.
 * @param {string[]} filePaths
 * @param {import('../import/boroughs.js').Borough[]} boroughs
 * @returns {Promise<SourcePlace[]>}
 * @throws {FileError}
 */
export async function readPostcodePlaces(filePaths, boroughs) {
  const boroughNamesByCode = new Map(boroughs.map(({ code, name }) => [code, name]));
  const placesByPostcode = new Map();
  for (const filePath of filePaths) {
    for await (const row of readCsvRows(filePath)) {
      if (row.length < COLUMN_COUNT) {
        const rowText = JSON.stringify(row[COLUMNS.postcode]);
        throw new FileError(
          filePath,
          `row ${rowText} has ${row.length} of ${COLUMN_COUNT} comma-separated columns`,
        );
      }
      const boroughName = boroughNamesByCode.get(row[COLUMNS.boroughCode].trim().toUpperCase());
      if (boroughName && row[COLUMNS.quality].trim() !== QUALITY_WITHOUT_POSITION) {
        const { name, position } = parsePostcode(filePath, row);
        placesByPostcode.set(name, { name, type: 'postcode', boroughs: [boroughName], position });
      }
    }
  }
  return [...placesByPostcode.values()];
}

/**
 * Returns each postal district at its central postcode. Districts that were divided by letter, such as SW1 into
 * SW1A to SW1Y, are included whole as well, because street signs and drivers still use them.
 * @param {SourcePlace[]} postcodes
 * @returns {SourcePlace[]}
 */
export function createDistrictPlaces(postcodes) {
  const postcodesByDistrict = new Map([
    ...groupBy(postcodes, ({ name }) => /^[A-Z]+\d+/.exec(name)[0]),
    ...groupBy(postcodes, getOutwardCode),
  ]);
  return Array.from(postcodesByDistrict, ([name, members]) => ({
    ...findCentralPoint(members),
    name,
    type: 'district',
  }));
}

/**
 * Sets `district` on the places that share a name, type and borough, so that a driver can tell them apart.
 * @param {SourcePlace[]} places
 * @param {SourcePlace[]} postcodes
 * @returns {SourcePlace[]}
 */
export function disambiguatePlaces(places, postcodes) {
  const postcodesByBorough = groupBy(postcodes, ({ boroughs }) => boroughs[0]);
  const placesByLabel = groupBy(places, ({ name, type, boroughs }) => [name, type, boroughs[0]].join('\n'));
  return [...placesByLabel.values()].flatMap((members) => {
    const boroughPostcodes = postcodesByBorough.get(members[0].boroughs[0]);
    if (members.length === 1 || !boroughPostcodes) {
      return members;
    }
    return members.map((place) => ({
      ...place,
      district: getOutwardCode(findNearestPoint(boroughPostcodes, place.position)),
    }));
  });
}
