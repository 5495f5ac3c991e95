import { Camera, MapView, MarkerView } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';
import { toPoint, toPosition } from './geoJson';
import { findMarkerIdsAt } from './markerGeometry';
import { MarkerLayers } from './MarkerLayers';
import { MissingTokenNotice } from './MissingTokenNotice';
import { useMapStyle } from './useMapStyle';
import { UserLayers } from './UserLayers';

const NO_MARKERS = [];
const CALLOUT_ANCHOR = { x: 0.5, y: 1 };
const LOGO_WIDTH = 88;

function toCameraStop(camera, durationMs) {
  return {
    centerCoordinate: toPosition(camera),
    zoomLevel: camera.zoom,
    animationMode: durationMs > 0 ? 'easeTo' : 'none',
    animationDuration: durationMs,
  };
}

/**
 * The MapView of docs/architecture.md on Mapbox.
 *
 * @param {object} props MapView's props, and:
 * @param {'pending'|'set'|'missing'} props.tokenStatus Android crashes if a map mounts before the token is set.
 */
export function MapboxMap({
  ref,
  tokenStatus,
  mapType,
  initialCamera,
  markers = NO_MARKERS,
  selectedMarkerId,
  showsLabels = true,
  userPosition,
  callout,
  bottomInset = 0,
  isInteractive = true,
  onMarkerPress,
  onMapPress,
  onCameraChange,
  onReady,
}) {
  const mapRef = useRef(null);
  const cameraRef = useRef(null);
  const isReady = useRef(false);
  const pendingCamera = useRef(null);
  const latestCamera = useRef(initialCamera);
  const [defaultStop] = useState(() => toCameraStop(initialCamera, 0));
  const { isLoaded, isOnImagery, mapProps } = useMapStyle(mapType);

  const selectedMarkers = useMemo(
    () => markers.filter(({ id }) => id === selectedMarkerId),
    [markers, selectedMarkerId],
  );

  function moveCamera(camera, durationMs = 0) {
    if (isReady.current) cameraRef.current.setCamera(toCameraStop(camera, durationMs));
    else pendingCamera.current = camera;
  }

  async function getCenter() {
    if (isReady.current) return toPoint(await mapRef.current.getCenter());
    const { latitude, longitude } = pendingCamera.current ?? latestCamera.current;
    return { latitude, longitude };
  }

  useImperativeHandle(ref, () => ({ moveCamera, getCenter }));

  const finishStartup = useEffectEvent(() => {
    isReady.current = true;
    if (pendingCamera.current) moveCamera(pendingCamera.current);
    onReady?.();
  });
  useEffect(() => {
    if (isLoaded && !isReady.current) finishStartup();
  }, [isLoaded]);

  function handleCameraChange({ properties }) {
    latestCamera.current = { ...toPoint(properties.center), zoom: properties.zoom };
    onCameraChange?.(latestCamera.current);
  }

  // Both platforms keep a tap on a MarkerView from the map, so a tap on the callout never arrives here.
  function handlePress({ geometry }) {
    const markerIds = findMarkerIdsAt(toPoint(geometry.coordinates), latestCamera.current.zoom, markers);
    if (markerIds.length > 0) onMarkerPress?.(markerIds);
    else onMapPress?.();
  }

  const creditBottom = bottomInset + spacing.sm;
  const textProps = { showsLabels, isOnImagery };

  return (
    <View testID="map" style={[styles.container, !isInteractive && layout.inert]}>
      {tokenStatus === 'missing' && <MissingTokenNotice />}
      {tokenStatus === 'set' && (
        <MapView
          ref={mapRef}
          testID="mapbox-view"
          style={styles.map}
          {...mapProps}
          // Only a static map is captured, and view-shot cannot read Android's faster SurfaceView.
          surfaceView={isInteractive}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          scaleBarEnabled={false}
          logoPosition={{ bottom: creditBottom, left: spacing.lg }}
          attributionPosition={{ bottom: creditBottom, left: spacing.lg + LOGO_WIDTH }}
          onCameraChanged={handleCameraChange}
          onPress={handlePress}
        >
          <Camera ref={cameraRef} defaultSettings={defaultStop} />
          {/* Layers stack in the order of mounting, so these three stay mounted even when they are empty. */}
          <UserLayers position={userPosition} />
          <MarkerLayers id="markers" markers={markers} {...textProps} />
          <MarkerLayers id="selection" markers={selectedMarkers} isSelected {...textProps} />
          {callout && (
            <MarkerView coordinate={toPosition(callout)} anchor={CALLOUT_ANCHOR} allowOverlap>
              {callout.content}
            </MarkerView>
          )}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, backgroundColor: colors.mapBackground },
  map: { flex: 1 },
});
