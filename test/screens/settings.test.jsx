import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { signIn } from '../../dev/client/userClient';
import { extractInvitationCode } from '../../helpers/accounts/invitations';
import {
  createAdmin,
  createEquippedSite,
  createGroup,
  createMember,
  createSite,
  createUser,
} from '../support/fixtures';
import { fillFields, pressControl, renderApp } from '../support/phone/app';
import {
  readStoredCollection,
  readStoredDocument,
  setStoredDocument,
} from '../support/storedDocuments';

let admin;

/** Opens Settings as admin, and presses the buttons with these names in turn. */
async function openSettings(...buttonNames) {
  const services = await renderApp({ user: admin });
  for (const name of ['Settings', ...buttonNames]) await pressControl(name);
  return services;
}

function readOrganisation() {
  return readStoredDocument(`orgs/${admin.orgId}`);
}

function readUser({ userId }) {
  return readStoredDocument(`orgs/${admin.orgId}/users/${userId}`);
}

beforeEach(async () => {
  admin = await createAdmin();
});

describe('account', () => {
  test('saves a new name', async () => {
    await openSettings(/Network operations/);
    await fillFields({ 'Your name': 'Night shift' });

    await pressControl('Save profile');

    await screen.findByText('Profile saved');
    expect((await readUser(admin)).displayName).toBe('Night shift');
  });

  test('changes the password', async () => {
    await openSettings(/Network operations/, 'Change password');
    await fillFields({ 'Current password': admin.password, 'New password': 'a new password' });

    await pressControl('Save password');

    await screen.findByText('Password changed');
    const { userId } = await signIn({ email: admin.email, password: 'a new password' });
    expect(userId).toBe(admin.userId);
  });

  test("deletes a sole member's organisation after its name is typed", async () => {
    await openSettings(/Network operations/, 'Delete account');
    await fillFields({ 'Organisation name': 'Rift Valley Towers', Password: admin.password });

    await pressControl('Delete everything');

    await screen.findByText('Forgot password?');
    expect(await readOrganisation()).toBeNull();
  });

  test('asks the last Administrator to hand over before deletion', async () => {
    await createMember(admin, { role: 'viewer' });

    await openSettings(/Network operations/, 'Delete account');

    expect(await screen.findByText('Hand over first')).toBeOnTheScreen();
  });
});

describe('thresholds', () => {
  test('saves an edit without undoing a concurrent one', async () => {
    await openSettings('Alarm thresholds');
    await fillFields({ 'Low DC voltage below': '46,5' });
    await admin.call('updateOrganisation', { lowFuelPct: 30 });

    await pressControl('Save thresholds');

    await screen.findByText('This phone');
    expect(await readOrganisation()).toMatchObject({ lowDcVoltageV: 46.5, lowFuelPct: 30 });
  });

  test('restores the defaults', async () => {
    await admin.call('updateOrganisation', { lowFuelPct: 30 });

    await openSettings('Alarm thresholds', 'Restore defaults', 'Save thresholds');

    await screen.findByText('This phone');
    expect((await readOrganisation()).lowFuelPct).toBe(20);
  });
});

describe('users and roles', () => {
  test("shares an invitation whose code gives an Operator's chosen group", async () => {
    const groupId = await createGroup(admin, 'North');
    const invitee = await createUser();
    const { sharing } = await openSettings(/Users and roles/, 'Invite someone');
    await fillFields({ 'E-mail': invitee.email });
    await pressControl('North', 'checkbox');
    await pressControl('Create invitation');

    await pressControl('Share invitation');

    const code = extractInvitationCode(sharing.shareText.mock.lastCall[0]);
    await invitee.call('acceptInvitation', { code, displayName: 'North operator' });
    expect(await readUser(invitee)).toMatchObject({ role: 'operator', groupIds: [groupId] });
  });

  test('revokes an open invitation', async () => {
    await admin.call('createInvitation', {
      email: 'new@example.com',
      role: 'viewer',
      groupIds: [],
    });

    await openSettings(/Users and roles/, /new@example.com/, 'Revoke invitation');

    await screen.findByText('Invitation revoked');
    expect(await readStoredCollection(`orgs/${admin.orgId}/invitations`)).toEqual([]);
  });

  test('does not save an Operator whose only group was deleted as having all groups', async () => {
    const groupId = await createGroup(admin, 'North');
    await createMember(admin, { role: 'operator', groupIds: [groupId] });
    await admin.call('deleteGroup', { groupId });

    await openSettings(/Users and roles/, /Operator · No groups/, 'Save access');

    expect(await screen.findByText('Choose at least one group, or all groups.')).toBeOnTheScreen();
  });

  test('returns an Administrator who gives up the role to Settings', async () => {
    await createMember(admin, { role: 'admin' });
    await openSettings(/Users and roles/, /\(you\)/);
    await pressControl(/Viewer/, 'radio');

    await pressControl('Save access');

    await screen.findByText('Access saved');
    await screen.findByText('Export');
    expect(screen.queryByText('Users and roles')).not.toBeOnTheScreen();
  });

  test('removes a user after a confirmation', async () => {
    const viewer = await createMember(admin, { role: 'viewer' });
    await openSettings(/Users and roles/, /Duty viewer/, 'Remove from organisation');

    await pressControl('Remove user');

    await screen.findByText('Bring in your team');
    expect(await readUser(viewer)).toBeNull();
  });
});

describe('audit log', () => {
  test('filters by site', async () => {
    await createSite(admin, { name: 'Menengai Ridge' });
    await createSite(admin, { name: 'Gilgil Junction' });
    await openSettings('Audit log', 'Site: All sites');

    await pressControl(/Gilgil Junction/, 'radio');

    await screen.findByLabelText('Site: Gilgil Junction');
    expect(await screen.findByRole('button', { name: /Site added/ })).toHaveTextContent(/Gilgil/);
  });

  test("filters by a removed user's entry", async () => {
    const viewer = await createMember(admin, { role: 'viewer' });
    await admin.call('removeUser', { userId: viewer.userId });

    await openSettings('Audit log', /Invitation accepted/, 'This user only');

    await screen.findByLabelText('User: Duty viewer');
    expect(screen.queryByText('User removed')).not.toBeOnTheScreen();
  });

  test('loads older entries at the end of the list', async () => {
    const path = `orgs/${admin.orgId}/auditEntries`;
    const [entry] = await readStoredCollection(path);
    for (const index of range(25)) {
      await setStoredDocument(`${path}/copy${index}`, { ...entry, createdAt: new Date() });
    }
    await openSettings('Audit log');
    await screen.findAllByText('Organisation created');
    const list = screen.UNSAFE_getByType(FlashList);
    expect(list.props.data).toHaveLength(25);

    fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(26));
  });
});

test('Settings counts the unmatched messages of every site', async () => {
  for (const site of [await createEquippedSite(admin), await createEquippedSite(admin)]) {
    await site.gateway.reportValues({ 'DG-9': { fuel_pct: 80 } });
  }

  await openSettings();

  const row = await screen.findByRole('button', { name: /^Unmatched messages/ });
  expect(await within(row).findByText('2')).toBeOnTheScreen();
});
