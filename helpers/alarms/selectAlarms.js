import { compareSeverities } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { canOperateSite, isSiteInMemberGroups } from '@mastwatch/functions/domain/permissions';

/** The value of a filter that is not set. It is not null, because a null groupId is "Ungrouped". */
export const ANY_VALUE = 'any';

export const NO_ALARM_FILTERS = { severity: ANY_VALUE, type: ANY_VALUE, groupId: ANY_VALUE };

/** A deleted site counts as ungrouped. */
function getGroupId(site) {
  return site?.groupId ?? null;
}

export function filterAlarms(alarms, filters, sitesById) {
  const isMatch = (name, value) => filters[name] === ANY_VALUE || filters[name] === value;
  return alarms.filter(
    (alarm) =>
      isMatch('severity', alarm.severity) &&
      isMatch('type', alarm.type) &&
      isMatch('groupId', getGroupId(sitesById.get(alarm.siteId))),
  );
}

export function isAcknowledged(alarm) {
  return alarm.ackBy !== null;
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

export function canAcknowledgeAlarm(member, alarm, site) {
  return !isAcknowledged(alarm) && canOperateSite(member, { groupId: getGroupId(site) });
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
