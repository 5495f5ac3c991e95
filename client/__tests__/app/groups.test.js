import { screen } from '@testing-library/react-native';

import {
  openGroupMenu,
  pressControl,
  renderApp,
  renderFreshInstall,
  sortBy,
  typeText,
} from '../support/renderApp';

const getCardLabels = () => screen.getAllByTestId('group-card').map((card) => card.props.accessibilityLabel);
const getCardNames = () => getCardLabels().map((label) => label.split(',')[0]);

async function createGroup(name) {
  await pressControl('Groups');
  await pressControl('New group');
  await typeText('Group name', name);
  await pressControl('Create');
}

test('a card shows the name, the location count and the modified date', async () => {
  await renderApp({ sample: 'errands' });

  await pressControl('Groups');

  expect(getCardLabels()).toEqual([
    'My Locations, 8 locations · Modified Jan 3',
    'Saturday errands, 6 locations · Modified today, On map',
  ]);
});

test.each([
  ['Name', ['Home', 'Work']],
  ['Date added', ['Work', 'Home']],
  ['Date modified', ['Home', 'Work']],
])('groups sort by %s', async (sortLabel, expectedNames) => {
  await renderFreshInstall();
  await createGroup('Work');
  await openGroupMenu('My Locations');
  await pressControl('Rename');
  await typeText('Group name', 'Home');
  await pressControl('Rename');

  await sortBy(sortLabel);

  expect(getCardNames()).toEqual(expectedNames);
});

test('a group picker uses the same order', async () => {
  await renderApp({ sample: 'errands' });
  await pressControl('Groups');
  await sortBy('Date modified');
  await pressControl('Map');

  await pressControl(/^Switch group/);

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Saturday errands/);
});

test.each([
  [' ', 'Enter a name'],
  ['n'.repeat(61), 'Use 60 characters or fewer'],
])('an invalid name is refused (%#)', async (name, expectedError) => {
  await renderFreshInstall();
  await createGroup(name);
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('tapping a group shows it fitted on the map', async () => {
  await renderApp({ sample: 'errands' });
  await pressControl('Groups');

  await pressControl(/^My Locations,/);

  expect(screen.getByLabelText(/^Switch group: My Locations/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Marker/)).toHaveLength(8);
});

test('deleting asks first, with the location count', async () => {
  const { storage } = await renderApp({ sample: 'errands' });
  await openGroupMenu('Saturday errands');

  await pressControl('Delete');

  expect(screen.getByText('This also deletes its 6 locations. You can’t undo it.')).toBeOnTheScreen();
  expect(storage.getRecords('location:')).toHaveLength(14);
});

test('a confirmed deletion removes the group and its locations', async () => {
  const { storage } = await renderApp({ sample: 'errands' });
  await openGroupMenu('Saturday errands');

  await pressControl('Delete');
  await pressControl('Delete');

  expect(getCardNames()).toEqual(['My Locations']);
  expect(storage.getRecords('location:')).toHaveLength(8);
});

test('a group’s menu opens Export for that group', async () => {
  await renderApp({ sample: 'errands' });
  await openGroupMenu('My Locations');

  await pressControl('Export PDF');

  expect(screen.getByLabelText('Group: My Locations')).toBeOnTheScreen();
});
