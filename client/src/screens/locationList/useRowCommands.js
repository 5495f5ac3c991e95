import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useDeleteLocation } from '../../components/useDeleteLocation';
import { useActions, useServices } from '../../store/AppContext';

/** The commands that a row's long press and its screen-reader actions offer. */
export const ROW_COMMANDS = [
  { name: 'details', label: 'Details', icon: 'create-outline' },
  { name: 'navigate', label: 'Navigate', icon: 'navigate-outline' },
  { name: 'copy', label: 'Copy to group', icon: 'copy-outline' },
  { name: 'delete', label: 'Delete', icon: 'trash-outline', color: 'danger' },
];

/** Returns a stable `runCommand(name, location)`. Commands that need a sheet call `openSheet({name, location})`. */
export function useRowCommands(openSheet) {
  const navigation = useNavigation();
  const { focusLocation } = useActions();
  const { device } = useServices();
  const deleteLocation = useDeleteLocation();

  return useCallback(
    (name, location) => {
      Keyboard.dismiss();
      if (name === 'actions') device.triggerHaptic('selection');
      if (name === 'focus') focusLocation(location.id);
      else if (name === 'details') navigation.navigate('EditLocation', { locationId: location.id });
      else if (name === 'delete') deleteLocation(location);
      else openSheet({ name, location });
    },
    [deleteLocation, device, focusLocation, navigation, openSheet],
  );
}
