import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapType } from '../../components/useMapType';
import { getNextMarkerId } from '../../domain/markers';
import { useActions, useSelector, useServices } from '../../store/AppContext';
import { selectMarkers } from '../../store/selectors';
import { ControlFontScale, useControlFontScale } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { LocationCallout } from './LocationCallout';
import { MapControls } from './MapControls';
import { MapFooter } from './MapFooter';
import { getMapLayout } from './mapLayout';
import { useMapCamera } from './useMapCamera';

const INITIAL_FOOTER_HEIGHT = 80;

/** `sheetHeight` is the height of the open list sheet, or 0. */
export function MapScreen({ groupId, viewport, sheetHeight }) {
  const { MapView } = useServices();
  const { hideToast, selectLocation, setListPosition } = useActions();
  const markers = useSelector(selectMarkers, groupId);
  const selectedId = useSelector((state) => state.selectedLocationId);
  const userPosition = useSelector((state) => state.userPosition);
  const isCovered = useSelector((state) => state.listPosition === 'full');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const fontScale = useControlFontScale();
  const [mapType, setMapType] = useMapType();
  const [footerHeight, setFooterHeight] = useState(INITIAL_FOOTER_HEIGHT);

  const isListOpen = sheetHeight > 0;
  const bottomInset = sheetHeight || footerHeight;
  const selectedMarker = markers.find((marker) => marker.id === selectedId);
  const { isCompact, maxCalloutWidth, ...paddings } = getMapLayout({
    viewport,
    topInset: insets.top,
    bottomInset,
    isListOpen,
    fontScale,
  });
  const { mapRef, ...camera } = useMapCamera({
    markers,
    selectedMarker,
    userPosition,
    viewport,
    ...paddings,
  });

  function openAddLocation(mode) {
    hideToast();
    navigation.navigate('AddLocation', { mode, camera: camera.getCamera() });
  }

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
        maxWidth={maxCalloutWidth}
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
          showsLabels={!isListOpen}
          userPosition={userPosition}
          callout={callout ?? null}
          bottomInset={bottomInset}
          onMarkerPress={handleMarkerPress}
          onMapPress={handleMapPress}
          onCameraChange={camera.handleCameraChange}
        />
      </View>
      <View style={layout.overlay}>
        {!isListOpen && (
          <MapFooter
            groupId={groupId}
            onAdd={() => openAddLocation('search')}
            onHeightChange={setFooterHeight}
          />
        )}
        {!isCovered && !(isCompact && selectedMarker) && (
          <MapControls
            groupId={groupId}
            isOneRow={isCompact}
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
