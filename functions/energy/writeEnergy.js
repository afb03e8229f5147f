import { keyBy, mapValues } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { getDocumentRef } from '../common/database.js';
import { encodeDocument, encodeTrackedDocument } from '../common/documents.js';
import { spreadOverDays } from '../domain/energy/intervals.js';

function createIncrements({ start, source, ...figures }) {
  return { start, source, ...mapValues(figures, (value) => FieldValue.increment(value)) };
}

function getFuelEventId({ assetId, type, startedAt }) {
  return `${assetId}_${type}_${startedAt}`;
}

/** Writes one energyIntervals document. Its updatedAt marks it for the next roll-up. */
export function writeSiteDay(writer, siteDay, setOptions = {}) {
  const id = `${siteDay.siteId}_${siteDay.date}`;
  const data = encodeTrackedDocument({ ...siteDay, id });
  writer.set(getDocumentRef(siteDay.orgId, 'energyIntervals', id), data, setOptions);
}

/**
 * Adds the results of applyEnergyMessage to transaction, without a read. The increments apply
 * exactly once, because the same transaction stores the counter baselines that they came from.
 */
export function writeEnergy(transaction, { orgId, siteId, timeZone, energyAmounts, fuelEvents }) {
  for (const { date, intervals } of spreadOverDays(energyAmounts, timeZone)) {
    const siteDay = { orgId, siteId, date, intervals: mapValues(intervals, createIncrements) };
    writeSiteDay(transaction, siteDay, { merge: true });
  }

  const latestEventsById = keyBy(fuelEvents, getFuelEventId);
  for (const [id, { raisesAlarm, ...event }] of Object.entries(latestEventsById)) {
    const fuelEvent = encodeDocument({ ...event, id, orgId, siteId });
    transaction.set(getDocumentRef(orgId, 'fuelEvents', id), fuelEvent);
  }
}
