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

/** Shows the store's toast above the tab bar, the keyboard and any sheet. */
export function Toast() {
  const toast = useSelector((state) => state.toast);
  const { hideToast } = useActions();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  function handleAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.overlay}>
      <View style={styles.area}>
        {toast && (
          <Snackbar
            key={toast.id}
            visible
            accessibilityLiveRegion="none"
            duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
            onDismiss={hideToast}
            wrapperStyle={{ paddingBottom: insets.bottom + sizes.tabBar }}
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
