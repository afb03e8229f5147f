import { UNGROUPED_NAME } from '@mastwatch/functions/domain/schemas/group';

/** No document id starts with "*", and null is the groupId of the ungrouped sites. */
export const ALL_GROUPS = '*';

/** Returns undefined for a null groupId and for a deleted group. */
export function findGroupName(groups, groupId) {
  return groups.find((group) => group.id === groupId)?.name;
}

/** Returns a Map from each group's id to its name. */
export function indexGroupNames(groups) {
  return new Map(groups.map(({ id, name }) => [id, name]));
}

/** Lists groups as picker options, followed by Ungrouped with the value null. */
export function listGroupOptions(groups) {
  return [
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: UNGROUPED_NAME },
  ];
}

export function listGroupFilterOptions(groups) {
  return [{ value: ALL_GROUPS, label: 'All groups' }, ...listGroupOptions(groups)];
}
