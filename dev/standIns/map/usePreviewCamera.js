import { useEffect, useRef, useState } from 'react';

import { getPannedCamera, projectToViewport } from '../../../client/src/domain/camera';

const MIN_ZOOM = 0;
const MAX_ZOOM = 20;

function clamp(value, min, max) {
  return Math.max(min, Math.min(max, value));
}

function interpolateCamera(start, end, progress) {
  const { x, y } = projectToViewport(end, start, { width: 0, height: 0 });
  const zoom = start.zoom + (end.zoom - start.zoom) * progress;
  return { ...getPannedCamera(start, { x: x * progress, y: y * progress }), zoom };
}

/** Holds the camera and reports every change to `onCameraChange`. Any command ends a running animation. */
export function usePreviewCamera(initialCamera, onCameraChange) {
  const [camera, setCamera] = useState(initialCamera);
  const latestCamera = useRef(initialCamera);
  const latestListener = useRef(onCameraChange);
  const frameId = useRef(0);

  useEffect(() => {
    latestListener.current = onCameraChange;
  });
  useEffect(() => () => cancelAnimationFrame(frameId.current), []);

  function applyCamera(nextCamera) {
    latestCamera.current = nextCamera;
    setCamera(nextCamera);
    latestListener.current?.(nextCamera);
  }

  function moveCamera(endCamera, durationMs = 0) {
    cancelAnimationFrame(frameId.current);
    if (durationMs === 0) {
      applyCamera(endCamera);
      return;
    }
    const startCamera = latestCamera.current;
    let startTime;
    function drawFrame(time) {
      startTime ??= time;
      const remainingShare = 1 - (time - startTime) / durationMs;
      if (remainingShare <= 0) {
        applyCamera(endCamera);
        return;
      }
      frameId.current = requestAnimationFrame(drawFrame);
      applyCamera(interpolateCamera(startCamera, endCamera, 1 - remainingShare ** 3));
    }
    frameId.current = requestAnimationFrame(drawFrame);
  }

  function panCamera(deltaX, deltaY) {
    moveCamera(getPannedCamera(latestCamera.current, { x: deltaX, y: deltaY }));
  }

  function zoomCamera(zoomDelta, durationMs) {
    const zoom = clamp(latestCamera.current.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
    moveCamera({ ...latestCamera.current, zoom }, durationMs);
  }

  async function getCenter() {
    const { latitude, longitude } = latestCamera.current;
    return { latitude, longitude };
  }

  return { camera, moveCamera, panCamera, zoomCamera, getCenter };
}
