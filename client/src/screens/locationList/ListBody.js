import { memo, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CopyToGroupSheet } from '../../components/CopyToGroupSheet';
import { DistanceBanner } from '../../components/DistanceBanner';
import { EmptyState } from '../../components/EmptyState';
import { NavigateSheet } from '../../components/NavigateSheet';
import { filterLocations } from '../../domain/filtering';
import { useActions, useSelector } from '../../store/AppContext';
import {
  selectGroupLocations,
  selectOriginLocation,
  selectOtherLocations,
  selectSortMode,
} from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { LocationList } from './LocationList';
import { OtherGroupMatches } from './OtherGroupMatches';
import { RowActionsSheet } from './RowActionsSheet';
import { useRowCommands } from './useRowCommands';

const SHEETS = { actions: RowActionsSheet, copy: CopyToGroupSheet, navigate: NavigateSheet };

function EmptyList({ isGroupEmpty }) {
  const { setListPosition, setListQuery } = useActions();
  return isGroupEmpty ? (
    <EmptyState
      icon="location"
      title="No locations yet"
      message="Places you save appear here, nearest first."
    >
      <Button label="Back to the map" variant="outlined" onPress={() => setListPosition('closed')} />
    </EmptyState>
  ) : (
    <EmptyState icon="search" title="No matching locations" message="Check the spelling or try fewer words.">
      <Button label="Show all" variant="outlined" onPress={() => setListQuery('')} />
    </EmptyState>
  );
}

/** Everything below the list's header. `locations` are sorted and filtered by `query`. */
export const ListBody = memo(function ListBody({ groupId, locations, query }) {
  const isGroupEmpty = useSelector(selectGroupLocations, groupId).length === 0;
  const sortMode = useSelector(selectSortMode, groupId);
  const originLocation = useSelector(selectOriginLocation, groupId);
  const { focusLocation } = useActions();
  const [openSheet, setOpenSheet] = useState(null);
  const runCommand = useRowCommands(setOpenSheet);
  const OpenSheet = SHEETS[openSheet?.name];
  const otherLocations = useSelector(selectOtherLocations, groupId);
  const otherMatches = useMemo(
    () => (query.trim() === '' ? [] : filterLocations(otherLocations, query)),
    [otherLocations, query],
  );
  const footer = <OtherGroupMatches locations={otherMatches} />;

  return (
    <View style={styles.body}>
      {!isGroupEmpty && <DistanceBanner groupId={groupId} style={styles.banner} />}
      {originLocation && originLocation.groupId !== groupId && (
        <Banner
          icon="flag-outline"
          message={`Start: ${originLocation.name}`}
          actionLabel="Show"
          onAction={() => focusLocation(originLocation.id)}
          style={styles.banner}
        />
      )}
      {locations.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          {otherMatches.length > 0 ? footer : <EmptyList isGroupEmpty={isGroupEmpty} />}
        </ScrollView>
      ) : (
        <LocationList
          // A new list starts at the top, or at the selected row, and renders one screen of rows first.
          key={`${sortMode}:${originLocation?.id}:${query}`}
          groupId={groupId}
          sortMode={sortMode}
          locations={locations}
          query={query}
          footer={footer}
          onCommand={runCommand}
        />
      )}
      {OpenSheet && (
        <OpenSheet location={openSheet.location} onCommand={runCommand} onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
  banner: { marginHorizontal: spacing.lg, marginTop: 10, marginBottom: 2 },
});
