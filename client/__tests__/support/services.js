import { buildSampleEntries } from '../../../dev/samples';
import { PreviewMap } from '../../../dev/standIns/map/PreviewMap';
import { createFakeMapsApps } from '../../../dev/standIns/mapsApps';
import { createFakeNetwork } from '../../../dev/standIns/network';
import { createFakePlaces } from '../../../dev/standIns/places';
import { createFakePosition } from '../../../dev/standIns/position';
import { createFakeBilling } from '../../../test/fakes/billing';
import { createFaultyStorage } from './faultyStorage';

export const NOW = new Date('2027-01-11T15:00:00-08:00');

function wrapInSpies(service) {
  return Object.fromEntries(Object.entries(service).map(([name, member]) => [name, jest.fn(member)]));
}

/**
 * Returns stand-ins for every service; those of `places`, `pdf` and `device` are Jest spies.
 *
 * @param {object} [options] Other options replace a service.
 * @param {string} [options.sample] A sample of dev/samples.js. Without it or `entries` the app is a fresh install.
 * @param {string[][]} [options.entries] The stored `[key, value]` pairs.
 */
export function createTestServices({ sample, entries, isOnline = true, permission, ...overrides } = {}) {
  const storedEntries = entries ?? (sample ? buildSampleEntries(sample, NOW) : []);
  const network = overrides.network ?? createFakeNetwork({ isOnline });
  return {
    MapView: PreviewMap,
    network,
    places: wrapInSpies(createFakePlaces({ network })),
    position: createFakePosition({
      permission: permission ?? (storedEntries.length > 0 ? 'granted' : 'askable'),
    }),
    billing: createFakeBilling(),
    mapsApps: createFakeMapsApps(),
    storage: createFaultyStorage(storedEntries),
    pdf: wrapInSpies({
      captureMap: async () => 'data:image/png;base64,AAAA',
      printPdf: async ({ fileName }) => `file:///cache/${fileName}`,
      sharePdf: async () => {},
    }),
    device: wrapInSpies({
      copyText: async () => {},
      triggerHaptic: async () => {},
      getRegion: () => 'US',
      getFontScale: () => 1,
    }),
    ...overrides,
  };
}

/** Makes each call of the `spy` wait. Returns the calls as `{args, resolve, reject}`, for the test to settle. */
export function deferCalls(spy) {
  const calls = [];
  spy.mockImplementation(
    (...args) => new Promise((resolve, reject) => calls.push({ args, resolve, reject })),
  );
  return calls;
}
