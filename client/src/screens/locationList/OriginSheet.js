import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { SheetOption } from '../../components/SheetOption';
import { filterLocations } from '../../domain/filtering';
import { sortLocations } from '../../domain/sorting';
import { useActions, useSelector } from '../../store/AppContext';
import { selectGroupLocations, selectOriginLocation, selectOtherLocations } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { LocationOption } from './LocationOption';

function OriginChoices({ groupId, onSelect }) {
  const ownLocations = useSelector(selectGroupLocations, groupId);
  const otherLocations = useSelector(selectOtherLocations, groupId);
  const originId = useSelector(selectOriginLocation, groupId)?.id ?? null;
  const [query, setQuery] = useState('');
  const candidates = useMemo(
    () => [ownLocations, otherLocations].flatMap((locations) => sortLocations(locations, 'name')),
    [ownLocations, otherLocations],
  );

  function renderLocation({ item: location }) {
    return (
      <LocationOption
        role="radio"
        location={location}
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
});
