import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme/tokens';
import { Icon } from './Icon';

const TONES = {
  primary: { backgroundColor: colors.primaryTint, borderColor: colors.primaryBorder },
  accent: { backgroundColor: colors.accentTint, borderColor: colors.highlight },
};

/** A decorative icon on a tinted disc. `tone` is 'primary' or 'accent'. */
export function IconDisc({ icon, size = 40, tone = 'primary' }) {
  return (
    <View style={[styles.disc, TONES[tone], { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, borderWidth: 1 },
});
