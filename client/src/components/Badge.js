import { StyleSheet, View } from 'react-native';

import { ControlFontScale } from '../theme/fontScale';
import { colors, radii, spacing } from '../theme/tokens';
import { Text } from './Text';

const BACKGROUNDS = { primary: colors.primaryTint, accent: colors.accentTint, textMuted: colors.divider };

/** `color` is 'primary', 'accent' or 'textMuted'. */
export function Badge({ label, color = 'primary' }) {
  return (
    <ControlFontScale>
      <View style={[styles.badge, { backgroundColor: BACKGROUNDS[color] }]}>
        <Text variant="badge" color={color}>
          {label}
        </Text>
      </View>
    </ControlFontScale>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
