import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { getFuelEstimate } from '@mastwatch/functions/domain/energy/fuelEstimate';
import { POINTS } from '@mastwatch/functions/domain/points';
import { getReading } from '@mastwatch/functions/domain/readings';
import { maxBy } from 'es-toolkit';
import { formatPointValue, formatQuantity } from '../formatNumbers';
import { formatAge } from '../formatTimes';
import { joinDetails } from '../text';
import {
  describeBatteryState,
  describeMainsState,
  describeRunState,
  describeSolarState,
} from './equipmentStates';
import { formatEstimatedHours, getRatedPercent } from './formatReadings';

const TEMPERATURE_GAUGE_MAX_C = 60;

const getOwnPercent = (reading) => reading.value;
const getRatingPercent = (reading, asset) => getRatedPercent(reading, [asset]);

/** What each asset type shows first. mainPoint is the figure of its list row and its first trend. */
const OVERVIEWS = {
  generator: {
    mainPoint: 'fuel_pct',
    gauge: { point: 'fuel_pct', label: 'Fuel', getPercent: getOwnPercent },
    state: { point: 'run_state', describeState: describeRunState },
    metricLabels: { power_kw: 'Output' },
  },
  battery: {
    mainPoint: 'soc_pct',
    gauge: { point: 'soc_pct', label: 'Charge', getPercent: getOwnPercent },
    state: { point: 'power_kw', describeState: describeBatteryState },
    metricLabels: { soh_pct: 'Health', power_kw: 'Power' },
  },
  rectifier: {
    mainPoint: 'dc_voltage_v',
    gauge: { point: 'load_power_kw', label: 'Load', getPercent: getRatingPercent },
    metricLabels: { dc_voltage_v: 'DC bus', load_current_a: 'Current' },
  },
  grid_meter: {
    mainPoint: 'voltage_v',
    gauge: { point: 'power_kw', label: 'Import', getPercent: getRatingPercent },
    state: { point: 'voltage_v', describeState: describeMainsState },
    metricLabels: { voltage_v: 'Voltage', frequency_hz: 'Frequency' },
  },
  solar: {
    mainPoint: 'power_kw',
    gauge: { point: 'power_kw', label: 'Output', getPercent: getRatingPercent },
    state: { point: 'power_kw', describeState: describeSolarState },
    metricLabels: { pv_voltage_v: 'Array voltage' },
  },
  air_con: {
    mainPoint: 'temperature_c',
    gauge: {
      point: 'temperature_c',
      label: 'Shelter',
      getPercent: (reading) => (100 * reading.value) / TEMPERATURE_GAUGE_MAX_C,
    },
    state: { point: 'run_state', describeState: describeRunState },
    metricLabels: { setpoint_c: 'Setpoint' },
  },
  door: {
    mainPoint: 'door_open',
    gauge: { point: 'door_open', label: 'Door', getPercent: () => 100 },
    metricLabels: { locked: 'Lock' },
  },
};

export function getMainPoint(asset) {
  return OVERVIEWS[asset.type].mainPoint;
}

/** Returns {point, label, value, unit, reading, isStale}, with value and unit as text. */
function describePoint(asset, plant, point) {
  const definition = POINTS[asset.type][point];
  const reading = getReading(plant, asset.id, point);
  return {
    ...formatPointValue(definition, reading?.value),
    point,
    label: definition.label,
    reading,
    isStale: Boolean(reading?.isStale),
  };
}

/** Describes every catalog point of asset, reported or not. */
export function listAssetPoints(asset, plant) {
  return Object.keys(POINTS[asset.type]).map((point) => describePoint(asset, plant, point));
}

function describeAssetState(asset, plant) {
  const { state } = OVERVIEWS[asset.type];
  const reading = state && getReading(plant, asset.id, state.point);
  if (!reading) return null;
  const { label, longLabel, color } = state.describeState(reading);
  return { label: longLabel ?? label, color: reading.isStale ? 'textMuted' : color };
}

/** Returns the time of asset's newest reading when even that one is stale; otherwise null. */
function getStaleSince(asset, plant) {
  const readings = listAssetPoints(asset, plant).flatMap(({ reading }) => reading ?? []);
  const newestReading = maxBy(readings, (reading) => reading.ts);
  return newestReading?.isStale ? newestReading.ts : null;
}

/** Returns {gauge, state, metrics, staleSince} for the top of Asset detail. */
export function getAssetOverview(asset, plant, readings) {
  const { gauge, metricLabels } = OVERVIEWS[asset.type];
  const gaugePoint = describePoint(asset, plant, gauge.point);
  const metrics = Object.entries(metricLabels).map(([point, label]) => ({
    ...describePoint(asset, plant, point),
    label,
  }));
  if (asset.type === 'generator') {
    const { hoursLeft } = getFuelEstimate(asset, readings);
    metrics.push({
      ...formatEstimatedHours(hoursLeft),
      label: 'Fuel left',
      isStale: gaugePoint.isStale,
    });
  }
  return {
    gauge: {
      ...gaugePoint,
      label: gauge.label,
      percent: gaugePoint.reading && gauge.getPercent(gaugePoint.reading, asset),
    },
    state: describeAssetState(asset, plant),
    metrics,
    staleSince: getStaleSince(asset, plant),
  };
}

/** Returns {value, detail, isStale} for asset's list row: its main figure, and its state or age. */
export function summarizeAsset(asset, plant) {
  const mainPoint = describePoint(asset, plant, getMainPoint(asset));
  const state = mainPoint.isStale
    ? formatAge(mainPoint.reading.ts, plant.nowMs)
    : describeAssetState(asset, plant)?.label;
  // An asset imported without a name has its serial as its name.
  const identifier = asset.name === asset.serial ? ASSET_TYPES[asset.type].label : asset.serial;
  return {
    value: formatQuantity(mainPoint),
    detail: joinDetails(identifier, state),
    isStale: mainPoint.isStale,
  };
}
