import { Circle, G, Path, Rect } from 'react-native-svg';
import { layOutBars } from '../../helpers/energy/chartLayout';
import { getSourceFill } from '../../helpers/energy/figures';
import { useColors } from '../../hooks/useColors';
import { DISABLED_OPACITY, SPACE } from '../../theme/tokens';

const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_SHARE = 0.66;
const SEGMENT_GAP = 1.5;
const MAX_MARKER_COUNT = 14;
const DOTTED = [0.1, 5];
const LINE_PROPS = {
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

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
          fill={colors[getSourceFill(source)]}
        />
      ))}
    </G>
  );
}

/** The outline in the card's colour keeps the line readable on top of the bars. */
function ConsumptionLine({ path }) {
  const colors = useColors();
  return (
    <>
      <Path {...LINE_PROPS} d={path} stroke={colors.surface} strokeWidth={4} />
      <Path {...LINE_PROPS} d={path} stroke={colors.text} />
    </>
  );
}

/** Draws generation by source, the previous period and consumption in ChartFrame's plot. */
export function EnergyPlot({ bars, plot, selectedIndex }) {
  const colors = useColors();
  const { columns, slotWidth, consumedPath, previousPath } = layOutBars(bars, plot);
  const selectedColumn = columns[selectedIndex];
  const markers = columns
    .filter((column) => columns.length <= MAX_MARKER_COUNT || column === selectedColumn)
    .flatMap((column) => column.consumedPoint ?? []);

  return (
    <>
      {selectedColumn ? (
        <Rect
          x={selectedColumn.x - slotWidth / 2}
          y={-SPACE.xs}
          width={slotWidth}
          height={plot.height + 2 * SPACE.xs}
          rx={Math.min(slotWidth / 3, SPACE.sm)}
          fill={colors.surfaceRaised}
        />
      ) : null}
      <Path {...LINE_PROPS} d={previousPath} stroke={colors.textMuted} strokeDasharray={DOTTED} />
      {columns.map((column, index) => (
        <StackedBar
          key={index}
          column={column}
          barWidth={Math.min(slotWidth * BAR_WIDTH_SHARE, MAX_BAR_WIDTH)}
          isDimmed={selectedColumn && column !== selectedColumn}
        />
      ))}
      <ConsumptionLine path={consumedPath} />
      {markers.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={3.8}
          fill={colors.text}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
}
