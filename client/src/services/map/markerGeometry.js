import { projectToViewport } from '../../domain/camera';
import { markerSizes, sizes } from '../../theme/tokens';

const ORIGIN_RING_GAP = 4;
const LABEL_GAP = 3;
const MAX_LABEL_LENGTH = 24;
const NUMBER_SCALE_BY_DIGIT_COUNT = { 1: 1, 2: 1, 3: 0.82, 4: 0.68 };
const MIN_NUMBER_SCALE = 0.55;
// Only an origin from another group has no number.
const UNNUMBERED_SYMBOL = '★';

/** Returns the measurements of one marker in points. `radius` excludes the white stroke. */
export function getMarkerGeometry({ number, isOrigin, scale = 1 }, isSelected) {
  const radius = scale * (isSelected ? markerSizes.selectedRadius : markerSizes.radius);
  const strokeRadius = radius + markerSizes.strokeWidth;
  const outerRadius = isOrigin ? strokeRadius + ORIGIN_RING_GAP : strokeRadius;
  const numberText = String(number ?? UNNUMBERED_SYMBOL);
  const numberScale = NUMBER_SCALE_BY_DIGIT_COUNT[numberText.length] ?? MIN_NUMBER_SCALE;
  return {
    radius,
    outerRadius,
    numberText,
    labelOffset: outerRadius + LABEL_GAP,
    numberFontSize: markerSizes.numberFontSize * numberScale * (radius / markerSizes.radius),
  };
}

export function truncateLabel(label) {
  const characters = [...label];
  if (characters.length <= MAX_LABEL_LENGTH) return label;
  const prefix = characters.slice(0, MAX_LABEL_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/** Returns the ids of the markers whose touch target contains `point`: nearest first, ties in `markers` order. */
export function findMarkerIdsAt(point, zoom, markers) {
  const camera = { latitude: point.latitude, longitude: point.longitude, zoom };
  return markers
    .map((marker) => {
      const { x, y } = projectToViewport(marker, camera, { width: 0, height: 0 });
      return { id: marker.id, distance: Math.hypot(x, y) };
    })
    .filter(({ distance }) => distance <= sizes.touchTarget / 2)
    .sort((first, second) => first.distance - second.distance)
    .map(({ id }) => id);
}
