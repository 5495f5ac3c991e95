import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme/tokens';

/** A decorative bar, filled to `fraction` (0..1) with the hex `color`. */
export function ProgressBar({ fraction, height, color = colors.primary, style }) {
  const width = `${Math.min(1, fraction) * 100}%`;
  return (
    <View style={[styles.track, style]}>
      <View style={{ width, height, borderRadius: radii.pill, backgroundColor: color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.divider },
});
