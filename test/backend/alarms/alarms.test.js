import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { range } from 'es-toolkit';
import { callFunction } from '../../../dev/client/userClient.js';
import { runScheduledFunction } from '../../../dev/scheduler/scheduledFunctions.js';
import {
  createAdmin,
  createEquippedSite,
  createGroup,
  createMember,
  createUser,
} from '../../support/fixtures.js';
import { readStoredCollection, readStoredDocument } from '../../support/storedDocuments.js';
import { backdateLastSeen, readAlarms, readSiteDocument } from '../telemetry/siteDocuments.js';

let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

/** Posts one message per element of valuesList, a minute apart and ending now. */
function postBuffer({ gateway }, valuesList) {
  const startMs = Date.now() - valuesList.length * MINUTE_MS;
  return gateway.ingestTelemetry(
    valuesList.map((values, index) => gateway.buildMessage(values, startMs + index * MINUTE_MS)),
  );
}

async function createReportingSite(siteAdmin, fuelPct, overrides) {
  const site = await createEquippedSite(siteAdmin, overrides);
  await site.gateway.reportValues({ 'DG-1': { fuel_pct: fuelPct } });
  return site;
}

describe('acknowledgeAlarms', () => {
  let groupId;
  let operator;

  beforeAll(async () => {
    groupId = await createGroup(admin);
    operator = await createMember(admin, { role: 'operator', groupIds: [groupId] });
  });

  async function readAlarmIds(site) {
    return (await readAlarms(admin, site)).map(({ id }) => id);
  }

  async function acknowledgeSiteAlarms(user, site, note = 'Tanker booked') {
    return user.call('acknowledgeAlarms', { alarmIds: await readAlarmIds(site), note });
  }

  test('records the user, time and note, and leaves the alarm open', async () => {
    const site = await createReportingSite(admin, 15, { groupId });

    await acknowledgeSiteAlarms(operator, site);

    expect(await readAlarms(admin, site)).toMatchObject([
      {
        ackBy: operator.userId,
        ackByName: 'Duty operator',
        ackNote: 'Tanker booked',
        acknowledgedAt: expect.any(Number),
        isOpen: true,
      },
    ]);
  });

  test('writes one audit entry', async () => {
    const site = await createReportingSite(admin, 15, { groupId });

    await acknowledgeSiteAlarms(operator, site);

    const entries = await readStoredCollection(`orgs/${admin.orgId}/auditEntries`);
    expect(
      entries.filter(
        ({ action, siteIds }) => action === 'acknowledgeAlarms' && siteIds.includes(site.siteId),
      ),
    ).toMatchObject([
      {
        userId: operator.userId,
        targetName: 'Low fuel at Menengai Ridge',
        newValues: { note: 'Tanker booked' },
      },
    ]);
  });

  test('keeps the first acknowledgement', async () => {
    const site = await createReportingSite(admin, 15, { groupId });
    await acknowledgeSiteAlarms(operator, site);

    const result = await acknowledgeSiteAlarms(admin, site, 'Seen');

    expect(result).toEqual({ acknowledgedCount: 0 });
    expect(await readAlarms(admin, site)).toMatchObject([{ ackNote: 'Tanker booked' }]);
  });

  test.each([
    ['keeps the acknowledgement while the alarm continues', 14, { ackNote: 'Tanker booked' }],
    [
      'keeps the acknowledgement when the alarm clears',
      80,
      { ackNote: 'Tanker booked', isOpen: false },
    ],
    [
      'needs a new acknowledgement when the severity rises',
      9,
      { severity: 'critical', ackBy: null },
    ],
  ])('%s', async (_description, fuelPct, expectedAlarm) => {
    const site = await createReportingSite(admin, 15);
    await acknowledgeSiteAlarms(admin, site);

    await site.gateway.reportValues({ 'DG-1': { fuel_pct: fuelPct } });

    expect(await readAlarms(admin, site)).toMatchObject([expectedAlarm]);
  });

  test('clears fuel_loss and returns the site to online', async () => {
    const site = await createEquippedSite(admin);
    await postBuffer(
      site,
      [80, 70, 70, 70].map((fuelPct) => ({ 'DG-1': { run_state: 0, fuel_pct: fuelPct } })),
    );

    await acknowledgeSiteAlarms(admin, site, 'Guard called');

    expect(await readAlarms(admin, site)).toMatchObject([
      { type: 'fuel_loss', isOpen: false, ackNote: 'Guard called' },
    ]);
    expect(await readSiteDocument(admin, site, 'sites')).toMatchObject({ status: 'online' });
  });

  test('acknowledges 250 alarms in one call, with no note', async () => {
    const siteAdmin = await createAdmin();
    const site = await createEquippedSite(siteAdmin, { assetTypes: ['door'] });
    await postBuffer(
      site,
      range(500).map((index) => ({ 'DR-1': { door_open: index % 2 } })),
    );
    const alarmIds = (await readAlarms(siteAdmin, site)).map(({ id }) => id);

    const result = await siteAdmin.call('acknowledgeAlarms', { alarmIds });

    expect(result).toEqual({ acknowledgedCount: 250 });
  });

  describe('refusals', () => {
    let ungroupedSite;

    beforeAll(async () => {
      ungroupedSite = await createReportingSite(admin, 15);
    });

    test.each([
      ['a signed-out caller', 'unauthenticated', () => ({ call: callFunction })],
      ['a user with no organisation', 'permission-denied', createUser],
      ['a Viewer', 'permission-denied', () => createMember(admin, { role: 'viewer' })],
      ['an Operator of other groups', 'permission-denied', () => operator],
      ['the Administrator of another organisation', 'not-found', createAdmin],
    ])('refuses %s with %s', async (_description, expectedCode, createCaller) => {
      const caller = await createCaller();

      await expect(acknowledgeSiteAlarms(caller, ungroupedSite)).rejects.toMatchObject({
        code: expectedCode,
      });
      expect(await readAlarms(admin, ungroupedSite)).toMatchObject([{ ackBy: null }]);
    });

    test('acknowledges nothing when one alarm is outside the Operator’s groups', async () => {
      const site = await createReportingSite(admin, 15, { groupId });
      const alarmIds = [...(await readAlarmIds(site)), ...(await readAlarmIds(ungroupedSite))];

      await expect(operator.call('acknowledgeAlarms', { alarmIds })).rejects.toMatchObject({
        code: 'permission-denied',
      });
      expect(await readAlarms(admin, site)).toMatchObject([{ ackBy: null }]);
    });

    test.each([
      ['no alarms', 'alarmIds', { alarmIds: [] }],
      ['501 alarms', 'alarmIds', { alarmIds: range(501).map(String) }],
      ['a path as an id', 'alarmIds.0', { alarmIds: ['../sites/x'] }],
      ['a note of 501 characters', 'note', { alarmIds: ['x'], note: 'n'.repeat(501) }],
    ])('refuses %s and names %s', async (_description, field, data) => {
      await expect(admin.call('acknowledgeAlarms', data)).rejects.toMatchObject({
        code: 'invalid-argument',
        details: { field },
      });
    });
  });
});

