const cors = require('cors');
const express = require('express');
const { rateLimit } = require('express-rate-limit');
const { getHealth } = require('./health');
const { createErrorHandler, sendError } = require('./routes/errors');
const { createPlaceRoutes } = require('./routes/places');

const MAX_BODY_BYTES = 8192;

function createApp({ config, geocoder, router, logger }) {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', config.trustedProxyCount);

  if (config.previewOrigin) {
    app.use(
      cors({ origin: [config.previewOrigin], methods: ['GET', 'POST'], exposedHeaders: ['Retry-After'] }),
    );
  }

  app.get('/health', async (request, response) => {
    const health = await getHealth({ geocoder, router });
    response.status(health.search.isReady && health.routing.isReady ? 200 : 503).json(health);
  });

  app.use(
    '/v1',
    rateLimit({
      windowMs: 60_000,
      limit: config.rateLimitPerMinute,
      // The library's validation warnings can contain a client address.
      validate: false,
      handler: (request, response) =>
        sendError(response, 429, `More than ${config.rateLimitPerMinute} requests in one minute.`),
    }),
    express.json({ limit: MAX_BODY_BYTES }),
    createPlaceRoutes({ geocoder, router }),
  );

  app.use((request, response) => sendError(response, 404, 'No such method and path.'));
  app.use(createErrorHandler(logger));
  return app;
}

module.exports = { createApp };
