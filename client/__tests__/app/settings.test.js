import { screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { getMapProps, pressControl, renderApp, restartApp } from '../support/renderApp';

async function renderSettings() {
  const services = await renderApp({ sample: 'errands' });
  await pressControl('Settings');
  return services;
}

test('the distance mode shows on the map at once', async () => {
  await renderSettings();

  await pressControl('Walking');
  await pressControl('Map');
  await pressControl('Marker 1: Corner Pharmacy');

  expect(screen.getByText('0.3 mi · 6 min walk')).toBeOnTheScreen();
});

test('the default map type shows on the map and the add screen at once', async () => {
  await renderSettings();

  await pressControl('Satellite');
  await pressControl('Map');
  expect(getMapProps().mapType).toBe('satellite');
  await pressControl('Drop a pin');

  expect(getMapProps().mapType).toBe('satellite');
});

test('a choice survives a restart', async () => {
  const services = await renderSettings();
  await pressControl('Kilometres');

  await restartApp(services);
  await pressControl('Settings');

  expect(screen.getByLabelText('Kilometres')).toBeChecked();
});

test('a choice that cannot be stored still applies, and says so', async () => {
  const { storage } = await renderSettings();
  storage.faults.isFull = true;

  await pressControl('Kilometres');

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
  await pressControl('Restore');
  expect(screen.getByText('No earlier purchase was found for this store account.')).toBeOnTheScreen();
});
