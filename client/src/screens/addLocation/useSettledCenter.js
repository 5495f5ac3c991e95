import { useEffect, useRef, useState } from 'react';

import { hasSameCoordinates, roundPoint } from '../../domain/geo';

const SETTLE_DELAY_MS = 350;

/** Follows the map's centre. `point` is where the map last came to rest, and `isMoving` is true in between. */
export function useSettledCenter(initialCamera) {
  const [point, setPoint] = useState(() => roundPoint(initialCamera));
  const [isMoving, setIsMoving] = useState(false);
  const timeoutRef = useRef(null);
  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  function handleCameraChange(camera) {
    const center = roundPoint(camera);
    setIsMoving(!hasSameCoordinates(center, point));
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => {
      setPoint(center);
      setIsMoving(false);
    }, SETTLE_DELAY_MS);
  }

  return { point, isMoving, handleCameraChange };
}