describe('sweepOfflineSites, run twice', () => {
  let hourlyAdmin;
  let sites;

  async function createSilentSite(siteAdmin, minuteCount) {
    const site = await createReportingSite(siteAdmin, 80);
    await backdateLastSeen(siteAdmin, site, minuteCount);
    return site;
  }

  beforeAll(async () => {
    hourlyAdmin = await createAdmin();
    await hourlyAdmin.call('updateOrganisation', { offlineAfterMin: 60 });
    sites = {
      neverConnected: await createEquippedSite(admin),
      recent: await createSilentSite(admin, 10),
      silent: await createSilentSite(admin, 16),
      returning: await createSilentSite(admin, 16),
      withinHour: await createSilentSite(hourlyAdmin, 50),
      pastHour: await createSilentSite(hourlyAdmin, 61),
    };
    await runScheduledFunction('sweepOfflineSites');
    await runScheduledFunction('sweepOfflineSites');
  });

  test('marks a site offline with one alarm after 16 minutes of silence', async () => {
    expect(await readSiteDocument(admin, sites.silent, 'sites')).toMatchObject({
      status: 'offline',
    });
    expect(await readAlarms(admin, sites.silent)).toMatchObject([
      { type: 'offline', severity: 'major', assetId: null, assetName: null, isOpen: true },
    ]);
  });

  test('leaves a site online after 10 minutes of silence', async () => {
    expect(await readSiteDocument(admin, sites.recent, 'sites')).toMatchObject({
      status: 'online',
    });
  });

  test('raises no alarm for a site that never connected', async () => {
    expect(await readAlarms(admin, sites.neverConnected)).toEqual([]);
  });

  test('uses the offlineAfterMin of each organisation', async () => {
    expect(await readAlarms(hourlyAdmin, sites.withinHour)).toHaveLength(0);
    expect(await readAlarms(hourlyAdmin, sites.pastHour)).toHaveLength(1);
  });

  test('raises a new alarm when a site that came back falls silent again', async () => {
    await sites.returning.gateway.reportValues({});
    await backdateLastSeen(admin, sites.returning, 16);

    await runScheduledFunction('sweepOfflineSites');

    expect(await readAlarms(admin, sites.returning)).toMatchObject([
      { isOpen: false },
      { isOpen: true },
    ]);
  });
});

