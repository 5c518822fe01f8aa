import path from 'node:path';
import { COUNCILS, OPEN_GOVERNMENT_LICENCE } from './councils.js';

/**
 * @typedef {object} Download
 * @property {string} path The target, relative to the data directory. It is also the manifest's key.
 * @property {'arcgis' | 'socrata' | 'wfs' | 'file' | 'zip'} protocol
 * @property {string} url
 * @property {string} [boroughId]
 * @property {boolean} [hasAllStreets] The file completes every borough's street network.
 * @property {string} [where] ArcGIS only. An SQL filter.
 * @property {Record<string, string>} [renamedFields] ArcGIS only. New field names by the service's names.
 * @property {RegExp} [entryPattern] Zip only. Selects the entries to extract.
 */

/** @typedef {{ publisher: string, dataset: string, licence: string, attribution: string }} SourceDescription */

const OS_ATTRIBUTION = 'Contains OS data © Crown copyright and database right.';
const OGL_ATTRIBUTION = `Contains public sector information licensed under the ${OPEN_GOVERNMENT_LICENCE}.`;

// Keyed by the first component of the path in the data directory.
const LONDON_SOURCES = {
  'boroughs.geojson': {
    description: {
      publisher: 'Office for National Statistics',
      dataset: 'Borough boundaries',
      licence: OPEN_GOVERNMENT_LICENCE,
      attribution: `Source: Office for National Statistics. ${OS_ATTRIBUTION}`,
    },
    download: {
      path: 'boroughs.geojson',
      protocol: 'arcgis',
      url: 'https://services1.arcgis.com/ESMARspQHYMw9BZ9/arcgis/rest/services/Local_Authority_Districts_December_2024_Boundaries_UK_BFE/FeatureServer/0',
      where: "LAD24CD LIKE 'E09%'",
      renamedFields: { LAD24CD: 'code', LAD24NM: 'name' },
    },
  },
  osm: {
    description: {
      publisher: 'OpenStreetMap',
      dataset: 'Streets and parking tags',
      licence: 'Open Database Licence 1.0',
      attribution: '© OpenStreetMap contributors',
    },
    download: {
      path: 'osm/greater-london.osm.pbf',
      protocol: 'file',
      hasAllStreets: true,
      url: 'https://download.geofabrik.de/europe/united-kingdom/england/greater-london-latest.osm.pbf',
    },
  },
  postcodes: {
    description: {
      publisher: 'Ordnance Survey',
      dataset: 'Code-Point Open',
      licence: OPEN_GOVERNMENT_LICENCE,
      attribution:
        `${OS_ATTRIBUTION} Contains Royal Mail data © Royal Mail copyright and database right. ` +
        'Contains National Statistics data © Crown copyright and database right.',
    },
    download: {
      path: 'postcodes',
      protocol: 'zip',
      url: 'https://api.os.uk/downloads/v1/products/CodePointOpen/downloads?area=GB&format=CSV&redirect',
      entryPattern: /^Data\/CSV\/\w+\.csv$/i,
    },
  },
};

const COUNCIL_DATASETS = {
  zones: { title: 'Controlled parking zones', fileName: 'zones.geojson' },
  orders: { title: 'Traffic orders', fileName: 'orders.gml' },
  bays: { title: 'Parking bays', fileName: 'bays.csv' },
  suspensions: { title: 'Parking bay suspensions', fileName: 'suspensions.json' },
};

const LOWER_CASE_WORDS = ['and', 'of', 'upon'];
const IRREGULAR_COUNCIL_NAMES = {
  'city-of-london': 'City of London Corporation',
  westminster: 'Westminster City Council',
};

function getCouncilName(boroughId) {
  const capitaliseWord = (word) => word.charAt(0).toUpperCase() + word.slice(1);
  const words = boroughId
    .split('-')
    .map((word) => (LOWER_CASE_WORDS.includes(word) ? word : capitaliseWord(word)));
  return IRREGULAR_COUNCIL_NAMES[boroughId] ?? `${words.join(' ')} Council`;
}

function listCouncilDownloads([boroughId, datasets]) {
  return Object.entries(datasets)
    .filter(([, dataset]) => dataset.url)
    .map(([datasetId, { protocol, url, fileName = COUNCIL_DATASETS[datasetId].fileName }]) => ({
      path: `council/${boroughId}/${fileName}`,
      protocol,
      url,
      boroughId,
    }));
}

/**
 * Every file that the download command fetches.
 * @type {Download[]}
 */
export const SOURCE_REGISTRY = [
  ...Object.values(LONDON_SOURCES).map((source) => source.download),
  ...Object.entries(COUNCILS).flatMap(listCouncilDownloads),
];

/**
 * Returns the credit of a file in the data directory, whether or not its borough is registered.
 * @param {string} relativePath Such as `council/camden/bays.csv`.
 * @returns {SourceDescription}
 * @throws {RangeError} If `relativePath` is outside the data directory's layout.
 */
export function describeSource(relativePath) {
  const [firstComponent, boroughId, fileName = ''] = relativePath.split('/');
  if (Object.hasOwn(LONDON_SOURCES, firstComponent)) {
    return LONDON_SOURCES[firstComponent].description;
  }
  const datasetId = path.parse(fileName).name;
  if (firstComponent !== 'council' || !Object.hasOwn(COUNCIL_DATASETS, datasetId)) {
    throw new RangeError(`relativePath ${relativePath} is not a source in the data directory's layout`);
  }
  const publisher = getCouncilName(boroughId);
  const licence = COUNCILS[boroughId]?.[datasetId]?.licence ?? 'Licence not stated';
  const credit = `Source: ${publisher}.`;
  return {
    publisher,
    dataset: COUNCIL_DATASETS[datasetId].title,
    licence,
    attribution: licence === OPEN_GOVERNMENT_LICENCE ? `${credit} ${OGL_ATTRIBUTION}` : credit,
  };
}
