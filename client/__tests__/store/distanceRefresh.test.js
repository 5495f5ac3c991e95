import { createFakePosition } from '../../../dev/standIns/position';
import { getStraightLineMeters } from '../../src/domain/geo';
import {
  selectDistances,
  selectDistanceStatus,
  selectSortedLocations,
  selectSortMode,
} from '../../src/store/selectors';
import { buildLineEntries, getPointNorth } from '../support/records';
import { createTestServices, deferCalls, NOW } from '../support/services';
import { advanceTime, restartStore, startStore } from '../support/startStore';

const MINUTE_MS = 60_000;
const PUBLISH_MS = 500;

const startLine = (locationCount, options) =>
  startStore({ entries: buildLineEntries(locationCount), ...options });

/** Starts with requests that stay pending in `app.calls` until the test settles them. */
async function startDeferredLine(locationCount, options) {
  const { places } = createTestServices();
  const calls = deferCalls(places.getDistances);
  return { ...(await startLine(locationCount, { places, ...options })), calls };
}

async function answerCall(call, meters = 5000) {
  call.resolve(call.args[3].map(() => ({ meters, seconds: 600 })));
  await advanceTime(PUBLISH_MS);
}

async function failCall(call, errorProperties) {
  call.reject(Object.assign(new Error('The request failed.'), errorProperties));
  await advanceTime(PUBLISH_MS);
}

async function moveNorth(app, meters) {
  app.position.moveTo(getPointNorth(meters));
  await advanceTime();
}

const getDistances = (app) => [...selectDistances(app.getState(), 'line').values()];
const getStatus = (app) => selectDistanceStatus(app.getState(), 'line');
const getRequestCount = (app) => app.places.getDistances.mock.calls.length;
const getRequestedPoints = (app) => app.places.getDistances.mock.calls.flatMap((args) => args[3]);

function countKinds(app) {
  const counts = {};
  getDistances(app).forEach(({ kind }) => (counts[kind] = (counts[kind] ?? 0) + 1));
  return counts;
}

describe('requests', () => {
  test('hold at most 24 points', async () => {
    const app = await startLine(50);
    expect(app.places.getDistances.mock.calls.map((args) => args[3].length)).toEqual([24, 24, 2]);
  });

  test('go nearest first', async () => {
    const app = await startLine(50, {
      position: createFakePosition({ permission: 'granted', position: getPointNorth(9000) }),
    });
    const latitudes = getRequestedPoints(app).map(({ lat }) => lat);
    expect(latitudes).toEqual(latitudes.toSorted((first, second) => second - first));
  });

  test('are limited to two in flight', async () => {
    const { calls } = await startDeferredLine(100);
    expect(calls).toHaveLength(2);
    await answerCall(calls[0]);
    expect(calls).toHaveLength(3);
  });

  test('stay limited to two in flight when a refresh is replaced', async () => {
    const app = await startDeferredLine(100);
    await moveNorth(app, 500);
    expect(app.calls).toHaveLength(2);
  });

  test('pause in the background and continue in the foreground', async () => {
    const app = await startDeferredLine(60);
    app.actions.setForeground(false);
    await answerCall(app.calls[0]);
    expect(app.calls).toHaveLength(2);
    app.actions.setForeground(true);
    expect(app.calls).toHaveLength(3);
  });

  test('use the chosen mode', async () => {
    const app = await startLine(1);
    await app.actions.updateSettings({ distanceMode: 'walking' });
    expect(app.places.getDistances.mock.calls.map((args) => args[2])).toEqual(['driving', 'walking']);
  });

  test('include only a location that was added', async () => {
    const app = await startLine(3);
    await app.actions.copyLocation('line-location-1', ['line']);
    expect(getRequestedPoints(app)).toHaveLength(3 + 1);
  });
});

