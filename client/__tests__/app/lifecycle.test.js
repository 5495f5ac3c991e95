import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { openList, runAndSettle, renderApp, sortBy } from '../support/renderApp';

function setAppState(status) {
  const [, listener] = AppState.addEventListener.mock.calls.findLast(([eventName]) => eventName === 'change');
  return runAndSettle(() => listener(status));
}

test('permission granted in system settings shows when the app returns', async () => {
  const { position } = await renderApp({ sample: 'errands', permission: 'blocked' });

  await setAppState('background');
  position.setPermission('granted');
  await setAppState('active');

  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
});

test('the date headers follow the calendar when the app returns a day later', async () => {
  await renderApp({ sample: 'errands' });
  await openList();
  await sortBy('Date added');

  await setAppState('background');
  jest.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  await setAppState('active');

  expect(screen.queryByText('Today')).toBeNull();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});
