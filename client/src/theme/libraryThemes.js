import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme } from 'react-native-paper';

import { colors, fonts } from './tokens';

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    error: colors.danger,
    background: colors.surface,
    surface: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    surfaceDisabled: colors.field,
    onSurfaceDisabled: colors.textDisabled,
    outline: colors.outline,
    inverseSurface: colors.toast,
    inverseOnSurface: colors.onPrimary,
    inversePrimary: colors.toastAction,
    elevation: Object.fromEntries(
      Object.keys(MD3LightTheme.colors.elevation).map((level) => [level, colors.surface]),
    ),
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.surface,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
};
