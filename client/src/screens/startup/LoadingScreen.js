import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import mark from '../../../assets/mark.png';
import { colors } from '../../theme/tokens';

// The `imageWidth` of the splash screen in app.config.js.
const MARK_SIZE = 280;

/** Continues the splash screen while the fonts and the stored data load. */
export function LoadingScreen() {
  return (
    <View style={styles.screen}>
      <Image source={mark} aria-hidden style={styles.mark} />
      <ActivityIndicator
        aria-label="Loading your locations"
        color={colors.onPrimary}
        style={styles.spinner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primary },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  spinner: { position: 'absolute', bottom: '15%' },
});
