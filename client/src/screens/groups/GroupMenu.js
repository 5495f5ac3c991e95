import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '../../components/Dialog';
import { GroupNameDialog } from '../../components/GroupNameDialog';
import { IconButton } from '../../components/IconButton';
import { Menu } from '../../components/Menu';
import { formatCount } from '../../domain/formatting';
import { useActions, useServices } from '../../store/AppContext';

const COMMANDS = [
  { value: 'rename', label: 'Rename', icon: 'create-outline' },
  { value: 'export', label: 'Export PDF', icon: 'share-outline' },
  { value: 'delete', label: 'Delete', icon: 'trash-outline', color: 'danger' },
];

export function GroupMenu({ group, locationCount }) {
  const { renameGroup, deleteGroup, runAction, showToast } = useActions();
  const { device } = useServices();
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  function runCommand(command) {
    if (command === 'export') navigation.navigate('Export', { groupId: group.id });
    else setOpenDialog(command);
  }

  function confirmDeletion() {
    closeDialog();
    runAction(async () => {
      await deleteGroup(group.id);
      device.triggerHaptic('warning');
      showToast(`Deleted “${group.name}”`);
    });
  }

  return (
    <>
      <Menu
        options={COMMANDS}
        onSelect={runCommand}
        renderTrigger={(openMenu) => (
          <IconButton
            label={`Options for ${group.name}`}
            icon="ellipsis-horizontal"
            iconSize={20}
            color="textMuted"
            onPress={openMenu}
          />
        )}
      />
      {openDialog === 'rename' && (
        <GroupNameDialog
          title="Rename group"
          confirmLabel="Rename"
          initialName={group.name}
          onSave={(name) => renameGroup(group.id, name)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <Dialog
          title={`Delete “${group.name}”?`}
          message={
            locationCount > 0
              ? `This also deletes its ${formatCount(locationCount, 'location')}. You can’t undo it.`
              : 'This group has no locations.'
          }
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
