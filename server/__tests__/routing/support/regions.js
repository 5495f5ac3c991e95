const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { buildTiles } = require('../../../src/routing/tiles');
const { runCommand } = require('../../../src/runCommand');
const { TOWN_OSM_PATH } = require('../../fixtures/town');
const { buildCountyOpl } = require('./county');

/** Registers a temporary directory for the test file, and returns functions that build regions in it. */
function setUpRegions() {
  let rootDirectory;
  beforeAll(async () => {
    rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'nearmark-routing-'));
  });
  afterAll(() => fs.rm(rootDirectory, { recursive: true, force: true }));

  function createDirectory() {
    return fs.mkdtemp(`${rootDirectory}${path.sep}`);
  }

  async function sortExtract(extractPath) {
    const sortedPbfPath = path.join(await createDirectory(), 'sorted.osm.pbf');
    await runCommand('osmium', ['sort', extractPath, '--output', sortedPbfPath]);
    return sortedPbfPath;
  }

  async function convertOpl(oplText) {
    const oplPath = path.join(await createDirectory(), 'extract.opl');
    await fs.writeFile(oplPath, oplText);
    return sortExtract(oplPath);
  }

  async function createDataDirectory(sortedPbfPath) {
    const dataDirectory = await createDirectory();
    const build = await buildTiles({ sortedPbfPath, dataDirectory, reportProgress: () => {} });
    await build.activate();
    return dataDirectory;
  }

  async function copyDataDirectory(dataDirectory) {
    const copyDirectory = await createDirectory();
    await fs.cp(dataDirectory, copyDirectory, { recursive: true });
    return copyDirectory;
  }

  return {
    createDirectory,
    copyDataDirectory,
    convertOpl,
    buildTown: async () => createDataDirectory(await sortExtract(TOWN_OSM_PATH)),
    buildCounty: async () => createDataDirectory(await convertOpl(buildCountyOpl())),
  };
}

function buildRequest(origin, mode, points) {
  return { originLat: origin.lat, originLng: origin.lng, mode, points };
}

module.exports = { buildRequest, setUpRegions };
