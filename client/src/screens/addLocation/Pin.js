import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { colors } from '../../theme/tokens';

const PIN_OUTLINE = 'M20 60C14 50 3 39 3 27a17 17 0 0 1 34 0c0 12-11 23-17 33Z';
const LIFT = 8;

/** A pin whose tip is the bottom centre of its box. A lifted pin floats above its shadow. */
export function Pin({ isLifted = false }) {
  return (
    <View role="img" aria-label="Pin">
      <Svg width={40} height={62}>
        <Ellipse cx={20} cy={60} rx={5} ry={2} fill={colors.scrim} />
        <G transform={`translate(0 ${isLifted ? -LIFT : 0})`}>
          <Path
            d={PIN_OUTLINE}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={20} cy={27} r={6.5} fill={colors.surface} />
        </G>
      </Svg>
    </View>
  );
}
