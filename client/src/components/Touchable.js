import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../theme/tokens';

/**
 * A control of at least the minimum touch size that shows when it is pressed.
 *
 * @param {object} props Other props go to Pressable.
 * @param {string} props.label What a screen reader announces.
 * @param {object} [props.pressedStyle] Replaces the default fade.
 */
export function Touchable({ label, role = 'button', style, pressedStyle = styles.pressed, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
