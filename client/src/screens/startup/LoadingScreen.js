import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../../theme/tokens';

/** Continues the splash screen's colour while the fonts and the stored data load. */
export function LoadingScreen() {
  return (
    <View style={styles.screen}>
      <ActivityIndicator aria-label="Loading your locations" size="large" color={colors.onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.primary },
});
