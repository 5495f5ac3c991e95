import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { SheetOption } from '../../components/SheetOption';
import { filterLocations } from '../../domain/filtering';
import { formatAddress } from '../../domain/formatting';
import { sortLocations } from '../../domain/sorting';
import { useActions, useSelector } from '../../store/AppContext';
import { selectOriginLocation } from '../../store/selectors';
import { radii, spacing } from '../../theme/tokens';

/** Lists the group's own locations first, then all others, each by name. */
function sortCandidates(locationsById, groupId) {
  const byName = sortLocations(locationsById.values(), 'name');
  return [
    ...byName.filter((location) => location.groupId === groupId),
    ...byName.filter((location) => location.groupId !== groupId),
  ];
}

function OriginChoices({ groupId, onSelect }) {
  const locationsById = useSelector((state) => state.locations);
  const groupsById = useSelector((state) => state.groups);
  const originId = useSelector(selectOriginLocation, groupId)?.id ?? null;
  const [query, setQuery] = useState('');
  const candidates = useMemo(() => sortCandidates(locationsById, groupId), [locationsById, groupId]);

  function renderLocation({ item: location }) {
    const groupPrefix = location.groupId === groupId ? '' : `${groupsById.get(location.groupId).name} · `;
    return (
      <SheetOption
        role="radio"
        label={location.name}
        detail={groupPrefix + formatAddress(location)}
        leading={
          <View style={[styles.disc, { backgroundColor: location.color }]}>
            <Icon name="location" size={18} color="onPrimary" />
          </View>
        }
        isChecked={location.id === originId}
        onPress={() => onSelect(location.id)}
      />
    );
  }

  return (
    <>
      <SearchField
        label="Find a saved location"
        placeholder="Name or address"
        value={query}
        onChangeText={setQuery}
        style={styles.searchField}
      />
      <FlatList
        data={filterLocations(candidates, query)}
        renderItem={renderLocation}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        style={styles.list}
        ListHeaderComponent={
          <SheetOption
            role="radio"
            label="My location"
            detail="Follows you as you move"
            icon="navigate"
            isChecked={originId === null}
            onPress={() => onSelect(null)}
          />
        }
        ListEmptyComponent={
          <EmptyState
            title={query ? 'No matching locations' : 'No saved locations yet'}
            message="Any location you save can be the starting point."
          />
        }
      />
    </>
  );
}

/** Chooses what the group's distances are measured from. */
export function OriginSheet({ groupId, onClose }) {
  const { setGroupPreferences, runAction } = useActions();

  function selectOrigin(originLocationId) {
    onClose();
    runAction(() => setGroupPreferences(groupId, { originLocationId }));
  }

  return (
    <Sheet
      title="Measure from"
      subtitle="Compare this group against any saved place"
      isFullHeight
      onClose={onClose}
    >
      <OriginChoices groupId={groupId} onSelect={selectOrigin} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { flex: 1 },
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
