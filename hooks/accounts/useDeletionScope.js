import { getDeletionScope } from '../../helpers/accounts/access';
import { useLiveQuery } from '../useLiveData';
import { useMember, useSession } from '../useSession';

const ACCOUNT_SCOPE_QUERY = { data: 'account', hasData: true, error: null };

/** A query of getDeletionScope for the signed-in user, who may have no organisation. */
export function useDeletionScope() {
  const member = useMember();
  const isAdmin = useSession().status === 'member' && member.role === 'admin';
  const usersQuery = useLiveQuery(isAdmin ? { collectionName: 'users' } : null);
  if (!isAdmin) return ACCOUNT_SCOPE_QUERY;
  return { ...usersQuery, data: usersQuery.data && getDeletionScope(member, usersQuery.data) };
}
