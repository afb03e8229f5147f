/** Positions the parts of the energy chart, in points from the top left corner of its plot. */
import { ENERGY_SOURCES } from '@mastwatch/functions/domain/energy/series';
import { sumBy } from 'es-toolkit';

const MAX_LABEL_CHARACTERS = 30;
const LABEL_STEPS = [1, 2, 3, 6, 7, 14];

/** Returns the highest kWh figure that the chart draws for bars. */
export function getPeakKwh(bars) {
  return Math.max(
    ...bars.flatMap(({ totals, previousTotals }) => [
      totals?.generatedKwh ?? 0,
      totals?.consumedKwh ?? 0,
      previousTotals?.generatedKwh ?? 0,
    ]),
  );
}

/** Lists as many evenly spaced axis labels as fit on a small phone. */
export function listAxisLabels(bars) {
  const labels = bars.map((bar, index) => ({
    fraction: (index + 0.5) / bars.length,
    text: bar.axisLabel,
  }));
  return LABEL_STEPS.map((step) => labels.filter((_, index) => index % step === 0)).find(
    (candidates) => sumBy(candidates, ({ text }) => text.length) <= MAX_LABEL_CHARACTERS,
  );
}

function stackSegments(totals, getY) {
  const sources = ENERGY_SOURCES.filter((source) => totals?.generatedKwhBySource[source] > 0);
  let stackedKwh = 0;
  return sources.map((source) => {
    const bottom = getY(stackedKwh);
    stackedKwh += totals.generatedKwhBySource[source];
    return { source, y: getY(stackedKwh), height: bottom - getY(stackedKwh) };
  });
}

/** Returns an SVG path through points, broken at each null. A lone point is drawn as a dot. */
function buildLinePath(points) {
  const commands = points.map((point, index) => {
    if (point === null) return '';
    return points[index - 1] ? `L${point.x} ${point.y}` : `M${point.x} ${point.y}h0.1`;
  });
  return commands.join('');
}

export function layOutBars(bars, { width, getY }) {
  const slotWidth = width / bars.length;
  const columns = bars.map(({ totals, previousTotals }, index) => {
    const x = (index + 0.5) * slotWidth;
    return {
      x,
      segments: stackSegments(totals, getY),
      consumedPoint: totals && { x, y: getY(totals.consumedKwh) },
      previousPoint: previousTotals && { x, y: getY(previousTotals.generatedKwh) },
    };
  });
  return {
    slotWidth,
    columns,
    consumedPath: buildLinePath(columns.map((column) => column.consumedPoint)),
    previousPath: buildLinePath(columns.map((column) => column.previousPoint)),
  };
}
