import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, spacing } from '../theme/tokens';
import { useCoverScreen } from './OverlayHost';

const ENTERING = FadeIn.duration(durations.short);

/**
 * Dims the screen and shows `children` above the keyboard while it is mounted. The backdrop and Android's back
 * button call `onClose`.
 */
export function ModalOverlay({ onClose, style, children }) {
  const insets = useSafeAreaInsets();
  useCoverScreen();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Animated.View entering={ENTERING} style={StyleSheet.absoluteFill}>
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel="Dismiss"
          style={styles.wrapper}
          contentContainerStyle={styles.content}
        >
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.content, { paddingTop: insets.top + spacing.sm }, style]}
          >
            {children}
          </KeyboardAvoidingView>
        </Modal>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { marginTop: 0, marginBottom: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
