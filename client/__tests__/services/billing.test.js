import { billing } from '../../src/services/billing';

test('production billing is unavailable and never unlocks', async () => {
  expect(await billing.getStatus()).toEqual({ isAvailable: false, displayPrice: null });
  expect(await billing.buyUnlock()).toEqual({ outcome: 'unavailable' });
  expect(await billing.restorePurchase()).toEqual({ outcome: 'unavailable' });
});
