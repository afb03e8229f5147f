import { Bytes } from 'firebase/firestore/lite';
import { runScheduledFunction } from '../../../dev/scheduler/scheduledFunctions.js';
import { packSeries } from '../../../functions/domain/energy/series.js';
import { getShard } from '../../../functions/energy/rollUpDocuments.js';
import { writeRollUps } from '../../../functions/energy/writeRollUps.js';
import { createAdmin, createGroup } from '../../support/fixtures.js';
import { setStoredDocument } from '../../support/storedDocuments.js';
import {
  ALL_SITES,
  buildGridValues,
  createMeteredSite,
  getRolledUpReport,
  getSiteScope,
  importEnergy,
  replayRequest,
} from './meteredSites.js';

jest.mock('firebase-functions/logger');

/** The organisation is in Africa/Nairobi. Tests that report on all sites use dates of their own. */
let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

describe('rollUpEnergy', () => {
  test('puts buffered days on their own dates at every scope', async () => {
    const groupId = await createGroup(admin, 'Buffered');
    const site = await createMeteredSite(admin, { groupId });
    await replayRequest(site, {
      '2025-02-28T00:00+03:00': buildGridValues(100),
      '2025-02-28T06:00+03:00': buildGridValues(104),
    });
    await runScheduledFunction('rollUpEnergy');

    await replayRequest(site, {
      '2025-03-01T00:00+03:00': buildGridValues(110),
      '2025-03-02T00:00+03:00': buildGridValues(130),
    });

    for (const scope of [ALL_SITES, { type: 'group', id: groupId }, getSiteScope(site)]) {
      const { buckets } = await getRolledUpReport(admin, scope, '2025-02-28', {
        endDate: '2025-03-02',
      });
      expect(buckets.map(({ totals }) => totals?.generatedKwh)).toEqual([10, 20, undefined]);
    }
  });

  test('changes nothing when a run is repeated', async () => {
    const startTime = new Date();
    await importEnergy(await createMeteredSite(admin), '2025-04-02', 5);
    await runScheduledFunction('rollUpEnergy');

    await setStoredDocument('checkpoints/energyRollUp', { rolledUpAt: startTime });

    expect((await getRolledUpReport(admin, ALL_SITES, '2025-04-02')).totals.generatedKwh).toBe(5);
  });

  test('ignores the older figures of an overlapping run that finishes last', async () => {
    const site = await createMeteredSite(admin);
    await importEnergy(site, '2025-04-04', 5);
    await runScheduledFunction('rollUpEnergy');
    const { orgId } = admin;
    const { siteId } = site;

    await writeRollUps(orgId, [
      {
        orgId,
        siteId,
        shard: getShard(siteId),
        date: '2025-04-04',
        series: packSeries([]),
        version: 1,
      },
    ]);

    expect((await getRolledUpReport(admin, ALL_SITES, '2025-04-04')).totals.generatedKwh).toBe(5);
  });

  test('applies a new time zone only to later energy', async () => {
    const caller = await createAdmin();
    const site = await createMeteredSite(caller);
    await replayRequest(site, {
      '2025-05-02T22:00Z': buildGridValues(100),
      '2025-05-02T23:00Z': buildGridValues(101),
    });

    await caller.call('updateOrganisation', { timeZone: 'UTC' });
    await replayRequest(site, { '2025-05-03T00:00Z': buildGridValues(103) });

    const { buckets } = await getRolledUpReport(caller, ALL_SITES, '2025-05-02', {
      endDate: '2025-05-03',
    });
    expect(buckets.map(({ totals }) => totals.generatedKwh)).toEqual([2, 1]);
  });
});

describe('a roll-up that fails for one organisation', () => {
  const date = '2025-05-10';
  let otherAdmin;
  let failureMs;
  let runError;

  /** A total of 3 bytes cannot be unpacked, and one of 0 bytes is empty. */
  function storeShard(byteCount) {
    const total = Bytes.fromUint8Array(new Uint8Array(byteCount));
    return setStoredDocument(`orgs/${admin.orgId}/energyShards/damaged`, { period: date, total });
  }

  function getReport(caller) {
    return caller.call('getEnergyReport', { scope: ALL_SITES, startDate: date, endDate: date });
  }

  beforeAll(async () => {
    otherAdmin = await createAdmin();
    await storeShard(3);
    await importEnergy(await createMeteredSite(admin), date, 5);
    failureMs = Date.now();
    runError = await runScheduledFunction('rollUpEnergy').catch((error) => error);
  });

  afterAll(() => storeShard(0));

  test('ends the run with an error', () => {
    expect(runError.name).toBe('AggregateError');
  });

  test("keeps another organisation's figures current", async () => {
    expect((await getReport(otherAdmin)).computedAt).toBeGreaterThanOrEqual(failureMs);
  });

  test("dates that organisation's figures before the failure", async () => {
    expect((await getReport(admin)).computedAt).toBeLessThan(failureMs);
  });

  test('is completed by the first run after the cause ends', async () => {
    await storeShard(0);

    expect((await getRolledUpReport(admin, ALL_SITES, date)).totals.generatedKwh).toBe(5);
  });
});
