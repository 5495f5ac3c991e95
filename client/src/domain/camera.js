import { wrapLongitude } from './geo';

// A camera is `{latitude, longitude, zoom}`: the centre of a north-up Web Mercator view.
// A viewport is `{width, height}` and padding is `{top, right, bottom, left}`, all in points.

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_LATITUDE = 85.051129;

export const WORLD_CAMERA = { latitude: 25, longitude: 0, zoom: 0.8 };
export const NEIGHBOURHOOD_ZOOM = 14;
export const STREET_ZOOM = 15.5;

export function getWorldSize(zoom) {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Projects a point to the unit square, with (0, 0) in the north-west. */
export function projectToWorld({ latitude, longitude }) {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude)) * Math.PI) / 180;
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function unprojectFromWorld({ x, y }) {
  return {
    latitude: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    longitude: wrapLongitude((x - 0.5) * 360),
  };
}

/** Returns the viewport position of `point`, using the world copy nearest to the camera. */
export function projectToViewport(point, camera, viewport) {
  const worldPoint = projectToWorld(point);
  const worldCenter = projectToWorld(camera);
  const worldSize = getWorldSize(camera.zoom);
  const deltaX = worldPoint.x - worldCenter.x;
  return {
    x: viewport.width / 2 + (deltaX - Math.round(deltaX)) * worldSize,
    y: viewport.height / 2 + (worldPoint.y - worldCenter.y) * worldSize,
  };
}

/** Returns the shortest pan `{x, y}`, in points, that brings `point` inside `padding`. */
export function getRevealingPan(point, camera, viewport, padding) {
  const { x, y } = projectToViewport(point, camera, viewport);
  return {
    x: x - Math.min(Math.max(x, padding.left), viewport.width - padding.right),
    y: y - Math.min(Math.max(y, padding.top), viewport.height - padding.bottom),
  };
}

/** Returns `camera` moved `pan.x` points to the east and `pan.y` points to the south. */
export function getPannedCamera(camera, pan) {
  const { x, y } = projectToWorld(camera);
  const worldSize = getWorldSize(camera.zoom);
  const worldY = Math.max(0, Math.min(1, y + pan.y / worldSize));
  return { ...unprojectFromWorld({ x: x + pan.x / worldSize, y: worldY }), zoom: camera.zoom };
}

/** Returns the camera that shows `point` in the middle of the area that `padding` leaves uncovered. */
export function getCenteredCamera(point, zoom, { top, right, bottom, left }) {
  return getPannedCamera({ ...point, zoom }, { x: (right - left) / 2, y: (bottom - top) / 2 });
}

/** Returns the camera whose centre is the middle of the area that `padding` leaves uncovered in `camera`. */
export function getUncoveredCamera(camera, { top, right, bottom, left }) {
  return getPannedCamera(camera, { x: (left - right) / 2, y: (top - bottom) / 2 });
}

/** Returns the narrowest world rectangle around `points`. It crosses the antimeridian if that is narrower. */
function getWorldBounds(points) {
  const worldPoints = points.map(projectToWorld);
  const xValues = Float64Array.from(worldPoints, ({ x }) => x).sort();
  const yValues = Float64Array.from(worldPoints, ({ y }) => y).sort();
  const lastIndex = points.length - 1;

  let left = xValues[0];
  let widestGap = xValues[0] + 1 - xValues[lastIndex];
  for (let index = 1; index <= lastIndex; index += 1) {
    const gap = xValues[index] - xValues[index - 1];
    if (gap > widestGap) {
      widestGap = gap;
      left = xValues[index];
    }
  }
  return {
    left,
    top: yValues[0],
    width: Math.max(0, 1 - widestGap),
    height: yValues[lastIndex] - yValues[0],
  };
}

/** Returns the closest camera that shows all `points` (at least one) inside `padding`. */
export function getFittedCamera(points, viewport, padding, minZoom = 0) {
  const bounds = getWorldBounds(points);
  const availableWidth = Math.max(1, viewport.width - padding.left - padding.right);
  const availableHeight = Math.max(1, viewport.height - padding.top - padding.bottom);
  const worldSize = Math.min(availableWidth / bounds.width, availableHeight / bounds.height);
  const zoom = Math.max(minZoom, Math.min(STREET_ZOOM, Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0)));
  const center = unprojectFromWorld({ x: bounds.left + bounds.width / 2, y: bounds.top + bounds.height / 2 });
  return getCenteredCamera(center, zoom, padding);
}
