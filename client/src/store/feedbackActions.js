import { LimitError } from '../domain/limits';
import { ProtectedKeyError, StorageWriteError } from './database';

export function createFeedbackActions(store, reloadRecords) {
  let toastCount = 0;

  /** @param {{label: string, onPress: Function}} [action] */
  function showToast(message, action) {
    toastCount += 1;
    store.setState({ toast: { id: toastCount, message, action } });
  }

  /** Offers Undo for a deletion, together with the earlier deletions whose toast is still shown. */
  function offerUndo(name, undoDeletion) {
    const undoStack = [undoDeletion, ...(store.getState().toast?.action?.undoStack ?? [])];
    async function undoAll() {
      for (const undo of undoStack) await undo();
    }
    const message = undoStack.length === 1 ? `Deleted “${name}”` : `Deleted ${undoStack.length} locations`;
    showToast(message, { label: 'Undo', onPress: () => runAction(undoAll), undoStack });
  }

  /** @param {{quota?: string, onUnlocked?: Function}} request */
  function openUpgrade(request = {}) {
    store.setState({ upgradeRequest: request });
  }

  function closeUpgrade() {
    store.setState({ upgradeRequest: null });
  }

  /** Continues the blocked action, unless the user closed the sheet and moved on before the purchase ended. */
  function finishUpgrade() {
    const { upgradeRequest } = store.getState();
    closeUpgrade();
    upgradeRequest?.onUnlocked?.();
  }

  /**
   * Runs `task`, which calls store actions and then does whatever follows their success. A free limit opens the
   * upgrade sheet and a failed write shows a toast; a purchase or Retry then calls `retry`.
   */
  async function runAction(task, retry = () => runAction(task)) {
    try {
      await task();
    } catch (error) {
      if (error instanceof LimitError) {
        openUpgrade({ quota: error.quota, onUnlocked: retry });
      } else if (error instanceof StorageWriteError) {
        showToast('Couldn’t save. Your phone’s storage may be full.', { label: 'Retry', onPress: retry });
      } else if (error instanceof ProtectedKeyError) {
        showToast('Couldn’t save, because some saved data couldn’t be opened.', {
          label: 'Retry',
          onPress: () => reloadRecords().then(retry),
        });
      } else {
        throw error;
      }
    }
  }

  return {
    showToast,
    offerUndo,
    hideToast: () => store.setState({ toast: null }),
    openUpgrade,
    closeUpgrade,
    finishUpgrade,
    runAction,
  };
}
