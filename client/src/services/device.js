import { setStringAsync } from 'expo-clipboard';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { PixelRatio } from 'react-native';

const HAPTICS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: () => selectionAsync(),
};

export const device = {
  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error('The clipboard refused the text.');
  },

  /** Never rejects: a haptic only accompanies an action, and some devices have no vibrator. */
  triggerHaptic(kind) {
    return HAPTICS[kind]().catch(() => {});
  },

  getRegion() {
    return getLocales()[0].regionCode;
  },

  getFontScale() {
    return PixelRatio.getFontScale();
  },
};
