import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp } from '../support/renderApp';

const queryStep = () => screen.queryByText(/^Step \d of 4$/);

test('the steps are search, pin, list and fit all', async () => {
  await renderApp();

  for (const title of ['Add a place', 'Or drop a pin', 'See which is closest']) {
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressControl('Next');
  }

  expect(screen.getByText('See everything at once')).toBeOnTheScreen();
});

test.each([[['Skip']], [['Next', 'Next', 'Next', 'Done']]])(
  '%j ends it for later launches',
  async (labels) => {
    const services = await renderApp();
    for (const label of labels) await pressControl(label);

    await restartApp(services);

    expect(queryStep()).toBeNull();
  },
);

test('location permission is requested only after it', async () => {
  const { position } = await renderApp();
  await expect(position.getPermission()).resolves.toBe('askable');

  await pressControl('Skip');

  await expect(position.getPermission()).resolves.toBe('granted');
});

test('Settings replays it', async () => {
  await renderApp({ sample: 'errands' });
  await pressControl('Settings');

  await pressControl('Replay tutorial');

  expect(queryStep()).toHaveTextContent('Step 1 of 4');
});
