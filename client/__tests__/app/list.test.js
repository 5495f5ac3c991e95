import { screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { RowContent } from '../../src/screens/locationList/RowContent';
import { colors } from '../../src/theme/tokens';
import { buildLineEntries, getPointNorth } from '../support/records';
import {
  addBySearch,
  advanceTime,
  fireAndSettle,
  getMapProps,
  getRow,
  getRowLabels,
  getRowNames,
  getRows,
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
import { deferCalls } from '../support/services';

const FILTER_LABEL = 'Filter by name or address';
const NEAREST_FIRST = [
  'Corner Pharmacy',
  'Juniper Coffee',
  'Post Office',
  'Gym',
  'Hardware Store',
  'Farmers Market',
];
const CUSTOM_ORDER = [
  'Post Office',
  'Corner Pharmacy',
  'Hardware Store',
  'Juniper Coffee',
  'Farmers Market',
  'Gym',
];

async function renderList(options = { sample: 'errands' }) {
  const services = await renderApp(options);
  await openList();
  return services;
}

const layOutList = (height) =>
  fireAndSettle(screen.getByTestId('location-list-area'), 'layout', {
    nativeEvent: { layout: { width: 430, height } },
  });

describe('the sheet', () => {
  const dragSheet = (translationY) =>
    runAndSettle(() =>
      fireGestureHandler(getByGestureTestId('list-sheet-drag'), [{ translationY, velocityY: 0 }]),
    );

  test('drags up to full height', async () => {
    await renderList();
    await dragSheet(-250);
    expect(screen.getByLabelText('Lower list')).toBeOnTheScreen();
  });

  test('drags down to close', async () => {
    await renderList();
    await dragSheet(250);
    expect(getRows()).toEqual([]);
  });

  test('closes when the Map tab is tapped again', async () => {
    await renderList();
    await pressControl('Map');
    expect(getRows()).toEqual([]);
  });

  test('closes with a screen-reader action', async () => {
    await renderList();
    await performAccessibilityAction(screen.getByLabelText('Expand list'), 'close');
    expect(getRows()).toEqual([]);
  });

  test('lowers to half, highlights the row and opens its callout when a row is tapped', async () => {
    await renderList();
    await pressControl('Expand list');

    await fireAndSettle(getRow('Gym'), 'press');

    expect(screen.getByLabelText('Expand list')).toBeOnTheScreen();
    expect(getRow('Gym')).toBeSelected();
    expect(screen.getByLabelText(/^Details: Gym/)).toBeOnTheScreen();
  });

  test('opens scrolled to the selected row', async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await renderApp({ sample: 'errands' });
    await pressControl('Marker 6: Farmers Market');

    await openList();
    await layOutList(200);

    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: 6 * 72 - 200, animated: false });
  });

  test('switches between driving and walking', async () => {
    await renderList();
    await pressControl('Walking');
    expect(getRowLabels()[0]).toMatch(/0\.3 mi, 6 min$/);
  });

  test('says what to do in an empty group', async () => {
    await renderFreshInstall();
    await openList();
    expect(screen.getByText('Places you save appear here, nearest first.')).toBeOnTheScreen();
  });
});

describe('sorting', () => {
  test('by distance shows travel times, the nearest and the differences', async () => {
    await renderList();
    expect(getRowLabels().slice(0, 2)).toEqual([
      '1. Corner Pharmacy, 212 Alder Street, Riverton, Nearest, 0.3 mi, 1 min',
      '2. Juniper Coffee, 48 Market Street, Riverton, 0.6 mi, 2 min · +0.3 mi',
    ]);
  });

  test('by date shows section headers', async () => {
    await renderList();
    await sortBy('Date added');
    const headers = within(screen.getByTestId('location-list')).getAllByRole('heading');
    expect(headers.map((header) => header.props.children)).toEqual([
      'Today',
      'Yesterday',
      'Previous 7 days',
      'December 2026',
    ]);
  });

  test('is remembered per group', async () => {
    const services = await renderList();
    await sortBy('Name');

    await restartApp(services);
    await openList();
    expect(screen.getByLabelText('Sort: Name')).toBeOnTheScreen();
    await pressControl(/^Switch group/);
    await pressControl(/^My Locations/);

    expect(screen.getByLabelText('Sort: Distance')).toBeOnTheScreen();
  });

  test('without permission falls back to name and disables Distance', async () => {
    await renderList({ sample: 'errands', permission: 'blocked' });
    expect(getRowNames()).toEqual(NEAREST_FIRST.toSorted());

    await pressControl('Sort: Name');

    expect(screen.getByLabelText('Distance')).toBeDisabled();
  });
});

