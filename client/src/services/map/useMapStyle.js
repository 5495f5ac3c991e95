import { useNetworkState } from 'expo-network';
import { useEffect, useState } from 'react';

import { colors } from '../../theme/tokens';

const LOAD_TIMEOUT_MS = 6000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

const STYLE_URLS = {
  standard: 'mapbox://styles/mapbox/streets-v12',
  satellite: 'mapbox://styles/mapbox/satellite-v9',
  hybrid: 'mapbox://styles/mapbox/satellite-streets-v12',
};

// The glyph URL lets numbers and labels draw from Mapbox's cache, if an earlier style downloaded the glyphs.
const BLANK_STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {},
  layers: [{ id: 'background', type: 'background', paint: { 'background-color': colors.mapBackground } }],
});

function getInitialState(mapType) {
  return { mapType, isBlank: false, isLoaded: false, retryCount: 0 };
}

function switchToBlankStyle(state) {
  // Once the style is loaded, an error concerns one tile or glyph range and the markers still draw.
  return state.isLoaded ? state : { ...state, isBlank: true };
}

function switchToRealStyle(state) {
  return { ...state, isBlank: false, isLoaded: false, retryCount: state.retryCount + 1 };
}

/**
 * Selects the Mapbox style for `mapType`. Mapbox draws no marker without a loaded style, so one that fails or
 * times out is replaced by a blank style, and retried with backoff while the device is online.
 */
export function useMapStyle(mapType) {
  const { isConnected } = useNetworkState();
  const [state, setState] = useState(getInitialState(mapType));
  if (state.mapType !== mapType) setState(getInitialState(mapType));
  const { isBlank, isLoaded, retryCount } = state;

  useEffect(() => {
    if (isBlank || isLoaded) return undefined;
    const timerId = setTimeout(() => setState(switchToBlankStyle), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [mapType, isBlank, isLoaded]);

  useEffect(() => {
    if (!isBlank || !isConnected) return undefined;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    const timerId = setTimeout(() => setState(switchToRealStyle), delayMs);
    return () => clearTimeout(timerId);
  }, [isBlank, isConnected, retryCount]);

  return {
    isLoaded,
    isOnImagery: !isBlank && mapType !== 'standard',
    mapProps: {
      // `styleURL` takes precedence over `styleJSON`, so only one may be set.
      ...(isBlank ? { styleJSON: BLANK_STYLE_JSON } : { styleURL: STYLE_URLS[mapType] }),
      // The v12 styles bring a globe projection. iOS applies this prop on a prop update but not on a style load,
      // so its value changes after each load.
      projection: isLoaded ? 'mercator' : 'globe',
      onDidFinishLoadingStyle: () => setState((current) => ({ ...current, isLoaded: true })),
      onMapLoadingError: () => setState(switchToBlankStyle),
    },
  };
}
