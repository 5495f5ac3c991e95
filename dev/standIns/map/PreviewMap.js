import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Dimensions, Pressable, StyleSheet, Text, View } from 'react-native';
import Svg from 'react-native-svg';

import { projectToViewport } from '../../../client/src/domain/camera';
import { findMarkerIdsAt } from '../../../client/src/services/map/markerGeometry';
import { colors, markerSizes, radii, spacing, typography } from '../../../client/src/theme/tokens';
import { MarkerLabel, MarkerSymbol, UserSymbol } from './MapSymbols';
import { isInViewport, layOutLabels, layOutMarkers } from './markerLayout';
import { PALETTES } from './palettes';
import { Town } from './Town';
import { useMapGestures } from './useMapGestures';
import { usePreviewCamera } from './usePreviewCamera';

function getSquareStyle({ x, y }, radius) {
  return { position: 'absolute', left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
}

function getMarkerAccessibilityLabel({ number, label }) {
  return Number.isInteger(number) ? `Marker ${number}: ${label}` : `Marker: ${label}`;
}

/**
 * The MapView stand-in; docs/architecture.md lists its props.
 *
 * Tests press a marker by its label, press the test id `map-background` for a tap on no marker, and send the
 * test id `map` the accessibility actions panNorth, panEast, panSouth, panWest (100 points), zoomIn and zoomOut.
 */
export function PreviewMap({
  ref,
  mapType,
  initialCamera,
  markers = [],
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
  const [viewport, setViewport] = useState(() => Dimensions.get('window'));
  const { camera, moveCamera, getCenter, ...cameraCommands } = usePreviewCamera(
    initialCamera,
    onCameraChange,
  );
  const { handlers, zoomOnDoubleTap } = useMapGestures(cameraCommands);
  useImperativeHandle(ref, () => ({ moveCamera, getCenter }));

  const reportReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    reportReady();
  }, []);

  const palette = PALETTES[mapType];
  const drawnMarkers = layOutMarkers(markers, selectedMarkerId, camera, viewport);
  const labels = showsLabels ? layOutLabels(drawnMarkers) : [];
  const markersBottomFirst = drawnMarkers.toReversed();
  const userPoint = userPosition && projectToViewport(userPosition, camera, viewport);
  const calloutPoint = callout && projectToViewport(callout, camera, viewport);

  function handleBackgroundTap() {
    onMapPress?.();
    zoomOnDoubleTap();
  }

  function handleMarkerTap(marker) {
    onMarkerPress?.(findMarkerIdsAt(marker, camera.zoom, markers));
  }

  return (
    <View
      testID="map"
      style={[styles.map, !isInteractive && styles.inert]}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      {...(isInteractive && handlers)}
    >
      <Pressable
        testID="map-background"
        accessible={false}
        tabIndex={-1}
        style={styles.background}
        onPress={handleBackgroundTap}
      >
        <Svg aria-hidden width={viewport.width} height={viewport.height} style={styles.drawing}>
          <Town camera={camera} viewport={viewport} palette={palette} />
          {labels.map((label) => (
            <MarkerLabel key={label.id} label={label} palette={palette} />
          ))}
          {userPoint && <UserSymbol {...userPoint} />}
          {markersBottomFirst.map((marker) => (
            <MarkerSymbol key={marker.id} marker={marker} />
          ))}
        </Svg>
      </Pressable>
      {userPoint && isInViewport(userPoint, viewport) && (
        <View
          accessible
          accessibilityRole="image"
          accessibilityLabel="Your position"
          style={[getSquareStyle(userPoint, markerSizes.userRadius), styles.inert]}
        />
      )}
      {markersBottomFirst.map((marker) => (
        <Pressable
          key={marker.id}
          accessibilityRole="button"
          accessibilityLabel={getMarkerAccessibilityLabel(marker)}
          disabled={!isInteractive}
          style={[getSquareStyle(marker, marker.outerRadius), styles.markerTarget]}
          onPress={() => handleMarkerTap(marker)}
        />
      ))}
      <Text style={[styles.credit, styles.inert, { bottom: bottomInset + spacing.xs }]}>Preview map</Text>
      {callout && (
        <View
          style={[
            styles.calloutRow,
            { left: calloutPoint.x - viewport.width / 2, bottom: viewport.height - calloutPoint.y },
          ]}
        >
          {callout.content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', userSelect: 'none' },
  background: { ...StyleSheet.absoluteFill, cursor: 'auto', outlineWidth: 0 },
  drawing: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
  markerTarget: { borderRadius: radii.pill },
  calloutRow: { position: 'absolute', width: '100%', alignItems: 'center', pointerEvents: 'box-none' },
  credit: {
    ...typography.badge,
    position: 'absolute',
    left: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.pill,
    color: colors.textMuted,
    backgroundColor: colors.surface,
  },
});
