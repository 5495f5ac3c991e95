import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useCoverScreen } from '../../components/OverlayHost';
import { useTutorialTargets } from '../../components/TutorialTargets';
import { useBackHandler } from '../../components/useBackHandler';
import { useActions } from '../../store/AppContext';
import { Spotlight } from './Spotlight';
import { StepCard } from './StepCard';
import { STEPS } from './steps';

const SPOTLIGHT_MARGIN = 5;

/** Returns the frame around `targetRef`, relative to `overlayRef`, measured again when `overlaySize` changes. */
function useSpotlightFrame(targetRef, overlayRef, overlaySize) {
  const [frame, setFrame] = useState(null);
  useEffect(() => {
    overlayRef.current.measureInWindow((overlayX, overlayY) =>
      targetRef.current?.measureInWindow((x, y, width, height) =>
        setFrame({
          left: x - overlayX - SPOTLIGHT_MARGIN,
          top: y - overlayY - SPOTLIGHT_MARGIN,
          width: width + 2 * SPOTLIGHT_MARGIN,
          height: height + 2 * SPOTLIGHT_MARGIN,
        }),
      ),
    );
  }, [targetRef, overlayRef, overlaySize]);
  return frame;
}

function TutorialOverlay() {
  const { updateSettings, requestPermission } = useActions();
  const [stepIndex, setStepIndex] = useState(0);
  const [overlaySize, setOverlaySize] = useState(null);
  const overlayRef = useRef(null);
  const step = STEPS[stepIndex];
  const frame = useSpotlightFrame(useTutorialTargets()[step.target], overlayRef, overlaySize);

  async function finishTutorial() {
    await updateSettings({ tutorialDone: true });
    await requestPermission();
  }

  function advanceStep() {
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else finishTutorial();
  }

  useBackHandler(finishTutorial);

  return (
    <View
      ref={overlayRef}
      role="dialog"
      aria-label="Tutorial"
      accessibilityViewIsModal
      onAccessibilityEscape={finishTutorial}
      onLayout={({ nativeEvent }) => setOverlaySize(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <Spotlight frame={frame} label={`Highlighted control: ${step.title}`} onPress={advanceStep} />
      <StepCard
        stepIndex={stepIndex}
        spotlightFrame={overlaySize && frame}
        overlaySize={overlaySize}
        onNext={advanceStep}
        onSkip={finishTutorial}
      />
    </View>
  );
}

/** Four steps that point at the map's real controls. Location permission is requested at the end. */
export function Tutorial() {
  useCoverScreen();
  return (
    <Portal>
      <TutorialOverlay />
    </Portal>
  );
}
