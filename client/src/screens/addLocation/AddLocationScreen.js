import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useBackHandler } from '../../components/useBackHandler';
import { useActions } from '../../store/AppContext';
import { ControlFontScale } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { PlacementMap } from './PlacementMap';
import { SearchResults } from './SearchResults';
import { usePlaceSearch } from './usePlaceSearch';
import { useSettledCenter } from './useSettledCenter';

const MODE_OPTIONS = [
  { value: 'search', label: 'Search', icon: 'search' },
  { value: 'pin', label: 'Drop pin', icon: 'pin' },
];

/** Route params: `mode` ('search' or 'pin') and the `camera` that the main map had. */
export function AddLocationScreen({ route, navigation }) {
  const { assertQuotaAvailable, runAction } = useActions();
  const [mode, setMode] = useState(route.params.mode);
  const [query, setQuery] = useState('');
  const [previewedPlace, setPreviewedPlace] = useState(null);
  const mapCenter = useSettledCenter(route.params.camera);
  const search = usePlaceSearch(query, mapCenter.point);
  const isFocused = useIsFocused();
  const isSearching = mode === 'search';
  const isPreviewing = isSearching && previewedPlace !== null;
  const showsResults = isSearching && !isPreviewing && query.trim() !== '';

  const closePreview = () => setPreviewedPlace(null);
  useBackHandler(closePreview, isPreviewing && isFocused);

  function changeMode(nextMode) {
    Keyboard.dismiss();
    closePreview();
    setMode(nextMode);
  }

  function changeQuery(text) {
    closePreview();
    setQuery(text);
  }

  function previewPlace(place) {
    Keyboard.dismiss();
    setPreviewedPlace(place);
  }

  function openEditForm(place) {
    return runAction(() => {
      assertQuotaAvailable('locations');
      navigation.navigate('EditLocation', { place });
    });
  }

  return (
    <Page title="Add location" onBack={isPreviewing ? closePreview : navigation.goBack}>
      <ControlFontScale>
        <View style={styles.controls}>
          <SegmentedControl label="How to add" options={MODE_OPTIONS} value={mode} onChange={changeMode} />
          {isSearching && (
            <SearchField
              label="Search for a place"
              placeholder="Place, address or coordinates"
              value={query}
              isBusy={search.status === 'loading'}
              onChangeText={changeQuery}
              onFocus={closePreview}
              onSubmitEditing={() => search.status === 'coordinates' && previewPlace(search.places[0])}
              autoFocus
            />
          )}
        </View>
      </ControlFontScale>
      <View style={layout.fill}>
        <PlacementMap
          initialCamera={route.params.camera}
          isDroppingPin={!isSearching}
          isCovered={showsResults}
          previewedPlace={previewedPlace}
          mapCenter={mapCenter}
          onSave={openEditForm}
          onAdjust={() => changeMode('pin')}
        />
        {showsResults && (
          <SearchResults search={search} onSelect={previewPlace} onDropPin={() => changeMode('pin')} />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
});
