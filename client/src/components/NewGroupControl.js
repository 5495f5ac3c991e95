import { useState } from 'react';

import { useActions } from '../store/AppContext';
import { GroupNameDialog } from './GroupNameDialog';
import { SheetOption } from './SheetOption';

function renderSheetOption(onPress) {
  return <SheetOption label="New group" icon="add" color="primary" onPress={onPress} />;
}

/**
 * Creates a group through a dialog. At the free limit the upgrade sheet opens first.
 *
 * @param {object} props
 * @param {Function} [props.renderTrigger] Receives the press handler; a sheet row by default.
 * @param {Function} [props.onCreated] Receives the new group's id.
 */
export function NewGroupControl({ renderTrigger = renderSheetOption, onCreated }) {
  const { assertQuotaAvailable, createGroup, runAction } = useActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog() {
    assertQuotaAvailable('groups');
    setIsDialogOpen(true);
  }

  async function saveGroup(name) {
    const groupId = await createGroup(name);
    onCreated?.(groupId);
  }

  return (
    <>
      {renderTrigger(() => runAction(openDialog))}
      {isDialogOpen && (
        <GroupNameDialog
          title="New group"
          confirmLabel="Create"
          onSave={saveGroup}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
