import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';
import { getValueY } from '../../helpers/charts/valueAxis';
import { formatNumber } from '../../helpers/formatNumbers';
import { useColors } from '../../hooks/useColors';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { FONTS, SPACE, TYPE } from '../../theme/tokens';
import { ChartTouchArea } from './ChartTouchArea';

const LABEL_FONT = { fontFamily: FONTS.medium, fontSize: TYPE.small.fontSize };
const LABEL_CHARACTER_WIDTH = 6.4;
const LABEL_BASELINE_OFFSET = 4;
const MARGIN = { top: SPACE.sm, right: 6, bottom: SPACE.xl };

function estimateTextWidth(text) {
  return text.length * LABEL_CHARACTER_WIDTH;
}

/**
 * A chart's grid, axis labels and touch area. axis is from getValueAxis, and xLabels is
 * [{fraction, text}] with fraction in [0, 1]. children({width, height, getY}) returns the SVG of
 * the plot. The other props are ChartTouchArea's.
 */
export function ChartFrame({
  axis,
  formatTick = (tick) => formatNumber(tick, axis.decimalCount),
  xLabels,
  height,
  children,
  ...touchProps
}) {
  const colors = useColors();
  const { width: frameWidth, onLayout } = useLayoutWidth();
  const frameHeight = MARGIN.top + height + MARGIN.bottom;
  const left =
    Math.max(...axis.ticks.map((tick) => estimateTextWidth(formatTick(tick)))) + SPACE.sm;
  const width = frameWidth - left - MARGIN.right;
  const getY = (value) => getValueY(axis, value, height);

  return (
    <View onLayout={onLayout} style={{ height: frameHeight }}>
      <Svg aria-hidden width={frameWidth} height={frameHeight} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${left} ${MARGIN.top})`}>
          {axis.ticks.map((tick) => (
            <G key={tick} transform={`translate(0 ${getY(tick)})`}>
              <Line x2={width} stroke={colors.divider} />
              <Text
                {...LABEL_FONT}
                x={-SPACE.sm}
                y={LABEL_BASELINE_OFFSET}
                textAnchor="end"
                fill={colors.textMuted}
              >
                {formatTick(tick)}
              </Text>
            </G>
          ))}
          {xLabels.map(({ fraction, text }) => (
            <Text
              key={fraction}
              {...LABEL_FONT}
              x={Math.min(fraction * width, width + MARGIN.right - estimateTextWidth(text) / 2)}
              y={height + MARGIN.bottom - LABEL_BASELINE_OFFSET}
              textAnchor="middle"
              fill={colors.textMuted}
            >
              {text}
            </Text>
          ))}
          {children({ width, height, getY })}
        </G>
      </Svg>
      <View style={{ marginLeft: left }}>
        <ChartTouchArea width={width} {...touchProps}>
          <View style={{ height: frameHeight }} />
        </ChartTouchArea>
      </View>
    </View>
  );
}
