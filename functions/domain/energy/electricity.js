import { getRatedCapacity } from '../assetTypes.js';
import { applyMeterSample, INITIAL_METER, integrateRate } from './meter.js';

const DEFAULT_RATED_POWER_KW = 100;

const GENERATION = {
  field: 'generatedKwh',
  counterPoint: 'energy_kwh',
  powerPoint: 'power_kw',
  powerSign: 1,
};

/** Asset type → the points that measure its energy, and the interval field that they add to. */
const ENERGY_POINTS = {
  grid_meter: { ...GENERATION, source: 'grid' },
  generator: { ...GENERATION, source: 'generator' },
  solar: { ...GENERATION, source: 'solar' },
  battery: {
    ...GENERATION,
    source: 'battery',
    counterPoint: 'discharge_energy_kwh',
    powerSign: -1,
  },
  rectifier: {
    field: 'consumedKwh',
    source: null,
    counterPoint: 'load_energy_kwh',
    powerPoint: 'load_power_kw',
    powerSign: 1,
  },
};

const INITIAL_STATE = { meter: INITIAL_METER, power: null };

export function hasEnergyPoints(asset) {
  return asset.type in ENERGY_POINTS;
}

/** Returns {state, amounts}: the kWh that asset generated or consumed up to this message. */
export function measureElectricity(state = INITIAL_STATE, { asset, values, ts }) {
  const { field, source, counterPoint, powerPoint, powerSign } = ENERGY_POINTS[asset.type];
  const ratedKw = getRatedCapacity(asset) ?? DEFAULT_RATED_POWER_KW;

  const previous = state.power;
  const power =
    powerPoint in values
      ? { kw: Math.max(powerSign * values[powerPoint], 0), timeMs: ts }
      : previous;
  const estimates = previous
    ? integrateRate((previous.kw + power.kw) / 2, previous.timeMs, power.timeMs)
    : [];

  const { meter, spans } = applyMeterSample(state.meter, {
    counterValue: values[counterPoint],
    estimates,
    ts,
    getLimit: (hours) => 2 * ratedKw * hours + 1,
  });
  return { state: { meter, power }, amounts: spans.map((span) => ({ ...span, field, source })) };
}
