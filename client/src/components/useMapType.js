import { useState } from 'react';

import { useSelector } from '../store/AppContext';

/** A screen's own map type. It starts from the default in Settings, and returns to it when that changes. */
export function useMapType() {
  const defaultMapType = useSelector((state) => state.settings.mapType);
  const [choice, setChoice] = useState({ defaultMapType, mapType: defaultMapType });
  if (choice.defaultMapType !== defaultMapType) setChoice({ defaultMapType, mapType: defaultMapType });
  return [choice.mapType, (mapType) => setChoice({ defaultMapType, mapType })];
}
