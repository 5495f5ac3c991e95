// Defines crypto.getRandomValues, which uuid needs, so it comes first.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { billing } from './src/services/billing';
import { device } from './src/services/device';
import { createMapView } from './src/services/map/createMapView';
import { mapsApps } from './src/services/mapsApps';
import { network } from './src/services/network';
import { pdf } from './src/services/pdf';
import { createHttpPlaces } from './src/services/places';
import { position } from './src/services/position';

const services = {
  MapView: createMapView({ accessToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN }),
  places: createHttpPlaces({ baseUrl: process.env.EXPO_PUBLIC_API_URL }),
  position,
  network,
  billing,
  mapsApps,
  pdf,
  storage: AsyncStorage,
  device,
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
