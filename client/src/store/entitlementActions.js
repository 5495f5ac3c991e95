import { assertQuota } from '../domain/limits';

export function createEntitlementActions(store, database, billing, { runAction, showToast }) {
  /** Takes effect even if the write fails, because the purchase or the export has already happened. */
  function updateEntitlement(values) {
    return runAction(() =>
      database.commitOptimistically(({ entitlement }) => ({ entitlement: { ...entitlement, ...values } })),
    );
  }

  /** Resolves the billing outcome. Only 'purchased' changes the entitlement, so nothing takes an unlock away. */
  async function applyBillingResult(resultPromise) {
    const { outcome, purchaseId, purchasedAt } = await resultPromise.catch(() => ({ outcome: 'failed' }));
    if (outcome === 'purchased') {
      showToast('Nearmark is unlocked. No more limits.');
      await updateEntitlement({ unlocked: true, purchaseId, purchasedAt });
    }
    return outcome;
  }

  /** Throws a LimitError if one more item does not fit, so that a flow can stop before the user fills in a form. */
  function assertQuotaAvailable(quota) {
    assertQuota(store.getState(), quota, 1);
  }

  /** Runs `performExport` if the quota allows it, and counts it if it resolves. */
  async function runExport(performExport) {
    assertQuotaAvailable('exports');
    await performExport();
    await updateEntitlement({ exportsUsed: store.getState().entitlement.exportsUsed + 1 });
  }

  return {
    buyUnlock: () => applyBillingResult(billing.buyUnlock()),
    restorePurchase: () => applyBillingResult(billing.restorePurchase()),
    assertQuotaAvailable,
    runExport,
  };
}
