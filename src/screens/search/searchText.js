import { joinDetails } from '../../utils/formatText';

const PLACE_TYPES = {
  postcode: { label: 'Postcode', icon: 'mailbox-outline' },
  district: { label: 'Postcode district', icon: 'mailbox-outline' },
  street: { label: 'Street', icon: 'road-variant' },
  area: { label: 'Area', icon: 'map-marker-outline' },
  station: { label: 'Station', icon: 'train' },
  borough: { label: 'Borough', icon: 'city-variant-outline' },
};

/**
 * @param {boolean} isOnline
 * @returns {string}
 */
export function getSearchPrompt(isOnline) {
  return isOnline ? 'Street, place or postcode' : 'Search needs a connection';
}

/**
 * @param {{ name: string, type: keyof typeof PLACE_TYPES, area: string }} place
 * @returns {{ icon: string, detail: string }}
 */
export function describePlace({ name, type, area }) {
  const { label, icon } = PLACE_TYPES[type];
  return { icon, detail: joinDetails([label, area !== name && area]) };
}
