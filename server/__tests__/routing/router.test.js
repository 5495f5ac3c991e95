const { execFile } = require('node:child_process');
const diagnosticsChannel = require('node:diagnostics_channel');
const { once } = require('node:events');
const fs = require('node:fs/promises');
const { setImmediate: waitForNextTurn } = require('node:timers/promises');
const { promisify } = require('node:util');
const { RoutingUnavailableError } = require('../../src/routing/errors');
const { createRouter } = require('../../src/routing/router');
const { getArchivePath } = require('../../src/routing/tileArchive');
const { TOWN } = require('../fixtures/town');
const { buildRequest, setUpRegions } = require('./support/regions');

const REQUEST = buildRequest(TOWN.centre, 'driving', [TOWN.cafeOnMainStreet]);
const EXPECTED_DISTANCES = [{ meters: expect.closeTo(547, -1), seconds: expect.any(Number) }];

const regions = setUpRegions();
let townDirectory;
let dataDirectory;
let archivePath;
let router;
let childProcesses;

function recordChildProcess({ process: child }) {
  childProcesses.push(child);
}

beforeAll(async () => {
  townDirectory = await regions.buildTown();
});

beforeEach(async () => {
  dataDirectory = await regions.copyDataDirectory(townDirectory);
  archivePath = getArchivePath(dataDirectory);
  childProcesses = [];
  diagnosticsChannel.subscribe('child_process', recordChildProcess);
});

afterEach(async () => {
  diagnosticsChannel.unsubscribe('child_process', recordChildProcess);
  await router?.close();
});

/** Creates a router with one worker, and returns that worker's process once it has answered a request. */
async function startRouter(limits) {
  router = createRouter({ dataDirectory, limits: { workerCount: 1, ...limits } });
  await router.getDistances(REQUEST);
  return childProcesses[0];
}

async function expectUnavailable(distancesPromise, messagePattern) {
  const error = await distancesPromise.catch((rejection) => rejection);
  expect(error).toBeInstanceOf(RoutingUnavailableError);
  expect(error.message).toMatch(messagePattern);
  expect(error.retryAfterSeconds).toBeGreaterThan(0);
}

/** Overwrites the tiles and keeps the first tar header and the end-of-archive marker. */
async function damageTiles() {
  const archive = await fs.readFile(archivePath);
  await fs.writeFile(archivePath, archive.fill(0xff, 512, archive.length - 1024));
}

describe('tiles', () => {
  test('the status is ready when tiles exist', () => {
    router = createRouter({ dataDirectory });

    expect(router.getStatus()).toEqual({ isReady: true, reason: null });
  });

  test('the status names missing tiles', async () => {
    router = createRouter({ dataDirectory: await regions.createDirectory() });

    expect(router.getStatus()).toEqual({
      isReady: false,
      reason: expect.stringMatching(/tiles\.tar.*missing/),
    });
  });

  test('missing tiles are an error instead of "no route"', async () => {
    await startRouter();
    await fs.rm(archivePath);

    await expectUnavailable(router.getDistances(REQUEST), /missing/);
  });

  test.each([0, 2048, 2049])(
    'tiles truncated to %i bytes are an error instead of "no route"',
    async (byteCount) => {
      await startRouter();
      await fs.truncate(archivePath, byteCount);

      await expectUnavailable(router.getDistances(REQUEST), /truncated/);
    },
  );

  test('damaged tiles are an error instead of "no route"', async () => {
    await startRouter();
    await damageTiles();

    await expectUnavailable(router.getDistances(REQUEST), /damaged|stopped unexpectedly/);
  });

  test('tiles that appear after the start are used', async () => {
    await fs.rm(archivePath);
    router = createRouter({ dataDirectory });
    await expectUnavailable(router.getDistances(REQUEST), /missing/);

    await fs.copyFile(getArchivePath(townDirectory), archivePath);

    expect(await router.getDistances(REQUEST)).toEqual(EXPECTED_DISTANCES);
  });
});

describe('a crash', () => {
  test('fails the running request and not the queued one', async () => {
    const worker = await startRouter();
    worker.kill('SIGSTOP');
    const running = router.getDistances(REQUEST);
    const queued = router.getDistances(REQUEST);
    await waitForNextTurn();

    worker.kill('SIGKILL');

    await expectUnavailable(running, /stopped unexpectedly \(SIGKILL\)/);
    expect(await queued).toEqual(EXPECTED_DISTANCES);
  });

  test('of an idle worker fails no request', async () => {
    const worker = await startRouter();
    worker.kill('SIGKILL');
    await once(worker, 'exit');

    expect(await router.getDistances(REQUEST)).toEqual(EXPECTED_DISTANCES);
  });
});

