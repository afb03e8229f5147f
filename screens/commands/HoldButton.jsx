import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../hooks/useServices';
import { MOTION_DURATION_MS, RADIUS, SPACE } from '../../theme/tokens';

const HOLD_DURATION_MS = 1500;

/** How far a finger may drift, in points, without cancelling the hold. */
const MAX_DRIFT = 48;

/** The fill tells how long is left, so it also runs with reduced motion. */
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

export const HOLD_BUTTON_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: SPACE.sm,
  minHeight: 62,
  paddingHorizontal: SPACE.lg,
  borderRadius: RADIUS.pill,
  overflow: 'hidden',
};

/**
 * Calls onConfirm after an unbroken hold. The native gesture measures the hold, so a busy
 * JavaScript thread cannot turn a tap into one. A screen reader's activation calls
 * onAccessibleActivate, which must ask for its own confirmation.
 */
export function HoldButton({ label, isDisabled, onConfirm, onAccessibleActivate }) {
  const colors = useColors();
  const { haptics } = useServices();
  const [isHolding, setIsHolding] = useState(false);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  const hold = Gesture.LongPress()
    .withTestId('hold-to-confirm')
    .enabled(!isDisabled)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_DRIFT)
    .runOnJS(true)
    .onBegin(() => {
      setIsHolding(true);
      progress.set(0);
      progress.set(withTiming(1, FILL_TIMING));
      haptics.playImpact();
    })
    .onStart(() => {
      haptics.playImpact();
      onConfirm();
    })
    .onFinalize(() => {
      setIsHolding(false);
      progress.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  function activateAccessibly() {
    if (!isDisabled) onAccessibleActivate();
  }

  const enabledFill = isHolding ? 'accentSoft' : 'accent';
  const textColor = isDisabled ? 'textMuted' : 'onAccent';
  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={isDisabled}
        accessibilityHint="Asks you to confirm before the command is sent"
        accessibilityActions={[{ name: 'activate', label: 'Review and send' }]}
        onAccessibilityAction={activateAccessibly}
        onAccessibilityTap={activateAccessibly}
        style={[
          HOLD_BUTTON_STYLE,
          { backgroundColor: colors[isDisabled ? 'surfaceRaised' : enabledFill] },
        ]}
      >
        <View style={StyleSheet.absoluteFill}>
          <Animated.View
            style={[styles.fill, { backgroundColor: colors.accentStrong }, fillStyle]}
          />
        </View>
        <Icon name="gesture-tap-hold" color={textColor} />
        <AppText
          variant="button"
          color={textColor}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {isHolding ? 'Keep holding…' : label}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  label: { flexShrink: 1 },
});
