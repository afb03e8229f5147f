import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import moment from 'moment-timezone';
import { Linking } from 'react-native';
import { EMULATOR_ENVIRONMENT, PROJECT_ID } from '../../dev/emulatorConfig';
import { useSessionStore } from '../../stores/sessionStore';
import {
  createAdmin,
  createCredentials,
  createEquippedSite,
  createMember,
  createSite,
  createUser,
} from '../support/fixtures';
import {
  choosePickerOption,
  fillFields,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../support/phone/app';
import { createFakeServices } from '../support/phone/fakeServices';
import { readStoredDocument } from '../support/storedDocuments';

let admin;

async function signIn({ email, password }) {
  await fillFields({ 'E-mail': email, Password: password });
  await pressControl('Sign in');
}

async function readPhoneStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function readSentEmails() {
  const host = EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST;
  const response = await fetch(`http://${host}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes;
}

beforeAll(async () => {
  admin = await createAdmin();
  await createSite(admin);
});

describe('sign-in', () => {
  const originalFetch = globalThis.fetch;

  afterEach(() => {
    globalThis.fetch = originalFetch;
  });

  test('shows an inline error for a wrong password', async () => {
    await renderApp();

    await signIn({ email: admin.email, password: 'wrong password' });

    expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
  });

  test('shows an inline error when the service is unreachable', async () => {
    await renderApp();
    await fillFields({ 'E-mail': admin.email, Password: admin.password });
    globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

    await pressControl('Sign in');

    expect(await screen.findByText(/^Can’t reach Mastwatch/)).toBeOnTheScreen();
  });

  test('opens a link that arrived while signed out, with Home behind it', async () => {
    await renderApp();
    await screen.findByLabelText('E-mail');
    const [, openLink] = Linking.addEventListener.mock.lastCall;
    openLink({ url: 'mastwatch://alarms' });
    await signIn(admin);
    await screen.findByText('No open alarms');

    await pressControl('Back');

    expect(await screen.findByLabelText('Home tab')).toBeOnTheScreen();
  });

  test('sends a password reset link to the typed address', async () => {
    await renderApp();
    await fillFields({ 'E-mail': admin.email });
    await pressControl('Forgot password?');

    await pressControl('Send reset link');

    await screen.findByText('Check your e-mail');
    expect(await readSentEmails()).toContainEqual(
      expect.objectContaining({ email: admin.email, requestType: 'PASSWORD_RESET' }),
    );
  });
});

describe('a user without an organisation', () => {
  test('acceptance check 1: a new organisation starts empty', async () => {
    const { email, password } = createCredentials();
    await renderApp();
    await pressControl('Create an account');
    await screen.findByText('Create account');
    await fillFields({ 'E-mail': email, Password: password });
    await pressControl('Create account');
    await fillFields({ 'Your name': 'Network operations', 'Organisation name': 'Coast Towers' });

    await pressControl('Create organisation');

    expect(await screen.findByText('Add your first site')).toBeOnTheScreen();
    expect(screen.getAllByText(/^0 (online|in alarm|offline)$/)).toHaveLength(3);
    expect(
      screen.getAllByLabelText(/^(Total sites|Alarms|Low fuel|Low health|Today): 0(\skWh)?$/),
    ).toHaveLength(5);
  });

  test('opens Home on the new claims without a permission error', async () => {
    await renderApp({ user: await createUser() });
    await fillFields({ 'Your name': 'Network operations', 'Organisation name': 'Coast Towers' });
    const sessionErrors = [];
    const unsubscribe = useSessionStore.subscribe(
      ({ error }) => error && sessionErrors.push(error),
    );

    await pressControl('Create organisation');

    await screen.findByText('Add your first site');
    unsubscribe();
    expect(sessionErrors).toEqual([]);
  });

  test("replaces the phone's time zone with one found by search", async () => {
    const user = await createUser();
    jest.spyOn(moment.tz, 'guess').mockReturnValueOnce('America/Los_Angeles');
    await renderApp({ user });
    await fillFields({ 'Your name': 'Network operations', 'Organisation name': 'Coast Towers' });

    await pressControl('Time zone: America / Los Angeles');
    await fillFields({ 'Search by city': 'são paulo' });
    await choosePickerOption('America / Sao Paulo');
    await pressControl('Create organisation');

    await screen.findByText('Add your first site');
    const { orgId } = await readStoredDocument(`memberships/${user.userId}`);
    expect((await readStoredDocument(`orgs/${orgId}`)).timeZone).toBe('America/Sao_Paulo');
  });

  test('can delete the account', async () => {
    const user = await createUser();
    await renderApp({ user });
    await pressControl('Delete account');
    await fillFields({ Password: user.password });

    await pressControl('Delete my account');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });
});

describe('a change of access', () => {
  test('is followed by the open app from joining to demotion to removal', async () => {
    const owner = await createAdmin();
    await createEquippedSite(owner);
    const user = await createUser();
    const access = { role: 'operator', groupIds: [], hasAllGroups: true };
    const { code } = await owner.call('createInvitation', { email: user.email, ...access });
    await renderApp({ user });

    await pressControl(/Join with a code/);
    await fillFields({ 'Invitation code': code, 'Your name': 'North operator' });
    await pressControl('Join organisation');
    await openTab('Sites');
    await pressControl(/Menengai Ridge/);
    await pressControl(/Generator 1/);
    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();

    await owner.call('updateUser', { userId: user.userId, role: 'viewer', groupIds: [] });
    await waitFor(() => expect(screen.queryByText('Start')).not.toBeOnTheScreen());

    await owner.call('removeUser', { userId: user.userId });
    expect(await screen.findByText('Your access has ended')).toBeOnTheScreen();
  });

  test("clears the phone's cache on removal", async () => {
    const viewer = await createMember(admin, { role: 'viewer' });
    await renderApp({ user: viewer });
    await waitFor(async () => expect(await readPhoneStorage()).toContain('Menengai Ridge'));

    await admin.call('removeUser', { userId: viewer.userId });

    await waitFor(async () => expect(await readPhoneStorage()).not.toContain('Menengai Ridge'));
  });
});

describe('biometric unlock', () => {
  let services;

  async function acceptOffer() {
    await pressControl('Turn on');
    await waitFor(() => expect(screen.queryByText('Turn on')).not.toBeOnTheScreen());
  }

  function returnFromBackground(durationMs) {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - durationMs);
    services.appState.setValue(false);
    nowSpy.mockRestore();
    services.appState.setValue(true);
  }

  async function lockApp() {
    returnFromBackground(5 * MINUTE_MS);
    await screen.findByText('Welcome back');
    await waitFor(() =>
      expect(services.biometrics.authenticate).toHaveBeenCalledWith('Unlock Mastwatch'),
    );
  }

  beforeEach(async () => {
    services = createFakeServices();
    services.biometrics.getKind.mockResolvedValue('fingerprint');
    await renderApp({ services });
    await signIn(admin);
    await acceptOffer();
    services.biometrics.authenticate.mockResolvedValue(false);
  });

  test('hides the app at cold start while the prompt is not passed', async () => {
    await restartApp(services);

    await screen.findByText('Welcome back');
    expect(screen.queryByText('Rift Valley Towers')).not.toBeOnTheScreen();
  });

  test('opens the cached Home without a network', async () => {
    await screen.findByLabelText('Total sites: 1');
    services.network.setValue(false);
    services.biometrics.authenticate.mockResolvedValue(true);

    await restartApp(services);

    await screen.findByLabelText('Total sites: 1');
    expect(services.biometrics.authenticate).toHaveBeenCalledWith('Unlock Mastwatch');
  });

  test('returns to an open form after 5 minutes in the background', async () => {
    await pressControl('Settings');
    await pressControl('Alarm thresholds');
    await fillFields({ 'Low fuel below': '33' });
    await lockApp();
    services.biometrics.authenticate.mockResolvedValue(true);

    await pressControl('Unlock with fingerprint');

    expect(await screen.findByLabelText('Low fuel below')).toHaveDisplayValue('33');
  });

  test('accepts the password instead', async () => {
    await lockApp();
    await fillFields({ Password: admin.password });

    await pressControl('Unlock with password');

    expect(await screen.findByText('Rift Valley Towers')).toBeOnTheScreen();
  });

  test('refuses a wrong password', async () => {
    await lockApp();
    await fillFields({ Password: 'wrong password' });

    await pressControl('Unlock with password');

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
  });

  test('stays locked when secure storage cannot be read', async () => {
    services.biometrics.readToken = jest.fn().mockRejectedValue(new Error('keystore failure'));

    await restartApp(services);

    expect(await screen.findByText('Unlock with password')).toBeOnTheScreen();
  });

  test('deletes its token at sign-out', async () => {
    await lockApp();

    await pressControl('Sign out');

    await screen.findByText('Forgot password?');
    expect(await services.biometrics.readToken()).toBeNull();
  });
});