describe('custom order', () => {
  async function renderCustomList() {
    const services = await renderList();
    await sortBy('Custom');
    return services;
  }

  const DRAGGED_ORDER = ['Corner Pharmacy', 'Hardware Store', 'Post Office'];

  function dragFirstRowToThird() {
    const list = screen.UNSAFE_getByType(DraggableFlatList);
    const [first, ...others] = list.props.data;
    // The handler's promise is not returned, because it stays pending until the write ends.
    return runAndSettle(() => {
      list.props.onDragEnd({ from: 0, to: 2, data: others.toSpliced(2, 0, first) });
    });
  }

  test('stores a dragged row’s position', async () => {
    const services = await renderCustomList();

    await dragFirstRowToThird();
    await restartApp(services);
    await openList();

    expect(getRowNames().slice(0, 3)).toEqual(DRAGGED_ORDER);
  });

  test('shows the dragged order while it is being stored', async () => {
    const { storage } = await renderCustomList();
    deferCalls(jest.spyOn(storage, 'multiSet'));

    await dragFirstRowToThird();

    expect(getRowNames().slice(0, 3)).toEqual(DRAGGED_ORDER);
  });

  test('returns to the stored order when the dragged one cannot be stored', async () => {
    const { storage } = await renderCustomList();
    storage.faults.isFull = true;

    await dragFirstRowToThird();

    expect(getRowNames()).toEqual(CUSTOM_ORDER);
  });

  test.each([
    ['moveUp', ['Corner Pharmacy', 'Post Office', 'Hardware Store']],
    ['moveDown', ['Post Office', 'Hardware Store', 'Corner Pharmacy']],
  ])('has the screen-reader action %s', async (actionName, expectedNames) => {
    await renderCustomList();
    await performAccessibilityAction(getRow('Corner Pharmacy'), actionName);
    expect(getRowNames().slice(0, 3)).toEqual(expectedNames);
  });

  test('hides the handles while filtering', async () => {
    await renderCustomList();
    const countHandles = () => screen.queryAllByTestId('drag-handle', { includeHiddenElements: true }).length;
    expect(countHandles()).toBe(6);

    await typeText(FILTER_LABEL, 'o');

    expect(countHandles()).toBe(0);
  });

  test('puts a new location last', async () => {
    await renderCustomList();
    await addBySearch('kettle', 'Blue Kettle');
    expect(getRowNames()).toEqual([...CUSTOM_ORDER, 'Blue Kettle Café']);
  });
});

describe('the filter', () => {
  test('matches names and addresses and keeps the numbers', async () => {
    await renderList();
    await typeText(FILTER_LABEL, 'mar');
    expect(getRowLabels()).toEqual([
      expect.stringMatching(/^2\. Juniper/),
      expect.stringMatching(/^6\. Farmers/),
    ]);
  });

  test('highlights what matched', async () => {
    await renderList();
    await typeText(FILTER_LABEL, 'PHARM');
    expect(screen.getByTestId('filter-match')).toHaveTextContent('Pharm');
  });

  test('finds a location in another group and shows it there', async () => {
    await renderList();
    await typeText(FILTER_LABEL, 'dental');

    await pressControl(/^Maple Dental, My Locations/);

    expect(screen.getByLabelText(/^My Locations, 8 locations/)).toBeOnTheScreen();
    expect(getRow('Maple Dental')).toBeSelected();
  });

  test('is cleared when a location is added, so that its row shows', async () => {
    await renderList();
    await typeText(FILTER_LABEL, 'gym');
    await addBySearch('kettle', 'Blue Kettle');
    expect(getRowNames()).toContain('Blue Kettle Café');
  });

  test('has an empty state that leads back to all rows', async () => {
    await renderList();
    await typeText(FILTER_LABEL, 'zebra');
    expect(screen.getByText('No matching locations')).toBeOnTheScreen();

    await pressControl('Show all');

    expect(getRowNames()).toEqual(NEAREST_FIRST);
  });
});

describe('distances', () => {
  test('are the same in the row, the callout and the details', async () => {
    await renderList();
    await fireAndSettle(getRow('Gym'), 'press');
    expect(getRow('Gym')).toHaveTextContent(/1\.8 mi7 min/);
    expect(screen.getByLabelText(/^Details:/)).toHaveTextContent(/1\.8 mi · 7 min drive/);

    await pressControl(/^Details:/);

    expect(screen.getByText('1.8 mi')).toBeOnTheScreen();
    expect(screen.getByText('7 min drive')).toBeOnTheScreen();
  });

  test('are dimmed, not replaced, during a refresh after a short move', async () => {
    const { places, position } = await renderList();
    deferCalls(places.getDistances);

    await runAndSettle(() => position.moveTo(getPointNorth(300)));

    expect(within(getRow('Gym')).getByText('1.8 mi')).toHaveStyle({ color: colors.textOutdated });
  });

  test('return when Retry succeeds after a failure', async () => {
    const { places } = await renderList();
    places.getDistances.mockRejectedValueOnce(new Error('The request failed.'));
    await pressControl('Walking');
    expect(getRowLabels()[0]).toContain('≈');

    await pressControl('Retry');

    expect(getRowLabels()[0]).not.toContain('≈');
    expect(screen.queryByText('Showing straight-line distances')).toBeNull();
  });

  test.each([
    ['touch', 'location-list-area', 'touchStart', 'touchEnd'],
    ['scroll', 'location-list', 'scrollBeginDrag', 'scrollEndDrag'],
  ])('do not reorder the rows during a %s', async (_, testId, startEvent, endEvent) => {
    const { position } = await renderList();
    const event = { nativeEvent: { contentOffset: { x: 0, y: 0 } } };

    await fireAndSettle(screen.getByTestId(testId), startEvent, event);
    await runAndSettle(() => position.moveTo(getPointNorth(4000)));
    expect(getRowNames()).toEqual(NEAREST_FIRST);
    await fireAndSettle(screen.getByTestId(testId), endEvent, event);

    expect(getRowNames()[0]).toBe('Farmers Market');
  });
});

