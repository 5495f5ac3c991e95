import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '../../components/Touchable';
import { colors, durations, radii, shadows } from '../../theme/tokens';

const TIMING = { duration: durations.sheet };
const FLING_SECONDS = 0.15;
const DRAG_THRESHOLD = 8;
const HANDLE_OVERHANG = 28;
const CLOSE_ACTIONS = [{ name: 'close', label: 'Close list' }];

function findNearestPosition(height, heights) {
  'worklet';
  if (height < heights.half * 0.6) return 'closed';
  return height < (heights.half + heights.full) / 2 ? 'half' : 'full';
}

/** A sheet over the map that its `header` drags between the `heights` closed, half and full. */
export function DraggableSheet({ heights, position, onPositionChange, header, children }) {
  const visibleHeight = useSharedValue(0);
  const dragStartHeight = useSharedValue(0);
  const targetHeight = heights[position];
  const halfHeight = heights.half;

  useEffect(() => {
    visibleHeight.set(withTiming(targetHeight, TIMING));
  }, [targetHeight, visibleHeight]);

  const dragGesture = Gesture.Pan()
    .withTestId('list-sheet-drag')
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => dragStartHeight.set(visibleHeight.get()))
    .onUpdate(({ translationY }) => {
      visibleHeight.set(clamp(dragStartHeight.get() - translationY, 0, heights.full));
    })
    .onEnd(({ translationY, velocityY }) => {
      const projectedHeight = dragStartHeight.get() - translationY - velocityY * FLING_SECONDS;
      const nextPosition = findNearestPosition(projectedHeight, heights);
      // Closing unmounts the sheet, so it waits for the animation.
      const isClosing = nextPosition === 'closed';
      if (!isClosing) scheduleOnRN(onPositionChange, nextPosition);
      visibleHeight.set(
        withTiming(heights[nextPosition], TIMING, (isFinished) => {
          if (isFinished && isClosing) scheduleOnRN(onPositionChange, nextPosition);
        }),
      );
    });

  // Below half height the sheet slides instead of shrinking, so the list keeps its layout.
  const animatedStyle = useAnimatedStyle(() => ({
    height: Math.max(halfHeight, visibleHeight.get()),
    transform: [{ translateY: Math.max(0, halfHeight - visibleHeight.get()) }],
  }));

  const closeSheet = () => onPositionChange('closed');

  return (
    <Animated.View style={[styles.sheet, animatedStyle]} onAccessibilityEscape={closeSheet}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <Touchable
            label={position === 'full' ? 'Lower list' : 'Expand list'}
            onPress={() => onPositionChange(position === 'full' ? 'half' : 'full')}
            accessibilityActions={CLOSE_ACTIONS}
            onAccessibilityAction={closeSheet}
            style={styles.handleTarget}
          >
            <View style={styles.handle} />
          </Touchable>
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  // The handle's touch target starts above the sheet's edge.
  header: { marginTop: -HANDLE_OVERHANG, pointerEvents: 'box-none' },
  handleTarget: {
    width: 96,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 4,
  },
  handle: { width: 38, height: 5, borderRadius: radii.pill, backgroundColor: colors.outline },
});
