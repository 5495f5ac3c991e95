import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationListSheet } from '../screens/locationList/LocationListSheet';
import { useSheetHeights } from '../screens/locationList/useSheetHeights';
import { MapScreen } from '../screens/map/MapScreen';
import { Tutorial } from '../screens/tutorial/Tutorial';
import { useActions, useSelector } from '../store/AppContext';
import { selectActiveGroupId } from '../store/selectors';
import { sizes } from '../theme/tokens';

/** The map with the list sheet and the tutorial above it. */
export function MapTab({ navigation }) {
  const groupId = useSelector(selectActiveGroupId);
  const isListOpen = useSelector((state) => state.listPosition !== 'closed');
  const isTutorialDue = useSelector((state) => !state.settings.tutorialDone && state.loadProblem === null);
  const isFocused = useIsFocused();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [viewport, setViewport] = useState({
    width: frame.width,
    height: frame.height - insets.bottom - sizes.tabBar,
  });
  const sheetHeights = useSheetHeights(viewport.height);

  const { setListPosition } = useActions();
  useEffect(
    () => navigation.addListener('tabPress', () => setListPosition('closed')),
    [navigation, setListPosition],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is hidden behind another one can report an empty layout.
    if (layout.height > 0) setViewport({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.tab} onLayout={handleLayout}>
      <MapScreen groupId={groupId} viewport={viewport} sheetHeight={isListOpen ? sheetHeights.half : 0} />
      {isListOpen && <LocationListSheet key={groupId} groupId={groupId} heights={sheetHeights} />}
      {isTutorialDue && isFocused && <Tutorial />}
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1, overflow: 'hidden' } });
