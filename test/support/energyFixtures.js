import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getLocalDate } from '@mastwatch/functions/domain/time';
import { serverTimestamp } from 'firebase/firestore/lite';
import { setStoredDocument } from './storedDocuments.js';

/**
 * Stores intervals, [{source, …figures}], for the hour that starts at startMs, as all of that day's
 * energy of a site in Africa/Nairobi.
 */
export function storeEnergyHour({ orgId, siteId, startMs }, intervals) {
  const date = getLocalDate(startMs, 'Africa/Nairobi');
  const entries = intervals.map((interval) => [
    `${interval.source}_${startMs}`,
    { ...interval, start: new Date(startMs) },
  ]);
  return setStoredDocument(`orgs/${orgId}/energyIntervals/${siteId}_${date}`, {
    orgId,
    siteId,
    date,
    intervals: Object.fromEntries(entries),
    updatedAt: serverTimestamp(),
  });
}

/** Runs in another process, because the Admin SDK does not load under the phone presets. */
export function rollUpEnergy() {
  return promisify(execFile)(process.execPath, ['dev/scheduler/runOnce.js', 'rollUpEnergy']);
}
