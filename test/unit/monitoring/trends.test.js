import { POINTS } from '@mastwatch/functions/domain/points';
import { buildTrend, getColumnSample, summarizeTrend } from '../../../helpers/assets/trend';
import { buildTrendPaths, getTrendAxis } from '../../../helpers/assets/trendDrawing';
import { listTimeLabels, TREND_RANGES } from '../../../helpers/assets/trendRanges';
import { getValueAxis } from '../../../helpers/charts/valueAxis';
import { normalizeSpaces, NOW_MS } from './builders';

const DAY_START_MS = Date.parse('2025-05-02T00:00:00Z');

/** values fill the 15-minute slots from 00:00 UTC, which is the middle of the last 24 hours. */
function buildSlotTrend(values, overrides) {
  const document = { start: DAY_START_MS, series: JSON.stringify({ a0: { fuel_pct: values } }) };
  const options = { assetId: 'a0', point: 'fuel_pct', range: TREND_RANGES.day, endMs: NOW_MS };
  return buildTrend([document], { ...options, ...overrides });
}

function listSegmentValues({ segments }) {
  return segments.map((samples) => samples.map((sample) => sample.value));
}

function buildSamples(values) {
  return values.map((value) => ({ value }));
}

describe('buildTrend', () => {
  test('breaks the 24-hour line at an empty slot', () => {
    expect(listSegmentValues(buildSlotTrend([50, 0, null, 48]))).toEqual([[50, 0], [48]]);
  });

  test('breaks the 7-day line only where samples are more than an hour apart', () => {
    const values = [50, null, null, null, 49, null, null, null, null, 48];

    expect(listSegmentValues(buildSlotTrend(values, { range: TREND_RANGES.week }))).toEqual([
      [50, 49],
      [48],
    ]);
  });

  test('ends on the latest reading', () => {
    const trend = buildSlotTrend([50], { latestReading: { value: 18.5, ts: NOW_MS } });

    expect(trend.samples.at(-1).value).toBe(18.5);
  });

  test('leaves out a latest reading from before the range', () => {
    const latestReading = { value: 18.5, ts: Date.parse('2025-04-30T12:00:00Z') };

    expect(buildSlotTrend([], { latestReading }).samples).toEqual([]);
  });
});

describe('getColumnSample', () => {
  test('gives the sample in the touched column', () => {
    expect(getColumnSample(buildSlotTrend([50, 49]), 48)).toEqual({
      timeMs: Date.parse('2025-05-02T00:15:00Z'),
      value: 49,
    });
  });

  test('gives null in a gap', () => {
    expect(getColumnSample(buildSlotTrend([50, null, 48]), 48).value).toBeNull();
  });
});

describe('summarizeTrend', () => {
  test.each([
    ['fuel_pct', [42, 18.5, 30], 'Low 18.5% · High 42.0%'],
    ['run_hours', [1200, 1204.5], 'From 1,200.0 h to 1,204.5 h'],
    ['run_state', [0, 0, 0, 1], 'Stopped 75% · Running 25%'],
  ])('summarises %s of %j as "%s"', (point, values, expectedSummary) => {
    expect(normalizeSpaces(summarizeTrend(buildSlotTrend(values), POINTS.generator[point]))).toBe(
      expectedSummary,
    );
  });

  test('weights a state by its duration, not by its sample count', () => {
    const trend = buildSlotTrend([0, null, null, null, 1, 1, 1, 1], { range: TREND_RANGES.week });

    expect(summarizeTrend(trend, POINTS.generator.run_state)).toBe('Stopped 50% · Running 50%');
  });
});

describe('getValueAxis', () => {
  test.each([
    [0, 42, [0, 20, 40, 60]],
    [0, 100, [0, 50, 100]],
    [0, 0, [0, 0.5, 1]],
    [-3.4, 2.4, [-4, -2, 0, 2, 4]],
    [49.9, 50.1, [49.9, 50, 50.1]],
  ])('covers [%d, %d] with the ticks %j', (minValue, maxValue, expectedTicks) => {
    expect(getValueAxis(minValue, maxValue).ticks).toEqual(expectedTicks);
  });
});

describe('getTrendAxis', () => {
  test('reaches down to a voltage threshold but not to zero', () => {
    const axis = getTrendAxis(buildSamples([53.4, 53.6]), POINTS.rectifier.dc_voltage_v, 47);

    expect(axis).toMatchObject({ min: 45, max: 55 });
  });

  test('starts a percentage at zero', () => {
    expect(getTrendAxis(buildSamples([80, 90]), POINTS.battery.soc_pct).min).toBe(0);
  });

  test('has both states of a door that never opened', () => {
    expect(getTrendAxis(buildSamples([0, 0]), POINTS.door.door_open).ticks).toEqual([0, 1]);
  });
});

describe('buildTrendPaths', () => {
  const plot = { axis: { min: 0, max: 100 }, width: 96, height: 100 };

  test('starts a new subpath after a gap', () => {
    const { line } = buildTrendPaths(buildSlotTrend([80, 70, null, 60]), plot);

    expect(line).toBe('M48 20L48 20L49 30M51 40L51 40');
  });

  test('holds each value of a stepped line until the next sample', () => {
    const { line } = buildTrendPaths(buildSlotTrend([0, 100]), { ...plot, isStepped: true });

    expect(line).toBe('M48 100H48V100H49V0');
  });
});

describe('listTimeLabels', () => {
  test('labels every sixth hour of the organisation’s zone', () => {
    expect(listTimeLabels(TREND_RANGES.day, NOW_MS, 'Africa/Nairobi')).toEqual([
      { fraction: 0.125, text: '18:00' },
      { fraction: 0.375, text: '00:00' },
      { fraction: 0.625, text: '06:00' },
      { fraction: 0.875, text: '12:00' },
    ]);
  });

  test('labels the Mondays of 30 days', () => {
    const labels = listTimeLabels(TREND_RANGES.month, NOW_MS, 'Africa/Nairobi');

    expect(labels.map((label) => label.text)).toEqual(['7 Apr', '14 Apr', '21 Apr', '28 Apr']);
  });
});
