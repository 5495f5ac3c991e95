const { ZodError } = require('zod');
const { DatabaseUnavailableError } = require('../database');
const { RoutingUnavailableError } = require('../routing/errors');

const ERROR_CODES = {
  400: 'invalid_request',
  404: 'not_found',
  413: 'body_too_large',
  429: 'rate_limited',
  500: 'internal_error',
  503: 'unavailable',
};

function sendError(response, status, message) {
  response.status(status).json({ error: { code: ERROR_CODES[status], message } });
}

function describeIssue({ path, message }) {
  return `${path.join('.') || 'body'}: ${message}`;
}

/** An error's message can quote the request, so it is left out. */
function describeWithoutMessage(error) {
  const header = String(error);
  const frames = error.stack?.startsWith(header) ? error.stack.slice(header.length) : '';
  return `Unexpected ${error.name}${frames}`;
}

function createErrorHandler(logger) {
  // eslint-disable-next-line no-unused-vars -- Express recognises an error handler by its four parameters.
  return function handleError(error, request, response, next) {
    if (error instanceof ZodError) {
      sendError(response, 400, error.issues.map(describeIssue).join('; '));
    } else if (error instanceof DatabaseUnavailableError || error instanceof RoutingUnavailableError) {
      logger.error(error.message);
      response.set('Retry-After', String(error.retryAfterSeconds));
      sendError(response, 503, error.message);
    } else if (error.status === 413) {
      sendError(response, 413, `body: Larger than ${error.limit} bytes`);
    } else if (error.status >= 400 && error.status < 500) {
      sendError(response, 400, 'body: Expected a JSON object in UTF-8');
    } else {
      logger.error(describeWithoutMessage(error));
      sendError(response, 500, 'The server failed to answer this request.');
    }
  };
}

module.exports = { createErrorHandler, sendError };
