import { Circle, G, Text } from 'react-native-svg';

import { colors, fonts, markerSizes } from '../../../client/src/theme/tokens';

const { strokeWidth } = markerSizes;
// Inter's capitals and digits are 0.72 em high, so this baseline centres them.
const BASELINE_OFFSET_EM = 0.36;

function CenteredText({ x = 0, y = 0, fontFamily, fontSize, ...textProps }) {
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_OFFSET_EM}
      textAnchor="middle"
      fontFamily={`${fontFamily}, sans-serif`}
      fontSize={fontSize}
      {...textProps}
    />
  );
}

function OutlinedDisc({ radius, color }) {
  return (
    <>
      <Circle cy={1} r={radius + strokeWidth + 2} fill={colors.text} opacity={0.06} />
      <Circle cy={1} r={radius + strokeWidth + 0.5} fill={colors.text} opacity={0.14} />
      <Circle r={radius + strokeWidth} fill={colors.surface} />
      <Circle r={radius} fill={color} />
    </>
  );
}

export function MarkerSymbol({ marker }) {
  const { x, y, radius, outerRadius, color, numberText, numberFontSize, isOrigin } = marker;
  return (
    <G transform={`translate(${x} ${y})`}>
      {isOrigin && <Circle r={outerRadius} fill={color} />}
      <OutlinedDisc radius={radius} color={color} />
      <CenteredText fontFamily={fonts.bold} fontSize={numberFontSize} fill={colors.onPrimary}>
        {numberText}
      </CenteredText>
    </G>
  );
}

export function MarkerLabel({ label, palette }) {
  return (
    <CenteredText
      x={label.x}
      y={label.y}
      fontFamily={fonts.semibold}
      fontSize={markerSizes.labelFontSize}
      fill={palette.label}
      stroke={palette.labelHalo}
      strokeWidth={3}
      strokeLinejoin="round"
      paintOrder="stroke"
    >
      {label.text}
    </CenteredText>
  );
}

export function UserSymbol({ x, y }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={markerSizes.userHaloRadius} fill={colors.userPosition} opacity={0.18} />
      <OutlinedDisc radius={markerSizes.userRadius} color={colors.userPosition} />
    </G>
  );
}
