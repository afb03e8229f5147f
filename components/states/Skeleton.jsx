import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../hooks/useColors';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Card } from '../layout/Card';

const LIST_HEIGHTS = [76, 76, 76, 76, 76];

/** A card of at least this height holds a chart or a diagram below its heading. */
const MIN_GRAPHIC_CARD_HEIGHT = 150;

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Placeholder cards, one for each of heights. */
export function Skeleton({ heights = LIST_HEIGHTS }) {
  const fillStyle = { backgroundColor: useColors().surfaceRaised };
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.column, isMotionReduced ? null : PULSE]}
    >
      {heights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <View style={[styles.line, styles.longLine, fillStyle]} />
          <View style={[styles.line, styles.shortLine, fillStyle]} />
          {height >= MIN_GRAPHIC_CARD_HEIGHT ? <View style={[styles.graphic, fillStyle]} /> : null}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.md },
  card: { overflow: 'hidden' },
  line: { height: 14, borderRadius: RADIUS.pill },
  longLine: { width: '55%' },
  shortLine: { width: '32%' },
  graphic: { flex: 1, borderRadius: RADIUS.tile, opacity: 0.6 },
});
