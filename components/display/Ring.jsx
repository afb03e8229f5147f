import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';

/** Draws segments, [{percent, color}], clockwise from the top, with children in the centre. */
export function Ring({ segments, size, thickness, children }) {
  const colors = useColors();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - thickness / 2,
    fill: 'none',
    strokeWidth: thickness,
  };
  const getArcLength = (percent) => (2 * Math.PI * circle.r * percent) / 100;

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.surfaceRaised} />
        {segments.map(({ percent, color }, index) => {
          const startDegrees =
            sumBy(segments.slice(0, index), (segment) => segment.percent) * 3.6 - 90;
          return percent > 0 ? (
            <Circle
              key={color}
              {...circle}
              stroke={colors[color]}
              strokeDasharray={[getArcLength(percent), getArcLength(100)]}
              transform={`rotate(${startDegrees} ${center} ${center})`}
            />
          ) : null;
        })}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
