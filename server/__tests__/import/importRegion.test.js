const fs = require('node:fs/promises');
const path = require('node:path');
const { runCommand } = require('../../src/runCommand');
const { TOWN, TOWN_OSM_PATH } = require('../fixtures/town');
const { postDistances, searchNames } = require('../support/api');
const { createImportedDeployment, runSql } = require('../support/deployment');
const { writeTownWith } = require('../support/extracts');

const NEW_CAFE = { lat: 45.5231, lng: -122.6761, amenity: 'cafe', name: 'Newcomer' };

let deployment;
let server;
let townAnswers;
/** The town with another café and with its bridge closed to cars, so that search and routing both differ. */
let changedTownPath;

function getPath(fileName) {
  return path.join(deployment.directory, fileName);
}

async function writeFile(fileName, content) {
  await fs.writeFile(getPath(fileName), content);
  return getPath(fileName);
}

async function writeTruncatedExtract() {
  await runCommand('osmium', ['sort', '--output', getPath('whole.osm.pbf'), changedTownPath]);
  return writeFile('truncated.osm.pbf', (await fs.readFile(getPath('whole.osm.pbf'))).subarray(0, -50));
}

/** A new server reads the stored data, where the running one could answer from tiles that it holds open. */
async function getStoredAnswers() {
  const newServer = await deployment.startServer();
  try {
    return await getAnswers(newServer);
  } finally {
    await newServer.stop();
  }
}

async function getAnswers({ baseUrl }) {
  const response = await postDistances(baseUrl, [TOWN.cafeAcrossRiver]).expect(200);
  return { cafeNames: await searchNames(baseUrl, 'coffee'), distances: response.body };
}

async function waitForImportLock() {
  await runSql(deployment.databaseUrl, "SELECT pg_advisory_lock(hashtext('map_import'))");
}

beforeAll(async () => {
  deployment = await createImportedDeployment(TOWN_OSM_PATH);
  server = await deployment.startServer();
  townAnswers = await getAnswers(server);
  changedTownPath = await writeTownWith(getPath("changed 'town'; $HOME.osm"), [NEW_CAFE], (xml) =>
    xml.replace('<tag k="bridge" v="yes"/>', '<tag k="motor_vehicle" v="no"/>'),
  );
});

// PostgreSQL frees the lock of a killed import a moment after the process exits.
afterEach(waitForImportLock);

afterAll(async () => {
  await server?.stop();
  await deployment?.destroy();
});

test('reports its progress and the number of places', () => {
  expect(deployment.importOutput).toMatch(
    /Sorting[^]*Reading[^]*Indexing[^]*routing tiles[^]*Imported \d+ places/,
  );
});

describe('a failed import names the cause and leaves the previous data serving', () => {
  test.each([
    ['a missing file', async () => getPath('missing.osm.pbf'), /no such file.*missing\.osm\.pbf/],
    ['an empty file', () => writeFile('empty.osm.pbf', ''), /empty\.osm\.pbf is empty/],
    ['a truncated file', writeTruncatedExtract, /truncated|EOF/],
    ['a file of another format', () => writeFile('page.osm.pbf', '<html>Not found</html>'), /PBF error/],
    ['an extract without places', () => writeFile('blank.osm', '<osm version="0.6"/>'), /no named places/],
    [
      'an extract without roads, which fails after the search data is built',
      () =>
        writeTownWith(getPath('roadless.osm'), [NEW_CAFE], (xml) =>
          xml.replaceAll('k="highway"', 'k="note"'),
        ),
      /no roads|valhalla_build_tiles/,
    ],
  ])('%s', async (_, writeExtract, expectedCause) => {
    const { exitCode, output } = await deployment.startImport(await writeExtract()).completion;
    expect(exitCode).toBe(1);
    expect(output).toMatch(expectedCause);
    expect(await getStoredAnswers()).toEqual(townAnswers);
  });

  test('osmium is not installed', async () => {
    const { output } = await deployment.startImport(changedTownPath, { PATH: deployment.directory })
      .completion;
    expect(output).toMatch(/osmium could not be started/);
  });

  test('the database does not exist', async () => {
    const overrides = { DATABASE_URL: deployment.databaseUrl.replace('nearmark_test_', 'nearmark_absent_') };
    const { output } = await deployment.startImport(changedTownPath, overrides).completion;
    expect(output).toMatch(/database named in DATABASE_URL does not exist/);
  });
});

describe('an import that is paused part way', () => {
  let pausedImport;

  beforeEach(async () => {
    pausedImport = deployment.startImport(changedTownPath);
    await pausedImport.waitForOutput(/Indexing/);
    process.kill(pausedImport.pid, 'SIGSTOP');
  });

  afterEach(() => pausedImport.stop('SIGKILL'));

  test('leaves the previous data serving meanwhile', async () => {
    expect(await getAnswers(server)).toEqual(townAnswers);
  });

  test('blocks a second import', async () => {
    await expect(deployment.importExtract(changedTownPath)).rejects.toThrow('Another import');
  });

  test('names SIGINT as the cause and keeps the previous data', async () => {
    const completion = pausedImport.stop('SIGINT');
    process.kill(pausedImport.pid, 'SIGCONT');
    expect(await completion).toEqual({
      exitCode: 1,
      output: expect.stringContaining('Interrupted by SIGINT'),
    });
    expect(await getStoredAnswers()).toEqual(townAnswers);
  });

  test('keeps the previous data when it is killed', async () => {
    await pausedImport.stop('SIGKILL');
    expect(await getStoredAnswers()).toEqual(townAnswers);
  });
});

describe('an import of an unsorted extract', () => {
  beforeAll(() => deployment.importExtract(changedTownPath));

  afterAll(() => deployment.importExtract(TOWN_OSM_PATH));

  test('replaces search data and tiles on the running server', async () => {
    expect(await getAnswers(server)).toEqual({
      cafeNames: ['Newcomer', ...townAnswers.cafeNames],
      distances: [null],
    });
  });

  test('leaves only the served data behind', async () => {
    const schemas = await runSql(
      deployment.databaseUrl,
      "SELECT nspname FROM pg_namespace WHERE nspname LIKE 'map%'",
    );
    expect(schemas).toEqual([{ nspname: 'map_data' }]);
    expect(await fs.readdir(deployment.routingDataDirectory)).toHaveLength(1);
  });
});
