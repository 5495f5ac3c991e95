const { TOWN_OSM_PATH } = require('../../server/__tests__/fixtures/town');
const { createImportedDeployment } = require('../../server/__tests__/support/deployment');

/**
 * Starts the real server on the invented town, in a database and a directory of its own that `stop` deletes.
 *
 * @returns {Promise<{baseUrl: string, stop: () => Promise<void>}>}
 */
async function startTownServer({ port = 0, previewOrigin = '' } = {}) {
  const deployment = await createImportedDeployment(TOWN_OSM_PATH);
  const server = await deployment
    .startServer({ PORT: String(port), PREVIEW_ORIGIN: previewOrigin })
    .catch(async (error) => {
      await deployment.destroy();
      throw error;
    });

  async function stop() {
    await server.stop();
    await deployment.destroy();
  }

  return { baseUrl: server.baseUrl, stop };
}

module.exports = { startTownServer };
