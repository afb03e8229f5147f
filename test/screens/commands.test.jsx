import { fireEvent, screen } from '@testing-library/react-native';
import {
  ageCommand,
  createOnlineSite,
  readSiteCommands,
  sendCommand,
  takeSiteOffline,
} from '../support/commandFixtures';
import { createAdmin, createGroup, createMember } from '../support/fixtures';
import { fillFields, pressControl, renderApp, restartApp } from '../support/phone/app';
import {
  findHoldButton,
  holdToConfirm,
  interceptSendCommand,
  openAsset,
  restorePhone,
  shiftPhoneClock,
  skipTime,
} from '../support/phone/commands';

const RUNNING = { status: 'succeeded', resultState: 'running' };

let admin;
let operator;

beforeAll(async () => {
  admin = await createAdmin();
  operator = await createMember(admin, { role: 'operator' });
});

afterEach(restorePhone);

async function openStartCommand(site) {
  const services = await openAsset(operator, site);
  await pressControl('Start');
  return services;
}

async function failRequest() {
  throw new TypeError('Network request failed');
}

describe('acceptance checks', () => {
  test('6: refuses a command to a site last seen 16 minutes ago', async () => {
    const site = await createOnlineSite(admin);
    await takeSiteOffline(site);

    await openStartCommand(site);

    expect(await screen.findByText('Site offline — command not sent')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hold to confirm' })).toBeDisabled();
  });

  test('7: follows a start from Pending to Succeeded and the readings after it', async () => {
    const site = await createOnlineSite(admin);
    await openStartCommand(site);

    await holdToConfirm();

    await screen.findByText('Waiting for the gateway');
    const [{ commandId }] = (await site.gateway.pollCommands()).body.commands;
    await screen.findByText(`Fetched by gateway ${site.gatewayId}`);
    await site.gateway.acknowledgeCommand({ commandId, status: 'acknowledged' });
    await screen.findByText('Acknowledged');
    await site.gateway.acknowledgeCommand({ commandId, ...RUNNING });
    await screen.findByText('Waiting for readings');
    await site.gateway.reportValues({ 'DG-1': { run_state: 1 } });
    expect(await screen.findByLabelText('State: Running')).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Pending|Sent|Acknowledged|Succeeded)$/)).toHaveLength(4);
    expect(screen.getByText('The generator reports running')).toBeOnTheScreen();
  });

  test.each([10, -10])(
    '8: shows Timed out at 60 s with no sweep and the phone clock %d minutes off',
    async (offsetMin) => {
      const site = await createOnlineSite(admin);
      shiftPhoneClock(offsetMin * 60_000);
      await openStartCommand(site);
      await holdToConfirm();
      await screen.findByText(/^Times out in [4-6]\d/);
      const [command] = await readSiteCommands(site);

      await ageCommand(site, command.id, 60_000);

      expect(await screen.findByRole('heading', { name: 'Timed out' })).toBeOnTheScreen();
      expect(await readSiteCommands(site)).toMatchObject([{ status: 'sent' }]);
    },
  );

  test('9: shows a Viewer no command buttons', async () => {
    const viewer = await createMember(admin, { role: 'viewer' });

    await openAsset(viewer, await createOnlineSite(admin));

    expect(screen.queryAllByRole('button', { name: /^(Start|Stop|Auto)$/ })).toEqual([]);
  });
});

