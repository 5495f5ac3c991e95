import { LimitError } from '../../src/domain/limits';
import { DEFAULT_GROUP_ID } from '../../src/domain/records';
import { sortLocations } from '../../src/domain/sorting';
import { selectActiveGroup, selectGroupLocations } from '../../src/store/selectors';
import { buildLineEntries, buildLocation } from '../support/records';
import { advanceTime, restartStore, startStore } from '../support/startStore';

const GYM_ID = 'errands-location-6';
const FORM_VALUES = { name: 'Pool', notes: '', color: '#D32F2F', groupId: 'errands' };

const startErrands = () => startStore({ sample: 'errands' });
const buildDraft = (groupId) => buildLocation({ id: 'draft', name: 'Draft', address: 'Mill Road', groupId });
const getNow = () => new Date().toISOString();

function getCustomOrder(app, groupId) {
  return sortLocations(selectGroupLocations(app.getState(), groupId), 'custom').map(({ name }) => name);
}

describe('locations', () => {
  test('a new location goes last in custom order', async () => {
    const app = await startErrands();
    await app.actions.createLocation(buildDraft('errands'));
    expect(getCustomOrder(app, 'errands').at(-1)).toBe('Draft');
  });

  test('saving one draft twice stores one location', async () => {
    const app = await startStore();
    await Promise.all([1, 2].map(() => app.actions.createLocation(buildDraft(DEFAULT_GROUP_ID))));
    expect(app.storage.getRecords('location:')).toHaveLength(1);
  });

  test('coordinates out of range are never stored', async () => {
    const app = await startStore();
    await expect(
      app.actions.createLocation({ ...buildDraft(DEFAULT_GROUP_ID), latitude: 91 }),
    ).rejects.toThrow('latitude');
    expect(app.storage.getRecords('location:')).toEqual([]);
  });

  test('an edit updates modifiedAt of the location and its group', async () => {
    const app = await startErrands();
    await app.actions.updateLocation(GYM_ID, FORM_VALUES);
    expect(app.getState().locations.get(GYM_ID).modifiedAt).toBe(getNow());
    expect(app.getState().groups.get('errands').modifiedAt).toBe(getNow());
  });

  test('an edit among 5,000 locations writes two keys', async () => {
    const app = await startStore({ entries: buildLineEntries(5000), isOnline: false });
    await app.actions.updateLocation('line-location-7', { ...FORM_VALUES, groupId: 'line' });
    await advanceTime(60_000);
    expect(app.storage.writtenKeys).toEqual(['group:line', 'location:line-location-7']);
  });

  test('a move goes last in the new group and updates both groups', async () => {
    const app = await startErrands();
    await app.actions.updateLocation(GYM_ID, { ...FORM_VALUES, groupId: DEFAULT_GROUP_ID });
    expect(getCustomOrder(app, DEFAULT_GROUP_ID).at(-1)).toBe('Pool');
    expect([...app.getState().groups.values()].map(({ modifiedAt }) => modifiedAt)).toEqual([
      getNow(),
      getNow(),
    ]);
  });

  test('undo restores a deleted location whole', async () => {
    const app = await startErrands();
    const location = app.getState().locations.get(GYM_ID);
    const undoDeletion = await app.actions.deleteLocation(GYM_ID);
    await undoDeletion();
    expect((await restartStore(app)).getState().locations.get(GYM_ID)).toEqual(location);
  });

  test('a location can be deleted while storage is full', async () => {
    const app = await startErrands();
    app.storage.faults.isFull = true;
    await app.actions.deleteLocation(GYM_ID);
    expect(app.storage.values.has(`location:${GYM_ID}`)).toBe(false);
  });
});

describe('a location without an address', () => {
  const pin = buildLocation({ id: 'pin', groupId: DEFAULT_GROUP_ID, address: '' });

  test('gets one when the device reconnects, also after a restart', async () => {
    const app = await startStore({ isOnline: false });
    await app.actions.createLocation(pin);
    const restartedApp = await restartStore(app, { isOnline: false });
    restartedApp.network.setOnline(true);
    await advanceTime();
    expect(restartedApp.storage.getRecords('location:')[0].address).toBe('Dropped pin');
  });

  test('is looked up again a minute after a failure', async () => {
    const app = await startStore();
    app.places.reverseGeocode.mockRejectedValueOnce(new Error('The request failed.'));
    await app.actions.createLocation(pin);
    await advanceTime(60_000);
    expect(app.getState().locations.get('pin').address).toBe('Dropped pin');
  });

  test('gets one after it was deleted during its lookup and restored', async () => {
    const app = await startStore();
    let answerLookup;
    app.places.reverseGeocode.mockReturnValueOnce(new Promise((resolve) => (answerLookup = resolve)));
    await app.actions.createLocation(pin);
    const undoDeletion = await app.actions.deleteLocation('pin');
    answerLookup({ address: 'Mill Road' });
    await advanceTime();
    await undoDeletion();
    await advanceTime();
    expect(app.getState().locations.get('pin').address).toBe('Dropped pin');
  });

  test('is looked up once where there is no address', async () => {
    const app = await startStore();
    app.places.reverseGeocode.mockResolvedValue({ address: '' });
    await app.actions.createLocation(pin);
    await advanceTime(600_000);
    expect(app.places.reverseGeocode).toHaveBeenCalledTimes(1);
  });
});

