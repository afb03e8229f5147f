/** Chooses the readings that are shown before and after a command. */
import { POINTS } from '@mastwatch/functions/domain/points';
import { MAINS_FAILURE_VOLTAGE_V } from '@mastwatch/functions/domain/powerSource';
import {
  combineReadings,
  getReading,
  listAssets,
  listReadings,
} from '@mastwatch/functions/domain/readings';
import { formatPointValue, MISSING_VALUE } from '../formatNumbers';

/** A point of the commanded asset. */
function defineAssetMetric(label, point) {
  return (plant, asset) => {
    const reading = getReading(plant, asset.id, point);
    return { label, reading, ...formatPointValue(POINTS[asset.type][point], reading?.value) };
  };
}

/** A point of the site's assets of assetType, reduced by pickValue. Null without such an asset. */
function defineSiteMetric(label, assetType, point, pickValue) {
  return (plant) => {
    if (listAssets(plant, assetType).length === 0) return null;
    const reading = combineReadings(listReadings(plant, assetType, point), (values) =>
      pickValue(...values),
    );
    return { label, reading, ...formatPointValue(POINTS[assetType][point], reading?.value) };
  };
}

const getBatteryMetric = defineSiteMetric('Battery', 'battery', 'soc_pct', Math.min);
const getDcBusMetric = defineSiteMetric('DC bus', 'rectifier', 'dc_voltage_v', Math.min);
const getMainsVoltageMetric = defineSiteMetric('Mains', 'grid_meter', 'voltage_v', Math.max);

function getMainsMetric(plant) {
  const metric = getMainsVoltageMetric(plant);
  if (!metric?.reading) return metric;
  const value = metric.reading.value >= MAINS_FAILURE_VOLTAGE_V ? 'Present' : 'Failed';
  return { ...metric, value, unit: '' };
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
  const modeMetrics = action === 'set_auto_mode' ? [getModeMetric] : [];
  return [...modeMetrics, ...metricsByType[asset.type]].flatMap(
    (getMetric) => getMetric(plant, asset) ?? [],
  );
}

/** Lists {label, value, unit, reading} for target, which is {action, asset, plant}. */
export function listLiveMetrics(target) {
  return listMetrics(METRICS_BEFORE, target);
}

/** Like listLiveMetrics, for after a result. A reading that fails isNewReading is left out. */
export function listResultMetrics(target, isNewReading) {
  return listMetrics(METRICS_AFTER, target).map((metric) =>
    metric.reading && isNewReading(metric.reading)
      ? metric
      : { ...metric, reading: null, value: MISSING_VALUE },
  );
}
