import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { MapRail } from '../../components/MapRail';
import { useTutorialTargets } from '../../components/TutorialTargets';
import { colors, shadows, sizes, spacing } from '../../theme/tokens';
import { GroupSwitcher } from './GroupSwitcher';

/** The controls along the top of the map. `onAdd` receives 'search' or 'pin'; other props go to MapRail. */
export function MapControls({ groupId, isOneRow, onAdd, ...railProps }) {
  const insets = useSafeAreaInsets();
  const { addRef, dropPinRef, fitAllRef } = useTutorialTargets();
  return (
    <View style={[styles.controls, { top: insets.top + spacing.sm }]}>
      <View style={styles.leadingColumn}>
        {!isOneRow && <GroupSwitcher groupId={groupId} />}
        <MapRail isHorizontal={isOneRow} fitAllRef={fitAllRef} {...railProps} />
      </View>
      <View style={[styles.trailingColumn, isOneRow && styles.trailingRow]}>
        <IconButton
          ref={addRef}
          label="Add location"
          icon="add"
          iconSize={28}
          color="onPrimary"
          background="primary"
          onPress={() => onAdd('search')}
          style={styles.button}
        />
        <IconButton
          ref={dropPinRef}
          label="Drop a pin"
          icon="location-outline"
          background="surface"
          onPress={() => onAdd('pin')}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  leadingColumn: { flex: 1, alignItems: 'flex-start', gap: spacing.md, pointerEvents: 'box-none' },
  trailingColumn: { gap: spacing.md, pointerEvents: 'box-none' },
  trailingRow: { flexDirection: 'row-reverse' },
  button: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
