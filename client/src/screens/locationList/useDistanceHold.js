import { useEffect, useMemo } from 'react';

import { useActions } from '../../store/AppContext';

// A touch is cancelled just before the scroll or swipe that takes it over begins.
const RELEASE_DELAY_MS = 300;

function createHold(startHold, endHold) {
  const activeGestures = new Set();
  let releaseTimeoutId = null;

  function holdForGesture(gesture) {
    clearTimeout(releaseTimeoutId);
    activeGestures.add(gesture);
    startHold();
  }

  function releaseGesture(gesture) {
    activeGestures.delete(gesture);
    clearTimeout(releaseTimeoutId);
    if (activeGestures.size === 0) releaseTimeoutId = setTimeout(endHold, RELEASE_DELAY_MS);
  }

  function releaseAll() {
    activeGestures.clear();
    releaseGesture();
  }

  function dispose() {
    clearTimeout(releaseTimeoutId);
    endHold();
  }

  return { holdForGesture, releaseGesture, releaseAll, dispose };
}

/**
 * Keeps the rows in their order while a finger is on them. `holdForGesture(gesture)` and `releaseGesture(gesture)`
 * take any value that identifies a gesture, and the distances update again when none is active.
 */
export function useDistanceHold(groupId) {
  const { holdDistances, releaseDistances } = useActions();
  const distanceHold = useMemo(
    () => createHold(() => holdDistances(groupId), releaseDistances),
    [groupId, holdDistances, releaseDistances],
  );
  useEffect(() => distanceHold.dispose, [distanceHold]);
  return distanceHold;
}
