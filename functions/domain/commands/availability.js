import { canOperateSite } from '../permissions.js';
import { ACTIONS } from './actions.js';

/**
 * Returns the reason why member cannot send action to asset, or null when they can. The server
 * refuses with this reason, and the app shows it before the hold.
 */
export function getRefusalReason({ member, site, asset, action, isSiteOffline, hasActiveCommand }) {
  if (!canOperateSite(member, site)) return 'permission_denied';
  if (!asset.commands.includes(action)) return 'action_not_enabled';
  if (isSiteOffline) return 'site_offline';
  if (site.maintenanceLock && !ACTIONS[action].isAllowedUnderLock) return 'maintenance_lock';
  return hasActiveCommand ? 'command_active' : null;
}

/** Whether member may lift the maintenance lock that site has. */
export function canLiftMaintenanceLock(member, site) {
  const isAuthor = site.maintenanceLock.userId === member.id;
  return member.role === 'admin' || (isAuthor && canOperateSite(member, site));
}
