import { CircleLayer, ShapeSource } from '@rnmapbox/maps';

import { colors, markerSizes } from '../../theme/tokens';
import { buildPointCollection } from './geoJson';

const HALO_STYLE = {
  circleRadius: markerSizes.userHaloRadius,
  circleColor: colors.userPosition,
  circleOpacity: 0.18,
};

const DOT_STYLE = {
  circleRadius: markerSizes.userRadius,
  circleColor: colors.userPosition,
  circleStrokeColor: colors.surface,
  circleStrokeWidth: markerSizes.strokeWidth,
};

/** Draws the position that the app measures from. Mapbox's own puck would run a second location provider. */
export function UserLayers({ position }) {
  return (
    <ShapeSource id="user" shape={buildPointCollection(position ? [position] : [])}>
      <CircleLayer id="user-halo" style={HALO_STYLE} />
      <CircleLayer id="user-dot" style={DOT_STYLE} />
    </ShapeSource>
  );
}
