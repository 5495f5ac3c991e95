import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ControlFontScale } from '../theme/fontScale';
import { layout } from '../theme/layout';
import { colors, durations, radii, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

const ENTERING = SlideInDown.duration(durations.sheet);

/**
 * A modal bottom sheet, open while it is mounted.
 *
 * @param {object} props
 * @param {string} props.title Also names the sheet for a screen reader.
 * @param {boolean} [props.showsTitle] False if the content has its own heading.
 * @param {boolean} [props.isFullHeight] For content that fills the sheet and scrolls itself.
 * @param {React.ReactNode} [props.footer] Stays visible below the scrolling content.
 */
export function Sheet({
  title,
  subtitle,
  showsTitle = true,
  isFullHeight = false,
  footer,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <ModalOverlay onClose={onClose} style={styles.overlay}>
      <Animated.View
        entering={ENTERING}
        role="dialog"
        aria-label={title}
        style={[styles.sheet, isFullHeight && layout.grow, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        {showsTitle && (
          <ControlFontScale>
            <View style={styles.header}>
              <Text variant="subheading" role="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle && (
                <Text variant="secondary" color="textMuted" numberOfLines={2}>
                  {subtitle}
                </Text>
              )}
            </View>
          </ControlFontScale>
        )}
        {isFullHeight ? children : <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>}
        {footer && <View style={styles.footer}>{footer}</View>}
        <IconButton
          label="Close"
          icon="close"
          color="textMuted"
          onPress={onClose}
          style={styles.closeButton}
        />
      </Animated.View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: 2, paddingTop: 18, paddingBottom: spacing.md, paddingLeft: spacing.lg, paddingRight: 56 },
  closeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
