import { StyleSheet, View } from 'react-native';

import { BILLING_MESSAGES } from '../../components/billingMessages';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { QuotaMeter } from '../../components/QuotaMeter';
import { QUOTAS } from '../../components/quotas';
import { Text } from '../../components/Text';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import { FREE_LIMITS, getRemainingCount } from '../../domain/limits';
import { useActions, useSelector } from '../../store/AppContext';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

function RemainingQuota({ quota, label }) {
  const remainingCount = useSelector(getRemainingCount, quota);
  const limit = FREE_LIMITS[quota];
  return (
    <QuotaMeter
      label={label}
      valueText={`${remainingCount} of ${limit} left`}
      usedFraction={1 - remainingCount / limit}
    />
  );
}

export function UnlockCard() {
  const isUnlocked = useSelector((state) => state.entitlement.unlocked);
  const { openUpgrade, restorePurchase, showToast } = useActions();
  const [runTask, isRestoring] = useExclusiveTask();

  async function handleRestore() {
    const outcome = await restorePurchase();
    if (outcome !== 'purchased') showToast(BILLING_MESSAGES[outcome]);
  }

  if (isUnlocked) {
    return (
      <View style={[layout.card, layout.row, styles.card]}>
        <IconDisc icon="lock-open" tone="accent" />
        <View style={layout.fill}>
          <Text variant="figure" role="heading">
            Unlocked
          </Text>
          <Text variant="caption" color="textMuted">
            Unlimited locations, groups and PDF exports
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View style={[layout.card, styles.card]}>
      <Text variant="figure" role="heading">
        Free version
      </Text>
      {QUOTAS.map(({ quota, label }) => (
        <RemainingQuota key={quota} quota={quota} label={label} />
      ))}
      <View style={[layout.wrappingRow, styles.buttons]}>
        <Button label="Buy unlock" onPress={() => openUpgrade()} style={layout.grow} />
        <Button
          label="Restore"
          variant="outlined"
          isBusy={isRestoring}
          onPress={() => runTask(handleRestore)}
          style={layout.grow}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  buttons: { marginTop: spacing.xs },
});
