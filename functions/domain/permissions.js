export const ROLES = ['admin', 'operator', 'viewer'];

export const ROLE_LABELS = { admin: 'Administrator', operator: 'Operator', viewer: 'Viewer' };

/**
 * Whether member may send commands, acknowledge alarms, set the maintenance lock and write notes
 * at site. Empty groupIds means all groups, which alone covers an ungrouped site.
 */
export function canOperateSite(member, site) {
  if (member.role === 'admin') return true;
  if (member.role !== 'operator') return false;
  return isSiteInMemberGroups(member, site);
}

export function isSiteInMemberGroups(member, site) {
  return member.groupIds.length === 0 || member.groupIds.includes(site.groupId);
}
