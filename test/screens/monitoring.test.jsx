import { screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PowerFlowLink } from '../../screens/sites/PowerFlowLink';
import { readCache } from '../../stores/cacheStorage';
import { createOnlineSite, setMaintenanceLock, takeSiteOffline } from '../support/commandFixtures';
import { createAdmin, createGroup, createMember, createSite } from '../support/fixtures';
import {
  choosePickerOption,
  fillFields,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../support/phone/app';
import { readStoredCollection, setStoredDocument } from '../support/storedDocuments';

const SITE_LIST_URL = 'mastwatch://sites';
const OFFLINE_BANNER = /^Offline — data as of .*\d\d:\d\d$/;

function findButton(name) {
  return screen.findByRole('button', { name });
}

function findSiteRow(name) {
  return screen.findByLabelText(new RegExp(`^${name},`));
}

function waitUntilSheetCloses() {
  return waitFor(() => expect(screen.queryByLabelText('Dismiss')).not.toBeOnTheScreen());
}

function openSite(user, { siteId }, tab = 'live') {
  return renderApp({ user, url: `${SITE_LIST_URL}/${siteId}?tab=${tab}` });
}

function buildFuelValues(fuelPct) {
  return { 'DG-1': { run_state: 1, power_kw: 5.2, fuel_pct: fuelPct } };
}

/** A 30 kWh bank under a 3 kW load lasts 1 hour for each 10 points of chargePct above 20. */
function createBatterySite(admin, name, chargePct) {
  return createOnlineSite(admin, {
    name,
    assetTypes: ['battery', 'rectifier'],
    values: {
      'BT-1': { soc_pct: chargePct, soh_pct: 100, power_kw: -3 },
      'RC-1': { load_power_kw: 3 },
    },
  });
}

describe('a new organisation', () => {
  let admin;
  beforeEach(async () => {
    admin = await createAdmin();
  });

  test('acceptance check 2: a new site is in the Site list and in its group’s count', async () => {
    await createGroup(admin, 'North');
    await renderApp({ user: admin, url: SITE_LIST_URL });

    await pressControl('Add site');
    await fillFields({
      Name: 'S1',
      Code: 'S1',
      Latitude: '-0.2',
      Longitude: '36.07',
      'Gateway ID': 'GW-1',
    });
    await pressControl(/^Group/);
    await choosePickerOption('North');
    await pressControl('Save site');
    await pressControl('Back');

    expect(await findButton('S1, S1, North, Never connected')).toBeOnTheScreen();
    await pressControl('Site groups');
    expect(await findButton('North, 1 site, 1 offline')).toBeOnTheScreen();
  });

  test('acceptance check 4: fuel at 18.5% raises Home’s low-fuel count and an alarm', async () => {
    const site = await createOnlineSite(admin, { values: buildFuelValues(21) });
    await renderApp({ user: admin });
    await findButton('Low fuel: 0');

    await site.gateway.reportValues(buildFuelValues(18.5));

    expect(await findButton('Low fuel: 1')).toBeOnTheScreen();
    await pressControl('Alarms, 1 unacknowledged');
    expect(await screen.findByText('Low fuel · 18.5%')).toBeOnTheScreen();
  });

  test('acceptance check 5: the low-fuel alarm stays open at 22% and clears at 26%', async () => {
    const site = await createOnlineSite(admin, { values: buildFuelValues(18.5) });
    await openSite(admin, site);

    await site.gateway.reportValues(buildFuelValues(22));
    expect(await screen.findByLabelText(/^Generator fuel: 22\.0%.*Major alarm$/)).toBeOnTheScreen();
    await pressControl('Back');
    expect(await findButton('Low fuel: 1')).toBeOnTheScreen();

    await site.gateway.reportValues(buildFuelValues(26));
    expect(await findButton('Low fuel: 0')).toBeOnTheScreen();
  });

  test('acceptance check 6: a site last seen 16 minutes ago is offline and refuses commands', async () => {
    await takeSiteOffline(await createOnlineSite(admin, { name: 'S1' }));
    await renderApp({ user: admin, url: SITE_LIST_URL });

    await pressControl(/^S1,.* Offline, last seen 1[56]\smin ago$/);
    await pressControl(/^Generator 1,/);
    await pressControl('Start');

    expect(await screen.findByText('Site offline — command not sent')).toBeOnTheScreen();
  });

  test('Home counts a silent site that the list has shown as offline before the sweep', async () => {
    await takeSiteOffline(await createOnlineSite(admin));
    await renderApp({ user: admin, url: SITE_LIST_URL });
    await screen.findByText('Offline');

    await openTab('Home');

    expect(await findButton('1 offline')).toBeOnTheScreen();
  });

  test('a Viewer’s empty Home says who adds sites', async () => {
    await renderApp({ user: await createMember(admin, { role: 'viewer' }) });

    expect(await screen.findByText(/once an Administrator adds them/)).toBeOnTheScreen();
    expect(screen.queryByText('Add your first site')).toBeNull();
  });

  test('Site detail says when someone else deletes the site', async () => {
    const site = await createSite(admin);
    await openSite(admin, site);
    await screen.findByText('No assets yet');

    await admin.call('deleteSite', { siteId: site.siteId });

    expect(await screen.findByText('This site no longer exists')).toBeOnTheScreen();
  });
});

describe('a fleet of three sites', () => {
  let admin;
  let generatorSite;
  let dateNowSpy;
  afterEach(() => dateNowSpy?.mockRestore());
  beforeAll(async () => {
    admin = await createAdmin();
    generatorSite = await createOnlineSite(admin, {
      name: 'Ménengai',
      values: buildFuelValues(18.5),
    });
    await createBatterySite(admin, 'Bahati', 85);
    await createBatterySite(admin, 'Gilgil', 35);
  });

  test('Home names the site with the shortest backup time', async () => {
    await renderApp({ user: admin });

    expect(await findButton(/^Shortest backup: Gilgil, 1\sh \d+\smin left$/)).toBeOnTheScreen();
  });

  test('a Home card opens the Site list with its filter', async () => {
    await renderApp({ user: admin });

    await pressControl('Low fuel: 1');

    expect(await findSiteRow('Ménengai')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 sites')).toBeOnTheScreen();
  });

  test('a pinned site appears on Home', async () => {
    await openSite(await createMember(admin, { role: 'viewer' }), generatorSite);

    await pressControl('Pin');
    await screen.findByText('Pinned to Home');
    await pressControl('Back');

    expect(await findSiteRow('Ménengai')).toBeOnTheScreen();
  });

  test('"Select all" selects only the sites that match the filters', async () => {
    await renderApp({ user: admin, url: SITE_LIST_URL });
    await pressControl('Status: Any status');
    await pressControl('On battery', 'radio');

    await pressControl('Select sites');
    await pressControl('Select all');

    expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  });

  test('an Operator can neither add nor select sites', async () => {
    await renderApp({ user: await createMember(admin, { role: 'operator' }), url: SITE_LIST_URL });

    await findSiteRow('Bahati');

    expect(screen.queryByLabelText(/^(Add site|Select sites)$/)).toBeNull();
  });

  test('"Clear filters" restores the list after a search without a match', async () => {
    await renderApp({ user: admin, url: SITE_LIST_URL });
    await fillFields({ 'Search name, code or gateway': 'harbour' });
    await screen.findByText('“harbour”');

    await pressControl('Clear filters');

    expect(await findSiteRow('Bahati')).toBeOnTheScreen();
  });

  test('one site’s update renders only that site’s row again', async () => {
    // A clock tick renders every row, so Date stands still. A render gives a row new props.
    dateNowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    const listRowProps = () => screen.getAllByLabelText(/, last seen /).map((row) => row.props);
    await renderApp({ user: admin, url: SITE_LIST_URL });
    await waitFor(() => expect(listRowProps()).toHaveLength(3));
    const previousProps = listRowProps();

    await setMaintenanceLock(admin, generatorSite);
    await screen.findByText('Under maintenance');

    const isRenderedByRow = listRowProps().map((props, index) => props !== previousProps[index]);
    expect(isRenderedByRow).toEqual([true, false, false]);
  });

  describe('after a cold start without a network', () => {
    let services;
    beforeEach(async () => {
      services = await renderApp({ user: admin, url: SITE_LIST_URL });
      await findSiteRow('Bahati');
      services.network.setValue(false);
      await restartApp(services, { url: SITE_LIST_URL });
      await screen.findByText(OFFLINE_BANNER);
    });

    test('acceptance check 11: the cached list has the banner, and Add site is disabled', async () => {
      expect(await findSiteRow('Bahati')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Add site' })).toBeDisabled();
    });

    test('Firestore’s empty snapshot replaces neither the sites on Home nor the cache', async () => {
      await openTab('Home');
      expect(await findButton('Total sites: 3')).toBeOnTheScreen();

      await restartApp(services);

      expect((await readCache()).tables.sites).toHaveLength(3);
    });

    test('the list goes live without a restart when the network returns', async () => {
      await admin.call('moveSites', {
        siteIds: [generatorSite.siteId],
        groupId: await createGroup(admin, 'Coast'),
      });

      services.network.setValue(true);

      expect(await screen.findByLabelText(/^Ménengai,.* Coast,/)).toBeOnTheScreen();
      expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
    });
  });
});

describe('one site', () => {
  let admin;
  let site;
  beforeAll(async () => {
    admin = await createAdmin();
  });

  describe('with a running generator', () => {
    const isFlowMoving = () => screen.UNSAFE_getAllByType(PowerFlowLink)[0].props.isMoving;
    let services;
    beforeEach(async () => {
      site = await createOnlineSite(admin, { values: buildFuelValues(60) });
      services = await openSite(admin, site);
      await screen.findByText('Running on generator');
    });

    test.each([
      ['the readings go stale', () => takeSiteOffline(site)],
      ['the phone goes offline', () => services.network.setValue(false)],
      ['another screen covers it', () => pressControl('Edit site')],
    ])('the power flow stops moving when %s', async (_, changeState) => {
      expect(isFlowMoving()).toBe(true);

      await changeState();

      await waitFor(() => expect(isFlowMoving()).toBe(false));
    });

    test('a tile opens its trend, where a tap reads a value', async () => {
      await pressControl(/^Generator fuel: 60\.0%/);
      const chart = await screen.findByLabelText(/^Fuel level over 24 hours/);

      fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x: 1000 }]);

      await waitFor(() => expect(chart).toHaveAccessibilityValue({ text: /^60\.0%, / }));
    });
  });

  describe('notes', () => {
    async function readNoteTexts() {
      const notes = await readStoredCollection(`orgs/${admin.orgId}/siteNotes`);
      return notes.filter((note) => note.siteId === site.siteId).map((note) => note.text);
    }

    function storeNote(authorId) {
      const createdAt = new Date();
      return setStoredDocument(`orgs/${admin.orgId}/siteNotes/${site.siteId}`, {
        siteId: site.siteId,
        authorId,
        authorName: 'North operator',
        text: 'Gate key at the office',
        createdAt,
        updatedAt: createdAt,
      });
    }

    async function saveNote(text) {
      await fillFields({ Note: text });
      await pressControl('Save note');
      await waitUntilSheetCloses();
    }

    beforeEach(async () => {
      site = await createSite(admin);
    });

    test('an Operator adds a note', async () => {
      await openSite(await createMember(admin, { role: 'operator' }), site, 'activity');

      await pressControl('Add note');
      await saveNote(' The track floods after rain ');

      expect(await readNoteTexts()).toEqual(['The track floods after rain']);
    });

    test('the author edits a note', async () => {
      await storeNote(admin.userId);
      await openSite(admin, site, 'activity');

      await pressControl('Edit');
      await saveNote('Gate key with the guard');

      expect(await readNoteTexts()).toEqual(['Gate key with the guard']);
    });

    test('the author deletes a note', async () => {
      await storeNote(admin.userId);
      await openSite(admin, site, 'activity');

      await pressControl('Delete');
      await pressControl('Delete note');
      await waitUntilSheetCloses();

      expect(await readNoteTexts()).toEqual([]);
    });

    test('an Administrator has no controls on another author’s note', async () => {
      await storeNote('another-user');
      await openSite(admin, site, 'activity');

      await screen.findByText('Gate key at the office');

      expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
    });

    test('a typed note survives a tap outside its sheet', async () => {
      await openSite(admin, site, 'activity');
      await pressControl('Add note');
      await fillFields({ Note: 'Half a thought' });

      await pressControl('Dismiss');
      await pressControl('Keep editing');

      expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
    });
  });
});
