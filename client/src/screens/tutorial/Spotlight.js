import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from '../../components/Touchable';
import { colors, radii } from '../../theme/tokens';

const SCRIM_PATH = 'M0 0H10000V10000H0Z';

function buildHolePath({ left, top, width, height }) {
  const radius = radii.sheet;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const buildCornerArc = (x, y) => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return [
    `M${left + radius} ${top}`,
    `h${innerWidth}${buildCornerArc(1, 1)}`,
    `v${innerHeight}${buildCornerArc(-1, 1)}`,
    `h${-innerWidth}${buildCornerArc(-1, -1)}`,
    `v${-innerHeight}${buildCornerArc(1, -1)}Z`,
  ].join('');
}

/** Dims everything except `frame`, which is pressable. `frame` is null until it is measured. */
export function Spotlight({ frame, label, onPress }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" aria-hidden>
        <Path d={SCRIM_PATH + (frame ? buildHolePath(frame) : '')} fill={colors.scrim} fillRule="evenodd" />
      </Svg>
      {frame && <Touchable label={label} onPress={onPress} style={[styles.ring, frame]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderRadius: radii.sheet, borderWidth: 3, borderColor: colors.surface },
});
