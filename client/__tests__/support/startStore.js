import { createAppStore } from '../../src/store/createAppStore';
import { createTestServices, NOW } from './services';

const stopFunctions = [];

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  stopStores();
  jest.useRealTimers();
});

function stopStores() {
  stopFunctions.splice(0).forEach((stop) => stop());
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Ends any running store, then loads a new one with `createTestServices(options)`. */
export async function startStore(options) {
  stopStores();
  const services = createTestServices(options);
  const { store, actions, start } = createAppStore(services);
  stopFunctions.push(start());
  await advanceTime();
  return { ...services, actions, getState: store.getState };
}

/** Starts again on what `app` has stored, with working storage. */
export function restartStore(app, options) {
  return startStore({ entries: [...app.storage.values], billing: app.billing, ...options });
}