describe('the cache', () => {
  test('is reused after a move of 199.9 m, which changes no distance', async () => {
    const app = await startLine(3);
    const distancesBefore = selectDistances(app.getState(), 'line');
    await moveNorth(app, 199.9);
    expect(selectDistances(app.getState(), 'line')).toBe(distancesBefore);
    expect(getRequestCount(app)).toBe(1);
  });

  test('is refreshed after a move of 200 m', async () => {
    const app = await startLine(3);
    await moveNorth(app, 200.001);
    expect(getRequestCount(app)).toBe(2);
  });

  test('is refreshed when small moves add up to 200 m', async () => {
    const app = await startLine(3);
    await moveNorth(app, 120);
    await moveNorth(app, 240);
    expect(getRequestCount(app)).toBe(2);
  });

  test('is refreshed at exactly 15 minutes', async () => {
    const app = await startLine(3);
    await advanceTime(15 * MINUTE_MS - 1);
    expect(getRequestCount(app)).toBe(1);
    await advanceTime(1);
    expect(getRequestCount(app)).toBe(2);
  });

  test('is refreshed after the clock was set backwards', async () => {
    const app = await startLine(3);
    app.actions.setForeground(false);
    jest.setSystemTime(NOW.getTime() - 60 * MINUTE_MS);
    app.actions.setForeground(true);
    expect(getRequestCount(app)).toBe(2);
  });

  test('is kept per mode', async () => {
    const app = await startLine(3);
    await app.actions.updateSettings({ distanceMode: 'walking' });
    await advanceTime();
    await app.actions.updateSettings({ distanceMode: 'driving' });
    expect(getRequestCount(app)).toBe(2);
  });

  test('is reused after a restart', async () => {
    const app = await startLine(3);
    await advanceTime(MINUTE_MS);
    const restartedApp = await restartStore(app);
    expect(countKinds(restartedApp)).toEqual({ road: 3 });
    expect(getRequestCount(restartedApp)).toBe(0);
  });

  test('counts the 200 m from its own origin after a restart', async () => {
    const app = await startLine(3);
    await advanceTime(MINUTE_MS);
    const position = createFakePosition({ permission: 'granted', position: getPointNorth(150) });
    const restartedApp = await restartStore(app, { position });
    await moveNorth(restartedApp, 250);
    expect(getRequestCount(restartedApp)).toBe(1);
  });

  test('stores at most 2,000 entries', async () => {
    const app = await startLine(2100);
    await advanceTime(MINUTE_MS);
    expect(JSON.parse(app.storage.values.get('distanceCache'))).toHaveLength(2000);
  });

  test('is reset silently if it is damaged', async () => {
    const app = await startStore({ entries: [...buildLineEntries(3), ['distanceCache', '[{"loc']] });
    expect(app.getState().loadProblem).toBeNull();
    expect(countKinds(app)).toEqual({ road: 3 });
  });
});

describe('while the user moves', () => {
  async function startMovingLine() {
    const app = await startLine(200);
    app.places.getDistances.mockClear();
    await moveNorth(app, 300);
    return app;
  }

  test('the nearest 120 are refreshed, and the rest after 30 s at rest', async () => {
    const app = await startMovingLine();
    await advanceTime(30_000 - 1);
    expect(getRequestedPoints(app)).toHaveLength(120);
    await advanceTime(1);
    expect(getRequestedPoints(app)).toHaveLength(200);
  });

  test('walking pace does not count as rest', async () => {
    const app = await startMovingLine();
    for (const meters of [330, 360, 390]) {
      await advanceTime(20_000);
      await moveNorth(app, meters);
    }
    expect(getRequestedPoints(app)).toHaveLength(120);
  });

  test.each([
    [999, 'previous'],
    [1001, 'straight'],
  ])('the distances during the refresh after %d m are of kind %s', async (meters, expectedKind) => {
    const app = await startLine(3);
    deferCalls(app.places.getDistances);
    await moveNorth(app, meters);
    expect(countKinds(app)).toEqual({ [expectedKind]: 3 });
  });

  test('a response that a newer refresh has replaced is dropped', async () => {
    const app = await startDeferredLine(1);
    await moveNorth(app, 300);
    await answerCall(app.calls[1], 2222);
    await answerCall(app.calls[0], 1111);
    expect(getDistances(app)).toEqual([{ kind: 'road', meters: 2222, seconds: 600 }]);
  });
});

