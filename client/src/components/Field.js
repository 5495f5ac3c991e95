import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { Text } from './Text';

/** Labels a form control. `hint` is rendered at the end of the label line, and `error` below the control. */
export function Field({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <View style={layout.row}>
        <Text variant="label" color="textMuted" style={layout.fill}>
          {label}
        </Text>
        {hint && (
          <Text variant="caption" color={error ? 'danger' : 'textMuted'}>
            {hint}
          </Text>
        )}
      </View>
      {children}
      {error && (
        <Text variant="notice" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
