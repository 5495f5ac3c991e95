import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { BILLING_MESSAGES } from '../../components/billingMessages';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import { formatCount } from '../../domain/formatting';
import { FREE_LIMITS, getRemainingCount } from '../../domain/limits';
import { useActions, useSelector, useServices } from '../../store/AppContext';
import { ControlFontScale } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { LimitTable } from './LimitTable';

const LIMIT_MESSAGES = {
  locations: `You have saved all ${FREE_LIMITS.locations} free locations.`,
  groups: `You have used your ${FREE_LIMITS.groups} free groups.`,
  exports: `You have used all ${FREE_LIMITS.exports} free PDF exports.`,
};

function selectReason(state, quota) {
  if (quota === undefined) return 'Remove every limit with one purchase.';
  const remainingCount = getRemainingCount(state, quota);
  // A copy to several groups can be refused while some free locations remain.
  return quota === 'locations' && remainingCount > 0 && Number.isFinite(remainingCount)
    ? `The free version has room for only ${formatCount(remainingCount, 'more location')}.`
    : LIMIT_MESSAGES[quota];
}

function useBillingStatus() {
  const { billing } = useServices();
  const [status, setStatus] = useState(null);
  useEffect(() => {
    billing.getStatus().then(setStatus, () => setStatus({ isAvailable: false }));
  }, [billing]);
  return status;
}

/** `request` is `{quota, onUnlocked}`: the limit that was reached and the action that it blocked. */
export function UpgradeSheet({ request }) {
  const { buyUnlock, restorePurchase, closeUpgrade, finishUpgrade } = useActions();
  const reason = useSelector(selectReason, request.quota);
  const status = useBillingStatus();
  const [runTask] = useExclusiveTask();
  const [runningOperation, setRunningOperation] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const isUnavailable = status?.isAvailable === false;
  const message = BILLING_MESSAGES[outcome ?? (isUnavailable && 'unavailable')];

  async function runOperation(name, operation) {
    setOutcome(null);
    setRunningOperation(name);
    const result = await operation();
    setRunningOperation(null);
    setOutcome(result);
    if (result === 'purchased') finishUpgrade();
  }

  const priceLabel = status?.displayPrice ? `Buy for ${status.displayPrice}` : 'Buy';

  return (
    <Sheet
      title="Upgrade"
      showsTitle={false}
      onClose={closeUpgrade}
      footer={
        <ControlFontScale>
          {message && <Banner icon="information-circle-outline" message={message} style={styles.message} />}
          <Button
            label={runningOperation === 'buy' ? 'Purchasing…' : priceLabel}
            disabled={!status?.isAvailable}
            isBusy={status === null || runningOperation === 'buy'}
            onPress={() => runTask(() => runOperation('buy', buyUnlock))}
          />
          <Text variant="caption" color="textMuted" style={[layout.centeredText, styles.terms]}>
            One payment. No subscription.
          </Text>
          <Button
            label="Restore"
            variant="text"
            isCompact
            isBusy={runningOperation === 'restore'}
            onPress={() => runTask(() => runOperation('restore', restorePurchase))}
          />
        </ControlFontScale>
      }
    >
      <EmptyState icon="lock-open" tone="accent" title="Room for every place" message={reason} />
      <LimitTable />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
  terms: { marginTop: spacing.xs },
});
