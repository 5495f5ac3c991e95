const os = require('node:os');
const { createPool } = require('generic-pool');
const { RoutingUnavailableError } = require('./errors');
const { getArchivePath, inspectArchive } = require('./tileArchive');
const { startWorkerProcess } = require('./workerProcess');

/** The two timeouts add up to less than the 8 s after which the app gives up. */
const DEFAULT_LIMITS = {
  workerCount: Math.min(os.availableParallelism(), 4),
  maxQueueLength: 64,
  queueTimeoutMs: 3000,
  calculationTimeoutMs: 4000,
};

const OVERLOAD_RETRY_AFTER_SECONDS = 2;
const MISSING_TILES_RETRY_AFTER_SECONDS = 60;

/**
 * Answers road distances from the tiles in `dataDirectory`, using a pool of worker processes. A worker that has
 * crashed, timed out or opened an older version of the tiles is replaced.
 *
 * @param {object} options
 * @param {string} options.dataDirectory
 * @param {Partial<typeof DEFAULT_LIMITS>} [options.limits]
 */
function createRouter({ dataDirectory, limits }) {
  const { workerCount, maxQueueLength, queueTimeoutMs, calculationTimeoutMs } = {
    ...DEFAULT_LIMITS,
    ...limits,
  };
  const archivePath = getArchivePath(dataDirectory);
  const getTilesVersion = () => inspectArchive(archivePath).version;

  const pool = createPool(
    {
      create: async () => ({ tilesVersion: getTilesVersion(), ...startWorkerProcess(archivePath) }),
      validate: async (worker) => worker.isRunning() && worker.tilesVersion === getTilesVersion(),
      destroy: (worker) => worker.stopProcess(),
    },
    {
      max: workerCount,
      maxWaitingClients: maxQueueLength,
      acquireTimeoutMillis: queueTimeoutMs,
      testOnBorrow: true,
      // The most recently used worker has the warmest caches.
      fifo: false,
    },
  );

  /** @returns {{isReady: boolean, reason: string|null}} */
  function getStatus() {
    const { problem } = inspectArchive(archivePath);
    return { isReady: problem === null, reason: problem };
  }

  function assertReady() {
    const { isReady, reason } = getStatus();
    if (!isReady) {
      throw new RoutingUnavailableError(reason, MISSING_TILES_RETRY_AFTER_SECONDS);
    }
  }

  /**
   * @param {{originLat: number, originLng: number, mode: 'driving'|'walking', points: {lat, lng}[]}} request
   * @returns {Promise<Array<{meters: number, seconds: number}|null>>} One entry per point; null for no route.
   * @throws {RoutingUnavailableError} On missing tiles, overload, a timeout or a crash.
   */
  async function getDistances(request) {
    assertReady();
    const worker = await pool.acquire().catch(() => {
      throw new RoutingUnavailableError(
        'Routing is overloaded: no worker process is free.',
        OVERLOAD_RETRY_AFTER_SECONDS,
      );
    });
    try {
      // The tiles can disappear while a request is queued.
      assertReady();
      const distances = await worker.calculateDistances(request, calculationTimeoutMs);
      await pool.release(worker);
      return distances;
    } catch (error) {
      await pool.destroy(worker);
      throw error;
    }
  }

  /** Finishes the accepted requests, then stops the workers. */
  async function close() {
    await pool.drain();
    await pool.clear();
  }

  return { getDistances, getStatus, close };
}

module.exports = { createRouter };
