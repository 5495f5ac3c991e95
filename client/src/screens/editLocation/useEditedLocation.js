import { useState } from 'react';
import { v4 as generateId } from 'uuid';

import { useAddressLookup } from '../../components/useAddressLookup';
import { getLeastUsedColor } from '../../domain/swatches';
import { useSelector } from '../../store/AppContext';
import { selectActiveGroupId, selectGroupLocations } from '../../store/selectors';

/** Returns the saved location with `locationId`, or a draft of `place` in the active group. */
export function useEditedLocation({ locationId, place }) {
  const isNew = place !== undefined;
  const storedLocation = useSelector((state) => state.locations.get(locationId));
  const groupId = useSelector(selectActiveGroupId);
  const groupLocations = useSelector(selectGroupLocations, groupId);
  // Also stands in for a location that was deleted, while the screen slides away.
  const [initialLocation] = useState(
    () =>
      storedLocation ?? {
        ...place,
        id: generateId(),
        groupId,
        notes: '',
        color: getLeastUsedColor(groupLocations),
      },
  );
  const { address } = useAddressLookup(place?.address === '' ? place : null);

  return {
    isNew,
    location: storedLocation ?? { ...initialLocation, address: initialLocation.address || address },
  };
}
