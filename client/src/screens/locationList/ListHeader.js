import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { DATE_ADDED_SORT_OPTION, DISTANCE_MODE_OPTIONS, NAME_SORT_OPTION } from '../../components/choices';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SortMenu } from '../../components/SortMenu';
import { prepareFilter } from '../../domain/filtering';
import { useActions, useSelector } from '../../store/AppContext';
import {
  selectMeasurement,
  selectOtherLocations,
  selectSortedLocations,
  selectSortMode,
} from '../../store/selectors';
import { ControlFontScale } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';
import { OriginControl } from './OriginControl';

export function ListHeader({ groupId, matchCount, query, onQueryChange }) {
  const sortedLocations = useSelector(selectSortedLocations, groupId);
  const otherLocations = useSelector(selectOtherLocations, groupId);
  const sortMode = useSelector(selectSortMode, groupId);
  const hasOrigin = useSelector((state) => selectMeasurement(state, groupId).origin !== null);
  const distanceMode = useSelector((state) => state.settings.distanceMode);
  const { setGroupPreferences, setListPosition, updateSettings, runAction } = useActions();
  const navigation = useNavigation();

  const sortOptions = [
    NAME_SORT_OPTION,
    DATE_ADDED_SORT_OPTION,
    { value: 'distance', label: 'Distance', icon: 'navigate-outline', isDisabled: !hasOrigin },
    { value: 'custom', label: 'Custom', icon: 'reorder-three-outline' },
  ];

  function handleFilterFocus() {
    setListPosition('full');
    prepareFilter(sortedLocations);
    prepareFilter(otherLocations);
  }

  return (
    <ControlFontScale>
      <View style={styles.header}>
        <View style={styles.line}>
          <OriginControl groupId={groupId} matchCount={matchCount} />
          {hasOrigin && (
            <SegmentedControl
              label="Distance mode"
              options={DISTANCE_MODE_OPTIONS}
              value={distanceMode}
              onChange={(value) => updateSettings({ distanceMode: value })}
              isIconOnly
            />
          )}
          <IconButton
            label="Export PDF"
            icon="share-outline"
            iconSize={20}
            background="primaryTint"
            onPress={() => navigation.navigate('Export', { groupId })}
          />
        </View>
        <View style={styles.line}>
          <SearchField
            label="Filter by name or address"
            placeholder="Name or address"
            value={query}
            onChangeText={onQueryChange}
            onFocus={handleFilterFocus}
            style={layout.fill}
          />
          <SortMenu
            options={sortOptions}
            value={sortMode}
            onSelect={(value) => runAction(() => setGroupPreferences(groupId, { sortMode: value }))}
          />
        </View>
      </View>
    </ControlFontScale>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    // On Android a view without a background is not a touch target for the sheet's drag.
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
