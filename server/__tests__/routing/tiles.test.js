const fs = require('node:fs/promises');
const path = require('node:path');
const { createRouter } = require('../../src/routing/router');
const { buildTiles } = require('../../src/routing/tiles');
const { TOWN } = require('../fixtures/town');
const { buildRequest, setUpRegions } = require('./support/regions');

/** One street straight from the town's centre across the river. */
const NEW_BRIDGE_OPL = `n1 v1 x-122.676 y45.523
n2 v1 x-122.6718 y45.523
w1 v1 Thighway=residential Nn1,n2
`;
const METERS_BY_OLD_BRIDGE = 2985;
const METERS_BY_NEW_BRIDGE = 328;

const regions = setUpRegions();
let townDirectory;
let newBridgePbfPath;
let dataDirectory;
let router;

beforeAll(async () => {
  townDirectory = await regions.buildTown();
  newBridgePbfPath = await regions.convertOpl(NEW_BRIDGE_OPL);
});

beforeEach(async () => {
  dataDirectory = await regions.copyDataDirectory(townDirectory);
  router = createRouter({ dataDirectory });
});

afterEach(() => router.close());

function startBuild(sortedPbfPath, options) {
  return buildTiles({ sortedPbfPath, dataDirectory, reportProgress: () => {}, ...options });
}

async function expectMetersAcrossRiver(expectedMeters) {
  const [distance] = await router.getDistances(buildRequest(TOWN.centre, 'driving', [TOWN.cafeAcrossRiver]));
  expect(distance.meters).toBeCloseTo(expectedMeters, -1);
}

async function expectOnlyOldTiles() {
  expect(await fs.readdir(dataDirectory)).toEqual(['tiles.tar']);
  await expectMetersAcrossRiver(METERS_BY_OLD_BRIDGE);
}

test('a running router answers from the old tiles until the new ones are activated', async () => {
  const build = await startBuild(newBridgePbfPath);
  await expectMetersAcrossRiver(METERS_BY_OLD_BRIDGE);

  await build.activate();

  await expectMetersAcrossRiver(METERS_BY_NEW_BRIDGE);
});

test('discarding a build leaves only the old tiles', async () => {
  const build = await startBuild(newBridgePbfPath);

  await build.discard();

  await expectOnlyOldTiles();
});

test('activating a build removes the files of an interrupted one', async () => {
  await startBuild(newBridgePbfPath);
  const build = await startBuild(newBridgePbfPath);

  await build.activate();

  expect(await fs.readdir(dataDirectory)).toEqual(['tiles.tar']);
});

test('a truncated extract fails with the name of the tool and leaves only the old tiles', async () => {
  const truncatedPbfPath = await regions.convertOpl(NEW_BRIDGE_OPL);
  await fs.truncate(truncatedPbfPath, 100);

  await expect(startBuild(truncatedPbfPath)).rejects.toThrow(/valhalla_build_\w+ .*PBF error/s);

  await expectOnlyOldTiles();
});

test('an extract without roads fails and leaves only the old tiles', async () => {
  const sortedPbfPath = await regions.convertOpl('n1 v1 Tamenity=cafe x-122.676 y45.523\n');

  await expect(startBuild(sortedPbfPath)).rejects.toThrow('no roads');

  await expectOnlyOldTiles();
});

test('a new data directory is created, whatever characters its name has', async () => {
  const newDirectory = path.join(dataDirectory, `a "b" 'c' $d; ü`);

  await (await startBuild(newBridgePbfPath, { dataDirectory: newDirectory })).activate();

  expect(await fs.readdir(newDirectory)).toEqual(['tiles.tar']);
});

test('a build reports its progress', async () => {
  const reportProgress = jest.fn();

  await startBuild(newBridgePbfPath, { reportProgress });

  expect(reportProgress).toHaveBeenCalledWith('Building routing tiles');
});
