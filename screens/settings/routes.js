import { AuditLogScreen } from './AuditLogScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { InviteUserScreen } from './InviteUserScreen';
import { OrganisationScreen } from './OrganisationScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';
import { ThresholdsScreen } from './ThresholdsScreen';
import { UserEditScreen } from './UserEditScreen';
import { UsersScreen } from './UsersScreen';

export const ROUTES = [
  { name: 'Settings', component: SettingsScreen, audience: 'member' },
  { name: 'Profile', component: ProfileScreen, audience: 'member' },
  { name: 'ChangePassword', component: ChangePasswordScreen, audience: 'member' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, audience: 'member' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, audience: 'noOrganisation' },
  { name: 'Organisation', component: OrganisationScreen, audience: 'admin' },
  { name: 'Thresholds', component: ThresholdsScreen, audience: 'admin' },
  { name: 'Users', component: UsersScreen, audience: 'admin' },
  { name: 'InviteUser', component: InviteUserScreen, audience: 'admin' },
  { name: 'UserEdit', component: UserEditScreen, audience: 'admin' },
  { name: 'AuditLog', component: AuditLogScreen, audience: 'admin' },
];
