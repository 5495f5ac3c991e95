import { useCallback } from 'react';

import { useActions, useServices } from '../store/AppContext';

/** Returns a function that deletes a location, offers Undo and then calls the optional `onDeleted`. */
export function useDeleteLocation() {
  const { deleteLocation, runAction, showToast } = useActions();
  const { device } = useServices();
  return useCallback(
    (location, onDeleted) =>
      runAction(async () => {
        const undoDeletion = await deleteLocation(location.id);
        if (undoDeletion === null) return;
        device.triggerHaptic('warning');
        showToast(`Deleted “${location.name}”`, { label: 'Undo', onPress: () => runAction(undoDeletion) });
        onDeleted?.();
      }),
    [deleteLocation, device, runAction, showToast],
  );
}
