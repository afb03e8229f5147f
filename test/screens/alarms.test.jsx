import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { useDutyEffects } from '../../hooks/alarms/useDuty';
import { ServicesContext } from '../../hooks/useServices';
import { readAlarms } from '../backend/telemetry/siteDocuments';
import { createAdmin, createEquippedSite, createGroup, createMember } from '../support/fixtures';
import { choosePickerOption, fillFields, pressControl, renderApp } from '../support/phone/app';
import { createFakeServices } from '../support/phone/fakeServices';

const ALARMS_URL = 'mastwatch://alarms';
const LOW_FUEL = { 'DG-1': { fuel_pct: 18.5 } };
const GENERATOR_FAULT = { 'DG-1': { run_state: 4 } };

let admin;
let site;

beforeEach(async () => {
  admin = await createAdmin();
  site = await createEquippedSite(admin);
});

async function openAlarms(user = admin) {
  const services = await renderApp({ user, url: ALARMS_URL });
  await screen.findByRole('switch', { name: 'On duty' });
  return services;
}

describe('acknowledging', () => {
  beforeEach(() => site.gateway.reportValues(LOW_FUEL));

  test('one alarm stores the note and shows who acknowledged it', async () => {
    await openAlarms();

    await pressControl(/Low fuel · 18.5%/);
    await fillFields({ Note: 'Tanker booked' });
    await pressControl('Acknowledge');

    expect(await screen.findByText('Alarm acknowledged')).toBeOnTheScreen();
    expect(await screen.findByText('Acknowledged by Network operations')).toBeOnTheScreen();
    expect(await readAlarms(admin, site)).toMatchObject([{ ackNote: 'Tanker booked' }]);
  });

  test('all alarms leaves those outside the Operator’s groups', async () => {
    const groupId = await createGroup(admin);
    const groupSite = await createEquippedSite(admin, { groupId });
    await groupSite.gateway.reportValues({ 'DG-1': { fuel_pct: 5, run_state: 4 } });
    await openAlarms(await createMember(admin, { role: 'operator', groupIds: [groupId] }));

    await pressControl('Select alarms');
    await pressControl('Select all');
    await pressControl('Acknowledge 2 alarms');
    await pressControl('Acknowledge');

    expect(await screen.findByText('2 alarms acknowledged')).toBeOnTheScreen();
    expect(await screen.findByText('1 not acknowledged')).toBeOnTheScreen();
  });

  test('keeps a typed note when the sheet is dismissed by mistake', async () => {
    await openAlarms();
    await pressControl(/Low fuel/);
    await fillFields({ Note: 'Tanker booked' });

    await pressControl('Dismiss');
    await pressControl('Keep editing');

    expect(await screen.findByDisplayValue('Tanker booked')).toBeOnTheScreen();
  });

  test('is not offered to a Viewer who opens an alarm from a link', async () => {
    const [alarm] = await readAlarms(admin, site);
    const viewer = await createMember(admin, { role: 'viewer' });

    await renderApp({ user: viewer, url: `${ALARMS_URL}/${alarm.id}` });

    expect(await screen.findByText(/at 18.5% · clears at 25%$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
  });
});

describe('lists', () => {
  test('the group filter leaves only that group’s alarms', async () => {
    const groupSite = await createEquippedSite(admin, { groupId: await createGroup(admin) });
    await groupSite.gateway.reportValues(GENERATOR_FAULT);
    await site.gateway.reportValues(LOW_FUEL);
    await openAlarms();

    await pressControl('Filter alarms');
    await pressControl('Group: All groups');
    await choosePickerOption('North');

    expect(await screen.findByText('Open 1')).toBeOnTheScreen();
    expect(screen.getByText('Generator fault')).toBeOnTheScreen();
  });

  test('cleared alarms load page by page until none is left', async () => {
    const startMs = Date.now() - 60 * MINUTE_MS;
    await site.gateway.ingestTelemetry(
      range(60).map((index) =>
        site.gateway.buildMessage(
          { 'DG-1': { control_mode: (index + 1) % 2 } },
          startMs + index * MINUTE_MS,
        ),
      ),
    );
    await openAlarms();
    await pressControl('Cleared', 'tab');

    await pressControl('Load older alarms');

    await waitFor(() => expect(screen.queryByText('Load older alarms')).not.toBeOnTheScreen());
  });
});

describe('the banner', () => {
  test('announces only the alarm raised since the app opened, and opens it', async () => {
    await site.gateway.reportValues(LOW_FUEL);
    await openAlarms();

    await site.gateway.reportValues(GENERATOR_FAULT);
    await pressControl(/New critical alarm/);

    expect(
      await screen.findByRole('heading', { name: 'Generator fault at Menengai Ridge' }),
    ).toBeOnTheScreen();
  });

  test('gathers alarms that arrive together, with haptics once', async () => {
    const { haptics } = await openAlarms();

    await site.gateway.reportValues({ 'DG-1': { fuel_pct: 18.5, run_state: 4, control_mode: 1 } });

    expect(await screen.findByText('2 new alarms at Menengai Ridge')).toBeOnTheScreen();
    expect(haptics.playWarning).toHaveBeenCalledTimes(1);
  });
});

describe('On duty', () => {
  test('keeps the screen awake, and is silent for a major alarm', async () => {
    await site.gateway.reportValues(LOW_FUEL);
    const { keepAwake, alarmSound } = await openAlarms();

    await pressControl('On duty', 'switch');

    expect(keepAwake.activate).toHaveBeenCalledWith('on-duty');
    expect(alarmSound.play).not.toHaveBeenCalled();
  });

  test('sounds for an unacknowledged critical alarm', async () => {
    await site.gateway.reportValues(GENERATOR_FAULT);
    const { alarmSound } = await openAlarms();

    await pressControl('On duty', 'switch');

    expect(alarmSound.play).toHaveBeenCalled();
  });

  test('repeats the sound every 5 seconds until the alert ends', () => {
    jest.useFakeTimers();
    const services = createFakeServices();
    const { rerender } = renderHook(useDutyEffects, {
      initialProps: { isOnDuty: true, dutyAlert: { cause: 'alarms' } },
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });

    jest.advanceTimersByTime(10_000);
    rerender({ isOnDuty: true, dutyAlert: null });
    jest.advanceTimersByTime(10_000);
    jest.useRealTimers();

    expect(services.alarmSound.play).toHaveBeenCalledTimes(3);
  });

  test('sounds and says why when the connection is lost', async () => {
    const { alarmSound, network } = await openAlarms();
    await pressControl('On duty', 'switch');

    act(() => network.setValue(false));

    expect(await screen.findByRole('button', { name: /Connection lost/ })).toBeOnTheScreen();
    expect(alarmSound.play).toHaveBeenCalled();
  });
});
