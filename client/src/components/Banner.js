import { StyleSheet, View } from 'react-native';

import { ControlFontScale } from '../theme/fontScale';
import { layout } from '../theme/layout';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A one-line notice with an optional action. */
export function Banner({ icon, message, actionLabel, onAction, style }) {
  return (
    <ControlFontScale>
      <View style={[styles.banner, style]}>
        <Icon name={icon} size={18} />
        <Text variant="notice" color="primary" aria-live="polite" style={[layout.fill, styles.message]}>
          {message}
        </Text>
        {actionLabel && (
          <Touchable label={actionLabel} onPress={onAction} style={styles.action}>
            <Text variant="label" color="primary">
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </ControlFontScale>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
  message: { paddingVertical: spacing.sm },
  action: { alignItems: 'flex-end' },
});
