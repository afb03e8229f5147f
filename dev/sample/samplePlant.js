import { DAY_MS, HOUR_MS } from '@mastwatch/functions/domain/time';
import { range } from 'es-toolkit';
import { getNoise } from '../simulator/noise.js';
import { advancePlant, createDevice, createPlant } from '../simulator/plant.js';
import { listSampleAssets, PLANT_TYPES } from './equipment.js';
import { SCENARIOS } from './scenarios.js';

const HISTORY_DAY_COUNT = 35;
const FLEET_LNG = 36;
const OUTAGE_PROBABILITY_PER_DAY = 0.14;
const MAX_OUTAGE_HOURS = 5;
const HEALTH_LOSS_PCT_PER_DAY = 0.011;

/** Lists past mains failures. The last two days have none, so that each scenario holds. */
function listPastOutages(seed, historyStartMs) {
  return range(HISTORY_DAY_COUNT - 2)
    .filter((dayIndex) => getNoise(seed, 100 + dayIndex) < OUTAGE_PROBABILITY_PER_DAY)
    .map((dayIndex) => {
      const startMs = historyStartMs + (dayIndex + getNoise(seed, 200 + dayIndex)) * DAY_MS;
      const hours = 1 + (MAX_OUTAGE_HOURS - 1) * getNoise(seed, 300 + dayIndex);
      return { type: 'mains_failure', startMs, endMs: startMs + hours * HOUR_MS };
    });
}

function createIncident({ type, startHoursAgo, durationHours = Infinity }, nowMs) {
  const startMs = nowMs - startHoursAgo * HOUR_MS;
  return { type, startMs, endMs: startMs + durationHours * HOUR_MS };
}

function getInitialState(asset, { scenario, noise, nowMs }) {
  const ageDays = Math.floor((nowMs - Date.parse(asset.installDate)) / DAY_MS);
  if (asset.type === 'generator') return { fuelPct: 70 + 26 * noise, runHours: 1.3 * ageDays };
  if (asset.type !== 'battery') return {};
  return { healthPct: scenario.healthPct ?? Math.round(100 - HEALTH_LOSS_PCT_PER_DAY * ageDays) };
}

function setFuelPct(plant, fuelPct) {
  const devices = plant.devices.map((device) =>
    device.type === 'generator' ? { ...device, fuelPct } : device,
  );
  return { ...plant, devices };
}

/** Stops the deliveries, and starts the tank at the level that leaves finalFuelPct at nowMs. */
function planFuelShortage(plant, finalFuelPct, nowMs) {
  const incident = { type: 'no_fuel_delivery', startMs: plant.timeMs, endMs: Infinity };
  const unsuppliedPlant = { ...plant, incidents: [...plant.incidents, incident] };
  const { devices } = advancePlant(setFuelPct(unsuppliedPlant, 100), nowMs);
  const usedPct = 100 - devices.find((device) => device.type === 'generator').fuelPct;
  return setFuelPct(unsuppliedPlant, finalFuelPct + usedPct);
}

/** Returns the plant of a sample site as it was five weeks before nowMs, on the hour. */
export function createSamplePlant(site, nowMs) {
  const { seed } = site;
  const scenario = SCENARIOS[site.name] ?? {};
  const historyStartMs = nowMs - (nowMs % HOUR_MS) - HISTORY_DAY_COUNT * DAY_MS;
  const plant = createPlant({
    seed,
    timeMs: historyStartMs,
    lng: site.lng ?? FLEET_LNG,
    baseLoadKw: PLANT_TYPES[site.plantType].loadKw * (0.8 + 0.4 * getNoise(seed, 400)),
    devices: listSampleAssets(site, nowMs).map((asset, index) => {
      const noise = getNoise(seed, 500 + index);
      return createDevice(asset, getInitialState(asset, { scenario, noise, nowMs }));
    }),
    incidents: [
      ...listPastOutages(seed, historyStartMs),
      ...(scenario.incidents ?? []).map((incident) => createIncident(incident, nowMs)),
    ],
  });
  return scenario.fuelPct ? planFuelShortage(plant, scenario.fuelPct, nowMs) : plant;
}
