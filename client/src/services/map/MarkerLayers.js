import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo, useMemo } from 'react';

import { colors, markerSizes } from '../../theme/tokens';
import { buildPointCollection } from './geoJson';
import { getMarkerGeometry, truncateLabel } from './markerGeometry';

const TEXT_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
const ORIGIN_FILTER = ['==', ['get', 'isOrigin'], true];

const SHADOW_STYLE = {
  circleRadius: ['+', ['get', 'outerRadius'], 4],
  circleColor: colors.text,
  circleOpacity: 0.25,
  circleBlur: 0.4,
  circleTranslate: [0, 1],
};

const ORIGIN_RING_STYLE = { circleRadius: ['get', 'outerRadius'], circleColor: ['get', 'color'] };

const DISC_STYLE = {
  circleRadius: ['get', 'radius'],
  circleColor: ['get', 'color'],
  circleStrokeColor: colors.surface,
  circleStrokeWidth: markerSizes.strokeWidth,
  // Mapbox draws a higher key on top.
  circleSortKey: ['*', -1, ['get', 'rank']],
};

// Every number is drawn above every disc, so a covered marker's number would show on the marker that covers it.
// The padding makes numbers collide where their discs overlap, and Mapbox keeps the one with the lower key.
const NUMBER_STYLE = {
  textField: ['get', 'numberText'],
  textFont: TEXT_FONT,
  textSize: ['get', 'numberFontSize'],
  textColor: colors.onPrimary,
  textPadding: 5,
  symbolSortKey: ['get', 'rank'],
};

function getLabelStyle(showsLabels, isOnImagery) {
  return {
    visibility: showsLabels ? 'visible' : 'none',
    textField: ['get', 'label'],
    textFont: TEXT_FONT,
    textSize: markerSizes.labelFontSize,
    textAnchor: 'top',
    textRadialOffset: ['/', ['get', 'labelOffset'], markerSizes.labelFontSize],
    textColor: isOnImagery ? colors.surface : colors.text,
    textHaloColor: isOnImagery ? colors.text : colors.surface,
    textHaloWidth: 1.5,
    symbolSortKey: ['get', 'rank'],
  };
}

function getFeatureProperties(marker, isSelected) {
  return {
    ...getMarkerGeometry(marker, isSelected),
    color: marker.color,
    isOrigin: Boolean(marker.isOrigin),
    rank: marker.number ?? 0,
    label: truncateLabel(marker.label),
  };
}

/**
 * Draws `markers` as layers whose ids start with `id`. Memoised, because ShapeSource serialises its whole shape
 * on every render. Text has its own source: glyphs that fail to download can hide a whole source.
 */
export const MarkerLayers = memo(function MarkerLayers({
  id,
  markers,
  isSelected,
  showsLabels,
  isOnImagery,
}) {
  const shape = useMemo(
    () => buildPointCollection(markers, (marker) => getFeatureProperties(marker, isSelected)),
    [markers, isSelected],
  );

  return (
    <>
      <ShapeSource id={`${id}-shapes`} shape={shape}>
        <CircleLayer id={`${id}-shadow`} style={SHADOW_STYLE} />
        <CircleLayer id={`${id}-origin-ring`} filter={ORIGIN_FILTER} style={ORIGIN_RING_STYLE} />
        <CircleLayer id={`${id}-disc`} style={DISC_STYLE} />
      </ShapeSource>
      <ShapeSource id={`${id}-texts`} shape={shape}>
        <SymbolLayer id={`${id}-label`} style={getLabelStyle(showsLabels, isOnImagery)} />
        <SymbolLayer id={`${id}-number`} style={NUMBER_STYLE} />
      </ShapeSource>
    </>
  );
});
