import {
  getTrendSlotStartMs,
  listTrendSamples,
  TREND_SLOT_MS,
} from '@mastwatch/functions/domain/trends';
import { groupBy, round, sumBy } from 'es-toolkit';
import { joinDetails } from '../text';
import { formatReading } from './formatReadings';

function splitAtGaps(samples, maxGapMs) {
  const segments = [];
  samples.forEach((sample, index) => {
    if (index === 0 || sample.timeMs - samples[index - 1].timeMs > maxGapMs) segments.push([]);
    segments.at(-1).push(sample);
  });
  return segments;
}

/**
 * Returns {range, startMs, endMs, samples, segments} for one point. A sample is {timeMs, value}, at
 * the start of its slot, and a segment is a run of samples without a gap. latestReading replaces the
 * sample of its slot and adds its ts, so that the line ends on the value that the gauge shows.
 */
export function buildTrend(trendDocuments, { assetId, point, range, endMs, latestReading }) {
  const startMs = endMs - range.durationMs;
  const latestSlotMs = latestReading && getTrendSlotStartMs(latestReading.ts);
  const samples = listTrendSamples(trendDocuments, {
    assetId,
    point,
    startMs: startMs + TREND_SLOT_MS,
    endMs,
  })
    .map((sample) =>
      sample.timeMs === latestSlotMs
        ? { ...sample, value: latestReading.value, ts: latestReading.ts }
        : sample,
    )
    .filter((sample) => sample.value !== null);
  return { range, startMs, endMs, samples, segments: splitAtGaps(samples, range.maxGapMs) };
}

export function countColumns({ range }) {
  return range.durationMs / range.columnMs;
}

/** Returns the last sample in a touch column, or {timeMs, value: null} in a gap. */
export function getColumnSample({ range, startMs, samples }, columnIndex) {
  const columnEndMs = startMs + (columnIndex + 1) * range.columnMs;
  const columnSamples = samples.filter(
    ({ timeMs }) => timeMs > columnEndMs - range.columnMs && timeMs <= columnEndMs,
  );
  return columnSamples.at(-1) ?? { timeMs: getTrendSlotStartMs(columnEndMs), value: null };
}

/** Weights each sample by the time until the next, because a gateway's interval can change. */
function formatStateShares(segments, { stateLabels }) {
  const spans = segments.flatMap((samples) =>
    samples.map(({ timeMs, value }, index) => ({
      value,
      durationMs: (samples[index + 1]?.timeMs ?? timeMs + TREND_SLOT_MS) - timeMs,
    })),
  );
  const sumDurations = (someSpans) => sumBy(someSpans, (span) => span.durationMs);
  return Object.entries(groupBy(spans, (span) => span.value)).map(([state, stateSpans]) => {
    const percent = (100 * sumDurations(stateSpans)) / sumDurations(spans);
    return `${stateLabels[state]} ${round(percent, 1)}%`;
  });
}

/** Summarises a trend with samples: each state's share, a counter's ends, or a measurement's spread. */
export function summarizeTrend({ samples, segments }, definition) {
  if (definition.kind === 'enumeration') {
    return joinDetails(...formatStateShares(segments, definition));
  }
  const values = samples.map((sample) => sample.value);
  const formatValue = (value) => formatReading(definition, { value });
  if (definition.kind === 'counter') {
    return `From ${formatValue(values[0])} to ${formatValue(values.at(-1))}`;
  }
  return joinDetails(
    `Low ${formatValue(Math.min(...values))}`,
    `High ${formatValue(Math.max(...values))}`,
  );
}
