import { groupBy, mapValues, uniq } from 'es-toolkit';
import pMap from 'p-map';
import { database, getCollectionRef, getOrganisationRef } from '../common/database.js';
import { readDocument } from '../common/documents.js';
import { getMonth } from '../domain/energy/dateRanges.js';
import {
  getDateKey,
  mergeRows,
  packSeries,
  sumRows,
  unpackSeries,
} from '../domain/energy/series.js';
import { getShardRef, getTotalRef } from './rollUpDocuments.js';

const CONCURRENCY = 8;

function sumPackedSeries(packedSeries) {
  return packSeries(mergeRows(packedSeries.flatMap((series) => unpackSeries(series))));
}

/** Returns a site's packed monthSeries with the rows of siteDays recomputed. */
function replaceDays(monthSeries, siteDays) {
  const newRows = siteDays.map(({ date, series }) =>
    sumRows(unpackSeries(series), getDateKey(date)),
  );
  const newKeys = newRows.map((row) => row[0]);
  const keptRows = unpackSeries(monthSeries).filter((row) => !newKeys.includes(row[0]));
  return packSeries(mergeRows([...keptRows, ...newRows]));
}

/** Stores siteDays, which share an orgId, shard and month, unless newer versions are stored. */
async function updateShard(transaction, siteDays) {
  const [{ orgId, shard }] = siteDays;
  const month = getMonth(siteDays[0].date);
  const periods = [month, ...uniq(siteDays.map(({ date }) => date))];
  const snapshots = await transaction.getAll(
    ...periods.map((period) => getShardRef(orgId, period, shard)),
  );
  const stored = new Map(periods.map((period, index) => [period, snapshots[index].data()]));

  const writePeriod = (period, fields) => {
    const seriesBySite = { ...stored.get(period)?.seriesBySite, ...fields.seriesBySite };
    const total = sumPackedSeries(Object.values(seriesBySite));
    const shardRef = getShardRef(orgId, period, shard);
    transaction.set(shardRef, { ...fields, period, total }, { merge: true });
  };

  const changedDays = siteDays.filter(
    ({ siteId, date, version }) => version > (stored.get(date)?.versionsBySite[siteId] ?? 0),
  );
  if (changedDays.length === 0) return;

  for (const [date, days] of Object.entries(groupBy(changedDays, (day) => day.date))) {
    writePeriod(date, {
      seriesBySite: Object.fromEntries(days.map((day) => [day.siteId, day.series])),
      versionsBySite: Object.fromEntries(days.map((day) => [day.siteId, day.version])),
    });
  }
  const daysBySite = groupBy(changedDays, (day) => day.siteId);
  writePeriod(month, {
    seriesBySite: mapValues(daysBySite, (days, siteId) =>
      replaceDays(stored.get(month)?.seriesBySite[siteId], days),
    ),
  });
}

async function updateTotal(transaction, orgId, period) {
  const shards = await transaction.get(
    getCollectionRef(orgId, 'energyShards').where('period', '==', period).select('total'),
  );
  const total = sumPackedSeries(shards.docs.map((shard) => shard.get('total')));
  transaction.set(getTotalRef(orgId, period), { total });
}

/**
 * Recomputes the roll-ups that depend on one organisation's siteDays:
 * [{orgId, siteId, shard, date, series, version}]. Totals are recomputed even when no shard
 * changed, because an earlier run may have stopped between the two steps.
 */
export async function writeRollUps(orgId, siteDays) {
  const isDeleted = (await readDocument(getOrganisationRef(orgId))) === null;
  if (isDeleted) return;

  await pMap(
    Object.values(groupBy(siteDays, ({ date, shard }) => `${getMonth(date)}_${shard}`)),
    (days) => database.runTransaction((transaction) => updateShard(transaction, days)),
    { concurrency: CONCURRENCY },
  );
  await pMap(
    uniq(siteDays.flatMap(({ date }) => [date, getMonth(date)])),
    (period) => database.runTransaction((transaction) => updateTotal(transaction, orgId, period)),
    { concurrency: CONCURRENCY },
  );
}
