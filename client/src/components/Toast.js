import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActions, useSelector } from '../store/AppContext';
import { ControlFontScale } from '../theme/fontScale';
import { layout } from '../theme/layout';
import { radii, sizes, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;
const LIST_BUTTON_CLEARANCE = 84;

/** Shows the store's toast above the keyboard, any sheet and the bottom controls of the screen `routeName`. */
export function Toast({ routeName }) {
  const toast = useSelector((state) => state.toast);
  const isListClosed = useSelector((state) => state.listPosition === 'closed');
  const { hideToast } = useActions();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  function handleAction() {
    hideToast();
    toast.action.onPress();
  }

  const clearance = sizes.tabBar + (routeName === 'Map' && isListClosed ? LIST_BUTTON_CLEARANCE : 0);
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.overlay}>
      <View style={[styles.area, !toast?.action && layout.inert]}>
        {toast && (
          <Snackbar
            key={toast.id}
            visible
            accessibilityLiveRegion="none"
            duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
            onDismiss={hideToast}
            wrapperStyle={{ paddingBottom: insets.bottom + clearance }}
            style={styles.snackbar}
            contentStyle={styles.content}
          >
            <ControlFontScale>
              <View style={layout.row}>
                <Text variant="secondary" color="onPrimary" numberOfLines={3} style={styles.message}>
                  {toast.message}
                </Text>
                {toast.action && (
                  <Touchable label={toast.action.label} onPress={handleAction} style={styles.action}>
                    <Text variant="control" color="toastAction">
                      {toast.action.label}
                    </Text>
                  </Touchable>
                )}
              </View>
            </ControlFontScale>
          </Snackbar>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.control },
  content: { marginVertical: 0 },
  message: { flex: 1, paddingVertical: 14 },
  action: { alignItems: 'flex-end' },
});
