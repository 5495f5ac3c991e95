import { newServer } from 'mock-xmlhttprequest';

// Phones use the XMLHttpRequest adapter, which axios enables only if that class exists when it loads.
global.XMLHttpRequest = newServer().MockXhr;
const { createHttpPlaces } = require('../../src/services/places');

const BASE_URL = 'https://places.test';
const CAFE = { name: 'Café #1', address: '48 Market Street', lat: 45.52, lng: -122.67, sourceRef: 'node/1' };
const POINTS = [
  { lat: 1, lng: 2 },
  { lat: 3, lng: 4 },
];

const places = createHttpPlaces({ baseUrl: BASE_URL });
let server;

function stubResponse(path, body, { status = 200, headers } = {}) {
  server.post(BASE_URL + path, { status, headers, body: JSON.stringify(body) });
}

function getRequestBody() {
  return JSON.parse(server.getRequestLog()[0].body);
}

beforeEach(() => {
  jest.useFakeTimers();
  server = newServer().install();
});

afterEach(() => {
  server.remove();
  jest.useRealTimers();
});

/** Resolves the value or the error of `promise` after the mock server has answered. */
async function settleRequest(promise) {
  const result = promise.catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return result;
}

test('search sends the query and the bias in the body', async () => {
  stubResponse('/v1/search', [CAFE]);

  const results = await settleRequest(places.searchPlaces('B&B #2?', 45.5, -122.6));

  expect(results).toEqual([CAFE]);
  expect(getRequestBody()).toEqual({ query: 'B&B #2?', biasLat: 45.5, biasLng: -122.6 });
});

test('search without a bias sends only the query', async () => {
  stubResponse('/v1/search', []);

  await settleRequest(places.searchPlaces('coffee'));

  expect(getRequestBody()).toEqual({ query: 'coffee' });
});

test('reverse lookup gives the address', async () => {
  stubResponse('/v1/reverse', { address: '17 Foundry Lane' });

  expect(await settleRequest(places.reverseGeocode(1, 2))).toEqual({ address: '17 Foundry Lane' });
  expect(getRequestBody()).toEqual({ lat: 1, lng: 2 });
});

test('distances keep null for a point without a route', async () => {
  stubResponse('/v1/distances', [{ meters: 900, seconds: 120 }, null]);

  const distances = await settleRequest(places.getDistances(5, 6, 'walking', POINTS));

  expect(distances).toEqual([{ meters: 900, seconds: 120 }, null]);
  expect(getRequestBody()).toEqual({ originLat: 5, originLng: 6, mode: 'walking', points: POINTS });
});

test('distances reject a response with another number of points', async () => {
  stubResponse('/v1/distances', [null]);

  expect(await settleRequest(places.getDistances(5, 6, 'driving', POINTS))).toBeInstanceOf(Error);
});

test('a captive portal page with status 200 rejects', async () => {
  server.post(`${BASE_URL}/v1/search`, { body: '<html>Sign in to continue</html>' });

  expect(await settleRequest(places.searchPlaces('coffee'))).toBeInstanceOf(Error);
});

test('a network error rejects', async () => {
  server.post(`${BASE_URL}/v1/search`, 'error');

  expect((await settleRequest(places.searchPlaces('coffee'))).message).toMatch('Network Error');
});

test('a request without a response rejects after exactly 8 s', async () => {
  server.post(`${BASE_URL}/v1/search`, () => {});
  const onError = jest.fn();
  places.searchPlaces('coffee').catch(onError);

  await jest.advanceTimersByTimeAsync(7999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls[0][0].message).toBe('POST /v1/search failed: timeout after 8000 ms');
});

test.each([
  ['seconds', { 'Retry-After': '12' }, 12_000],
  ['a date', { 'Retry-After': 'Sat, 09 Jan 2027 10:00:30 GMT' }, 30_000],
  ['a past date', { 'Retry-After': 'Sat, 09 Jan 2027 09:00:00 GMT' }, 0],
  ['other text', { 'Retry-After': 'soon' }, undefined],
  ['no header', {}, undefined],
])('a refusal reports Retry-After given as %s', async (_, headers, expectedMs) => {
  jest.setSystemTime(new Date('2027-01-09T10:00:00Z'));
  stubResponse('/v1/distances', { error: { code: 'overloaded' } }, { status: 503, headers });

  const error = await settleRequest(places.getDistances(5, 6, 'driving', POINTS));

  expect(error.message).toMatch('503');
  expect(error.retryAfterMs).toBe(expectedMs);
});
