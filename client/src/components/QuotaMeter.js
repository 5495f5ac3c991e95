import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** Shows how much of a free quota is used. `usedFraction` is 0..1. */
export function QuotaMeter({ label, valueText, usedFraction }) {
  return (
    <View accessible style={styles.meter}>
      <View style={layout.row}>
        <Text variant="secondary" style={layout.fill}>
          {label}
        </Text>
        <Text variant="control">{valueText}</Text>
      </View>
      <ProgressBar fraction={usedFraction} height={5} />
    </View>
  );
}

const styles = StyleSheet.create({ meter: { gap: 5 } });
