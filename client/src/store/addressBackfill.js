import { shallow } from 'zustand/shallow';

import { createTimer } from './timer';

const RETRY_DELAY_MS = 60_000;

/** Looks up, one at a time, the address of each location that was saved without one. */
export function startAddressBackfill(store, database, places) {
  const addresslessIds = new Set();
  const retryTimer = createTimer(fillAddresses);
  let isFilling = false;
  let isStopped = false;

  function findNextLocation() {
    const { locations, isOnline, isForeground } = store.getState();
    if (isStopped || !isOnline || !isForeground) return undefined;
    return [...locations.values()].find(({ id, address }) => address === '' && !addresslessIds.has(id));
  }

  async function fillAddress({ id, latitude, longitude }) {
    const { address } = await places.reverseGeocode(latitude, longitude);
    await database.commitChange(({ locations }) =>
      address !== '' && locations.has(id) ? { locations: [{ ...locations.get(id), address }] } : null,
    );
    if (address === '') addresslessIds.add(id);
  }

  async function fillAddresses() {
    if (isFilling) return;
    isFilling = true;
    try {
      for (let location = findNextLocation(); location; location = findNextLocation()) {
        await fillAddress(location);
      }
    } catch {
      retryTimer.start(RETRY_DELAY_MS);
    }
    isFilling = false;
  }

  const unsubscribe = store.subscribe(
    (state) => [state.locations, state.isOnline, state.isForeground],
    fillAddresses,
    { equalityFn: shallow, fireImmediately: true },
  );
  return () => {
    isStopped = true;
    unsubscribe();
    retryTimer.stop();
  };
}
