import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { MapboxMap } from './MapboxMap';

/** Configures Mapbox with `accessToken`, which may be missing, and returns the MapView service. */
export function createMapView({ accessToken }) {
  const tokenStatusStore = createStore(() => (accessToken ? 'pending' : 'missing'));

  async function configureMapbox() {
    await setAccessToken(accessToken);
    // Android constructs a map to reach this setting, which needs the token.
    setTelemetryEnabled(false);
    tokenStatusStore.setState('set');
  }
  if (accessToken) configureMapbox();

  return function ConfiguredMapboxMap(props) {
    return <MapboxMap {...props} tokenStatus={useStore(tokenStatusStore)} />;
  };
}
