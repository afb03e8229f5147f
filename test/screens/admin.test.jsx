import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGatewayClient } from '../../dev/client/gatewayClient';
import {
  createAdmin,
  createAsset,
  createEquippedSite,
  createGroup,
  createMember,
  createSite,
} from '../support/fixtures';
import {
  chooseDate,
  choosePickerOption,
  fillFields,
  pressControl,
  renderApp,
} from '../support/phone/app';
import { readStoredCollection } from '../support/storedDocuments';

let admin;

const readRecords = (collectionName) =>
  readStoredCollection(`orgs/${admin.orgId}/${collectionName}`);

/** Opens the Site list, or the detail of site when one is given, and presses a control there. */
async function openScreen(controlName, { site, user = admin } = {}) {
  const url = site ? `mastwatch://sites/${site.siteId}` : 'mastwatch://sites';
  const services = await renderApp({ user, url });
  await pressControl(controlName);
  return services;
}

function waitForFormToClose(submitLabel) {
  return waitFor(() => expect(screen.queryByText(submitLabel)).not.toBeOnTheScreen());
}

beforeEach(async () => {
  admin = await createAdmin();
});

describe('Site edit', () => {
  const SITE_FIELDS = { Name: 'Subukia Hill', Code: 'NK-045', 'Gateway ID': 'GW-0107' };

  test('acceptance check 3: latitude 95 blocks the save with a range error', async () => {
    await openScreen('Add site');

    await fillFields({ ...SITE_FIELDS, Latitude: '95', Longitude: '36.2291' });
    await pressControl('Save site');

    expect(await screen.findByText('Latitude must be between −90 and 90.')).toBeOnTheScreen();
    expect(await readRecords('sites')).toEqual([]);
  });

  test('saves a site with pasted coordinates and opens it', async () => {
    const groupId = await createGroup(admin, 'North');
    await openScreen('Add site');

    await fillFields({ ...SITE_FIELDS, Latitude: '−0.0123, 36.2291' });
    await pressControl('Group: Ungrouped');
    await choosePickerOption('North');
    await pressControl('Save site');

    expect(await screen.findByRole('button', { name: 'Connect gateway' })).toBeOnTheScreen();
    expect(await readRecords('sites')).toMatchObject([{ groupId, lat: -0.0123, lng: 36.2291 }]);
  });

  test('fills both coordinates from the current location', async () => {
    const { location } = await openScreen('Add site');
    location.getCurrentPosition.mockResolvedValue({ status: 'found', lat: 0, lng: 36.22912345 });

    await pressControl('Use current location');

    expect(await screen.findByDisplayValue('36.229123')).toBeOnTheScreen();
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('0');
  });

  test('asks for typed coordinates when location access is denied', async () => {
    await openScreen('Add site');

    await pressControl('Use current location');

    expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
  });

  test('keeps both edits after a version conflict', async () => {
    const site = await createSite(admin);
    await openScreen('Edit site', { site });
    await fillFields({ Name: 'Subukia Hill' });
    await admin.call('saveSite', { ...site, addressNote: 'Gate 2' });

    await pressControl('Save site');
    await pressControl('Load their changes');
    await pressControl('Save site');

    await waitForFormToClose('Save site');
    expect(await readRecords('sites')).toMatchObject([
      { name: 'Subukia Hill', addressNote: 'Gate 2' },
    ]);
  });

  test('shows a code in use at its field', async () => {
    await createSite(admin, { code: 'nk-045' });
    await openScreen('Add site');

    await fillFields(SITE_FIELDS);
    await pressControl('Save site');

    expect(await screen.findByText('Another site already has this code.')).toBeOnTheScreen();
  });

  test('creates and chooses a group without leaving the form', async () => {
    await openScreen('Add site');

    await pressControl('Group: Ungrouped');
    await choosePickerOption('New group…');
    await fillFields({ 'Group name': 'North' });
    await pressControl('Create group');

    expect(await screen.findByLabelText('Group: North')).toBeOnTheScreen();
  });

  test('deletes a site after a confirmation', async () => {
    await openScreen('Edit site', { site: await createSite(admin) });

    await pressControl('Delete site');
    await pressControl('Delete for good');

    expect(await screen.findByText('Add your first site')).toBeOnTheScreen();
  });
});

describe('Site groups', () => {
  test('creates a group', async () => {
    await openScreen('Site groups');

    await pressControl('New group');
    await fillFields({ 'Group name': 'North' });
    await pressControl('Create group');

    expect(await screen.findByLabelText('North, No sites yet')).toBeOnTheScreen();
  });

  test('moves the sites of a deleted group to Ungrouped', async () => {
    await createGroup(admin, 'South');
    await createSite(admin, { groupId: await createGroup(admin, 'North') });
    await openScreen('Site groups');

    await pressControl('Edit North');
    await pressControl('Delete group');
    await pressControl('Delete for good');

    expect(await screen.findByLabelText('Ungrouped, 1 site, 1 offline')).toBeOnTheScreen();
  });

  test('shows a Viewer the counts without any editing control', async () => {
    await createSite(admin, { groupId: await createGroup(admin, 'North') });

    await openScreen('Site groups', { user: await createMember(admin, { role: 'viewer' }) });

    expect(await screen.findByLabelText('North, 1 site, 1 offline')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /New group|Edit North/ })).toBeNull();
  });

  test('moves the selected sites to a group', async () => {
    const groupId = await createGroup(admin, 'North');
    await createSite(admin);
    await renderApp({ user: admin, url: 'mastwatch://sites' });

    fireEvent(await screen.findByRole('button', { name: /^Menengai Ridge,/ }), 'longPress');
    await pressControl('Move to group');
    await pressControl('North', 'radio');
    await pressControl('Move 1 site');

    await screen.findByText('1 site moved to North');
    expect(await readRecords('sites')).toMatchObject([{ groupId }]);
  });
});

