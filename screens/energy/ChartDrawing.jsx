import { Circle, G, Line, Path, Rect, Svg, Text } from 'react-native-svg';
import { CHART_HEIGHT, PLOT } from '../../helpers/energy/chartLayout';
import { useColors } from '../../hooks/useColors';
import { DISABLED_OPACITY, FONTS, TYPE } from '../../theme/tokens';

const MAX_MARKER_COUNT = 14;
const SEGMENT_GAP = 1.5;
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

function AxisText(props) {
  const fill = useColors().textMuted;
  return <Text {...props} fill={fill} fontFamily={FONTS.medium} fontSize={TYPE.small.fontSize} />;
}

function StackedBar({ column, barWidth, isDimmed }) {
  const colors = useColors();
  return (
    <G opacity={isDimmed ? DISABLED_OPACITY : 1}>
      {column.segments.map(({ source, y, height }) => (
        <Rect
          key={source}
          x={column.x - barWidth / 2}
          y={y}
          width={barWidth}
          height={Math.max(height - SEGMENT_GAP, height / 2)}
          rx={Math.min(barWidth / 4, height / 4, 3)}
          fill={colors[source]}
        />
      ))}
    </G>
  );
}

/** Draws layout, from layOutChart: stacked generation, the previous period and consumption. */
export function ChartDrawing({ layout, width, selectedIndex }) {
  const colors = useColors();
  const { columns, slotWidth, barWidth, consumedPath, previousPath } = layout;
  const selectedColumn = columns[selectedIndex];
  const markedColumns = columns.filter(
    (column) =>
      column.consumedY !== null &&
      (columns.length <= MAX_MARKER_COUNT || column === selectedColumn),
  );

  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      <AxisText x={0} y={PLOT.top - 15}>
        {layout.unit}
      </AxisText>
      {layout.ticks.map(({ y, label }) => (
        <G key={label}>
          <Line x1={PLOT.left} x2={width} y1={y} y2={y} stroke={colors.divider} />
          <AxisText x={0} y={y + 4}>
            {label}
          </AxisText>
        </G>
      ))}
      {selectedColumn ? (
        <Rect
          x={selectedColumn.x - slotWidth / 2}
          y={PLOT.top - 8}
          width={slotWidth}
          height={PLOT.bottom - PLOT.top + 12}
          rx={Math.min(slotWidth / 3, 8)}
          fill={colors.surfaceRaised}
        />
      ) : null}
      {columns.map((column, index) => (
        <G key={index}>
          <StackedBar
            column={column}
            barWidth={barWidth}
            isDimmed={selectedColumn && column !== selectedColumn}
          />
          {column.axisLabel ? (
            <AxisText x={column.x} y={CHART_HEIGHT - 4} textAnchor="middle">
              {column.axisLabel}
            </AxisText>
          ) : null}
        </G>
      ))}
      <Path
        {...LINE_PROPS}
        d={previousPath}
        stroke={colors.surface}
        strokeWidth={4}
        strokeDasharray={[0.1, 5]}
      />
      <Path
        {...LINE_PROPS}
        d={previousPath}
        stroke={colors.textMuted}
        strokeWidth={2.2}
        strokeDasharray={[0.1, 5]}
      />
      <Path {...LINE_PROPS} d={consumedPath} stroke={colors.surface} strokeWidth={4.5} />
      <Path {...LINE_PROPS} d={consumedPath} stroke={colors.text} strokeWidth={2} />
      {markedColumns.map(({ x, consumedY }) => (
        <Circle
          key={x}
          cx={x}
          cy={consumedY}
          r={3.8}
          fill={colors.text}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
