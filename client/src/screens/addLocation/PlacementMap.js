import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapRail } from '../../components/MapRail';
import { useAddressLookup } from '../../components/useAddressLookup';
import { useMapHandle } from '../../components/useMapHandle';
import { useMapType } from '../../components/useMapType';
import { STREET_ZOOM } from '../../domain/camera';
import { hasSameCoordinates, roundPoint } from '../../domain/geo';
import { buildPinPlace } from '../../domain/places';
import { useSelector, useServices } from '../../store/AppContext';
import { selectActiveGroupId, selectMarkers } from '../../store/selectors';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { Pin } from './Pin';
import { PlaceCard } from './PlaceCard';

/**
 * The map of the add screen: a pin at its centre while `isDroppingPin`, otherwise at `previewedPlace`, if any.
 * `mapCenter` comes from `useSettledCenter`, and `onSave` receives the place.
 */
export function PlacementMap({
  initialCamera,
  isDroppingPin,
  isCovered,
  previewedPlace,
  mapCenter,
  onSave,
  onAdjust,
}) {
  const { MapView } = useServices();
  const markers = useSelector((state) => selectMarkers(state, selectActiveGroupId(state)));
  const userPosition = useSelector((state) => state.userPosition);
  const insets = useSafeAreaInsets();
  const [mapType, setMapType] = useMapType();
  const { mapRef, moveCamera } = useMapHandle();
  const [cardHeight, setCardHeight] = useState(0);

  const pastedPoint = previewedPlace?.sourceType === 'pin' ? previewedPlace : null;
  const pinPoint = isDroppingPin ? mapCenter.point : pastedPoint;
  const { address, isLoading } = useAddressLookup(pinPoint);
  const place = pinPoint ? buildPinPlace(pinPoint, address) : previewedPlace;
  const callout = useMemo(() => previewedPlace && { ...previewedPlace, content: <Pin /> }, [previewedPlace]);

  const zoomTo = ({ latitude, longitude }) => moveCamera({ latitude, longitude, zoom: STREET_ZOOM });
  const handlePreview = useEffectEvent(zoomTo);
  useEffect(() => {
    if (previewedPlace) handlePreview(previewedPlace);
  }, [previewedPlace]);

  /** The map may still be moving, so the address counts only if it belongs to the centre at this moment. */
  async function saveCenterPin() {
    const center = roundPoint(await mapRef.current.getCenter());
    onSave(buildPinPlace(center, hasSameCoordinates(center, pinPoint) ? address : ''));
  }

  const footerPadding = insets.bottom + spacing.lg;
  return (
    <View style={layout.fill} aria-hidden={isCovered}>
      <MapView
        ref={mapRef}
        mapType={mapType}
        initialCamera={initialCamera}
        markers={markers}
        userPosition={userPosition}
        callout={callout}
        bottomInset={place ? cardHeight + footerPadding : insets.bottom}
        onCameraChange={mapCenter.handleCameraChange}
      />
      {isDroppingPin && (
        <View style={styles.aboveCenter}>
          <Pin isLifted={mapCenter.isMoving} />
        </View>
      )}
      {!isCovered && (
        <MapRail mapType={mapType} onMapTypeChange={setMapType} onLocate={zoomTo} style={styles.rail} />
      )}
      {place && (
        <View
          style={[styles.footer, { bottom: footerPadding }]}
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        >
          <PlaceCard
            place={place}
            onAdjust={onAdjust}
            isDraggable={isDroppingPin}
            isLoading={isLoading || (isDroppingPin && mapCenter.isMoving)}
            onSave={isDroppingPin ? saveCenterPin : () => onSave(place)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  aboveCenter: { position: 'absolute', bottom: '50%', alignSelf: 'center', pointerEvents: 'none' },
  rail: { position: 'absolute', top: spacing.lg, left: spacing.lg },
  footer: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
