import { screen, waitFor } from '@testing-library/react-native';
import { createGatewayClient } from '../../dev/client/gatewayClient';
import { parseRecords } from '../support/csvImport';
import {
  createAdmin,
  createEquippedSite,
  createGateway,
  createGroup,
  createMember,
  createSite,
} from '../support/fixtures';
import { choosePickerOption, openTab, pressControl, renderApp } from '../support/phone/app';
import { readStoredCollection } from '../support/storedDocuments';

async function openImportExport(user) {
  const services = await renderApp({ user });
  await pressControl('Settings');
  await pressControl(/export$/i);
  return services;
}

async function chooseFile(services, kind, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  services.files.pickFile.mockResolvedValue({
    name: 'fleet.csv',
    size: bytes.length,
    readBytes: async () => bytes,
  });
  await pressControl(`Import ${kind}`);
  await pressControl('Choose a CSV file');
}

/** Presses the control and returns the text of the file that it shares. */
async function shareFile(services, controlName) {
  const { shareCsv } = services.files;
  shareCsv.mockClear();
  await pressControl(controlName);
  await waitFor(() => expect(shareCsv).toHaveBeenCalled());
  return shareCsv.mock.calls[0][0].text;
}

/** Lets the next call of functionName reach the server, and then fails it. */
function dropNextResponse(functionName) {
  const sendRequest = global.fetch;
  const spy = jest.spyOn(global, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (!String(url).endsWith(functionName)) return response;
    spy.mockRestore();
    throw new TypeError('Network request failed');
  });
}

describe('import', () => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin();
  });

  test('saves the valid rows and shares the refused ones with their lines', async () => {
    const services = await openImportExport(admin);
    await chooseFile(
      services,
      'sites',
      'Towers\n\nSite ID;Lat;Long\nNK_1;-0,2;36,07\nNK_2;95;36\n',
    );

    await pressControl(/Replace them with dashes/, 'switch');
    await pressControl('Preview 2 rows');
    await pressControl('Import 1 site');
    await screen.findByText('1 site imported');

    expect(await readStoredCollection(`orgs/${admin.orgId}/sites`)).toMatchObject([
      { code: 'NK-1', lat: -0.2, lng: 36.07 },
    ]);
    expect(parseRecords(await shareFile(services, 'Share to fix'))).toMatchObject([
      { Line: '5', Reason: 'Latitude must be between −90 and 90.', 'Site ID': 'NK_2' },
    ]);
  });

  test('reads an ambiguous date only as the user answers', async () => {
    await createSite(admin, { code: 'NK-1' });
    const services = await openImportExport(admin);
    await chooseFile(
      services,
      'assets',
      'Site,Serial,Type,Installed\nNK-1,DG-1,Genset,01/02/2024\n',
    );

    await pressControl('Preview 1 row');
    await screen.findByText('Choose which date 01/02/2024 is.');
    await pressControl('2 January 2024', 'radio');
    await pressControl('Preview 1 row');
    await pressControl('Import 1 asset');
    await screen.findByText('1 asset imported');

    expect(await readStoredCollection(`orgs/${admin.orgId}/assets`)).toMatchObject([
      { installDate: '2024-01-02' },
    ]);
  });

  test('previews a column that the user matches', async () => {
    await chooseFile(await openImportExport(admin), 'sites', 'Mast,Name\nNK-7,Ridge\n');

    await pressControl('Code: Choose');
    await pressControl(/^Mast/, 'radio');
    await pressControl('Preview 1 row');

    expect(await screen.findByText('NK-7 · Ridge')).toBeOnTheScreen();
  });

  test('continues after a lost response without adding a site twice', async () => {
    await chooseFile(await openImportExport(admin), 'sites', 'Code\nNK-1\n');
    await pressControl('Preview 1 row');
    dropNextResponse('importSites');

    await pressControl('Import 1 site');
    await pressControl('Continue import');
    await screen.findByText('1 site imported');

    expect(await readStoredCollection(`orgs/${admin.orgId}/sites`)).toHaveLength(1);
  });

  test('says how to save a file that is not UTF-8 text', async () => {
    await chooseFile(await openImportExport(admin), 'sites', [0x50, 0x4b, 0x03, 0x04, 0xff]);

    expect(await screen.findByText(/choose Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
  });
});

describe('gateway keys', () => {
  test('are issued only for the sites that have none', async () => {
    const admin = await createAdmin();
    await createGateway(admin, await createSite(admin));
    await createSite(admin, { code: 'NK-2' });
    const services = await openImportExport(admin);

    await pressControl(/^Gateway keys/);
    await pressControl('Issue 1 key');

    expect(parseRecords(await shareFile(services, 'Share keys'))).toMatchObject([
      { 'Site code': 'NK-2' },
    ]);
  });

  test('can be issued again when their file was lost', async () => {
    const admin = await createAdmin();
    await createGateway(admin, await createSite(admin));
    const services = await openImportExport(admin);

    await pressControl(/^Gateway keys/);
    await pressControl(/Issue again/);
    await pressControl('Replace keys');

    const [record] = parseRecords(await shareFile(services, 'Share keys'));
    const gateway = createGatewayClient({
      gatewayId: record['Gateway ID'],
      gatewayKey: record['Gateway key'],
    });
    expect((await gateway.pollCommands()).status).toBe(200);
  });
});

describe('a reporting fleet', () => {
  let admin;
  let viewer;

  beforeAll(async () => {
    admin = await createAdmin();
    viewer = await createMember(admin, { role: 'viewer' });
    const groupId = await createGroup(admin, 'North');
    const ridge = await createEquippedSite(admin, {
      name: '=Ridge',
      groupId,
      assetTypes: ['generator', 'battery'],
    });
    const valley = await createEquippedSite(admin, { name: 'Valley' });
    await ridge.gateway.reportValues({ 'DG-1': { fuel_pct: 30 }, 'BT-1': { soh_pct: 66 } });
    await valley.gateway.reportValues({ 'DG-1': { fuel_pct: 25 } });
  });

  test.each([
    ['sites', 2],
    ['assets', 3],
  ])('exports %s that import with no change', async (kind, rowCount) => {
    const services = await openImportExport(admin);

    await chooseFile(services, kind, await shareFile(services, `Export ${kind}`));
    await pressControl(`Preview ${rowCount} rows`);

    expect(await screen.findByRole('tab', { name: `Unchanged: ${rowCount}` })).toBeOnTheScreen();
  });

  test('lets a Viewer export alarms but not import', async () => {
    const services = await openImportExport(viewer);

    await pressControl('Export alarms');

    expect(parseRecords(await shareFile(services, 'Share CSV file'))).toMatchObject([
      {
        Site: "'=Ridge",
        Alarm: 'Low battery health',
        'Raised at': expect.stringMatching(/\+03:00$/),
      },
    ]);
    expect(screen.queryByText('Import sites')).toBeNull();
  });

  test('exports the refuelling list of one group', async () => {
    const services = await renderApp({ user: viewer });
    await openTab('Energy');
    await pressControl(/^Fuel planning/);

    await pressControl('Group: All groups');
    await choosePickerOption('North');

    expect(parseRecords(await shareFile(services, 'Export refuelling list'))).toMatchObject([
      { Group: 'North', 'To fill (L)': '140' },
    ]);
  });

  test('lists a battery with its health', async () => {
    await renderApp({ user: viewer });
    await openTab('Energy');

    await pressControl(/^Battery planning/);

    expect(await screen.findByRole('button', { name: /Low health/ })).toHaveTextContent(/66%/);
  });
});
