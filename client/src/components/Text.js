import { Text as NativeText } from 'react-native';

import { useTextStyle } from '../theme/fontScale';
import { colors } from '../theme/tokens';

/**
 * @param {object} props Other props go to React Native's Text.
 * @param {string} [props.variant] A key of `typography`.
 * @param {string} [props.color] A key of `colors`.
 */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const textStyle = useTextStyle(variant);
  return (
    <NativeText allowFontScaling={false} style={[textStyle, { color: colors[color] }, style]} {...props} />
  );
}
