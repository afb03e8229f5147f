import { getFuelEstimate } from '@mastwatch/functions/domain/energy/fuelEstimate';
import { POINTS } from '@mastwatch/functions/domain/points';
import { getReading } from '@mastwatch/functions/domain/readings';
import { ASSET_TYPE_SYMBOLS, SITE_ICON } from '../../theme/symbols';
import {
  describeMainsState,
  describeRunState,
  describeSolarState,
  MAINS_STATES,
} from '../assets/equipmentStates';
import { formatEstimatedHours, formatReading, getRatedPercent } from '../assets/formatReadings';
import { formatNumber, formatPointValue, formatQuantity } from '../formatNumbers';
import { formatAge, formatRecentTime } from '../formatTimes';
import { findPointAlarm } from './siteAlarms';

/** A tile's details carry no age of their own, so they leave out a stale reading. */
function omitStale(reading) {
  return reading?.isStale ? null : reading;
}

function formatHoursPhrase(hours, suffix) {
  return hours === null ? null : `${formatQuantity(formatEstimatedHours(hours))}\u00A0${suffix}`;
}

function defineBatteryTile({ assets, charge, health, backupHours }) {
  const hasOneBank = assets.length === 1;
  const healthText = formatReading(POINTS.battery.soh_pct, health);
  return {
    assets,
    point: 'soc_pct',
    reading: charge,
    title: hasOneBank ? 'Battery' : `${assets.length} batteries`,
    percent: charge?.value,
    details: [
      `${hasOneBank ? 'Health' : 'Lowest health'} ${healthText}`,
      formatHoursPhrase(backupHours, 'backup'),
    ],
  };
}

function defineFuelTile(generator, generatorCount, { plant, readings }) {
  const fuel = getReading(plant, generator.id, 'fuel_pct');
  return {
    assets: [generator],
    point: 'fuel_pct',
    reading: fuel,
    title: `${generatorCount === 1 ? 'Generator' : generator.name} fuel`,
    icon: 'gas-station-outline',
    percent: fuel?.value,
    details: [
      describeRunState(omitStale(getReading(plant, generator.id, 'run_state')))?.label,
      formatHoursPhrase(getFuelEstimate(generator, readings).hoursLeft, 'left'),
    ],
  };
}

function defineMainsTile({ assets, voltage, frequency }, { alarms, clock }) {
  const state = describeMainsState(voltage);
  const tile = { assets, point: 'voltage_v', reading: voltage, title: 'AC mains' };
  const alarm = findPointAlarm(alarms, assets, tile.point);
  if (state === MAINS_STATES.failed && alarm) {
    return { ...tile, details: [`Failed at ${formatRecentTime(alarm.raisedAt, clock)}`] };
  }
  const frequencyText =
    omitStale(frequency) && formatReading(POINTS.grid_meter.frequency_hz, frequency);
  return { ...tile, details: [state?.label, frequencyText] };
}

function defineBusTile({ assets, voltage, current }, { alarms }) {
  const tile = { assets, point: 'dc_voltage_v', reading: voltage, title: 'DC bus' };
  const level = findPointAlarm(alarms, assets, tile.point) ? 'Low' : 'Normal';
  const currentText = omitStale(current) && formatReading(POINTS.rectifier.load_current_a, current);
  return { ...tile, details: [voltage && level, currentText] };
}

function defineLoadTile({ assets, load }) {
  const percent = getRatedPercent(load, assets);
  return {
    assets,
    point: 'load_power_kw',
    reading: load,
    title: 'Site load',
    icon: SITE_ICON,
    percent,
    details: [percent !== null && `${formatNumber(percent)}% of capacity`],
  };
}

function defineSolarTile({ assets, power }) {
  return {
    assets,
    point: 'power_kw',
    reading: power,
    title: 'Solar',
    percent: getRatedPercent(power, assets),
    details: [describeSolarState(power)?.label],
  };
}

function listDetails({ reading, details }, nowMs) {
  if (reading?.isStale) return [`As of ${formatAge(reading.ts, nowMs)}`];
  return [!reading && 'Not reported', ...details].filter(Boolean);
}

function buildTile(definition, { alarms, clock }) {
  const { assets, point, reading, title, icon, percent = null } = definition;
  const { id: assetId, type } = assets[0];
  const symbol = ASSET_TYPE_SYMBOLS[type];
  return {
    ...formatPointValue(POINTS[type][point], reading?.value),
    id: `${assetId}/${point}`,
    assets,
    point,
    title,
    percent,
    icon: icon ?? symbol.icon,
    color: symbol.color,
    severity: findPointAlarm(alarms, assets, point)?.severity ?? null,
    details: listDetails(definition, clock.nowMs),
    isStale: Boolean(reading?.isStale),
  };
}

/**
 * Lists the tiles of the equipment in a plant summary. Each generator has its own tank, so its own
 * tile. context is {plant, readings, alarms, clock}, with the site's open alarms.
 */
export function listSiteTiles({ battery, generator, mains, dcBus, solar }, context) {
  const generators = generator?.assets ?? [];
  return [
    battery && defineBatteryTile(battery),
    ...generators.map((asset) => defineFuelTile(asset, generators.length, context)),
    mains && defineMainsTile(mains, context),
    dcBus && defineBusTile(dcBus, context),
    dcBus && defineLoadTile(dcBus),
    solar && defineSolarTile(solar),
  ]
    .filter(Boolean)
    .map((definition) => buildTile(definition, context));
}
