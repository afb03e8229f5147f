import { ALARM_TYPES } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { isLevelAlarm } from '../../helpers/alarms/describeAlarm';
import { ROW_LISTENER_DELAY_MS, useSiteReadings } from '../useSiteData';

/** Returns the latest reading behind an open level alarm; null for any other alarm. */
export function useCurrentLevel(alarm) {
  const siteId = alarm.isOpen && isLevelAlarm(alarm) ? alarm.siteId : null;
  const { data: readings } = useSiteReadings(siteId, { delayMs: ROW_LISTENER_DELAY_MS });
  return readings?.points[alarm.assetId]?.[ALARM_TYPES[alarm.type].point] ?? null;
}
