import { groupBy } from 'es-toolkit';
import { getDocumentRef } from '../common/database.js';
import { encodeDocument } from '../common/documents.js';
import { DAY_MS, getLocalDate } from '../domain/time.js';
import { fillTrendSeries, getTrendDayStartMs, TREND_RETENTION_MS } from '../domain/trends.js';

function getTrendRef({ orgId, siteId, dayStartMs }) {
  return getDocumentRef(orgId, 'trends', `${siteId}_${getLocalDate(dayStartMs, 'UTC')}`);
}

/** Reads the days that samples fall on. Lists the writeTrend argument of each day they change. */
export async function readChangedTrends(reader, { orgId, siteId }, samples) {
  if (samples.length === 0) return [];
  const samplesByDay = groupBy(samples, ({ timeMs }) => getTrendDayStartMs(timeMs));
  const days = Object.keys(samplesByDay).map((key) => ({ orgId, siteId, dayStartMs: Number(key) }));
  const snapshots = await reader.getAll(...days.map(getTrendRef));
  return days.flatMap((day, index) => {
    const storedJson = snapshots[index].get('series') ?? '{}';
    const series = fillTrendSeries(JSON.parse(storedJson), samplesByDay[day.dayStartMs]);
    return JSON.stringify(series) === storedJson ? [] : [{ ...day, series }];
  });
}

export function writeTrend(writer, { orgId, siteId, dayStartMs, series }) {
  const trendRef = getTrendRef({ orgId, siteId, dayStartMs });
  const trend = {
    id: trendRef.id,
    orgId,
    siteId,
    start: dayStartMs,
    expiresAt: dayStartMs + DAY_MS + TREND_RETENTION_MS,
    series: JSON.stringify(series),
  };
  writer.set(trendRef, encodeDocument(trend));
}
