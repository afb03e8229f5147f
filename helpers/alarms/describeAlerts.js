import { SEVERITIES } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { countBy } from 'es-toolkit';
import { formatCount, formatNumber } from '../formatNumbers';
import { getRecordSiteName } from '../siteNames';
import { joinDetails } from '../text';
import { formatAlarmHeadline, getAlarmSource } from './describeAlarm';

/** Returns the {severity, title, message} of the one banner for one or more new alarms. */
export function describeNewAlarms(alarms, sitesById) {
  const [firstAlarm] = alarms;
  const firstSite = sitesById.get(firstAlarm.siteId);
  if (alarms.length === 1) {
    return {
      severity: firstAlarm.severity,
      title: formatAlarmHeadline(firstAlarm, firstSite),
      message: joinDetails(`New ${firstAlarm.severity} alarm`, getAlarmSource(firstAlarm)),
    };
  }

  const counts = countBy(alarms, (alarm) => alarm.severity);
  const severities = SEVERITIES.filter((severity) => severity in counts);
  const siteCount = new Set(alarms.map((alarm) => alarm.siteId)).size;
  const location =
    siteCount > 1 ? formatCount(siteCount, 'site') : getRecordSiteName(firstAlarm, firstSite);
  return {
    severity: severities[0],
    title: `${formatCount(alarms.length, 'new alarm')} at ${location}`,
    message: joinDetails(
      ...severities.map((severity) => `${formatNumber(counts[severity])} ${severity}`),
    ),
  };
}

/** Returns the {cause, message} of an on-duty phone's sound, or null when it is silent. */
export function describeDutyAlert({ isConnectionLost, criticalCount }) {
  if (isConnectionLost) {
    return { cause: 'connection', message: 'Connection lost: new alarms can’t reach this phone' };
  }
  if (criticalCount === 0) return null;
  return {
    cause: 'alarms',
    message: `${formatCount(criticalCount, 'critical alarm')} not acknowledged`,
  };
}
