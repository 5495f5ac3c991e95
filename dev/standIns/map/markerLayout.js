import { getWorldSize, projectToViewport, projectToWorld } from '../../../client/src/domain/camera';
import { getMarkerGeometry, truncateLabel } from '../../../client/src/services/map/markerGeometry';
import { markerSizes } from '../../../client/src/theme/tokens';

const MAX_DRAWN_MARKERS = 150;
const THINNING_CELL_SIZE = 44;
const AVERAGE_CHARACTER_WIDTH = 0.56 * markerSizes.labelFontSize;

export function isInViewport({ x, y }, { width, height }) {
  const margin = markerSizes.selectedRadius;
  return x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
}

/** Keeps the first marker of each grid cell, so that the drawn markers span the same area as all of them. */
function thinOutMarkers(markers, zoom) {
  const cellsPerSide = getWorldSize(zoom) / THINNING_CELL_SIZE;
  const markersByCell = new Map();
  for (const marker of markers) {
    const { x, y } = projectToWorld(marker);
    const cell = `${Math.floor(x * cellsPerSide)},${Math.floor(y * cellsPerSide)}`;
    if (!markersByCell.has(cell)) markersByCell.set(cell, marker);
  }
  return [...markersByCell.values()].slice(0, MAX_DRAWN_MARKERS);
}

/** Returns the markers to draw, topmost first, each with its viewport position and geometry. */
export function layOutMarkers(markers, selectedMarkerId, camera, viewport) {
  const getRank = ({ id, number }) => (id === selectedMarkerId ? -1 : (number ?? 0));
  const markersInView = markers
    .filter((marker) => isInViewport(projectToViewport(marker, camera, viewport), viewport))
    .sort((first, second) => getRank(first) - getRank(second));
  const drawnMarkers =
    markersInView.length > MAX_DRAWN_MARKERS ? thinOutMarkers(markersInView, camera.zoom) : markersInView;
  return drawnMarkers.map((marker) => ({
    ...marker,
    ...projectToViewport(marker, camera, viewport),
    ...getMarkerGeometry(marker, marker.id === selectedMarkerId),
  }));
}

function doBoxesOverlap(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Returns `{id, text, x, y}` for each label that covers no marker and no label of a higher marker. */
export function layOutLabels(drawnMarkers) {
  const markerBoxes = drawnMarkers.map(({ x, y, radius }) => ({
    x,
    y,
    width: 2 * radius,
    height: 2 * radius,
  }));
  const labels = [];
  for (const { id, label, x, y, labelOffset } of drawnMarkers) {
    const text = truncateLabel(label);
    const height = markerSizes.labelFontSize;
    const box = { x, y: y + labelOffset + height / 2, width: text.length * AVERAGE_CHARACTER_WIDTH, height };
    if (![...markerBoxes, ...labels].some((otherBox) => doBoxesOverlap(box, otherBox))) {
      labels.push({ id, text, ...box });
    }
  }
  return labels;
}
