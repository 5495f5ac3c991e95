function buildMarker({ id, latitude, longitude, color, name }, number, originLocation) {
  return { id, latitude, longitude, color, number, label: name, isOrigin: id === originLocation?.id };
}

/** Numbers the markers in sort order. An `originLocation` of another group gets a marker without a number. */
export function buildMarkers(sortedLocations, originLocation) {
  const markers = sortedLocations.map((location, index) => buildMarker(location, index + 1, originLocation));
  return originLocation && !sortedLocations.includes(originLocation)
    ? [...markers, buildMarker(originLocation, null, originLocation)]
    : markers;
}

/** Chooses among overlapping markers, so that repeated taps select each of them in turn. */
export function getNextMarkerId(pressedIds, selectedId) {
  if (!pressedIds.includes(selectedId)) return pressedIds[0];
  const stableIds = [...pressedIds].sort();
  return stableIds[(stableIds.indexOf(selectedId) + 1) % stableIds.length];
}
