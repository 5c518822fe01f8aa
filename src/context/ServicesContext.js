import { createContext, useContext } from 'react';

/**
 * The components of react-native-maps, or stand-ins that take the same props.
 * @typedef {object} MapComponents
 * @property {typeof import('react-native-maps').default} MapView
 * @property {typeof import('react-native-maps').Polyline} Polyline
 * @property {typeof import('react-native-maps').Marker} Marker
 */

/**
 * @typedef {object} Services
 * @property {import('../services/apiClient').ApiClient} api
 * @property {MapComponents} mapComponents
 * @property {import('../services/notifications').NotificationService} notifications
 * @property {ReturnType<import('../services/placeSearch/createPlaceSearch').createPlaceSearch>} searchPlaces
 */

export const ServicesContext = createContext(null);

/** @returns {Services} What the entry point handed to the app. */
export function useServices() {
  return useContext(ServicesContext);
}
