import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { spacing } from '../theme/tokens';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

/** Explains why there is nothing to show. `children` are the buttons for what to do next. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      {icon && <IconDisc icon={icon} tone={tone} size={60} />}
      <View style={styles.texts} aria-live="polite">
        <Text variant="subheading" role="heading" style={layout.centeredText}>
          {title}
        </Text>
        {message && (
          <Text variant="secondary" color="textMuted" style={layout.centeredText}>
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: 20 },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.xs },
});
