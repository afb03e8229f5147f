import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { range } from 'es-toolkit';
import { cachePlan } from '../../../functions/planning/planCache.js';
import { createAdmin, createEquippedSite, createMember } from '../../support/fixtures.js';

describe('a reporting site', () => {
  let site;
  let viewer;

  beforeAll(async () => {
    const admin = await createAdmin();
    viewer = await createMember(admin, { role: 'viewer' });
    site = await createEquippedSite(admin, { assetTypes: ['generator', 'battery', 'rectifier'] });
    await site.gateway.reportValues({
      'DG-1': { fuel_pct: 30 },
      'BT-1': { soh_pct: 80, soc_pct: 70 },
      'RC-1': { load_power_kw: 3 },
    });
  });

  test('has its generator in the fuel plan', async () => {
    const { rows } = await viewer.call('getPlanningReport', { kind: 'fuel' });

    expect(rows).toMatchObject([
      { assetId: site.assetIds.generator, fuelPct: 30, litresToFill: 140 },
    ]);
  });

  test('has its battery in the battery plan', async () => {
    const { rows } = await viewer.call('getPlanningReport', { kind: 'battery' });

    expect(rows).toMatchObject([{ assetId: site.assetIds.battery, healthPct: 80, backupHours: 4 }]);
  });

  test('is not in the plan of another organisation', async () => {
    const otherAdmin = await createAdmin();

    expect((await otherAdmin.call('getPlanningReport', { kind: 'fuel' })).rows).toEqual([]);
  });
});

describe('the cache', () => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin();
  });

  function cacheFuelPlan({ rowCount, ageMin }) {
    const rows = range(rowCount).map((index) => ({ assetId: `asset${index}` }));
    return cachePlan(
      { orgId: admin.orgId, kind: 'fuel' },
      { rows, computedAt: Date.now() - ageMin * MINUTE_MS },
    );
  }

  async function countFuelRows() {
    return (await admin.call('getPlanningReport', { kind: 'fuel' })).rows.length;
  }

  test('serves a large plan for 15 minutes', async () => {
    await cacheFuelPlan({ rowCount: 1500, ageMin: 10 });

    expect(await countFuelRows()).toBe(1500);
  });

  test('expires after 15 minutes', async () => {
    await cacheFuelPlan({ rowCount: 1500, ageMin: 16 });

    expect(await countFuelRows()).toBe(0);
  });

  test('holds no small plan', async () => {
    await cacheFuelPlan({ rowCount: 199, ageMin: 0 });

    expect(await countFuelRows()).toBe(0);
  });

  test('ignores the last pages of an earlier, longer plan', async () => {
    await cacheFuelPlan({ rowCount: 1500, ageMin: 2 });
    await cacheFuelPlan({ rowCount: 900, ageMin: 1 });

    expect(await countFuelRows()).toBe(900);
  });
});
