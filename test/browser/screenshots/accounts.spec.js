import { expect, test } from '@playwright/test';
import { noop } from 'es-toolkit';
import {
  createAdmin,
  createCredentials,
  createEquippedSite,
  createGroup,
  createMember,
} from '../../support/fixtures.js';
import {
  captureScreen,
  captureWithText,
  fillFields,
  getControl,
  getText,
  openApp,
  pressControl,
} from '../preview.js';

const LONG_NAME = 'Northern Rift regional power and transmission duty engineers';

async function openSettings(page, user) {
  await openApp(page, { user });
  await pressControl(page, 'Settings');
}

test('sign-in, password reset and sign-up', async ({ page }) => {
  const { email, password } = createCredentials();
  await openApp(page);
  await captureWithText(page, 'Mastwatch', 'auth-sign-in');

  await fillFields(page, { 'E-mail': 'noc@example.com', Password: 'wrong password' });
  await pressControl(page, 'Sign in');
  await captureWithText(page, /don’t match/, 'auth-sign-in-error');

  await pressControl(page, 'Forgot password?');
  await captureWithText(page, 'Reset password', 'auth-reset');
  await pressControl(page, 'Send reset link');
  await captureWithText(page, 'Check your e-mail', 'auth-reset-sent');
  await pressControl(page, 'Back to sign-in');

  await pressControl(page, 'Create an account');
  await captureWithText(page, 'Create account', 'auth-sign-up');
  await fillFields(page, { 'E-mail': email, Password: password });
  await pressControl(page, 'Create account');
  await captureWithText(page, 'Your organisation', 'auth-organisation');

  await pressControl(page, /^Time zone/);
  await captureScreen(page, 'auth-time-zone');
  await pressControl(page, 'Africa / Nairobi', 'radio');

  await pressControl(page, /^Join with a code/);
  await fillFields(page, { 'Invitation code': '7K3M-9QXA-B2HT', 'Your name': 'North operator' });
  await pressControl(page, 'Join organisation');
  await captureWithText(page, /isn’t valid/, 'auth-join-error');
});

test('biometric unlock, an Operator’s settings and removal', async ({ page }) => {
  const admin = await createAdmin();
  const operator = await createMember(admin, { role: 'operator', displayName: LONG_NAME });
  await page.addInitScript(() => localStorage.setItem('preview.biometricKind', 'fingerprint'));
  await openApp(page, { user: operator });
  await captureWithText(page, 'Unlock with fingerprint?', 'auth-biometric-offer');

  page.once('dialog', (dialog) => dialog.accept());
  await pressControl(page, 'Turn on');
  await pressControl(page, 'Settings');
  await captureWithText(page, 'This phone', 'settings-operator');

  await openApp(page);
  await captureWithText(page, 'Welcome back', 'auth-unlock');
  await fillFields(page, { Password: operator.password });
  await pressControl(page, 'Unlock with password');
  await expect(getControl(page, 'Settings')).toBeVisible();

  await admin.call('removeUser', { userId: operator.userId });
  await captureWithText(page, 'Your access has ended', 'auth-removed');
});

test('settings of a sole Administrator', async ({ page }) => {
  await openSettings(page, await createAdmin());
  await captureWithText(page, 'Audit log', 'settings-admin');

  await pressControl(page, /^Users and roles/);
  await captureWithText(page, 'Bring in your team', 'settings-users-empty');
  await pressControl(page, /\(you\)/);
  await captureWithText(page, 'You’re the only Administrator', 'settings-user-last-admin');
  await pressControl(page, 'Back');
  await expect(getText(page, 'Edit user')).toBeHidden();
  await pressControl(page, 'Back');

  await pressControl(page, 'Name and time zone');
  await captureWithText(page, 'Save organisation', 'settings-organisation');
  await pressControl(page, 'Close');

  await pressControl(page, /^Network operations/);
  await captureWithText(page, 'Save profile', 'settings-profile');
  await pressControl(page, 'Change password');
  await captureWithText(page, 'Save password', 'settings-password');
  await pressControl(page, 'Close');
  await pressControl(page, 'Delete account');
  await captureWithText(page, 'Delete everything', 'settings-delete-organisation');
  await pressControl(page, 'Close');
  await pressControl(page, 'Back');

  await pressControl(page, /^Appearance/);
  await captureScreen(page, 'settings-appearance');
  await pressControl(page, /^Automatic/, 'radio');
  await pressControl(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Alarm thresholds');
  await fillFields(page, { 'Low fuel below': '120' });
  await pressControl(page, 'Save thresholds');
  await captureWithText(page, /must be between/, 'settings-thresholds-error');
  await fillFields(page, { 'Low fuel below': '25' });
  await page.route('**/updateOrganisation', noop);
  await pressControl(page, 'Save thresholds');
  await captureScreen(page, 'settings-thresholds-saving');
});

test('users, invitations and the audit log', async ({ page }) => {
  const admin = await createAdmin();
  const groupId = await createGroup(admin, 'North');
  await createGroup(admin, LONG_NAME);
  const viewer = await createMember(admin, { role: 'viewer', displayName: LONG_NAME });
  const operator = await createMember(admin, {
    role: 'operator',
    groupIds: [groupId],
    displayName: 'North operator',
  });
  await admin.call('createInvitation', {
    email: 'finance@example.com',
    role: 'viewer',
    groupIds: [],
  });
  const { gateway, assetIds, ...site } = await createEquippedSite(admin, { groupId });
  await admin.call('saveSite', { ...site, lat: -0.25, addressNote: 'Gate key at the tea factory' });
  const command = { commandId: crypto.randomUUID(), assetId: assetIds.generator, action: 'start' };
  await expect(operator.call('sendCommand', command)).rejects.toThrow();

  await openSettings(page, admin);
  await pressControl(page, /^Network operations/);
  await pressControl(page, 'Delete account');
  await captureWithText(page, 'Hand over first', 'settings-delete-handover');
  await pressControl(page, 'Close');
  await pressControl(page, 'Back');

  await pressControl(page, 'Audit log');
  await captureWithText(page, 'Command refused', 'settings-audit');
  await pressControl(page, /^Site edited/);
  await captureScreen(page, 'settings-audit-entry');
  await pressControl(page, 'This site only');
  await pressControl(page, 'User: All users');
  await pressControl(page, new RegExp(`^${LONG_NAME}`), 'radio');
  await captureWithText(page, 'No entries match', 'settings-audit-no-match');
  await pressControl(page, 'Back');

  await pressControl(page, /^Users and roles/);
  await captureWithText(page, 'Open invitations', 'settings-users');
  await pressControl(page, /^finance@/);
  await captureScreen(page, 'settings-invitation');
  await pressControl(page, 'Make a new code');
  await pressControl(page, /^Operator/, 'radio');
  await pressControl(page, 'Create invitation');
  await captureWithText(page, /^Choose at least/, 'settings-invite');
  await pressControl(page, 'North', 'checkbox');
  await pressControl(page, 'Create invitation');
  await captureWithText(page, 'Invitation ready', 'settings-invite-code');
  await pressControl(page, 'Done');

  await pressControl(page, new RegExp(`^${LONG_NAME}`));
  await captureWithText(page, 'Save access', 'settings-user');
  await pressControl(page, 'Remove from organisation');
  await captureScreen(page, 'settings-user-remove');
  await admin.call('removeUser', { userId: viewer.userId });
  await captureWithText(page, 'No longer a member', 'settings-user-removed');
  await pressControl(page, 'Go back');

  await page.context().setOffline(true);
  await captureWithText(page, /^Offline/, 'settings-users-offline');
});
