/**
 * Stores a site's past with the rules and writers of ingestTelemetry. It skips the HTTP request and
 * its parsing, which would take minutes for the whole fleet.
 */
import '../setEmulatorEnvironment.js';
import { spreadOverDays } from '@mastwatch/functions/domain/energy/intervals';
import { applyMessage } from '@mastwatch/functions/domain/telemetry/applyMessage';
import { DAY_MS, HOUR_MS } from '@mastwatch/functions/domain/time';
import {
  fillTrendSeries,
  getTrendDayStartMs,
  TREND_SLOT_MS,
} from '@mastwatch/functions/domain/trends';
import { groupBy, range } from 'es-toolkit';
import { database } from '../../functions/common/database.js';
import { writeEnergy, writeSiteDay } from '../../functions/energy/writeEnergy.js';
import {
  getSiteContext,
  readSiteState,
  writeSiteState,
} from '../../functions/telemetry/siteState.js';
import { writeTrend } from '../../functions/telemetry/trendDocuments.js';
import { advancePlant, getPlantValues } from '../simulator/plant.js';

/** Messages are an hour apart, and fill every trend slot of the last day. */
function listMessageTimes(startMs, endMs) {
  const lastDayStartMs = endMs - (endMs % HOUR_MS) - DAY_MS;
  return [
    ...range(startMs, lastDayStartMs, HOUR_MS),
    ...range(lastDayStartMs, endMs, TREND_SLOT_MS),
    endMs,
  ];
}

function listSamples(plant, assets) {
  const valuesBySerial = getPlantValues(plant);
  const samples = [];
  for (const asset of assets) {
    for (const [point, value] of Object.entries(valuesBySerial[asset.serial])) {
      samples.push({ asset, assetId: asset.id, point, value, timeMs: plant.timeMs });
    }
  }
  return samples;
}

function replayMessages(siteState, initialPlant, endMs) {
  const context = getSiteContext(siteState, endMs);
  const changes = { trendSamples: [], energyAmounts: [], fuelEvents: [] };
  let plant = initialPlant;
  let state = { ...siteState.state, lastSeenAt: endMs };
  for (const timeMs of listMessageTimes(plant.timeMs, endMs)) {
    plant = advancePlant(plant, timeMs);
    const result = applyMessage(
      state,
      { samples: listSamples(plant, context.assets), timeMs },
      context,
    );
    state = result.state;
    for (const [field, values] of Object.entries(changes)) values.push(...result[field]);
  }
  return { plant, state, ...changes };
}

function writeTrends(batch, { orgId, siteId }, trendSamples) {
  const samplesByDay = groupBy(trendSamples, ({ timeMs }) => getTrendDayStartMs(timeMs));
  for (const [dayStartMs, samples] of Object.entries(samplesByDay)) {
    const series = fillTrendSeries({}, samples);
    writeTrend(batch, { orgId, siteId, dayStartMs: Number(dayStartMs), series });
  }
}

/** The days are new, so they are written whole, which is faster than writeEnergy's increments. */
function writeEnergyDays(batch, { orgId, siteId, organisation }, { energyAmounts, fuelEvents }) {
  const { timeZone } = organisation;
  for (const day of spreadOverDays(energyAmounts, timeZone)) {
    writeSiteDay(batch, { orgId, siteId, ...day });
  }
  writeEnergy(batch, { orgId, siteId, timeZone, energyAmounts: [], fuelEvents });
}

/** Stores what plant reports until endMs, at a site that has never reported. Returns the plant then. */
export async function writeSiteHistory({ orgId, siteId, plant: initialPlant, endMs }) {
  const siteState = await readSiteState(database, { orgId, siteId });
  const { plant, state, trendSamples, energyAmounts, fuelEvents } = replayMessages(
    siteState,
    initialPlant,
    endMs,
  );
  const batch = database.batch();
  writeTrends(batch, siteState, trendSamples);
  writeEnergyDays(batch, siteState, { energyAmounts, fuelEvents });
  writeSiteState(batch, siteState, { state, nowMs: endMs });
  await batch.commit();
  return plant;
}
