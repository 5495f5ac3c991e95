import { StyleSheet, View } from 'react-native';

import { useActions, useSelector } from '../store/AppContext';
import { colors, radii, shadows, sizes, spacing } from '../theme/tokens';
import { MAP_TYPE_OPTIONS } from './choices';
import { IconButton } from './IconButton';
import { Menu } from './Menu';

/**
 * The floating map controls.
 *
 * @param {object} props
 * @param {Function} props.onLocate Receives the user's position; not called while there is none.
 * @param {Function} [props.onFitAll] Adds the "Fit all" button, which takes `fitAllRef`.
 */
export function MapRail({ mapType, onMapTypeChange, onFitAll, fitAllRef, onLocate, isHorizontal, style }) {
  const userPosition = useSelector((state) => state.userPosition);
  const isPermitted = useSelector((state) => state.permission === 'granted');
  const { enableLocation, showToast } = useActions();

  function handleLocate() {
    if (userPosition) onLocate(userPosition);
    else if (isPermitted) showToast('Still finding your location…');
    else showToast('Location is off for Nearmark.', { label: 'Enable', onPress: enableLocation });
  }

  const divider = !isHorizontal && <View style={styles.divider} />;
  return (
    <View style={[styles.rail, isHorizontal ? styles.horizontalRail : styles.verticalRail, style]}>
      <Menu
        options={MAP_TYPE_OPTIONS}
        value={mapType}
        onSelect={onMapTypeChange}
        renderTrigger={(openMenu) => <IconButton label="Map type" icon="layers-outline" onPress={openMenu} />}
      />
      {divider}
      {onFitAll && (
        <>
          <IconButton ref={fitAllRef} label="Fit all" icon="scan-outline" onPress={onFitAll} />
          {divider}
        </>
      )}
      <IconButton label="My location" icon="locate" onPress={handleLocate} />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  verticalRail: { width: sizes.control, paddingVertical: spacing.xs },
  horizontalRail: { height: sizes.control, flexDirection: 'row', paddingHorizontal: spacing.xs },
  divider: { width: spacing.xl, height: 1, backgroundColor: colors.divider },
});
