import { uniq } from 'es-toolkit';
import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { database, getDocumentRef } from '../common/database.js';
import { encodeTrackedDocument, requireDocumentsById } from '../common/documents.js';
import { createPermissionError } from '../common/errors.js';
import { clearAlarms } from '../domain/alarms/alarmState.js';
import { ALARM_TYPES } from '../domain/alarms/alarmTypes.js';
import { canOperateSite } from '../domain/permissions.js';
import { acknowledgeAlarmsSchema } from '../domain/schemas/alarm.js';
import { readSiteState, writeSiteState } from '../telemetry/siteState.js';
import { getAlarmId } from './alarmDocuments.js';

function listSiteIds(alarms) {
  return uniq(alarms.map((alarm) => alarm.siteId));
}

/** Reads the sites without locking them against ingest. A deleted site counts as ungrouped. */
async function requireScope(member, siteIds) {
  const siteRefs = siteIds.map((siteId) => getDocumentRef(member.orgId, 'sites', siteId));
  const snapshots = await database.getAll(...siteRefs, { fieldMask: ['groupId'] });
  for (const snapshot of snapshots) {
    if (!canOperateSite(member, { groupId: snapshot.get('groupId') ?? null })) {
      throw createPermissionError(`site ${snapshot.id} is outside the groups of user ${member.id}`);
    }
  }
}

function readClearableSiteStates(transaction, orgId, alarms) {
  const clearableAlarms = alarms.filter(
    (alarm) => alarm.isOpen && ALARM_TYPES[alarm.type].isClearedByAcknowledgement,
  );
  return Promise.all(
    listSiteIds(clearableAlarms).map((siteId) => readSiteState(transaction, { orgId, siteId })),
  );
}

function writeClearance(transaction, siteState, { alarmIds, nowMs }) {
  const isCleared = (alarm) =>
    ALARM_TYPES[alarm.type].isClearedByAcknowledgement &&
    alarmIds.includes(getAlarmId(siteState.siteId, alarm));
  const alarms = clearAlarms(siteState.state.alarms, isCleared, nowMs);
  writeSiteState(transaction, siteState, { state: { ...siteState.state, alarms }, nowMs });
}

function describeAlarms(alarms) {
  if (alarms.length > 1) return `${alarms.length} alarms`;
  return `${ALARM_TYPES[alarms[0].type].label} at ${alarms[0].siteName}`;
}

/** Acknowledges all of alarmIds or none. An alarm keeps its first acknowledgement. */
export const acknowledgeAlarms = defineMemberCallable(
  { roles: ['admin', 'operator'], schema: acknowledgeAlarmsSchema },
  ({ member, data: { alarmIds, note }, nowMs }) =>
    database.runTransaction(async (transaction) => {
      const { orgId } = member;
      const requestedAlarms = await requireDocumentsById(transaction, {
        orgId,
        collectionName: 'alarms',
        ids: alarmIds,
      });
      await requireScope(member, listSiteIds(requestedAlarms));
      const alarms = requestedAlarms.filter((alarm) => alarm.ackBy === null);
      if (alarms.length === 0) return { acknowledgedCount: 0 };

      for (const siteState of await readClearableSiteStates(transaction, orgId, alarms)) {
        writeClearance(transaction, siteState, { alarmIds, nowMs });
      }
      const acknowledgement = encodeTrackedDocument({
        ackBy: member.id,
        ackByName: member.displayName,
        ackNote: note || null,
        acknowledgedAt: nowMs,
      });
      for (const alarm of alarms) {
        transaction.update(getDocumentRef(orgId, 'alarms', alarm.id), acknowledgement);
      }
      writeAuditEntry(transaction, {
        member,
        action: 'acknowledgeAlarms',
        targetName: describeAlarms(alarms),
        siteIds: listSiteIds(alarms),
        newValues: { note, alarmIds: alarms.map((alarm) => alarm.id) },
        nowMs,
      });
      return { acknowledgedCount: alarms.length };
    }),
);
