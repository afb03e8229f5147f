export const RUN_STATE = { stopped: 0, running: 1, starting: 2, coolingDown: 3, fault: 4 };
export const CONTROL_MODE = { auto: 0, manual: 1 };

const MAX_POWER_KW = 5000;
const MAX_COUNTER_VALUE = 1e9;

function defineMeasurement(label, unit, min, max, decimalCount = 1) {
  return { kind: 'measurement', label, unit, min, max, decimalCount };
}

function defineCounter(label, unit) {
  return { kind: 'counter', label, unit, min: 0, max: MAX_COUNTER_VALUE, decimalCount: 1 };
}

/** The value of an enumerated point is an index into stateLabels. */
function defineEnumeration(label, stateLabels) {
  return { kind: 'enumeration', label, unit: '', min: 0, max: stateLabels.length - 1, stateLabels };
}

const runState = defineEnumeration('State', [
  'Stopped',
  'Running',
  'Starting',
  'Cooling down',
  'Fault',
]);
const temperature = defineMeasurement('Temperature', '°C', -60, 150);

/**
 * The point catalog: asset type → point name → definition. [min, max] is the plausible range.
 * isMagnitude stores the absolute value. A value down to −negativeTolerance is stored as 0.
 */
export const POINTS = {
  rectifier: {
    dc_voltage_v: { ...defineMeasurement('DC bus voltage', 'V', 0, 100), isMagnitude: true },
    load_current_a: defineMeasurement('Load current', 'A', 0, 10000),
    load_power_kw: defineMeasurement('Load power', 'kW', 0, MAX_POWER_KW),
    load_energy_kwh: defineCounter('Load energy', 'kWh'),
    temperature_c: temperature,
  },
  battery: {
    soc_pct: defineMeasurement('Charge', '%', 0, 100, 0),
    soh_pct: defineMeasurement('Health', '%', 0, 100, 0),
    voltage_v: { ...defineMeasurement('Voltage', 'V', 0, 100), isMagnitude: true },
    power_kw: defineMeasurement('Power', 'kW', -MAX_POWER_KW, MAX_POWER_KW),
    discharge_energy_kwh: defineCounter('Energy discharged', 'kWh'),
    temperature_c: temperature,
  },
  generator: {
    run_state: runState,
    control_mode: defineEnumeration('Control mode', ['Auto', 'Manual']),
    fuel_pct: defineMeasurement('Fuel level', '%', 0, 100),
    power_kw: defineMeasurement('Output', 'kW', 0, MAX_POWER_KW),
    energy_kwh: defineCounter('Energy generated', 'kWh'),
    run_hours: defineCounter('Run hours', 'h'),
    fuel_used_l: defineCounter('Fuel used', 'L'),
    starter_voltage_v: defineMeasurement('Starter battery', 'V', 0, 40),
    coolant_temperature_c: defineMeasurement('Coolant temperature', '°C', -60, 150, 0),
  },
  solar: {
    power_kw: { ...defineMeasurement('Output', 'kW', 0, MAX_POWER_KW), negativeTolerance: 0.5 },
    energy_kwh: defineCounter('Energy generated', 'kWh'),
    pv_voltage_v: defineMeasurement('Array voltage', 'V', 0, 1500, 0),
  },
  grid_meter: {
    voltage_v: defineMeasurement('Voltage', 'V', 0, 700, 0),
    frequency_hz: defineMeasurement('Frequency', 'Hz', 0, 100),
    power_kw: defineMeasurement('Power', 'kW', 0, MAX_POWER_KW),
    energy_kwh: defineCounter('Energy imported', 'kWh'),
  },
  air_con: {
    run_state: runState,
    temperature_c: temperature,
    setpoint_c: defineMeasurement('Setpoint', '°C', 0, 50, 0),
  },
  door: {
    door_open: defineEnumeration('Door', ['Closed', 'Open']),
    locked: defineEnumeration('Lock', ['Unlocked', 'Locked']),
  },
};

/** Returns the catalog's definition of point for assetType, or null when it has none. */
export function getPointDefinition(assetType, point) {
  return Object.hasOwn(POINTS[assetType], point) ? POINTS[assetType][point] : null;
}
