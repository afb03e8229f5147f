/**
 * A node of the power flow is {id, label, value, icon, color, direction, isStale, hasFault?}.
 * direction is toBus, fromBus, or null while no power flows.
 */
import { POINTS, RUN_STATE } from '@mastwatch/functions/domain/points';
import { IDLE_POWER_KW } from '@mastwatch/functions/domain/powerSource';
import { ASSET_TYPE_SYMBOLS, SITE_ICON } from '../../theme/symbols';
import {
  BATTERY_STATES,
  describeBatteryState,
  describeMainsState,
  describeRunState,
  MAINS_STATES,
} from '../assets/equipmentStates';
import { formatReading } from '../assets/formatReadings';

const FAULT_FIELDS = { color: 'critical', direction: null, hasFault: true };

function hasPower(power) {
  return power?.value > IDLE_POWER_KW;
}

function isEveryReadingStale(...readings) {
  const reportedReadings = readings.filter(Boolean);
  return reportedReadings.length > 0 && reportedReadings.every((reading) => reading.isStale);
}

/** Replaces the stale readings with null while another one is fresh. */
function omitSupersededReadings(...readings) {
  if (isEveryReadingStale(...readings)) return readings;
  return readings.map((reading) => (reading?.isStale ? null : reading));
}

/** A source without a power reading is taken to supply the bus while isOn. */
function getSourceDirection(power, isOn) {
  return (power ? hasPower(power) : isOn) ? 'toBus' : null;
}

function buildMainsNode(mains) {
  const [voltage, power] = omitSupersededReadings(mains.voltage, mains.power);
  const state = describeMainsState(voltage);
  const node = {
    ...ASSET_TYPE_SYMBOLS.grid_meter,
    id: 'mains',
    label: 'AC mains',
    value: state && !power ? state.label : formatReading(POINTS.grid_meter.power_kw, power),
    direction: getSourceDirection(power, state === MAINS_STATES.present),
    isStale: isEveryReadingStale(voltage, power),
  };
  if (state !== MAINS_STATES.failed) return node;
  return { ...node, ...FAULT_FIELDS, value: state.label, icon: 'transmission-tower-off' };
}

function buildGeneratorNode(generator) {
  const [runState, power] = omitSupersededReadings(generator.runState, generator.power);
  const hasOneGenerator = generator.assets.length === 1;
  const isRunning = generator.isRunning || runState?.value === RUN_STATE.running;
  const isStateShown = runState && !(isRunning && power);
  const node = {
    ...ASSET_TYPE_SYMBOLS.generator,
    id: 'generator',
    label: hasOneGenerator ? 'Generator' : `${generator.assets.length} generators`,
    value: isStateShown
      ? describeRunState(runState).label
      : formatReading(POINTS.generator.power_kw, power),
    direction: runState && !isRunning ? null : getSourceDirection(power, isRunning),
    isStale: isEveryReadingStale(runState, power),
  };
  if (isRunning || runState?.value !== RUN_STATE.fault) return node;
  const value = hasOneGenerator ? node.value : `${generator.faults.value} in fault`;
  return { ...node, ...FAULT_FIELDS, value };
}

function buildSolarNode({ power }) {
  return {
    ...ASSET_TYPE_SYMBOLS.solar,
    id: 'solar',
    label: 'Solar',
    value: formatReading(POINTS.solar.power_kw, power),
    direction: getSourceDirection(power, false),
    isStale: isEveryReadingStale(power),
  };
}

function buildBatteryNode(battery) {
  const [charge, power] = omitSupersededReadings(battery.charge, battery.power);
  const state = describeBatteryState(power);
  const node = {
    ...ASSET_TYPE_SYMBOLS.battery,
    id: 'battery',
    label: battery.assets.length > 1 ? `${battery.assets.length} batteries` : 'Battery',
    value: formatReading(POINTS.battery.soc_pct, charge),
    direction: null,
    isStale: isEveryReadingStale(charge, power),
  };
  if (!state || state === BATTERY_STATES.idle) return node;
  const label = `${state.label} ${formatReading(POINTS.battery.power_kw, { value: Math.abs(power.value) })}`;
  return state === BATTERY_STATES.charging
    ? { ...node, label, direction: 'fromBus', icon: 'battery-charging-high' }
    : { ...node, label, direction: 'toBus', icon: 'battery-arrow-down' };
}

function buildLoadNode(load) {
  return {
    id: 'load',
    label: 'Site load',
    value: formatReading(POINTS.rectifier.load_power_kw, load),
    icon: SITE_ICON,
    color: 'text',
    direction: hasPower(load) ? 'fromBus' : null,
    isStale: isEveryReadingStale(load),
  };
}

/** Returns {sources, bus, consumers} for a plant summary; null for a site with no power equipment. */
export function buildPowerFlow(summary) {
  if (Object.values(summary).every((equipment) => equipment === null)) return null;
  const { mains, generator, solar, battery, dcBus } = summary;
  return {
    sources: [
      mains && buildMainsNode(mains),
      generator && buildGeneratorNode(generator),
      solar && buildSolarNode(solar),
    ].filter(Boolean),
    bus: {
      label: 'DC bus',
      value: formatReading(POINTS.rectifier.dc_voltage_v, dcBus?.voltage),
      isStale: isEveryReadingStale(dcBus?.voltage),
    },
    consumers: [battery && buildBatteryNode(battery), buildLoadNode(dcBus?.load)].filter(Boolean),
  };
}

/** Returns the diagram's text for screen readers. */
export function formatPowerFlow({ sources, bus, consumers }) {
  const nodeTexts = [...sources, bus, ...consumers].map(
    ({ label, value, isStale }) => `${label}: ${value}${isStale ? ' (out of date)' : ''}`,
  );
  return `Power flow. ${nodeTexts.join('. ')}`;
}
