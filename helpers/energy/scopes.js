/** A scope is getEnergyReport's: {type: all, group or site, id}. */
import { UNGROUPED_NAME } from '@mastwatch/functions/domain/schemas/group';
import { findGroupName } from '../groups';

export const ALL_SITES_SCOPE = { type: 'all' };

/** Returns null when the group or site of scope has been deleted. */
export function getScopeName(scope, { groups, sitesById }) {
  if (scope.type === 'all') return 'All sites';
  if (scope.type === 'site') return sitesById.get(scope.id)?.name ?? null;
  if (scope.id === null) return UNGROUPED_NAME;
  return findGroupName(groups, scope.id) ?? null;
}

export function isSiteInScope(site, scope) {
  if (scope.type === 'all') return true;
  return scope.id === (scope.type === 'site' ? site.id : site.groupId);
}
