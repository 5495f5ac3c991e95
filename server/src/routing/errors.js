/** Routing cannot answer now. `message` never contains coordinates, so it is safe to log and to send. */
class RoutingUnavailableError extends Error {
  constructor(message, retryAfterSeconds = 1) {
    super(message);
    this.name = 'RoutingUnavailableError';
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

module.exports = { RoutingUnavailableError };
