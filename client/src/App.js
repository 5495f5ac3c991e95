import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Ionicons from '@expo/vector-icons/Ionicons';

import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/startup/RecoveryScreen';
import { AppContext } from './store/AppContext';
import { createAppStore } from './store/createAppStore';
import { fontAssets } from './theme/fontAssets';
import { FontScaleProvider } from './theme/fontScale';
import { paperTheme } from './theme/libraryThemes';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Ionicons name={name} size={size} color={color} aria-hidden />,
};

/** Below the error boundary, so that recovering from an error starts again from the stored data. */
function StoreProvider({ services, children }) {
  const [context] = useState(() => ({ ...createAppStore(services), services }));
  useEffect(() => context.start(), [context]);
  return <AppContext value={context}>{children}</AppContext>;
}

/** `services` are described in docs/architecture.md. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // Renders again when the system's text size changes.
  useWindowDimensions();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <FontScaleProvider scale={services.device.getFontScale()}>
          <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <StoreProvider services={services}>
                <RootNavigator areFontsReady={areFontsLoaded || fontError !== null} />
              </StoreProvider>
            </ErrorBoundary>
          </PaperProvider>
        </FontScaleProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
