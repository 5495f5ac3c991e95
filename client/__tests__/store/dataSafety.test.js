import { DEFAULT_GROUP_ID } from '../../src/domain/records';
import { selectActiveGroup } from '../../src/store/selectors';
import { createFaultyStorage } from '../support/faultyStorage';
import { buildLineEntries, buildLocation } from '../support/records';
import { restartStore, startStore } from '../support/startStore';

const TRUNCATED_VALUE = '{"id":"line-location-2","na';

function startWithFaults(entries, faults) {
  const storage = createFaultyStorage(entries);
  Object.assign(storage.faults, faults);
  return startStore({ storage });
}

const startWithValue = (key, value, faults) =>
  startWithFaults([...buildLineEntries(3), [key, value]], faults);

function addLocation(app) {
  return app.actions.createLocation(
    buildLocation({ id: 'added', address: 'Mill Road', groupId: selectActiveGroup(app.getState()).id }),
  );
}

describe('when the load fails', () => {
  const entries = buildLineEntries(50);
  const failures = [
    ['listing the keys', { failsToList: true }],
    ['reading every key', { unreadableKeys: entries.map(([key]) => key) }],
  ];

  test.each(failures)('at %s, 50 locations and one added afterwards all remain', async (_, faults) => {
    const app = await startWithFaults(entries, faults);
    await addLocation(app);
    expect((await restartStore(app)).getState().locations.size).toBe(51);
  });

  test.each(failures)('at %s, the defaults overwrite nothing', async (_, faults) => {
    const app = await startWithFaults(entries, faults);
    await app.actions.updateSettings({ unit: 'km' });
    await app.actions.runExport(async () => {});
    expect([...app.storage.values]).toEqual(entries);
  });

  test.each(failures)('at %s, the app runs on an empty "My Locations"', async (_, faults) => {
    const app = await startWithFaults(entries, faults);
    expect([...app.getState().groups.values()]).toMatchObject([{ name: 'My Locations' }]);
  });
});

describe('one unreadable key', () => {
  test('of a group does not turn an edit of its location into a move', async () => {
    const app = await startWithFaults(buildLineEntries(1), { unreadableKeys: ['group:line'] });
    await app.actions.updateLocation('line-location-1', { notes: 'Edited', groupId: DEFAULT_GROUP_ID });
    expect(app.storage.getRecords('location:')).toMatchObject([{ notes: 'Edited', groupId: 'line' }]);
  });

  test('reports a change to it as not saved, and Retry applies it to the stored value', async () => {
    const app = await startWithFaults(buildLineEntries(1), { unreadableKeys: ['settings'] });
    await app.actions.updateSettings({ unit: 'km' });
    app.storage.faults.unreadableKeys = [];
    await app.getState().toast.action.onPress();
    expect(app.storage.getRecords('settings')).toMatchObject([{ unit: 'km', activeGroupId: 'line' }]);
  });

  test('does not take other records with it', async () => {
    const app = await startWithFaults(buildLineEntries(3), { unreadableKeys: ['location:line-location-2'] });
    expect([...app.getState().locations.keys()]).toEqual(['line-location-1', 'line-location-3']);
  });

  test('of a group shows its locations in the default group, until it is readable again', async () => {
    const app = await startWithFaults(buildLineEntries(1), { unreadableKeys: ['group:line'] });
    expect(app.getState().locations.get('line-location-1').groupId).toBe(DEFAULT_GROUP_ID);
    expect((await restartStore(app)).getState().locations.get('line-location-1').groupId).toBe('line');
  });
});

