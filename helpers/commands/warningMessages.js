import { BATTERY_LOW_PCT, FUEL_CRITICAL_PCT } from '@mastwatch/functions/domain/commands/warnings';
import { formatRecentTime } from '../formatTimes';

/** While the site has an open alarm of alarmType, the warning has getAlarmTitle and its time. */
const WARNING_TEXTS = {
  readings_stale: {
    label: 'old readings',
    icon: 'clock-alert-outline',
    title: 'Readings are missing or out of date.',
    message: 'The equipment may not be in the state shown.',
  },
  mains_unavailable: {
    label: 'no mains',
    icon: 'transmission-tower-off',
    title: 'No live reading shows mains.',
    message: 'The site may run down its batteries and go off air.',
    alarmType: 'mains_fail',
    getAlarmTitle: () => 'Mains is down.',
  },
  battery_low: {
    label: 'low battery',
    icon: 'battery-alert-variant-outline',
    title: `A battery is under ${BATTERY_LOW_PCT}%.`,
    message: 'It may not carry the site for long.',
  },
  door_open: {
    label: 'door open',
    icon: 'door-open',
    title: 'A door is open.',
    message: 'Someone may be at the site.',
    alarmType: 'door_open',
    getAlarmTitle: (alarm) => `${alarm.assetName} is open.`,
  },
  fuel_critical: {
    label: 'very low fuel',
    icon: 'gas-station',
    title: `Fuel is under ${FUEL_CRITICAL_PCT}%.`,
    message: 'An engine that runs dry needs a site visit to restart.',
  },
  high_temp: {
    label: 'high temperature',
    icon: 'thermometer-alert',
    title: 'The site is already too hot.',
    message: 'A high temperature alarm is open.',
  },
};

/** Returns {icon, title, message} for a warning, given the site's open alarms. */
export function describeWarning(warning, siteAlarms, clock) {
  const { icon, title, message, alarmType, getAlarmTitle } = WARNING_TEXTS[warning];
  const alarm = siteAlarms.find(({ type }) => type === alarmType);
  if (!alarm) return { icon, title, message };
  const time = formatRecentTime(alarm.raisedAt, clock);
  return { icon, title: getAlarmTitle(alarm), message: `Since ${time}. ${message}` };
}

/** Formats "no mains, low battery". */
export function formatWarningLabels(warnings) {
  return warnings.map((warning) => WARNING_TEXTS[warning].label).join(', ');
}
