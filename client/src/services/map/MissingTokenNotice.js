import { StyleSheet, Text, View } from 'react-native';

import { colors, spacing, typography } from '../../theme/tokens';

/** Shown in place of the map. Only a development build can lack the token. */
export function MissingTokenNotice() {
  return (
    <View style={styles.notice}>
      <Text style={styles.title}>The map needs a Mapbox token</Text>
      <Text style={styles.body}>Set EXPO_PUBLIC_MAPBOX_TOKEN in .env and start the app again.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.xl },
  title: { ...typography.bodyStrong, color: colors.text, textAlign: 'center' },
  body: { ...typography.secondary, color: colors.textMuted, textAlign: 'center' },
});
