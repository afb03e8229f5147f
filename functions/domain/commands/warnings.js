import { isMainsPresent } from '../powerSource.js';
import { getReading, listReadings } from '../readings.js';
import { ACTIONS } from './actions.js';

export const BATTERY_LOW_PCT = 50;
export const FUEL_CRITICAL_PCT = 5;

function listAssetReadings(plant, asset, points) {
  return points.flatMap((point) => getReading(plant, asset.id, point) ?? []);
}

/**
 * listInputs gives the readings that a warning depends on. A stale input keeps its last value, so
 * a door last seen open still warns, and it adds readings_stale.
 */
const WARNING_RULES = {
  mains_unavailable: {
    listInputs: ({ plant }) => listReadings(plant, 'grid_meter', 'voltage_v'),
    isActive: (_inputs, { plant }) => !isMainsPresent(plant),
  },
  battery_low: {
    listInputs: ({ plant }) => listReadings(plant, 'battery', 'soc_pct'),
    isActive: (inputs) => inputs.some((reading) => reading.value < BATTERY_LOW_PCT),
  },
  door_open: {
    listInputs: ({ plant }) => listReadings(plant, 'door', 'door_open'),
    isActive: (inputs) => inputs.some((reading) => reading.value === 1),
  },
  fuel_critical: {
    listInputs: ({ plant, asset }) => listAssetReadings(plant, asset, ['fuel_pct']),
    isActive: (inputs) => inputs.some((reading) => reading.value < FUEL_CRITICAL_PCT),
  },
  high_temp: {
    listInputs: ({ plant, asset }) => listAssetReadings(plant, asset, ['temperature_c']),
    isActive: (_inputs, { site }) => site.alarmCountsByType.high_temp > 0,
  },
};

export const WARNING_NAMES = ['readings_stale', ...Object.keys(WARNING_RULES)];

/** Lists the names of the warnings that apply now to action on asset. */
export function listWarnings({ action, asset, site, plant }) {
  const context = { asset, site, plant };
  const evaluations = ACTIONS[action].warnings.map((name) => {
    const inputs = WARNING_RULES[name].listInputs(context);
    return { name, inputs, isActive: WARNING_RULES[name].isActive(inputs, context) };
  });
  const activeNames = evaluations.filter(({ isActive }) => isActive).map(({ name }) => name);

  const assetReadings = listAssetReadings(plant, asset, Object.keys(plant.points[asset.id] ?? {}));
  const hasFreshReading = assetReadings.some((reading) => !reading.isStale);
  const hasStaleInput = evaluations.some(({ inputs }) => inputs.some((input) => input.isStale));
  return hasFreshReading && !hasStaleInput ? activeNames : ['readings_stale', ...activeNames];
}