test('a calculation that times out is stopped, and the next request is answered', async () => {
  const worker = await startRouter();
  const exit = once(worker, 'exit');
  worker.kill('SIGSTOP');

  await expectUnavailable(router.getDistances(REQUEST), /timed out/);

  expect(await exit).toEqual([null, 'SIGKILL']);
  expect(await router.getDistances(REQUEST)).toEqual(EXPECTED_DISTANCES);
});

describe('overload', () => {
  test('a request beyond the queue is refused while the accepted ones still wait', async () => {
    const worker = await startRouter({ maxQueueLength: 2 });
    worker.kill('SIGSTOP');
    const running = router.getDistances(REQUEST);
    await waitForNextTurn();
    const queued = [router.getDistances(REQUEST), router.getDistances(REQUEST)];

    await expectUnavailable(router.getDistances(REQUEST), /overloaded/);

    worker.kill('SIGCONT');
    expect(await Promise.all([running, ...queued])).toEqual(Array(3).fill(EXPECTED_DISTANCES));
  });

  test('a request that waits too long is refused without stopping the running one', async () => {
    const worker = await startRouter({ queueTimeoutMs: 200 });
    worker.kill('SIGSTOP');
    const running = router.getDistances(REQUEST);

    await expectUnavailable(router.getDistances(REQUEST), /overloaded/);

    worker.kill('SIGCONT');
    expect(await running).toEqual(EXPECTED_DISTANCES);
  });

  test('40 waiting requests leave the file system calls of this process unblocked', async () => {
    const worker = await startRouter();
    worker.kill('SIGSTOP');
    const requests = Promise.all(Array.from({ length: 40 }, () => router.getDistances(REQUEST)));

    const firstResult = await Promise.race([requests, fs.stat(archivePath).then(() => 'stat')]);

    worker.kill('SIGCONT');
    await requests;
    expect(firstResult).toBe('stat');
  });
});

test('concurrent requests each get their own answer', async () => {
  router = createRouter({ dataDirectory, limits: { workerCount: 2 } });
  const requests = Object.values(TOWN).map((point) => buildRequest(TOWN.centre, 'walking', [point]));
  const expected = [];
  for (const request of requests) {
    expected.push(await router.getDistances(request));
  }

  expect(await Promise.all(requests.map(router.getDistances))).toEqual(expected);
});

describe('shutdown', () => {
  test.each(['SIGINT', 'SIGTERM'])('a worker keeps answering after %s', async (signal) => {
    const worker = await startRouter();

    worker.kill(signal);

    expect(await router.getDistances(REQUEST)).toEqual(EXPECTED_DISTANCES);
    expect(childProcesses).toHaveLength(1);
  });

  test('close answers the accepted requests, then stops the worker', async () => {
    const worker = await startRouter();
    const requests = Promise.all([router.getDistances(REQUEST), router.getDistances(REQUEST)]);

    await router.close();

    expect(await requests).toEqual([EXPECTED_DISTANCES, EXPECTED_DISTANCES]);
    expect(worker.signalCode).toBe('SIGKILL');
  });

  test('a worker exits when its channel to the server closes', async () => {
    const worker = await startRouter();

    worker.disconnect();

    expect(await once(worker, 'exit')).toEqual([0, null]);
  });
});

describe('output', () => {
  /** Everything that a process and its workers print for one request, including a rejection with its stack. */
  async function captureOutput() {
    const script = `
      const [routerPath, dataDirectory, request] = process.argv.slice(1);
      const router = require(routerPath).createRouter({ dataDirectory });
      router.getDistances(JSON.parse(request)).catch(console.error).finally(router.close);`;
    const request = buildRequest(TOWN.centre, 'driving', Object.values(TOWN));
    const args = [
      '-e',
      script,
      require.resolve('../../src/routing/router'),
      dataDirectory,
      JSON.stringify(request),
    ];
    const { stdout, stderr } = await promisify(execFile)(process.execPath, args);
    return stdout + stderr;
  }

  test('a request prints nothing', async () => {
    expect(await captureOutput()).toBe('');
  });

  test('a failed request reveals no position', async () => {
    await damageTiles();

    const output = await captureOutput();

    expect(output).toContain('RoutingUnavailableError');
    expect(output).not.toMatch(/45\.5|122\.\d|\.gph|GraphId/);
  });
});
