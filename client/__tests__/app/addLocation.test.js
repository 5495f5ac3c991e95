import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_PLACES } from '../../../dev/standIns/places';
import { DEFAULT_POSITION } from '../../../dev/standIns/position';
import {
  advanceTime,
  getControl,
  getMap,
  getMapProps,
  getRowLabels,
  openList,
  runAndSettle,
  performAccessibilityAction,
  pressControl,
  renderApp,
  renderFreshInstall,
  typeText,
} from '../support/renderApp';
import { deferCalls } from '../support/services';

const SEARCH_LABEL = 'Search for a place';
const OFFLINE_MESSAGE = 'Search needs a connection; drop a pin instead';

async function renderSearch(options) {
  const services = await renderApp({ sample: 'errands', ...options });
  await pressControl('Add location');
  return services;
}

describe('search', () => {
  test('sends one request for fast typing', async () => {
    const { places } = await renderSearch();

    for (const text of ['c', 'co', 'cof']) {
      fireEvent.changeText(getControl(SEARCH_LABEL), text);
      await advanceTime(100);
    }
    await advanceTime();

    expect(places.searchPlaces.mock.calls.map(([query]) => query)).toEqual(['cof']);
  });

  test('is biased to the centre of the map', async () => {
    const { places } = await renderFreshInstall();
    await pressControl('Add location');

    await typeText(SEARCH_LABEL, ' blue   kettle ');

    const { latitude, longitude } = DEFAULT_POSITION;
    expect(places.searchPlaces).toHaveBeenCalledWith(
      'blue kettle',
      expect.closeTo(latitude, 4),
      expect.closeTo(longitude, 4),
    );
  });

  test('discards a response to an earlier query', async () => {
    const { places } = await renderSearch();
    const calls = deferCalls(places.searchPlaces);
    await typeText(SEARCH_LABEL, 'juniper');
    await typeText(SEARCH_LABEL, 'kettle');

    await runAndSettle(() => calls[1].resolve([FAKE_PLACES[1]]));
    await runAndSettle(() => calls[0].resolve([FAKE_PLACES[0]]));

    expect(screen.getByText('Blue Kettle Café')).toBeOnTheScreen();
    expect(screen.queryByText('Juniper Coffee')).toBeNull();
  });

  test('marks the results that are already saved', async () => {
    await renderSearch();
    await typeText(SEARCH_LABEL, 'coffee');
    expect(screen.getByLabelText(/, Saved,/)).toHaveTextContent(/Juniper Coffee/);
  });

  test('credits OpenStreetMap', async () => {
    await renderSearch();
    await typeText(SEARCH_LABEL, 'coffee');
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  test('previews a result on the map, and Back returns to the results', async () => {
    await renderSearch();
    await typeText(SEARCH_LABEL, 'coffee');

    await pressControl(/^Blue Kettle/);
    expect(getMapProps().callout).toMatchObject({
      latitude: FAKE_PLACES[1].lat,
      longitude: FAKE_PLACES[1].lng,
    });
    await pressControl('Back');

    expect(screen.getByText('Daybreak Roasters')).toBeOnTheScreen();
  });

  test('says that a house number is not on the map, and offers to move the pin', async () => {
    const { places } = await renderSearch();
    places.searchPlaces.mockResolvedValue([
      { ...FAKE_PLACES[1], name: 'Mill Road', address: 'Mill Road, Riverton' },
    ]);
    await typeText(SEARCH_LABEL, '99 Mill Road');
    await pressControl(/^Mill Road, Street only/);
    expect(screen.getByText(/^No\. 99 isn’t on the map/)).toBeOnTheScreen();

    await pressControl('Move pin');

    expect(places.reverseGeocode).toHaveBeenLastCalledWith(FAKE_PLACES[1].lat, FAKE_PLACES[1].lng);
  });

  test('Save opens the form prefilled', async () => {
    await renderSearch();
    await typeText(SEARCH_LABEL, 'kettle');
    await pressControl(/^Blue Kettle/);

    await pressControl('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Blue Kettle Café');
    expect(screen.getByLabelText('Group: Saturday errands')).toBeOnTheScreen();
  });

  test.each([
    ['no result', 'zebra', 'No matching places'],
    ['201 characters', 'x'.repeat(201), 'That search is too long'],
    ['coordinates out of range', '95.1234, 2.2945', 'Those coordinates are out of range'],
  ])('explains %s', async (_, query, expectedMessage) => {
    await renderSearch();
    await typeText(SEARCH_LABEL, query);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('offline suggests a pin', async () => {
    await renderSearch({ isOnline: false });
    await typeText(SEARCH_LABEL, 'coffee');
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    await pressControl('Drop a pin instead');

    expect(screen.getByLabelText('Drop pin')).toBeChecked();
  });

  test('can be tried again after a refusal', async () => {
    const { places } = await renderSearch();
    places.searchPlaces.mockRejectedValueOnce(new Error('The server answered 503.'));
    await typeText(SEARCH_LABEL, 'kettle');
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    await pressControl('Try again');

    expect(screen.getByText('Blue Kettle Café')).toBeOnTheScreen();
  });

  test('at the free limit keeps the draft, which continues after a purchase', async () => {
    await renderSearch({ sample: 'full' });
    await typeText(SEARCH_LABEL, 'kettle');
    await pressControl(/^Blue Kettle/);
    await pressControl('Save');

    await pressControl('Buy for $4.99');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Blue Kettle Café');
  });
});

describe('pasted coordinates', () => {
  test('become a pin, offline too', async () => {
    const { storage } = await renderSearch({ isOnline: false });

    await typeText(SEARCH_LABEL, '22.9519° S, 43.2105° W');
    await pressControl(/^Pin at these coordinates/);
    await pressControl('Save');
    await pressControl('Save');

    expect(storage.getRecords('location:').at(-1)).toMatchObject({
      latitude: -22.9519,
      longitude: -43.2105,
      sourceType: 'pin',
    });
  });

  test('are not confused with an address that starts with digits', async () => {
    await renderSearch();
    await typeText(SEARCH_LABEL, '7 Orchard Row');
    expect(screen.getByText('Blue Kettle Café')).toBeOnTheScreen();
  });
});

describe('a pin', () => {
  async function renderPin(options) {
    const services = await renderFreshInstall(options);
    services.places.reverseGeocode.mockImplementation(async (lat) => ({
      address: `${lat} Mill Road, Riverton`,
    }));
    await pressControl('Drop a pin');
    return services;
  }

  test('is looked up once the map has settled', async () => {
    const { places } = await renderPin();
    places.reverseGeocode.mockClear();

    for (let step = 0; step < 3; step += 1) {
      fireEvent(getMap(), 'accessibilityAction', { nativeEvent: { actionName: 'panNorth' } });
      await advanceTime(100);
    }
    await advanceTime();

    expect(places.reverseGeocode).toHaveBeenCalledTimes(1);
    expect(
      screen.getByText(`${places.reverseGeocode.mock.lastCall[0]} Mill Road, Riverton`),
    ).toBeOnTheScreen();
  });

  test('saved while the map moves never takes the address of the earlier centre', async () => {
    const { storage } = await renderPin();

    fireEvent(getMap(), 'accessibilityAction', { nativeEvent: { actionName: 'panNorth' } });
    await pressControl('Save');
    await pressControl('Save');

    const [{ latitude, address }] = storage.getRecords('location:');
    expect(address).toBe(`${latitude} Mill Road, Riverton`);
  });

  test('ignores a late address of an earlier centre', async () => {
    const { places } = await renderPin();
    const calls = deferCalls(places.reverseGeocode);
    await performAccessibilityAction(getMap(), 'panNorth');
    await performAccessibilityAction(getMap(), 'panNorth');

    await runAndSettle(() => calls[0].resolve({ address: 'Old Street' }));

    expect(screen.getByText('Finding the address…')).toBeOnTheScreen();
  });

  test('saved offline shows its coordinates until its address arrives', async () => {
    const { network } = await renderPin({ isOnline: false });
    await pressControl('Save');
    await pressControl('Save');
    await openList();
    expect(getRowLabels()[0]).toContain('45.52310, -122.67650');

    await runAndSettle(() => network.setOnline(true));

    expect(getRowLabels()[0]).toContain('45.5231 Mill Road');
  });

  test('has its own map type', async () => {
    await renderPin();
    await pressControl('Map type');
    await pressControl('Hybrid');
    expect(getMapProps().mapType).toBe('hybrid');

    await pressControl('Back');

    expect(getMapProps().mapType).toBe('standard');
  });
});
