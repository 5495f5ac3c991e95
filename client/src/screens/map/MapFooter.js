import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { DistanceBanner } from '../../components/DistanceBanner';
import { EmptyState } from '../../components/EmptyState';
import { useSelector } from '../../store/AppContext';
import { selectGroupLocations } from '../../store/selectors';
import { layout } from '../../theme/layout';
import { shadows, spacing } from '../../theme/tokens';
import { ListButton } from './ListButton';

const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

/** What floats at the bottom of the map while the list is closed. */
export function MapFooter({ groupId, onAdd, onHeightChange }) {
  const isEmpty = useSelector(selectGroupLocations, groupId).length === 0;
  const showsIllustration = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_ILLUSTRATION;

  function handleLayout({ nativeEvent }) {
    // A screen that is hidden behind another one can report an empty layout.
    if (nativeEvent.layout.height > 0) onHeightChange(nativeEvent.layout.height);
  }

  return (
    <View style={styles.footer} onLayout={handleLayout}>
      {isEmpty ? (
        <View style={layout.floatingCard}>
          <EmptyState
            icon={showsIllustration ? 'location' : undefined}
            title="No locations yet"
            message={showsIllustration ? 'Save a few places to see which one is closest.' : undefined}
          >
            <Button label="Add" icon="add" onPress={onAdd} />
          </EmptyState>
        </View>
      ) : (
        <DistanceBanner groupId={groupId} style={styles.banner} />
      )}
      <ListButton groupId={groupId} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    gap: spacing.md,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  banner: { boxShadow: shadows.floating },
});
