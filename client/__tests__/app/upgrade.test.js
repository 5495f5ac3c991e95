import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../test/fakes/billing';
import { runAndSettle, pressControl, renderApp } from '../support/renderApp';
import { deferCalls } from '../support/services';

const BUY_LABEL = 'Buy for $4.99';

async function renderUpgrade(billing = createFakeBilling()) {
  const services = await renderApp({ sample: 'errands', billing });
  await pressControl('Groups');
  await pressControl('New group');
  return services;
}

test('the sheet lists the limits and the store’s price', async () => {
  const getStatus = async () => ({ isAvailable: true, displayPrice: '5,49 €' });
  await renderUpgrade({ ...createFakeBilling(), getStatus });

  expect(screen.getByLabelText('Upgrade')).toHaveTextContent(
    /Locations20.*Groups2.*PDF exports3.*Buy for 5,49 €/,
  );
});

test('a purchase shows a toast, and the blocked action continues', async () => {
  await renderUpgrade();

  await pressControl(BUY_LABEL);

  expect(screen.getByText('Nearmark is unlocked. No more limits.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Group name')).toBeOnTheScreen();
});

test('a second tap during a purchase buys nothing', async () => {
  const billing = { ...createFakeBilling(), buyUnlock: jest.fn() };
  const calls = deferCalls(billing.buyUnlock);
  await renderUpgrade(billing);

  await pressControl(BUY_LABEL);
  await pressControl('Purchasing…');

  expect(calls).toHaveLength(1);
});

test('a purchase that completes after the sheet was closed unlocks without continuing', async () => {
  const billing = { ...createFakeBilling(), buyUnlock: jest.fn() };
  const calls = deferCalls(billing.buyUnlock);
  const { storage } = await renderUpgrade(billing);
  await pressControl(BUY_LABEL);
  await pressControl('Close');

  await runAndSettle(() => calls[0].resolve({ outcome: 'purchased', purchaseId: 'late', purchasedAt: null }));

  expect(storage.getRecords('entitlement')).toMatchObject([{ unlocked: true }]);
  expect(screen.queryByLabelText('Group name')).toBeNull();
});

test.each([
  ['cancelled', /^Purchase cancelled/],
  ['failed', /^The store couldn’t complete that/],
])('a %s purchase is explained and changes nothing', async (outcome, expectedMessage) => {
  const { storage } = await renderUpgrade(createFakeBilling({ outcome }));

  await pressControl(BUY_LABEL);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(storage.writtenKeys).not.toContain('entitlement');
});

test('Restore with nothing to restore is explained', async () => {
  await renderUpgrade();
  await pressControl('Restore');
  expect(screen.getByText(/^No earlier purchase/)).toBeOnTheScreen();
});

test('an unavailable store is explained, and Buy is disabled', async () => {
  await renderUpgrade(createFakeBilling({ outcome: 'unavailable' }));

  expect(screen.getByText(/^Purchases aren’t available/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Buy')).toBeDisabled();
});
