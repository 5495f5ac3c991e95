import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ControlFontScale } from '../theme/fontScale';
import { layout } from '../theme/layout';
import { colors, radii, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

/**
 * A screen with a colour band above a rounded page that stays clear of the keyboard.
 *
 * @param {object} props
 * @param {Function} [props.onBack] Given on a pushed screen; a tab has a larger title instead.
 * @param {React.ReactNode} [props.action] A control at the end of the band.
 */
export function Page({ title, subtitle, action, onBack, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTab = onBack === undefined;
  return (
    <KeyboardAvoidingView behavior="padding" enabled={isFocused} style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.band, { paddingTop: insets.top + spacing.sm }]}>
        <ControlFontScale>
          <View style={[styles.header, isTab && styles.tabHeader]}>
            {!isTab && <IconButton label="Back" icon="arrow-back" color="onPrimary" onPress={onBack} />}
            <View style={layout.fill}>
              <Text variant={isTab ? 'title' : 'heading'} color="onPrimary" role="heading" numberOfLines={1}>
                {title}
              </Text>
              {subtitle && (
                <Text variant="caption" color="primaryBorder">
                  {subtitle}
                </Text>
              )}
            </View>
            {action}
          </View>
        </ControlFontScale>
      </View>
      <View style={[styles.page, isTab && styles.tabPage]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  band: { paddingBottom: radii.sheet + spacing.md, backgroundColor: colors.primary },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 6, paddingRight: spacing.lg },
  tabHeader: { paddingLeft: spacing.lg, paddingBottom: spacing.md },
  page: {
    flex: 1,
    marginTop: -radii.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tabPage: { backgroundColor: colors.background },
});
