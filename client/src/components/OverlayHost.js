import { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { layout } from '../theme/layout';

const SetOverlayCountContext = createContext(null);

/** Hosts menus, sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={layout.fill}
        >
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

/** Declares that the calling component covers the screen while it is mounted. */
export function useCoverScreen() {
  const setOverlayCount = useContext(SetOverlayCountContext);
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
}
