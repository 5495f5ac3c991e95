import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { layout } from '../theme/layout';
import { durations } from '../theme/tokens';

const OverlayStackContext = createContext(null);

/** Returns the view props that make screen readers skip a covered view. */
export function getCoveredProps(isCovered) {
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

/** True briefly after an overlay closes, when the second tap of a double tap would hit what was under it. */
function useIsClosing(overlayCount) {
  const [state, setState] = useState({ overlayCount, isClosing: false });
  if (state.overlayCount !== overlayCount)
    setState({ overlayCount, isClosing: overlayCount < state.overlayCount });
  useEffect(() => {
    if (!state.isClosing) return undefined;
    const timeoutId = setTimeout(() => setState({ ...state, isClosing: false }), durations.sheet);
    return () => clearTimeout(timeoutId);
  }, [state]);
  return state.isClosing;
}

/** Hosts menus, sheets and dialogs above `children`. */
export function OverlayHost({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  const isClosing = useIsClosing(overlayIds.length);
  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <Portal.Host>
        <View collapsable={false} style={layout.fill} {...getCoveredProps(overlayIds.length > 0)}>
          {children}
        </View>
      </Portal.Host>
      {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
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
