import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';

const DOT_SIZE = 5;
const DOT_SPACING = 13;
const DOT_INTERVAL_MS = 550;

/** A dash this short is drawn as a dot by its round caps. */
const DOT_DASH_LENGTH = 0.1;
const DOT_PATTERN = [DOT_DASH_LENGTH, DOT_SPACING - DOT_DASH_LENGTH];
const IDLE_PATTERN = [3, 5];

const AnimatedPath = Animated.createAnimatedComponent(Path);

function Dots({ path, stroke, direction, isMoving }) {
  const progress = useSharedValue(0);
  const fullOffset = direction === 'toBus' ? -DOT_SPACING : DOT_SPACING;

  useEffect(() => {
    if (!isMoving) return undefined;
    const step = withTiming(1, { duration: DOT_INTERVAL_MS, easing: Easing.linear });
    progress.set(0);
    progress.set(withRepeat(step, -1));
    return () => cancelAnimation(progress);
  }, [isMoving, progress]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: DOT_SPACING + fullOffset * progress.get(),
  }));

  return (
    <AnimatedPath
      animatedProps={animatedProps}
      d={path}
      fill="none"
      stroke={stroke}
      strokeWidth={DOT_SIZE}
      strokeLinecap="round"
      strokeDasharray={DOT_PATTERN}
    />
  );
}

/** The line from a node to the bus: dashed while no power flows, and dotted in its direction otherwise. */
export function PowerFlowLink({ path, color, direction, isMoving }) {
  const colors = useColors();
  const line = { d: path, fill: 'none', strokeWidth: 2, strokeOpacity: 0.35 };
  if (!direction) return <Path {...line} stroke={colors.offline} strokeDasharray={IDLE_PATTERN} />;
  return (
    <>
      <Path {...line} stroke={colors[color]} />
      <Dots path={path} stroke={colors[color]} direction={direction} isMoving={isMoving} />
    </>
  );
}
