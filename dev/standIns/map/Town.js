import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { projectToViewport } from '../../../client/src/domain/camera';
import { DEFAULT_POSITION } from '../position';
import { TILE_SIZE, TOWN_PATHS } from './townTile';

const ROTATION_DEGREES = -14;
const MIN_SCALE = 0.75;
const MIN_SCALE_ZOOM_OFFSET = 0.2;

const TownLayers = memo(function TownLayers({ palette }) {
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={TOWN_PATHS.parks} fill={palette.park} />
      <Path d={TOWN_PATHS.buildings} fill={palette.building} />
      <Path d={TOWN_PATHS.streets} stroke={palette.street} strokeWidth={3.5} />
      <Path d={TOWN_PATHS.avenues} stroke={palette.street} strokeWidth={8} />
      <Path d={TOWN_PATHS.river} stroke={palette.water} strokeWidth={38} />
      <Path d={TOWN_PATHS.highway} stroke={palette.highway} strokeWidth={7} />
    </G>
  );
});

function getRemainder(value, divisor) {
  return value - divisor * Math.floor(value / divisor);
}

/** Returns the transform that puts the middle tile under the viewport's centre. */
function getTownTransform(camera, viewport) {
  // The scale restarts at every zoom level, so blocks have a legible size at any zoom.
  const scale = MIN_SCALE * 2 ** getRemainder(camera.zoom + MIN_SCALE_ZOOM_OFFSET, 1);
  const anchor = projectToViewport(DEFAULT_POSITION, camera, { width: 0, height: 0 });
  const radians = (ROTATION_DEGREES * Math.PI) / 180;
  const tileX = -(anchor.x * Math.cos(radians) + anchor.y * Math.sin(radians)) / scale;
  const tileY = -(anchor.y * Math.cos(radians) - anchor.x * Math.sin(radians)) / scale;
  return [
    `translate(${viewport.width / 2} ${viewport.height / 2})`,
    `rotate(${ROTATION_DEGREES})`,
    `scale(${scale})`,
    `translate(${-getRemainder(tileX, TILE_SIZE)} ${-getRemainder(tileY, TILE_SIZE)})`,
  ].join(' ');
}

export function Town({ camera, viewport, palette }) {
  return (
    <>
      <Rect width={viewport.width} height={viewport.height} fill={palette.land} />
      <G transform={getTownTransform(camera, viewport)}>
        <TownLayers palette={palette} />
      </G>
    </>
  );
}
