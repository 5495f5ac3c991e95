import { useRef } from 'react';

import { durations } from '../../../client/src/theme/tokens';

const DRAG_THRESHOLD = 4;
const DOUBLE_TAP_INTERVAL_MS = 300;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 400;
const PAN_STEP = 100;

/**
 * Turns drags, the wheel, double taps and accessibility actions into camera commands.
 * `handlers` belong on the map's root view.
 */
export function useMapGestures({ panCamera, zoomCamera }) {
  const lastPointer = useRef(null);
  const lastTapTime = useRef(-Infinity);

  const actions = {
    panNorth: () => panCamera(0, -PAN_STEP),
    panEast: () => panCamera(PAN_STEP, 0),
    panSouth: () => panCamera(0, PAN_STEP),
    panWest: () => panCamera(-PAN_STEP, 0),
    zoomIn: () => zoomCamera(1),
    zoomOut: () => zoomCamera(-1),
  };

  const handlers = {
    accessibilityActions: Object.keys(actions).map((name) => ({ name })),
    onAccessibilityAction: ({ nativeEvent }) => actions[nativeEvent.actionName](),
    onWheel: ({ deltaY }) => zoomCamera(-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL),
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      lastPointer.current = { pageX, pageY };
      return false;
    },
    onMoveShouldSetResponder: ({ nativeEvent: { pageX, pageY } }) =>
      lastPointer.current !== null &&
      Math.hypot(pageX - lastPointer.current.pageX, pageY - lastPointer.current.pageY) > DRAG_THRESHOLD,
    onResponderMove({ nativeEvent: { pageX, pageY } }) {
      panCamera(lastPointer.current.pageX - pageX, lastPointer.current.pageY - pageY);
      lastPointer.current = { pageX, pageY };
    },
  };

  function zoomOnDoubleTap() {
    if (Date.now() - lastTapTime.current < DOUBLE_TAP_INTERVAL_MS) zoomCamera(1, durations.sheet);
    lastTapTime.current = Date.now();
  }

  return { handlers, zoomOnDoubleTap };
}
