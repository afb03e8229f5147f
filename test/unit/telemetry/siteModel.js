/** Runs the pure ingest rules for one site, and keeps in memory what the handler would store. */
import { telemetryBatchSchema } from '@mastwatch/functions/domain/schemas/telemetry';
import { applyRequest } from '@mastwatch/functions/domain/telemetry/applyRequest';
import { INITIAL_MONITORING_STATE } from '@mastwatch/functions/domain/telemetry/monitoringState';
import { getSiteSummary } from '@mastwatch/functions/domain/telemetry/siteSummary';
import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { sortBy, sumBy } from 'es-toolkit';
import { createGatewayClient } from '../../../dev/client/gatewayClient.js';

export const START_MS = Date.parse('2024-05-02T08:00:00Z');

const ORGANISATION = {
  lowFuelPct: 20,
  lowSohPct: 70,
  offlineAfterMin: 15,
  highTempC: 45,
  lowDcVoltageV: 47,
};

/** An asset's id is its serial. */
const ASSETS = {
  'DG-1': { type: 'generator', ratedValue: 16, tankLitres: 200 },
  'DG-2': { type: 'generator', ratedValue: 16, tankLitres: 200 },
  'BT-1': { type: 'battery', ratedValue: 30, ratedUnit: 'kWh', nominalVoltageV: 48 },
  'RC-1': { type: 'rectifier', ratedValue: 12, nominalVoltageV: 48 },
  'GM-1': { type: 'grid_meter', ratedValue: 20 },
  'PV-1': { type: 'solar', ratedValue: 6 },
  'AC-1': { type: 'air_con', ratedValue: 2 },
  'DR-1': { type: 'door', ratedValue: null },
};

/** buildMessage(valuesBySerial, timeMs) returns a message as a gateway sends it. */
export const { buildMessage } = createGatewayClient({ gatewayId: 'GW-1' });

export function getTimeAfter(minuteCount) {
  return START_MS + minuteCount * MINUTE_MS;
}

/** assetOverrides is keyed by serial. */
export function createSiteModel({ assetOverrides = {}, thresholds = {} } = {}) {
  const assets = Object.entries(ASSETS).map(([serial, asset]) => ({
    id: serial,
    serial,
    ratedUnit: 'kW',
    pointMap: [],
    ...asset,
    ...assetOverrides[serial],
  }));

  const site = {
    organisation: { ...ORGANISATION, ...thresholds },
    state: INITIAL_MONITORING_STATE,
    trendSamples: [],
    energyAmounts: [],
    fuelEvents: [],
    unmatchedMessages: [],

    /** Replaces the state with getNextState(state, context) at nowMs. */
    updateState(getNextState, nowMs) {
      const context = { gatewayId: 'GW-1', assets, organisation: site.organisation, nowMs };
      const state = getNextState(site.state, context);
      site.state = { ...state, summary: getSiteSummary(state, context) };
    },

    /** Applies a request body that is received at nowMs, and returns the response. */
    postBody(body, nowMs = START_MS) {
      const messages = telemetryBatchSchema.parse([body].flat());
      let changes;
      site.updateState((state, context) => {
        changes = applyRequest(state, { messages, hash: JSON.stringify(messages) }, context);
        return changes.state;
      }, nowMs);
      site.trendSamples.push(...changes.trendSamples);
      site.energyAmounts.push(...changes.energyAmounts);
      site.fuelEvents.push(...changes.fuelEvents);
      site.unmatchedMessages.push(...changes.unmatchedMessages);
      return changes.response;
    },

    postPoints: (points, timeMs = START_MS) =>
      site.postBody({ ...buildMessage({}, timeMs), points }, timeMs),

    postValues: (valuesBySerial, timeMs = START_MS) =>
      site.postBody(buildMessage(valuesBySerial, timeMs), timeMs),

    /** Posts one message per value, intervalMs apart, and returns the responses. */
    postSeries: (serial, point, values, intervalMs = 5 * MINUTE_MS) =>
      values.map((value, index) =>
        site.postValues({ [serial]: { [point]: value } }, START_MS + index * intervalMs),
      ),

    getReading: (serial, point) => site.state.points[serial]?.[point] ?? null,

    listOpenAlarms: () => Object.values(site.state.alarms.open),

    listAlarms: () =>
      sortBy([...site.state.alarms.cleared, ...site.listOpenAlarms()], ['sequence']),

    sumEnergy: (field) =>
      sumBy(site.energyAmounts, (amount) => (amount.field === field ? amount.value : 0)),
  };
  return site;
}
