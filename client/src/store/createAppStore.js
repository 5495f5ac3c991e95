import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { getEntryOrigin, isEntryExpired } from '../domain/distances';
import { startAddressBackfill } from './addressBackfill';
import { createDatabase } from './database';
import { addCacheEntries, readCacheEntries } from './distanceCache';
import { createDistanceRefresh } from './distanceRefresh';
import { createEntitlementActions } from './entitlementActions';
import { createFeedbackActions } from './feedbackActions';
import { createGroupActions } from './groupActions';
import { createLocationActions } from './locationActions';
import { createPositionTracking } from './positionTracking';
import { createViewActions } from './viewActions';

function buildInitialState() {
  return {
    loadStatus: 'loading', // or 'ready' or 'newerFormat'
    loadProblem: null,

    // Stored; null until loaded. `groups` and `locations` are Maps by id.
    groups: null,
    locations: null,
    settings: null,
    entitlement: null,

    // Device
    isForeground: true,
    isOnline: true,
    permission: null,
    userPosition: null,
    anchorPosition: null,
    isMoving: false,

    // Distances
    routing: { cache: new Map(), failedIds: new Set(), checkedAt: Date.now() },
    hold: null,
    exportGroupId: null,

    // View
    selectedLocationId: null,
    cameraRequest: null, // {locationId} zooms to that location, and {} frames the active group
    listPosition: 'closed',
    listQuery: '',
    toast: null,
    upgradeRequest: null,
  };
}

/** Builds the state and its actions. Nothing is read or requested before `start()`. */
export function createAppStore(services) {
  const { storage, position, places, network, billing, device } = services;
  const store = createStore(subscribeWithSelector(buildInitialState));
  const database = createDatabase(store, storage);
  const feedbackActions = createFeedbackActions(store, loadRecords);
  const positionTracking = createPositionTracking(store, position);
  const distanceRefresh = createDistanceRefresh(store, services);

  async function restoreDistanceCache() {
    const entries = await readCacheEntries(storage);
    // The 200 m rule continues from where the stored distances were measured.
    const anchorEntry = entries.find(
      (entry) => !entry.originLocationId && !isEntryExpired(entry, Date.now()),
    );
    store.setState(({ routing }) => ({
      routing: { ...routing, cache: addCacheEntries(routing.cache, entries) },
      anchorPosition: anchorEntry ? getEntryOrigin(anchorEntry) : null,
    }));
  }

  async function loadRecords() {
    const isSupported = await database.loadRecords(device.getRegion());
    store.setState({ loadStatus: isSupported ? 'ready' : 'newerFormat' });
  }

  /** Loads the stored data, then starts the background work. Returns the function that stops it. */
  function start() {
    const stopFunctions = [
      network.watchConnection((isOnline) => store.setState({ isOnline })),
      store.subscribe((state) => state.loadStatus, startBackgroundWork),
    ];

    function startBackgroundWork(loadStatus) {
      if (loadStatus !== 'ready') return;
      stopFunctions.push(
        positionTracking.start(),
        distanceRefresh.start(),
        startAddressBackfill(store, database, places),
      );
    }

    restoreDistanceCache().then(loadRecords);
    return () => stopFunctions.forEach((stop) => stop());
  }

  const actions = {
    ...feedbackActions,
    ...createViewActions(store, database, feedbackActions.runAction),
    ...createLocationActions(store, database),
    ...createGroupActions(database),
    ...createEntitlementActions(store, database, billing, feedbackActions),
    reloadRecords: loadRecords,
    setForeground: (isForeground) => store.setState({ isForeground }),
    requestPermission: positionTracking.requestPermission,
    enableLocation: positionTracking.enableLocation,
    retryDistances: distanceRefresh.retryRequests,
  };

  return { store, actions, start };
}
