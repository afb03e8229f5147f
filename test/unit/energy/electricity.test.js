import { range } from 'es-toolkit';
import {
  BATTERY,
  GENERATOR,
  GRID_METER,
  listMessages,
  RECTIFIER,
  replayMessages,
} from './replayMessages.js';

function repeatMessage(count, message) {
  return Array(count).fill(message);
}

describe('energy counters', () => {
  test.each([
    ['takes the first sample as the baseline', [5000], 0],
    ['ignores a glitch to zero', [5000, 0, 5001], 1],
    ['ignores a glitch to zero that lasts several samples', [5000, 0, 0, 0, 5001], 1],
    ['ignores a spike', [100, 99999, 101], 1],
    ['counts the energy since a reset', [655, 655.3, 0.2, 0.7], 1],
    ['does not count the reading of a replacement meter', [100, 8000, 8001], 1],
    ['does not count the recovery from a small fall', [100, 99.5, 100, 101], 1],
    ['counts a rise at the plausibility limit', [100, 104.3], 4.3],
    ['does not count a rise over the plausibility limit', [100, 104.4], 0],
  ])('%s', (_, values, expectedKwh) => {
    const { totals } = replayMessages(GRID_METER, listMessages('energy_kwh', values));

    expect(totals.generatedKwh).toBe(expectedKwh);
  });

  test('counts a sample that is delivered twice once', () => {
    const messages = [
      { energy_kwh: 100 },
      { energy_kwh: 101 },
      { energy_kwh: 101, delayMinutes: 0 },
    ];

    expect(replayMessages(GRID_METER, messages).totals.generatedKwh).toBe(1);
  });

  test('counts a whole-kWh counter that is sampled each minute', () => {
    const values = range(1441).map((minute) => Math.floor(minute / 30));

    const { totals } = replayMessages(GRID_METER, listMessages('energy_kwh', values), {
      stepMinutes: 1,
    });

    expect(totals.generatedKwh).toBe(48);
  });

  test('assumes 100 kW for an asset without a rating', () => {
    const meter = { ...GRID_METER, ratedValue: null };

    expect(replayMessages(meter, listMessages('energy_kwh', [0, 17])).totals.generatedKwh).toBe(17);
  });

  test('spreads a rise across a gap evenly over its days', () => {
    const messages = [{ energy_kwh: 100 }, { energy_kwh: 136, delayMinutes: 36 * 60 }];

    expect(replayMessages(GRID_METER, messages).totalsByDate).toMatchObject({
      '2025-05-02': { generatedKwh: 24 },
      '2025-05-03': { generatedKwh: 12 },
    });
  });

  test('keeps all of a rise across a year within the last 90 days', () => {
    const messages = [{ energy_kwh: 0 }, { energy_kwh: 9000, delayMinutes: 365 * 24 * 60 }];

    const { totals, totalsByDate } = replayMessages(GRID_METER, messages);

    expect([totals.generatedKwh, Object.keys(totalsByDate).length]).toEqual([9000, 90]);
  });
});

describe('power integration', () => {
  test('does not integrate across a gap', () => {
    const messages = [{ power_kw: 0 }, { power_kw: 12, delayMinutes: 600 }, { power_kw: 12 }];

    expect(replayMessages(GENERATOR, messages).totals.generatedKwh).toBe(1);
  });

  test('prefers the counter to power', () => {
    const messages = listMessages('energy_kwh', [100, 100.5, 101], { power_kw: 12 });

    expect(replayMessages(GRID_METER, messages).totals.generatedKwh).toBe(1);
  });

  test('waits 30 minutes for a silent counter', () => {
    const messages = [{ energy_kwh: 100, power_kw: 12 }, ...repeatMessage(6, { power_kw: 12 })];

    expect(replayMessages(GRID_METER, messages).totals.generatedKwh).toBe(0);
  });

  test('integrates all power since the last counter sample once the counter times out', () => {
    const messages = [{ energy_kwh: 100, power_kw: 12 }, ...repeatMessage(7, { power_kw: 12 })];

    expect(replayMessages(GRID_METER, messages).totals.generatedKwh).toBe(7);
  });

  test.each([
    ['subtracts integrated energy from the next rise', 110, 10],
    ['subtracts no more than the next rise', 102, 8],
  ])('%s', (_, counterKwh, expectedKwh) => {
    const messages = [
      { energy_kwh: 100, power_kw: 12 },
      ...repeatMessage(8, { power_kw: 12 }),
      { energy_kwh: counterKwh, power_kw: 12 },
    ];

    expect(replayMessages(GRID_METER, messages).totals.generatedKwh).toBe(expectedKwh);
  });

  test.each([
    ['counts battery discharge', -6, 0.5],
    ['does not count battery charging', 6, 0],
  ])('%s', (_, powerKw, expectedKwh) => {
    const { totals } = replayMessages(BATTERY, repeatMessage(2, { power_kw: powerKw }));

    expect(totals.generatedKwhBySource.battery).toBe(expectedKwh);
  });

  test('counts rectifier load as consumption only', () => {
    const { totals } = replayMessages(RECTIFIER, repeatMessage(2, { load_power_kw: 6 }));

    expect(totals).toMatchObject({ consumedKwh: 0.5, generatedKwh: 0, renewablePct: null });
  });
});

describe('local days', () => {
  test.each([
    ['Europe/Helsinki', '2025-03-29T00:00:00Z', '2025-03-30', 23],
    ['Europe/Oslo', '2022-10-29T00:00:00Z', '2022-10-30', 25],
    ['America/Santiago', '2024-09-07T00:00:00Z', '2024-09-08', 23],
    ['Australia/Lord_Howe', '2024-10-05T00:00:00Z', '2024-10-06', 23.5],
    ['Asia/Kolkata', '2025-05-01T00:00:00Z', '2025-05-02', 24],
  ])('a steady 1 kW in %s from %s gives %s %d kWh', (timeZone, start, date, expectedKwh) => {
    const messages = repeatMessage(3 * 288, { power_kw: 1 });

    const { totalsByDate } = replayMessages(GRID_METER, messages, { start, timeZone });

    expect(totalsByDate[date].generatedKwh).toBe(expectedKwh);
  });

  test('puts 21:05Z on 2 May on 3 May in Nairobi', () => {
    const options = { start: '2025-05-02T21:00:00Z', timeZone: 'Africa/Nairobi' };

    const { totalsByDate } = replayMessages(
      GRID_METER,
      listMessages('energy_kwh', [1, 2]),
      options,
    );

    expect(Object.keys(totalsByDate)).toEqual(['2025-05-03']);
  });
});

describe('run hours', () => {
  test.each([
    ['come from the counter first', listMessages('run_hours', [10, 10.1], { run_state: 1 }), 0.1],
    ['ignore a counter rise faster than time', listMessages('run_hours', [10, 12]), 0],
    ['come from run_state without a counter', listMessages('run_state', [0, 1, 1, 0, 0]), 0.5],
    ['include cooling down', listMessages('run_state', [1, 3, 0]), 0.5],
    ['come from output without a run_state', listMessages('power_kw', [0, 8, 0, 0]), 0.25],
    ['do not span a gap', [{ run_state: 1 }, { run_state: 1, delayMinutes: 31 }], 0],
  ])('%s', (_, messages, expectedHours) => {
    const { totals } = replayMessages(GENERATOR, messages, { stepMinutes: 15 });

    expect(totals.runHours).toBe(expectedHours);
  });
});
