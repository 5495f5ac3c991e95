import { selectDistances } from '../../src/store/selectors';
import { advanceTime, startStore } from '../support/startStore';
// What released versions have stored. Never edit this fixture; add another for a new format version.
import formatVersion1 from './fixtures/formatVersion1.json';

const toEntries = (valuesByKey) =>
  Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]);

test('a first launch stores the format version and an empty "My Locations"', async () => {
  const { storage } = await startStore();
  expect(storage.getRecords('')).toEqual([
    1,
    expect.objectContaining({ name: 'My Locations', isDefault: true }),
  ]);
});

test('format version 1 loads whole', async () => {
  const { groups, locations, settings, entitlement, loadProblem } = (
    await startStore({ entries: toEntries(formatVersion1) })
  ).getState();
  const { formatVersion, distanceCache, ...records } = formatVersion1;
  expect(loadProblem).toBeNull();
  expect({
    settings,
    entitlement,
    ...Object.fromEntries([...groups].map(([id, group]) => [`group:${id}`, group])),
    ...Object.fromEntries([...locations].map(([id, location]) => [`location:${id}`, location])),
  }).toEqual(records);
});

test('the distance cache of format version 1 is reused', async () => {
  const app = await startStore({ entries: toEntries(formatVersion1) });
  const distances = selectDistances(app.getState(), formatVersion1.settings.activeGroupId);
  expect([...distances.values()]).toEqual([{ kind: 'road', meters: 2480, seconds: 1790 }]);
});

test('data of a newer format version is left untouched', async () => {
  const entries = toEntries({ ...formatVersion1, formatVersion: 2, 'location:new': { shape: 'unknown' } });
  const app = await startStore({ entries });
  await advanceTime(60_000);
  expect(app.getState().loadStatus).toBe('newerFormat');
  expect(app.storage.writtenKeys).toEqual([]);
});
