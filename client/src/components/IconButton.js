import { StyleSheet } from 'react-native';

import { colors, radii } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A square icon control. `color` and `background` are keys of `colors`; other props go to Touchable. */
export function IconButton({ icon, iconSize, color = 'primary', background, style, ...props }) {
  return (
    <Touchable style={[styles.button, { backgroundColor: colors[background] }, style]} {...props}>
      <Icon name={icon} size={iconSize} color={props.disabled ? 'textDisabled' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.control },
});
