import { registerRootComponent } from 'expo';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { App } from './src/App';
import { getApiUrl } from './src/services/apiUrl';
import { createNotificationService } from './src/services/notifications';
import { createPlaceSearch } from './src/services/placeSearch/createPlaceSearch';

const services = {
  apiUrl: getApiUrl(),
  mapComponents: { MapView, Marker, Polyline },
  notifications: createNotificationService(),
  searchPlaces: createPlaceSearch(() => require('./assets/generated/placeIndex.json')),
};

function PhoneApp() {
  return <App {...services} />;
}

registerRootComponent(PhoneApp);
