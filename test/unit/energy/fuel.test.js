import { getFuelEstimate } from '@mastwatch/functions/domain/energy/fuelEstimate';
import { range } from 'es-toolkit';
import { GENERATOR, listMessages, replayMessages } from './replayMessages.js';

const RUNNING = { run_state: 1 };
const STOPPED = { run_state: 0 };
const HOURLY = { stepMinutes: 60 };

function listLevels(levels, otherValues) {
  return listMessages('fuel_pct', levels, otherValues);
}

function replayLevels(levels, otherValues, options) {
  return replayMessages(GENERATOR, listLevels(levels, otherValues), options);
}

describe('fuel used', () => {
  test('counts the falls on both sides of a refill', () => {
    expect(replayLevels([50, 40, 90, 80, 80], RUNNING, HOURLY).totals.fuelLitres).toBe(40);
  });

  test.each([
    ['does not count sensor noise', [80, 78, 80, 78, 80], {}, 0],
    ['does not count a fall of exactly 3 points', [64.4, 61.4, 61.4], {}, 0],
    ['does not count an outlier', [80, 0, 80], {}, 0],
    ['does not count repeated outliers', [80, 0, 80, 0, 80, 100, 80], RUNNING, 0],
    ['does not count a fall with the engine stopped', [80, 70, 70], STOPPED, 0],
    ['counts a fall without a run_state', [80, 70, 70], {}, 20],
  ])('%s', (_, levels, otherValues, expectedLitres) => {
    expect(replayLevels(levels, otherValues).totals.fuelLitres).toBe(expectedLitres);
  });

  test('counts a slow burn, less at most the 6 L not yet recorded', () => {
    const levels = range(289).map((index) => 80 - index * 0.05);

    const { fuelLitres } = replayLevels(levels, RUNNING).totals;

    expect(fuelLitres).toBeGreaterThanOrEqual(22.8);
    expect(fuelLitres).toBeLessThanOrEqual(28.8);
  });

  test('counts only the running part of a fall that continues after a stop', () => {
    const messages = [...listLevels([80, 78], RUNNING), ...listLevels([78, 60, 60], STOPPED)];

    expect(replayMessages(GENERATOR, messages).totals.fuelLitres).toBe(4);
  });

  test('counts the burn that a refill finds unrecorded', () => {
    expect(replayLevels([50, 48, 90, 90], RUNNING).totals.fuelLitres).toBe(4);
  });

  test('counts a fall across a gap in which the run hours rose', () => {
    const messages = [
      { ...STOPPED, fuel_pct: 80, run_hours: 100 },
      { ...STOPPED, fuel_pct: 70, run_hours: 105, delayMinutes: 600 },
      { ...STOPPED, fuel_pct: 70, run_hours: 105 },
    ];

    expect(replayMessages(GENERATOR, messages).totals.fuelLitres).toBe(20);
  });

  test('prefers fuel_used_l to the level', () => {
    const messages = [
      { fuel_pct: 80, fuel_used_l: 500 },
      { fuel_pct: 70, fuel_used_l: 518 },
      { fuel_pct: 70, fuel_used_l: 518 },
    ];

    expect(replayMessages(GENERATOR, messages, HOURLY).totals.fuelLitres).toBe(18);
  });

  test('takes a corrected sample in place of the one with the same time', () => {
    const messages = [...listLevels([80, 70]), { fuel_pct: 74, delayMinutes: 0 }, { fuel_pct: 74 }];

    expect(replayMessages(GENERATOR, messages).totals.fuelLitres).toBe(12);
  });
});

describe('refills', () => {
  test('records one refill with its litres', () => {
    const { fuelEvents } = replayLevels([50, 40, 90, 80, 80], RUNNING, HOURLY);

    expect(fuelEvents).toMatchObject([{ type: 'refill', fromPct: 40, toPct: 90, litres: 100 }]);
  });

  test('joins consecutive rises', () => {
    const { fuelEvents } = replayLevels([20, 40, 60, 90, 90], STOPPED);

    expect(fuelEvents).toMatchObject([{ type: 'refill', litres: 140 }]);
  });

  test('separates rises that are hours apart', () => {
    const { fuelEvents } = replayLevels([20, 40, 40, 40, 90, 90], STOPPED, HOURLY);

    expect(fuelEvents).toMatchObject([{ litres: 40 }, { litres: 100 }]);
  });

  test('records no event for an outlier', () => {
    expect(replayLevels([80, 0, 80, 80], STOPPED).fuelEvents).toEqual([]);
  });

  test('has no litres without a tank size', () => {
    const generator = { ...GENERATOR, tankLitres: null };

    const { fuelEvents } = replayMessages(generator, listLevels([40, 90, 90]));

    expect(fuelEvents).toMatchObject([{ fromPct: 40, toPct: 90, litres: null }]);
  });
});

