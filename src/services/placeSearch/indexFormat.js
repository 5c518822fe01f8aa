const FORMAT_VERSION = 1;

/**
 * @typedef {object} Place
 * @property {string} id
 * @property {string} name
 * @property {'postcode' | 'district' | 'street' | 'area' | 'station' | 'borough'} type
 * @property {string} area The borough's name.
 * @property {number} lat
 * @property {number} lng
 *
 * @typedef {object} PlaceGroup Places of one type in the same boroughs.
 * @property {Place['type']} type
 * @property {string[]} boroughs The borough at the position, then any others that a street runs through.
 * @property {string} [district] The postal district, where the borough has other places of these names.
 * @property {string} names One line for each place.
 * @property {string} positions One fixed-width position for each place.
 *
 * @typedef {object} PlaceIndex Described in docs/search.md.
 * @property {number} format_version
 * @property {boolean} is_sample
 * @property {Record<string, number>} position_encoding
 * @property {PlaceGroup[]} named_places
 * @property {PlaceGroup[]} districts
 * @property {Record<string, PlaceGroup[]>} postcodes By outward code. The names are inward codes.
 *
 * @typedef {object} Entry A place whose position is not decoded yet.
 * @property {string} name
 * @property {PlaceGroup} group
 * @property {number} rowIndex
 */

/**
 * @param {PlaceIndex} index
 * @throws {Error} If the index was built in another format.
 */
export function assertFormatVersion(index) {
  if (index.format_version !== FORMAT_VERSION) {
    throw new Error(
      `Place index format_version is ${index.format_version}, expected ${FORMAT_VERSION}. Rebuild the index.`,
    );
  }
}

/**
 * @param {PlaceGroup} group
 * @returns {Entry[]}
 */
export function readEntries(group) {
  return group.names.split('\n').map((name, rowIndex) => ({ name, group, rowIndex }));
}

/**
 * @param {PlaceIndex} index
 * @param {Entry} entry
 * @returns {{ lat: number, lng: number }}
 */
export function readPosition({ position_encoding: encoding }, { group, rowIndex }) {
  function readDegrees(fieldIndex, originDegrees) {
    const offset = fieldIndex * encoding.digit_count;
    const units = parseInt(group.positions.slice(offset, offset + encoding.digit_count), encoding.radix);
    return (units + originDegrees * encoding.units_per_degree) / encoding.units_per_degree;
  }

  return {
    lat: readDegrees(rowIndex * 2, encoding.origin_lat),
    lng: readDegrees(rowIndex * 2 + 1, encoding.origin_lng),
  };
}

/**
 * @param {PlaceIndex} index
 * @param {Entry} entry
 * @returns {Place}
 */
export function readPlace(index, entry) {
  const { group } = entry;
  const name = group.district ? `${entry.name}, ${group.district}` : entry.name;
  const { lat, lng } = readPosition(index, entry);
  return {
    id: `${group.type}:${name}:${lat},${lng}`,
    name,
    type: group.type,
    area: group.boroughs[0],
    lat,
    lng,
  };
}