describe('groups', () => {
  test('deleting a group removes its locations from storage', async () => {
    const app = await startErrands();
    await app.actions.deleteGroup('errands');
    expect(app.storage.getRecords('location:').filter(({ groupId }) => groupId === 'errands')).toEqual([]);
  });

  test('deleting the active group activates another', async () => {
    const app = await startErrands();
    await app.actions.deleteGroup('errands');
    expect(selectActiveGroup(app.getState()).name).toBe('My Locations');
  });

  test('the group that replaced a deleted active group stays active when another is created', async () => {
    const app = await startErrands();
    await app.actions.deleteGroup('errands');
    await app.actions.createGroup('Aaa');
    expect(selectActiveGroup(app.getState()).name).toBe('My Locations');
  });

  test('a deleted default group stays deleted while another group exists', async () => {
    const app = await startErrands();
    await app.actions.deleteGroup(DEFAULT_GROUP_ID);
    expect([...(await restartStore(app)).getState().groups.keys()]).toEqual(['errands']);
  });

  test.each([[['errands', DEFAULT_GROUP_ID]], [[DEFAULT_GROUP_ID, 'errands']]])(
    'deleting %j leaves a fresh default group',
    async (groupIds) => {
      const app = await startErrands();
      for (const groupId of groupIds) await app.actions.deleteGroup(groupId);
      expect(app.storage.getRecords('group:')).toMatchObject([{ name: 'My Locations', createdAt: getNow() }]);
      expect(app.storage.getRecords('location:')).toEqual([]);
    },
  );
});

describe('free limits', () => {
  const startLockedLine = (count) => startStore({ entries: buildLineEntries(count, { isUnlocked: false }) });

  test.each([
    ['creating a location', (actions) => actions.createLocation(buildDraft('errands'))],
    ['copying a location', (actions) => actions.copyLocation(GYM_ID, [DEFAULT_GROUP_ID])],
    ['creating a group', (actions) => actions.createGroup('Third')],
  ])('%s past the limit is refused and writes nothing', async (_, runAction) => {
    const app = await startStore({ sample: 'full' });
    await expect(runAction(app.actions)).rejects.toThrow(LimitError);
    expect(app.storage.writtenKeys).toEqual([]);
  });

  test('a copy to several groups is all or nothing', async () => {
    const app = await startLockedLine(19);
    const groupId = await app.actions.createGroup('Second');
    await expect(app.actions.copyLocation('line-location-1', ['line', groupId])).rejects.toThrow(LimitError);
    expect(app.getState().locations.size).toBe(19);
  });

  test('two simultaneous saves cannot share the last free location', async () => {
    const app = await startLockedLine(19);
    await Promise.allSettled([1, 2].map(() => app.actions.copyLocation('line-location-1', ['line'])));
    expect(app.getState().locations.size).toBe(20);
  });

  test('a move uses no quota', async () => {
    const app = await startStore({ sample: 'full' });
    await app.actions.updateLocation(GYM_ID, { ...FORM_VALUES, groupId: DEFAULT_GROUP_ID });
    expect(app.getState().locations.get(GYM_ID).groupId).toBe(DEFAULT_GROUP_ID);
  });

  test('data above a limit stays editable', async () => {
    const app = await startLockedLine(25);
    await app.actions.updateLocation('line-location-1', { ...FORM_VALUES, groupId: 'line' });
    expect(app.getState().locations.get('line-location-1').name).toBe('Pool');
  });

  test('a deletion above a limit can be undone', async () => {
    const app = await startLockedLine(25);
    const undoDeletion = await app.actions.deleteLocation('line-location-1');
    await undoDeletion();
    expect(app.getState().locations.size).toBe(25);
  });

  test('undo is refused once the freed quota has been used', async () => {
    const app = await startLockedLine(20);
    const undoDeletion = await app.actions.deleteLocation('line-location-1');
    await app.actions.createLocation(buildDraft('line'));
    await expect(undoDeletion()).rejects.toThrow(LimitError);
  });

  test('the fourth export is refused before it runs', async () => {
    const app = await startStore();
    const performExport = jest.fn();
    for (let count = 0; count < 3; count += 1) await app.actions.runExport(performExport);
    await expect(app.actions.runExport(performExport)).rejects.toThrow(LimitError);
    expect(performExport).toHaveBeenCalledTimes(3);
  });
});

describe('the unlock', () => {
  test('survives a restart', async () => {
    const app = await startStore();
    await app.actions.buyUnlock();
    expect((await restartStore(app)).getState().entitlement).toMatchObject({
      unlocked: true,
      purchaseId: expect.any(String),
      purchasedAt: getNow(),
    });
  });

  test.each(['purchased', 'failed', 'unavailable'])(
    'is kept when a store whose outcome is %s has no record',
    async (outcome) => {
      const app = await startStore({ entries: buildLineEntries(1) });
      app.billing.setOutcome(outcome);
      await app.actions.restorePurchase();
      expect(app.getState().entitlement.unlocked).toBe(true);
    },
  );

  test('a billing service that rejects counts as a failed purchase', async () => {
    const app = await startStore({
      billing: { buyUnlock: () => Promise.reject(new Error('The store crashed.')) },
    });
    await expect(app.actions.buyUnlock()).resolves.toBe('failed');
  });
});
