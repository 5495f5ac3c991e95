import { screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { getMapProps, press, renderApp, restartApp } from '../support/renderApp';

async function renderSettings() {
  const services = await renderApp({ sample: 'errands' });
  await press('Settings');
  return services;
}

test('the distance mode shows on the map at once', async () => {
  await renderSettings();

  await press('Walking');
  await press('Map');
  await press('Marker 1: Corner Pharmacy');

  expect(screen.getByText('0.3 mi · 6 min walk')).toBeOnTheScreen();
});

test('the default map type shows on the map and the add screen at once', async () => {
  await renderSettings();

  await press('Satellite');
  await press('Map');
  expect(getMapProps().mapType).toBe('satellite');
  await press('Drop a pin');

  expect(getMapProps().mapType).toBe('satellite');
});

test('a choice survives a restart', async () => {
  const services = await renderSettings();
  await press('Kilometres');

  await restartApp(services);
  await press('Settings');

  expect(screen.getByLabelText('Kilometres')).toBeChecked();
});

test('a choice that cannot be stored still applies, and says so', async () => {
  const { storage } = await renderSettings();
  storage.faults.isFull = true;

  await press('Kilometres');

  expect(screen.getByLabelText('Kilometres')).toBeChecked();
  expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
});

test.each(['6 of 20 left', '0 of 2 left', '2 of 3 left', `Nearmark ${version}`, /Mapbox.*OpenStreetMap/s])(
  'Settings shows %s',
  async (text) => {
    await renderSettings();
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('Restore without a purchase says so', async () => {
  await renderSettings();
  await press('Restore');
  expect(screen.getByText('No earlier purchase was found for this store account.')).toBeOnTheScreen();
});
