import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { QUOTAS } from '../../components/quotas';
import { Text } from '../../components/Text';
import { FREE_LIMITS } from '../../domain/limits';
import { ControlFontScale } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';

export function LimitTable() {
  return (
    <ControlFontScale>
      <View style={styles.table}>
        <View aria-hidden style={styles.header}>
          <Text variant="tab" color="textMuted" style={styles.freeColumn}>
            Free
          </Text>
          <Text variant="tab" color="textMuted" style={styles.unlockedColumn}>
            Unlocked
          </Text>
        </View>
        {QUOTAS.map(({ quota, label, icon }) => (
          <View key={quota} accessible style={styles.row}>
            <View style={[layout.tightRow, layout.fill]}>
              <Icon name={icon} size={18} />
              <Text style={layout.shrink}>{label}</Text>
            </View>
            <Text color="textMuted" style={styles.freeColumn}>
              {FREE_LIMITS[quota]}
            </Text>
            <Text variant="bodyStrong" color="primary" style={styles.unlockedColumn}>
              Unlimited
            </Text>
          </View>
        ))}
      </View>
    </ControlFontScale>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: 20 },
  header: { flexDirection: 'row', justifyContent: 'flex-end', paddingBottom: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  freeColumn: { width: 40, textAlign: 'right' },
  unlockedColumn: { width: 112, textAlign: 'right' },
});
