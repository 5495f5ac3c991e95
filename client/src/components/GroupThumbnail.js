import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getFittedCamera, projectToViewport } from '../domain/camera';
import { colors, radii } from '../theme/tokens';
import { Icon } from './Icon';

const MAX_DOT_COUNT = 30;
const VIEWPORT = { width: 100, height: 100 };
const PADDING = { top: 18, right: 18, bottom: 18, left: 18 };

function Dots({ locations, size }) {
  const step = Math.ceil(locations.length / MAX_DOT_COUNT);
  const sample = locations.filter((_, index) => index % step === 0);
  const camera = getFittedCamera(sample, VIEWPORT, PADDING, -Infinity);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEWPORT.width} ${VIEWPORT.height}`}>
      {sample.map((location) => {
        const { x, y } = projectToViewport(location, camera, VIEWPORT);
        return (
          <Circle key={location.id} cx={x} cy={y} r={sample.length > 12 ? 5 : 8} fill={location.color} />
        );
      })}
    </Svg>
  );
}

/** A miniature of a group's markers. */
export const GroupThumbnail = memo(function GroupThumbnail({ locations, size }) {
  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }]}>
      {locations.length > 0 ? (
        <Dots locations={locations} size={size} />
      ) : (
        <Icon name="location-outline" size={size * 0.42} color="textDisabled" />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.mapBackground,
  },
});
