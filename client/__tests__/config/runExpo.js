import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const CLIENT_DIRECTORY = path.join(__dirname, '..', '..');

/** Runs the Expo CLI offline. The app's settings are empty unless `env` gives them, whatever .env holds. */
export function runExpo(args, env) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: CLIENT_DIRECTORY,
    encoding: 'utf8',
    env: {
      ...process.env,
      NODE_ENV: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_MAPBOX_TOKEN: '',
      EXPO_PUBLIC_API_URL: '',
      ...env,
    },
  });
}
