/** "Access" is the {role, groupIds} of a member or an invitation. */
import { ROLE_LABELS } from '@mastwatch/functions/domain/permissions';
import { joinDetails } from '../text';

export const ROLE_DESCRIPTIONS = {
  admin: 'Manages sites, people and thresholds, and sends any command.',
  operator: 'Sees every site. Sends commands and acknowledges alarms in their groups.',
  viewer: 'Sees readings, alarms and energy. Changes nothing.',
};

function selectGroups(groups, groupIds) {
  return groups.filter((group) => groupIds.includes(group.id));
}

/** A list that holds only deleted groups grants nothing, unlike an empty list. */
export function describeGroups(groupIds, groups) {
  if (groupIds.length === 0) return 'All groups';
  const names = selectGroups(groups, groupIds).map((group) => group.name);
  return names.length > 0 ? names.join(', ') : 'No groups';
}

/** Formats "Viewer" or "Operator · North, South". */
export function describeAccess({ role, groupIds }, groups) {
  return joinDetails(ROLE_LABELS[role], role === 'operator' && describeGroups(groupIds, groups));
}

/** Returns the form values that show a stored access. */
export function getAccessValues({ role, groupIds }, groups) {
  return {
    role,
    groupIds: selectGroups(groups, groupIds).map((group) => group.id),
    hasAllGroups: role === 'operator' && groupIds.length === 0,
  };
}

/** Returns the callable's data for form values, without the groups that the form does not show. */
export function buildAccessData(values, groups) {
  const isLimited = values.role === 'operator' && !values.hasAllGroups;
  const selectedGroups = isLimited ? selectGroups(groups, values.groupIds) : [];
  return { ...values, groupIds: selectedGroups.map((group) => group.id) };
}

export function isLastAdmin(member, users) {
  const hasOtherAdmin = users.some((user) => user.role === 'admin' && user.id !== member.id);
  return member.role === 'admin' && !hasOtherAdmin;
}

/** Returns what deleting member's account takes: "account", "organisation", or "blocked". */
export function getDeletionScope(member, users) {
  if (users.every((user) => user.id === member.id)) return 'organisation';
  return isLastAdmin(member, users) ? 'blocked' : 'account';
}
