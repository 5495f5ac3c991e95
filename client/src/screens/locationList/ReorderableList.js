import { useCallback, useState } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { useActions, useServices } from '../../store/AppContext';
import { layout } from '../../theme/layout';
import { DRAG_HANDLE_WIDTH } from './LocationRow';

// Only the handle column starts a drag, so scrolling and swiping work on the rest of the row.
const DRAG_HIT_SLOP = { right: 0, width: DRAG_HANDLE_WIDTH };
// With Reanimated's default threshold the drop spring, and therefore the save, ends about 0.5 s late.
const DROP_ANIMATION = { energyThreshold: 0.001 };

/** The list in custom order. `renderRow(location, reorderProps)` draws a row; other props go to the FlatList. */
export function ReorderableList({ locations, renderRow, ...listProps }) {
  const { reorderLocation, runAction } = useActions();
  const { device } = useServices();
  // The library needs the new order in the render that follows the drop, which is before it is stored.
  const [droppedOrder, setDroppedOrder] = useState(null);

  const moveLocation = useCallback(
    (locationId, toIndex) => runAction(() => reorderLocation(locationId, toIndex)),
    [reorderLocation, runAction],
  );

  async function handleDrop({ data, from, to }) {
    if (from === to) return;
    setDroppedOrder({ previousLocations: locations, data });
    device.triggerHaptic('selection');
    await moveLocation(data[to].id, to);
    setDroppedOrder(null);
  }

  return (
    <DraggableFlatList
      {...listProps}
      data={droppedOrder?.previousLocations === locations ? droppedOrder.data : locations}
      renderItem={({ item, drag, isActive, getIndex }) =>
        renderRow(item, {
          isDragging: isActive,
          isLast: getIndex() === locations.length - 1,
          onDragStart: drag,
          onMove: moveLocation,
        })
      }
      onDragBegin={() => device.triggerHaptic('selection')}
      onDragEnd={handleDrop}
      activationDistance={1}
      dragHitSlop={DRAG_HIT_SLOP}
      animationConfig={DROP_ANIMATION}
      containerStyle={layout.fill}
    />
  );
}
