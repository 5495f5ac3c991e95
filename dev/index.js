import { registerRootComponent } from 'expo';

import { App } from '../client/src/App';
import { isPhoneWindow, PhoneFrame } from './PhoneFrame';
import { emulatePhoneGestures } from './phoneGestures';
import { parsePreviewOptions } from './previewOptions';
import { createPreviewServices } from './previewServices';

function startApp() {
  emulatePhoneGestures();
  const services = createPreviewServices(parsePreviewOptions(window.location.search));
  const { places, position, network, billing, mapsApps, pdf } = services;
  globalThis.nearmarkPreview = { places, position, network, billing, mapsApps, pdf };
  registerRootComponent(() => <App services={services} />);
}

try {
  if (isPhoneWindow()) startApp();
  else registerRootComponent(PhoneFrame);
} catch (error) {
  // Expo has no error overlay before the first render, so the page would stay blank.
  document.body.innerText = error.message;
}
