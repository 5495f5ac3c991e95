import { screen } from '@testing-library/react-native';

import { createFaultyStorage } from '../support/faultyStorage';
import {
  addBySearch,
  chooseRowCommand,
  fireAndSettle,
  getMap,
  getMapPosition,
  getRow,
  getRowLabels,
  openDetails,
  openList,
  runAndSettle,
  performAccessibilityAction,
  pressControl,
  renderApp,
  renderFreshInstall,
  restartApp,
  sortBy,
  typeText,
} from '../support/renderApp';

// Acceptance check 11 is in export.test.js.

test('acceptance 1: a fresh install shows the tutorial, then the empty "My Locations"', async () => {
  await renderApp();
  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();

  await pressControl('Skip');

  expect(screen.getByText('My Locations')).toBeOnTheScreen();
  expect(screen.getByText('No locations yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Marker/)).toBeNull();
});

test('acceptance 2: a saved search result is a marker and a row with an address', async () => {
  await renderFreshInstall();

  await addBySearch('coffee', 'Juniper Coffee');
  await openList();

  expect(screen.getByLabelText('Marker 1: Juniper Coffee')).toBeOnTheScreen();
  expect(getRowLabels()).toEqual([expect.stringContaining('Juniper Coffee, 48 Market Street, Riverton')]);
});

test('acceptance 3: a dropped pin is stored with sourceType pin and an address', async () => {
  const { storage, places } = await renderFreshInstall();

  await pressControl('Drop a pin');
  await performAccessibilityAction(getMap(), 'panNorth');
  await pressControl('Save');
  await typeText('Name', 'Gym');
  await pressControl('Save');

  const [latitude, longitude] = places.reverseGeocode.mock.lastCall;
  expect(storage.getRecords('location:')).toMatchObject([
    { name: 'Gym', sourceType: 'pin', address: 'Dropped pin', latitude, longitude },
  ]);
  expect(latitude).toBeGreaterThan(45.524);
});

test('acceptance 4: three locations sort nearest first in the chosen unit', async () => {
  await renderFreshInstall();
  for (const name of ['Gym', 'Juniper Coffee', 'Post Office']) await addBySearch(name, name);

  await openList();
  await sortBy('Name');
  await sortBy('Distance');

  expect(getRowLabels()).toEqual([
    expect.stringMatching(/^1\. Juniper Coffee.* 0\.6 mi/),
    expect.stringMatching(/^2\. Post Office.* 1\.1 mi/),
    expect.stringMatching(/^3\. Gym.* 1\.8 mi/),
  ]);
});

test('acceptance 5: switching the unit shows every distance in km', async () => {
  await renderApp({ sample: 'errands' });
  await pressControl('Marker 3: Post Office');
  await openList();

  await pressControl('Settings');
  await pressControl('Kilometres');
  await pressControl('Map');

  expect(screen.getByLabelText(/^Details: Post Office, 1\.8 km/)).toBeOnTheScreen();
  expect(getRowLabels()).toEqual(Array(6).fill(expect.stringMatching(/\d k?m\b/)));
  expect(screen.queryByText(/\d (mi|ft)\b/)).toBeNull();
});

test('acceptance 6: in airplane mode the list shows straight-line distances', async () => {
  const { network } = await renderApp({ sample: 'errands' });

  await runAndSettle(() => network.setOnline(false));
  await openList();

  expect(getRowLabels()).toEqual(Array(6).fill(expect.stringMatching(/≈ \d\.\d mi/)));
  expect(screen.queryByText(/\d min/)).toBeNull();
});

test('acceptance 7: fit all shows both markers and the user, and a row centres its location', async () => {
  await renderFreshInstall();
  for (const name of ['Gym', 'Farmers Market']) await addBySearch(name, name);
  for (let step = 0; step < 9; step += 1) await performAccessibilityAction(getMap(), 'panWest');
  expect(screen.queryByLabelText(/^Marker/)).toBeNull();

  await pressControl('Fit all');
  expect(screen.getAllByLabelText(/^Marker|^Your position/)).toHaveLength(3);

  await openList();
  await fireAndSettle(getRow('Gym'), 'press');
  expect(getMapPosition('Marker 1: Gym').fromCenter).toBeCloseTo(0);
  expect(screen.queryByLabelText('Marker 2: Farmers Market')).toBeNull();
});

test('acceptance 8: saving a 21st free location opens Upgrade and saves nothing', async () => {
  const { storage } = await renderApp({ sample: 'full' });

  await pressControl('Add location');
  await typeText('Search for a place', 'kettle');
  await pressControl(/^Blue Kettle/);
  await pressControl('Save');

  expect(screen.getByText('You have saved all 20 free locations.')).toBeOnTheScreen();
  expect(storage.getRecords('location:')).toHaveLength(20);
});

test('acceptance 9: a third free group opens Upgrade', async () => {
  await renderApp({ sample: 'errands' });

  await pressControl('Groups');
  await pressControl('New group');

  expect(screen.getByText('You have used your 2 free groups.')).toBeOnTheScreen();
});

test('acceptance 10: a copy in another group is independent of its original', async () => {
  const { storage } = await renderApp({ sample: 'errands' });

  await openDetails('Gym');
  await pressControl('Copy to group');
  await pressControl(/^My Locations/);
  await pressControl('Copy to 1 group');
  await pressControl('Back');
  await chooseRowCommand('Gym', 'Details');
  await typeText('Name', 'Climbing gym');
  await pressControl('Save');

  const copies = storage.getRecords('location:').filter(({ address }) => address.startsWith('17 Foundry'));
  expect(copies.map(({ name, groupId }) => [name, groupId === 'errands'])).toEqual([
    ['Climbing gym', true],
    ['Gym', false],
  ]);
});

test('acceptance 12: a purchase lifts the limits, and Restore unlocks a reinstall', async () => {
  const services = await renderApp({ sample: 'full' });
  await pressControl('Settings');
  await pressControl('Buy unlock');
  await pressControl('Buy for $4.99');
  await pressControl('Map');
  await addBySearch('kettle', 'Blue Kettle');
  expect(services.storage.getRecords('location:')).toHaveLength(21);

  await restartApp(services, { storage: createFaultyStorage() });
  await pressControl('Skip');
  await pressControl('Settings');
  expect(screen.getByText('Free version')).toBeOnTheScreen();
  await pressControl('Restore');

  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
});
