import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_GROUP_ID } from '../../src/domain/records';
import {
  advanceTime,
  getControl,
  getRowNames,
  openDetails,
  pressControl,
  renderApp,
  renderFreshInstall,
  typeText,
} from '../support/renderApp';

async function renderDetails() {
  const services = await renderApp({ sample: 'errands' });
  await openDetails('Gym');
  const getStoredGym = () => services.storage.getRecords('location:errands-location-6')[0];
  return { ...services, getStoredGym };
}

test('the details show the address and the coordinates', async () => {
  const { getStoredGym } = await renderDetails();
  const { latitude, longitude } = getStoredGym();

  expect(screen.getByText('17 Foundry Lane, Riverton')).toBeOnTheScreen();
  expect(screen.getByText(`${latitude.toFixed(5)}, ${longitude.toFixed(5)}`)).toBeOnTheScreen();
});

test('there are twelve colours', async () => {
  await renderDetails();
  expect(screen.getAllByRole('radio')).toHaveLength(12);
});

test('Save stores the name, notes, colour and group', async () => {
  const { getStoredGym } = await renderDetails();

  await typeText('Name', '  Pool ');
  await typeText('Notes', 'Lane 3\nBring a towel');
  await pressControl('Teal');
  await pressControl(/^Group:/);
  await pressControl(/^My Locations/);
  await pressControl('Save');

  expect(getStoredGym()).toMatchObject({
    name: 'Pool',
    notes: 'Lane 3\nBring a towel',
    color: '#00796F',
    groupId: DEFAULT_GROUP_ID,
  });
});

test('Save returns to the map, whose list shows the change', async () => {
  await renderDetails();

  await typeText('Name', 'Pool');
  await pressControl('Save');

  expect(getRowNames()).toContain('Pool');
  expect(screen.getByText('Saved “Pool”')).toBeOnTheScreen();
});

test.each([
  ['Name', '   ', 'Enter a name'],
  ['Name', 'n'.repeat(81), 'Use 80 characters or fewer'],
  ['Notes', 'n'.repeat(2001), 'Use 2000 characters or fewer'],
])('an invalid %s is refused and keeps its text (%#)', async (label, text, expectedError) => {
  const { getStoredGym } = await renderDetails();

  await typeText(label, text);
  await pressControl('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
  expect(getStoredGym()).toMatchObject({ name: 'Gym', notes: '' });
});

test('a double tap on Save writes a new location once', async () => {
  const { storage } = await renderFreshInstall();
  await pressControl('Drop a pin');
  await pressControl('Save');
  const saveButton = getControl('Save');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(storage.writtenKeys.filter((key) => key.startsWith('location:'))).toHaveLength(1);
});

test('a copy takes what the form shows, before it is saved', async () => {
  const { storage } = await renderDetails();
  await typeText('Notes', 'Lane 3');

  await pressControl('Copy to group');
  await pressControl(/^My Locations/);
  await pressControl('Copy to 1 group');

  expect(storage.getRecords('location:').at(-1)).toMatchObject({
    notes: 'Lane 3',
    groupId: DEFAULT_GROUP_ID,
  });
});

describe('when storage is full', () => {
  async function failToSave() {
    const services = await renderDetails();
    services.storage.faults.isFull = true;
    await typeText('Name', 'Pool');
    await pressControl('Save');
    return services;
  }

  test('the failure is shown and the form keeps its text', async () => {
    await failToSave();

    expect(screen.getByText('Couldn’t save. Your phone’s storage may be full.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pool');
  });

  test('Retry saves what the form holds by then', async () => {
    const { storage, getStoredGym } = await failToSave();
    await typeText('Name', 'Lido');
    storage.faults.isFull = false;

    await pressControl('Retry');

    expect(getStoredGym().name).toBe('Lido');
  });
});

describe('leaving', () => {
  test('an unchanged form asks nothing', async () => {
    await renderDetails();
    await pressControl('Back');
    expect(getRowNames()).toContain('Gym');
  });

  test('a changed form can be kept', async () => {
    await renderDetails();
    await typeText('Name', 'Pool');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pool');
  });

  test('a changed form can be discarded', async () => {
    await renderDetails();
    await typeText('Name', 'Pool');

    await pressControl('Back');
    await pressControl('Discard');

    expect(getRowNames()).toContain('Gym');
  });
});

describe('Delete', () => {
  test('does nothing until it is confirmed', async () => {
    const { getStoredGym } = await renderDetails();

    await pressControl('Delete');
    await pressControl('Cancel');

    expect(getStoredGym().name).toBe('Gym');
  });

  test('removes the location and returns to the map, even from a changed form', async () => {
    const { getStoredGym } = await renderDetails();
    await typeText('Name', 'Pool');

    await pressControl('Delete');
    await pressControl('Delete');

    expect(getStoredGym()).toBeUndefined();
    expect(getRowNames()).toHaveLength(5);
  });
});
