import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Selects one of itemCount equal columns by a tap, a sideways drag or a screen reader's steps.
 * A tap on the selected column selects null. A vertical drag is left to the scroll view.
 */
export function ChartTouchArea({
  width,
  itemCount,
  selectedIndex,
  onSelect,
  summary,
  selectionText,
  children,
}) {
  const clampIndex = (index) => clamp(index, 0, itemCount - 1);
  const getIndex = (x) => clampIndex(Math.floor((x / width) * itemCount));

  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onSelect(getIndex(x)));
  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onSelect(getIndex(x) === selectedIndex ? null : getIndex(x)));

  function stepSelection({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const edgeIndex = step > 0 ? -1 : itemCount;
    onSelect(clampIndex((selectedIndex ?? edgeIndex) + step));
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        collapsable={false}
        // On iOS only this prop, not role="slider", enables the stepping gestures.
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={selectionText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={stepSelection}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
