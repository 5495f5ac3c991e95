const request = require('supertest');
const { createApp } = require('../../src/app');
const { parseConfig } = require('../../src/config');
const { RoutingUnavailableError } = require('../../src/routing/errors');
const { TOWN } = require('../fixtures/town');
const { postDistances, postSearch } = require('../support/api');

const PREVIEW_ORIGIN = 'http://localhost:8081';
const VALID_DISTANCES = { originLat: 1, originLng: 2, mode: 'walking', points: [{ lat: 3, lng: 4 }] };

/** The HTTP layer alone, on stand-ins that answer with empty lists. */
function createTestApp({
  environment = {},
  searchPlaces = async () => [],
  getDistances = async () => [],
} = {}) {
  const logLines = [];
  const app = createApp({
    config: parseConfig(environment),
    geocoder: { searchPlaces },
    router: { getDistances },
    logger: { error: (line) => logLines.push(line) },
  });
  return { app, logLines };
}

describe('validation', () => {
  test.each([
    ['/v1/search', {}, 'query'],
    ['/v1/search', { query: '   ' }, 'query'],
    ['/v1/search', { query: 'a'.repeat(201) }, 'query'],
    ['/v1/search', { query: ['a'] }, 'query'],
    ['/v1/search', { query: 'a', biasLat: 91, biasLng: 0 }, 'biasLat'],
    ['/v1/search', { query: 'a', biasLat: 1 }, 'biasLng'],
    ['/v1/search', undefined, 'body'],
    ['/v1/reverse', { lat: '45', lng: 0 }, 'lat'],
    ['/v1/reverse', { lat: 0, lng: -180.1 }, 'lng'],
    ['/v1/distances', { ...VALID_DISTANCES, originLat: null }, 'originLat'],
    ['/v1/distances', { ...VALID_DISTANCES, mode: 'flying' }, 'mode'],
    ['/v1/distances', { ...VALID_DISTANCES, points: [] }, 'points'],
    ['/v1/distances', { ...VALID_DISTANCES, points: Array(25).fill(TOWN.centre) }, 'points'],
    ['/v1/distances', { ...VALID_DISTANCES, points: [TOWN.centre, { lat: 0 }] }, 'points.1.lng'],
  ])('case %#: %s answers 400 and names the parameter', async (path, body, parameter) => {
    const response = await request(createTestApp().app).post(path).send(body).expect(400);
    expect(response.body.error).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(parameter),
    });
  });

  test('malformed JSON answers 400', async () => {
    const response = await request(createTestApp().app)
      .post('/v1/search')
      .type('json')
      .send('{"query":')
      .expect(400);
    expect(response.body.error.code).toBe('invalid_request');
  });

  test('an oversized body answers 413', async () => {
    const response = await postSearch(createTestApp().app, 'a'.repeat(10_000)).expect(413);
    expect(response.body.error.code).toBe('body_too_large');
  });

  test('an unknown path answers 404', async () => {
    const response = await request(createTestApp().app).get('/v1/search').expect(404);
    expect(response.body.error.code).toBe('not_found');
  });
});

describe('rate limit', () => {
  test('answers 429 with Retry-After above the limit', async () => {
    const { app } = createTestApp({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
    await postSearch(app, 'a').expect(200);
    const response = await postSearch(app, 'a').expect(429).expect('Retry-After', /^\d+$/);
    expect(response.body.error.code).toBe('rate_limited');
  });

  test('allows a refresh of 5,000 locations by default', async () => {
    const { app } = createTestApp();
    for (let locationCount = 0; locationCount < 5000; locationCount += 24) {
      await postDistances(app, Array(24).fill({ lat: -45.123456789012345, lng: -122.12345678901234 })).expect(
        200,
      );
    }
  });

  test('counts each client behind a configured proxy separately', async () => {
    const { app } = createTestApp({ environment: { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' } });
    await postSearch(app, 'a').set('X-Forwarded-For', '192.0.2.1').expect(200);
    await postSearch(app, 'a').set('X-Forwarded-For', '192.0.2.2').expect(200);
    await postSearch(app, 'a').set('X-Forwarded-For', '192.0.2.3, 192.0.2.1').expect(429);
  });

  test('ignores X-Forwarded-For when no proxy is configured', async () => {
    const { app } = createTestApp({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
    await postSearch(app, 'a').set('X-Forwarded-For', '192.0.2.1').expect(200);
    await postSearch(app, 'a').set('X-Forwarded-For', '192.0.2.2').expect(429);
  });
});

describe('CORS', () => {
  test('lets the preview origin send JSON', async () => {
    await request(createTestApp({ environment: { PREVIEW_ORIGIN } }).app)
      .options('/v1/search')
      .set({ Origin: PREVIEW_ORIGIN, 'Access-Control-Request-Headers': 'content-type' })
      .expect('Access-Control-Allow-Origin', PREVIEW_ORIGIN)
      .expect('Access-Control-Allow-Headers', 'content-type');
  });

  test('lets the preview origin read Retry-After', async () => {
    await postSearch(createTestApp({ environment: { PREVIEW_ORIGIN } }).app, 'a')
      .set('Origin', PREVIEW_ORIGIN)
      .expect('Access-Control-Expose-Headers', 'Retry-After');
  });

  test.each([
    ['another origin', { PREVIEW_ORIGIN: 'http://localhost:9999' }],
    ['no origin', {}],
  ])('refuses the preview when %s is configured', async (_, environment) => {
    const response = await postSearch(createTestApp({ environment }).app, 'a').set('Origin', PREVIEW_ORIGIN);
    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('failures', () => {
  test('unavailable routing answers 503 with its Retry-After', async () => {
    const { app } = createTestApp({
      getDistances: () => Promise.reject(new RoutingUnavailableError('Overloaded.', 3)),
    });
    await postDistances(app, [TOWN.house])
      .expect('Retry-After', '3')
      .expect(503, { error: { code: 'unavailable', message: 'Overloaded.' } });
  });

  test('an unexpected error is logged with its stack but without its message', async () => {
    const { app, logLines } = createTestApp({
      searchPlaces: (query) => Promise.reject(new RangeError(`Failed\n    at ${query}`)),
    });
    const response = await postSearch(app, 'private clinic').expect(500);
    expect(logLines).toEqual([expect.stringMatching(/^Unexpected RangeError\n +at .*requests\.test\.js/)]);
    expect(logLines[0] + response.text).not.toContain('private clinic');
  });
});
