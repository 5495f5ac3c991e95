import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { perform, renderApp } from '../support/renderApp';

function setAppState(status) {
  const [, listener] = AppState.addEventListener.mock.calls.findLast(([eventName]) => eventName === 'change');
  return perform(() => listener(status));
}

test('permission granted in system settings shows when the app returns', async () => {
  const { position } = await renderApp({ sample: 'errands', permission: 'blocked' });

  await setAppState('background');
  position.setPermission('granted');
  await setAppState('active');

  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
});
