import { chunk, groupBy, range, uniq, zipObject } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { database } from '../common/database.js';
import { selectRows } from '../domain/energy/report.js';
import { getTotals, mergeRows, unpackSeries } from '../domain/energy/series.js';
import { getShard, getShardRef, getTotalRef, SHARD_COUNT } from './rollUpDocuments.js';

const CONCURRENCY = 8;
const DOCUMENTS_PER_REQUEST = 16;

function listShardReads(siteIds) {
  if (siteIds === null) {
    return range(SHARD_COUNT).map((shard) => ({ shard, fieldMask: ['seriesBySite'] }));
  }
  return Object.entries(groupBy(siteIds, getShard)).map(([shard, shardSiteIds]) => ({
    shard,
    fieldMask: shardSiteIds.map((siteId) => new FieldPath('seriesBySite', siteId)),
  }));
}

/**
 * Reads each shard that holds one of siteIds, and lists the results of reduceSites, which takes one
 * request's [{siteId, seriesByPeriod}]. Reducing each request bounds the memory of a long report.
 */
function mapShards({ orgId, siteIds }, periods, reduceSites) {
  const readShards = async (shardReads) => {
    const shardRefs = shardReads.flatMap(({ shard }) =>
      periods.map((period) => getShardRef(orgId, period, shard)),
    );
    const fieldMask = uniq(shardReads.flatMap((shardRead) => shardRead.fieldMask));
    const snapshots = await database.getAll(...shardRefs, { fieldMask });
    const sitesById = {};
    snapshots.forEach((snapshot, index) => {
      for (const [siteId, series] of Object.entries(snapshot.get('seriesBySite') ?? {})) {
        sitesById[siteId] ??= { siteId, seriesByPeriod: {} };
        sitesById[siteId].seriesByPeriod[periods[index % periods.length]] = unpackSeries(series);
      }
    });
    return reduceSites(Object.values(sitesById));
  };
  const shardsPerRequest = Math.ceil(DOCUMENTS_PER_REQUEST / periods.length);
  const requests = chunk(listShardReads(siteIds), shardsPerRequest);
  return pMap(requests, readShards, { concurrency: CONCURRENCY });
}

/** Sums a list of period → series objects into one. */
function sumByPeriod(periods, addends) {
  const sumPeriod = (period) => mergeRows(addends.flatMap((addend) => addend[period] ?? []));
  return zipObject(periods, periods.map(sumPeriod));
}

/** Returns period → the summed series of selection: {orgId, siteIds}, with null for all sites. */
export async function readSummedSeries(selection, periods) {
  if (selection.siteIds === null) {
    const totalRefs = periods.map((period) => getTotalRef(selection.orgId, period));
    const snapshots = await database.getAll(...totalRefs);
    const series = snapshots.map((snapshot) => unpackSeries(snapshot.get('total')));
    return zipObject(periods, series);
  }
  const shardSums = await mapShards(selection, periods, (sites) => {
    const addends = sites.map((site) => site.seriesByPeriod);
    return sumByPeriod(periods, addends);
  });
  return sumByPeriod(periods, shardSums);
}

/** Lists {siteId, …totals} for each site of selection that has figures in plannedRange. */
export async function readSiteTotals(selection, plannedRange) {
  const totalsByShard = await mapShards(selection, plannedRange.periods, (sites) =>
    sites.flatMap(({ siteId, seriesByPeriod }) => {
      const rows = selectRows(seriesByPeriod, plannedRange);
      return rows.length > 0 ? [{ siteId, ...getTotals(rows) }] : [];
    }),
  );
  return totalsByShard.flat();
}
