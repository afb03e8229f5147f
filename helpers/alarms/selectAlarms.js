import { compareSeverities } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { canOperateSite, isSiteInMemberGroups } from '@mastwatch/functions/domain/permissions';

export function isAcknowledged(alarm) {
  return alarm.ackBy !== null;
}

export function countUnacknowledgedAlarms(alarms) {
  return alarms.filter((alarm) => !isAcknowledged(alarm)).length;
}

/** Sorts by severity, then unacknowledged first, then newest first. */
export function sortAlarmsByUrgency(alarms) {
  return [...alarms].sort(
    (left, right) =>
      compareSeverities(left.severity, right.severity) ||
      Number(isAcknowledged(left)) - Number(isAcknowledged(right)) ||
      right.raisedAt - left.raisedAt,
  );
}

/** A missing site, which was deleted, counts as ungrouped. */
export function canAcknowledgeAlarm(member, alarm, site) {
  return !isAcknowledged(alarm) && canOperateSite(member, { groupId: site?.groupId ?? null });
}

/** Whether an open alarm calls for a banner or a sound on member's phone. */
export function shouldAlertMember(member, alarm, site) {
  if (alarm.severity === 'minor' || isAcknowledged(alarm) || !site) return false;
  return !site.maintenanceLock && isSiteInMemberGroups(member, site);
}

/** Lists the alarms that were raised, or rose in severity, since previousAlarms. */
export function listNewAlarms(previousAlarms, alarms) {
  const previousSeverities = new Map(previousAlarms.map(({ id, severity }) => [id, severity]));
  return alarms.filter(({ id, severity }) => previousSeverities.get(id) !== severity);
}
