import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  getRows,
  openDetails,
  openList,
  runAndSettle,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

const pressBackButton = () =>
  runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress', { timeStamp: 0 }));

test('back closes a menu first and the list after it', async () => {
  await renderApp({ sample: 'errands' });
  await openList();
  await pressControl(/^Sort:/);

  await pressBackButton();
  expect(screen.queryByLabelText('Date added')).toBeNull();
  expect(getRows()).toHaveLength(6);
  await pressBackButton();

  expect(getRows()).toEqual([]);
});

test('back closes only the topmost of two sheets', async () => {
  await renderApp({ sample: 'errands' });
  await pressControl(/^Switch group/);
  await pressControl('New group');

  await pressBackButton();

  expect(screen.queryByLabelText('Upgrade')).toBeNull();
  expect(screen.getByText('Show a group')).toBeOnTheScreen();
});

test('back asks before it leaves a changed form, and closes that question', async () => {
  await renderApp({ sample: 'errands' });
  await openDetails('Gym');
  await typeText('Name', 'Pool');

  await pressBackButton();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await pressBackButton();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pool');
});

test('back skips the tutorial', async () => {
  await renderApp();
  await pressBackButton();
  expect(screen.getByText('No locations yet')).toBeOnTheScreen();
});
