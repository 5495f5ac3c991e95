import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { layout } from '../../theme/layout';
import { colors, radii, spacing } from '../../theme/tokens';
import { STEPS } from './steps';

const MAX_WIDTH = 310;
const GAP = 16;
const TIP_SIZE = 16;

/** Places the card on the side of the spotlight with more space, with its tip towards the spotlight's centre. */
function getPlacement(frame, overlaySize, insets) {
  const centerX = frame.left + frame.width / 2;
  const width = Math.min(MAX_WIDTH, overlaySize.width - 2 * spacing.lg);
  const left = Math.max(spacing.lg, Math.min(centerX - width / 2, overlaySize.width - spacing.lg - width));
  const tipLeft = centerX - left - TIP_SIZE / 2;
  const isBelow = frame.top + frame.height / 2 < overlaySize.height / 2;
  const offset = GAP + (isBelow ? frame.top + frame.height : overlaySize.height - frame.top);
  const maxHeight = overlaySize.height - offset - spacing.sm - (isBelow ? insets.bottom : insets.top);
  const edge = isBelow ? 'top' : 'bottom';
  return {
    card: { left, width, maxHeight, [edge]: offset },
    tip: { left: tipLeft, [edge]: -TIP_SIZE / 2 + 1 },
  };
}

/** `spotlightFrame` is null until it is measured. */
export function StepCard({ stepIndex, spotlightFrame, overlaySize, onNext, onSkip }) {
  const insets = useSafeAreaInsets();
  const { title, message } = STEPS[stepIndex];
  const placement = spotlightFrame && getPlacement(spotlightFrame, overlaySize, insets);
  const isLastStep = stepIndex === STEPS.length - 1;

  return (
    <View style={[layout.floatingCard, styles.card, placement?.card ?? styles.unplacedCard]}>
      {placement && <View style={[styles.tip, placement.tip]} />}
      <ScrollView contentContainerStyle={styles.texts} aria-live="polite">
        <Text variant="tab" color="primary">
          Step {stepIndex + 1} of {STEPS.length}
        </Text>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {message}
        </Text>
      </ScrollView>
      <View style={layout.tightRow}>
        <View style={styles.dots}>
          {STEPS.map((step, index) => (
            <View key={step.target} style={[styles.dot, index === stepIndex && styles.currentDot]} />
          ))}
        </View>
        {!isLastStep && <Button label="Skip" variant="quiet" isCompact onPress={onSkip} />}
        <Button label={isLastStep ? 'Done' : 'Next'} isCompact onPress={onNext} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', gap: spacing.md, padding: 18 },
  unplacedCard: { top: '35%', left: spacing.lg, right: spacing.lg },
  tip: {
    position: 'absolute',
    width: TIP_SIZE,
    height: TIP_SIZE,
    borderRadius: 2,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
  texts: { gap: spacing.xs },
  dots: { flex: 1, flexDirection: 'row', gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.outline },
  currentDot: { width: 20, backgroundColor: colors.primary },
});
