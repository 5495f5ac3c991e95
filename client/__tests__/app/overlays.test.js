import { screen } from '@testing-library/react-native';

import { fireAndSettle, pressControl, renderApp } from '../support/renderApp';

async function renderSheet() {
  await renderApp({ sample: 'errands' });
  await pressControl(/^Switch group/);
}

test('a tap on the backdrop closes a sheet', async () => {
  await renderSheet();
  await fireAndSettle(screen.getByTestId('backdrop', { includeHiddenElements: true }), 'press');
  expect(screen.queryByText('Show a group')).toBeNull();
});

test('screen readers skip the screen under a sheet', async () => {
  await renderSheet();
  expect(screen.queryByLabelText('Add location')).toBeNull();
});

test('screen readers skip a sheet under another', async () => {
  await renderSheet();
  await pressControl('New group');
  expect(screen.queryByText('Show a group')).toBeNull();
  expect(screen.getByText('Room for every place')).toBeOnTheScreen();
});
