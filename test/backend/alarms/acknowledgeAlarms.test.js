import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { range } from 'es-toolkit';
import { callFunction } from '../../../dev/client/userClient.js';
import {
  createAdmin,
  createEquippedSite,
  createGroup,
  createMember,
  createUser,
} from '../../support/fixtures.js';
import { readAuditEntries } from '../organisationRecords.js';
import { readAlarms, readSiteDocument } from '../telemetry/siteDocuments.js';
import { createReportingSite } from './reportingSite.js';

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

    const entries = await readAuditEntries(admin, 'acknowledgeAlarms');
    expect(entries.filter(({ siteIds }) => siteIds.includes(site.siteId))).toMatchObject([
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
