import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getFittedCamera } from '../../domain/camera';
import { formatCount } from '../../domain/formatting';
import { MAP_ASPECT_RATIO } from '../../domain/pdf/geometry';
import { useSelector, useServices } from '../../store/AppContext';
import { selectMarkers } from '../../store/selectors';
import { colors, radii, spacing } from '../../theme/tokens';

// The page enlarges the snapshot, and its markers with it.
const MARKER_SCALE = 0.65;
// The bottom leaves room for the map's credit.
const CAMERA_PADDING = { top: 20, right: 24, bottom: 44, left: 24 };
// A map reports no event once its tiles and markers are drawn. The keyboard and a scroll also end within this time.
const CAPTURE_DELAY_MS = 700;

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/**
 * The map as the PDF shows it: the group's numbered markers, fitted, without the user's position. The camera is set
 * at mount, so another group needs another `key`. `ref.captureImage()` waits for the map and gives a data URI.
 */
export function MapPreview({ ref, groupId }) {
  const { MapView, pdf } = useServices();
  const mapType = useSelector((state) => state.settings.mapType);
  const allMarkers = useSelector(selectMarkers, groupId);
  // An origin from another group has no row in the table.
  const markers = useMemo(
    () =>
      allMarkers
        .filter(({ number }) => number !== null)
        .map((marker) => ({ ...marker, scale: MARKER_SCALE })),
    [allMarkers],
  );
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const [camera] = useState(() =>
    getFittedCamera(markers, { width, height: width / MAP_ASPECT_RATIO }, CAMERA_PADDING),
  );
  const viewRef = useRef(null);
  const [readiness] = useState(createDeferred);
  const [isReady, setIsReady] = useState(false);

  function handleReady() {
    setIsReady(true);
    readiness.resolve();
  }

  async function captureImage() {
    await readiness.promise;
    await new Promise((resolve) => setTimeout(resolve, CAPTURE_DELAY_MS));
    return pdf.captureMap(viewRef);
  }

  useImperativeHandle(ref, () => ({ captureImage }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Map of ${formatCount(markers.length, 'location')}`}
      style={styles.frame}
    >
      <View ref={viewRef} collapsable={false} style={StyleSheet.absoluteFill}>
        <MapView
          mapType={mapType}
          initialCamera={camera}
          markers={markers}
          showsLabels={false}
          isInteractive={false}
          onReady={handleReady}
        />
      </View>
      {!isReady && <ActivityIndicator aria-label="Loading the map" color={colors.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: MAP_ASPECT_RATIO,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.mapBackground,
  },
});
