const path = require('node:path');
const { parseConfig } = require('../../src/config');

test('unset and empty variables take their defaults', () => {
  expect(parseConfig({ PORT: '', PREVIEW_ORIGIN: '' })).toEqual({
    databaseUrl: 'postgres://postgres:postgres@localhost:5432/postgres',
    routingDataDirectory: path.join(__dirname, '..', '..', '..', 'data', 'routing'),
    host: '127.0.0.1',
    port: 3000,
    rateLimitPerMinute: 600,
    trustedProxyCount: 0,
    previewOrigin: undefined,
  });
});

test('PREVIEW_ORIGIN may end with a slash', () => {
  expect(parseConfig({ PREVIEW_ORIGIN: 'http://localhost:8081/' }).previewOrigin).toBe(
    'http://localhost:8081',
  );
});

test.each([
  ['DATABASE_URL', 'localhost:5432'],
  ['PORT', 'eighty'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['PREVIEW_ORIGIN', '*'],
])('an invalid %s is named', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(name);
});
