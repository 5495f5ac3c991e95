/** What the user reads after a billing outcome other than 'purchased'. */
export const BILLING_MESSAGES = {
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  failed: 'The store couldn’t complete that. Nothing has changed, so you can try again.',
  notFound: 'No earlier purchase was found for this store account.',
  unavailable: 'Purchases aren’t available right now. The free version keeps working.',
};
