/** Chooses the readings that are shown before and after a command. */
import { POINTS } from '@mastwatch/functions/domain/points';
import { getReading } from '@mastwatch/functions/domain/readings';
import { describeMainsState } from '../assets/equipmentStates';
import { formatPointValue, MISSING_VALUE } from '../formatNumbers';
import { getPlantSummary } from '../sites/plantSummary';

function createMetric(label, definition, reading) {
  return { label, reading, ...formatPointValue(definition, reading?.value) };
}

/** A point of the commanded asset. */
function defineAssetMetric(label, point) {
  return ({ plant, asset }) =>
    createMetric(label, POINTS[asset.type][point], getReading(plant, asset.id, point));
}

function getBatteryMetric({ summary: { battery } }) {
  return battery && createMetric('Battery', POINTS.battery.soc_pct, battery.charge);
}

function getDcBusMetric({ summary: { dcBus } }) {
  return dcBus && createMetric('DC bus', POINTS.rectifier.dc_voltage_v, dcBus.voltage);
}

function getMainsMetric({ summary: { mains } }) {
  if (!mains) return null;
  const value = describeMainsState(mains.voltage)?.label ?? MISSING_VALUE;
  return { label: 'Mains', reading: mains.voltage, value, unit: '' };
}

const getModeMetric = defineAssetMetric('Mode', 'control_mode');

const METRICS_BEFORE = {
  generator: [
    defineAssetMetric('Generator', 'run_state'),
    getMainsMetric,
    getBatteryMetric,
    defineAssetMetric('Fuel', 'fuel_pct'),
  ],
  battery: [
    defineAssetMetric('Charge', 'soc_pct'),
    defineAssetMetric('Power', 'power_kw'),
    getMainsMetric,
  ],
  rectifier: [
    defineAssetMetric('DC bus', 'dc_voltage_v'),
    defineAssetMetric('Load', 'load_power_kw'),
    getBatteryMetric,
  ],
  air_con: [
    defineAssetMetric('State', 'run_state'),
    defineAssetMetric('Temperature', 'temperature_c'),
    defineAssetMetric('Setpoint', 'setpoint_c'),
  ],
  door: [defineAssetMetric('Lock', 'locked'), defineAssetMetric('Door', 'door_open')],
};

const METRICS_AFTER = {
  ...METRICS_BEFORE,
  generator: [
    defineAssetMetric('State', 'run_state'),
    defineAssetMetric('Output', 'power_kw'),
    getDcBusMetric,
  ],
};

function listMetrics(metricsByType, { action, asset, plant }) {
  const summary = getPlantSummary(plant);
  const modeMetrics = action === 'set_auto_mode' ? [getModeMetric] : [];
  return [...modeMetrics, ...metricsByType[asset.type]].flatMap(
    (getMetric) => getMetric({ plant, asset, summary }) ?? [],
  );
}

/** Lists {label, value, unit, reading} for target, which is {action, asset, plant}. */
export function listLiveMetrics(target) {
  return listMetrics(METRICS_BEFORE, target);
}

/** Like listLiveMetrics, for after a result. A reading that fails isNewReading shows as missing. */
export function listResultMetrics(target, isNewReading) {
  return listMetrics(METRICS_AFTER, target).map((metric) =>
    metric.reading && isNewReading(metric.reading)
      ? metric
      : { ...metric, reading: null, value: MISSING_VALUE },
  );
}
