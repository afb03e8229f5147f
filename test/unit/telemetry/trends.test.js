import {
  fillTrendSeries,
  getTrendDayStartMs,
  listTrendSamples,
} from '@mastwatch/functions/domain/trends';
import { groupBy } from 'es-toolkit';
import { buildMessage, createSiteModel, getTimeAfter } from './siteModel.js';

function postCharge(site, chargePct, minuteCount, receivedMinuteCount = minuteCount) {
  const message = buildMessage({ 'BT-1': { soc_pct: chargePct } }, getTimeAfter(minuteCount));
  site.postBody(message, getTimeAfter(receivedMinuteCount));
}

function listChargeValues(site, startMinuteCount, endMinuteCount) {
  const samplesByDay = groupBy(site.trendSamples, ({ timeMs }) => getTrendDayStartMs(timeMs));
  const trendDocuments = Object.entries(samplesByDay).map(([dayStartMs, samples]) => ({
    start: Number(dayStartMs),
    series: JSON.stringify(fillTrendSeries({}, samples)),
  }));
  return listTrendSamples(trendDocuments, {
    assetId: 'BT-1',
    point: 'soc_pct',
    startMs: getTimeAfter(startMinuteCount),
    endMs: getTimeAfter(endMinuteCount),
  }).map(({ value }) => value);
}

test('takes one trend sample from each 15 minutes of messages', () => {
  const site = createSiteModel();

  site.postSeries('BT-1', 'soc_pct', [90, 89, 88, 87, 86, 85, 84]);

  expect(site.trendSamples.map(({ value }) => value)).toEqual([90, 87, 84]);
});

test('tells a gap from a zero', () => {
  const site = createSiteModel();

  postCharge(site, 90, 0);
  postCharge(site, 0, 30);

  expect(listChargeValues(site, 0, 45)).toEqual([90, null, 0, null]);
});

test('continues across midnight', () => {
  const site = createSiteModel();

  postCharge(site, 90, 959);
  postCharge(site, 89, 960);

  expect(listChargeValues(site, 950, 965)).toEqual([90, 89]);
});

test('fills an empty slot from a late sample', () => {
  const site = createSiteModel();
  postCharge(site, 80, 15);

  postCharge(site, 85, 2, 16);

  expect(listChargeValues(site, 0, 15)).toEqual([85, 80]);
});

test('keeps a filled slot when a late sample falls in it', () => {
  const site = createSiteModel();
  postCharge(site, 80, 10);

  postCharge(site, 85, 2, 11);

  expect(listChargeValues(site, 0, 10)).toEqual([80]);
});

test('corrects a slot when a sample replaces the reading of the same time', () => {
  const site = createSiteModel();
  postCharge(site, 8, 0);

  postCharge(site, 80, 0);

  expect(listChargeValues(site, 0, 0)).toEqual([80]);
});
