import { screen } from '@testing-library/react-native';
import { newServer } from 'mock-xmlhttprequest';

import { advanceTime, getRowLabels, openList, pressControl, renderApp, typeText } from '../support/renderApp';

// This mock server has no routes, so it never answers. axios looks for the class when it loads.
global.XMLHttpRequest = newServer().MockXhr;
const { createHttpPlaces } = require('../../src/services/places');

const renderWithSilentServer = () =>
  renderApp({ sample: 'errands', places: createHttpPlaces({ baseUrl: 'https://places.test' }) });

test('distances fall back to straight lines, with the banner, after 8 s', async () => {
  await renderWithSilentServer();
  await openList();
  await advanceTime(6500);
  expect(screen.queryByText('Showing straight-line distances')).toBeNull();

  await advanceTime(1000);

  expect(screen.getByText('Showing straight-line distances')).toBeOnTheScreen();
  expect(getRowLabels()[0]).toMatch(/≈ 0\.2 mi$/);
});

test('search asks for a connection after 8 s', async () => {
  await renderWithSilentServer();
  await pressControl('Add location');
  await typeText('Search for a place', 'coffee');
  await advanceTime(7000);
  expect(screen.getByText('Searching…')).toBeOnTheScreen();

  await advanceTime(1000);

  expect(screen.getByText('Search needs a connection; drop a pin instead')).toBeOnTheScreen();
});
