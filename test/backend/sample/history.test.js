import { addDays, getLocalDate } from '@mastwatch/functions/domain/time';
import { listSampleAssets } from '../../../dev/sample/equipment.js';
import { writeSiteHistory } from '../../../dev/sample/history.js';
import { createSamplePlant } from '../../../dev/sample/samplePlant.js';
import { SAMPLE_SITES } from '../../../dev/sample/sites.js';
import { runScheduledFunction } from '../../../dev/scheduler/scheduledFunctions.js';
import { SimulatedGateway } from '../../../dev/simulator/SimulatedGateway.js';
import { createAdmin, createGateway, createSite } from '../../support/fixtures.js';
import { readStoredCollection, readStoredDocument } from '../../support/storedDocuments.js';

const SAMPLE_SITE = SAMPLE_SITES.find(({ name }) => name === 'Mai Mahiu');

function getLoadCounterKwh(plant) {
  return plant.devices.find(({ type }) => type === 'rectifier').energyKwh;
}

describe('a sample site with its history and one live message', () => {
  let admin;
  let siteId;
  let initialPlant;
  let gateway;

  beforeAll(async () => {
    const nowMs = Date.now();
    admin = await createAdmin();
    const site = await createSite(admin, { code: SAMPLE_SITE.code });
    siteId = site.siteId;
    await admin.call('importAssets', { rows: listSampleAssets(SAMPLE_SITE, nowMs), dryRun: false });
    initialPlant = createSamplePlant(SAMPLE_SITE, nowMs);
    const plant = await writeSiteHistory({
      orgId: admin.orgId,
      siteId,
      plant: initialPlant,
      endMs: nowMs,
    });
    gateway = new SimulatedGateway({ siteId, plant, client: await createGateway(admin, site) });
    await gateway.reportReadings();
  });

  test('has no rejected point or clock fault', async () => {
    const readings = await readStoredDocument(`orgs/${admin.orgId}/readings/${siteId}`);

    expect(readings).toMatchObject({ rejectedPoints: [], clockFault: null });
  });

  test('has the open alarm of its scenario and no other', async () => {
    const alarms = await readStoredCollection(`orgs/${admin.orgId}/alarms`);

    expect(alarms.filter(({ isOpen }) => isOpen).map(({ type }) => type)).toEqual(['fuel_loss']);
  });

  test('reports the energy that its plant consumed', async () => {
    await runScheduledFunction('rollUpEnergy');
    const endDate = getLocalDate(Date.now(), 'Africa/Nairobi');

    const { totals } = await admin.call('getEnergyReport', {
      scope: { type: 'all' },
      startDate: addDays(endDate, -37),
      endDate,
    });

    const expectedKwh = getLoadCounterKwh(gateway.plant) - getLoadCounterKwh(initialPlant);
    expect(totals.consumedKwh).toBeCloseTo(expectedKwh, 1);
  });
});
