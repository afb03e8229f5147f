import { BATTERY_RESERVE_PCT } from '@mastwatch/functions/domain/backupTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mastwatch/functions/domain/time';
import { POWER_SOURCE_SYMBOLS, SITE_STATUS_SYMBOLS } from '../../theme/symbols';
import { formatDuration, formatTime } from '../formatTimes';
import { joinDetails } from '../text';
import { hasNeverConnected, NEVER_CONNECTED_SYMBOL } from './lastSeen';

const CRITICAL_BACKUP_MS = HOUR_MS;
const SHORT_BACKUP_MS = 4 * HOUR_MS;

const SOURCE_NOUNS = { grid: 'mains', generator: 'generator', battery: 'battery', solar: 'solar' };

/** An offline site's power source is only its last known one. */
export function isOnBattery(site) {
  return site.powerSource === 'battery' && site.status !== 'offline';
}

function getBackupColor(remainingMs) {
  if (remainingMs < CRITICAL_BACKUP_MS) return 'critical';
  return remainingMs < SHORT_BACKUP_MS ? 'major' : 'battery';
}

/** Returns {value, phrase, color} for the backup time of a site on battery; null without an estimate. */
export function describeBackup({ backupEndsAt }, nowMs) {
  if (backupEndsAt === null) return null;
  const remainingMs = backupEndsAt - nowMs;
  const color = getBackupColor(remainingMs);
  if (remainingMs < MINUTE_MS) return { value: 'In reserve', phrase: 'in reserve', color };
  const value = formatDuration(remainingMs);
  return { value, phrase: `${value} left`, color };
}

/** Formats when the batteries of a site on battery reach their reserve: "until 18:30" or "until 9 Jan". */
export function formatBackupEnd({ backupEndsAt }, { nowMs, timeZone }) {
  if (backupEndsAt === null) return 'no estimate';
  if (backupEndsAt - nowMs < MINUTE_MS) return `${BATTERY_RESERVE_PCT}% or less`;
  const pattern = backupEndsAt - nowMs < DAY_MS ? 'HH:mm' : 'D MMM';
  return `until ${formatTime(backupEndsAt, timeZone, pattern)}`;
}

/** Returns {icon, color, label} for what powers site. */
export function describeSitePower(site, nowMs) {
  if (hasNeverConnected(site)) return NEVER_CONNECTED_SYMBOL;
  const isOffline = site.status === 'offline';
  const symbol = isOffline ? SITE_STATUS_SYMBOLS.offline : POWER_SOURCE_SYMBOLS[site.powerSource];
  if (site.powerSource !== 'battery') return symbol;
  if (isOffline) return { ...symbol, label: joinDetails(symbol.label, 'was on battery') };
  const backup = describeBackup(site, nowMs);
  if (!backup) return symbol;
  return { ...symbol, color: backup.color, label: joinDetails(symbol.label, backup.phrase) };
}

/** States in one sentence what powers site. */
export function formatPowerSentence(site, nowMs) {
  const noun = SOURCE_NOUNS[site.powerSource];
  if (site.status === 'offline') return noun ? `Last seen running on ${noun}` : 'Not reporting';
  if (!noun) return 'Power source unknown';
  const backup = describeBackup(site, nowMs);
  return backup ? `Running on ${noun}, ${backup.phrase}` : `Running on ${noun}`;
}

/** Formats how long site has had its power source; null when that is unknown or under a minute. */
export function formatPowerDuration(site, readings, nowMs) {
  if (site.status === 'offline' || site.powerSource === 'unknown') return null;
  if (readings?.powerSource !== site.powerSource) return null;
  const durationMs = nowMs - readings.powerSourceChangedAt;
  if (durationMs < MINUTE_MS) return null;
  const duration = formatDuration(durationMs);
  // The battery's sentence ends with the time left, which "for" would seem to continue.
  return site.powerSource === 'battery' ? `${duration} so far` : `for ${duration}`;
}
