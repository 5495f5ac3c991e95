const PURCHASE_KEY = 'fakeStorePurchase';
const DISPLAY_PRICE = '$4.99';

function createMemoryPurchaseStorage() {
  const values = new Map();
  return { getItem: (key) => values.get(key), setItem: (key, value) => values.set(key, value) };
}

/**
 * The billing service with the control `setOutcome`.
 *
 * @param {object} [options]
 * @param {object} [options.purchaseStorage] `getItem` and `setItem` for the store's purchase record, which
 *   outlives the app's storage as it outlives a reinstall.
 * @param {string} [options.outcome] What `buyUnlock` gives: purchased, cancelled, failed or unavailable. The last
 *   two also apply to `restorePurchase`.
 */
export function createFakeBilling({
  purchaseStorage = createMemoryPurchaseStorage(),
  outcome: initialOutcome = 'purchased',
} = {}) {
  let outcome = initialOutcome;

  return {
    async buyUnlock() {
      if (outcome !== 'purchased') return { outcome };
      const purchase = { purchaseId: `test-purchase-${Date.now()}`, purchasedAt: new Date().toISOString() };
      await purchaseStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
      return { outcome, ...purchase };
    },
    async restorePurchase() {
      if (outcome === 'failed' || outcome === 'unavailable') return { outcome };
      const record = await purchaseStorage.getItem(PURCHASE_KEY);
      return record ? { outcome: 'purchased', ...JSON.parse(record) } : { outcome: 'notFound' };
    },
    async getStatus() {
      const isAvailable = outcome !== 'unavailable';
      return { isAvailable, displayPrice: isAvailable ? DISPLAY_PRICE : null };
    },

    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
  };
}
