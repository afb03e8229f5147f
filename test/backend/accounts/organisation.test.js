import { createAdmin, createUser } from '../../support/fixtures.js';
import { readStoredDocument, updateStoredDocument } from '../../support/storedDocuments.js';
import { readAuditEntries } from '../organisationRecords.js';
import { readClaims, readUser } from './accountRecords.js';

const ORGANISATION_DATA = { name: 'Coast Towers', timeZone: 'Asia/Kolkata', displayName: 'NOC' };

describe('createOrganisation', () => {
  let admin;

  beforeAll(async () => {
    admin = await createAdmin(ORGANISATION_DATA);
  });

  test('stores the name, the zone and the default thresholds', async () => {
    expect(await readStoredDocument(`orgs/${admin.orgId}`)).toMatchObject({
      name: 'Coast Towers',
      timeZone: 'Asia/Kolkata',
      lowFuelPct: 20,
      lowSohPct: 70,
      offlineAfterMin: 15,
      highTempC: 45,
      lowDcVoltageV: 47,
      schemaVersion: 1,
    });
  });

  test('makes the caller its Administrator', async () => {
    expect(await readUser(admin)).toMatchObject({
      email: admin.email,
      displayName: 'NOC',
      role: 'admin',
      groupIds: [],
    });
  });

  test('sets the claims', async () => {
    expect(await readClaims(admin)).toEqual({ orgId: admin.orgId, role: 'admin' });
  });

  test('writes an audit entry', async () => {
    expect(await readAuditEntries(admin, 'createOrganisation')).toMatchObject([
      { userName: 'NOC', newValues: { name: 'Coast Towers', timeZone: 'Asia/Kolkata' } },
    ]);
  });

  test('refuses a second organisation', async () => {
    await expect(admin.call('createOrganisation', ORGANISATION_DATA)).rejects.toMatchObject({
      code: 'failed-precondition',
      details: { reason: 'already_member' },
    });
  });

  test('refuses the ID token of a deleted account', async () => {
    const user = await createUser();
    await user.call('deleteAccount');

    await expect(user.call('createOrganisation', ORGANISATION_DATA)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('updateOrganisation', () => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(ORGANISATION_DATA);
  });

  test('changes only the given fields', async () => {
    await admin.call('updateOrganisation', { name: 'Lake Towers' });

    expect(await readStoredDocument(`orgs/${admin.orgId}`)).toMatchObject({
      name: 'Lake Towers',
      timeZone: 'Asia/Kolkata',
      lowFuelPct: 20,
      thresholdsChangedAt: null,
    });
  });

  test('audits the old and new value of each changed field', async () => {
    await admin.call('updateOrganisation', { lowFuelPct: 30, lowSohPct: 70 });

    const [{ oldValues, newValues }] = await readAuditEntries(admin, 'updateOrganisation');
    expect([oldValues, newValues]).toEqual([{ lowFuelPct: 20 }, { lowFuelPct: 30 }]);
  });

  test('audits nothing when nothing changes', async () => {
    await admin.call('updateOrganisation', { lowFuelPct: 20 });

    expect(await readAuditEntries(admin, 'updateOrganisation')).toEqual([]);
  });

  test('names the field and the value of an invalid threshold', async () => {
    await expect(admin.call('updateOrganisation', { lowFuelPct: 100 })).rejects.toMatchObject({
      code: 'invalid-argument',
      message: 'lowFuelPct must be in [1, 99], got 100',
      details: { field: 'lowFuelPct' },
    });
  });
});

describe('syncClaims', () => {
  test('copies the stored role to the claims', async () => {
    const admin = await createAdmin();
    await updateStoredDocument(`orgs/${admin.orgId}/users/${admin.userId}`, { role: 'viewer' });

    await admin.call('syncClaims');

    expect(await readClaims(admin)).toEqual({ orgId: admin.orgId, role: 'viewer' });
  });

  test('gives no claims to a user without an organisation', async () => {
    const user = await createUser();

    await user.call('syncClaims');

    expect(await readClaims(user)).toEqual({});
  });
});