describe('Asset edit', () => {
  test('saves a battery with the chosen unit, date and commands', async () => {
    await openScreen('Add asset', { site: await createSite(admin) });

    await pressControl('Battery', 'radio');
    await fillFields({ Serial: 'BT-1', 'Rated capacity': '600,5' });
    await pressControl('Ah', 'tab');
    await pressControl('Start battery test', 'switch');
    await pressControl('Install date: Not set');
    await chooseDate('2022-03-12');
    await pressControl('Save asset');

    await waitForFormToClose('Save asset');
    expect(await readRecords('assets')).toMatchObject([
      {
        type: 'battery',
        name: 'Battery',
        ratedValue: 600.5,
        ratedUnit: 'Ah',
        installDate: '2022-03-12',
        commands: ['stop_test'],
      },
    ]);
  });

  test('maps a point that the gateway sent under its own name', async () => {
    const site = await createEquippedSite(admin);
    await site.gateway.reportValues({ 'DG-1': { R1408: 8 } });
    await openScreen(/^Generator 1,/, { site });
    await pressControl('Edit asset');

    await pressControl('R1408');
    await pressControl('Reading: Choose');
    await choosePickerOption('State');
    await fillFields({ Running: '8, 9', Fault: '' });
    await pressControl('Add mapping');
    await pressControl('Save asset');

    await waitForFormToClose('Save asset');
    const [{ pointMap }] = await readRecords('assets');
    expect(pointMap).toEqual([
      { sourcePoint: 'R1408', point: 'run_state', valueMap: { 0: 0, 8: 1, 9: 1, 2: 2, 3: 3 } },
    ]);
  });

  test("copies the settings of another site's asset, but not its serial", async () => {
    const { siteId } = await createSite(admin, { name: 'Gilgil Junction' });
    const pointMap = [{ sourcePoint: 'R1027', point: 'fuel_pct', scale: 0.1 }];
    await createAsset(admin, { siteId, pointMap });
    await openScreen('Add asset', { site: await createSite(admin) });

    await pressControl('Copy from another site');
    await pressControl('Gilgil Junction', 'radio');
    await pressControl('Generator 1', 'radio');

    expect(await screen.findByText('R1027 → Fuel level')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tank size')).toHaveDisplayValue('200');
    expect(screen.getByLabelText('Serial')).toHaveDisplayValue('');
  });

  test('returns to the site after deleting an asset', async () => {
    await openScreen(/^Generator 1,/, { site: await createEquippedSite(admin) });
    await pressControl('Edit asset');

    await pressControl('Delete asset');
    await pressControl('Delete for good');

    expect(await screen.findByRole('button', { name: 'Edit site' })).toBeOnTheScreen();
    expect(await readRecords('assets')).toEqual([]);
  });
});

describe('Gateway', () => {
  test('turns from waiting to connected when the issued key is used', async () => {
    const site = await createSite(admin);
    const { sharing } = await openScreen('Connect gateway', { site });
    await pressControl('Issue key');
    await pressControl('Copy key');
    await screen.findByText('Waiting for the first message');
    const [gatewayKey] = sharing.copyText.mock.lastCall;

    await createGatewayClient({ gatewayId: site.gatewayId, gatewayKey }).reportValues({});

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  test('asks before leaving with a replacement key that was not copied', async () => {
    await openScreen('Connect gateway', { site: await createEquippedSite(admin) });
    await pressControl('Replace key');
    await pressControl('Revoke and replace');
    await screen.findByText(/^mwk_/);

    await pressControl('Back');

    expect(await screen.findByText('Leave without copying the key?')).toBeOnTheScreen();
  });

  test('issues no key while the phone is offline', async () => {
    const { network } = await openScreen('Connect gateway', { site: await createSite(admin) });
    await screen.findByText('Issue key');

    act(() => network.setValue(false));

    expect(
      await screen.findByRole('button', { name: 'Issue key', disabled: true }),
    ).toBeOnTheScreen();
  });
});

test('adds an unmatched serial as an asset', async () => {
  const site = await createEquippedSite(admin);
  await site.gateway.reportValues({ 'DG-9': { fuel_pct: 80 } });
  await renderApp({ user: admin });
  await pressControl('Settings');
  await pressControl(/^Unmatched messages/);

  await pressControl('Add as asset');
  await pressControl('Save asset');

  expect(await screen.findByText('Now matches')).toBeOnTheScreen();
});
