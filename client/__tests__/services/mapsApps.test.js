import { Linking, Platform } from 'react-native';

import { mapsApps } from '../../src/services/mapsApps';

const DESTINATION = { name: "Tom & Jo's #2", latitude: 45.5231, longitude: -122.6765 };
const ORIGIN = { latitude: 45.5, longitude: -122.6 };
const TARGET = '45.523100,-122.676500';
const NAME = "Tom%20%26%20Jo's%20%232";

const PLATFORM_CASES = {
  ios: {
    appNames: ['Apple Maps', 'Google Maps', 'Waze', 'Organic Maps', 'Citymapper'],
    urls: [
      ['apple', 'driving', `maps://?daddr=${TARGET}&dirflg=d`],
      ['apple', 'walking', `maps://?daddr=${TARGET}&dirflg=w`],
      ['google', 'driving', `comgooglemaps://?daddr=${TARGET}&directionsmode=driving`],
      ['google', 'walking', `comgooglemaps://?daddr=${TARGET}&directionsmode=walking`],
    ],
  },
  android: {
    appNames: ['Google Maps', 'Waze', 'Organic Maps', 'Citymapper'],
    urls: [
      [
        'google',
        'driving',
        `https://www.google.com/maps/dir/?api=1&destination=${TARGET}&travelmode=driving`,
      ],
      [
        'google',
        'walking',
        `https://www.google.com/maps/dir/?api=1&destination=${TARGET}&travelmode=walking`,
      ],
    ],
  },
}[Platform.OS];

const ORGANIC_ROUTE = `om://route?sll=45.500000,-122.600000&saddr=My%20location&dll=${TARGET}&daddr=${NAME}`;

async function getOpenedUrl(appId, directions) {
  await mapsApps.openDirections(appId, { destination: DESTINATION, origin: ORIGIN, ...directions });
  return Linking.openURL.mock.lastCall[0];
}

async function listAppNames() {
  return (await mapsApps.listInstalledApps()).map(({ name }) => name);
}

test('lists every app of the platform when all are installed', async () => {
  Linking.canOpenURL.mockResolvedValue(true);

  expect(await listAppNames()).toEqual(PLATFORM_CASES.appNames);
});

test('lists only the apps whose scheme opens', async () => {
  Linking.canOpenURL.mockImplementation(async (url) => url === 'waze://');

  expect(await mapsApps.listInstalledApps()).toEqual([{ id: 'waze', name: 'Waze' }]);
});

test('a rejected probe omits only its own app', async () => {
  Linking.canOpenURL.mockImplementation(async (url) => {
    if (url === 'om://') return true;
    throw new Error('The scheme is not declared.');
  });

  expect(await listAppNames()).toEqual(['Organic Maps']);
});

test.each([
  ...PLATFORM_CASES.urls,
  ['waze', 'driving', `waze://?ll=${TARGET}&navigate=yes`],
  ['organic', 'driving', `${ORGANIC_ROUTE}&type=vehicle`],
  ['organic', 'walking', `${ORGANIC_ROUTE}&type=pedestrian`],
  ['citymapper', 'walking', `citymapper://directions?endcoord=${TARGET}&endname=${NAME}`],
])('opens %s for %s', async (appId, mode, expectedUrl) => {
  expect(await getOpenedUrl(appId, { mode })).toBe(expectedUrl);
});

test('Organic Maps shows the destination when the origin is unknown', async () => {
  expect(await getOpenedUrl('organic', { origin: null, mode: 'driving' })).toBe(
    `om://map?ll=${TARGET}&n=${NAME}`,
  );
});

test('a coordinate near zero has no exponent', async () => {
  const destination = { name: 'Meridian', latitude: 51.4779, longitude: 1e-7 };

  expect(await getOpenedUrl('waze', { destination })).toBe('waze://?ll=51.477900,0.000000&navigate=yes');
});
