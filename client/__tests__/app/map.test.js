import { screen } from '@testing-library/react-native';

import { createFakePosition, DEFAULT_POSITION } from '../../../dev/standIns/position';
import {
  addBySearch,
  fireAndSettle,
  getMap,
  getMapPosition,
  getMapProps,
  openList,
  runAndSettle,
  performAccessibilityAction,
  pressControl,
  renderApp,
  renderFreshInstall,
  sortBy,
} from '../support/renderApp';

const renderErrands = (options) => renderApp({ sample: 'errands', ...options });

test('markers have their location’s colour and the number of the current sort', async () => {
  await renderErrands();
  await openList();
  await sortBy('Name');

  expect(getMapProps().markers.slice(0, 2)).toMatchObject([
    { number: 1, label: 'Corner Pharmacy', color: '#1E7F43' },
    { number: 2, label: 'Farmers Market', color: '#C2307E' },
  ]);
});

test('a marker’s callout has its name, its distance and Details', async () => {
  await renderErrands();

  await pressControl('Marker 2: Juniper Coffee');

  expect(screen.getByLabelText(/^Details:/)).toHaveTextContent('Juniper Coffee0.6 mi · 2 min driveDetails');
});

test('Details opens the location', async () => {
  await renderErrands();
  await pressControl('Marker 2: Juniper Coffee');

  await pressControl(/^Details:/);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Pick up beans. Closes at 2 pm.');
});

test('a tap on the map closes the callout', async () => {
  await renderErrands();
  await pressControl('Marker 2: Juniper Coffee');

  await fireAndSettle(screen.getByTestId('map-background'), 'press');

  expect(screen.queryByLabelText(/^Details:/)).toBeNull();
});

test('two locations at the same coordinates are selected in turn', async () => {
  await renderFreshInstall();
  await addBySearch('gym', 'Gym');
  await addBySearch('gym', 'Gym');

  const selectedIds = [];
  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    await pressControl('Marker 1: Gym');
    selectedIds.push(getMapProps().selectedMarkerId);
  }

  expect(selectedIds.sort()).toEqual(
    getMapProps()
      .markers.map(({ id }) => id)
      .sort(),
  );
});

test('the list button names the nearest location', async () => {
  await renderErrands();

  expect(screen.getByLabelText(/^Open list/)).toHaveTextContent(/Nearest: Corner Pharmacy · 0\.3 mi/);
});

test('the group switcher shows another group’s markers', async () => {
  await renderErrands();

  await pressControl(/^Switch group/);
  await pressControl(/^My Locations/);

  expect(screen.getAllByLabelText(/^Marker/)).toHaveLength(8);
});

test.each(['Satellite', 'Hybrid'])('the map switches to %s without changing the default', async (label) => {
  const { storage } = await renderErrands();

  await pressControl('Map type');
  await pressControl(label);

  expect(getMapProps().mapType).toBe(label.toLowerCase());
  expect(storage.getRecords('settings')).toMatchObject([{ mapType: 'standard' }]);
});

test('My location centres the user', async () => {
  await renderErrands();
  await performAccessibilityAction(getMap(), 'panEast');

  await pressControl('My location');

  expect(getMapPosition('Your position').fromCenter).toBeCloseTo(0);
});

test('Fit all includes a distant user, and a second tap frames the markers only', async () => {
  const position = createFakePosition({
    permission: 'granted',
    position: { latitude: 47.6, longitude: -122.3 },
  });
  await renderErrands({ position });

  await pressControl('Fit all');
  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  await pressControl('Fit all');

  expect(screen.queryByLabelText('Your position')).toBeNull();
  expect(screen.getAllByLabelText(/^Marker/)).toHaveLength(6);
});

test('the empty group’s Add button opens search', async () => {
  await renderFreshInstall();

  await pressControl('Add');

  expect(screen.getByLabelText('Search for a place')).toBeOnTheScreen();
});

describe('without location permission', () => {
  test('the dot is hidden and the map asks to enable location', async () => {
    await renderErrands({ permission: 'blocked' });

    expect(screen.queryByLabelText('Your position')).toBeNull();
    expect(screen.getByText('Enable location to see distances')).toBeOnTheScreen();
  });

  test('Enable asks again while the system allows it', async () => {
    await renderErrands({ permission: 'askable' });

    await pressControl('Enable');

    expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  });

  test('Enable opens system settings once it does not', async () => {
    const { position } = await renderErrands({ permission: 'blocked' });

    await pressControl('Enable');

    expect(position.getSettingsOpenCount()).toBe(1);
  });
});

test('the map says that it is finding the user until the first fix', async () => {
  const { position } = await renderErrands({
    position: createFakePosition({ permission: 'granted', position: null }),
  });
  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

  await runAndSettle(() => position.moveTo(DEFAULT_POSITION));

  expect(screen.queryByText('Finding your location…')).toBeNull();
});
