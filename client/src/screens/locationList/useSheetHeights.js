import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';

const HALF_FRACTION = 0.555;

/** Returns the sheet's height in each list position, inside a container of `containerHeight`. */
export function useSheetHeights(containerHeight) {
  const insets = useSafeAreaInsets();
  return {
    closed: 0,
    half: Math.round(containerHeight * HALF_FRACTION),
    full: containerHeight - insets.top - spacing.sm,
  };
}
