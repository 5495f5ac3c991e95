import { ScrollView, StyleSheet, View } from 'react-native';

import { ControlFontScale } from '../theme/fontScale';
import { layout } from '../theme/layout';
import { colors, radii, spacing } from '../theme/tokens';
import { Button } from './Button';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

/** A modal question with two buttons, open while it is mounted. `children` are rendered below the message. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <ModalOverlay onClose={onCancel} style={styles.overlay}>
      <View role="dialog" aria-label={title} style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <ControlFontScale>
            <Text variant="subheading" role="heading">
              {title}
            </Text>
          </ControlFontScale>
          {message && <Text color="textMuted">{message}</Text>}
          {children}
        </ScrollView>
        <View style={[layout.wrappingRow, styles.buttons]}>
          {onConfirm && (
            <Button label={cancelLabel} variant="neutral" onPress={onCancel} style={layout.grow} />
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm ?? onCancel}
            style={layout.grow}
          />
        </View>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center' },
  dialog: { flexShrink: 1, margin: spacing.xl, borderRadius: radii.sheet, backgroundColor: colors.surface },
  content: { gap: spacing.md, padding: 20 },
  buttons: { paddingHorizontal: 20, paddingBottom: 20 },
});
