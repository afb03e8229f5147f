import { analyseText, planText } from '../../support/csvImport';

const SITE = {
  id: 'site1',
  code: 'NK-1',
  name: 'Ridge',
  groupId: null,
  lat: -0.2,
  lng: 36.07,
  addressNote: 'Gate 4',
  gatewayId: 'GW-1',
};

async function planSite(text, options) {
  const [entry] = await planText('sites', text, options);
  return entry;
}

async function planAsset(header, cell, type = 'Generator') {
  const text = `Site code;Serial;Type;${header}\nNK-1;A-1;${type};${cell}\n`;
  const [entry] = await planText('assets', text, { sites: [SITE] });
  return entry;
}

describe('sites', () => {
  test('defaults the name and gateway ID of a new site to its code', async () => {
    const entry = await planSite('Code\nNK-2\n');

    expect(entry).toMatchObject({
      outcome: 'created',
      values: { name: 'NK-2', gatewayId: 'NK-2' },
    });
  });

  test('sends only the matched columns of a known code', async () => {
    const entry = await planSite('Code,Name,Owner\nnk-1,Summit,Towers Ltd\n', { sites: [SITE] });

    expect([entry.outcome, entry.input]).toEqual(['updated', { code: 'nk-1', name: 'Summit' }]);
  });

  test('keeps stored values where cells are empty', async () => {
    const entry = await planSite('Code,Lat,Lng,Address,Gateway\nNK-1,,n/a,,\n', { sites: [SITE] });

    expect(entry.outcome).toBe('unchanged');
  });

  test.each(['N/A', '-', 'TBC'])('reads %s as no group', async (text) => {
    const entry = await planSite(`Code,Region\nNK-2,${text}\n`);

    expect(entry.input).toEqual({ code: 'NK-2' });
  });

  test('keeps NA as a group name', async () => {
    const entry = await planSite('Code,Region\nNK-2,NA\n');

    expect(entry.input.groupName).toBe('NA');
  });

  test('refuses a repeated code and names its first line', async () => {
    const entries = await planText('sites', 'Sites\n\nCode,Name\nNK-2,A\nnk-2,B\n');

    expect(entries[1].reason).toBe('Code nk-2 is already on an earlier row. See line 4.');
  });

  test('refuses a row in the words of the form', async () => {
    const entry = await planSite('Code,Lat,Lng\nNK-2,95,36\n');

    expect(entry.reason).toBe('Latitude must be between −90 and 90.');
  });

  test('reads longitude first when the header says so', async () => {
    const entry = await planSite('Code;Long/Lat\nNK-2;36.07, -0.2\n');

    expect(entry.input).toEqual({ code: 'NK-2', lat: -0.2, lng: 36.07 });
  });

  test('lists the codes that hold forbidden characters', () => {
    expect(analyseText('sites', 'Code\nNK-2\nNK_3/A\n').forbiddenCodes).toEqual(['NK_3/A']);
  });

  test('refuses forbidden characters by default', async () => {
    const entry = await planSite('Code\nNK_3/A\n');

    expect(entry.reason).toBe('Code must be 2 to 20 letters, digits or dashes.');
  });

  test('replaces forbidden characters when asked to', async () => {
    const entry = await planSite('Code\nNK_3/A\n', {
      answers: { replacesForbiddenCharacters: true },
    });

    expect(entry.input.code).toBe('NK-3-A');
  });

  test.each([
    ['more cells than there are columns', 'Code,Address,Gateway\nNK-2,Plot 4, Nakuru,\n'],
    ['Group “#N/A” is a spreadsheet error', 'Code,Group\nNK-2,#N/A\n'],
    ['Gateway ID “3.56938E+14” was rounded', 'Code,Gateway\nNK-2,3.56938E+14\n'],
    ['Latitude “north” cannot be read', 'Code,Lat,Lng\nNK-2,north,36\n'],
    ['Code is empty', 'Code,Name\n,Hill\n'],
    ['This is a totals row', 'Code,Name,Tenants\nTotal,,14\n'],
  ])('refuses a row with the cause "%s"', async (cause, text) => {
    expect((await planSite(text)).reason).toContain(cause);
  });
});

describe('assets', () => {
  test.each([
    ['GENSET', 'generator'],
    ['air_con', 'air_con'],
    ['Grid meter', 'grid_meter'],
  ])('reads the type %s', async (text, expectedType) => {
    expect((await planAsset('Make', '', text)).values.type).toBe(expectedType);
  });

  test.each([
    ['its cell', 'Rating', '17,5 KVA'],
    ['its header', 'Rating (kVA)', '17,5'],
    ['the unit column', 'Rating;Unit', '17,5;kva'],
  ])('takes the unit of a rating from %s', async (_, header, cell) => {
    const { values } = await planAsset(header, cell);

    expect(values).toMatchObject({ ratedValue: 17.5, ratedUnit: 'kVA' });
  });

  test('refuses a rating whose unit differs from the unit column', async () => {
    const { reason } = await planAsset('Rating;Unit', '6000 W;kW');

    expect(reason).toBe('Unit is given as both “W” and “kW”.');
  });

  test('refuses a tank size in gallons', async () => {
    const { reason } = await planAsset('Tank size (gal)', '50');

    expect(reason).toBe('Tank size “50” cannot be read. Write it in litres, like 200.');
  });

  test('reads −48 V as a nominal 48 V', async () => {
    const { values } = await planAsset('Nominal voltage', '-48 VDC', 'Battery');

    expect(values.nominalVoltageV).toBe(48);
  });

  test('reads commands by label or by name', async () => {
    const { values } = await planAsset('Commands', 'START, set_auto_mode');

    expect(values.commands).toEqual(['start', 'set_auto_mode']);
  });

  test('refuses an unknown command', async () => {
    const { reason } = await planAsset('Commands', 'Start, Reset');

    expect(reason).toContain('Commands “Start, Reset” cannot be read');
  });
});

describe('assets with allowsAllCommands', () => {
  const options = { sites: [SITE], answers: { allowsAllCommands: true } };

  test('sends every command of its type for a new asset', async () => {
    const [entry] = await planText('assets', 'Site,Serial,Type\nNK-1,A-1,Door\n', options);

    expect(entry.input.commands).toEqual(['unlock', 'lock']);
  });

  test('sends no commands for a known asset', async () => {
    const [{ values }] = await planText('assets', 'Site,Serial,Type\nNK-1,A-1,Door\n', {
      sites: [SITE],
    });

    const [entry] = await planText('assets', 'Site,Serial,Name\nNK-1,A-1,Gate\n', {
      ...options,
      assets: [values],
    });

    expect(entry.input).toEqual({ siteCode: 'NK-1', serial: 'A-1', name: 'Gate' });
  });

  test('ignores the answer when a column holds the commands', async () => {
    const text = 'Site,Serial,Type,Commands\nNK-1,A-1,Door,Lock\n';

    const [entry] = await planText('assets', text, options);

    expect(entry.input.commands).toEqual(['lock']);
  });
});
