import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { getStraightDistance } from '../../domain/distances';
import { formatMeasuredDistance } from '../../domain/formatting';
import { isPlaceSaved } from '../../domain/places';
import { useSelector } from '../../store/AppContext';
import { selectActiveGroupId, selectGroupLocations, selectMeasurement } from '../../store/selectors';
import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';
import { SearchResultRow } from './SearchResultRow';
import { MAX_QUERY_LENGTH } from './usePlaceSearch';

const MESSAGES = {
  empty: { icon: 'search', title: 'No matching places', message: 'Try other words, or add the town.' },
  failed: { icon: 'cloud-offline-outline', title: 'Search needs a connection; drop a pin instead' },
  tooLong: {
    icon: 'search',
    title: 'That search is too long',
    message: `Use ${MAX_QUERY_LENGTH} characters or fewer.`,
  },
  outOfRange: {
    icon: 'compass-outline',
    title: 'Those coordinates are out of range',
    message: 'Latitude comes first and runs from −90 to 90. Longitude runs from −180 to 180.',
  },
};

/** Covers the map with the outcome of `search`, which comes from `usePlaceSearch`. */
export function SearchResults({ search, onSelect, onDropPin }) {
  const groupId = useSelector(selectActiveGroupId);
  const savedLocations = useSelector(selectGroupLocations, groupId);
  const origin = useSelector((state) => selectMeasurement(state, groupId).origin);
  const unit = useSelector((state) => state.settings.unit);
  const isOnline = useSelector((state) => state.isOnline);
  const insets = useSafeAreaInsets();
  const message = MESSAGES[search.status];
  const hasPlaces = search.places.length > 0;

  return (
    <ScrollView
      style={styles.results}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      {hasPlaces && origin?.name && (
        <Text variant="label" color="textMuted" numberOfLines={1} style={styles.originNote}>
          Distances from {origin.name}
        </Text>
      )}
      {search.places.map((place, index) => (
        <SearchResultRow
          key={`${place.sourceRef}:${index}`}
          place={place}
          isSaved={isPlaceSaved(place, savedLocations)}
          distanceText={origin && formatMeasuredDistance(getStraightDistance(origin, place), unit)}
          onPress={() => onSelect(place)}
        />
      ))}
      {hasPlaces && search.status !== 'coordinates' && (
        <Text variant="caption" color="textMuted" style={[layout.centeredText, styles.footnote]}>
          © OpenStreetMap contributors
        </Text>
      )}
      {!hasPlaces && search.status === 'loading' && (
        <Text variant="secondary" color="textMuted" style={[layout.centeredText, styles.footnote]}>
          Searching…
        </Text>
      )}
      {message && (
        <EmptyState {...message}>
          <Button label="Drop a pin instead" icon="pin" onPress={onDropPin} />
          {search.status === 'failed' && isOnline && (
            <Button label="Try again" variant="text" onPress={search.retry} />
          )}
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  results: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
  originNote: { paddingHorizontal: spacing.lg },
  footnote: { padding: spacing.lg },
});
