import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Text } from '../../components/Text';
import { insertDateHeaders } from '../../domain/dateSections';
import { getRowContent } from '../../domain/rowContent';
import { useSelector } from '../../store/AppContext';
import {
  selectComparison,
  selectDistances,
  selectMeasurement,
  selectSortedLocations,
  selectToday,
} from '../../store/selectors';
import { layout } from '../../theme/layout';
import { colors, durations, spacing } from '../../theme/tokens';
import { buildItemLayoutGetter, useItemHeights } from './listLayout';
import { LocationRow } from './LocationRow';
import { ReorderableList } from './ReorderableList';
import { useDistanceHold } from './useDistanceHold';
import { useScrollToSelection } from './useScrollToSelection';

const ROW_TRANSITION = LinearTransition.duration(durations.short);
const getItemKey = (item) => item.id;

/** Returns the callback that a row calls as it opens, which closes the row that was open before. */
function useSingleOpenRow() {
  const openRowRef = useRef(null);
  return useCallback((row) => {
    if (openRowRef.current !== row) openRowRef.current?.current?.close();
    openRowRef.current = row;
  }, []);
}

/** The virtualised rows. `locations` are sorted by `sortMode` and filtered by `query`. */
export function LocationList({ groupId, sortMode, locations, query, footer, onCommand }) {
  const distancesById = useSelector(selectDistances, groupId);
  const comparison = useSelector(selectComparison, groupId);
  const sortedLocations = useSelector(selectSortedLocations, groupId);
  const originName = useSelector((state) => selectMeasurement(state, groupId).origin?.name);
  const unit = useSelector((state) => state.settings.unit);
  const selectedId = useSelector((state) => state.selectedLocationId);
  const today = useSelector(selectToday);
  const { rowHeight, sectionHeight } = useItemHeights();
  const distanceHold = useDistanceHold(groupId);
  const handleRowOpen = useSingleOpenRow();

  const { items, sectionIndexes } = useMemo(
    () =>
      sortMode === 'dateAdded'
        ? insertDateHeaders(locations, today)
        : { items: locations, sectionIndexes: [] },
    [locations, sortMode, today],
  );
  const getItemLayout = useMemo(
    () => buildItemLayoutGetter(sectionIndexes, rowHeight, sectionHeight),
    [sectionIndexes, rowHeight, sectionHeight],
  );
  const { listRef, ...scroll } = useScrollToSelection({ items, getItemLayout, selectedId });
  const isReorderable = sortMode === 'custom' && query.trim() === '';

  function renderItem(item, reorderProps) {
    if (item.sectionTitle) {
      return (
        <View style={[styles.section, { height: sectionHeight }]}>
          <Text variant="label" color="textMuted" role="heading">
            {item.sectionTitle}
          </Text>
        </View>
      );
    }
    return (
      <LocationRow
        location={item}
        number={sortedLocations.indexOf(item) + 1}
        height={rowHeight}
        query={query}
        originName={originName}
        isSelected={item.id === selectedId}
        distanceHold={distanceHold}
        onCommand={onCommand}
        onSwipeOpen={handleRowOpen}
        {...getRowContent(distancesById.get(item.id), comparison, unit, sortMode === 'distance')}
        {...reorderProps}
      />
    );
  }

  const listProps = {
    testID: 'location-list',
    keyExtractor: getItemKey,
    getItemLayout,
    ListFooterComponent: footer,
    // Four screens of rows and the first ten stay below 60 mounted rows on the largest phone.
    windowSize: 4,
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    onScrollBeginDrag() {
      distanceHold.holdForGesture('scroll');
      scroll.stopFollowing();
      handleRowOpen(null);
    },
    onScrollEndDrag: () => distanceHold.releaseGesture('scroll'),
  };

  return (
    <View
      testID="location-list-area"
      style={layout.fill}
      onLayout={scroll.handleLayout}
      onTouchStart={() => distanceHold.holdForGesture('touch')}
      onTouchCancel={() => distanceHold.releaseGesture('touch')}
      onTouchEnd={distanceHold.releaseAll}
    >
      {isReorderable ? (
        <ReorderableList
          {...listProps}
          ref={listRef}
          locations={items}
          renderRow={renderItem}
          onScrollOffsetChange={scroll.handleOffsetChange}
        />
      ) : (
        <Animated.FlatList
          {...listProps}
          ref={listRef}
          data={items}
          renderItem={({ item }) => renderItem(item)}
          itemLayoutAnimation={ROW_TRANSITION}
          onScroll={({ nativeEvent }) => scroll.handleOffsetChange(nativeEvent.contentOffset.y)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { justifyContent: 'center', paddingHorizontal: spacing.lg, backgroundColor: colors.background },
});
