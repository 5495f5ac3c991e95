import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatAddress } from '../../domain/formatting';
import { colors, radii, shadows, spacing } from '../../theme/tokens';
import { RowContent } from './RowContent';
import { SwipeableRow } from './SwipeableRow';
import { ROW_COMMANDS } from './useRowCommands';

export const DRAG_HANDLE_WIDTH = 48;

const COMMAND_ACTIONS = ROW_COMMANDS.map(({ name, label }) => ({ name, label }));
const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

function describeRow({ location, number, badge, distanceText, travelText, originName, isOutdated }) {
  const originText = distanceText && originName && `from ${originName}`;
  const updateText = isOutdated && 'updating';
  return [
    `${number}. ${location.name}`,
    formatAddress(location),
    badge,
    distanceText,
    travelText,
    originText,
    updateText,
  ]
    .filter(Boolean)
    .join(', ');
}

/**
 * One location of the list. Every prop is a primitive or stable, and the distance props come from
 * `getRowContent`. `onDragStart` and `onMove(locationId, toIndex)` are given in custom order only.
 */
export const LocationRow = memo(function LocationRow({
  height,
  isSelected,
  isDragging,
  isLast,
  distanceHold,
  onCommand,
  onSwipeOpen,
  onDragStart,
  onMove,
  ...content
}) {
  const { location, number } = content;
  const moveActions = [number > 1 && MOVE_UP_ACTION, !isLast && MOVE_DOWN_ACTION].filter(Boolean);

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const index = number - 1;
    if (actionName === MOVE_UP_ACTION.name) onMove(location.id, index - 1);
    else if (actionName === MOVE_DOWN_ACTION.name) onMove(location.id, index + 1);
    else onCommand(actionName, location);
  }

  return (
    <SwipeableRow
      isRaised={isDragging}
      distanceHold={distanceHold}
      onOpen={onSwipeOpen}
      onCommand={(name) => onCommand(name, location)}
    >
      <View
        style={[styles.row, { height }, isSelected && styles.selectedRow, isDragging && styles.draggedRow]}
      >
        <Touchable
          testID="location-row"
          label={describeRow(content)}
          accessibilityState={{ selected: isSelected }}
          accessibilityActions={onMove ? [...moveActions, ...COMMAND_ACTIONS] : COMMAND_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => onCommand('focus', location)}
          onLongPress={() => onCommand('actions', location)}
          style={[styles.content, onDragStart && styles.contentBeforeHandle]}
          pressedStyle={styles.pressedContent}
        >
          <RowContent {...content} />
        </Touchable>
        {onDragStart && (
          // Screen readers use the row's Move up and Move down actions instead.
          <View
            testID="drag-handle"
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderGrant={() => onDragStart()}
            style={styles.handle}
          >
            <Icon name="reorder-three-outline" size={26} color="textMuted" />
          </View>
        )}
        {!isDragging && <View style={styles.divider} />}
      </View>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  selectedRow: { backgroundColor: colors.primaryTint },
  draggedRow: { marginHorizontal: spacing.xs, borderRadius: radii.control, boxShadow: shadows.raised },
  content: { flex: 1, paddingHorizontal: spacing.lg },
  contentBeforeHandle: { paddingRight: 0 },
  pressedContent: { backgroundColor: colors.field },
  handle: { width: DRAG_HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
  divider: {
    position: 'absolute',
    left: 56,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
});
