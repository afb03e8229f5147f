import { countOpenAlarms } from '../alarms/alarmState.js';
import { getBackupHours } from '../backupTime.js';
import { getSiteStatus } from '../siteStatus.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';

const BACKUP_END_TOLERANCE_MS = 10 * MINUTE_MS;

/** A load near zero would otherwise give a time that a Timestamp cannot hold. */
const MAX_BACKUP_MS = 365 * DAY_MS;

function estimateBackupEnd(state, { assets, organisation }) {
  if (state.powerSource !== 'battery') return null;
  const { points, newestMessageAt, summary } = state;
  const { offlineAfterMin } = organisation;
  const backupHours = getBackupHours({ assets, points, nowMs: newestMessageAt, offlineAfterMin });
  if (backupHours === null) return null;

  const backupEndsAt = newestMessageAt + Math.round(Math.min(backupHours * HOUR_MS, MAX_BACKUP_MS));
  const hasMoved =
    summary.backupEndsAt === null ||
    Math.abs(backupEndsAt - summary.backupEndsAt) >= BACKUP_END_TOLERANCE_MS;
  return hasMoved ? backupEndsAt : summary.backupEndsAt;
}

/**
 * Returns the monitoring fields of the site document. Every phone listens to every site, so a
 * routine message must leave them equal to state.summary.
 */
export function getSiteSummary(state, { assets, organisation, nowMs }) {
  const { lastSeenAt, powerSource, summary } = state;
  const { alarmCounts, alarmCountsByType } = countOpenAlarms(state.alarms);
  const { offlineAfterMin } = organisation;
  const status = getSiteStatus({ lastSeenAt, alarmCounts, nowMs, offlineAfterMin });
  return {
    status,
    lastSeenAt: status === summary.status ? summary.lastSeenAt : lastSeenAt,
    powerSource,
    backupEndsAt: estimateBackupEnd(state, { assets, organisation }),
    alarmCounts,
    alarmCountsByType,
  };
}
