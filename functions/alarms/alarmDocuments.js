import { getDocumentRef } from '../common/database.js';
import { encodeTrackedDocument } from '../common/documents.js';
import { listAlarmChanges } from '../domain/alarms/alarmState.js';

const UNACKNOWLEDGED_FIELDS = { ackBy: null, ackByName: null, ackNote: null, acknowledgedAt: null };

export function getAlarmId(siteId, { raisedAt, sequence }) {
  return `${siteId}-${raisedAt}-${sequence}`;
}

function getLifecycleFields({ severity, escalatedAt, clearedAt }) {
  return { severity, escalatedAt, clearedAt, isOpen: clearedAt === null };
}

function createAlarmDocument({ orgId, siteId, siteName, assets }, alarm) {
  return {
    id: getAlarmId(siteId, alarm),
    orgId,
    siteId,
    siteName,
    isSiteDeleted: false,
    assetId: alarm.assetId,
    assetName: assets[alarm.assetId]?.name ?? null,
    type: alarm.type,
    value: alarm.value,
    raisedAt: alarm.raisedAt,
    ...getLifecycleFields(alarm),
    ...UNACKNOWLEDGED_FIELDS,
  };
}

/** Writes the alarm documents of gateway's site that differ between two alarm states. */
export function writeAlarmChanges(writer, gateway, loadedAlarmState, alarmState) {
  for (const { alarm, isNew, isEscalated } of listAlarmChanges(loadedAlarmState, alarmState)) {
    const alarmRef = getDocumentRef(gateway.orgId, 'alarms', getAlarmId(gateway.siteId, alarm));
    if (isNew) {
      writer.set(alarmRef, encodeTrackedDocument(createAlarmDocument(gateway, alarm)));
    } else {
      const fields = { ...getLifecycleFields(alarm), ...(isEscalated && UNACKNOWLEDGED_FIELDS) };
      writer.update(alarmRef, encodeTrackedDocument(fields));
    }
  }
}
