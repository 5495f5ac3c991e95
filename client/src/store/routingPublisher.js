import { addCacheEntries, writeCache } from './distanceCache';
import { createTimer } from './timer';

const PUBLISH_INTERVAL_MS = 500;
const WRITE_DELAY_MS = 2000;

/**
 * Moves routing results into `state.routing` and storage. Each publication re-sorts the list and redraws the
 * markers, so the results of a long refresh are collected and published at intervals.
 */
export function createRoutingPublisher(store, storage) {
  const publishTimer = createTimer(publishResults);
  const writeTimer = createTimer(() => {
    const { routing, locations } = store.getState();
    writeCache(storage, routing.cache, locations);
  });
  let failedIds = new Set();
  let pendingEntries = [];

  function publishResults() {
    publishTimer.stop();
    const { routing } = store.getState();
    const cache = addCacheEntries(routing.cache, pendingEntries);
    if (pendingEntries.length > 0) writeTimer.start(WRITE_DELAY_MS);
    pendingEntries = [];
    store.setState({ routing: { cache, failedIds: new Set(failedIds), checkedAt: Date.now() } });
  }

  function schedulePublish() {
    if (!publishTimer.isRunning()) publishTimer.start(PUBLISH_INTERVAL_MS);
  }

  return {
    publishResults,
    addEntries(entries) {
      pendingEntries.push(...entries);
      entries.forEach(({ locationId }) => failedIds.delete(locationId));
      schedulePublish();
    },
    addFailures(locationIds) {
      locationIds.forEach((id) => failedIds.add(id));
      schedulePublish();
    },
    /** Forgets the failures of every location that is not one of `locations`. */
    retainFailures(locations) {
      failedIds = new Set(locations.map(({ id }) => id).filter((id) => failedIds.has(id)));
    },
    stop() {
      publishTimer.stop();
      writeTimer.stop();
    },
  };
}
