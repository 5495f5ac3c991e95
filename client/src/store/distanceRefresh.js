import { createSelector } from 'reselect';
import { shallow } from 'zustand/shallow';

import { CACHE_LIFETIME_MS, getStraightDistance, isEntryFresh } from '../domain/distances';
import { planBatches } from '../domain/requestBatches';
import { sortLocations } from '../domain/sorting';
import { createRoutingPublisher } from './routingPublisher';
import { selectActiveGroupId, selectGroupLocations, selectLiveMeasurement } from './selectors';
import { createTimer } from './timer';

const MAX_REQUESTS_IN_FLIGHT = 2;
const LOCATION_COUNT_WHILE_MOVING = 120;
const FIRST_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;

const selectMeasuredGroupId = (state) => state.exportGroupId ?? selectActiveGroupId(state);
const selectOrigin = (state) => selectLiveMeasurement(state, selectMeasuredGroupId(state)).origin;

const selectNearestFirst = createSelector(
  [(state) => selectGroupLocations(state, selectMeasuredGroupId(state)), selectOrigin],
  (locations, origin) => {
    if (origin === null) return [];
    const destinations = locations.filter((location) => location.id !== origin.locationId);
    const distancesById = new Map(
      destinations.map((point) => [point.id, getStraightDistance(origin, point)]),
    );
    return sortLocations(destinations, 'distance', distancesById);
  },
);

/** A change of any of these values replaces the running refresh. */
function selectRefreshIdentity(state) {
  return [selectMeasuredGroupId(state), selectOrigin(state), state.settings.distanceMode];
}

/** A change of any of these values requires a new plan. */
function selectPlanInputs(state) {
  return [
    ...selectRefreshIdentity(state),
    selectNearestFirst(state),
    state.isOnline,
    state.isForeground,
    state.isMoving,
  ];
}

function buildEntry(location, result, { origin, mode, plannedAt }) {
  return {
    locationId: location.id,
    mode,
    originLocationId: origin.locationId,
    originLat: origin.latitude,
    originLng: origin.longitude,
    meters: result?.meters ?? null,
    seconds: result?.seconds ?? null,
    fetchedAt: new Date(plannedAt).toISOString(),
  };
}

/** Keeps the road distances of the measured group fresh. The rules are in docs/list.md. */
export function createDistanceRefresh(store, { places, storage }) {
  const publisher = createRoutingPublisher(store, storage);
  const expiryTimer = createTimer(planRequests);
  const backoffTimer = createTimer(planRequests);
  const retryAfterTimer = createTimer(planRequests);
  let refresh = null;
  let inFlightCount = 0;
  let backoffCount = 0;
  let hasLastRequestFailed = false;

  function planRequests() {
    const identity = selectRefreshIdentity(store.getState());
    const isNewRefresh = !shallow(identity, refresh?.identity);
    if (isNewRefresh) {
      refresh = { identity, requestedIds: new Set(), failureCountsById: new Map() };
      publisher.retainFailures([]);
      backoffTimer.stop();
    }
    publisher.retainFailures(selectNearestFirst(store.getState()));
    publisher.publishResults();

    const state = store.getState();
    const { origin, mode, entriesById, now } = selectLiveMeasurement(state, selectMeasuredGroupId(state));
    const isUserMoving = state.isMoving && origin?.locationId === null;
    const candidates = selectNearestFirst(state).slice(
      0,
      isUserMoving ? LOCATION_COUNT_WHILE_MOVING : undefined,
    );
    const isDue = ({ id }) =>
      !refresh.requestedIds.has(id) && !(backoffTimer.isRunning() && refresh.failureCountsById.has(id));
    const dueLocations = [];
    let oldestFetchTime = now;
    for (const location of candidates) {
      const entry = entriesById.get(location.id);
      if (isEntryFresh(entry, origin, now)) {
        oldestFetchTime = Math.min(oldestFetchTime, Date.parse(entry.fetchedAt));
      } else if (isDue(location)) {
        dueLocations.push(location);
      }
    }
    const batches = planBatches(dueLocations, refresh.failureCountsById);
    Object.assign(refresh, { origin, mode, batches, plannedAt: now });
    if (isNewRefresh && retryAfterTimer.isRunning() && batches.length > 0) {
      // Retry-After blocks every request. Marking the first batch as failed keeps the banner shown until it ends.
      publisher.addFailures(batches[0].map(({ id }) => id));
      publisher.publishResults();
    }
    expiryTimer.start(oldestFetchTime + CACHE_LIFETIME_MS - now);
    sendBatches();
  }

  function sendBatches() {
    const { isOnline, isForeground } = store.getState();
    // A success during the backoff shows that the server works, so only the failed batches keep waiting.
    const isPaused = retryAfterTimer.isRunning() || (backoffTimer.isRunning() && hasLastRequestFailed);
    if (!isOnline || !isForeground || isPaused) return;
    while (refresh?.batches.length > 0 && inFlightCount < MAX_REQUESTS_IN_FLIGHT) {
      requestBatch(refresh.batches.shift(), refresh);
    }
  }

  async function requestBatch(batch, ownRefresh) {
    const { origin, mode, requestedIds } = ownRefresh;
    const points = batch.map(({ latitude, longitude }) => ({ lat: latitude, lng: longitude }));
    batch.forEach(({ id }) => requestedIds.add(id));
    inFlightCount += 1;
    const { results, error } = await places
      .getDistances(origin.latitude, origin.longitude, mode, points)
      .then(
        (results) => ({ results }),
        (error) => ({ error }),
      );
    inFlightCount -= 1;
    batch.forEach(({ id }) => requestedIds.delete(id));
    if (refresh === null) return;

    if (error?.retryAfterMs) retryAfterTimer.start(error.retryAfterMs);
    if (ownRefresh === refresh) {
      if (results) recordSuccess(batch, results);
      else recordFailure(batch);
    }
    sendBatches();
    if (inFlightCount === 0) publisher.publishResults();
  }

  function recordSuccess(batch, results) {
    hasLastRequestFailed = false;
    backoffCount = 0;
    batch.forEach(({ id }) => refresh.failureCountsById.delete(id));
    publisher.addEntries(batch.map((location, index) => buildEntry(location, results[index], refresh)));
  }

  function recordFailure(batch) {
    const { failureCountsById } = refresh;
    hasLastRequestFailed = true;
    batch.forEach(({ id }) => failureCountsById.set(id, (failureCountsById.get(id) ?? 0) + 1));
    publisher.addFailures(batch.map(({ id }) => id));
    if (backoffTimer.isRunning()) return;
    backoffTimer.start(Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** backoffCount));
    backoffCount += 1;
  }

  /** Skips the backoff. A wait that the server asked for with Retry-After still holds. */
  function retryRequests() {
    backoffTimer.stop();
    planRequests();
  }

  function start() {
    const unsubscribePlan = store.subscribe(selectPlanInputs, planRequests, {
      equalityFn: shallow,
      fireImmediately: true,
    });
    const unsubscribeReconnect = store.subscribe(
      (state) => state.isOnline,
      (isOnline) => isOnline && retryRequests(),
    );
    return () => {
      unsubscribePlan();
      unsubscribeReconnect();
      [expiryTimer, backoffTimer, retryAfterTimer, publisher].forEach((part) => part.stop());
      refresh = null;
    };
  }

  return { start, retryRequests };
}
