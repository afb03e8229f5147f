import { ALARM_TYPES, SEVERITY_LABELS } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { ACTIONS } from '@mastwatch/functions/domain/commands/actions';
import {
  applyDeadline,
  getStatusTime,
  isCommandActive,
} from '@mastwatch/functions/domain/commands/status';
import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { upperFirst } from 'es-toolkit';
import { COMMAND_STATUS_SYMBOLS, formatResultState } from '../commands/labels';
import { formatDeletedSiteName } from '../siteNames';
import { formatCsv, formatCsvTime } from './formatCsv';

/** Formats "door_open" as "Door open". */
function formatWarning(warning) {
  return upperFirst(warning.replaceAll('_', ' '));
}

/** A record keeps the name of a site that was deleted. */
function createSiteColumns(sitesById) {
  return [
    { header: 'Site code', getValue: ({ siteId }) => sitesById.get(siteId)?.code },
    {
      header: 'Site',
      getValue: ({ siteId, siteName }) =>
        sitesById.get(siteId)?.name ?? formatDeletedSiteName(siteName),
    },
    { header: 'Asset', getValue: (record) => record.assetName },
  ];
}

function getDurationMin({ raisedAt, clearedAt }) {
  return clearedAt === null ? null : Math.round((clearedAt - raisedAt) / MINUTE_MS);
}

/** The value of a state alarm is an enumeration index, which means nothing to a reader. */
function getMeasuredValue({ type, value }) {
  return ALARM_TYPES[type].getLimits ? value : null;
}

export function formatAlarmsCsv(alarms, { sitesById, timeZone }) {
  const formatTime = (timeMs) => formatCsvTime(timeMs, timeZone);
  const columns = [
    { header: 'Raised at', getValue: (alarm) => formatTime(alarm.raisedAt) },
    ...createSiteColumns(sitesById),
    { header: 'Alarm', getValue: (alarm) => ALARM_TYPES[alarm.type].label },
    { header: 'Severity', getValue: (alarm) => SEVERITY_LABELS[alarm.severity] },
    { header: 'Reading', getValue: getMeasuredValue },
    { header: 'Cleared at', getValue: (alarm) => formatTime(alarm.clearedAt) },
    { header: 'Duration (min)', getValue: getDurationMin },
    { header: 'Acknowledged at', getValue: (alarm) => formatTime(alarm.acknowledgedAt) },
    { header: 'Acknowledged by', getValue: (alarm) => alarm.ackByName },
    { header: 'Note', getValue: (alarm) => alarm.ackNote },
  ];
  return formatCsv(columns, alarms);
}

/** A command whose deadline has passed at nowMs is exported with its final status. */
export function formatCommandsCsv(commands, { sitesById, timeZone, nowMs }) {
  const formatTime = (timeMs) => formatCsvTime(timeMs, timeZone);
  const columns = [
    { header: 'Sent at', getValue: (command) => formatTime(command.createdAt) },
    ...createSiteColumns(sitesById),
    { header: 'Command', getValue: (command) => ACTIONS[command.action].label },
    { header: 'Setpoint (°C)', getValue: (command) => command.parameters?.setpointC },
    { header: 'Sent by', getValue: (command) => command.userName },
    {
      header: 'Warnings accepted',
      getValue: (command) => command.acceptedWarnings.map(formatWarning).join(', '),
    },
    { header: 'Status', getValue: (command) => COMMAND_STATUS_SYMBOLS[command.status].label },
    {
      header: 'Acknowledged at',
      getValue: (command) => formatTime(getStatusTime(command, 'acknowledged')),
    },
    {
      header: 'Finished at',
      getValue: (command) =>
        formatTime(isCommandActive(command) ? null : getStatusTime(command, command.status)),
    },
    {
      header: 'Result',
      getValue: ({ action, resultState }) => resultState && formatResultState(action, resultState),
    },
    { header: 'Error', getValue: (command) => command.error },
    {
      header: 'Late result',
      getValue: (command) => COMMAND_STATUS_SYMBOLS[command.lateResult?.status]?.label,
    },
  ];
  return formatCsv(
    columns,
    commands.map((command) => applyDeadline(command, nowMs)),
  );
}
