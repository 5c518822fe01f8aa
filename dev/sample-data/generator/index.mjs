// Rewrites the files of dev/sample-data. The output is the same on every run.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { BOROUGHS, PLACES, WESTMINSTER } from './areas.mjs';
import { formatGeoJson, formatOrdersGml, formatOverpassJson, formatPostcodeCsv } from './formats.mjs';
import { createOrders } from './orders.mjs';
import { connectStreets } from './streetNetwork.mjs';
import { STREETS } from './streets.mjs';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '..');

function writeDataFile(relativePath, content) {
  const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, `${content}\n`);
}

function getZoneProperties({ code, name, hours, eventClause = '' }) {
  return { code, name, hours: hours + eventClause };
}

const streets = connectStreets(STREETS);

writeDataFile(
  'boroughs.geojson',
  formatGeoJson(BOROUGHS, ({ code, name }) => ({ code, name })),
);
writeDataFile('osm/streets.json', formatOverpassJson(streets, PLACES));
writeDataFile('postcodes/sample.csv', formatPostcodeCsv(streets));
writeDataFile(`council/${WESTMINSTER.id}/orders.gml`, formatOrdersGml(createOrders(streets)));
for (const { id, zones } of BOROUGHS.filter((borough) => borough.zones.length > 0)) {
  writeDataFile(`council/${id}/zones.geojson`, formatGeoJson(zones, getZoneProperties));
}
