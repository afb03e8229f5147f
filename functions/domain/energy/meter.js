/**
 * A meter measures one quantity of one asset. It prefers the asset's counter, and falls back on
 * estimates: integrated power, integrated run state or falls in fuel level. Rises and estimates
 * are spans: {startMs, endMs, value}.
 */
import { sumBy } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../time.js';
import { applyCounterSample } from './counter.js';

const COUNTER_TIMEOUT_MS = 30 * MINUTE_MS;
const MAX_INTEGRATION_GAP_MS = 30 * MINUTE_MS;

export const INITIAL_METER = { counter: null, pendingEstimate: null, estimatedTotal: 0 };

/** Lists the span of hourlyRate from startMs to endMs; none when that time is empty or a gap. */
export function integrateRate(hourlyRate, startMs, endMs) {
  const durationMs = endMs - startMs;
  if (durationMs <= 0 || durationMs > MAX_INTEGRATION_GAP_MS) return [];
  return [{ startMs, endMs, value: (hourlyRate * durationMs) / HOUR_MS }];
}

function mergeSpans(spans) {
  if (spans.length === 0) return null;
  const value = sumBy(spans, (span) => span.value);
  return { startMs: spans[0].startMs, endMs: spans.at(-1).endMs, value };
}

/**
 * Returns the next meter and the spans to add to the figures. counterValue is undefined when the
 * message has no counter sample. Estimates stay pending until the counter times out; those that
 * were added are then subtracted from its next rise.
 */
export function applyMeterSample(meter, { counterValue, estimates, ts, getLimit }) {
  const { counter, rise } =
    counterValue === undefined
      ? { counter: meter.counter, rise: null }
      : applyCounterSample(meter.counter, { value: counterValue, ts }, getLimit);

  if (meter.counter === null) return { meter: { ...meter, counter }, spans: estimates };

  if (rise !== null) {
    const estimatedTotal = rise.value > 0 ? 0 : meter.estimatedTotal;
    return {
      meter: { counter, pendingEstimate: null, estimatedTotal },
      spans: [{ ...rise, value: Math.max(rise.value - meter.estimatedTotal, 0) }],
    };
  }

  const spans = meter.pendingEstimate ? [meter.pendingEstimate, ...estimates] : estimates;
  if (ts - counter.sampledMs <= COUNTER_TIMEOUT_MS) {
    return { meter: { ...meter, counter, pendingEstimate: mergeSpans(spans) }, spans: [] };
  }
  const estimatedTotal = meter.estimatedTotal + sumBy(spans, (span) => span.value);
  return { meter: { counter, pendingEstimate: null, estimatedTotal }, spans };
}
