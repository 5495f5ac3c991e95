import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { ControlFontScale, useTextStyle } from '../theme/fontScale';
import { colors, radii, sizes, spacing } from '../theme/tokens';

const VARIANTS = {
  primary: { mode: 'contained', buttonColor: colors.primary, textColor: colors.onPrimary },
  destructive: { mode: 'contained', buttonColor: colors.danger, textColor: colors.onPrimary },
  inverse: { mode: 'contained', buttonColor: colors.surface, textColor: colors.primary },
  outlined: { mode: 'outlined', textColor: colors.primary, borderColor: colors.primary },
  danger: { mode: 'outlined', textColor: colors.danger, borderColor: colors.dangerBorder },
  neutral: { mode: 'outlined', textColor: colors.text, borderColor: colors.outline },
  text: { mode: 'text', textColor: colors.primary },
  quiet: { mode: 'text', textColor: colors.textMuted },
};

function renderSpinner({ color }) {
  return <ActivityIndicator aria-label="Working" color={color} />;
}

function ScaledButton({
  label,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  icon,
  style,
  ...props
}) {
  const { borderColor, ...variantProps } = VARIANTS[variant];
  const textStyle = useTextStyle(isCompact ? 'control' : 'bodyStrong');
  const hasIcon = Boolean(icon) || isBusy;
  return (
    <PaperButton
      accessibilityLabel={label}
      icon={isBusy ? renderSpinner : icon}
      maxFontSizeMultiplier={1}
      style={[styles.button, borderColor && !props.disabled && { borderColor }, style]}
      contentStyle={{ minHeight: isCompact ? sizes.touchTarget : sizes.control }}
      labelStyle={[textStyle, styles.label, hasIcon && styles.labelAfterIcon]}
      {...variantProps}
      {...props}
    >
      {label}
    </PaperButton>
  );
}

/**
 * @param {object} props Other props go to Paper's Button.
 * @param {string} props.label
 * @param {string} [props.variant] A key of VARIANTS.
 * @param {string} [props.icon] An Ionicons name.
 * @param {boolean} [props.isCompact]
 * @param {boolean} [props.isBusy] Shows a spinner.
 */
export function Button(props) {
  // Paper keeps a label on one line, so its size is limited to what fits the narrowest phone.
  return (
    <ControlFontScale>
      <ScaledButton {...props} />
    </ControlFontScale>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  label: { marginVertical: spacing.sm, marginLeft: spacing.lg, marginRight: spacing.lg },
  labelAfterIcon: { marginLeft: spacing.xl },
});
