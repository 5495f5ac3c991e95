import { createContext, useContext, useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { layout } from '../theme/layout';

const OverlayStackContext = createContext(null);

/** Returns the view props that make screen readers skip a covered view. */
export function getCoveredProps(isCovered) {
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

/** Hosts menus, sheets and dialogs above `children`. */
export function OverlayHost({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <Portal.Host>
        <View collapsable={false} style={layout.fill} {...getCoveredProps(overlayIds.length > 0)}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** Declares that the calling component covers the screen. Returns whether a later overlay covers it in turn. */
export function useCoverScreen() {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = useContext(OverlayStackContext);
  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);
  return overlayIds.slice(0, -1).includes(overlayId);
}
