/** No store billing library is linked, so nothing can be bought or restored; see docs/release.md. */
export const billing = {
  async buyUnlock() {
    return { outcome: 'unavailable' };
  },

  async restorePurchase() {
    return { outcome: 'unavailable' };
  },

  async getStatus() {
    return { isAvailable: false, displayPrice: null };
  },
};
