import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { OverlayHost } from '../components/OverlayHost';
import { Toast } from '../components/Toast';
import { TutorialTargetsProvider } from '../components/TutorialTargets';
import { AddLocationScreen } from '../screens/addLocation/AddLocationScreen';
import { EditLocationScreen } from '../screens/editLocation/EditLocationScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { LoadingScreen } from '../screens/startup/LoadingScreen';
import { LoadProblemDialog } from '../screens/startup/LoadProblemDialog';
import { NewerFormatScreen } from '../screens/startup/NewerFormatScreen';
import { UpgradeSheet } from '../screens/upgrade/UpgradeSheet';
import { useActions, useSelector } from '../store/AppContext';
import { navigationTheme } from '../theme/libraryThemes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = { formatter: () => 'Nearmark' };

function useForegroundTracking() {
  const { setForeground } = useActions();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => setForeground(status === 'active'));
    return () => subscription.remove();
  }, [setForeground]);
}

export function RootNavigator({ areFontsReady }) {
  const loadStatus = useSelector((state) => state.loadStatus);
  const hasLoadProblem = useSelector((state) => state.loadProblem !== null);
  const upgradeRequest = useSelector((state) => state.upgradeRequest);
  const navigationRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState('Map');
  useForegroundTracking();

  if (!areFontsReady || loadStatus === 'loading') return <LoadingScreen />;
  if (loadStatus === 'newerFormat') return <NewerFormatScreen />;
  return (
    <TutorialTargetsProvider>
      <OverlayHost>
        <NavigationContainer
          ref={navigationRef}
          onStateChange={() => setRouteName(navigationRef.getCurrentRoute().name)}
          theme={navigationTheme}
          documentTitle={DOCUMENT_TITLE}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AddLocation" component={AddLocationScreen} />
            <Stack.Screen name="EditLocation" component={EditLocationScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
          </Stack.Navigator>
        </NavigationContainer>
        {upgradeRequest && <UpgradeSheet request={upgradeRequest} />}
        {hasLoadProblem && <LoadProblemDialog />}
      </OverlayHost>
      <Toast routeName={routeName} />
    </TutorialTargetsProvider>
  );
}