describe('a failed batch', () => {
  test('marks only its own rows', async () => {
    const app = await startDeferredLine(30);
    await answerCall(app.calls[0]);
    await failCall(app.calls[1]);
    expect(countKinds(app)).toEqual({ road: 24, straight: 6 });
    expect(getStatus(app)).toBe('failed');
  });

  /** Starts with a places service that rejects every request for which `isRejected(locationIndexes)` is true. */
  function startFaultyLine(locationCount, isRejected) {
    const { places } = createTestServices();
    const getIndex = ({ lat, lng }) =>
      Math.round(getStraightLineMeters(getPointNorth(2000), { latitude: lat, longitude: lng }) / 100);
    places.getDistances.mockImplementation(async (originLat, originLng, mode, points) => {
      if (isRejected(points.map(getIndex))) throw new Error('The request failed.');
      return points.map(() => ({ meters: 5000, seconds: 600 }));
    });
    return startLine(locationCount, { places });
  }

  test('does not delay the other batches', async () => {
    const app = await startFaultyLine(500, (indexes) => indexes.includes(0));
    await advanceTime(PUBLISH_MS);
    expect(countKinds(app)).toEqual({ road: 476, straight: 24 });
  });

  test('does not block the other batches when both requests in flight always fail', async () => {
    const app = await startFaultyLine(500, (indexes) => indexes[0] < 48);
    await advanceTime(3000);
    expect(countKinds(app)).toEqual({ road: 452, straight: 48 });
  });

  test('is retried although two nearer batches always fail', async () => {
    let isServerDown = true;
    const app = await startFaultyLine(72, (indexes) => isServerDown || indexes[0] < 48);
    await advanceTime(3000);
    isServerDown = false;
    await advanceTime(MINUTE_MS);
    expect(countKinds(app)).toEqual({ road: 24, straight: 48 });
  });

  test('is retried before the farther locations are requested', async () => {
    const app = await startDeferredLine(500);
    await failCall(app.calls[0]);
    await failCall(app.calls[1]);
    await advanceTime(2000);
    expect(app.calls[2].args).toEqual(app.calls[0].args);
  });

  test('limits the requests to two per backoff while the server is down', async () => {
    const app = await startFaultyLine(500, () => true);
    await advanceTime(15_000);
    expect(getRequestCount(app)).toBe(8);
  });

  test('replaces its previous values with straight lines', async () => {
    const app = await startLine(3);
    app.places.getDistances.mockRejectedValue(new Error('The request failed.'));
    await moveNorth(app, 300);
    expect(countKinds(app)).toEqual({ straight: 3 });
  });

  test('is retried with a doubling delay of at most a minute', async () => {
    const { places } = createTestServices();
    const requestSeconds = [];
    places.getDistances.mockImplementation(async () => {
      requestSeconds.push((Date.now() - NOW) / 1000);
      throw new Error('The request failed.');
    });
    await startLine(3, { places });
    await advanceTime(200_000);
    expect(requestSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  test('is retried at once on request, and clears the status when it succeeds', async () => {
    const app = await startDeferredLine(3);
    await failCall(app.calls[0]);
    app.actions.retryDistances();
    await answerCall(app.calls[1]);
    expect(getStatus(app)).toBe('ready');
  });

  test('is forgotten when its location leaves the group', async () => {
    const app = await startDeferredLine(1);
    await failCall(app.calls[0]);
    const groupId = await app.actions.createGroup('Other');
    await app.actions.updateLocation('line-location-1', { groupId });
    expect(getStatus(app)).toBe('ready');
  });

  test('does not delay the requests of another mode', async () => {
    const app = await startDeferredLine(1);
    await failCall(app.calls[0]);
    await app.actions.updateSettings({ distanceMode: 'walking' });
    expect(app.calls).toHaveLength(2);
  });

  test('keeps the failed status when a new refresh has to wait for Retry-After', async () => {
    const app = await startDeferredLine(3);
    await failCall(app.calls[0], { retryAfterMs: 120_000 });
    await moveNorth(app, 300);
    expect(getStatus(app)).toBe('failed');
  });

  test('waits for Retry-After, even when the user asks for a retry', async () => {
    const app = await startDeferredLine(3);
    await failCall(app.calls[0], { retryAfterMs: 20_000 });
    app.actions.retryDistances();
    await advanceTime(20_000 - PUBLISH_MS - 1);
    expect(app.calls).toHaveLength(1);
    await advanceTime(1);
    expect(app.calls).toHaveLength(2);
  });
});

describe('a location without a route', () => {
  async function startWithIsland() {
    const app = await startDeferredLine(2);
    app.calls[0].resolve([{ meters: 9000, seconds: 600 }, null]);
    await advanceTime(MINUTE_MS);
    return app;
  }

  test('sorts by the straight line that it shows', async () => {
    const app = await startWithIsland();
    expect(getDistances(app)[1]).toEqual({ kind: 'straight', meters: expect.closeTo(2100), seconds: null });
    expect(selectSortedLocations(app.getState(), 'line').map(({ name }) => name)).toEqual([
      'Stop 2',
      'Stop 1',
    ]);
  });

  test('is not a failure and is not requested again', async () => {
    const app = await startWithIsland();
    expect(getStatus(app)).toBe('ready');
    expect(app.calls).toHaveLength(1);
  });
});

describe('offline', () => {
  test('every distance is a straight line, even with a fresh cache', async () => {
    const app = await startLine(3);
    app.network.setOnline(false);
    expect(countKinds(app)).toEqual({ straight: 3 });
  });

  test('the cache is kept for the reconnection', async () => {
    const app = await startLine(3);
    app.network.setOnline(false);
    app.network.setOnline(true);
    expect(countKinds(app)).toEqual({ road: 3 });
    expect(getRequestCount(app)).toBe(1);
  });

  test('nothing is requested until the reconnection', async () => {
    const app = await startLine(3, { isOnline: false });
    await advanceTime(MINUTE_MS);
    expect(getRequestCount(app)).toBe(0);
    app.network.setOnline(true);
    await advanceTime();
    expect(countKinds(app)).toEqual({ road: 3 });
  });
});

describe('permission', () => {
  async function changeInSystemSettings(app, permission) {
    app.actions.setForeground(false);
    app.position.setPermission(permission);
    app.actions.setForeground(true);
    await advanceTime();
  }

  test('denied: name order is shown while the stored sort mode is kept', async () => {
    const app = await startLine(3, { permission: 'blocked' });
    expect(selectSortMode(app.getState(), 'line')).toBe('name');
    expect(app.getState().groups.get('line').sortMode).toBe('distance');
  });

  test('revoked in system settings: the position and the distances disappear', async () => {
    const app = await startLine(3);
    await changeInSystemSettings(app, 'blocked');
    expect(app.getState().userPosition).toBeNull();
    expect(getDistances(app)).toEqual([]);
    expect(getStatus(app)).toBe('permissionNeeded');
  });

  test('granted in system settings: distances appear', async () => {
    const app = await startLine(3, { permission: 'blocked' });
    await changeInSystemSettings(app, 'granted');
    expect(countKinds(app)).toEqual({ road: 3 });
  });

  test('granted: a fix from before a long stay in the background is not used', async () => {
    const app = await startLine(3);
    app.actions.setForeground(false);
    app.position.moveTo(null);
    await advanceTime(60 * MINUTE_MS);
    app.actions.setForeground(true);
    expect(getStatus(app)).toBe('locating');
    expect(getRequestCount(app)).toBe(1);
  });

  test('granted without a fix: the status is locating until the first fix', async () => {
    const app = await startLine(3, {
      position: createFakePosition({ permission: 'granted', position: null }),
    });
    expect(getStatus(app)).toBe('locating');
    await moveNorth(app, 0);
    expect(countKinds(app)).toEqual({ road: 3 });
  });
});

describe('measuring from a saved location', () => {
  async function measureFrom(app, originLocationId) {
    await app.actions.setGroupPreferences('line', { originLocationId });
    await advanceTime();
  }

  test('works without location permission', async () => {
    const app = await startLine(3, { permission: 'blocked' });
    await measureFrom(app, 'line-location-3');
    expect(getDistances(app).map(({ meters }) => meters)).toEqual([260, 130, 0]);
  });

  test('does not reuse the distances of another origin 100 m away', async () => {
    const app = await startLine(3);
    await measureFrom(app, 'line-location-1');
    await measureFrom(app, 'line-location-2');
    expect(getDistances(app).map(({ meters }) => meters)).toEqual([130, 0, 130]);
  });

  test('ignores the user’s movement', async () => {
    const app = await startLine(3);
    await measureFrom(app, 'line-location-1');
    app.places.getDistances.mockClear();
    await moveNorth(app, 5000);
    expect(getRequestCount(app)).toBe(0);
  });

  test('is remembered after a restart', async () => {
    const app = await startLine(3);
    await measureFrom(app, 'line-location-1');
    expect(countKinds(await restartStore(app))).toEqual({ origin: 1, road: 2 });
  });

  test('returns to the user’s position when that location is deleted', async () => {
    const app = await startLine(3);
    await measureFrom(app, 'line-location-1');
    await app.actions.deleteLocation('line-location-1');
    expect(getDistances(app).map(({ meters }) => meters)).toEqual([2730, 2860]);
  });
});