describe('a changed threshold', () => {
  let siteAdmin;
  let site;

  beforeEach(async () => {
    siteAdmin = await createAdmin();
    site = await createReportingSite(siteAdmin, 25);
  });

  test('applies to the next message at once', async () => {
    await siteAdmin.call('updateOrganisation', { lowFuelPct: 30 });

    await site.gateway.reportValues({ 'DG-1': { fuel_pct: 24 } });

    expect(await readAlarms(siteAdmin, site)).toMatchObject([{ type: 'low_fuel' }]);
  });

  test('is applied to the stored readings by one run of applyThresholdChanges', async () => {
    await siteAdmin.call('updateOrganisation', { lowFuelPct: 30 });

    await runScheduledFunction('applyThresholdChanges');

    expect(await readAlarms(siteAdmin, site)).toMatchObject([{ type: 'low_fuel', value: 25 }]);
    expect(await readStoredDocument(`orgs/${siteAdmin.orgId}`)).toMatchObject({
      thresholdsChangedAt: null,
    });
  });

  test('clears an alarm when the stored reading is past the new clear level', async () => {
    await site.gateway.reportValues({ 'DG-1': { fuel_pct: 18 } });
    await siteAdmin.call('updateOrganisation', { lowFuelPct: 10 });

    await runScheduledFunction('applyThresholdChanges');

    expect(await readAlarms(siteAdmin, site)).toMatchObject([{ type: 'low_fuel', isOpen: false }]);
  });

  test('gives the offline sweep the new offlineAfterMin of a site whose alarms stay', async () => {
    await siteAdmin.call('updateOrganisation', { offlineAfterMin: 5 });

    await runScheduledFunction('applyThresholdChanges');

    expect(await readSiteDocument(siteAdmin, site, 'readings')).toMatchObject({
      offlineAfterMin: 5,
    });
  });

  test('marks a site offline when offlineAfterMin falls below its silence', async () => {
    await backdateLastSeen(siteAdmin, site, 6);
    await siteAdmin.call('updateOrganisation', { offlineAfterMin: 5 });

    await runScheduledFunction('applyThresholdChanges');

    expect(await readSiteDocument(siteAdmin, site, 'sites')).toMatchObject({ status: 'offline' });
  });
});