describe('before sending', () => {
  test("shows no command buttons to an Operator outside the site's group", async () => {
    const groupIds = [await createGroup(admin)];
    const northOperator = await createMember(admin, { role: 'operator', groupIds });

    await openAsset(northOperator, await createOnlineSite(admin));

    expect(screen.queryAllByRole('button', { name: /^(Start|Stop|Auto)$/ })).toEqual([]);
  });

  test("links to a colleague's command that is in progress", async () => {
    const site = await createOnlineSite(admin);
    await sendCommand(admin, site);
    await openStartCommand(site);

    await pressControl('View that command');

    expect(await screen.findByText(/^Sent by Network operations/)).toBeOnTheScreen();
  });

  test('disables the hold when the phone goes offline', async () => {
    const services = await openStartCommand(await createOnlineSite(admin));
    await findHoldButton();

    services.network.setValue(false);

    expect(await screen.findByText('Phone offline — command not sent')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hold to confirm' })).toBeDisabled();
  });

  test('refuses an Operator who is demoted on the screen', async () => {
    const user = await createMember(admin, { role: 'operator' });
    await openAsset(user, await createOnlineSite(admin));
    await pressControl('Start');
    await findHoldButton();

    await admin.call('updateUser', { userId: user.userId, role: 'viewer', groupIds: [] });

    expect(await screen.findByText('Permission withdrawn — command not sent')).toBeOnTheScreen();
  });

  test('asks for a second hold when a warning arises while the request travels', async () => {
    const site = await createOnlineSite(admin);
    await openStartCommand(site);
    interceptSendCommand((forwardRequest) =>
      site.gateway.reportValues({ 'DG-1': { fuel_pct: 3 } }).then(forwardRequest),
    );

    await holdToConfirm();
    await screen.findByText('New warning — command not sent');
    await screen.findByText('Fuel is under 5%.');
    await holdToConfirm();

    await screen.findByText('Waiting for the gateway');
    expect(await readSiteCommands(site)).toMatchObject([{ acceptedWarnings: ['fuel_critical'] }]);
  });

  test("sends the slider's setpoint after a screen reader's confirmation", async () => {
    const site = await createOnlineSite(admin, {
      assetTypes: ['air_con'],
      values: { 'AC-1': { setpoint_c: 27 } },
    });
    await openAsset(operator, site, 'Air conditioner');
    await pressControl('Setpoint');
    await findHoldButton();
    fireEvent(screen.getByLabelText('Setpoint in degrees Celsius'), 'valueChange', 22);

    fireEvent(await findHoldButton(), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    await screen.findByText('Set temperature to 22 °C?');
    await pressControl('Send command');

    await screen.findByText('Waiting for the gateway');
    expect(await readSiteCommands(site)).toMatchObject([{ parameters: { setpointC: 22 } }]);
  });
});

describe('without an answer from sendCommand', () => {
  test('tracks the command when only the response was lost', async () => {
    const site = await createOnlineSite(admin);
    await openStartCommand(site);
    interceptSendCommand((forwardRequest) => forwardRequest().then(failRequest));

    await holdToConfirm();

    await screen.findByText('Waiting for the gateway');
    expect(await readSiteCommands(site)).toHaveLength(1);
  });

  test('repeats a request that was lost', async () => {
    const site = await createOnlineSite(admin);
    await openStartCommand(site);
    interceptSendCommand(
      jest.fn((forwardRequest) => forwardRequest()).mockImplementationOnce(failRequest),
    );

    await holdToConfirm();

    await screen.findByText('Waiting for the gateway');
    expect(await readSiteCommands(site)).toHaveLength(1);
  });

  test('says "not sent" once the request has expired, even after leaving the screen', async () => {
    await openStartCommand(await createOnlineSite(admin));
    interceptSendCommand(failRequest);
    await holdToConfirm();
    await screen.findByText('No answer yet. The command may have been sent.');
    await pressControl('Close');

    skipTime(17_000);

    await screen.findByRole('button', { name: 'Dismiss' });
    expect(screen.getByText('No connection to Mastwatch — command not sent')).toBeOnTheScreen();
  });
});

describe('tracking', () => {
  test('continues from the site after a restart', async () => {
    const site = await createOnlineSite(admin);
    const services = await openStartCommand(site);
    await holdToConfirm();
    await screen.findByText('Waiting for the gateway');

    await restartApp(services, { url: `mastwatch://sites/${site.siteId}` });
    await pressControl(/^In progress: Start generator/);

    expect(await screen.findByText('Waiting for the gateway')).toBeOnTheScreen();
  });

  test('shows the success that arrived during 2 minutes in the background without a network', async () => {
    const site = await createOnlineSite(admin);
    const commandId = await sendCommand(operator, site);
    const services = await renderApp({ user: operator, url: `mastwatch://commands/${commandId}` });
    await screen.findByText('Waiting for the gateway');
    services.appState.setValue(false);
    services.network.setValue(false);
    await site.gateway.acknowledgeCommand({ commandId, ...RUNNING });
    skipTime(120_000);
    await screen.findByText('Status unknown');

    services.appState.setValue(true);
    services.network.setValue(true);

    expect(await screen.findByText('Succeeded')).toBeOnTheScreen();
  });

  test("opens a failed command from the asset's history and offers to try again", async () => {
    const site = await createOnlineSite(admin);
    const commandId = await sendCommand(operator, site);
    await site.gateway.acknowledgeCommand({ commandId, status: 'failed', error: 'Overcrank' });
    await openAsset(operator, site);

    await pressControl(/^Start generator/);
    await screen.findByText('The gateway says: “Overcrank”');
    await pressControl('Try again');

    expect(await findHoldButton()).toBeOnTheScreen();
  });
});

test('a maintenance lock shows its reason and an acknowledged start until it is lifted', async () => {
  const site = await createOnlineSite(admin);
  const commandId = await sendCommand(admin, site);
  await site.gateway.acknowledgeCommand({ commandId, status: 'acknowledged' });
  await renderApp({ user: operator, url: `mastwatch://sites/${site.siteId}` });

  await pressControl('Lock for maintenance');
  await fillFields({ Reason: 'Changing the fan belt' });
  await pressControl('Lock site');

  await screen.findByText('Site locked for maintenance');
  expect(await screen.findByText('Changing the fan belt')).toBeOnTheScreen();
  expect(await screen.findByText('Keep clear of Generator 1.')).toBeOnTheScreen();
  await pressControl('Lift lock');
  await pressControl('Lift the lock');
  expect(await screen.findByRole('button', { name: 'Lock for maintenance' })).toBeOnTheScreen();
});
