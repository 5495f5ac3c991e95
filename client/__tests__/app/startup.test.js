import { screen } from '@testing-library/react-native';

import { PreviewMap } from '../../../dev/standIns/map/PreviewMap';
import { createFaultyStorage } from '../support/faultyStorage';
import { buildLineEntries } from '../support/records';
import { pressControl, renderApp } from '../support/renderApp';

const PROBLEM_TITLE = 'Some saved data couldn’t be opened';

const renderWithValue = (key, value) => renderApp({ entries: [...buildLineEntries(3), [key, value]] });

test('the app shows that it is loading until storage answers', async () => {
  await renderApp({ storage: { ...createFaultyStorage(), getAllKeys: () => new Promise(() => {}) } });
  expect(screen.getByLabelText('Loading your locations')).toBeOnTheScreen();
});

test('the user is told about a damaged record and continues with the others', async () => {
  await renderWithValue('location:line-location-2', '{"id":');
  expect(screen.getByText('Nearmark set aside 1 damaged item and opened the rest.')).toBeOnTheScreen();

  await pressControl('Continue');

  expect(screen.getAllByLabelText(/^Marker/)).toHaveLength(2);
});

test('a damaged entitlement points to Restore', async () => {
  await renderWithValue('entitlement', '{"unl');
  expect(screen.getByText(/tap Restore in Settings/)).toBeOnTheScreen();
});

test('a failed load can be tried again', async () => {
  const storage = createFaultyStorage(buildLineEntries(3));
  storage.faults.failsToList = true;
  await renderApp({ storage });
  expect(screen.getByText(PROBLEM_TITLE)).toBeOnTheScreen();
  storage.faults.failsToList = false;

  await pressControl('Try again');

  expect(screen.getAllByLabelText(/^Marker/)).toHaveLength(3);
});

test('data from a newer version asks for an update', async () => {
  await renderWithValue('formatVersion', '2');
  expect(screen.getByText('Update Nearmark')).toBeOnTheScreen();
});

test('a render error shows a recovery screen that restarts the app', async () => {
  // React reports the caught error to the console.
  console.error.mockImplementation(() => {});
  let isBroken = true;
  function BreakableMap(props) {
    if (isBroken) throw new Error('The map failed to render.');
    return <PreviewMap {...props} />;
  }
  await renderApp({ sample: 'errands', MapView: BreakableMap });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  isBroken = false;

  await pressControl('Restart Nearmark');

  expect(screen.getAllByLabelText(/^Marker/)).toHaveLength(6);
});
