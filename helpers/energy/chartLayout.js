/** Positions the parts of the energy chart, in points from its top left corner. */
import { ENERGY_SOURCES } from '@mastwatch/functions/domain/energy/series';
import { clamp, range } from 'es-toolkit';
import { formatNumber } from '../formatNumbers';
import { getEnergyUnit } from './figures';

export const CHART_HEIGHT = 190;
export const PLOT = { left: 36, top: 26, bottom: 168 };

const MAX_TICK_INTERVALS = 4;
const MAX_BAR_WIDTH = 28;
const LABEL_CHARACTER_WIDTH = 10;
const LABEL_STEPS = [1, 2, 3, 6, 7, 14];
const MIN_AXIS_KWH = 0.4;

/** Returns the smallest of 1, 2 or 5 times a power of ten that covers maxValue in few intervals. */
function getTickStep(maxValue) {
  const minStep = maxValue / MAX_TICK_INTERVALS;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return [1, 2, 5, 10].map((factor) => factor * magnitude).find((step) => step >= minStep);
}

function createValueAxis(bars) {
  const maxKwh = Math.max(
    MIN_AXIS_KWH,
    ...bars.flatMap(({ totals, previousTotals }) => [
      totals?.generatedKwh ?? 0,
      totals?.consumedKwh ?? 0,
      previousTotals?.generatedKwh ?? 0,
    ]),
  );
  const { unit, unitKwh } = getEnergyUnit(maxKwh);
  const stepKwh = getTickStep(maxKwh);
  const intervalCount = Math.ceil(maxKwh / stepKwh);
  const getY = (kwh) => PLOT.bottom - ((PLOT.bottom - PLOT.top) * kwh) / (stepKwh * intervalCount);
  const ticks = range(intervalCount + 1).map((index) => ({
    y: getY(index * stepKwh),
    label: formatNumber((index * stepKwh) / unitKwh, stepKwh < 1 && index > 0 ? 1 : 0),
  }));
  return { unit, ticks, getY };
}

function stackSegments(totals, getY) {
  let stackedKwh = 0;
  return ENERGY_SOURCES.filter((source) => totals?.generatedKwhBySource[source] > 0).map(
    (source) => {
      const bottom = getY(stackedKwh);
      stackedKwh += totals.generatedKwhBySource[source];
      return { source, y: getY(stackedKwh), height: bottom - getY(stackedKwh) };
    },
  );
}

/** Returns an SVG path through points, broken at each null. A lone point is drawn as a dot. */
function buildLinePath(points) {
  const commands = points.map((point, index) => {
    if (point === null) return '';
    return points[index - 1] ? `L${point.x} ${point.y}` : `M${point.x} ${point.y}h0.1`;
  });
  return commands.join('');
}

export function layOutChart(bars, width) {
  const { unit, ticks, getY } = createValueAxis(bars);
  const slotWidth = (width - PLOT.left) / bars.length;
  const getX = (index) => PLOT.left + (index + 0.5) * slotWidth;
  const listPoints = (getKwh) =>
    bars
      .map(getKwh)
      .map((kwh, index) => (kwh === undefined ? null : { x: getX(index), y: getY(kwh) }));

  const labelWidth = bars[0].axisLabel.length * LABEL_CHARACTER_WIDTH;
  const labelStep = LABEL_STEPS.find((step) => step * slotWidth >= labelWidth) ?? bars.length;
  const hasLabel = (index) => index % labelStep === 0 && getX(index) + labelWidth / 3 <= width;
  const consumedPoints = listPoints((bar) => bar.totals?.consumedKwh);

  return {
    unit,
    ticks,
    slotWidth,
    barWidth: Math.min(slotWidth * 0.66, MAX_BAR_WIDTH),
    columns: bars.map((bar, index) => ({
      x: getX(index),
      axisLabel: hasLabel(index) ? bar.axisLabel : null,
      segments: stackSegments(bar.totals, getY),
      consumedY: consumedPoints[index]?.y ?? null,
    })),
    consumedPath: buildLinePath(consumedPoints),
    previousPath: buildLinePath(listPoints((bar) => bar.previousTotals?.generatedKwh)),
    getIndexAt: (x) => clamp(Math.floor((x - PLOT.left) / slotWidth), 0, bars.length - 1),
  };
}
