import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useMapHandle } from '../../components/useMapHandle';
import {
  getCenteredCamera,
  getFittedCamera,
  getPannedCamera,
  getRevealingPan,
  getUncoveredCamera,
  NEIGHBOURHOOD_ZOOM,
  STREET_ZOOM,
  WORLD_CAMERA,
} from '../../domain/camera';
import { getStraightLineMeters } from '../../domain/geo';
import { useSelector } from '../../store/AppContext';

const NEARBY_USER_METERS = 30_000;

/**
 * Returns the camera for a framing: 'markers', 'all' (with the user) or 'automatic' (with the user if a marker is
 * nearby). Returns null if there is nothing to frame.
 */
function getFramingCamera(framing, { markers, userPosition, viewport, markerPaddings }) {
  if (markers.length === 0) {
    return userPosition && getCenteredCamera(userPosition, NEIGHBOURHOOD_ZOOM, markerPaddings[0]);
  }
  const isNearUser = (marker) => getStraightLineMeters(marker, userPosition) < NEARBY_USER_METERS;
  const includesUser =
    userPosition && (framing === 'all' || (framing === 'automatic' && markers.some(isNearUser)));
  const points = includesUser ? [...markers, userPosition] : markers;
  const cameras = markerPaddings.map((padding) => getFittedCamera(points, viewport, padding));
  return cameras.reduce((closest, camera) => (camera.zoom > closest.zoom ? camera : closest));
}

/**
 * Moves the map's camera for the controls and for the store's camera requests. Until the user moves the map, the
 * last framing is kept as the uncovered area changes.
 *
 * @param {{markers, selectedMarker, userPosition, viewport, markerPaddings, calloutPaddings}} scene
 */
export function useMapCamera(scene) {
  const { markers, selectedMarker, userPosition, viewport, markerPaddings, calloutPaddings } = scene;
  const cameraRequest = useSelector((state) => state.cameraRequest);
  const { mapRef, moveCamera } = useMapHandle();
  const [initialCamera] = useState(() => getFramingCamera('automatic', scene) ?? WORLD_CAMERA);
  const cameraRef = useRef(initialCamera);
  const framingRef = useRef('automatic');

  function applyFraming(framing) {
    framingRef.current = framing;
    const camera = getFramingCamera(framing, scene);
    if (camera) moveCamera(camera);
  }

  function releaseFraming() {
    framingRef.current = null;
  }

  function centerOn(point, padding, minZoom) {
    releaseFraming();
    moveCamera(getCenteredCamera(point, Math.max(minZoom, cameraRef.current.zoom), padding));
  }

  /** Moves the map just far enough to uncover the marker's callout. */
  function revealCallout(marker) {
    releaseFraming();
    const [shortestPan] = calloutPaddings
      .map((padding) => getRevealingPan(marker, cameraRef.current, viewport, padding))
      .sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y));
    moveCamera(getPannedCamera(cameraRef.current, shortestPan));
  }

  const handleRequest = useEffectEvent(({ locationId }) => {
    const marker = markers.find(({ id }) => id === locationId);
    if (marker) centerOn(marker, calloutPaddings[0], STREET_ZOOM);
    else applyFraming('automatic');
  });

  const handleAreaChange = useEffectEvent(() => {
    if (framingRef.current) applyFraming(framingRef.current);
    else if (selectedMarker) revealCallout(selectedMarker);
  });

  const { bottom } = markerPaddings[0];
  const hasUserPosition = userPosition !== null;
  useEffect(() => handleAreaChange(), [viewport.width, viewport.height, bottom, hasUserPosition]);
  useEffect(() => {
    if (cameraRequest) handleRequest(cameraRequest);
  }, [cameraRequest]);

  return {
    mapRef,
    initialCamera,
    handleCameraChange: (camera) => (cameraRef.current = camera),
    getCamera: () => getUncoveredCamera(cameraRef.current, markerPaddings[0]),
    fitAll: () => applyFraming(framingRef.current === 'all' ? 'markers' : 'all'),
    locateUser: (point) => centerOn(point, markerPaddings[0], NEIGHBOURHOOD_ZOOM),
    revealCallout,
    releaseFraming,
  };
}
