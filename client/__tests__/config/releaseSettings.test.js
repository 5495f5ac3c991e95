import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './runExpo';

const VALID_SETTINGS = { EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.test', EXPO_PUBLIC_API_URL: 'https://places.test' };

function loadReleaseConfig(env) {
  return runExpo(['config', '--json'], { NODE_ENV: 'production', ...VALID_SETTINGS, ...env });
}

test('a release with a public token and an https URL is accepted', () => {
  expect(loadReleaseConfig().status).toBe(0);
});

test.each([
  ['EXPO_PUBLIC_MAPBOX_TOKEN', 'sk.test'],
  ['EXPO_PUBLIC_API_URL', 'http://places.test'],
])('a release with %s=%s is refused', (name, value) => {
  const { status, stderr } = loadReleaseConfig({ [name]: value });

  expect(status).toBe(1);
  expect(stderr).toMatch(`${name} must be`);
});

test('the bundling step of Xcode and Gradle is refused without the settings', () => {
  const bundlePath = path.join(tmpdir(), 'nearmark-refused.bundle');

  const { status, stderr } = runExpo([
    'export:embed',
    '--platform',
    'ios',
    '--dev',
    'false',
    '--bundle-output',
    bundlePath,
  ]);

  expect(status).toBe(1);
  expect(stderr).toMatch('EXPO_PUBLIC_MAPBOX_TOKEN must be');
  expect(stderr).toMatch('EXPO_PUBLIC_API_URL must be');
});
