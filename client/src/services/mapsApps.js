import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';

// app.config.js declares the same schemes, without which neither platform answers canOpenURL.
import SCHEMES_BY_PLATFORM from './mapsAppSchemes.json';

function formatPoint({ latitude, longitude }) {
  return `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
}

// Each `buildUrl` takes `{target, name, start, mode}`, already formatted for a URL. `start` may be null.
const MAPS_APPS = {
  apple: {
    name: 'Apple Maps',
    buildUrl: ({ target, mode }) => `maps://?daddr=${target}&dirflg=${mode === 'walking' ? 'w' : 'd'}`,
  },
  google: {
    name: 'Google Maps',
    // Other Android apps also claim `google.navigation:`, while this https link belongs to Google Maps alone.
    buildUrl: ({ target, mode }) =>
      Platform.OS === 'ios'
        ? `comgooglemaps://?daddr=${target}&directionsmode=${mode}`
        : `https://www.google.com/maps/dir/?api=1&destination=${target}&travelmode=${mode}`,
  },
  waze: {
    name: 'Waze',
    buildUrl: ({ target }) => `waze://?ll=${target}&navigate=yes`,
  },
  organic: {
    name: 'Organic Maps',
    // A route needs all five parameters in this order, so without a start the app only shows the destination.
    buildUrl: ({ target, name, start, mode }) => {
      if (!start) return `om://map?ll=${target}&n=${name}`;
      const routeType = mode === 'walking' ? 'pedestrian' : 'vehicle';
      return `om://route?sll=${start}&saddr=My%20location&dll=${target}&daddr=${name}&type=${routeType}`;
    },
  },
  citymapper: {
    name: 'Citymapper',
    buildUrl: ({ target, name }) => `citymapper://directions?endcoord=${target}&endname=${name}`,
  },
};

export const mapsApps = {
  async listInstalledApps() {
    const schemes = Object.entries(SCHEMES_BY_PLATFORM[Platform.OS]);
    const results = await Promise.allSettled(schemes.map(([, scheme]) => canOpenURL(`${scheme}://`)));
    return schemes
      .filter((_, index) => results[index].value)
      .map(([id]) => ({ id, name: MAPS_APPS[id].name }));
  },

  async openDirections(appId, { destination, origin, mode }) {
    const url = MAPS_APPS[appId].buildUrl({
      target: formatPoint(destination),
      name: encodeURIComponent(destination.name),
      start: origin && formatPoint(origin),
      mode,
    });
    await openURL(url);
  },
};
