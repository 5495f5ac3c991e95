import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Dimensions } from 'react-native';

import { device } from '../../src/services/device';

jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-localization');

test('copies text', async () => {
  setStringAsync.mockResolvedValue(true);

  await device.copyText('45.52310, -122.67650');

  expect(setStringAsync).toHaveBeenCalledWith('45.52310, -122.67650');
});

test('rejects when the clipboard refuses the text', async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(device.copyText('text')).rejects.toThrow('refused');
});

test.each(['success', 'warning'])('plays the %s haptic', async (kind) => {
  notificationAsync.mockResolvedValue();

  await device.triggerHaptic(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});

test('a failed haptic does not reject', async () => {
  selectionAsync.mockRejectedValue(new Error('No vibrator'));

  await expect(device.triggerHaptic('selection')).resolves.toBeUndefined();
});

test('gives the region of the preferred locale', () => {
  getLocales.mockReturnValue([{ regionCode: 'DE' }, { regionCode: 'US' }]);

  expect(device.getRegion()).toBe('DE');
});

test("gives the system's text scale", () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1.5 } });

  expect(device.getFontScale()).toBe(1.5);
});
