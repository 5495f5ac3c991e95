/** @returns {Promise<Record<'search' | 'routing', {isReady: boolean, reason: string | null}>>} */
async function getHealth({ geocoder, router }) {
  return { search: await geocoder.getStatus(), routing: await router.getStatus() };
}

module.exports = { getHealth };