describe('a truncated record', () => {
  const KEY = 'location:line-location-2';

  test('leaves the others loaded', async () => {
    const app = await startWithValue(KEY, TRUNCATED_VALUE);
    expect([...app.getState().locations.keys()]).toEqual(['line-location-1', 'line-location-3']);
  });

  test('is kept', async () => {
    const app = await startWithValue(KEY, TRUNCATED_VALUE);
    expect(app.storage.values.get(`damaged:${KEY}`)).toBe(TRUNCATED_VALUE);
  });

  test('is reported once', async () => {
    const app = await startWithValue(KEY, TRUNCATED_VALUE);
    expect(app.getState().loadProblem.damagedKeys).toEqual([KEY]);
    expect((await restartStore(app)).getState().loadProblem).toBeNull();
  });

  test('is not overwritten if it could not be copied aside', async () => {
    const app = await startWithValue('settings', TRUNCATED_VALUE, { isFull: true });
    app.storage.faults.isFull = false;
    await app.actions.updateSettings({ unit: 'km' });
    expect(app.storage.values.get('settings')).toBe(TRUNCATED_VALUE);
  });
});

test('a damaged entitlement is kept aside, and Restore brings the unlock back', async () => {
  const app = await startStore();
  await app.actions.buyUnlock();
  app.storage.values.set('entitlement', '{"unlocked":tr');
  const restartedApp = await restartStore(app);
  await restartedApp.actions.restorePurchase();
  expect(restartedApp.storage.values.get('damaged:entitlement')).toBe('{"unlocked":tr');
  expect(restartedApp.storage.getRecords('entitlement')).toMatchObject([{ unlocked: true }]);
});

describe('when the app is killed after any single write', () => {
  const GYM_ID = 'errands-location-6';
  const moveValues = { name: 'Gym', notes: '', color: '#D32F2F', groupId: DEFAULT_GROUP_ID };
  const isInErrands = (location) => location.groupId === 'errands';
  const ACTIONS = [
    ['create', addLocation],
    ['move', ({ actions }) => actions.updateLocation(GYM_ID, moveValues)],
    ['copy', ({ actions }) => actions.copyLocation(GYM_ID, ['errands', DEFAULT_GROUP_ID])],
    ['reorder', ({ actions }) => actions.reorderLocation(GYM_ID, 1)],
    ['delete location', ({ actions }) => actions.deleteLocation(GYM_ID), ({ id }) => id === GYM_ID],
    ['delete group', ({ actions }) => actions.deleteGroup('errands'), isInErrands],
  ];

  /** Runs the action with 0, 1, 2… writes allowed until it completes, and resolves each restarted state. */
  async function interruptAtEveryWrite(runAction) {
    const outcomes = [];
    for (let writeCount = 0; !outcomes.at(-1)?.isConfirmed; writeCount += 1) {
      const app = await startStore({ sample: 'errands' });
      const stateBefore = app.getState();
      app.storage.faults.remainingWriteCount = writeCount;
      const [{ status }] = await Promise.allSettled([runAction(app)]);
      const storedGroupIds = new Set(app.storage.getRecords('location:').map(({ groupId }) => groupId));
      const hasOrphans = [...storedGroupIds].some((groupId) => !app.storage.values.has(`group:${groupId}`));
      const shownState = app.getState();
      const state = (await restartStore(app)).getState();
      outcomes.push({ isConfirmed: status === 'fulfilled', stateBefore, shownState, state, hasOrphans });
    }
    return outcomes;
  }

  test.each(ACTIONS)('of %s, it restarts with valid data', async (_, runAction) => {
    for (const { state, hasOrphans } of await interruptAtEveryWrite(runAction)) {
      expect({ loadProblem: state.loadProblem, hasOrphans }).toEqual({
        loadProblem: null,
        hasOrphans: false,
      });
    }
  });

  test.each(ACTIONS.map(([name, runAction, isDeleted = () => false]) => [name, runAction, isDeleted]))(
    'of %s, every earlier location that was not being deleted is present',
    async (_, runAction, isDeleted) => {
      for (const { stateBefore, state } of await interruptAtEveryWrite(runAction)) {
        const keptLocations = [...stateBefore.locations.values()].filter((location) => !isDeleted(location));
        expect(keptLocations.filter(({ id }) => !state.locations.has(id))).toEqual([]);
      }
    },
  );

  test.each(ACTIONS)('of %s, a confirmed result is present', async (_, runAction) => {
    const { shownState, state } = (await interruptAtEveryWrite(runAction)).at(-1);
    expect(state.locations).toEqual(shownState.locations);
  });
});
