import { getDayStartMs, getLocalDate } from '@mastwatch/functions/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment-timezone';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { rollUpEnergy, storeEnergyHour } from '../support/energyFixtures';
import { createAdmin, createGroup, createMember, createSite } from '../support/fixtures';
import {
  chooseDate,
  choosePickerOption,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../support/phone/app';

const TIME_ZONE = 'Africa/Nairobi';
const ENERGY_URL = 'mastwatch://energy';
const lastMonth = moment.tz(TIME_ZONE).startOf('month').subtract(1, 'month');

let viewer;

beforeAll(async () => {
  const admin = await createAdmin({ timeZone: TIME_ZONE });
  const groupId = await createGroup(admin, 'North');
  const ridge = await createSite(admin, { name: 'Menengai Ridge', code: 'NK-014', groupId });
  const market = await createSite(admin, { name: 'Bahati Market', code: 'NK-002' });
  const storeHour = ({ siteId }, startMs, interval) =>
    storeEnergyHour({ orgId: admin.orgId, siteId, startMs }, [interval]);
  const todayMs = getDayStartMs(getLocalDate(Date.now(), TIME_ZONE), TIME_ZONE);

  await storeHour(ridge, todayMs, { source: 'solar', generatedKwh: 30 });
  await storeHour(market, todayMs, { source: 'grid', generatedKwh: 70 });
  await storeHour(ridge, lastMonth.valueOf(), {
    source: 'generator',
    generatedKwh: 9,
    runHours: 1,
    fuelLitres: 3.5,
  });
  await storeHour(ridge, Date.parse('2025-05-02T21:00Z'), { source: 'grid', generatedKwh: 1 });
  await rollUpEnergy();
  viewer = await createMember(admin, { role: 'viewer' });
});

afterEach(() => {
  moment.tz.setDefault();
});

async function openEnergy() {
  const services = await renderApp({ user: viewer, url: ENERGY_URL });
  await screen.findByLabelText('Generated: 100 kWh');
  return services;
}

async function showLastMonth() {
  await pressControl('Month', 'tab');
  await screen.findByLabelText(/^Period: \w+ \d{4}$/);
  await pressControl('Previous period');
  await screen.findByLabelText('Fuel used: 3.5 L');
}

test('acceptance 10: solar 30 kWh and grid 70 kWh show as 100 kWh and 30.0% renewable', async () => {
  await renderApp({ user: viewer });

  await openTab('Energy');

  expect(await screen.findByLabelText('Renewable: 30.0%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Generated: 100 kWh')).toBeOnTheScreen();
});

test('shows 21:05Z on 2 May on 3 May in Nairobi, on a phone in Los Angeles', async () => {
  moment.tz.setDefault('America/Los_Angeles');
  await openEnergy();

  await pressControl('Period: Today');
  await chooseDate('2025-05-03');
  const chart = await screen.findByLabelText(/^Energy chart. Generated 1.0 kWh/);
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(await screen.findByText('00:00 – 01:00')).toBeOnTheScreen();
  expect(screen.getByText('1.0 kWh generated')).toBeOnTheScreen();
  expect(screen.getByText('Sat 3 May 2025')).toBeOnTheScreen();
});

test('reads a touched hour without data as a gap', async () => {
  await openEnergy();

  fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x: 200 }]);

  expect(await screen.findByLabelText('Grid: —')).toBeOnTheScreen();
});

test('limits the figures to a chosen group', async () => {
  await openEnergy();

  await pressControl('Showing: All sites');
  await pressControl('One group', 'radio');
  await choosePickerOption('North');

  expect(await screen.findByLabelText('Generated: 30.0 kWh')).toBeOnTheScreen();
});

test('ranks the sites of a month that is chosen from the title', async () => {
  await openEnergy();

  await pressControl('Month', 'tab');
  await pressControl(/^Period: \w+ \d{4}$/);
  await choosePickerOption(lastMonth.format('MMMM YYYY'));

  expect(await screen.findByText('NK-014 · 1.0 run hours')).toBeOnTheScreen();
});

test('refuses custom dates that span more than 366 days', async () => {
  await openEnergy();

  await pressControl('Custom', 'tab');
  await pressControl(/^First day/);
  await chooseDate('2024-01-01');
  await pressControl('Show figures');

  expect(await screen.findByText('Choose at most 366 days.')).toBeOnTheScreen();
});

test("exports last month's fuel by site", async () => {
  const { files } = await openEnergy();
  await showLastMonth();

  await pressControl('Export figures');
  await pressControl('One row per site');

  await waitFor(() => expect(files.shareCsv).toHaveBeenCalled());
  expect(files.shareCsv.mock.calls[0][0].text.trim().split('\r\n')).toEqual([
    'Site,Code,Group,Grid (kWh),Generator (kWh),Solar (kWh),Battery (kWh),Generated (kWh),Consumed (kWh),Renewable (%),Run hours,Fuel used (L)',
    'Bahati Market,NK-002,Ungrouped,,,,,,,,,',
    'Menengai Ridge,NK-014,North,0,9,0,0,9,0,0,1,3.5',
  ]);
});

test('shows the last figures after a start without a network', async () => {
  const services = await openEnergy();

  services.network.setValue(false);
  await restartApp(services, { url: ENERGY_URL });

  expect(await screen.findByText(/^Offline — data as of/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Generated: 100 kWh')).toBeOnTheScreen();
});
