import { useCallback } from 'react';

import { useActions, useServices } from '../store/AppContext';

/** Returns a function that deletes a location, offers Undo and then calls the optional `onDeleted`. */
export function useDeleteLocation() {
  const { deleteLocation, offerUndo, runAction } = useActions();
  const { device } = useServices();
  return useCallback(
    (location, onDeleted) =>
      runAction(async () => {
        const undoDeletion = await deleteLocation(location.id);
        if (undoDeletion === null) return;
        device.triggerHaptic('warning');
        offerUndo(location.name, undoDeletion);
        onDeleted?.();
      }),
    [deleteLocation, device, offerUndo, runAction],
  );
}
