/**
 * How a zones file names its values. Field names are normalised: lower case, with `_` between words.
 * @typedef {object} ZoneFields
 * @property {string} code The field with the zone's code, or with its name if it has no code.
 * @property {RegExp} [codePattern] Its first group selects the code from a longer value.
 * @property {string} [name] A name that mentions events makes the zone event-only.
 * @property {string} [status] A status can add event days, or say that the zone is not in force.
 * @property {string[]} hours One template a clause, with `{field}` placeholders. Empty clauses are dropped.
 * @property {RegExp} [hoursPattern] Its first group selects the hours from a longer text.
 */

/**
 * @typedef {object} CouncilDataset
 * @property {import('./registry.js').Download['protocol']} [protocol]
 * @property {string} [url] Absent if the operator obtains the file from the council.
 * @property {string} [fileName] Replaces the dataset's default file name.
 * @property {string} [licence] Absent if the council states none.
 * @property {boolean} [isStale] Zones only. Imports every zone with low confidence.
 * @property {ZoneFields} [fields] Zones only.
 */

export const OPEN_GOVERNMENT_LICENCE = 'Open Government Licence v3.0';

/**
 * Each council's datasets, by borough id.
 * @type {Record<string, Partial<Record<'zones' | 'bays' | 'suspensions' | 'orders', CouncilDataset>>>}
 */
export const COUNCILS = {
  camden: {
    bays: {
      protocol: 'socrata',
      url: 'https://opendata.camden.gov.uk/resource/7hiv-3r9k.csv',
      licence: OPEN_GOVERNMENT_LICENCE,
    },
    suspensions: {
      protocol: 'socrata',
      url: 'https://opendata.camden.gov.uk/resource/av3b-8trg.json',
      licence: OPEN_GOVERNMENT_LICENCE,
    },
    zones: {
      protocol: 'socrata',
      url: 'https://opendata.camden.gov.uk/resource/vf6e-iymu.geojson',
      fields: {
        code: 'sub_zone_name',
        codePattern: /^(CA-[A-Z])/i,
        name: 'controlled_parking_zone_name',
        hours: ['Mon-Fri {control_monday_to_friday}', 'Sat {control_saturday}', 'Sun {control_sunday}'],
      },
    },
  },
  hackney: {
    zones: {
      protocol: 'wfs',
      url: 'https://map2.hackney.gov.uk/geoserver/wfs?service=WFS&version=2.0.0&request=GetFeature&typeNames=parking:controlled_parking_zone&outputFormat=application/json&srsName=EPSG:4326',
      licence: 'Licence not confirmed',
      fields: { code: 'zone', hours: ['{controlled_hours}'] },
    },
  },
  'hammersmith-and-fulham': {
    zones: {
      protocol: 'arcgis',
      url: 'https://www.rbkc.gov.uk/arcgis/rest/services/LBHF/INSPIRE/MapServer/10',
      isStale: true,
      fields: { code: 'zone', hours: ['{days} {time}'] },
    },
  },
  haringey: {
    zones: {
      protocol: 'wfs',
      url: 'https://my.haringey.gov.uk/getows.ashx?mapsource=mapsources/AllMaps&service=WFS&version=1.1.0&request=GetFeature&typename=Controlled_Parking_Zones',
      fileName: 'zones.gml',
      fields: { code: 'cpz_name', hours: ['{op_times}'] },
    },
  },
  harrow: {
    zones: {
      protocol: 'arcgis',
      url: 'https://mapping.harrow.gov.uk/server/rest/services/Public/Transport_and_Streets_2/MapServer/1',
      fields: {
        code: 'transportation_user_cpz_zone_boundaries_cpz',
        hours: ['{transportation_user_cpz_zone_boundaries_times}'],
      },
    },
  },
  hillingdon: {
    zones: {
      protocol: 'arcgis',
      url: 'https://services1.arcgis.com/vBu1s2ZA7rxzmHBD/arcgis/rest/services/Car_Park__CPZ_and_Railways_WFL1/FeatureServer/4',
      isStale: true,
      fields: { code: 'zones', name: 'label_2', hours: ['{times}'] },
    },
  },
  'kensington-and-chelsea': {
    zones: {
      protocol: 'arcgis',
      url: 'https://www.rbkc.gov.uk/arcgis/rest/services/RBKC/INSPIRE/MapServer/13',
      fields: { code: 'control', name: 'area_name', hours: ['{control_1}', '{control_2}', '{control_3}'] },
    },
  },
  'kingston-upon-thames': {
    zones: {
      protocol: 'arcgis',
      url: 'https://services2.arcgis.com/HGokIRbN2kiuIxW5/arcgis/rest/services/CPZ_updated/FeatureServer/0',
      // One field holds the scheme type, the hours, the code and the name, in that order.
      fields: {
        code: 'timeofoperation',
        codePattern: /\bZone (\S+)/i,
        hours: ['{timeofoperation}'],
        hoursPattern: /^(?:CPZ|PPA) (.+?)(?: Zone .*)?$/i,
      },
    },
  },
  lambeth: {
    zones: {
      protocol: 'arcgis',
      url: 'https://services5.arcgis.com/YzAbPjFO62myKADc/arcgis/rest/services/CPZSolid/FeatureServer/0',
      fields: { code: 'name', codePattern: /\((\w+)\)$/, hours: ['{hours}'] },
    },
  },
  merton: {
    zones: {
      protocol: 'arcgis',
      url: 'https://services-eu1.arcgis.com/lDzXrGJF6LKIhYUB/arcgis/rest/services/Controlled_Parking_Zone_Boundaries/FeatureServer/5',
      fields: { code: 'zone_label', hours: ['{operation_summary}'] },
    },
  },
  newham: {
    zones: {
      protocol: 'arcgis',
      url: 'https://services1.arcgis.com/trOdpHvvP7HrTfdb/arcgis/rest/services/Controlled_Parking_Zones/FeatureServer/0',
      fields: { code: 'name', status: 'cpz_status', hours: ['{times}'] },
    },
  },
  'tower-hamlets': {
    zones: {
      protocol: 'arcgis',
      url: 'https://services1.arcgis.com/KZuCGRSe2K5BiG1Z/arcgis/rest/services/Parking_Permit_Mini_Zones_view/FeatureServer/159',
      fields: { code: 'zone_code', hours: [] },
    },
  },
};
