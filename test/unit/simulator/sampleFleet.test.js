import { planAssetImport } from '@mastwatch/functions/domain/imports/planAssetImport';
import { listSampleAssets } from '../../../dev/sample/equipment.js';
import { createSamplePlant } from '../../../dev/sample/samplePlant.js';
import { SCENARIOS } from '../../../dev/sample/scenarios.js';
import { SAMPLE_SITES } from '../../../dev/sample/sites.js';
import { advancePlant, getPlantValues } from '../../../dev/simulator/plant.js';
import { MIDNIGHT_MS } from './plantFixtures.js';

function findSite(siteName) {
  return SAMPLE_SITES.find(({ name }) => name === siteName);
}

function getSeededValues(siteName, assetType, nowMs) {
  const plant = advancePlant(createSamplePlant(findSite(siteName), nowMs), nowMs);
  return getPlantValues(plant)[plant.devices.find(({ type }) => type === assetType).serial];
}

test('every scenario names a sample site', () => {
  expect(Object.keys(SCENARIOS).filter((siteName) => !findSite(siteName))).toEqual([]);
});

test('importAssets accepts every sample asset', () => {
  const rows = SAMPLE_SITES.flatMap((site) => listSampleAssets(site, MIDNIGHT_MS));
  const sites = SAMPLE_SITES.map((site) => ({ ...site, id: site.code }));

  const plans = planAssetImport(rows, { sites, assets: [] });

  expect(plans.filter(({ outcome }) => outcome !== 'created')).toEqual([]);
});

describe.each(['2025-05-02T00:10:00Z', '2026-11-20T09:45:00Z'])('seeded at %s', (time) => {
  const nowMs = Date.parse(time);

  test('Menengai Ridge runs on its generator with 18.5% fuel', () => {
    expect(getSeededValues('Menengai Ridge', 'generator', nowMs)).toMatchObject({
      run_state: 1,
      fuel_pct: 18.5,
    });
  });

  test('Gilgil Junction is on battery', () => {
    expect(getSeededValues('Gilgil Junction', 'battery', nowMs).power_kw).toBeLessThan(-0.5);
  });

  test('Magadi Works is above the high temperature threshold', () => {
    expect(getSeededValues('Magadi Works', 'air_con', nowMs).temperature_c).toBeGreaterThan(45);
  });
});
