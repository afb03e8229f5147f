import { screen, waitFor } from '@testing-library/react-native';
import { readCache } from '../../stores/cacheStorage';
import { createOnlineSite, setMaintenanceLock, takeSiteOffline } from '../support/commandFixtures';
import { createAdmin, createGroup, createMember, createSite } from '../support/fixtures';
import {
  choosePickerOption,
  fillFields,
  openTab,
  openSite,
  pressControl,
  renderApp,
  restartApp,
} from '../support/phone/app';

const SITE_LIST_URL = 'mastwatch://sites';
const OFFLINE_BANNER = /^Offline — data as of .*\d\d:\d\d$/;

function findButton(name) {
  return screen.findByRole('button', { name });
}

function findSiteRow(name) {
  return screen.findByLabelText(new RegExp(`^${name},`));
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
