const { once } = require('node:events');
const { createHttpTerminator } = require('http-terminator');
const { createApp } = require('./app');
const { loadConfig } = require('./config');
const { createDatabase } = require('./database');
const { getHealth } = require('./health');
const { createRouter } = require('./routing/router');
const { createGeocoder } = require('./search/geocoder');

/** Longer than the app's 8 s request timeout. */
const DRAIN_TIMEOUT_MS = 10_000;

async function runServer(logger) {
  const config = loadConfig();
  const database = createDatabase({ databaseUrl: config.databaseUrl, logger });
  const geocoder = createGeocoder(database);
  const router = createRouter({ dataDirectory: config.routingDataDirectory });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  try {
    for (const [service, { isReady, reason }] of Object.entries(await getHealth({ geocoder, router }))) {
      if (!isReady) {
        logger.error(`Not ready for ${service}: ${reason}`);
      }
    }

    const server = createApp({ config, geocoder, router, logger }).listen(config.port, config.host);
    const terminator = createHttpTerminator({ server, gracefulTerminationTimeout: DRAIN_TIMEOUT_MS });
    await once(server, 'listening');
    logger.info(`Listening on http://${config.host}:${server.address().port}`);

    await stopSignal;
    logger.info('Draining open requests');
    await terminator.terminate();
  } finally {
    await Promise.all([router.close(), database.close()]);
  }
}

runServer(console).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
