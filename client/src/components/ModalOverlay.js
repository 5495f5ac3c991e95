import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../theme/layout';
import { colors, durations, spacing } from '../theme/tokens';
import { getCoveredProps, useCoverScreen } from './OverlayHost';
import { useBackHandler } from './useBackHandler';

const ENTERING = FadeIn.duration(durations.short);

/**
 * Dims the screen and shows `children` above the keyboard while it is mounted. The backdrop, Android's back button
 * and a screen reader's escape gesture call `onClose`.
 *
 * Paper's Modal cannot hold full-screen content: on iOS its two-layer Surface collapses `flex: 1` and covers the
 * backdrop.
 */
export function ModalOverlay({ onClose, style, children }) {
  const insets = useSafeAreaInsets();
  const isCovered = useCoverScreen();
  useBackHandler(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Animated.View
        entering={ENTERING}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
        {...getCoveredProps(isCovered)}
      >
        <Pressable testID="backdrop" aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[layout.overlay, { paddingTop: insets.top + spacing.sm }, style]}
        >
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1, backgroundColor: colors.scrim } });
