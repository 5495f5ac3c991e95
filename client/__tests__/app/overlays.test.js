import { screen } from '@testing-library/react-native';

import { fire, press, renderApp } from '../support/renderApp';

async function renderSheet() {
  await renderApp({ sample: 'errands' });
  await press(/^Switch group/);
}

test('a tap on the backdrop closes a sheet', async () => {
  await renderSheet();
  await fire(screen.getByTestId('backdrop', { includeHiddenElements: true }), 'press');
  expect(screen.queryByText('Show a group')).toBeNull();
});

test('screen readers skip the screen under a sheet', async () => {
  await renderSheet();
  expect(screen.queryByLabelText('Add location')).toBeNull();
});

test('screen readers skip a sheet under another', async () => {
  await renderSheet();
  await press('New group');
  expect(screen.queryByText('Show a group')).toBeNull();
  expect(screen.getByText('Room for every place')).toBeOnTheScreen();
});
