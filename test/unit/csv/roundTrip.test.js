import { assetSchema } from '@mastwatch/functions/domain/schemas/asset';
import { siteSchema } from '@mastwatch/functions/domain/schemas/site';
import fc from 'fast-check';
import { formatAssetsCsv, formatSitesCsv } from '../../../helpers/csv/fleetExports';
import { formatRefusedRowsCsv } from '../../../helpers/csv/importExports';
import { formatAssetsTemplate, formatSitesTemplate } from '../../../helpers/csv/templates';
import { analyseText, planText } from '../../support/csvImport';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...`a1é塔 =+-@'",;|\t\n\\`), minLength: 1, maxLength: 8 })
  .filter((text) => text.trim() !== '');

function createDecimalArbitrary(min, max) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

const siteArbitrary = fc
  .record({
    name: textArbitrary,
    addressNote: textArbitrary,
    gatewayId: textArbitrary,
    lat: createDecimalArbitrary(-90, 90),
    lng: createDecimalArbitrary(-180, 180),
  })
  .map((values) => siteSchema.parse({ ...values, code: '-A1', groupId: 'group1' }));

const assetArbitrary = fc
  .record({
    serial: textArbitrary,
    name: textArbitrary,
    sourcePoint: textArbitrary,
    ratedValue: createDecimalArbitrary(0, 2000),
    commands: fc.subarray(['start', 'stop', 'set_auto_mode']),
  })
  .map(({ sourcePoint, ...values }) =>
    assetSchema.parse({
      ...values,
      type: 'generator',
      ratedUnit: 'kVA',
      installDate: '2024-02-01',
      tankLitres: 1200,
      pointMap: [
        { sourcePoint, point: 'fuel_pct', scale: 0.1, offset: -2 },
        { sourcePoint: 'Engine', point: 'run_state', valueMap: { 0: 0, 8: 1 } },
      ],
    }),
  );

test('an exported site imports with the same values', async () => {
  const groups = [{ id: 'group1', name: '=North' }];

  await fc.assert(
    fc.asyncProperty(siteArbitrary, async (site) => {
      const [entry] = await planText('sites', formatSitesCsv({ sites: [site], groups }), {
        groups,
      });

      expect(entry.values).toEqual(site);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an exported asset imports with the same values', async () => {
  const sites = [{ id: 'site1', code: 'A1' }];

  await fc.assert(
    fc.asyncProperty(assetArbitrary, async (values) => {
      const assets = [{ ...values, siteId: 'site1' }];

      const [entry] = await planText('assets', formatAssetsCsv({ assets, sites }), { sites });

      expect(entry.values).toEqual(assets[0]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the site template imports as it is', async () => {
  const entries = await planText('sites', formatSitesTemplate());

  expect(entries.map((entry) => entry.outcome)).toEqual(['created', 'created']);
});

test('the asset template imports as it is', async () => {
  const sites = [{ id: 'site1', code: 'EXAMPLE-1' }];

  const entries = await planText('assets', formatAssetsTemplate(), { sites });

  expect(entries.map((entry) => entry.outcome)).toEqual(Array(7).fill('created'));
});

test('refused rows keep their delimiter and numbers, and their text stays text', async () => {
  const text = 'Code;Name;Lat;Lng\n\nNK-1;=A1;-95,5;36\n';

  const csv = formatRefusedRowsCsv(analyseText('sites', text).table, await planText('sites', text));

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFLine;Reason;Code;Name;Lat;Lng',
    `3;Latitude must be between −90 and 90.;NK-1;"'=A1";"-95,5";36`,
    '',
  ]);
});
