const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance between two `{latitude, longitude}` points. */
export function getStraightLineMeters(from, to) {
  const latitudeSine = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
  const haversine = latitudeSine ** 2 + cosineProduct * longitudeSine ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Maps a longitude to -180..180. A map that is panned across the antimeridian reports larger values. */
export function wrapLongitude(longitude) {
  return Math.abs(longitude) <= 180 ? longitude : longitude - 360 * Math.round(longitude / 360);
}

export function hasSameCoordinates(first, second) {
  return first.latitude === second.latitude && first.longitude === second.longitude;
}

/** Rounds to six decimals (11 cm), which removes the floating-point noise of a map's reported centre. */
export function roundPoint({ latitude, longitude }) {
  return { latitude: Number(latitude.toFixed(6)), longitude: Number(wrapLongitude(longitude).toFixed(6)) };
}
