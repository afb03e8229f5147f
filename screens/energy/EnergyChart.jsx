import { clamp } from 'es-toolkit';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layOutChart } from '../../helpers/energy/chartLayout';
import { describeTotals } from '../../helpers/energy/figures';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { ChartDrawing } from './ChartDrawing';

/** A drag reads bars once it is this far sideways, and scrolls the screen once this far vertical. */
const DRAG_OFFSETS = [-8, 8];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A tap, a sideways drag or a screen reader's swipe selects a bar; a second tap selects null. */
export function EnergyChart({ bars, totals, selectedIndex, onSelect }) {
  const { width, onLayout } = useLayoutWidth();
  const layout = useMemo(() => layOutChart(bars, width), [bars, width]);
  const selectedBar = bars[selectedIndex];

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => {
      const index = layout.getIndexAt(x);
      onSelect(index === selectedIndex ? null : index);
    });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(DRAG_OFFSETS)
    .failOffsetY(DRAG_OFFSETS)
    .onUpdate(({ x }) => onSelect(layout.getIndexAt(x)));

  function selectAdjacentBar({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clamp((selectedIndex ?? -1) + step, 0, bars.length - 1));
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Energy chart. ${describeTotals(totals)}`}
        aria-valuetext={
          selectedBar && `${selectedBar.label}. ${describeTotals(selectedBar.totals)}`
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentBar}
        collapsable={false}
        onLayout={onLayout}
      >
        <ChartDrawing layout={layout} width={width} selectedIndex={selectedIndex} />
      </View>
    </GestureDetector>
  );
}
