import { range, round } from 'es-toolkit';

const TARGET_STEP_COUNT = 3;
const STEP_MANTISSAS = [1, 2, 5, 10];

function getRoundStep(span) {
  const roughStep = span / TARGET_STEP_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  return magnitude * STEP_MANTISSAS.find((mantissa) => mantissa * magnitude >= roughStep);
}

/** Returns {min, max, ticks, decimalCount}: an axis of round numbers that covers [minValue, maxValue]. */
export function getValueAxis(minValue, maxValue) {
  const upperValue = maxValue > minValue ? maxValue : minValue + 1;
  const step = getRoundStep(upperValue - minValue);
  const decimalCount = Math.max(-Math.floor(Math.log10(step)), 0);
  const countSteps = (value) => round(value / step, 6);
  const ticks = range(Math.floor(countSteps(minValue)), Math.ceil(countSteps(upperValue)) + 1).map(
    (stepCount) => round(stepCount * step, decimalCount),
  );
  return { min: ticks[0], max: ticks.at(-1), ticks, decimalCount };
}

/** Returns the distance of value from the top of a plot of height that spans axis. */
export function getValueY(axis, value, height) {
  return (height * (axis.max - value)) / (axis.max - axis.min);
}
