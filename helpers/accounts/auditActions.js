import { ASSET_TYPE_SYMBOLS, SITE_ICON } from '../../theme/symbols';

function createSaveTitleGetter(noun) {
  return ({ oldValues }) => `${noun} ${oldValues ? 'edited' : 'added'}`;
}

/** Keyed by the callable's name. getTitle replaces title where the wording depends on the entry. */
const AUDIT_ACTIONS = {
  createOrganisation: { title: 'Organisation created', icon: 'domain' },
  updateOrganisation: { title: 'Settings changed', icon: 'tune-variant' },
  createInvitation: { title: 'Invitation created', icon: 'email-plus-outline' },
  revokeInvitation: { title: 'Invitation revoked', icon: 'email-remove-outline' },
  acceptInvitation: { title: 'Invitation accepted', icon: 'account-check-outline' },
  updateUser: { title: 'Access changed', icon: 'account-edit-outline' },
  removeUser: { title: 'User removed', icon: 'account-remove-outline', color: 'critical' },
  deleteAccount: { title: 'Account deleted', icon: 'account-remove-outline', color: 'critical' },
  saveGroup: { getTitle: createSaveTitleGetter('Group'), icon: 'folder-outline' },
  deleteGroup: { title: 'Group deleted', icon: 'folder-remove-outline', color: 'critical' },
  saveSite: { getTitle: createSaveTitleGetter('Site'), icon: SITE_ICON },
  moveSites: { title: 'Moved to another group', icon: 'folder-move-outline' },
  deleteSite: { title: 'Site deleted', icon: 'delete-outline', color: 'critical' },
  issueGatewayKeys: {
    getTitle: ({ siteIds }) => (siteIds.length > 1 ? 'Gateway keys issued' : 'Gateway key issued'),
    icon: 'key-outline',
  },
  saveAsset: { getTitle: createSaveTitleGetter('Asset'), icon: ASSET_TYPE_SYMBOLS.generator.icon },
  deleteAsset: { title: 'Asset deleted', icon: 'delete-outline', color: 'critical' },
  importSites: {
    getTitle: ({ oldValues }) => (oldValues ? 'Site updated by import' : 'Sites imported'),
    icon: 'file-import-outline',
  },
  importAssets: {
    getTitle: ({ oldValues }) => (oldValues ? 'Asset updated by import' : 'Assets imported'),
    icon: 'file-import-outline',
  },
  sendCommand: { title: 'Command sent', icon: 'remote' },
  setMaintenanceLock: {
    getTitle: ({ newValues }) => `Maintenance lock ${newValues.reason === null ? 'lifted' : 'set'}`,
    icon: 'lock-outline',
  },
  acknowledgeAlarms: {
    getTitle: ({ newValues }) =>
      `${newValues.alarmIds.length > 1 ? 'Alarms' : 'Alarm'} acknowledged`,
    icon: 'bell-check-outline',
  },
};

const REFUSED_COMMAND = { title: 'Command refused', icon: 'cancel', color: 'critical' };

/** For an action of a server that is newer than this app. */
const UNKNOWN_ACTION = { title: 'Change made', icon: 'history' };

/** Returns the {title, icon, color} of an audit entry. */
export function describeAuditAction(entry) {
  const action = entry.refusalReason ? REFUSED_COMMAND : AUDIT_ACTIONS[entry.action];
  const { title, getTitle, icon, color = 'accentText' } = action ?? UNKNOWN_ACTION;
  return { title: title ?? getTitle(entry), icon, color };
}
