/** Converts between a site's monitoring state and its readings document. */
import { omit, pick } from 'es-toolkit';
import { encodeDocument } from '../common/documents.js';
import { INITIAL_MONITORING_STATE } from '../domain/telemetry/monitoringState.js';

/** The app reads these. The rest is one JSON string, far cheaper to move than nested maps. */
const APP_FIELDS = [
  'lastSeenAt',
  'points',
  'powerSource',
  'powerSourceChangedAt',
  'fuelUsage',
  'rejectedPoints',
  'clockFault',
];

/** readings is the decoded document, or null for a site that has never reported. */
export function decodeReadings(readings) {
  if (!readings) return INITIAL_MONITORING_STATE;
  return {
    ...INITIAL_MONITORING_STATE,
    ...JSON.parse(readings.ingestState),
    ...pick(readings, APP_FIELDS),
  };
}

/** The offline sweep queries offlineAfterMin, which is null once the offline alarm is open. */
export function encodeReadings(state, { orgId, siteId, organisation }) {
  const ingestState = { ...omit(state, APP_FIELDS), alarms: { ...state.alarms, cleared: [] } };
  return encodeDocument({
    id: siteId,
    orgId,
    siteId,
    ...pick(state, APP_FIELDS),
    offlineAfterMin: state.summary.alarmCountsByType.offline ? null : organisation.offlineAfterMin,
    ingestState: JSON.stringify(ingestState),
  });
}
