import { MOVE_THRESHOLD_METERS } from '../domain/distances';
import { getStraightLineMeters } from '../domain/geo';
import { createTimer } from './timer';

const REST_DURATION_MS = 30_000;
const REST_RADIUS_METERS = 25;
const MAX_UNWATCHED_FIX_AGE_MS = 5 * 60 * 1000;

/**
 * Follows the permission and the user's position while the app is in the foreground.
 *
 * `userPosition` is the latest fix. `anchorPosition`, which distances are measured from, follows it in steps of
 * MOVE_THRESHOLD_METERS. `isMoving` is true from such a step until the user has been at rest.
 */
export function createPositionTracking(store, position) {
  const restTimer = createTimer(() => store.setState({ isMoving: false }));
  let restPosition = null;
  let stopWatching = null;
  let stoppedAt = Date.now();

  function handlePosition(userPosition) {
    const state = store.getState();
    const hasLeftAnchor =
      state.anchorPosition === null ||
      getStraightLineMeters(state.anchorPosition, userPosition) >= MOVE_THRESHOLD_METERS;
    const isMoving = state.isMoving || (hasLeftAnchor && state.userPosition !== null);
    if (
      isMoving &&
      (hasLeftAnchor || getStraightLineMeters(restPosition, userPosition) > REST_RADIUS_METERS)
    ) {
      restPosition = userPosition;
      restTimer.start(REST_DURATION_MS);
    }
    store.setState({
      userPosition,
      isMoving,
      anchorPosition: hasLeftAnchor ? userPosition : state.anchorPosition,
    });
  }

  function setPermission(permission) {
    store.setState(permission === 'granted' ? { permission } : { permission, userPosition: null });
  }

  function setWatching(isWatching) {
    stopWatching?.();
    if (!isWatching) stoppedAt = Date.now();
    else if (Date.now() - stoppedAt > MAX_UNWATCHED_FIX_AGE_MS) store.setState({ userPosition: null });
    stopWatching = isWatching ? position.watchPosition(handlePosition) : null;
  }

  /** Shows the system prompt, if the system still allows one. */
  async function requestPermission() {
    if (store.getState().permission === 'askable') setPermission(await position.requestPermission());
  }

  function enableLocation() {
    return store.getState().permission === 'blocked' ? position.openSettings() : requestPermission();
  }

  function start() {
    const unsubscribeForeground = store.subscribe(
      (state) => state.isForeground,
      async (isForeground) => isForeground && setPermission(await position.getPermission()),
      { fireImmediately: true },
    );
    const unsubscribeWatching = store.subscribe(
      (state) => state.isForeground && state.permission === 'granted',
      setWatching,
      { fireImmediately: true },
    );
    return () => {
      unsubscribeForeground();
      unsubscribeWatching();
      setWatching(false);
      restTimer.stop();
    };
  }

  return { start, requestPermission, enableLocation };
}
