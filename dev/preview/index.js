import 'leaflet/dist/leaflet.css';
import './preview.css';
import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { createPlaceSearch } from '../../src/services/placeSearch/createPlaceSearch';
import { API_URL } from './apiUrl';
import { MapView } from './map/MapView';
import { Marker, Polyline } from './map/overlays';
import { createNotificationStandIn } from './notifications';

const services = {
  apiUrl: API_URL,
  mapComponents: { MapView, Marker, Polyline },
  notifications: createNotificationStandIn(),
  searchPlaces: createPlaceSearch(() => require('../../assets/generated/placeIndex.json')),
};

function PreviewApp() {
  return <App {...services} />;
}

registerRootComponent(PreviewApp);
