import { assertQuota } from '../domain/limits';

export function createEntitlementActions(store, database, billing, runAction) {
  /** Stores outside of the caller's flow: the user has paid, so a failed write must not report a failure. */
  function updateEntitlement(values) {
    return runAction(() =>
      database.commitOptimistically(({ entitlement }) => ({ entitlement: { ...entitlement, ...values } })),
    );
  }

  /** Resolves the billing outcome. Only 'purchased' changes the entitlement, so nothing takes an unlock away. */
  async function applyBillingResult(resultPromise) {
    const { outcome, purchaseId, purchasedAt } = await resultPromise.catch(() => ({ outcome: 'failed' }));
    if (outcome === 'purchased') await updateEntitlement({ unlocked: true, purchaseId, purchasedAt });
    return outcome;
  }

  /** Runs `performExport` if the quota allows it, and counts it if it resolves. */
  async function runExport(performExport) {
    assertQuota(store.getState(), 'exports', 1);
    await performExport();
    await updateEntitlement({ exportsUsed: store.getState().entitlement.exportsUsed + 1 });
  }

  return {
    buyUnlock: () => applyBillingResult(billing.buyUnlock()),
    restorePurchase: () => applyBillingResult(billing.restorePurchase()),
    runExport,
  };
}
