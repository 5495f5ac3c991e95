const { execFile } = require('node:child_process');
const { promisify } = require('node:util');
const { getArchivePath } = require('../../src/routing/tileArchive');
const { TOWN } = require('../fixtures/town');
const { setUpRegions } = require('./support/regions');

const regions = setUpRegions();
let townArchivePath;
let countyArchivePath;

beforeAll(async () => {
  townArchivePath = getArchivePath(await regions.buildTown());
  countyArchivePath = getArchivePath(await regions.buildCounty());
});

/**
 * In one new process, creates an actor per archive with a garbage collection in between. Each prints whether it
 * finds a road in the town.
 */
function locateTownWithNewActors(archivePaths) {
  const script = `
    const [actorsPath, ...archivePaths] = process.argv.slice(1);
    const request = { costing: 'auto', locations: [{ lat: ${TOWN.centre.lat}, lon: ${TOWN.centre.lng} }] };
    (async () => {
      for (const archivePath of archivePaths) {
        const [{ edges }] = await require(actorsPath).createActor(archivePath).locate(request);
        process.stdout.write(edges.length > 0 ? 'found;' : 'absent;');
        await new Promise(setImmediate);
        gc();
        await new Promise(setImmediate);
      }
    })();`;
  const args = ['--expose-gc', '-e', script, require.resolve('../../src/routing/actors'), ...archivePaths];
  return promisify(execFile)(process.execPath, args, { env: { ...process.env, UV_THREADPOOL_SIZE: '1' } });
}

test('a new actor never answers from the tiles of an earlier one', async () => {
  const { stdout } = await locateTownWithNewActors(
    Array(10).fill([townArchivePath, countyArchivePath]).flat(),
  );

  expect(stdout).toBe('found;absent;'.repeat(10));
});

test('an actor writes no log', async () => {
  expect(await locateTownWithNewActors([townArchivePath])).toEqual({ stdout: 'found;', stderr: '' });
});
