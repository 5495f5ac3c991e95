import { Dialog } from '../../components/Dialog';
import { formatCount } from '../../domain/formatting';
import { useActions, useSelector } from '../../store/AppContext';
import { ENTITLEMENT_KEY } from '../../store/storageKeys';

function describeProblem({ hasUnreadableKeys, damagedKeys }) {
  return [
    hasUnreadableKeys && 'Nothing has been deleted, and anything you add now is saved alongside it.',
    damagedKeys.length > 0 &&
      `Nearmark set aside ${formatCount(damagedKeys.length, 'damaged item')} and opened the rest.`,
    damagedKeys.includes(ENTITLEMENT_KEY) && 'If you bought the unlock, tap Restore in Settings.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function LoadProblemDialog() {
  const loadProblem = useSelector((state) => state.loadProblem);
  const { dismissLoadProblem, reloadRecords } = useActions();
  if (loadProblem === null) return null;
  return (
    <Dialog
      title="Some saved data couldn’t be opened"
      message={describeProblem(loadProblem)}
      cancelLabel="Continue"
      onCancel={dismissLoadProblem}
      confirmLabel={loadProblem.hasUnreadableKeys ? 'Try again' : 'Continue'}
      onConfirm={loadProblem.hasUnreadableKeys ? reloadRecords : undefined}
    />
  );
}
