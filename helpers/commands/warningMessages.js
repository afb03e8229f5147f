import { BATTERY_LOW_PCT, FUEL_CRITICAL_PCT } from '@mastwatch/functions/domain/commands/warnings';
import { formatRecentTime } from '../formatTimes';

/** While the site has an open alarm of alarmType, describeAlarm gives a more exact title. */
const WARNING_TEXTS = {
  readings_stale: {
    icon: 'clock-alert-outline',
    title: 'Readings are missing or out of date.',
    message: 'The equipment may not be in the state shown.',
  },
  mains_unavailable: {
    icon: 'transmission-tower-off',
    title: 'No live reading shows mains.',
    message: 'The site may run down its batteries and go off air.',
    alarmType: 'mains_fail',
    describeAlarm: (_alarm, time) => `Mains has been down since ${time}.`,
  },
  battery_low: {
    icon: 'battery-alert-variant-outline',
    title: `A battery is under ${BATTERY_LOW_PCT}%.`,
    message: 'It may not carry the site for long.',
  },
  door_open: {
    icon: 'door-open',
    title: 'A door is open.',
    message: 'Someone may be at the site.',
    alarmType: 'door_open',
    describeAlarm: (alarm, time) => `${alarm.assetName} has been open since ${time}.`,
  },
  fuel_critical: {
    icon: 'gas-station',
    title: `Fuel is under ${FUEL_CRITICAL_PCT}%.`,
    message: 'An engine that runs dry needs a site visit to restart.',
  },
  high_temp: {
    icon: 'thermometer-alert',
    title: 'The site is already too hot.',
    message: 'A high temperature alarm is open.',
  },
};

/** Returns {icon, title, message} for a warning, given the site's open alarms. */
export function describeWarning(warning, siteAlarms, clock) {
  const { icon, title, message, alarmType, describeAlarm } = WARNING_TEXTS[warning];
  const alarm = siteAlarms.find(({ type }) => type === alarmType);
  if (!alarm) return { icon, title, message };
  return { icon, title: describeAlarm(alarm, formatRecentTime(alarm.raisedAt, clock)), message };
}
