import { useMemo } from 'react';
import { compareSortKeys, createSortKey, normalizeSearchText } from '../../helpers/text';
import { useFleetQuery } from '../useFleet';
import { useLiveQuery } from '../useLiveData';

function prepareUser(user) {
  return {
    ...user,
    sortKey: createSortKey(user.displayName),
    searchText: normalizeSearchText(`${user.displayName} ${user.email}`),
  };
}

/** A live query of the members, sorted by name. Only an Administrator can read it. */
export function useUsers() {
  const query = useLiveQuery({ collectionName: 'users' });
  const users = useMemo(() => query.data?.map(prepareUser).sort(compareSortKeys), [query.data]);
  return { ...query, data: users };
}

/** A live query of {users, invitations}. It also waits for the groups, which both refer to. */
export function useTeam() {
  const usersQuery = useUsers();
  const invitationsQuery = useLiveQuery({
    collectionName: 'invitations',
    order: ['createdAt', 'desc'],
  });
  const queries = [usersQuery, invitationsQuery, useFleetQuery()];
  const failedQueries = queries.filter((query) => query.error);
  return {
    data: { users: usersQuery.data, invitations: invitationsQuery.data },
    hasData: queries.every((query) => query.hasData),
    error: failedQueries[0]?.error ?? null,
    retry: () => failedQueries.forEach((query) => query.retry()),
  };
}