describe('suspected losses', () => {
  test.each([
    ['raises at the third sample 5 points under the highest level', [80, 75, 75, 75], 1],
    ['raises exactly 5 points under a decimal level', [64.1, 59.1, 59.1, 59.1], 1],
    ['does not raise at the second sample', [80, 75, 75], 0],
    ['does not raise less than 5 points under', [80, 75.1, 75.1, 75.1], 0],
    ['raises at the third sample of a tank that is still draining', [80, 74, 68, 62], 1],
    ['raises for a slow leak', [80, 79, 78, 77, 76, 75, 75, 74], 1],
    ['raises once for a level that stays low', [80, 74, 68, 62, 62, 62, 62, 62], 1],
    ['raises again for a further loss', [80, 70, 70, 70, 60, 60, 60], 2],
    ['skips an outlier among the low samples', [80, 70, 70, 100, 70], 1],
    ['measures from the level after a refill', [40, 90, 90, 80, 80, 80], 1],
  ])('%s', (_, levels, expectedCount) => {
    expect(replayLevels(levels, STOPPED).alarmCount).toBe(expectedCount);
  });

  test('records a continuing loss as one event', () => {
    const { fuelEvents } = replayLevels([80, 74, 68, 62, 62], STOPPED);

    expect(fuelEvents).toMatchObject([{ type: 'loss', fromPct: 80, toPct: 62, litres: 36 }]);
  });

  test('does not raise for the fuel burnt before the engine stopped', () => {
    const messages = [...listLevels([80], RUNNING), ...listLevels([70, 70, 70, 70], STOPPED)];

    expect(replayMessages(GENERATOR, messages).alarmCount).toBe(0);
  });

  test('does not raise once the run_state is stale', () => {
    const messages = [...listLevels([80], STOPPED), ...listLevels([80, 80, 80, 70, 70, 70])];

    expect(replayMessages(GENERATOR, messages).alarmCount).toBe(0);
  });
});

describe('getFuelEstimate', () => {
  /** Runs 6 hours a day, and reports the counters once a day. */
  function buildReadings(dailyLitres) {
    let usedLitres = 0;
    const messages = [0, ...dailyLitres].map((litres, day) => {
      usedLitres += litres;
      return { fuel_used_l: usedLitres, run_hours: day * 6 };
    });
    const options = { stepMinutes: 24 * 60, start: '2025-05-02T12:00:00Z' };
    const { fuelUsage } = replayMessages(GENERATOR, messages, options);
    return { fuelUsage, points: { [GENERATOR.id]: { fuel_pct: { value: 60 } } } };
  }

  test('divides the litres left by the use per run hour and per day', () => {
    expect(getFuelEstimate(GENERATOR, buildReadings([24, 24]))).toEqual({
      fuelPct: 60,
      litresLeft: 120,
      litresToFill: 80,
      litresPerRunHour: 4,
      litresPerDay: 24,
      hoursLeft: 30,
      daysUntilRefuelling: 5,
    });
  });

  test('uses only the last 7 days', () => {
    const readings = buildReadings([100, 100, ...Array(8).fill(12)]);

    expect(getFuelEstimate(GENERATOR, readings).litresPerDay).toBe(12);
  });

  test('counts idle days in the daily use of a tank that reports only its level', () => {
    const { fuelUsage } = replayLevels([80, 80, 60, 60, 60], {}, { stepMinutes: 24 * 60 });

    expect(getFuelEstimate(GENERATOR, { fuelUsage, points: {} }).litresPerDay).toBe(10);
  });

  test('gives no durations for a generator that has used no fuel', () => {
    expect(getFuelEstimate(GENERATOR, buildReadings([0]))).toMatchObject({
      litresLeft: 120,
      hoursLeft: null,
      daysUntilRefuelling: null,
    });
  });

  test('gives no litres without a tank size', () => {
    const estimate = getFuelEstimate({ ...GENERATOR, tankLitres: null }, buildReadings([24]));

    expect(estimate).toMatchObject({ fuelPct: 60, litresLeft: null, hoursLeft: null });
  });

  test('gives no figure for a site that has never reported', () => {
    expect(new Set(Object.values(getFuelEstimate(GENERATOR, null)))).toEqual(new Set([null]));
  });
});
