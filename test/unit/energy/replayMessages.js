import { spreadOverDays } from '@mastwatch/functions/domain/energy/intervals';
import { convertIntervalsToSeries, getTotals } from '@mastwatch/functions/domain/energy/series';
import { applyEnergyMessage } from '@mastwatch/functions/domain/energy/siteEnergy';
import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { mapValues } from 'es-toolkit';

function createAsset(type, ratedValue, overrides) {
  return { id: type, type, ratedValue, ratedUnit: 'kW', tankLitres: null, ...overrides };
}

export const GRID_METER = createAsset('grid_meter', 20);
export const GENERATOR = createAsset('generator', 16, { tankLitres: 200 });
export const BATTERY = createAsset('battery', 30, { ratedUnit: 'kWh' });
export const RECTIFIER = createAsset('rectifier', 12);
export const SOLAR = createAsset('solar', 6);

/** Returns one message per value of point, each with otherValues too. */
export function listMessages(point, values, otherValues = {}) {
  return values.map((value) => ({ ...otherValues, [point]: value }));
}

/**
 * Applies asset's messages, each {point: value}, stepMinutes apart unless a message has its own
 * delayMinutes. Returns the resulting figures, fuel events and readings fields.
 */
export function replayMessages(asset, messages, options = {}) {
  const { stepMinutes = 5, start = '2025-05-02T00:00:00Z', timeZone = 'UTC' } = options;
  const amounts = [];
  const fuelEvents = [];
  let state = { energyState: {}, fuelUsage: {} };
  let ts = Date.parse(start);

  messages.forEach(({ delayMinutes = stepMinutes, ...values }, index) => {
    if (index > 0) ts += delayMinutes * MINUTE_MS;
    const samples = Object.entries(values).map(([point, value]) => ({
      assetId: asset.id,
      point,
      value,
    }));
    state = applyEnergyMessage(state, { assets: [asset], samples, ts, offlineAfterMin: 15 });
    amounts.push(...state.energyAmounts);
    fuelEvents.push(...state.fuelEvents);
  });

  const seriesByDate = Object.fromEntries(
    spreadOverDays(amounts, timeZone).map((day) => [
      day.date,
      convertIntervalsToSeries(day.intervals),
    ]),
  );
  const latestEvents = new Map(fuelEvents.map((event) => [event.type + event.startedAt, event]));
  return {
    seriesByDate,
    totalsByDate: mapValues(seriesByDate, getTotals),
    totals: getTotals(Object.values(seriesByDate).flat()),
    fuelEvents: [...latestEvents.values()],
    alarmCount: fuelEvents.filter((event) => event.raisesAlarm).length,
    fuelUsage: state.fuelUsage,
  };
}
