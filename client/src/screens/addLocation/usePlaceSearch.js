import { useEffect, useEffectEvent, useState } from 'react';

import { parseCoordinates, readCoordinatePair } from '../../domain/coordinates';
import { buildPinPlace, buildSearchPlace } from '../../domain/places';
import { useSelector, useServices } from '../../store/AppContext';

export const MAX_QUERY_LENGTH = 200;
const DEBOUNCE_MS = 250;

/** Returns the outcome of a query that needs no request, or null. */
function resolveLocally(query, isOnline) {
  if (query === '') return { status: 'idle', places: [] };
  if (query.length > MAX_QUERY_LENGTH) return { status: 'tooLong', places: [] };
  const coordinates = parseCoordinates(query);
  if (coordinates) {
    return {
      status: 'coordinates',
      places: [buildPinPlace({ latitude: coordinates.lat, longitude: coordinates.lng })],
    };
  }
  if (readCoordinatePair(query)) return { status: 'outOfRange', places: [] };
  return isOnline ? null : { status: 'failed', places: [] };
}

/**
 * Searches near `biasPoint` as `text` changes. Returns `{status, places, retry}`. While the status is 'loading',
 * `places` are those of the previous query.
 */
export function usePlaceSearch(text, biasPoint) {
  const services = useServices();
  const isOnline = useSelector((state) => state.isOnline);
  const [response, setResponse] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const query = text.trim().replace(/\s+/g, ' ');
  const localOutcome = resolveLocally(query, isOnline);
  const needsRequest = localOutcome === null;
  if (!needsRequest && response !== null) setResponse(null);

  // Previewing a result moves the map, which must not search again.
  const requestPlaces = useEffectEvent(() =>
    services.places.searchPlaces(query, biasPoint.latitude, biasPoint.longitude).then(
      (results) => ({
        status: results.length > 0 ? 'found' : 'empty',
        places: results.map((result) => buildSearchPlace(result, query)),
      }),
      () => ({ status: 'failed', places: [] }),
    ),
  );

  useEffect(() => {
    if (!needsRequest) return undefined;
    let isCurrent = true;
    const timeoutId = setTimeout(async () => {
      const outcome = await requestPlaces();
      if (isCurrent) setResponse({ ...outcome, query, attemptCount });
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [query, needsRequest, attemptCount]);

  const isAnswered = response?.query === query && response.attemptCount === attemptCount;
  const remoteOutcome = isAnswered ? response : { status: 'loading', places: response?.places ?? [] };
  const { status, places } = localOutcome ?? remoteOutcome;
  return { status, places, retry: () => setAttemptCount(attemptCount + 1) };
}
