// Builders of publishers' files. Their positions are metres east and north of a point in Camden.
import { stringify } from 'csv-stringify/sync';

export function toWgs84([eastMetres, northMetres]) {
  return [-0.14 + eastMetres / 69_400, 51.53 + northMetres / 111_260].map((degrees) =>
    Number(degrees.toFixed(7)),
  );
}

/** Converts `x y, x y` to positions. */
export function parseLine(text) {
  return text.split(',').map((pair) => pair.trim().split(' ').map(Number));
}

function createRectangle([west, south, east, north]) {
  const ring = parseLine(
    `${west} ${south}, ${east} ${south}, ${east} ${north}, ${west} ${north}, ${west} ${south}`,
  );
  return { type: 'Polygon', coordinates: [ring.map(toWgs84)] };
}

/** Each record has `bounds` and any other properties. */
export function formatAreas(records) {
  const features = records.map(({ bounds, ...properties }) => ({
    type: 'Feature',
    properties,
    geometry: bounds && createRectangle(bounds),
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function formatZones(zones) {
  const defaults = { code: 'A', name: 'Zone', hours: 'Mon-Fri 8am-6pm', bounds: [-50, -50, 500, 500] };
  return formatAreas(zones.map((zone) => ({ ...defaults, ...zone })));
}

export function formatStreets(ways) {
  const elements = ways.map(({ line = '0 0, 100 0', ...tags }, index) => ({
    type: 'way',
    id: index + 1,
    tags: { highway: 'residential', name: 'Mill Road', ...tags },
    geometry: parseLine(line)
      .map(toWgs84)
      .map(([lon, lat]) => ({ lat, lon })),
  }));
  return JSON.stringify({ elements });
}

export function wrapGml(members) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<wfs:FeatureCollection xmlns:wfs="http://www.opengis.net/wfs" xmlns:gml="http://www.opengis.net/gml" xmlns:ms="urn:ms">
${members}
</wfs:FeatureCollection>
`;
}

function formatOrder({ line = '10 4, 40 4', ...overrides }, index) {
  const fields = {
    pm_id: index + 1,
    restriction: 'Permit holders only Mon-Fri 8am-6pm',
    street_name: 'Mill Road',
    ...overrides,
  };
  const posList = parseLine(line).flatMap(toWgs84).join(' ');
  return `<gml:featureMember><ms:ordersl>
  <ms:msGeometry><gml:LineString srsName="EPSG:4326"><gml:posList>${posList}</gml:posList></gml:LineString></ms:msGeometry>
  ${Object.entries(fields)
    .map(([name, value]) => `<ms:${name}>${value}</ms:${name}>`)
    .join('\n  ')}
</ms:ordersl></gml:featureMember>`;
}

export function formatOrders(orders) {
  return wrapGml(orders.map(formatOrder).join('\n'));
}

export function formatCamdenBays(bays) {
  const rows = bays.map(({ line, ...overrides }, index) => ({
    restriction_type: 'resident permit holders only',
    times_of_operation: 'mon-fri 08:30-18:30',
    maximum_stay: 'N/A',
    tariff: 'N/A',
    road_name: 'Mill Road',
    controlled_parking_zone: 'CA-N',
    valid_parking_permits: 'CA-N',
    epsg_4326_geojson_geometry: JSON.stringify({
      type: 'LineString',
      coordinates: parseLine(line).map(toWgs84),
    }),
    unique_identifier: index + 1,
    last_uploaded: '2026-09-03T23:00:35.000',
    ...overrides,
  }));
  return stringify(rows, { header: true });
}

export function formatSuspensions(spaces) {
  const rows = spaces.map(({ bounds, ...overrides }) => ({
    space_identifier: '9001',
    suspension_status: 'Suspended',
    suspension_start_date: '2027-02-01T00:00:00.000',
    suspension_end_date: '2027-02-03T23:59:00.000',
    location_polygon: bounds && createRectangle(bounds),
    ...overrides,
  }));
  return JSON.stringify(rows);
}
