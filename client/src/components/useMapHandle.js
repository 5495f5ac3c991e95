import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '../theme/tokens';

/** Returns the ref for a MapView and a function that moves its camera, honouring reduced motion. */
export function useMapHandle() {
  const mapRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  function moveCamera(camera, durationMs = durations.camera) {
    mapRef.current?.moveCamera(camera, isMotionReduced ? 0 : durationMs);
  }

  return { mapRef, moveCamera };
}
