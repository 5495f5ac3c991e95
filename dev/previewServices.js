import AsyncStorage from '@react-native-async-storage/async-storage';

import { device } from '../client/src/services/device';
import { createHttpPlaces } from '../client/src/services/places';
import { createFakeBilling } from '../test/fakes/billing';
import { buildSampleEntries } from './samples';
import { PreviewMap } from './standIns/map/PreviewMap';
import { createFakeMapsApps } from './standIns/mapsApps';
import { createFakeNetwork } from './standIns/network';
import { browserPdf } from './standIns/pdf';
import { createFakePlaces } from './standIns/places';
import { createFakePosition } from './standIns/position';
import { createMemoryStorage } from './standIns/storage';

const PERMISSION_KEY = 'previewPermission';

function createPlaces({ api = process.env.EXPO_PUBLIC_PREVIEW_API_URL, routing }, network) {
  const places = api ? createHttpPlaces({ baseUrl: api }) : createFakePlaces({ network });
  if (routing !== 'failed') return places;
  return { ...places, getDistances: () => Promise.reject(new Error('The URL has routing=failed.')) };
}

function createPosition({ sample, permission, position }) {
  const defaultPermission = sample ? 'granted' : (window.localStorage.getItem(PERMISSION_KEY) ?? 'askable');
  const fakePosition = createFakePosition({
    permission: permission === 'denied' ? 'blocked' : (permission ?? defaultPermission),
    position,
  });
  return {
    ...fakePosition,
    // A phone remembers the answer across launches.
    async requestPermission() {
      const answer = await fakePosition.requestPermission();
      window.localStorage.setItem(PERMISSION_KEY, answer);
      return answer;
    },
  };
}

function createStorage(options) {
  const storage = options.sample ? createMemoryStorage(buildSampleEntries(options.sample)) : AsyncStorage;
  if (options.storage === 'pending') return { ...storage, getAllKeys: () => new Promise(() => {}) };
  if (options.storage !== 'full') return storage;

  // The app starts without input, so the first input event marks the end of start-up.
  let isFull = false;
  for (const eventName of ['pointerdown', 'keydown']) {
    window.addEventListener(eventName, () => (isFull = true), { capture: true, once: true });
  }
  return {
    ...storage,
    async multiSet(pairs) {
      if (isFull) throw new Error('The URL has storage=full.');
      await storage.multiSet(pairs);
    },
  };
}

/** Returns the services of the browser preview for the result of `parsePreviewOptions`. */
export function createPreviewServices(options) {
  const network = createFakeNetwork({ isOnline: options.network !== 'offline' });
  return {
    MapView: PreviewMap,
    places: createPlaces(options, network),
    position: createPosition(options),
    network,
    billing: createFakeBilling({ purchaseStorage: window.sessionStorage, outcome: options.purchase }),
    mapsApps: createFakeMapsApps({ apps: options.mapsApps === 'none' ? [] : undefined }),
    pdf: browserPdf,
    storage: createStorage(options),
    device: { ...device, getFontScale: () => options.fontScale ?? 1 },
  };
}
