/** The SVG parts of a trend chart. */
import { ALARM_TYPES } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { memo, useId } from 'react';
import { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { buildTrendPaths, getTimeX } from '../../helpers/assets/trendDrawing';
import { useColors } from '../../hooks/useColors';
import { SPACE, TYPE } from '../../theme/tokens';

/** Memoised, so that a drag does not rebuild a path of up to 2,880 samples. */
export const TrendLine = memo(function TrendLine({ trend, color, ...plot }) {
  const stroke = useColors()[color];
  const gradientId = useId();
  const { line, area } = buildTrendPaths(trend, plot);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={stroke} stopOpacity={0.35} />
          <Stop offset="1" stopColor={stroke} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={area} fill={`url(#${gradientId})`} />
      <Path
        d={line}
        fill="none"
        stroke={stroke}
        strokeWidth={trend.range.lineWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
});

/** A dashed line at the threshold of an alarm type, labelled below it where there is room. */
export function ThresholdLine({ type, y, width, height }) {
  const { label, severity } = ALARM_TYPES[type];
  const color = useColors()[severity];
  const { fontFamily, fontSize, lineHeight } = TYPE.small;
  const labelY = y + lineHeight < height ? y + lineHeight - SPACE.xxs : y - SPACE.xs;
  return (
    <>
      <Line x2={width} y1={y} y2={y} stroke={color} strokeDasharray={[4, 4]} />
      <Text x={SPACE.xs} y={labelY} fontFamily={fontFamily} fontSize={fontSize} fill={color}>
        {label}
      </Text>
    </>
  );
}

export function SampleMarker({ trend, sample, hasCursor, plot, color }) {
  const colors = useColors();
  const x = getTimeX(trend, sample.timeMs, plot.width);
  return (
    <>
      {hasCursor ? <Line x1={x} x2={x} y2={plot.height} stroke={colors.textMuted} /> : null}
      {sample.value === null ? null : (
        <Circle
          cx={x}
          cy={plot.getY(sample.value)}
          r={5}
          fill={colors[color]}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </>
  );
}
