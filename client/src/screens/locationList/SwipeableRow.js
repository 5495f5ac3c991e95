import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ControlFontScale } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';
import { ROW_COMMANDS } from './useRowCommands';

const ACTION_WIDTH = 92;
const ACTION_COLORS = { copy: colors.neutral, delete: colors.danger };
const SWIPE_COMMANDS = ROW_COMMANDS.filter(({ name }) => name in ACTION_COLORS);

/** Reveals Copy to group and Delete on a swipe. `onOpen` receives the ref that can close this row. */
export function SwipeableRow({ isRaised, distanceHold, onOpen, onCommand, children }) {
  const swipeableRef = useRef(null);
  // A closed row has no buttons, which keeps it light and out of a screen reader's way.
  const [isRevealed, setIsRevealed] = useState(false);

  function handleDragStart() {
    setIsRevealed(true);
    distanceHold.holdForGesture(swipeableRef);
    onOpen(swipeableRef);
  }

  function runCommand(name) {
    swipeableRef.current.close();
    onCommand(name);
  }

  const renderActions = () => (
    <View style={styles.actions}>
      {isRevealed && (
        <ControlFontScale>
          {SWIPE_COMMANDS.map(({ name, label, icon }) => (
            <Touchable
              key={name}
              label={label}
              onPress={() => runCommand(name)}
              style={[styles.action, { backgroundColor: ACTION_COLORS[name] }]}
            >
              <Icon name={icon} size={20} color="onPrimary" />
              <Text variant="badge" color="onPrimary" style={layout.centeredText}>
                {label}
              </Text>
            </Touchable>
          ))}
        </ControlFontScale>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderActions}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      containerStyle={isRaised && styles.raised}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableCloseStartDrag={handleDragStart}
      onSwipeableWillOpen={() => distanceHold.releaseGesture(swipeableRef)}
      onSwipeableWillClose={() => distanceHold.releaseGesture(swipeableRef)}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  raised: { overflow: 'visible' },
  actions: { width: SWIPE_COMMANDS.length * ACTION_WIDTH, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', gap: spacing.xs },
});
