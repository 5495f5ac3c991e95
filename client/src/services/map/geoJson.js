import { wrapLongitude } from '../../domain/geo';

export function toPosition({ latitude, longitude }) {
  return [longitude, latitude];
}

export function toPoint([longitude, latitude]) {
  return { latitude, longitude: wrapLongitude(longitude) };
}

/** Returns a FeatureCollection of `points`, each with the properties that `getProperties` gives for it. */
export function buildPointCollection(points, getProperties = () => ({})) {
  return {
    type: 'FeatureCollection',
    features: points.map((point) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toPosition(point) },
      properties: getProperties(point),
    })),
  };
}
