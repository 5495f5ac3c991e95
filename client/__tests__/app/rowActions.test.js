import { screen } from '@testing-library/react-native';

import { createFakeMapsApps } from '../../../dev/standIns/mapsApps';
import { DEFAULT_POSITION } from '../../../dev/standIns/position';
import { buildLineEntries } from '../support/records';
import {
  chooseRowCommand,
  fireAndSettle,
  getRow,
  getRowNames,
  openDetails,
  openList,
  performAccessibilityAction,
  pressControl,
  renderApp,
  sortBy,
  typeText,
} from '../support/renderApp';

async function renderList(options) {
  const services = await renderApp({ sample: 'errands', ...options });
  await openList();
  return services;
}

const swipeRow = (name) => fireAndSettle(getRow(name), 'swipeableOpenStartDrag', 'left');

describe('deleting from the list', () => {
  test('a swipe deletes at once, with a haptic and an Undo toast', async () => {
    const { device } = await renderList();
    await swipeRow('Gym');

    await pressControl('Delete');

    expect(getRowNames()).not.toContain('Gym');
    expect(screen.getByText('Deleted “Gym”')).toBeOnTheScreen();
    expect(device.triggerHaptic).toHaveBeenCalledWith('warning');
  });

  test('Undo restores the row’s position in custom order', async () => {
    await renderList();
    await sortBy('Custom');
    const namesBefore = getRowNames();
    await chooseRowCommand('Hardware Store', 'Delete');

    await pressControl('Undo');

    expect(getRowNames()).toEqual(namesBefore);
  });

  test('one Undo restores several quick deletions, also at the free limit', async () => {
    const { storage } = await renderList({ sample: 'full' });
    await chooseRowCommand('Gym', 'Delete');
    await chooseRowCommand('Post Office', 'Delete');
    expect(screen.getByText('Deleted 2 locations')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(storage.getRecords('location:')).toHaveLength(20);
  });

  test('is a screen-reader action', async () => {
    await renderList();
    await performAccessibilityAction(getRow('Gym'), 'delete');
    expect(getRowNames()).not.toContain('Gym');
  });
});

describe('copying', () => {
  test('a swipe opens the chooser, where nothing is chosen yet', async () => {
    await renderList();
    await swipeRow('Gym');

    await pressControl('Copy to group');

    expect(screen.getByLabelText(/^My Locations/)).not.toBeChecked();
    expect(screen.getByLabelText('Copy')).toBeDisabled();
  });

  test('goes to several groups that were created in the chooser', async () => {
    const { storage } = await renderList({ entries: buildLineEntries(1) });
    await chooseRowCommand('Stop 1', 'Copy to group');
    for (const name of ['Second', 'Third']) {
      await pressControl('New group');
      await typeText('Group name', name);
      await pressControl('Create');
    }

    await pressControl('Copy to 2 groups');

    expect(new Set(storage.getRecords('location:').map(({ groupId }) => groupId)).size).toBe(3);
    expect(screen.getByText('Copied to 2 groups')).toBeOnTheScreen();
  });

  test('at the free limit continues after a purchase', async () => {
    const { storage } = await renderList({ sample: 'full' });
    await chooseRowCommand('Gym', 'Copy to group');
    await pressControl(/^My Locations/);
    await pressControl('Copy to 1 group');
    expect(storage.getRecords('location:')).toHaveLength(20);

    await pressControl('Buy for $4.99');

    expect(storage.getRecords('location:')).toHaveLength(21);
  });
});

describe('navigating', () => {
  test('lists only the installed apps', async () => {
    await renderList({ mapsApps: createFakeMapsApps({ apps: [{ id: 'waze', name: 'Waze' }] }) });

    await chooseRowCommand('Gym', 'Navigate');

    expect(screen.getAllByLabelText(/Maps$|Waze/)).toHaveLength(1);
  });

  test('hands the location and the travel mode to the chosen app', async () => {
    const { mapsApps } = await renderList();
    await pressControl('Walking');
    await chooseRowCommand('Gym', 'Navigate');

    await pressControl('Google Maps');

    expect(mapsApps.openedDirections).toMatchObject([
      { appId: 'google', destination: { name: 'Gym' }, origin: DEFAULT_POSITION, mode: 'walking' },
    ]);
  });

  test('offers to copy the coordinates if no app is installed', async () => {
    const { device } = await renderApp({
      entries: buildLineEntries(1),
      mapsApps: createFakeMapsApps({ apps: [] }),
    });
    await openDetails('Stop 1');
    await pressControl('Navigate');

    await pressControl(/^Copy coordinates,/);

    expect(device.copyText).toHaveBeenCalledWith('45.54109, -122.67650');
  });

  test('says so if the app cannot be opened', async () => {
    const openDirections = () => Promise.reject(new Error('The URL was refused.'));
    await renderList({ mapsApps: { ...createFakeMapsApps(), openDirections } });
    await chooseRowCommand('Gym', 'Navigate');

    await pressControl('Waze');

    expect(screen.getByText('Couldn’t open Waze.')).toBeOnTheScreen();
  });
});
