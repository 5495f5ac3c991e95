const { once } = require('node:events');
const http = require('node:http');
const { json } = require('node:stream/consumers');
const { Client } = require('pg');
const request = require('supertest');
const { TOWN, TOWN_OSM_PATH } = require('../fixtures/town');
const { postDistances, postSearch, searchNames } = require('../support/api');
const { startDatabaseProxy } = require('../support/databaseProxy');
const { createDeployment, createImportedDeployment } = require('../support/deployment');

const READY = { isReady: true, reason: null };

let deployment;
let proxy;
let server;

beforeAll(async () => {
  deployment = await createImportedDeployment(TOWN_OSM_PATH);
});

afterEach(async () => {
  await server?.stop();
  await proxy?.stop();
  server = undefined;
  proxy = undefined;
});

afterAll(() => deployment?.destroy());

describe('with a region', () => {
  beforeEach(async () => {
    proxy = await startDatabaseProxy(deployment.databaseUrl);
    server = await deployment.startServer({ DATABASE_URL: proxy.databaseUrl, TRUSTED_PROXY_COUNT: '1' });
  });

  test('/health reports search and routing as ready', async () => {
    await request(server.baseUrl).get('/health').expect(200, { search: READY, routing: READY });
  });

  test('distances come back in the order of the points, with null for no route', async () => {
    const response = await postDistances(server.baseUrl, [
      TOWN.cafeAcrossRiver,
      TOWN.wilderness,
      TOWN.cafeOnMainStreet,
    ]).expect(200);
    const [acrossRiver, wilderness, mainStreet] = response.body;
    expect(acrossRiver.meters).toBeGreaterThan(4 * mainStreet.meters);
    expect(wilderness).toBeNull();
  });

  test('search answers 503 while PostgreSQL is down and recovers without a restart', async () => {
    await proxy.stop();
    await postSearch(server.baseUrl, 'Juniper').expect(503).expect('Retry-After', '2');
    await proxy.restart();
    expect(await searchNames(server.baseUrl, 'Juniper')).toEqual(['Juniper Coffee']);
  });

  test('/health names PostgreSQL while it is down', async () => {
    await proxy.stop();
    const response = await request(server.baseUrl).get('/health').expect(503);
    expect(response.body).toEqual({
      search: { isReady: false, reason: expect.stringContaining('DATABASE_URL') },
      routing: READY,
    });
  });

  test('distances are answered while PostgreSQL is down', async () => {
    await proxy.stop();
    await postDistances(server.baseUrl, [TOWN.house]).expect(200);
  });

  test('a connection that stops answering gives 503 and is replaced', async () => {
    proxy.freeze();
    await postSearch(server.baseUrl, 'Juniper').expect(503);
    await postSearch(server.baseUrl, 'Juniper').expect(200);
  });

  test('a blocked statement is cancelled by the statement timeout', async () => {
    const client = new Client({ connectionString: deployment.databaseUrl });
    await client.connect();
    await client.query('BEGIN; LOCK TABLE map_data.places');
    const response = await postSearch(server.baseUrl, 'Juniper');
    await client.end();
    expect(response.status).toBe(503);
    expect(response.body.error.message).toContain('statement timeout');
  });

  test('SIGTERM lets an open request finish and then exits with 0', async () => {
    const openRequest = http.request(`${server.baseUrl}/v1/reverse`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(openRequest, 'continue');
    const completion = server.stop('SIGTERM');
    await server.waitForOutput(/Draining/);

    const [response] = await once(openRequest.end(JSON.stringify(TOWN.house)), 'response');
    expect(await json(response)).toEqual({ address: '12 Main Street, Riverton, 97204' });
    expect((await completion).exitCode).toBe(0);
  });

  test('no query, position or client address is logged, on success or failure', async () => {
    async function sendRequests() {
      await postSearch(server.baseUrl, 'Juniper').set('X-Forwarded-For', '192.0.2.7:41');
      await postSearch(server.baseUrl, 'Juniper', { lat: 45.523, lng: 999 });
      await postSearch(server.baseUrl, 'Juniper'.repeat(2000));
      await postDistances(server.baseUrl, [TOWN.wilderness, { lat: 90, lng: 180 }]);
      await request(server.baseUrl).post('/v1/reverse').send(TOWN.house);
      await request(server.baseUrl).post('/v1/search').type('json').send('{Juniper');
      await request(server.baseUrl).get('/v1/%E0Juniper?lat=45.523');
    }
    await sendRequests();
    await proxy.stop();
    await sendRequests();

    const { output } = await server.stop();
    expect(output).toContain('PostgreSQL');
    expect(output.replace(server.baseUrl, '')).not.toMatch(/juniper|45\.52|122\.|192\.0\.2|127\.0\.0\.1/i);
  });
});

describe('without a region', () => {
  let emptyDeployment;

  beforeAll(async () => {
    emptyDeployment = await createDeployment();
  });

  beforeEach(async () => {
    server = await emptyDeployment.startServer();
  });

  afterAll(() => emptyDeployment?.destroy());

  test('the missing data is named at startup', async () => {
    const { output } = await server.stop();
    expect(output).toMatch(/Not ready for search: No region is imported/);
    expect(output).toMatch(/Not ready for routing: .*tiles/);
  });

  test('the missing data is named in /health', async () => {
    const response = await request(server.baseUrl).get('/health').expect(503);
    expect(response.body).toEqual({
      search: { isReady: false, reason: expect.stringContaining('npm run import') },
      routing: { isReady: false, reason: expect.stringContaining('tiles') },
    });
  });

  test.each([
    ['/v1/search', { query: 'Juniper' }],
    ['/v1/reverse', TOWN.house],
    ['/v1/distances', { originLat: 0, originLng: 0, mode: 'walking', points: [TOWN.house] }],
  ])('%s answers 503 and says why', async (path, body) => {
    const response = await request(server.baseUrl).post(path).send(body).expect(503);
    expect(response.body.error.message).toMatch(/No region|tiles/);
  });
});

describe('startup', () => {
  test('exits naming an invalid variable', async () => {
    await expect(deployment.startServer({ PORT: 'eighty' })).rejects.toThrow(/Invalid configuration[^]*PORT/);
  });

  test('exits when the port is in use', async () => {
    server = await deployment.startServer();
    await expect(deployment.startServer({ PORT: new URL(server.baseUrl).port })).rejects.toThrow(
      'EADDRINUSE',
    );
  });
});
