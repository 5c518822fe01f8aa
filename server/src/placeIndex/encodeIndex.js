import { groupBy } from './groupBy.js';

const FORMAT_VERSION = 1;

// Four base-36 digits of 0.00001 degrees (about 1 m) span 16.8 degrees, which covers Great Britain.
const POSITION_ENCODING = {
  origin_lat: 49,
  origin_lng: -8,
  units_per_degree: 100_000,
  radix: 36,
  digit_count: 4,
};

/**
 * @typedef {object} SourcePlace
 * @property {string} name
 * @property {'postcode' | 'district' | 'street' | 'area' | 'station' | 'borough'} type
 * @property {string[]} boroughs The borough at `position`, then any others that a street runs through.
 * @property {number[]} position Longitude, latitude.
 * @property {string} [district] The postal district, where the borough has another place of this name.
 */

function encodeDegrees(degrees, originDegrees) {
  return Math.round((degrees - originDegrees) * POSITION_ENCODING.units_per_degree)
    .toString(POSITION_ENCODING.radix)
    .padStart(POSITION_ENCODING.digit_count, '0');
}

function encodePosition([lng, lat]) {
  return encodeDegrees(lat, POSITION_ENCODING.origin_lat) + encodeDegrees(lng, POSITION_ENCODING.origin_lng);
}

function encodeGroups(places) {
  const placesByGroup = groupBy(places, ({ type, district, boroughs }) =>
    [type, district, ...boroughs].join('\n'),
  );
  return Array.from(placesByGroup.values(), (members) => ({
    type: members[0].type,
    boroughs: members[0].boroughs,
    district: members[0].district,
    names: members.map(({ name }) => name).join('\n'),
    positions: members.map(({ position }) => encodePosition(position)).join(''),
  }));
}

function encodePostcodes(postcodes) {
  const groupsByOutwardCode = {};
  for (const [outwardCode, members] of groupBy(postcodes, ({ name }) => name.split(' ')[0])) {
    const inwardCodes = members.map((postcode) => ({ ...postcode, name: postcode.name.split(' ')[1] }));
    groupsByOutwardCode[outwardCode] = encodeGroups(inwardCodes);
  }
  return groupsByOutwardCode;
}

/**
 * Packs places into the format in docs/search.md. Hermes loads a few long strings much faster than an object
 * for each place.
 * @param {SourcePlace[]} places
 * @returns {object}
 */
export function encodeIndex(places) {
  return {
    format_version: FORMAT_VERSION,
    position_encoding: POSITION_ENCODING,
    named_places: encodeGroups(places.filter(({ type }) => type !== 'postcode' && type !== 'district')),
    districts: encodeGroups(places.filter(({ type }) => type === 'district')),
    postcodes: encodePostcodes(places.filter(({ type }) => type === 'postcode')),
  };
}
