import { useSelector } from '../store/AppContext';
import { selectSortedGroups } from '../store/selectors';
import { GroupOption } from './GroupOption';
import { NewGroupControl } from './NewGroupControl';
import { Sheet } from './Sheet';

/** Chooses one group and closes. With `canCreate`, a new group can be created and chosen. */
export function GroupPickerSheet({ title, selectedGroupId, canCreate, onSelect, onClose }) {
  const groups = useSelector(selectSortedGroups);

  function selectGroup(groupId) {
    onClose();
    onSelect(groupId);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {groups.map((group) => (
        <GroupOption
          key={group.id}
          group={group}
          role="radio"
          isChecked={group.id === selectedGroupId}
          onPress={() => selectGroup(group.id)}
        />
      ))}
      {canCreate && <NewGroupControl onCreated={selectGroup} />}
    </Sheet>
  );
}
