import { useState } from 'react';

import { formatCount } from '../domain/formatting';
import { useActions, useSelector, useServices } from '../store/AppContext';
import { selectSortedGroups } from '../store/selectors';
import { Button } from './Button';
import { GroupOption } from './GroupOption';
import { NewGroupControl } from './NewGroupControl';
import { Sheet } from './Sheet';
import { useExclusiveTask } from './useExclusiveTask';

/** `values` are the validated values of a form that edits `location`; the copies take them. */
export function CopyToGroupSheet({ location, values, onClose }) {
  const otherGroups = useSelector(selectSortedGroups).filter((group) => group.id !== location.groupId);
  const { copyLocation, runAction, showToast } = useActions();
  const { device } = useServices();
  const [selectedIds, setSelectedIds] = useState([]);
  const [runTask, isCopying] = useExclusiveTask();

  function toggleGroup(groupId) {
    setSelectedIds((ids) => (ids.includes(groupId) ? ids.filter((id) => id !== groupId) : [...ids, groupId]));
  }

  async function copyToSelectedGroups() {
    await copyLocation(location.id, selectedIds, values);
    const firstGroup = otherGroups.find((group) => group.id === selectedIds[0]);
    device.triggerHaptic('success');
    showToast(
      `Copied to ${selectedIds.length === 1 ? `“${firstGroup.name}”` : `${selectedIds.length} groups`}`,
    );
    onClose();
  }

  return (
    <Sheet
      title="Copy to group"
      subtitle={
        otherGroups.length > 0
          ? (values ?? location).name
          : 'Create a second group to copy this location into.'
      }
      onClose={onClose}
      footer={
        <Button
          label={selectedIds.length > 0 ? `Copy to ${formatCount(selectedIds.length, 'group')}` : 'Copy'}
          disabled={selectedIds.length === 0}
          isBusy={isCopying}
          onPress={() => runTask(() => runAction(copyToSelectedGroups))}
        />
      }
    >
      {otherGroups.map((group) => (
        <GroupOption
          key={group.id}
          group={group}
          role="checkbox"
          isChecked={selectedIds.includes(group.id)}
          onPress={() => toggleGroup(group.id)}
        />
      ))}
      <NewGroupControl onCreated={toggleGroup} />
    </Sheet>
  );
}
