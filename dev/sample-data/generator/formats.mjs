// Serialises the sample in each publisher's format, one feature a line.
import { BOROUGHS } from './areas.mjs';
import { findAreaAt, getLength, getPointAt } from './geometry.mjs';
import { projectBounds, projectToNationalGrid, projectToWgs84 } from './projection.mjs';

const POSTCODE_UNIT_LETTERS = 'ABDEFGHJLNPQRSTUWXYZ';
const POSTCODE_QUALITY = 10;
const POSTCODE_REGION_COLUMNS = '"E92000001","E19000003","E18000007",""';

const GML_HEADER = `<?xml version="1.0" encoding="ISO-8859-1"?>
<wfs:FeatureCollection xmlns:ms="http://mapserver.gis.umn.edu/mapserver" xmlns:gml="http://www.opengis.net/gml" xmlns:wfs="http://www.opengis.net/wfs">`;

function formatJsonArray(items) {
  return `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
}

/**
 * @param {{ bounds: number[] }[]} areas
 * @param {(area: object) => object} getProperties
 * @returns {string}
 */
export function formatGeoJson(areas, getProperties) {
  const features = areas.map((area) => ({
    type: 'Feature',
    properties: getProperties(area),
    geometry: projectBounds(area.bounds),
  }));
  return `{"type":"FeatureCollection","features":${formatJsonArray(features)}}`;
}

/**
 * @param {{ nodes: number[][], tags: object }[]} streets
 * @param {{ point: number[], tags: object }[]} places
 * @returns {string}
 */
export function formatOverpassJson(streets, places) {
  const nodesByPosition = new Map();

  function addNode(point, tags) {
    const [lon, lat] = projectToWgs84(point);
    const key = `${lon},${lat}`;
    if (!nodesByPosition.has(key)) {
      nodesByPosition.set(key, { type: 'node', id: nodesByPosition.size + 1, lat, lon, tags });
    }
    return nodesByPosition.get(key).id;
  }

  places.forEach(({ point, tags }) => addNode(point, tags));
  const ways = streets.map(({ nodes, tags }, index) => {
    const nodeIds = new Set(nodes.map((point) => addNode(point)));
    return { type: 'way', id: index + 1, nodes: [...nodeIds], tags };
  });
  return `{"version":0.6,"elements":${formatJsonArray([...nodesByPosition.values(), ...ways])}}`;
}

/**
 * @param {{ line: number[][] }[]} streets
 * @returns {string} Code-Point Open rows: a postcode at the middle of each street.
 */
export function formatPostcodeCsv(streets) {
  const letterCount = POSTCODE_UNIT_LETTERS.length;
  const rows = streets.map(({ line }, index) => {
    const point = getPointAt(line, getLength(line) / 2);
    const { postcodeSector, code } = findAreaAt(BOROUGHS, point);
    const unit =
      POSTCODE_UNIT_LETTERS[Math.floor(index / letterCount)] + POSTCODE_UNIT_LETTERS[index % letterCount];
    const position = projectToNationalGrid(point).map(Math.round).join(',');
    return `"${postcodeSector}${unit}",${POSTCODE_QUALITY},${position},${POSTCODE_REGION_COLUMNS},"${code}",""`;
  });
  return rows.sort().join('\n');
}

function formatElement(name, content, attributes = '') {
  return `<${name}${attributes}>${content}</${name}>`;
}

/**
 * @param {{ line: number[][], fields: object }[]} orders
 * @returns {string} ParkMap's WFS response, without the fields that have no value.
 */
export function formatOrdersGml(orders) {
  const members = orders.map(({ line, fields }) => {
    const positions = formatElement('gml:posList', line.flatMap(projectToNationalGrid).join(' '));
    const lineString = formatElement('gml:LineString', positions, ' srsName="EPSG:27700"');
    const fieldElements = Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => formatElement(`ms:${name}`, String(value).replaceAll('&', '&amp;')));
    const content = formatElement('ms:msGeometry', lineString) + fieldElements.join('');
    return formatElement('gml:featureMember', formatElement('ms:ordersl', content));
  });
  return [GML_HEADER, ...members, '</wfs:FeatureCollection>'].join('\n');
}
