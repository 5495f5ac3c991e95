import { useEffect, useState } from 'react';

import { hasSameCoordinates } from '../domain/geo';
import { useSelector, useServices } from '../store/AppContext';

/**
 * Looks up the address of `point`, which may be null. Returns `{address, isLoading}`; the address is '' unless it
 * was looked up for exactly these coordinates.
 */
export function useAddressLookup(point) {
  const { places } = useServices();
  const isOnline = useSelector((state) => state.isOnline);
  const [result, setResult] = useState(null);
  const { latitude, longitude } = point ?? {};

  useEffect(() => {
    if (latitude === undefined || !isOnline) return undefined;
    let isCurrent = true;
    places
      .reverseGeocode(latitude, longitude)
      .catch(() => ({ address: '' }))
      .then(({ address }) => isCurrent && setResult({ latitude, longitude, address }));
    return () => {
      isCurrent = false;
    };
  }, [places, latitude, longitude, isOnline]);

  const hasResult = point !== null && result !== null && hasSameCoordinates(result, point);
  return { address: hasResult ? result.address : '', isLoading: point !== null && isOnline && !hasResult };
}