test('a swipe that closes another row still keeps the order until it ends', async () => {
  const { position } = await renderList();
  await fireAndSettle(getRow('Gym'), 'swipeableOpenStartDrag');
  await fireAndSettle(getRow('Gym'), 'swipeableWillOpen');

  await fireAndSettle(getRow('Post Office'), 'swipeableOpenStartDrag');
  await fireAndSettle(getRow('Gym'), 'swipeableWillClose');
  await runAndSettle(() => position.moveTo(getPointNorth(4000)));

  expect(getRowNames()).toEqual(NEAREST_FIRST);
});

describe('measuring from a saved location', () => {
  async function measureFrom(name) {
    await pressControl(/Change starting point$/);
    await pressControl(new RegExp(`^${name},`));
  }

  test('shows it as the start in the header, the list and the map', async () => {
    await renderList();

    await measureFrom('Gym');

    expect(screen.getByLabelText(/^Saturday errands, 6 locations from Gym/)).toBeOnTheScreen();
    expect(getRowLabels()[0]).toBe('1. Gym, 17 Foundry Lane, Riverton, Start');
    expect(getMapProps().markers.filter(({ isOrigin }) => isOrigin)).toMatchObject([{ label: 'Gym' }]);
  });

  test('names it beside each distance', async () => {
    await renderList();
    await measureFrom('Gym');

    await fireAndSettle(getRow('Post Office'), 'press');
    expect(getRowLabels()[1]).toMatch(/from Gym$/);
    expect(screen.getByLabelText(/^Details:/)).toHaveTextContent(/drive from Gym/);
    await pressControl(/^Details:/);

    expect(screen.getByText(/min drive from Gym$/)).toBeOnTheScreen();
  });

  test('accepts a location of another group, without permission', async () => {
    await renderList({ sample: 'errands', permission: 'blocked' });

    await measureFrom('Northside Grocery');

    expect(getRowLabels()[0]).toMatch(/^1\. Farmers Market.*Nearest/);
    expect(screen.getByText('Start: Northside Grocery')).toBeOnTheScreen();
    expect(screen.getByLabelText('Marker: Northside Grocery')).toBeOnTheScreen();
  });

  test('returns to my location on request', async () => {
    await renderList();
    await measureFrom('Gym');

    await measureFrom('My location');

    expect(getRowNames()).toEqual(NEAREST_FIRST);
  });
});

describe('a long list', () => {
  test('mounts at most 60 of 5,000 rows, also after scrolling', async () => {
    await renderList({ entries: buildLineEntries(5000), isOnline: false });
    const layoutMeasurement = { width: 430, height: 660 };
    const contentSize = { width: 430, height: 5000 * 72 };
    const list = screen.getByTestId('location-list');

    await fireAndSettle(list, 'layout', { nativeEvent: { layout: layoutMeasurement } });
    await fireAndSettle(list, 'contentSizeChange', contentSize.width, contentSize.height);
    await fireAndSettle(list, 'scroll', {
      nativeEvent: { contentOffset: { x: 0, y: 2500 * 72 }, contentSize, layoutMeasurement },
    });
    for (let batch = 0; batch < 10; batch += 1) await advanceTime();

    expect(getRowNames()).toContain('Stop 2505');
    expect(getRows().length).toBeLessThanOrEqual(60);
  });

  // A component's props object is replaced whenever it renders.
  const getRowProps = () => screen.UNSAFE_getAllByType(RowContent).map(({ props }) => props);

  test.each([
    ['a small move', 50],
    ['a move to a point at the same distance', 4000],
  ])('renders no row after %s', async (_, meters) => {
    const { position } = await renderList({ entries: buildLineEntries(1), isOnline: false });
    const propsBefore = getRowProps();

    await runAndSettle(() => position.moveTo(getPointNorth(meters)));

    expect(getRowProps().filter((props, index) => props !== propsBefore[index])).toEqual([]);
  });

  test('renders no routed row after a small move', async () => {
    const { position } = await renderList({ entries: buildLineEntries(6) });
    const propsBefore = getRowProps();

    await runAndSettle(() => position.moveTo(getPointNorth(50)));

    expect(getRowProps().map((props, index) => props === propsBefore[index])).toEqual(Array(6).fill(true));
  });
});
