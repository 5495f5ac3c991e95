import * as fc from 'fast-check';

import { DEFAULT_GROUP_ID } from '../../src/domain/records';
import { sortLocations } from '../../src/domain/sorting';
import { selectGroupLocations } from '../../src/store/selectors';
import { buildLocation, PROPERTY_OPTIONS } from '../support/records';
import { advanceTime, restartStore, startStore } from '../support/startStore';

// The model is a Map from group id to `{name, locationNames}`, with the names in custom order.

const buildEmptyModel = () => new Map([[DEFAULT_GROUP_ID, { name: 'My Locations', locationNames: [] }]]);
const getOrderedLocations = (app, groupId) =>
  sortLocations(selectGroupLocations(app.getState(), groupId), 'custom');

function readModel(app) {
  return new Map(
    [...app.getState().groups.values()].map(({ id, name }) => [
      id,
      { name, locationNames: getOrderedLocations(app, id).map((location) => location.name) },
    ]),
  );
}

/** Each step applies one action to the app and to the model. Those in LOCATION_STEPS need a location. */
const GROUP_STEPS = {
  async createGroup({ actions, model, name }) {
    model.set(await actions.createGroup(name), { name, locationNames: [] });
  },
  async renameGroup({ actions, model, groupId, name }) {
    await actions.renameGroup(groupId, name);
    model.get(groupId).name = name;
  },
  async deleteGroup({ actions, model, groupId }) {
    await actions.deleteGroup(groupId);
    model.delete(groupId);
    if (model.size === 0) model.set(...[...buildEmptyModel()][0]);
  },
  async createLocation({ actions, groupId, names, name }) {
    await actions.createLocation(buildLocation({ name, groupId, address: 'Mill Road' }));
    names.push(name);
  },
};

const LOCATION_STEPS = {
  async editLocation({ actions, model, groupId, otherGroupId, location, names, index, name }) {
    await actions.updateLocation(location.id, { name, groupId: otherGroupId });
    if (otherGroupId === groupId) {
      names[index] = name;
    } else {
      names.splice(index, 1);
      model.get(otherGroupId).locationNames.push(name);
    }
  },
  async copyLocation({ actions, model, otherGroupId, location }) {
    await actions.copyLocation(location.id, [otherGroupId]);
    model.get(otherGroupId).locationNames.push(location.name);
  },
  async reorderLocation({ actions, location, names, index, otherIndex }) {
    await actions.reorderLocation(location.id, otherIndex);
    names.splice(otherIndex, 0, ...names.splice(index, 1));
  },
  async deleteLocation({ actions, location, names, index }) {
    await actions.deleteLocation(location.id);
    names.splice(index, 1);
  },
  async deleteAndUndo({ actions, location }) {
    const undoDeletion = await actions.deleteLocation(location.id);
    await undoDeletion();
  },
};

const stepArbitrary = fc.record({
  stepName: fc.oneof(
    fc.constant('createLocation'),
    fc.constantFrom(...Object.keys(GROUP_STEPS)),
    fc.constantFrom(...Object.keys(LOCATION_STEPS)),
  ),
  seeds: fc.tuple(fc.nat(), fc.nat(), fc.nat(), fc.nat()),
  restartsAfter: fc.boolean(),
});

async function runStep(app, model, { stepName, seeds }, name) {
  const groupIds = [...model.keys()];
  const [groupId, otherGroupId] = seeds.slice(0, 2).map((seed) => groupIds[seed % groupIds.length]);
  const names = model.get(groupId).locationNames;
  const [index, otherIndex] = seeds.slice(2).map((seed) => seed % names.length);
  const location = getOrderedLocations(app, groupId)[index];
  const step = GROUP_STEPS[stepName] ?? (location && LOCATION_STEPS[stepName]);
  await step?.({
    actions: app.actions,
    model,
    groupId,
    otherGroupId,
    location,
    names,
    index,
    otherIndex,
    name,
  });
}

test('random actions with restarts agree with a simple model', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }), async (steps) => {
      let app = await startStore({ isOnline: false });
      await app.actions.buyUnlock();
      const model = buildEmptyModel();
      for (const [stepIndex, step] of steps.entries()) {
        await runStep(app, model, step, `Name ${stepIndex}`);
        await advanceTime(1);
        if (step.restartsAfter) app = await restartStore(app, { isOnline: false });
        expect(readModel(app)).toEqual(model);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 60 },
  );
});
