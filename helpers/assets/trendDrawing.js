import { clamp, range, round } from 'es-toolkit';
import { getValueAxis, getValueY } from '../charts/valueAxis';

/** An axis in one of these units includes zero, so that the line's height shows the amount. */
const ZERO_BASED_UNITS = ['%', 'kW', 'A'];

/** Returns the axis that covers samples and thresholdValue, which may be undefined. */
export function getTrendAxis(samples, definition, thresholdValue) {
  const values = samples.map((sample) => sample.value);
  if (definition.kind === 'enumeration') {
    const max = Math.max(1, ...values);
    return { min: 0, max, ticks: range(max + 1), decimalCount: 0 };
  }
  if (thresholdValue !== undefined) values.push(thresholdValue);
  if (ZERO_BASED_UNITS.includes(definition.unit)) values.push(0);
  return getValueAxis(Math.min(...values), Math.max(...values));
}

export function getTimeX({ startMs, endMs }, timeMs, width) {
  return (width * (timeMs - startMs)) / (endMs - startMs);
}

/**
 * Returns the SVG paths {line, area} of trend. A stepped line holds each value until the next
 * sample. Each segment starts with a stroke of no length, so that a lone sample shows as a dot.
 */
export function buildTrendPaths(trend, { axis, width, height, isStepped }) {
  const getY = (value) => round(getValueY(axis, value, height), 1);
  const baselineY = getY(clamp(0, axis.min, axis.max));
  const paths = trend.segments.map((samples) => {
    const points = samples.map(({ timeMs, value }) => ({
      x: round(getTimeX(trend, timeMs, width), 1),
      y: getY(value),
    }));
    const strokes = points.map(({ x, y }) => (isStepped ? `H${x}V${y}` : `L${x} ${y}`));
    const line = `M${points[0].x} ${points[0].y}${strokes.join('')}`;
    return { line, area: `${line}V${baselineY}H${points[0].x}Z` };
  });
  return {
    line: paths.map(({ line }) => line).join(''),
    area: paths.map(({ area }) => area).join(''),
  };
}
