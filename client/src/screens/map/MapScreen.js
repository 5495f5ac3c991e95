import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapType } from '../../components/useMapType';
import { getNextMarkerId } from '../../domain/markers';
import { useActions, useSelector, useServices } from '../../store/AppContext';
import { selectMarkers } from '../../store/selectors';
import { ControlFontScale } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { LocationCallout } from './LocationCallout';
import { MapControls } from './MapControls';
import { MapFooter } from './MapFooter';
import { getMapPaddings, getMaxCalloutWidth } from './mapPadding';
import { useMapCamera } from './useMapCamera';

const INITIAL_FOOTER_HEIGHT = 80;

/** `sheetHeight` is the height of the open list sheet, or 0. */
export function MapScreen({ groupId, viewport, sheetHeight }) {
  const { MapView } = useServices();
  const { selectLocation, setListPosition } = useActions();
  const markers = useSelector(selectMarkers, groupId);
  const selectedId = useSelector((state) => state.selectedLocationId);
  const userPosition = useSelector((state) => state.userPosition);
  const isCovered = useSelector((state) => state.listPosition === 'full');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [mapType, setMapType] = useMapType();
  const [footerHeight, setFooterHeight] = useState(INITIAL_FOOTER_HEIGHT);

  const bottomInset = sheetHeight || footerHeight;
  const selectedMarker = markers.find((marker) => marker.id === selectedId);
  const paddings = getMapPaddings(viewport, insets.top, bottomInset);
  const { mapRef, ...camera } = useMapCamera({ markers, selectedMarker, userPosition, viewport, paddings });

  const openAddLocation = (mode) => navigation.navigate('AddLocation', { mode, camera: camera.getCamera() });

  function handleMarkerPress(markerIds) {
    const markerId = getNextMarkerId(markerIds, selectedId);
    selectLocation(markerId);
    camera.revealCallout(markers.find((marker) => marker.id === markerId));
  }

  function handleMapPress() {
    if (selectedMarker) selectLocation(null);
    else setListPosition('closed');
  }

  function handleFitAll() {
    selectLocation(null);
    camera.fitAll();
  }

  function handleMapTouch() {
    camera.releaseFraming();
    return false;
  }

  const callout = selectedMarker && {
    latitude: selectedMarker.latitude,
    longitude: selectedMarker.longitude,
    content: (
      <LocationCallout
        marker={selectedMarker}
        groupId={groupId}
        maxWidth={getMaxCalloutWidth(viewport)}
        onPress={() => navigation.navigate('EditLocation', { locationId: selectedMarker.id })}
      />
    ),
  };

  return (
    <ControlFontScale>
      {isFocused && <StatusBar style={mapType === 'standard' ? 'dark' : 'light'} />}
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponderCapture={handleMapTouch}>
        <MapView
          ref={mapRef}
          mapType={mapType}
          initialCamera={camera.initialCamera}
          markers={markers}
          selectedMarkerId={selectedMarker?.id ?? null}
          showsLabels={sheetHeight === 0}
          userPosition={userPosition}
          callout={callout ?? null}
          bottomInset={bottomInset}
          onMarkerPress={handleMarkerPress}
          onMapPress={handleMapPress}
          onCameraChange={camera.handleCameraChange}
        />
      </View>
      <View style={layout.overlay}>
        {sheetHeight === 0 && (
          <MapFooter
            groupId={groupId}
            onAdd={() => openAddLocation('search')}
            onHeightChange={setFooterHeight}
          />
        )}
        {!isCovered && (
          <MapControls
            groupId={groupId}
            mapType={mapType}
            onMapTypeChange={setMapType}
            onFitAll={handleFitAll}
            onLocate={camera.locateUser}
            onAdd={openAddLocation}
          />
        )}
      </View>
    </ControlFontScale>
  );
}
