import { layerGroup, polyline } from 'leaflet';
import { useEffect } from 'react';
import { createApiClient } from '../../../src/services/apiClient';
import { isLineInBounds } from '../../../src/utils/geometry';
import { listTileKeys } from '../../../src/utils/tiles';
import { getMetresPerPoint } from '../../../src/utils/viewport';
import { API_URL } from '../apiUrl';
import { ensurePane } from './overlays';
import { createStreetLabels } from './streetLabels';

const MIN_ZOOM = 14;
const ROAD_WIDTH_METRES = 12;

const api = createApiClient(API_URL);
const requestsByTile = new Map();

async function fetchTileStreets(tileKey) {
  if (!requestsByTile.has(tileKey)) {
    requestsByTile.set(tileKey, api.fetchTile(tileKey));
  }
  try {
    const { segments } = await requestsByTile.get(tileKey);
    return segments.filter((segment) => segment.segment_type === 'street');
  } catch {
    requestsByTile.delete(tileKey);
    return [];
  }
}

async function fetchStreetsInView(map) {
  const view = map.getBounds().pad(0.1);
  const bounds = {
    west: view.getWest(),
    south: view.getSouth(),
    east: view.getEast(),
    north: view.getNorth(),
  };
  const tiles = await Promise.all(listTileKeys(bounds).map(fetchTileStreets));
  return tiles.flat().filter((street) => isLineInBounds(street.geometry, bounds));
}

function createRoads(map, streets, palette) {
  const lines = streets.map((street) => street.geometry.coordinates.map(([lng, lat]) => [lat, lng]));
  const weight = ROAD_WIDTH_METRES / getMetresPerPoint({ centre: map.getCenter(), zoom: map.getZoom() });
  const options = { pane: ensurePane(map, 0), interactive: false };
  return [
    polyline(lines, { ...options, color: palette.building, weight: weight + 3 }),
    polyline(lines, { ...options, color: palette.road, weight }),
  ];
}

/**
 * Stands in for Google's base map with the named streets of our own API, so no tile server is needed.
 * @param {{ map: import('leaflet').Map, palette: Record<string, string> }} props
 */
export function StreetLayer({ map, palette }) {
  useEffect(() => {
    const group = layerGroup().addTo(map);
    let latestRequest = null;

    async function drawStreets() {
      const request = map.getZoom() < MIN_ZOOM ? [] : fetchStreetsInView(map);
      latestRequest = request;
      const streets = await request;
      if (request === latestRequest) {
        const layers = [...createRoads(map, streets, palette), ...createStreetLabels(map, streets, palette)];
        group.clearLayers();
        layers.forEach((layer) => group.addLayer(layer));
      }
    }

    drawStreets();
    map.on('moveend', drawStreets);
    return () => {
      latestRequest = null;
      map.off('moveend', drawStreets);
      group.remove();
    };
  }, [map, palette]);

  return null;
}
